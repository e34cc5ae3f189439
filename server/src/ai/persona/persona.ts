import {GENRES, type Genre} from '../../catalog/vocabulary.js';
import type {PersonaRequest} from '../../routes/ai.contract.js';
import {formatList, GENRE_NOUNS} from '../genreWording.js';
import {ARCHETYPES, type Archetype} from './archetypes.js';

export interface Persona {
  persona: string;
  archetype: string;
  similarity: number;
}

type SwipeStats = PersonaRequest['swipeStats'];

export const MAX_PERSONA_LENGTH = 160;
const MAX_GENRE_WEIGHT = 20;
/** A pass says less about a viewer than a save does. */
const NEGATIVE_WEIGHT_FACTOR = 0.3;
/** These genres are on so many titles that every viewer accumulates them. */
const BROAD_GENRE_FACTORS: Partial<Record<Genre, number>> = {Drama: 0.6, Comedy: 0.85};
/** The top mood only decides between archetypes whose similarity is this close. */
const TOP_MOOD_BONUS = 0.06;

/**
 * Returns the weight of each known genre that has one, clamped to the app's range, highest first.
 */
export function listGenreWeights(genreWeights: PersonaRequest['genreWeights']): [Genre, number][] {
  return GENRES.map((genre): [Genre, number] => [
    genre,
    Math.max(-MAX_GENRE_WEIGHT, Math.min(MAX_GENRE_WEIGHT, genreWeights[genre] ?? 0)),
  ])
    .filter(([, weight]) => weight !== 0)
    .sort(([, a], [, b]) => b - a);
}

function createVector(weights: Archetype['genreWeights']): number[] {
  return GENRES.map(genre => {
    const weight = (weights[genre] ?? 0) * (BROAD_GENRE_FACTORS[genre] ?? 1);
    return weight < 0 ? weight * NEGATIVE_WEIGHT_FACTOR : weight;
  });
}

function getCosineSimilarity(a: number[], b: number[]): number {
  const dotProduct = a.reduce((sum, value, position) => sum + value * b[position], 0);
  return dotProduct === 0 ? 0 : dotProduct / (Math.hypot(...a) * Math.hypot(...b));
}

function describeGenres(weights: [Genre, number][]): string | null {
  const [topWeight, bottomWeight] = [weights.at(0)?.[1] ?? 0, weights.at(-1)?.[1] ?? 0];
  if (topWeight <= 0) {
    return null;
  }
  const favorites = weights
    .filter(([, weight]) => weight >= topWeight / 3)
    .slice(0, 2)
    .map(([genre]) => GENRE_NOUNS[genre]);
  const isAvoided = bottomWeight <= -Math.max(2, topWeight / 3);
  const avoided = isAvoided ? `, rarely ${GENRE_NOUNS[weights[weights.length - 1][0]]}` : '';
  return `mostly ${formatList(favorites)}${avoided}`;
}

/** Returns sentences about the viewer's habits, the most distinctive first. */
function describeHabits(stats: SwipeStats): string[] {
  const {passRate = 50, conviction = 60, exploration = 50, mostActiveHour = 20, topMood} = stats;
  const habits: [strength: number, sentence: string][] = [
    [passRate - 65, 'Most picks get a pass, so a save means something.'],
    [30 - passRate, 'You give almost everything a chance.'],
    [conviction - 80, 'You know within seconds when a pick is right.'],
    [40 - conviction, 'You take your time before you commit.'],
    [exploration - 70, 'You will still try nearly any genre once.'],
    [30 - exploration, 'You know your lane and you love it.'],
    [mostActiveHour >= 23 || mostActiveHour < 4 ? 15 : 0, 'Your best finds come late at night.'],
    [mostActiveHour >= 5 && mostActiveHour < 12 ? 15 : 0, 'You have tonight planned before lunch.'],
    [topMood ? 5 : 0, `Most nights you are after something ${topMood}.`],
  ];
  return habits
    .filter(([strength]) => strength > 0)
    .sort(([a], [b]) => b - a)
    .map(([, sentence]) => sentence);
}

function writePersona(archetype: Archetype, weights: [Genre, number][], stats: SwipeStats): string {
  if (weights.length === 0) {
    return 'Your taste is still a blank reel. A few swipes will fill it in.';
  }
  // The app asks again after every ten swipes, so the opening changes each time.
  const revision = Math.floor((stats.swipeCount ?? 0) / 10);
  const description = archetype.descriptions[revision % archetype.descriptions.length];
  const genres = describeGenres(weights);
  const opening = genres ? `${description}: ${genres}.` : `${description}.`;
  const texts = describeHabits(stats).map(habit => `${opening} ${habit}`);
  return texts.find(text => text.length <= MAX_PERSONA_LENGTH) ?? opening;
}

/** Assigns the archetype whose genre weights have the highest cosine similarity to the viewer's. */
export function createPersona({genreWeights, swipeStats}: PersonaRequest): Persona {
  const weights = listGenreWeights(genreWeights);
  const vector = createVector(Object.fromEntries(weights));
  const {archetype, similarity} = ARCHETYPES.map(archetype => {
    const similarity = getCosineSimilarity(vector, createVector(archetype.genreWeights));
    const hasTopMood = archetype.moods.some(mood => mood === swipeStats.topMood);
    return {archetype, similarity, score: similarity * (hasTopMood ? 1 + TOP_MOOD_BONUS : 1)};
  }).reduce((best, match) => (match.score > best.score ? match : best));

  return {
    persona: writePersona(archetype, weights, swipeStats),
    archetype: archetype.name,
    similarity: Math.round(100 * similarity),
  };
}
