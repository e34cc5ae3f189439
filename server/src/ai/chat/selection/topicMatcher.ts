import type {Catalog} from '../../../catalog/catalog.js';
import {GENRES, MOODS} from '../../../catalog/vocabulary.js';
import {forEachRowEntry} from '../../../ranking/indexing/sparseMatrix.js';
import {getPhraseTerm} from '../../../ranking/indexing/termIndex.js';
import {createMask} from '../../../ranking/indexing/titleAttributes.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import {getChatIndex} from '../chatIndex.js';
import {COLLECTIONS} from '../lexicon/collections.js';
import type {Topic} from '../lexicon/topic.js';
import {cacheStrengths, STRENGTH_SCALE} from './strengthCache.js';

/** The strength from which a title counts as having a topic. */
export const TOPIC_THRESHOLD = 0.4;
/** The strength of a title that has a genre and is not typical of it. */
const MIN_GENRE_STRENGTH = 0.42;

/** Related tags count for more where a topic has no tag of its own. */
const TAG_STRENGTHS = {own: 0.85, related: 0.2, onlyRelated: 0.35};
const COLLECTION_STRENGTH = 0.85;
/** Feeds misapply these genres, so for a labelled title its label decides. */
const LABEL_DEFINED_GENRES = new Set(['documentaries', 'romcoms', 'westerns']);
/** The weights in a unit-length row from which a tag or a term is central to a title. */
const CENTRAL_TAG_WEIGHT = 0.36;
const CENTRAL_TERM_WEIGHT = 0.25;
/** An editorial label is complete, so a word that it does not confirm is probably incidental. */
const LABELLED_EVIDENCE = {tag: 1, term: 0.36};
const UNLABELLED_EVIDENCE = {tag: 0.55, term: 0.7};

/** By `titleIndex`, from 0 to `STRENGTH_SCALE`: how clearly tags, terms and its collection show the topic. */
function collectEvidence(catalog: Catalog, topic: Topic): Uint8Array {
  const {tags, terms} = catalog.ranking;
  const {labelFlags, titleIndexByLabel} = getChatIndex(catalog);
  const evidence = new Uint8Array(labelFlags.length);
  const addEvidence = (titleIndex: number, strength: number): void => {
    evidence[titleIndex] += (STRENGTH_SCALE - evidence[titleIndex]) * strength;
  };
  const addTag = (tag: string, weight: number): void => {
    const tagId = tags.idByTag.get(tag);
    if (tagId === undefined) {
      return;
    }
    forEachRowEntry(tags.postings, tagId, (titleIndex, value) => {
      const reliability = (labelFlags[titleIndex] ? LABELLED_EVIDENCE : UNLABELLED_EVIDENCE).tag;
      addEvidence(
        titleIndex,
        weight * reliability * (0.5 + 0.5 * Math.min(1, value / CENTRAL_TAG_WEIGHT)),
      );
    });
  };
  topic.tags.forEach(tag => addTag(tag, TAG_STRENGTHS.own));
  topic.relatedTags.forEach(tag =>
    addTag(tag, topic.tags.length > 0 ? TAG_STRENGTHS.related : TAG_STRENGTHS.onlyRelated),
  );
  for (const termId of new Set(topic.terms.map(term => terms.idByTerm.get(getPhraseTerm(term))))) {
    if (termId === undefined) {
      continue;
    }
    forEachRowEntry(terms.postings, termId, (titleIndex, value) => {
      const reliability = (labelFlags[titleIndex] ? LABELLED_EVIDENCE : UNLABELLED_EVIDENCE).term;
      addEvidence(
        titleIndex,
        reliability * (0.65 + 0.35 * Math.min(1, value / CENTRAL_TERM_WEIGHT)),
      );
    });
  }
  for (const label of COLLECTIONS.get(topic.name)?.keys() ?? []) {
    const titleIndex = titleIndexByLabel.get(label);
    if (titleIndex !== undefined) {
      addEvidence(titleIndex, COLLECTION_STRENGTH);
    }
  }
  return evidence;
}

function createTopicScorer(catalog: Catalog, topic: Topic): TitleScorer {
  const {genreMasks} = catalog.ranking.attributes;
  const moodScores = catalog.ranking.moods.scores;
  const evidence = collectEvidence(catalog, topic);
  const genreMask = createMask(GENRES, topic.genres);
  const moodIndex = topic.mood ? MOODS.indexOf(topic.mood) : -1;
  const hasTrait = genreMask !== 0 || moodIndex >= 0;
  const {labelFlags} = getChatIndex(catalog);
  const {category, country} = topic;
  const isLabelDefined = LABEL_DEFINED_GENRES.has(topic.name);
  const moodShare = topic.tags.length > 0 ? 0.5 : 1;

  return titleIndex => {
    const shown = evidence[titleIndex] / STRENGTH_SCALE;
    const mood = moodIndex < 0 ? 0 : moodScores[titleIndex * MOODS.length + moodIndex];
    const sharedGenres = genreMasks[titleIndex] & genreMask;
    if (category === 'genre') {
      const hasGenres =
        isLabelDefined && labelFlags[titleIndex]
          ? shown >= TOPIC_THRESHOLD
          : sharedGenres === genreMask &&
            (!country || catalog.titles[titleIndex].countries.includes(country));
      if (!hasGenres) {
        return 0.3 * Math.max(shown, mood);
      }
      const typicality =
        moodIndex < 0 ? 0.4 + 0.6 * shown : moodShare * mood + (1 - moodShare) * shown;
      return MIN_GENRE_STRENGTH + (1 - MIN_GENRE_STRENGTH) * typicality;
    }
    const trait = Math.max(mood, sharedGenres === 0 ? 0 : 0.7);
    if (category === 'mood') {
      return Math.max(0.8 * trait + 0.2 * shown, 0.7 * shown);
    }
    return hasTrait ? shown * (0.8 + 0.05 * trait) + 0.15 * trait : shown;
  };
}

/** Returns how strongly each title has `topic`, from 0 to 1. */
export function createTopicMatcher(catalog: Catalog, topic: Topic): TitleScorer {
  return cacheStrengths(catalog, `topic:${topic.name}`, () => createTopicScorer(catalog, topic));
}
