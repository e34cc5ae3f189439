import {MOODS, type Mood} from '../catalog/vocabulary.js';
import {MOOD_LEXICON} from './indexing/moodLexicon.js';
import type {RankingIndex} from './rankingIndex.js';

/** One viewer's request. A mood list has no energy. */
export interface Vibe {
  mood: Mood;
  energy?: number;
}

export type TitleScorer = (titleIndex: number) => number;

/** The multiplier for a title whose energy is 0 to 4 levels from the requested one. */
const ENERGY_FACTORS = [1, 0.95, 0.82, 0.68, 0.55];
/** These order the titles without the mood, for filters that leave nothing better. */
const MIN_MOOD_FACTOR = 0.03;
const NEAREST_MOOD_SHARE = 0.25;
/** A title suits its strongest mood best: this share of the gap to that mood is deducted. */
const SECONDARY_MOOD_PENALTY = 0.5;
const FIT_EXPONENT = 1.7;
const FIT_STEEPNESS = 2;

/** Scores titles from 0 to 1. The parts multiply, so quality cannot make up for the wrong mood. */
export function createVibeScorer(
  {moods, appeal}: Pick<RankingIndex, 'moods' | 'appeal'>,
  {mood, energy}: Vibe,
): TitleScorer {
  const moodIndex = MOODS.indexOf(mood);
  const nearestMoodIndex = MOODS.indexOf(MOOD_LEXICON[mood].nearestMood);
  return titleIndex => {
    const moodScore = moods.scores[titleIndex * MOODS.length + moodIndex];
    const nearestScore = moods.scores[titleIndex * MOODS.length + nearestMoodIndex];
    const peakGap = moods.peakScores[titleIndex] - moodScore;
    const energyGap = energy === undefined ? 0 : Math.abs(moods.energies[titleIndex] - energy);
    return (
      Math.max(moodScore, MIN_MOOD_FACTOR + NEAREST_MOOD_SHARE * nearestScore) *
      (1 - SECONDARY_MOOD_PENALTY * peakGap) *
      ENERGY_FACTORS[energyGap] *
      appeal.scores[titleIndex]
    );
  };
}

/** Maps a score to a fit from 0 to 99. The curve is fixed, so fits compare across decks. */
export function convertScoreToFit(score: number): number {
  return Math.round(99 * Math.tanh(FIT_STEEPNESS * score ** FIT_EXPONENT));
}
