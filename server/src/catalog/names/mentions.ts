import {findCandidates, getLastTokenIndex, type Candidate} from './mentionCandidates.js';
import {
  MENTION_THRESHOLD,
  scoreCandidate,
  type MentionContext,
  type ScoredCandidate,
} from './mentionEvidence.js';
import {createListScorer} from './mentionLists.js';
import {getSentiments, type Sentiment} from './mentionSentiment.js';
import type {NamedCatalog} from './nameIndex.js';
import {findPersonSpans, type PersonSpan} from './personMentions.js';
import {isOverlapping, tokenizeText, type Span} from './tokens.js';

export interface TitleMention {
  titleIndex: number;
  /** Offsets into the text. They include a year that follows the name. */
  start: number;
  end: number;
  sentiment: Sentiment;
}

export interface PersonMention {
  name: string;
  /** The person's titles, best known first. */
  titleIndexes: number[];
  start: number;
  end: number;
}

function getFullSpan(candidate: Candidate): Span {
  return {first: candidate.first, last: getLastTokenIndex(candidate)};
}

function getSpanLength({first, last}: Span): number {
  return last - first + 1;
}

/**
 * "Jackie" in "Jackie Chan" is no title, and neither is "Adam Sandler" in "Adam Sandler: 100%
 * Fresh".
 */
function isPartOfName(candidate: Candidate, person: PersonSpan): boolean {
  const extraLength = getSpanLength(person) - getSpanLength(candidate);
  return (
    isOverlapping(person, candidate) &&
    (extraLength > 0 || (extraLength === 0 && candidate.form === 'mainTitle'))
  );
}

function selectMentions(
  catalog: NamedCatalog,
  context: MentionContext,
  people: PersonSpan[],
): Candidate[] {
  const candidates = findCandidates(catalog, context.tokens)
    .filter(candidate => !people.some(person => isPartOfName(candidate, person)))
    .map(candidate => scoreCandidate(context, candidate))
    .sort((a, b) => getSpanLength(b) - getSpanLength(a) || b.evidence - a.evidence);
  const getListEvidence = createListScorer(context.tokens, candidates);

  // Each accepted mention is evidence for the rest of its list, so passes repeat until none is
  // added.
  const mentions: ScoredCandidate[] = [];
  let previousCount: number;
  do {
    previousCount = mentions.length;
    for (const candidate of candidates) {
      const span = getFullSpan(candidate);
      if (mentions.some(mention => isOverlapping(getFullSpan(mention), span))) {
        continue;
      }
      if (candidate.evidence + getListEvidence(candidate, mentions) >= MENTION_THRESHOLD) {
        mentions.push(candidate);
      }
    }
  } while (mentions.length > previousCount);
  return mentions.sort((a, b) => a.first - b.first);
}

/**
 * Finds the titles that `text` names, in order. With `isTitleList`, the text is expected to consist
 * of titles, so an everyday word that stands alone counts as one.
 */
export function findTitleMentions(
  catalog: NamedCatalog,
  text: string,
  {isTitleList}: {isTitleList: boolean},
): TitleMention[] {
  const tokens = tokenizeText(text);
  const people = findPersonSpans(catalog.names, tokens);
  const mentions = selectMentions(catalog, {text, tokens, isTitleList}, people);
  const spans = mentions.map(getFullSpan);
  const sentiments = getSentiments(tokens, spans);
  return mentions.map(({titleIndex, yearTokenIndex}, position) => {
    const {end} = tokens[spans[position].last];
    const closesYear = yearTokenIndex !== null && /[)\]]/.test(text.charAt(end));
    return {
      titleIndex,
      start: tokens[spans[position].first].start,
      end: closesYear ? end + 1 : end,
      sentiment: sentiments[position],
    };
  });
}

/** Finds the actors and directors that `text` names, in order. */
export function findPersonMentions(catalog: NamedCatalog, text: string): PersonMention[] {
  const tokens = tokenizeText(text);
  const people = findPersonSpans(catalog.names, tokens);
  if (people.length === 0) {
    return [];
  }
  const titles = selectMentions(catalog, {text, tokens, isTitleList: false}, people);
  return people
    .filter(span => !titles.some(title => isOverlapping(title, span)))
    .map(({person, first, last}) => ({
      ...person,
      start: tokens[first].start,
      end: tokens[last].end,
    }));
}
