import fc from 'fast-check';

import {GENRES} from '../../src/domain/vocabulary';
import {createSwipe} from './factories';

/** Few genres, so that a history reaches the weight cap. */
export const genresArbitrary = fc.subarray(GENRES.slice(0, 3), {minLength: 1});

/** Swipes on distinct titles, one second apart, up to `endTime`. */
export function createSwipesArbitrary(endTime: Date) {
  const direction = fc.constantFrom('right', 'right', 'left');
  return fc
    .array(fc.record({direction, genres: genresArbitrary}), {maxLength: 120, size: 'max'})
    .map(choices =>
      choices.map((choice, index) =>
        createSwipe({
          ...choice,
          titleId: `title-${index}`,
          createdAt: endTime.getTime() - (choices.length - index) * 1000,
        }),
      ),
    );
}
