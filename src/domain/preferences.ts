import memoizeOne from 'memoize-one';

import type {Rating, Swipe, TitleMark, UserData} from './records';
import type {ApiSchemas} from './vocabulary';

/** The length of each taste list in a request. Older opinions still count through genre weights. */
const MAX_TASTE_LIST_LENGTH = 200;
/** The server's limit for a list of ids. The app filters replies too, so none is lost past it. */
const MAX_EXCLUDED_ID_COUNT = 50_000;

type Preferences = Omit<ApiSchemas['PicksRequest'], 'energy' | 'mood'>;

interface Opinion {
  titleId: string;
  sign: number;
  timestamp: number;
}

interface TasteLists {
  likedTitleIds: string[];
  dislikedTitleIds: string[];
}

const buildTasteLists = memoizeOne(
  (swipes: Swipe[], ratings: Rating[], hidden: TitleMark[]): TasteLists => {
    const opinions: Opinion[] = [
      ...swipes.slice(-2 * MAX_TASTE_LIST_LENGTH).map(({titleId, direction, createdAt}) => ({
        titleId,
        sign: direction === 'right' ? 1 : -1,
        timestamp: createdAt,
      })),
      ...ratings.map(({titleId, stars, updatedAt}) => ({
        titleId,
        sign: Math.sign(stars - 3),
        timestamp: updatedAt,
      })),
      ...hidden.map(({titleId, markedAt}) => ({titleId, sign: -1, timestamp: markedAt})),
    ];
    // A later entry replaces an earlier one, so a rating overrides a swipe and hiding overrides both.
    const finalOpinions = [
      ...new Map(opinions.map(opinion => [opinion.titleId, opinion])).values(),
    ];
    finalOpinions.sort((first, second) => first.timestamp - second.timestamp).reverse();
    const listIds = (sign: number): string[] =>
      finalOpinions
        .filter(opinion => opinion.sign === sign)
        .slice(0, MAX_TASTE_LIST_LENGTH)
        .map(opinion => opinion.titleId);
    return {likedTitleIds: listIds(1), dislikedTitleIds: listIds(-1)};
  },
);

/** Returns the titles swiped right or rated 4 stars or more, most recent first. */
export function getLikedTitleIds(data: UserData): string[] {
  return buildTasteLists(data.swipes, data.ratings, data.hidden).likedTitleIds;
}

export function buildTasteProfile(data: UserData): ApiSchemas['TasteProfile'] {
  return {
    genreWeights: data.tasteProfile.genreWeights,
    ...buildTasteLists(data.swipes, data.ratings, data.hidden),
  };
}

/** Builds the preference fields of a picks or chat request. */
export function buildPreferences(data: UserData, excludedIds: Iterable<string>): Preferences {
  const {services, maxContentRating, excludedGenres} = data.settings;
  return {
    excludedTitleIds: [...excludedIds].slice(-MAX_EXCLUDED_ID_COUNT),
    services,
    maxContentRating: maxContentRating ?? undefined,
    excludedGenres,
    tasteProfile: buildTasteProfile(data),
  };
}
