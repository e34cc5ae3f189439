import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {getNameKey, normalizeName} from '../../src/catalog/names/normalize.js';

describe('normalizeName', () => {
  it.each([
    ['Amélie', 'amelie'],
    ['It’s Always Sunny', 'its always sunny'],
    ['WALL·E', 'wall e'],
    ['Fast & Furious', 'fast and furious'],
    ['Æon Flux', 'aeon flux'],
    ['  Dune:   Part Two ', 'dune part two'],
    ['千と千尋の神隠し', '千と千尋の神隠し'],
    ['?!', ''],
  ])('maps %j to %j', (text, expected) => {
    expect(normalizeName(text)).toBe(expected);
  });

  it('returns only letters and digits, separated by single spaces', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text => {
        expect(normalizeName(text)).toMatch(/^(?:[\p{L}\p{N}]+(?: [\p{L}\p{N}]+)*)?$/u);
      }),
      {seed: 1},
    );
  });

  it('gives composed and decomposed text the same key', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text => {
        expect(getNameKey(text.normalize('NFD'))).toBe(getNameKey(text.normalize('NFC')));
      }),
      {seed: 1},
    );
  });
});
