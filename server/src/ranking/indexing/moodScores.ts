import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {MOODS} from '../../catalog/vocabulary.js';
import {clamp} from '../math.js';
import type {EditorialLabel} from './editorialLabels.js';
import {forEachYielding} from './forEachYielding.js';
import {ENERGY_OUTPUT, OUTPUT_COUNT, predictMoods, type ClassifierInput} from './moodClassifier.js';
import {MOOD_LEXICON} from './moodLexicon.js';

export interface MoodScores {
  /** `MOODS.length` scores from 0 to 1 for each title. */
  scores: Float32Array;
  /** The score of each title's strongest mood. */
  peakScores: Float32Array;
  /** From 1 to 5. */
  energies: Uint8Array;
}

const MOOD_TAGS = MOODS.map(mood => new Set(MOOD_LEXICON[mood].tags.split(',')));
const TAG_EVIDENCE_SHARE = 0.15;
const PREDICTION_SHARE = 0.1;
/** Predictions regress toward the middle of the scale, which would leave energies 1 and 5 empty. */
const ENERGY_PREDICTION_SPREAD = 5;

/** Grades tie often, so the label's tags and the classifier settle the order within a grade. */
function refineLabelScore(label: EditorialLabel, moodIndex: number, prediction: number): number {
  const tagCount = label.tags.filter(tag => MOOD_TAGS[moodIndex].has(tag)).length;
  const tagEvidence = 1 - 0.5 ** tagCount;
  const gradeShare = 1 - TAG_EVIDENCE_SHARE - PREDICTION_SHARE;
  return (
    label.moods[moodIndex] * (gradeShare + TAG_EVIDENCE_SHARE * tagEvidence) +
    PREDICTION_SHARE * prediction
  );
}

/** The feed decides which moods a title has; `ownScore` only orders titles on each side. */
function applyFeedMoods(title: CatalogTitle, moodIndex: number, ownScore: number): number {
  if (title.moods.length === 0) {
    return ownScore;
  }
  const position = title.moods.indexOf(MOODS[moodIndex]);
  return position === -1 ? 0.3 * ownScore : (position === 0 ? 0.9 : 0.8) + 0.1 * ownScore;
}

/** Combines the sources of mood and energy: the feed, then editorial labels, then the classifier. */
export async function computeMoodScores(input: ClassifierInput): Promise<MoodScores> {
  const predictions = await predictMoods(input);
  const scores = new Float32Array(input.titles.length * MOODS.length);
  const peakScores = new Float32Array(input.titles.length);
  const energies = new Uint8Array(input.titles.length);

  await forEachYielding(input.titles, (title, titleIndex) => {
    const label = input.labels[titleIndex];
    for (let moodIndex = 0; moodIndex < MOODS.length; moodIndex++) {
      const prediction = predictions[titleIndex * OUTPUT_COUNT + moodIndex];
      const ownScore = label ? refineLabelScore(label, moodIndex, prediction) : prediction;
      const score = applyFeedMoods(title, moodIndex, ownScore);
      scores[titleIndex * MOODS.length + moodIndex] = score;
      peakScores[titleIndex] = Math.max(peakScores[titleIndex], score);
    }
    const energyOffset = predictions[titleIndex * OUTPUT_COUNT + ENERGY_OUTPUT] - 0.5;
    const energy = title.energy ?? label?.energy ?? 3 + ENERGY_PREDICTION_SPREAD * energyOffset;
    energies[titleIndex] = clamp(Math.round(energy), 1, 5);
  });
  return {scores, peakScores, energies};
}
