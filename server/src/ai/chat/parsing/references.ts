import type {Catalog} from '../../../catalog/catalog.js';
import {EMPTY_FIELDS} from '../../../catalog/import/optionalFields.js';
import {
  findPersonMentions,
  findTitleMentions,
  type PersonMention,
  type TitleMention,
} from '../../../catalog/names/mentions.js';
import {buildNameIndex, type NamedCatalog} from '../../../catalog/names/nameIndex.js';
import {getNameKey, splitWords} from '../../../catalog/names/normalize.js';
import {getWordRarity} from '../../../catalog/names/wordRarity.js';
import {
  loadEditorialLabels,
  type EditorialLabel,
} from '../../../ranking/indexing/editorialLabels.js';
import {getChatIndex} from '../chatIndex.js';
import type {TitleConstraint, UnlistedTitleConstraint} from '../constraints.js';
import {findTopic} from '../lexicon/topicLookup.js';

interface TextSpan {
  start: number;
  end: number;
}

export interface ExampleMention extends TextSpan {
  constraint: TitleConstraint | UnlistedTitleConstraint;
}

export interface References {
  examples: ExampleMention[];
  people: PersonMention[];
}

/** A title that is listed as merely seen still shows the kind of thing that is wanted. */
const SENTIMENT_WEIGHTS = {liked: 1, neutral: 0.8, disliked: -1};
const MAX_PROSE_WORD_RARITY = 3.5;
const MAX_FAMILIAR_RANK = 6000;
const MAX_SHORT_TEXT_LENGTH = 60;
const SHORT_NAME = /^(?:the )?\S+$/i;
const LIST_SEPARATOR = /(?:,|\band|\bor) $/;
const MIN_ORIGINAL_RATING = 7;
const SERIES_WORD = /\b(?:shows?|series|tv|episodes?|seasons?|binge)\b/i;
const NEGATED_ALTERNATIVE = /\b(?:[Nn]ot|[Nn]o) (?:like )?(?:\p{Lu}\S* ){1,3}n?or $/u;
const CONTRAST_CUE = /\bpal[ae]tt?e cleanser\b|\b(?:exact|complete|polar|total) opposite\b/i;
const EXAMPLE_CUE = /\b(?:like|to|loved?|liked|enjoyed|hated?|not|seen|saw|watched|as|than)\W+$/i;

/** Titles that are more often a day, a service or a saying. */
const IDIOM =
  /^(?:friday|friday night|saturday night|prime|max|date night|game night|last night|one day|stranger than fiction|based on a true story|the end of the world|in the mood|no spoilers|so bad it'?s good)$/i;

/** Indexes the names of the labelled titles, since people cite favourites that a catalog lacks. */
async function buildLabelCatalog(labels: EditorialLabel[]): Promise<NamedCatalog> {
  const titles = labels.map(({kind, name, year}) => ({
    ...EMPTY_FIELDS,
    id: name,
    kind,
    name,
    year,
  }));
  const names = await buildNameIndex(titles);
  // Labels have no vote counts and are all well known, so they share the first rank.
  return {titles, names: {...names, ranks: new Uint32Array(titles.length)}};
}

const LABELS = loadEditorialLabels();
const LABEL_CATALOG = await buildLabelCatalog(LABELS);

function isOverlapping(left: TextSpan, right: TextSpan): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Whether the phrase is likelier a topic ("aliens", "Road Trip") or plain prose ("the thing") than a title. */
function isEverydayPhrase(phrase: string): boolean {
  const isProse =
    phrase === phrase.toLowerCase() &&
    splitWords(phrase).length <= 2 &&
    splitWords(phrase).every(word => getWordRarity(word) < MAX_PROSE_WORD_RARITY);
  return isProse || IDIOM.test(phrase) || findTopic(phrase) !== undefined;
}

/** An everyday phrase needs a cue or a list to be a title. */
function isDoubtfulMention(
  catalog: Catalog,
  text: string,
  mention: ExampleMention,
  mentions: TextSpan[],
): boolean {
  const {constraint} = mention;
  const phrase = text.slice(mention.start, mention.end);
  const isObscure =
    constraint.type === 'title' && catalog.names.ranks[constraint.titleIndex] > MAX_FAMILIAR_RANK;
  // Amid other text, a short name more often means a famous namesake that the catalog lacks.
  if (isObscure && SHORT_NAME.test(phrase) && text.length > MAX_SHORT_TEXT_LENGTH) {
    return true;
  }
  if (phrase === text.trim()) {
    return findTopic(phrase) !== undefined;
  }
  if (!isEverydayPhrase(phrase)) {
    return false;
  }
  const isListed = mentions.some(
    other =>
      !isOverlapping(other, mention) &&
      !findTopic(text.slice(other.start, other.end)) &&
      Math.min(Math.abs(other.start - mention.end), Math.abs(mention.start - other.end)) <=
        ', and '.length,
  );
  const isCapitalizedItem =
    mentions.length > 2 &&
    /^\p{Lu}/u.test(phrase) &&
    LIST_SEPARATOR.test(text.slice(0, mention.start));
  return !isListed && !isCapitalizedItem && !EXAMPLE_CUE.test(text.slice(0, mention.start));
}

/** "Batman movies" asks for them, not for others like them. */
function isFranchiseRequest(text: string, {start, end}: TextSpan): boolean {
  return (
    /^(?:(?:an?|any|all|the|best|good|some) )*$/i.test(text.slice(0, start)) &&
    /^ (?:movies?|films?)\W*$/i.test(text.slice(end))
  );
}

/** A well-known title that the catalog lacks outweighs a shorter name, an obscure namesake or its own sequel. */
function isSuperseded(
  catalog: Catalog,
  text: string,
  listed: TitleMention,
  unlisted: TitleMention,
): boolean {
  const isSpelledOut = (name: string): boolean =>
    getNameKey(text.slice(listed.start, listed.end)).startsWith(getNameKey(name));
  const isBetterMatch =
    !catalog.ranking.labels[listed.titleIndex] ||
    (isSpelledOut(LABELS[unlisted.titleIndex].name) &&
      !isSpelledOut(catalog.titles[listed.titleIndex].name));
  const lengthGap = unlisted.end - unlisted.start - (listed.end - listed.start);
  return isOverlapping(listed, unlisted) && (lengthGap > 0 || (lengthGap === 0 && isBetterMatch));
}

/** A bare "Oldboy" means the original, also in a catalog that has only a weak remake or a spin-off series. */
function findUnlistedOriginal(
  catalog: Catalog,
  text: string,
  {titleIndex, start, end}: TitleMention,
): EditorialLabel | undefined {
  const {name, year, kind, averageRating} = catalog.titles[titleIndex];
  const isUnlikely =
    kind === 'series' ? !SERIES_WORD.test(text) : (averageRating ?? 0) < MIN_ORIGINAL_RATING;
  const nameKey = getNameKey(name);
  if (!isUnlikely || getNameKey(text.slice(start, end)) !== nameKey) {
    return undefined;
  }
  const {titleIndexByLabel} = getChatIndex(catalog);
  const namesakes = LABEL_CATALOG.names.aliasesByKey.get(nameKey) ?? [];
  return namesakes
    .map(alias => LABELS[alias.titleIndex])
    .find(
      label =>
        label.nameKey === nameKey &&
        label.kind === 'movie' &&
        label.year < year &&
        !titleIndexByLabel.has(label),
    );
}

/** Also reads "not James Bond or Mission Impossible" and "a palate cleanser after Se7en" as dislikes. */
function getExampleWeight(text: string, {start, sentiment}: TitleMention): number {
  const isUnwanted = NEGATED_ALTERNATIVE.test(text.slice(0, start)) || CONTRAST_CUE.test(text);
  return SENTIMENT_WEIGHTS[isUnwanted ? 'disliked' : sentiment];
}

function findExamples(catalog: Catalog, text: string, isTitleList: boolean): ExampleMention[] {
  const {titleIndexByLabel} = getChatIndex(catalog);
  const allUnlisted = findTitleMentions(LABEL_CATALOG, text, {isTitleList}).filter(
    ({titleIndex}) => !titleIndexByLabel.has(LABELS[titleIndex]),
  );
  const listed = findTitleMentions(catalog, text, {isTitleList}).filter(
    mention => !allUnlisted.some(other => isSuperseded(catalog, text, mention, other)),
  );
  const unlisted = allUnlisted.filter(
    mention => !listed.some(other => isOverlapping(mention, other)),
  );
  const createExample = (mention: TitleMention, label?: EditorialLabel): ExampleMention => {
    const {start, end, titleIndex} = mention;
    const weight = getExampleWeight(text, mention);
    return {
      start,
      end,
      constraint: label
        ? {type: 'unlistedTitle', label, weight}
        : {type: 'title', titleIndex, weight},
    };
  };
  return [
    ...listed.map(mention => createExample(mention, findUnlistedOriginal(catalog, text, mention))),
    ...unlisted.map(mention => createExample(mention, LABELS[mention.titleIndex])),
  ].sort((left, right) => left.start - right.start);
}

/** "Helms" in "Helms Deep" starts another name. */
function isNamePrefix(text: string, {start, end}: TextSpan): boolean {
  const isOneWord = !text.slice(start, end).includes(' ');
  return isOneWord && /^ (?!Movie|Film|Style|Type)\p{Lu}\p{Ll}/u.test(text.slice(end));
}

/** Finds the titles and people that `text` names. With `isTitleList`, a bare word may be a title. */
export function findReferences(catalog: Catalog, text: string, isTitleList = false): References {
  const mentions = findExamples(catalog, text, isTitleList);
  const examples = mentions.filter(
    mention =>
      !isDoubtfulMention(catalog, text, mention, mentions) && !isFranchiseRequest(text, mention),
  );
  const people = findPersonMentions(catalog, text).filter(
    person =>
      !findTopic(text.slice(person.start, person.end)) &&
      !isNamePrefix(text, person) &&
      !examples.some(example => isOverlapping(example, person)),
  );
  return {examples, people};
}
