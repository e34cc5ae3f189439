import type {Catalog} from '../../catalog/catalog.js';
import {resolveTitleIds} from '../../ranking/filters.js';
import {getHook, getTitleMoods} from '../../ranking/titleTraits.js';
import type {TasteProfile} from '../../routes/schemas.js';
import {listGenreWeights} from '../persona/persona.js';

// These limits keep a prompt under about 3,000 tokens, the default context of small local servers.
export const CANDIDATE_COUNT = 15;
const MAX_SYNOPSIS_LENGTH = 160;
const TASTE_TITLE_COUNT = 6;
const TASTE_GENRE_COUNT = 4;

export function describeCandidate(catalog: Catalog, titleIndex: number): object {
  const {id, name, year, kind, genres, runtimeMinutes, averageRating, synopsis} =
    catalog.titles[titleIndex];
  return {
    id,
    name,
    year,
    kind,
    genres,
    moods: getTitleMoods(catalog, titleIndex).slice(0, 3),
    runtimeMinutes,
    averageRating,
    about: getHook(catalog, titleIndex) ?? synopsis.slice(0, MAX_SYNOPSIS_LENGTH),
  };
}

export function describeTaste(catalog: Catalog, taste: TasteProfile = {}): object {
  const listNames = (titleIds: string[] = []): string[] =>
    resolveTitleIds(catalog, titleIds.slice(0, TASTE_TITLE_COUNT)).map(
      titleIndex => catalog.titles[titleIndex].name,
    );
  const weights = listGenreWeights(taste.genreWeights ?? {});
  return {
    likedTitles: listNames(taste.likedTitleIds),
    dislikedTitles: listNames(taste.dislikedTitleIds),
    likedGenres: weights
      .flatMap(([genre, weight]) => (weight > 0 ? genre : []))
      .slice(0, TASTE_GENRE_COUNT),
    dislikedGenres: weights
      .flatMap(([genre, weight]) => (weight < 0 ? genre : []))
      .slice(-TASTE_GENRE_COUNT),
  };
}
