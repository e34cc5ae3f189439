import memoizeOne from 'memoize-one';

import {getCurrentQueue} from './queue';
import type {Rating, Settings, TitleMark, UserData} from './records';
import {getRecentlySwipedIds} from './swipes';
import type {Title} from './title';
import {CONTENT_RATINGS, type ContentRating} from './vocabulary';

const EXPECTED_RESULT_COUNT = 5;

const CONTENT_RATING_BY_ADVISORY: Partial<Record<string, ContentRating>> = {
  G: 'G',
  'TV-Y': 'G',
  'TV-G': 'G',
  PG: 'PG',
  'TV-Y7': 'PG',
  'TV-Y7-FV': 'PG',
  'TV-PG': 'PG',
  'PG-13': 'PG-13',
  'TV-14': 'PG-13',
  R: 'R',
  'TV-MA': 'R',
};

const collectTitleIds = memoizeOne(
  (watched: TitleMark[], ratings: Rating[], hidden: TitleMark[]): ReadonlySet<string> =>
    new Set([...watched, ...ratings, ...hidden].map(record => record.titleId)),
);

/** Returns the ids that no suggestion may include: watched, rated and hidden titles. */
export function getExcludedIds(data: UserData): ReadonlySet<string> {
  return collectTitleIds(data.watched, data.ratings, data.hidden);
}

/** A deck also leaves out the titles passed in the last 30 days and those already queued. */
export function getDeckExcludedIds(data: UserData, now: Date): ReadonlySet<string> {
  return new Set([
    ...getExcludedIds(data),
    ...getRecentlySwipedIds(data.swipes, 'left', now),
    ...getCurrentQueue(data.queue, now).map(item => item.titleId),
  ]);
}

export function isOnServices(title: Title, services: Settings['services']): boolean {
  return services.length === 0 || title.services.some(service => services.includes(service));
}

/** An unrated title fails every limit. */
function isWithinAgeLimit(title: Title, limit: ContentRating | null): boolean {
  if (limit === null) {
    return true;
  }
  const rating = CONTENT_RATING_BY_ADVISORY[title.advisory ?? ''];
  return rating !== undefined && CONTENT_RATINGS.indexOf(rating) <= CONTENT_RATINGS.indexOf(limit);
}

export function filterSuggestions(
  titles: Title[],
  excludedIds: ReadonlySet<string>,
  settings: Settings,
): Title[] {
  return titles.filter(
    title =>
      !excludedIds.has(title.id) &&
      isOnServices(title, settings.services) &&
      isWithinAgeLimit(title, settings.maxContentRating) &&
      !title.genres.some(genre => settings.excludedGenres.includes(genre)),
  );
}

export function getServiceNote(resultCount: number, services: Settings['services']): string | null {
  return services.length > 0 && resultCount < EXPECTED_RESULT_COUNT
    ? `Only ${resultCount} on your services`
    : null;
}
