import type {CatalogTitle} from '../catalog/catalogTitle.js';
import type {Genre} from '../catalog/vocabulary.js';
import {computeAppeal, type Appeal} from './indexing/appeal.js';
import {
  loadEditorialLabels,
  matchEditorialLabels,
  type EditorialLabel,
} from './indexing/editorialLabels.js';
import {findFranchises, type Franchises} from './indexing/franchises.js';
import {buildGenreLists} from './indexing/genreLists.js';
import {computeMoodScores, type MoodScores} from './indexing/moodScores.js';
import {computeQualityScores, type QualityScores} from './indexing/quality.js';
import {sortByScore} from './indexing/sortByScore.js';
import {buildTagIndex, type TagIndex} from './indexing/tagIndex.js';
import {buildTermIndex, type TermIndex} from './indexing/termIndex.js';
import {buildTitleAttributes, type TitleAttributes} from './indexing/titleAttributes.js';
import {buildVibeLists} from './indexing/vibeLists.js';

/** Everything that ranking derives from a catalog. Arrays are addressed by `titleIndex`. */
export interface RankingIndex {
  attributes: TitleAttributes;
  labels: (EditorialLabel | undefined)[];
  quality: QualityScores;
  franchises: Franchises;
  appeal: Appeal;
  terms: TermIndex;
  tags: TagIndex;
  moods: MoodScores;
  titlesByAppeal: Uint32Array;
  titlesByGenre: Map<Genre, Uint32Array>;
  titlesByVibeKey: Map<string, Uint32Array>;
}

export async function buildRankingIndex(
  titles: readonly CatalogTitle[],
  editorialLabels: readonly EditorialLabel[] = loadEditorialLabels(),
): Promise<RankingIndex> {
  const attributes = await buildTitleAttributes(titles);
  const labels = await matchEditorialLabels(titles, editorialLabels);
  const quality = await computeQualityScores(titles, labels);
  const franchises = await findFranchises(titles, labels);
  const appeal = await computeAppeal({titles, labels, attributes, quality, franchises});
  const titlesByAppeal = sortByScore(titles.length, index => appeal.scores[index]);
  const terms = await buildTermIndex(titles, labels, titlesByAppeal);
  const tags = await buildTagIndex(labels, editorialLabels, terms, titlesByAppeal);
  const moods = await computeMoodScores({titles, labels, attributes, quality, terms});
  const titlesByGenre = await buildGenreLists({attributes, appeal, tags});
  const titlesByVibeKey = await buildVibeLists({moods, appeal});
  return {
    attributes,
    labels,
    quality,
    franchises,
    appeal,
    terms,
    tags,
    moods,
    titlesByAppeal,
    titlesByGenre,
    titlesByVibeKey,
  };
}
