import {recomputeGenreWeights} from './genreWeights';
import type {Rating, TitleMark, UserData} from './records';
import type {Title} from './title';

export function includesTitle(records: {titleId: string}[], titleId: string): boolean {
  return records.some(record => record.titleId === titleId);
}

function omitTitle<Item extends {titleId: string}>(records: Item[], titleId: string): Item[] {
  return records.filter(record => record.titleId !== titleId);
}

function addMark(marks: TitleMark[], titleId: string, now: Date): TitleMark[] {
  return includesTitle(marks, titleId) ? marks : marks.concat({titleId, markedAt: now.getTime()});
}

export function markWatched(data: UserData, titleId: string, now: Date): UserData {
  return {...data, watched: addMark(data.watched, titleId, now)};
}

/** Also removes the rating, since a rated title counts as seen. */
export function unmarkWatched(data: UserData, titleId: string): UserData {
  return removeRating({...data, watched: omitTitle(data.watched, titleId)}, titleId);
}

/** Reverses `unmarkWatched`. A rating given since then is kept instead of `rating`. */
export function restoreWatched(data: UserData, mark: TitleMark, rating?: Rating): UserData {
  const ratings =
    rating && !includesTitle(data.ratings, mark.titleId)
      ? data.ratings.concat(rating)
      : data.ratings;
  return recomputeGenreWeights(
    markWatched({...data, ratings}, mark.titleId, new Date(mark.markedAt)),
  );
}

export function hideTitle(data: UserData, titleId: string, now: Date): UserData {
  return {...data, hidden: addMark(data.hidden, titleId, now)};
}

export function unhideTitle(data: UserData, titleId: string): UserData {
  return {...data, hidden: omitTitle(data.hidden, titleId)};
}

/** Replaces any earlier rating of the title, and marks it watched. */
export function rateTitle(data: UserData, title: Title, stars: number, now: Date): UserData {
  const rating = {titleId: title.id, stars, genres: title.genres, updatedAt: now.getTime()};
  const ratings = omitTitle(data.ratings, title.id).concat(rating);
  return recomputeGenreWeights(markWatched({...data, ratings}, title.id, now));
}

function removeRating(data: UserData, titleId: string): UserData {
  return recomputeGenreWeights({...data, ratings: omitTitle(data.ratings, titleId)});
}
