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

/** Themes that name a form or a setting. A title cannot be "about" one of these. */
const FORM_THEMES = new Set(
  `mystery, noir, true crime, whodunits, stoner comedy, period drama, true stories, biopics, one location,
  intertwined stories, unreliable narrators, swordplay, shootouts, chases, snow, Marvel, comic books,
  cyberpunk, cult classics, folk horror, slashers, body horror, found footage, gothic tales, high fantasy,
  fairy tales, Studio Ghibli, Pixar, Disney films, stop motion, adult animation, LGBTQ stories,
  enemies to lovers, social commentary, women in the lead, satire, parodies, mockumentaries, sitcoms,
  stand-up, sketch comedy, musicals, book adaptations, Stephen King, big casts, sequels, remakes,
  New York, Los Angeles, London, Paris, Japan, India, Italy`.split(/,\s+/),
);

function listRequestOpenings({
  count,
  nounPhrase,
  theme,
  examples,
  hasConstraints,
}: OpeningFacts): string[] {
  const cards = nounPhrase ? `${count} ${nounPhrase}` : count;
  if (examples) {
    return [
      `If you liked ${examples}, try these ${cards}.`,
      `Here are ${cards} in the spirit of ${examples}.`,
      `These ${cards} should go down well after ${examples}.`,
    ];
  }
  if (theme && FORM_THEMES.has(theme)) {
    return [
      `In the mood for ${theme}? Try these ${cards}.`,
      `If you’re after ${theme}, these ${cards} should do it.`,
    ];
  }
  if (theme) {
    const stories = `${count} ${nounPhrase ?? 'stories'} about ${theme}`;
    return [`Here are ${stories}.`, `I’ve got ${stories} for you.`, `Try these ${stories}.`];
  }
  if (nounPhrase && nounPhrase !== 'movies') {
    return [
      `Here are ${cards}.`,
      `${capitalize(cards)}, coming right up.`,
      `I’ve got ${cards} for you.`,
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
  const noun = nounPhrase ?? 'titles';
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
