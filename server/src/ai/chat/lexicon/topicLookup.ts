import SearchableMap from 'minisearch/SearchableMap';
import {stemmer} from 'stemmer';

import {splitWords} from '../../../catalog/names/normalize.js';
import {findTypoMatches} from '../../../catalog/names/typos.js';
import {getWordRarity, isEnglishWord} from '../../../catalog/names/wordRarity.js';
import {CONFLICT_TOPICS} from './conflictTopics.js';
import {ANIMATION_TOPIC, FAMILY_TOPIC, GENRE_TOPICS, LOOSE_GENRE_TOPICS} from './genreTopics.js';
import {LIFE_TOPICS} from './lifeTopics.js';
import {MOOD_TOPICS, TONE_TOPICS} from './moodTopics.js';
import {SPECULATIVE_TOPICS} from './speculativeTopics.js';
import type {Topic} from './topic.js';

export interface TopicMatch {
  topic: Topic;
  /** The index of the phrase's first word, and the index after its last. */
  start: number;
  end: number;
}

export const TOPICS: readonly Topic[] = [
  FAMILY_TOPIC,
  ANIMATION_TOPIC,
  ...GENRE_TOPICS,
  ...LOOSE_GENRE_TOPICS,
  ...MOOD_TOPICS,
  ...TONE_TOPICS,
  ...SPECULATIVE_TOPICS,
  ...CONFLICT_TOPICS,
  ...LIFE_TOPICS,
];

const MAX_PHRASE_WORD_COUNT = 7;
/** Stems conflate frequent words with unrelated ones, such as "move" with "moving". */
const MIN_STEMMED_WORD_RARITY = 5.2;
const MIN_TYPO_LENGTH = 5;
/** These mean something else in the singular. */
const PLURAL_ONLY_WORDS = new Set([
  'feels',
  'dreams',
  'brothers',
  'sisters',
  'tears',
  'cars',
  'guts',
  'stocks',
  'woods',
  'suspects',
  'snaps',
  'quits',
  'oceans',
  'kings',
  'spells',
  'lights',
]);

function singularize(word: string): string {
  return PLURAL_ONLY_WORDS.has(word) || word.length < 4
    ? word
    : word.replace(/ies$/, 'y').replace(/(?<!s)s$/, '');
}

/** Keys have no spaces, so that "sci fi", "sci-fi" and "scifi" are one phrase. */
function getPhraseKey(words: string[]): string {
  return words.map(singularize).join('');
}

const topicByKey = new Map<string, Topic>();
const topicByStem = new Map<string, Topic>();
const phraseWords = new SearchableMap<true>();
for (const topic of TOPICS) {
  for (const words of topic.phrases.map(splitWords)) {
    const key = getPhraseKey(words);
    if (!topicByKey.has(key)) {
      topicByKey.set(key, topic);
    }
    if (words.length === 1) {
      topicByStem.set(stemmer(key), topic);
    }
    for (const word of [key, ...words]) {
      phraseWords.set(word, true);
    }
  }
}

function correctTypo(word: string): string {
  if (word.length < MIN_TYPO_LENGTH || isEnglishWord(word) || phraseWords.has(word)) {
    return word;
  }
  const corrections = [word, singularize(word)].flatMap(form => [
    ...findTypoMatches(phraseWords, form).keys(),
  ]);
  const plausible = corrections.filter(correction => correction[0] === word[0]);
  return plausible.sort((left, right) => getWordRarity(left) - getWordRarity(right)).at(0) ?? word;
}

function matchTopicAt(words: string[], start: number): TopicMatch | null {
  let match: TopicMatch | null = null;
  let key = '';
  for (let end = start + 1; end <= Math.min(words.length, start + MAX_PHRASE_WORD_COUNT); end++) {
    key += singularize(words[end - 1]);
    const topic = topicByKey.get(key);
    if (topic) {
      match = {topic, start, end};
    }
  }
  if (match || getWordRarity(words[start]) < MIN_STEMMED_WORD_RARITY) {
    return match;
  }
  const topic = topicByStem.get(stemmer(words[start]));
  return topic ? {topic, start, end: start + 1} : null;
}

/** Finds the longest topic phrases in normalized `words`, from left to right. */
export function matchTopics(words: string[]): TopicMatch[] {
  const correctedWords = words.map(correctTypo);
  const matches: TopicMatch[] = [];
  for (let start = 0; start < words.length; start++) {
    const match = matchTopicAt(correctedWords, start);
    if (match) {
      matches.push(match);
      start = match.end - 1;
    }
  }
  return matches;
}

/** Returns the topic that the whole of `phrase` stands for. */
export function findTopic(phrase: string): Topic | undefined {
  return topicByKey.get(getPhraseKey(splitWords(phrase)));
}
