import type {Catalog} from '../catalog/catalog.js';
import type {CatalogTitle} from '../catalog/catalogTitle.js';
import {takeAllowed} from './candidates.js';
import {createTitleFilter} from './filters.js';
import {sortByScore} from './indexing/sortByScore.js';
import {scaleToUnit} from './math.js';
import type {TitleScorer} from './vibeScore.js';

const WEIGHTS = {attention: 0.4, recency: 0.22, quality: 0.23, events: 0.12, rotation: 0.03};
const RECENCY_HALF_LIFE_YEARS = 4;
/** Events are anonymous and easy to forge, so their share stops growing at this count. */
const SATURATED_EVENT_COUNT = 200;
const MAX_KIND_RUN_LENGTH = 2;
const MILLISECONDS_PER_WEEK = 7 * 24 * 60 * 60 * 1000;

/** A fixed pseudo-random number from 0 to 1 for each title and week, so that near ties rotate. */
function getRotation(titleIndex: number, week: number): number {
  return (Math.imul((titleIndex + 1) * (2 * week + 1), 0x9e3779b1) >>> 0) / 2 ** 32;
}

/** A series stays current while it adds seasons. Its own year is that of the first. */
function estimateLatestYear({year, seasonCount}: CatalogTitle): number {
  return year + Math.max(0, (seasonCount ?? 1) - 1) / 2;
}

function createTrendScorer(
  {titles, indexById, ranking}: Catalog,
  eventCountsByTitleId: ReadonlyMap<string, number>,
  weekStart: Date,
): TitleScorer {
  const {renown, overall, availability} = ranking.quality;
  const week = Math.floor(weekStart.getTime() / MILLISECONDS_PER_WEEK);
  const eventScores = new Float32Array(titles.length);
  for (const [titleId, eventCount] of eventCountsByTitleId) {
    const titleIndex = indexById.get(titleId);
    if (titleIndex !== undefined) {
      eventScores[titleIndex] = scaleToUnit(
        Math.log1p(eventCount),
        0,
        Math.log1p(SATURATED_EVENT_COUNT),
      );
    }
  }
  const maxPopularity = titles.reduce((max, title) => Math.max(max, title.popularity ?? 0), 0);
  // Age counts from the catalog's newest title, so that an older export still has a recent end.
  const currentYear = Math.min(
    weekStart.getUTCFullYear(),
    ranking.attributes.years.reduce((max, year) => Math.max(max, year), 0),
  );
  return titleIndex => {
    const title = titles[titleIndex];
    const attention = title.popularity
      ? Math.log1p(title.popularity) / Math.log1p(maxPopularity)
      : renown[titleIndex];
    const age = Math.max(0, currentYear - estimateLatestYear(title));
    return (
      (WEIGHTS.attention * attention +
        WEIGHTS.recency * 0.5 ** (age / RECENCY_HALF_LIFE_YEARS) +
        WEIGHTS.quality * overall[titleIndex] +
        WEIGHTS.events * eventScores[titleIndex] +
        WEIGHTS.rotation * getRotation(titleIndex, week)) *
      availability[titleIndex]
    );
  };
}

/** Merges by score, but never lets one kind run longer than `MAX_KIND_RUN_LENGTH` while both remain. */
function mergeKinds(queues: [number[], number[]], scores: Float32Array): number[] {
  const merged: number[] = [];
  const positions = [0, 0];
  let previousQueue = 0;
  let runLength = 0;
  while (positions[0] < queues[0].length && positions[1] < queues[1].length) {
    const betterQueue = scores[queues[0][positions[0]]] >= scores[queues[1][positions[1]]] ? 0 : 1;
    const queue = runLength === MAX_KIND_RUN_LENGTH ? 1 - previousQueue : betterQueue;
    runLength = queue === previousQueue ? runLength + 1 : 1;
    previousQueue = queue;
    merged.push(queues[queue][positions[queue]++]);
  }
  return merged.concat(queues[0].slice(positions[0]), queues[1].slice(positions[1]));
}

/** Every released title, best first, with movies and series mixed. */
export function rankTrending(
  catalog: Catalog,
  eventCountsByTitleId: ReadonlyMap<string, number>,
  weekStart: Date,
): number[] {
  const getScore = createTrendScorer(catalog, eventCountsByTitleId, weekStart);
  const scores = new Float32Array(catalog.titles.length).map((_score, index) => getScore(index));
  const sortedIndexes = sortByScore(scores.length, index => scores[index]);
  const movies = takeAllowed(sortedIndexes, createTitleFilter(catalog, {kind: 'movie'}), Infinity);
  const series = takeAllowed(sortedIndexes, createTitleFilter(catalog, {kind: 'series'}), Infinity);
  return mergeKinds([movies, series], scores);
}
