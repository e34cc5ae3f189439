import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {GENRES, MOODS, type Genre} from '../../catalog/vocabulary.js';
import type {EditorialLabel} from './editorialLabels.js';
import {forEachYielding} from './forEachYielding.js';
import {MOOD_LEXICON} from './moodLexicon.js';
import type {QualityScores} from './quality.js';
import {buildMatrix, forEachRowEntry, type SparseMatrix} from './sparseMatrix.js';
import {extractTerms, type TermIndex} from './termIndex.js';
import {UNRATED_LEVEL, type TitleAttributes} from './titleAttributes.js';

/** A title's outputs are its score for each of `MOODS`, then its energy, all from 0 to 1. */
export const OUTPUT_COUNT = MOODS.length + 1;
export const ENERGY_OUTPUT = MOODS.length;

export interface ClassifierInput {
  titles: readonly CatalogTitle[];
  labels: readonly (EditorialLabel | undefined)[];
  attributes: TitleAttributes;
  quality: QualityScores;
  terms: TermIndex;
}

/** A group of features, with `OUTPUT_COUNT` weights for each column. */
interface FeatureGroup {
  features: SparseMatrix;
  weights: Float32Array;
  learningRate: number;
}

const BIAS_COLUMN = 0;
const SERIES_COLUMN = 1;
const ACCLAIM_COLUMN = 2;
const FIRST_GENRE_COLUMN = 3;
const FIRST_LEXICON_COLUMN = FIRST_GENRE_COLUMN + GENRES.length;
const FIRST_CONTENT_COLUMN = FIRST_LEXICON_COLUMN + MOODS.length;
const METADATA_COLUMN_COUNT = FIRST_CONTENT_COLUMN + UNRATED_LEVEL + 1;

const INITIAL_MOOD_BIAS = -2.6;
const INITIAL_LEXICON_WEIGHT = 2.5;
const INITIAL_ENERGY_WEIGHTS: Partial<Record<Genre, number>> = {
  Action: 1.2,
  Adventure: 0.4,
  Thriller: 0.4,
  Horror: 0.4,
  Sport: 0.3,
  Drama: -0.6,
  Romance: -0.5,
  History: -0.3,
  Documentary: -0.9,
};
const EPOCH_COUNT = 4;
const METADATA_LEARNING_RATE = 0.04;
const TERM_LEARNING_RATE = 0.7;

/** For each term id, the indexes of the moods whose lexicon lists the term. */
function indexLexicon({idByTerm, idf}: TermIndex): (number[] | undefined)[] {
  const moodIndexesByTermId = new Array<number[] | undefined>(idf.length).fill(undefined);
  MOODS.forEach((mood, moodIndex) => {
    for (const term of new Set(extractTerms(MOOD_LEXICON[mood].words))) {
      const termId = idByTerm.get(term);
      if (termId !== undefined) {
        (moodIndexesByTermId[termId] ??= []).push(moodIndex);
      }
    }
  });
  return moodIndexesByTermId;
}

function buildMetadata({
  titles,
  attributes,
  quality,
  terms,
}: ClassifierInput): Promise<SparseMatrix> {
  const moodIndexesByTermId = indexLexicon(terms);
  const hitCounts = new Uint8Array(MOODS.length);
  return buildMatrix(titles, METADATA_COLUMN_COUNT, (title, titleIndex, addEntry) => {
    addEntry(BIAS_COLUMN, 1);
    addEntry(SERIES_COLUMN, Number(title.kind === 'series'));
    addEntry(ACCLAIM_COLUMN, 2 * quality.acclaim[titleIndex] - 1);
    addEntry(FIRST_CONTENT_COLUMN + attributes.contentLevels[titleIndex], 1);
    // A title with six genres says less by each of them than a title with two.
    const genreValue = Math.min(1, Math.sqrt(2 / title.genres.length));
    for (const genre of title.genres) {
      addEntry(FIRST_GENRE_COLUMN + GENRES.indexOf(genre), genreValue);
    }
    hitCounts.fill(0);
    forEachRowEntry(terms.vectors, titleIndex, termId => {
      moodIndexesByTermId[termId]?.forEach(moodIndex => hitCounts[moodIndex]++);
    });
    hitCounts.forEach((hitCount, moodIndex) => {
      if (hitCount > 0) {
        addEntry(FIRST_LEXICON_COLUMN + moodIndex, hitCount / (hitCount + 2));
      }
    });
  });
}

/** The lexicon as weights. They are the whole model on a catalog that matches no label. */
function createInitialWeights(): Float32Array {
  const weights = new Float32Array(METADATA_COLUMN_COUNT * OUTPUT_COUNT);
  MOODS.forEach((mood, output) => {
    weights[BIAS_COLUMN * OUTPUT_COUNT + output] = INITIAL_MOOD_BIAS;
    weights[(FIRST_LEXICON_COLUMN + output) * OUTPUT_COUNT + output] = INITIAL_LEXICON_WEIGHT;
  });
  GENRES.forEach((genre, genreIndex) => {
    const moodWeights = MOODS.map(mood => MOOD_LEXICON[mood].genreWeights[genre] ?? 0);
    weights.set(
      [...moodWeights, INITIAL_ENERGY_WEIGHTS[genre] ?? 0],
      (FIRST_GENRE_COLUMN + genreIndex) * OUTPUT_COUNT,
    );
  });
  return weights;
}

function predictTitle(model: FeatureGroup[], titleIndex: number, outputs: Float32Array): void {
  outputs.fill(0);
  for (const {features, weights} of model) {
    for (
      let entry = features.offsets[titleIndex];
      entry < features.offsets[titleIndex + 1];
      entry++
    ) {
      const firstWeight = features.columns[entry] * OUTPUT_COUNT;
      const value = features.values[entry];
      for (let output = 0; output < OUTPUT_COUNT; output++) {
        outputs[output] += value * weights[firstWeight + output];
      }
    }
  }
  for (let output = 0; output < OUTPUT_COUNT; output++) {
    outputs[output] = 1 / (1 + Math.exp(-outputs[output]));
  }
}

function updateWeights(model: FeatureGroup[], titleIndex: number, errors: Float32Array): void {
  for (const {features, weights, learningRate} of model) {
    for (
      let entry = features.offsets[titleIndex];
      entry < features.offsets[titleIndex + 1];
      entry++
    ) {
      const firstWeight = features.columns[entry] * OUTPUT_COUNT;
      const step = learningRate * features.values[entry];
      for (let output = 0; output < OUTPUT_COUNT; output++) {
        weights[firstWeight + output] -= step * errors[output];
      }
    }
  }
}

/** Stochastic gradient descent with a decaying rate. Stopping early is the regularization. */
async function fitModel(model: FeatureGroup[], labels: ClassifierInput['labels']): Promise<void> {
  const examples = labels
    .map(
      (label, titleIndex) =>
        label && {titleIndex, targets: [...label.moods, (label.energy - 1) / 4]},
    )
    .filter(example => example !== undefined)
    // Ids often group titles by kind or year; the golden ratio shuffles them deterministically.
    .sort(
      (left, right) => ((left.titleIndex * 0.618034) % 1) - ((right.titleIndex * 0.618034) % 1),
    );
  const errors = new Float32Array(OUTPUT_COUNT);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const decay = 1 - epoch / EPOCH_COUNT;
    await forEachYielding(examples, ({titleIndex, targets}) => {
      predictTitle(model, titleIndex, errors);
      for (let output = 0; output < OUTPUT_COUNT; output++) {
        errors[output] = decay * (errors[output] - targets[output]);
      }
      updateWeights(model, titleIndex, errors);
    });
  }
}

/**
 * Fits a logistic regression to the catalog's labelled titles, starting from the lexicon, and
 * returns `OUTPUT_COUNT` predictions for every title.
 */
export async function predictMoods(input: ClassifierInput): Promise<Float32Array> {
  const {vectors} = input.terms;
  const model: FeatureGroup[] = [
    {
      features: await buildMetadata(input),
      weights: createInitialWeights(),
      learningRate: METADATA_LEARNING_RATE,
    },
    {
      features: vectors,
      weights: new Float32Array(vectors.columnCount * OUTPUT_COUNT),
      learningRate: TERM_LEARNING_RATE,
    },
  ];
  await fitModel(model, input.labels);

  const predictions = new Float32Array(input.titles.length * OUTPUT_COUNT);
  const outputs = new Float32Array(OUTPUT_COUNT);
  await forEachYielding(input.titles, (_title, titleIndex) => {
    predictTitle(model, titleIndex, outputs);
    predictions.set(outputs, titleIndex * OUTPUT_COUNT);
  });
  return predictions;
}
