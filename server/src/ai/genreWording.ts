import type {Genre} from '../catalog/vocabulary.js';

const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Each genre as the object of a sentence: "you like thrillers". */
export const GENRE_NOUNS: Record<Genre, string> = {
  Action: 'action',
  Adventure: 'adventure',
  Animation: 'animation',
  Comedy: 'comedy',
  Crime: 'crime',
  Documentary: 'documentaries',
  Drama: 'drama',
  Family: 'family stories',
  Fantasy: 'fantasy',
  History: 'history',
  Horror: 'horror',
  Music: 'music',
  Mystery: 'mysteries',
  Reality: 'reality TV',
  Romance: 'romance',
  'Science Fiction': 'sci-fi',
  Sport: 'sports stories',
  Thriller: 'thrillers',
  War: 'war stories',
  Western: 'westerns',
};

/** Returns "a, b and c". */
export function formatList(items: readonly string[]): string {
  return LIST_FORMAT.format(items);
}
