import type {Catalog} from '../../catalog/catalog.js';
import type {Mood} from '../../catalog/vocabulary.js';
import {addRow, multiplyRow} from '../indexing/sparseMatrix.js';
import type {Taste} from '../taste.js';
import {
  getEnergy,
  getMoodScore,
  getTitleMoods,
  MOOD_THRESHOLD,
  MOOD_TRACE_THRESHOLD,
} from '../titleTraits.js';
import type {Vibe} from '../vibeScore.js';
import {MOOD_PHRASES} from './moodPhrases.js';
import {
  DETAIL_PATTERNS,
  ENERGY_PATTERN,
  EXPLORATION_PATTERN,
  GENERAL_PATTERNS,
  GUEST_PATTERNS,
  PARTIAL_MATCH_PATTERNS,
  PLAIN_PATTERN,
  TASTE_PATTERNS,
  WEAK_MATCH_PATTERNS,
  type ReasonFacts,
  type ReasonPattern,
} from './patterns.js';
import {describePremise, MAX_SHORT_LENGTH} from './premise.js';

interface ReasonContext {
  vibe: Vibe;
  guestVibe?: Vibe;
  taste?: Taste;
}

export const MAX_REASON_LENGTH = 110;
/** A pattern is not used again until this many other reasons have been written. */
const PATTERN_REPEAT_DISTANCE = 4;
const MIN_RELATED_TAG_COSINE = 0.4;
/** Below this score, a reason hedges about the mood. */
const MIN_MAIN_MOOD_SCORE = 0.5;
/** A long premise says more, but fits only the shortest patterns. */
const PREMISE_LENGTHS = [84, MAX_SHORT_LENGTH];
const MOOD_PATTERNS = [...DETAIL_PATTERNS, ...GENERAL_PATTERNS];

/** The name of the liked title whose tags are closest to those of `titleIndex`, if any is close. */
function findRelatedName(
  catalog: Catalog,
  titleIndex: number,
  likedIndexes: number[],
): string | undefined {
  const {vectors} = catalog.ranking.tags;
  const tagWeights = new Float32Array(vectors.columnCount);
  addRow(vectors, titleIndex, 1, tagWeights);
  const cosines = likedIndexes.map(likedIndex => multiplyRow(vectors, likedIndex, tagWeights));
  const maxCosine = Math.max(...cosines);
  return maxCosine >= MIN_RELATED_TAG_COSINE
    ? catalog.titles[likedIndexes[cosines.indexOf(maxCosine)]].name
    : undefined;
}

function collectFacts(
  catalog: Catalog,
  titleIndex: number,
  [mood, otherMood]: [Mood, Mood | undefined],
  taste: Taste | undefined,
): ReasonFacts {
  const title = catalog.titles[titleIndex];
  return {
    title,
    energy: getEnergy(catalog, titleIndex),
    editorialTags: catalog.ranking.labels[titleIndex]?.tags,
    mood: MOOD_PHRASES[mood],
    otherMood: otherMood && MOOD_PHRASES[otherMood],
    usualGenres: taste?.usualGenres.filter(genre => title.genres.includes(genre)) ?? [],
    findRelatedName: () =>
      taste?.likedIndexes.length
        ? findRelatedName(catalog, titleIndex, taste.likedIndexes)
        : undefined,
    choose: options => options[titleIndex % options.length],
  };
}

/** The patterns that may describe a title, in order of preference, and the moods that they name. */
function choosePatterns(
  catalog: Catalog,
  titleIndex: number,
  {vibe, guestVibe = vibe}: ReasonContext,
  isExploration: boolean,
): {patterns: ReasonPattern[]; moods: [Mood, Mood | undefined]} {
  const hostScore = getMoodScore(catalog, titleIndex, vibe.mood);
  const guestScore = getMoodScore(catalog, titleIndex, guestVibe.mood);
  if (vibe.mood !== guestVibe.mood && Math.min(hostScore, guestScore) >= MOOD_THRESHOLD) {
    return {patterns: GUEST_PATTERNS, moods: [vibe.mood, guestVibe.mood]};
  }

  const {mood, energy} = hostScore >= guestScore ? vibe : guestVibe;
  const moodScore = Math.max(hostScore, guestScore);
  if (moodScore < MIN_MAIN_MOOD_SCORE) {
    const patterns =
      moodScore >= MOOD_TRACE_THRESHOLD ? PARTIAL_MATCH_PATTERNS : WEAK_MATCH_PATTERNS;
    return {patterns, moods: [mood, undefined]};
  }

  const otherMood = getTitleMoods(catalog, titleIndex).find(
    titleMood =>
      titleMood !== mood && getMoodScore(catalog, titleIndex, titleMood) >= MIN_MAIN_MOOD_SCORE,
  );
  const isRequestedPace =
    energy !== undefined && Math.sign(energy - 3) === Math.sign(getEnergy(catalog, titleIndex) - 3);
  const rotation = titleIndex % MOOD_PATTERNS.length;
  const patterns = [
    ...(isExploration ? [EXPLORATION_PATTERN] : []),
    ...TASTE_PATTERNS,
    ...(isRequestedPace ? [ENERGY_PATTERN] : []),
    ...MOOD_PATTERNS.slice(rotation),
    ...MOOD_PATTERNS.slice(0, rotation),
    ENERGY_PATTERN,
    PLAIN_PATTERN,
  ];
  return {patterns, moods: [mood, otherMood]};
}

/** Returns a function that words one deck's reasons in turn, so that no five in a row share a pattern. */
export function createReasonWriter(
  catalog: Catalog,
  context: ReasonContext,
): (titleIndex: number, isExploration?: boolean) => string {
  const usedPatterns: ReasonPattern[] = [];
  return (titleIndex, isExploration = false) => {
    const {patterns, moods} = choosePatterns(catalog, titleIndex, context, isExploration);
    const facts = collectFacts(catalog, titleIndex, moods, context.taste);
    const recentPatterns = usedPatterns.slice(-PATTERN_REPEAT_DISTANCE);
    const availablePatterns = patterns.filter(pattern => !recentPatterns.includes(pattern));
    for (const maxPremiseLength of PREMISE_LENGTHS) {
      const premise = describePremise(catalog, titleIndex, maxPremiseLength);
      for (const pattern of availablePatterns) {
        const reason = pattern(premise, facts);
        if (reason && reason.length <= MAX_REASON_LENGTH) {
          usedPatterns.push(pattern);
          return reason;
        }
      }
    }
    return `${describePremise(catalog, titleIndex)}.`;
  };
}
