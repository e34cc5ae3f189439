import {crc32} from 'node:zlib';

import type {Catalog} from '../../../catalog/catalog.js';
import {resolveTitleIds} from '../../../ranking/filters.js';
import {describePremise} from '../../../ranking/reasons/premise.js';
import type {ChatRequest} from '../../../routes/ai.contract.js';
import {formatList} from '../../genreWording.js';
import {
  getConstraintLabel,
  isAskingForTitles,
  type ChatQuery,
  type Constraint,
} from '../constraints.js';
import {CARD_COUNT, type Selection} from '../selection/selectTitles.js';
import {describeCards} from './describeCards.js';
import {listLeads, listOpenings} from './openings.js';

/** Tells whether a text is free of the names of excluded titles. */
type TextPredicate = (text: string) => boolean;

const MAX_TEXT_LENGTH = 300;
const MAX_NAMED_EXAMPLE_COUNT = 2;
const COUNT_WORDS = ['no', 'one', 'two', 'three', 'four', 'five'];
const QUESTIONS = {
  greeting: [
    'Hi! Give me a mood, a genre or a title you loved: what sounds good tonight?',
    'Hello! What are you in the mood for tonight?',
  ],
  thanks: ['Enjoy! Want anything else lined up?', 'Any time. Shall I look for anything else?'],
  unclear: [
    'I didn’t quite catch that. What mood are you in, or what did you love lately?',
    'I only know movies and series, I’m afraid. Are you after something funny, tense or cozy?',
    'You’ve lost me there. Can you give me a mood, a genre or a title you liked?',
  ],
};

function createNameGuard(catalog: Catalog, excludedTitleIds: string[] | undefined): TextPredicate {
  const names = resolveTitleIds(catalog, excludedTitleIds).map(
    titleIndex => catalog.titles[titleIndex].name,
  );
  // Only whole words count: "Upgrade" does not name "Up".
  const padWords = (text: string): string => ` ${text.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()} `;
  return text =>
    !names.some(name => text.includes(name) && padWords(text).includes(padWords(name)));
}

function listExampleNames(catalog: Catalog, constraints: Constraint[]): string[] {
  return constraints.flatMap(constraint => {
    if (constraint.type === 'title' && constraint.weight > 0) {
      return catalog.titles[constraint.titleIndex].name;
    }
    return constraint.type === 'unlistedTitle' && constraint.weight > 0
      ? constraint.label.name
      : [];
  });
}

function quoteLabel(catalog: Catalog, constraint: Constraint): string {
  const label = getConstraintLabel(catalog, constraint);
  return constraint.type === 'words' ? label : `“${label}”`;
}

function explainEmptyResult(
  catalog: Catalog,
  request: ChatRequest,
  query: ChatQuery,
  blocking: Constraint | null,
): string {
  if (!blocking) {
    return 'Nothing is left that fits your settings. Try adding a service or loosening your filters in Settings.';
  }
  const label = quoteLabel(catalog, blocking);
  const ownServices = request.services ?? [];
  if (
    blocking.type === 'services' &&
    ownServices.length > 0 &&
    !blocking.services.some(service => ownServices.includes(service))
  ) {
    return `That isn’t one of your services. Remove ${label}, or add the service in Settings.`;
  }
  const scope = ownServices.length > 0 ? ' on your services' : '';
  const problem =
    query.intent === 'more'
      ? `That’s all I have${scope} for this one.`
      : `Nothing${scope} fits all of that.`;
  return `${problem} Try removing ${label}.`;
}

function listOpeningOptions(
  catalog: Catalog,
  query: ChatQuery,
  selection: Selection,
  isSafe: TextPredicate,
): string[] {
  const {titleIndexes, constraints, blockingConstraint} = selection;
  const count = COUNT_WORDS[titleIndexes.length] ?? String(titleIndexes.length);
  if (blockingConstraint) {
    return [`Nothing fit all of that, so I let go of ${quoteLabel(catalog, blockingConstraint)}.`];
  }
  if (titleIndexes.length === 1) {
    return ['Just one title fits all of that.'];
  }

  const description = describeCards(catalog, constraints, titleIndexes);
  if (titleIndexes.length < CARD_COUNT) {
    return [
      `I found just ${count} ${description.nounPhrase ?? 'titles'} that fit.`,
      `Only ${count} fit all of that.`,
    ];
  }
  const exampleNames = listExampleNames(catalog, constraints)
    .filter(isSafe)
    .slice(0, MAX_NAMED_EXAMPLE_COUNT);
  return listOpenings({
    ...description,
    count,
    intent: query.intent,
    examples: exampleNames.length > 0 ? formatList(exampleNames) : null,
    hasPreviousPicks: constraints.some(({type}) => type === 'previousPicks'),
    hasConstraints: constraints.some(({type}) => type !== 'kind'),
  });
}

/** Words a reply of one or two sentences. The same thread always gets the same text. */
export function composeText(
  catalog: Catalog,
  request: ChatRequest,
  query: ChatQuery,
  selection: Selection,
): string {
  const {titleIndexes} = selection;
  const choose = (options: string[]): string => {
    const seed = crc32(`${request.message} ${request.previousMessages?.length} ${options[0]}`);
    return options[seed % options.length];
  };
  if (!isAskingForTitles(query.intent)) {
    return choose(QUESTIONS[query.intent]);
  }
  if (titleIndexes.length === 0) {
    return explainEmptyResult(catalog, request, query, selection.blockingConstraint);
  }

  const isSafe = createNameGuard(catalog, request.excludedTitleIds);
  const preferredOpening = choose(listOpeningOptions(catalog, query, selection, isSafe));
  const opening =
    preferredOpening.length <= MAX_TEXT_LENGTH ? preferredOpening : 'Here’s what I found.';
  for (const titleIndex of titleIndexes) {
    const {name} = catalog.titles[titleIndex];
    const premise = describePremise(catalog, titleIndex);
    const text = `${opening} ${choose(listLeads(name, premise, titleIndexes.length === 1))}`;
    if (text.length <= MAX_TEXT_LENGTH && isSafe(`${name}: ${premise}`)) {
      return text;
    }
  }
  return opening;
}
