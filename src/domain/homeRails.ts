import type {GenreWeights} from './records';
import type {Title} from './title';
import type {Genre} from './vocabulary';

const MAX_LIKED_RAIL_COUNT = 3;
/** The number of posters that a rail shows before it is scrolled. */
const LEADING_TITLE_COUNT = 3;

/** The order among genres of equal weight: widest appeal first. */
const DEFAULT_GENRE_ORDER: Genre[] = [
  'Comedy',
  'Thriller',
  'Science Fiction',
  'Romance',
  'Animation',
  'Action',
  'Drama',
  'Mystery',
  'Horror',
  'Documentary',
  'Fantasy',
  'Crime',
  'Family',
  'Adventure',
  'History',
  'Music',
  'Sport',
  'War',
  'Western',
  'Reality',
];

export type HomeRail =
  {type: 'liked'; key: string; titleId: string} | {type: 'genre'; key: string; genre: Genre};

/** Returns the rails of the most recently liked titles, then the genres by descending weight. */
export function listHomeRails(
  likedTitleIds: string[],
  weights: GenreWeights,
  excludedGenres: Genre[],
): HomeRail[] {
  const genres = DEFAULT_GENRE_ORDER.filter(genre => !excludedGenres.includes(genre)).sort(
    (first, second) => (weights[second] ?? 0) - (weights[first] ?? 0),
  );
  return [
    ...likedTitleIds
      .slice(0, MAX_LIKED_RAIL_COUNT)
      .map((titleId): HomeRail => ({type: 'liked', key: `liked/${titleId}`, titleId})),
    ...genres.map((genre): HomeRail => ({type: 'genre', key: `genre/${genre}`, genre})),
  ];
}

export function getLeadingIds(titles: Title[]): string[] {
  return titles.slice(0, LEADING_TITLE_COUNT).map(title => title.id);
}

/** Moves the titles in `shownIds` to the end, keeping the order within both groups. */
export function demoteShownTitles(titles: Title[], shownIds: string[]): Title[] {
  const isShown = (title: Title): boolean => shownIds.includes(title.id);
  return [...titles.filter(title => !isShown(title)), ...titles.filter(isShown)];
}
