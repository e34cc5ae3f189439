import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {findPersonMentions, findTitleMentions} from '../../src/catalog/names/mentions.js';
import {catalog, formatTitle} from './namedTitles.js';

function findNames(text, isTitleList = false) {
  return findTitleMentions(catalog, text, {isTitleList}).map(
    ({titleIndex}) => catalog.titles[titleIndex].name,
  );
}

describe('findTitleMentions in prose', () => {
  it.each([
    ['a lower-case name', 'manchester by the sea destroyed me', ['Manchester by the Sea']],
    ['a typo', 'more like intersteller please', ['Interstellar']],
    ['a missing article', 'something like matrix', ['The Matrix']],
    ['an abbreviation', 'big fan of lotr', ['The Lord of the Rings: The Fellowship of the Ring']],
    [
      'the first part of a franchise',
      'we finished harry potter',
      ["Harry Potter and the Philosopher's Stone"],
    ],
    ['the longest name', 'like blade runner 2049', ['Blade Runner 2049']],
    ['a name with commas', 'loved crazy, stupid, love', ['Crazy, Stupid, Love.']],
    ['an everyday word after a cue', 'movies like her', ['Her']],
    ['a capitalized pronoun', 'something like It but less gory', ['It']],
    ['an everyday word with its year', 'up (2009) made my week', ['Up']],
    [
      'an everyday word in a list',
      'seen inception, dark, interstellar',
      ['Inception', 'Dark', 'Interstellar'],
    ],
    ['a numbered list', '1. The Godfather 2. Moon', ['The Godfather', 'Moon']],
    ['a list with unknown items', 'movies like zorblax, the quiet hours, moon', ['Moon']],
  ])('finds %s', (_, text, expected) => {
    expect(findNames(text)).toEqual(expected);
  });

  it.each([
    'a good movie to watch with the family, something we will love',
    'cheer me up, it was a long day',
    'i loved it, more like that',
    'my sister is here and I want to make her laugh',
    'i like dark comedies',
    'a thriller, after 2019',
    'a documentary about the moon landing',
    'I watched Dark City',
    'jackie chan movies',
    'loved Moon of the Wolf',
  ])('finds nothing in %j', text => {
    expect(findNames(text)).toEqual([]);
  });

  it.each([
    ['hated Frozen, loved Coco', ['disliked', 'liked']],
    ["didn't like inception or interstellar but enjoyed coco", ['disliked', 'disliked', 'liked']],
    ['space, but not interstellar', ['disliked']],
    ['already seen inception and interstellar', ['neutral', 'neutral']],
    ['inception was boring. interstellar was great', ['disliked', 'liked']],
    ['saw inception and loved it, interstellar too', ['liked', 'neutral']],
    ['Inception (loved), Interstellar (hated)', ['liked', 'disliked']],
    ["i don't want anything like inception", ['disliked']],
    ['nothing like inception', ['disliked']],
  ])('reads the sentiment of %j', (text, expected) => {
    const mentions = findTitleMentions(catalog, text, {isTitleList: false});
    expect(mentions.map(mention => mention.sentiment)).toEqual(expected);
  });

  it('reports offsets into the original text, with the year', () => {
    const text = '🎬 something like Amélie (2001), please';
    const [{start, end}] = findTitleMentions(catalog, text, {isTitleList: false});
    expect(text.slice(start, end)).toBe('Amélie (2001)');
  });

  it('returns ordered mentions that do not overlap, for any text', () => {
    const fragments = fc.oneof(
      fc.constantFrom(
        ...catalog.titles.map(title => title.name),
        'like',
        'not',
        'and',
        ',',
        '(',
        '2009',
      ),
      fc.string({unit: 'binary', maxLength: 4}),
    );
    fc.assert(
      fc.property(fc.array(fragments), fc.boolean(), (parts, isTitleList) => {
        const text = parts.join(' ');
        const offsets = findTitleMentions(catalog, text, {isTitleList}).flatMap(({start, end}) => [
          start,
          end,
        ]);
        expect(offsets).toEqual(offsets.toSorted((a, b) => a - b));
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('findTitleMentions in a list of titles', () => {
  it('takes the best-known namesake unless a year says otherwise', () => {
    const mentions = findTitleMentions(catalog, 'Dune, it (1990)', {isTitleList: true});
    expect(mentions.map(({titleIndex}) => formatTitle(titleIndex))).toEqual([
      'Dune (2021)',
      'It (1990)',
    ]);
  });

  it.each([
    ['up, it, her', ['Up', 'It', 'Her']],
    ['frozen coco inception', ['Frozen', 'Coco', 'Inception']],
    ['watched coco and it was great', ['Coco']],
    ['nothing much', []],
  ])('reads %j', (text, expected) => {
    expect(findNames(text, true)).toEqual(expected);
  });
});

describe('findPersonMentions', () => {
  it.each([
    ['with tom hanks', ['Tom Hanks']],
    ["one of Tom Hanks's", ['Tom Hanks']],
    ['anything by nolan', ['Christopher Nolan']],
    ['christopher nolna or jackie chan', ['Christopher Nolan', 'Jackie Chan']],
    ['my friend tom says thanks', []],
  ])('reads %j', (text, expected) => {
    expect(findPersonMentions(catalog, text).map(person => person.name)).toEqual(expected);
  });

  it("lists the person's titles, best known first", () => {
    const [{titleIndexes}] = findPersonMentions(catalog, 'tom hanks');
    expect(titleIndexes.map(formatTitle)).toEqual(['Forrest Gump (1994)', 'Cast Away (2000)']);
  });
});
