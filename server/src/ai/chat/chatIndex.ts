import type {Catalog} from '../../catalog/catalog.js';
import type {EditorialLabel} from '../../ranking/indexing/editorialLabels.js';
import {sortByScore} from '../../ranking/indexing/sortByScore.js';
import {clamp} from '../../ranking/math.js';
import {getMoodScore} from '../../ranking/titleTraits.js';
import {W} from './tune.js';

/** What chat derives from a catalog's ranking index. */
export interface ChatIndex {
  /** From 0 to 1, by `titleIndex`: how readily a film fan recommends the title, whatever was asked. */
  priors: Float32Array;
  titlesByPrior: Uint32Array;
  /** The editorial labels that belong to a title of the catalog. */
  listedLabels: Set<EditorialLabel | undefined>;
  /** "Recent" counts back from here, so that an older export still has recent titles. */
  latestYear: number;
}

const MIN_FEATURE_MINUTES = 45;

function computePrior(catalog: Catalog, titleIndex: number): number {
  const {quality, labels, franchises, appeal, attributes} = catalog.ranking;
  const tags = labels[titleIndex]?.tags;
  const isShortFilm =
    attributes.runtimes[titleIndex] < MIN_FEATURE_MINUTES &&
    catalog.titles[titleIndex].kind === 'movie';
  let prior =
    W.acclaim * quality.acclaim[titleIndex] +
    W.renown * Math.min(W.renownCap, quality.renown[titleIndex]);
  if (tags) {
    prior +=
      W.depth *
      Math.max(
        ...(['mind-bending', 'thoughtful', 'quirky', 'dark'] as const).map(m =>
          getMoodScore(catalog, titleIndex, m),
        ),
      );
    if (tags.includes('cult classic') || tags.includes('indie')) prior += W.cult;
    if (tags.includes('blockbuster') || tags.includes('superhero')) prior -= W.blockbuster;
  }
  if (attributes.years[titleIndex] < 1970) prior -= W.old;
  prior -= W.sequel * franchises.sequelFlags[titleIndex] + W.child * appeal.childFlags[titleIndex];
  if (isShortFilm) prior -= 0.3;
  if (quality.availability[titleIndex] < 1) prior -= 0.05;
  return clamp(prior * 0.8, 0, 1);
}

function buildChatIndex(catalog: Catalog): ChatIndex {
  const priors = new Float32Array(catalog.titles.length).map((_, titleIndex) =>
    computePrior(catalog, titleIndex),
  );
  const newestYear = catalog.ranking.attributes.years.reduce(
    (left, right) => Math.max(left, right),
    0,
  );
  return {
    priors,
    titlesByPrior: sortByScore(priors.length, titleIndex => priors[titleIndex]),
    listedLabels: new Set(catalog.ranking.labels),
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
