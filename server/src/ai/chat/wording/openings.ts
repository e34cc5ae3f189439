import {capitalize} from '../../../ranking/reasons/capitalize.js';
import type {Intent} from '../constraints.js';
import type {CardDescription} from './describeCards.js';

export interface OpeningFacts extends CardDescription {
  intent: Intent;
  /** The number of cards as a word, from "two". */
  count: string;
  /** The liked titles that the reply may name, as one phrase. */
  examples: string | null;
  hasPreviousPicks: boolean;
  hasConstraints: boolean;
}

function listRequestOpenings({
  count,
  nounPhrase,
  theme,
  examples,
  hasConstraints,
}: OpeningFacts): string[] {
  const cards = `${count} ${nounPhrase ?? 'picks'}`;
  if (examples) {
    return [
      `If you liked ${examples}, try these ${cards}.`,
      `For a fan of ${examples}, I’d suggest these ${cards}.`,
      `${capitalize(cards)} in the spirit of ${examples}.`,
      `Going by ${examples}, I’d line up these ${cards}.`,
    ];
  }
  if (theme) {
    return [
      `For ${theme}, I’d go with these ${cards}.`,
      `When it comes to ${theme}, these ${cards} deliver.`,
      ...(nounPhrase ? [] : [`${capitalize(theme)}, ${count} ways.`]),
    ];
  }
  if (nounPhrase && nounPhrase !== 'movies') {
    return [
      `Here are ${cards}.`,
      `${capitalize(cards)}, coming right up.`,
      `I’ve got ${cards} for you.`,
      `You could do a lot worse than these ${cards}.`,
    ];
  }
  return hasConstraints
    ? [
        `These ${count} come closest to what you describe.`,
        `Here are my ${count} best guesses at what you’re after.`,
        `I think these ${count} are on your wavelength.`,
      ]
    : [`Here are ${count} that rarely let anyone down.`, `Leave it to me: ${count} safe bets.`];
}

/** The sentences that can introduce the cards. */
export function listOpenings(facts: OpeningFacts): string[] {
  const {intent, count, nounPhrase, hasPreviousPicks} = facts;
  const noun = nounPhrase ?? 'picks';
  if (intent === 'more') {
    return hasPreviousPicks
      ? [
          `${capitalize(count)} more in the same vein.`,
          `Glad those landed, here are ${count} more like them.`,
          `Same flavour, ${count} new ${noun}.`,
        ]
      : [
          `No problem, here are ${count} different ${noun}.`,
          `Let’s try ${count} other ${noun}.`,
          `Fresh batch: ${count} more ${noun}.`,
        ];
  }
  if (intent === 'refinement' && nounPhrase) {
    return [
      `Done: ${count} ${noun}.`,
      `Sure, here are ${count} ${noun}.`,
      `Got it: ${count} ${noun}.`,
    ];
  }
  return listRequestOpenings(facts);
}

/** The sentences that can recommend one card. `premise` starts with a capital. */
export function listLeads(name: string, premise: string, isOnlyCard: boolean): string[] {
  // Any other first word may be a proper noun.
  const clause = premise.replace(
    /^(?:An?|The|One|Two|Three|Four|Five|Six|Seven|Every|His|Her|How|What)\b/,
    word => word.toLowerCase(),
  );
  const subject = `${name}${name.includes(':') ? ' –' : ':'} ${clause}`;
  if (isOnlyCard) {
    return [`It’s ${subject}.`];
  }
  if (name.includes(':')) {
    return [`Start with ${subject}.`];
  }
  if (clause === premise) {
    return [`${premise}: that’s ${name}, my first pick.`, `${premise}: start with ${name}.`];
  }
  return [
    `Start with ${subject}.`,
    `I’d put on ${name} first: ${clause}.`,
    `My pick is ${subject}.`,
    `Don’t miss ${subject}.`,
  ];
}
