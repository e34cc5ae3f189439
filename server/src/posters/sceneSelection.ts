import type {CatalogTitle} from '../catalog/catalogTitle.js';
import type {Genre, Mood} from '../catalog/vocabulary.js';
import type {Random} from './random.js';
import {SCENES} from './scenes/index.js';
import type {Scene} from './scenes/scene.js';

const NAME_WEIGHT = 0.9;
const SYNOPSIS_WEIGHT = 0.55;
/** Genres that name a setting count as terms too. */
const SETTING_GENRES: Genre[] = ['Sport', 'War', 'Western'];
const GENRE_WEIGHT = 0.8;
/** Tags are listed most characteristic first, so the weight falls with the index. */
const FIRST_TAG_WEIGHT = 1.35;
const TAG_WEIGHT_STEP = 0.14;
const MIN_TAG_WEIGHT = 0.6;

const SUBJECT_SCORE = 4;
const THEME_SCORE = 1.8;
/** Each further matching term of a scene counts for this share of the previous one. */
const MATCH_DECAY = 0.3;
const AFFINITY_SCORE = 0.5;
const MAX_AFFINITY_COUNT = 2;
/** A wider margin gives a rail more variety, and a title a less apt scene. */
const SCORE_MARGIN = 1.4;

type TermWeights = ReadonlyMap<string, number>;

/** Lists the words and two-word phrases of `text`, each also without a plural "s". */
function listTerms(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  const phrases = words.slice(1).map((word, index) => `${words[index]}_${word}`);
  return [...words, ...phrases].flatMap(term => [term, term.replace(/s$/, '')]);
}

export function getTermWeights(title: CatalogTitle, tags: string[]): TermWeights {
  const weights = new Map<string, number>();
  const addTerms = (text: string, weight: number): void => {
    for (const term of listTerms(text)) {
      weights.set(term, Math.max(weight, weights.get(term) ?? 0));
    }
  };
  addTerms(title.name, NAME_WEIGHT);
  addTerms(title.synopsis, SYNOPSIS_WEIGHT);
  addTerms(title.genres.filter(genre => SETTING_GENRES.includes(genre)).join(' '), GENRE_WEIGHT);
  tags.forEach((tag, index) =>
    addTerms(tag, Math.max(MIN_TAG_WEIGHT, FIRST_TAG_WEIGHT - index * TAG_WEIGHT_STEP)),
  );
  return weights;
}

const SCENE_TERMS = Object.values(SCENES).map(scene => ({
  scene,
  terms: [
    ...scene.subjects.split(' ').map(term => ({term, score: SUBJECT_SCORE})),
    ...scene.themes.split(' ').map(term => ({term, score: THEME_SCORE})),
  ],
}));

/** Returns a seeded choice among the scenes that match `termWeights` and `traits` about equally. */
export function selectScene(
  termWeights: TermWeights,
  traits: (Genre | Mood)[],
  random: Random,
): Scene {
  const candidates = SCENE_TERMS.map(({scene, terms}) => {
    const termScore = terms
      .map(({term, score}) => score * (termWeights.get(term) ?? 0))
      .filter(score => score > 0)
      .sort((left, right) => right - left)
      .reduce((sum, score, index) => sum + score * MATCH_DECAY ** index, 0);
    const affinityCount = scene.affinities.filter(trait => traits.includes(trait)).length;
    return {scene, score: termScore + AFFINITY_SCORE * Math.min(affinityCount, MAX_AFFINITY_COUNT)};
  });
  const bestScore = Math.max(...candidates.map(({score}) => score));
  const minScore = Math.min(bestScore, Math.max(AFFINITY_SCORE, bestScore - SCORE_MARGIN));
  return random.pickItem(candidates.filter(({score}) => score >= minScore)).scene;
}
