import {recomputeGenreWeights} from '../genreWeights';
import type {Rating, TitleMark, UserData} from '../records';
import type {Title} from '../title';

export interface MatchedTitle {
  title: Title;
  stars: number | null;
}

/** Returns the records that `matches` would add. A rating already on the phone is kept. */
export function findNewRecords(
  data: UserData,
  matches: MatchedTitle[],
  now: Date,
): {watched: TitleMark[]; ratings: Rating[]} {
  const watchedIds = new Set(data.watched.map(mark => mark.titleId));
  const ratedIds = new Set(data.ratings.map(rating => rating.titleId));
  const watched: TitleMark[] = [];
  const ratings: Rating[] = [];
  for (const {title, stars} of matches) {
    if (!watchedIds.has(title.id)) {
      watchedIds.add(title.id);
      watched.push({titleId: title.id, markedAt: now.getTime()});
    }
    if (stars !== null && !ratedIds.has(title.id)) {
      ratedIds.add(title.id);
      ratings.push({titleId: title.id, stars, genres: title.genres, updatedAt: now.getTime()});
    }
  }
  return {watched, ratings};
}

export function applyWatchHistory(data: UserData, matches: MatchedTitle[], now: Date): UserData {
  const {watched, ratings} = findNewRecords(data, matches, now);
  return recomputeGenreWeights({
    ...data,
    watched: data.watched.concat(watched),
    ratings: data.ratings.concat(ratings),
  });
}
