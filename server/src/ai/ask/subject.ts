import type {Catalog} from '../../catalog/catalog.js';
import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {normalizeName} from '../../catalog/names/normalize.js';
import type {Mood} from '../../catalog/vocabulary.js';
import {getHook, getMoodScore, getTags} from '../../ranking/titleTraits.js';
import type {AskRequest} from '../../routes/ai.contract.js';

/** A question and the title that it is about. */
export interface Subject {
  catalog: Catalog;
  titleIndex: number;
  title: CatalogTitle;
  tags: string[];
  /** Whether the title has editorial tags. Only then is the absence of a tag evidence. */
  isLabelled: boolean;
  request: AskRequest;
  /** Normalized, with "it" in place of the title's name, whose words would read as a topic. */
  question: string;
}

/**
 * After these words, a name is an ordinary word: "is it dark?" about Dark, "with friends" about
 * Friends.
 */
const NOT_BEFORE_NAME = '(?<!\\b(?:it|this|with|too|very|me|my|a))';

export function createSubject(catalog: Catalog, titleIndex: number, request: AskRequest): Subject {
  const title = catalog.titles[titleIndex];
  // A normalized name has only letters, digits and spaces, so it needs no escaping.
  const name = new RegExp(`${NOT_BEFORE_NAME} ${normalizeName(title.name)} `);
  return {
    catalog,
    titleIndex,
    title,
    tags: getTags(catalog, titleIndex),
    isLabelled: getHook(catalog, titleIndex) !== null,
    request,
    question: ` ${normalizeName(request.question)} `.replace(name, ' it ').trim(),
  };
}

export function hasTag({tags}: Subject, pattern: RegExp): boolean {
  return tags.some(tag => pattern.test(tag));
}

export function getMoodLevel(subject: Subject, mood: Mood): 'high' | 'medium' | 'low' {
  const score = getMoodScore(subject.catalog, subject.titleIndex, mood);
  if (score >= 0.7) {
    return 'high';
  }
  return score >= 0.4 ? 'medium' : 'low';
}

export function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}
