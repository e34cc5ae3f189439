import type {Catalog} from '../../catalog/catalog.js';
import type {Mood} from '../../catalog/vocabulary.js';
import type {EditorialLabel} from '../../ranking/indexing/editorialLabels.js';
import {sortByScore} from '../../ranking/indexing/sortByScore.js';
import {clamp} from '../../ranking/math.js';
import {getMoodScore, isForChildren} from '../../ranking/titleTraits.js';
import {COLLECTIONS} from './lexicon/collections.js';

/** What chat derives from a catalog's ranking index. */
export interface ChatIndex {
  /** From 0 to 1, by `titleIndex`: how readily a film fan recommends the title, whatever was asked. */
  priors: Float32Array;
  titlesByPrior: Uint32Array;
  /** 1 for a title with an editorial label. */
  labelFlags: Uint8Array;
  /** Lacks the labels that belong to no title of the catalog. */
  titleIndexByLabel: Map<EditorialLabel, number>;
  /** The same titles, by their label's `nameKey`. */
  titleIndexByNameKey: Map<string, number>;
  /** "Recent" counts back from here, so that an older export still has recent titles. */
  latestYear: number;
}

const WEIGHTS = {acclaim: 0.55, renown: 0.45, distinctiveness: 0.12, collections: 0.12};
/** A movie in this many collections answers many kinds of request. */
const MAX_COLLECTION_COUNT = 6;
/** Past this, more votes mean that the viewer has seen the title rather than that it is better. */
const MAX_RENOWN = 0.87;
/** People recommend a title for standing out, which these moods signal. */
const DISTINCTIVE_MOODS: Mood[] = ['mind-bending', 'thoughtful', 'quirky', 'dark'];
const BONUS_BY_TAG = new Map([
  ['cult classic', 0.03],
  ['indie', 0.02],
  ['blockbuster', -0.04],
  ['superhero', -0.04],
]);
const PENALTIES = {
  old: 0.05,
  sequel: 0.12,
  children: 0.06,
  shortFilm: 0.3,
  documentary: 0.08,
  noService: 0.05,
};
const MAX_PRIOR = 1.1;
const LAST_OLD_YEAR = 1969;
const MIN_FEATURE_MINUTES = 45;

function computePrior(catalog: Catalog, titleIndex: number): number {
  const {quality, labels, franchises} = catalog.ranking;
  const {kind, genres, year, runtimeMinutes} = catalog.titles[titleIndex];
  const label = labels[titleIndex];
  let prior =
    WEIGHTS.acclaim * quality.acclaim[titleIndex] +
    WEIGHTS.renown * Math.min(MAX_RENOWN, quality.renown[titleIndex]);
  if (label) {
    prior +=
      WEIGHTS.distinctiveness *
      Math.max(...DISTINCTIVE_MOODS.map(mood => getMoodScore(catalog, titleIndex, mood)));
    const collectionCount = [...COLLECTIONS.values()].filter(movies => movies.has(label)).length;
    prior += WEIGHTS.collections * Math.sqrt(Math.min(1, collectionCount / MAX_COLLECTION_COUNT));
    prior += label.tags.reduce((sum, tag) => sum + (BONUS_BY_TAG.get(tag) ?? 0), 0);
  }
  if (year <= LAST_OLD_YEAR) {
    prior -= PENALTIES.old;
  }
  if (franchises.sequelFlags[titleIndex]) {
    prior -= PENALTIES.sequel;
  }
  if (isForChildren(catalog, titleIndex)) {
    prior -= PENALTIES.children;
  }
  if (kind === 'movie' && (runtimeMinutes ?? Infinity) < MIN_FEATURE_MINUTES) {
    prior -= PENALTIES.shortFilm;
  }
  if (genres.includes('Documentary')) {
    prior -= PENALTIES.documentary;
  }
  if (quality.availability[titleIndex] < 1) {
    prior -= PENALTIES.noService;
  }
  return clamp(prior / MAX_PRIOR, 0, 1);
}

function buildChatIndex(catalog: Catalog): ChatIndex {
  const priors = new Float32Array(catalog.titles.length).map((_, titleIndex) =>
    computePrior(catalog, titleIndex),
  );
  const newestYear = catalog.ranking.attributes.years.reduce(
    (left, right) => Math.max(left, right),
    0,
  );
  const titleIndexByLabel = new Map(
    catalog.ranking.labels.flatMap((label, titleIndex) => (label ? [[label, titleIndex]] : [])),
  );
  return {
    priors,
    titlesByPrior: sortByScore(priors.length, titleIndex => priors[titleIndex]),
    labelFlags: new Uint8Array(catalog.ranking.labels.map(label => Number(label !== undefined))),
    titleIndexByLabel,
    titleIndexByNameKey: new Map(
      [...titleIndexByLabel].map(([{nameKey}, titleIndex]) => [nameKey, titleIndex]),
    ),
    latestYear: Math.min(newestYear, new Date().getUTCFullYear()),
  };
}

const indexByCatalog = new WeakMap<Catalog, ChatIndex>();

/** Builds the index on the first call for each catalog. */
export function getChatIndex(catalog: Catalog): ChatIndex {
  const index = indexByCatalog.get(catalog) ?? buildChatIndex(catalog);
  indexByCatalog.set(catalog, index);
  return index;
}
