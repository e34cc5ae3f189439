import {z} from 'zod';

import type {Catalog} from '../../catalog/catalog.js';
import {findPersonMentions} from '../../catalog/names/mentions.js';
import {splitWords} from '../../catalog/names/normalize.js';
import {CONTENT_RATINGS, KINDS} from '../../catalog/vocabulary.js';
import type {ChatRequest} from '../../routes/ai.contract.js';
import {
  filterConstraints,
  getConstraintId,
  type ChatQuery,
  type Constraint,
} from '../chat/constraints.js';
import {matchTopics} from '../chat/lexicon/topicLookup.js';
import {parseMessage} from '../chat/parsing/parseMessage.js';
import {findReferences} from '../chat/parsing/references.js';

const MAX_ITEM_COUNT = 8;
const MAX_ITEM_LENGTH = 100;
/** What the model infers counts less than what the viewer's own words state. */
const INFERRED_WEIGHT = 0.8;

const interpretationSchema = z.object({
  topics: z.array(z.string()),
  excludedTopics: z.array(z.string()),
  likedTitles: z.array(z.string()),
  dislikedTitles: z.array(z.string()),
  people: z.array(z.string()),
  nationality: z.string(),
  kind: z.enum(['any', ...KINDS]),
  minYear: z.number(),
  maxYear: z.number(),
  maxRuntimeMinutes: z.number(),
  maxContentRating: z.enum(['any', ...CONTENT_RATINGS]),
});
type Interpretation = z.infer<typeof interpretationSchema>;

export const INTERPRETATION_TASK = {
  name: 'interpretation',
  instructions:
    "Describe the viewing request that is in force after the viewer's messages (oldest first); a new request replaces earlier ones. " +
    'topics and excludedTopics are genres, moods or themes of one or two English words, such as "heist", "cozy" or "time travel"; translate feelings into them, the most important first. ' +
    'List only titles and people that the viewer refers to, under their usual English names. nationality is an adjective such as "Korean". ' +
    'Use [], "", 0 or "any" for whatever the viewer does not ask for, and for everything when the messages are not about what to watch.',
  schema: interpretationSchema,
};

function limitItems(items: string[]): string[] {
  return items.slice(0, MAX_ITEM_COUNT).map(item => item.slice(0, MAX_ITEM_LENGTH));
}

/**
 * The first genre is required, like one that the viewer states. Other topics only order the cards.
 */
function convertTopics(phrases: string[], isNegated: boolean): Constraint[] {
  return limitItems(phrases)
    .flatMap(phrase => matchTopics(splitWords(phrase)))
    .map(({topic}, position) => ({
      type: 'topic',
      topic,
      weight: INFERRED_WEIGHT,
      isRequired: !isNegated && position === 0 && topic.category === 'genre',
      isNegated,
    }));
}

function convertTitles(catalog: Catalog, names: string[], weight: number): Constraint[] {
  return findReferences(
    catalog,
    limitItems(names)
      .map(name => `like "${name}"`)
      .join('\n'),
    true,
  ).examples.map(({constraint}) => ({...constraint, weight}));
}

function convertPeople(catalog: Catalog, names: string[]): Constraint[] {
  return findPersonMentions(catalog, limitItems(names).join(', ')).map(({name, titleIndexes}) => ({
    type: 'person',
    name,
    titleIndexes,
    weight: 1,
    isRequired: false,
    isNegated: false,
  }));
}

function convertFilters(catalog: Catalog, interpretation: Interpretation): Constraint[] {
  const {nationality, kind, maxContentRating} = interpretation;
  const [minYear, maxYear, maxRuntime] = [
    interpretation.minYear,
    interpretation.maxYear,
    interpretation.maxRuntimeMinutes,
  ].map(value => (value >= 1 ? Math.round(value) : null));

  const filters: Constraint[] = filterConstraints(
    parseMessage(catalog, nationality.slice(0, MAX_ITEM_LENGTH)).constraints,
    'region',
  );
  if (kind !== 'any') {
    filters.push({type: 'kind', kind});
  }
  if (minYear || maxYear) {
    filters.push({type: 'years', min: minYear, max: maxYear});
  }
  if (maxRuntime) {
    filters.push({type: 'runtime', min: null, max: maxRuntime});
  }
  if (maxContentRating !== 'any') {
    filters.push({type: 'audience', maxContentRating});
  }
  return filters;
}

/**
 * Adds the model's reading to the parser's. It can neither replace a parsed constraint nor restore
 * one whose chip the viewer removed.
 */
export function applyInterpretation(
  catalog: Catalog,
  request: ChatRequest,
  query: ChatQuery,
  interpretation: Interpretation,
): ChatQuery {
  const takenIds = new Set([
    ...query.constraints.map(constraint => getConstraintId(catalog, constraint)),
    ...[...(request.previousMessages ?? []), request].map(turn => turn.removedConstraintId),
  ]);
  const added = [
    ...convertTitles(catalog, interpretation.likedTitles, 1),
    ...convertTitles(catalog, interpretation.dislikedTitles, -1),
    ...convertPeople(catalog, interpretation.people),
    ...convertTopics(interpretation.excludedTopics, true),
    ...convertTopics(interpretation.topics, false),
    ...convertFilters(catalog, interpretation),
  ].filter(constraint => {
    const id = getConstraintId(catalog, constraint);
    return !takenIds.has(id) && takenIds.add(id);
  });
  if (added.length === 0) {
    return query;
  }

  // Words that the parser could not place give way to the model's reading of them.
  const parsed = query.constraints.map(constraint =>
    constraint.type === 'words' ? {...constraint, isRequired: false} : constraint,
  );
  return {
    ...query,
    intent: query.intent === 'unclear' ? 'request' : query.intent,
    constraints: [...parsed, ...added],
    skippedIndexes: [
      ...query.skippedIndexes,
      ...filterConstraints(added, 'title').map(({titleIndex}) => titleIndex),
    ],
  };
}
