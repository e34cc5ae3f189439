import {clamp} from './clamp';
import type {GenreWeights, Rating, Swipe, UserData} from './records';
import {type Genre, GENRES} from './vocabulary';

const MAX_WEIGHT = 20;

interface WeightChange {
  genres: Genre[];
  delta: number;
  timestamp: number;
}

function toSwipeChange(swipe: Swipe): WeightChange {
  return {
    genres: swipe.genres,
    delta: swipe.direction === 'right' ? 1 : -0.5,
    timestamp: swipe.createdAt,
  };
}

function toRatingChange(rating: Rating): WeightChange {
  return {genres: rating.genres, delta: (rating.stars - 3) * 0.5, timestamp: rating.updatedAt};
}

function applyChanges(initialWeights: GenreWeights, changes: WeightChange[]): GenreWeights {
  const weights = {...initialWeights};
  for (const {genres, delta} of changes) {
    for (const genre of genres) {
      weights[genre] = clamp((weights[genre] ?? 0) + delta, -MAX_WEIGHT, MAX_WEIGHT);
    }
  }
  return weights;
}

function setGenreWeights(data: UserData, genreWeights: GenreWeights): UserData {
  return {...data, tasteProfile: {...data.tasteProfile, genreWeights}};
}

/** Replays the history in time order. The cap applies at each step, so no step can be subtracted. */
export function recomputeGenreWeights(data: UserData): UserData {
  const changes = [...data.ratings.map(toRatingChange), ...data.swipes.map(toSwipeChange)];
  changes.sort((first, second) => first.timestamp - second.timestamp);
  return setGenreWeights(data, applyChanges({}, changes));
}

/** Equals `recomputeGenreWeights` when `swipe` is the newest record, without the replay. */
export function addSwipeToGenreWeights(data: UserData, swipe: Swipe): UserData {
  return setGenreWeights(
    data,
    applyChanges(data.tasteProfile.genreWeights, [toSwipeChange(swipe)]),
  );
}

/** Returns the genres with a positive weight, strongest first. */
export function getTopGenres(weights: GenreWeights): Genre[] {
  return GENRES.filter(genre => weights[genre] > 0).sort(
    (first, second) => weights[second] - weights[first],
  );
}
