import {describe, expect, it} from 'vitest';

import {getNameKey} from '../../src/catalog/names/normalize.js';
import {MOODS} from '../../src/catalog/vocabulary.js';
import {loadEditorialLabels} from '../../src/ranking/indexing/editorialLabels.js';
import {buildRankingIndex} from '../../src/ranking/rankingIndex.js';
import {
  getEnergy,
  getHook,
  getMoodScore,
  getTags,
  getTitleMoods,
} from '../../src/ranking/titleTraits.js';
import {createCatalog} from '../support/factories.js';

const amelie = {name: 'Amélie', year: 2001};

describe('editorial labels', () => {
  it('apply by normalized name', async () => {
    const catalog = await createCatalog([{...amelie, name: 'AMELIE'}]);
    expect(getTitleMoods(catalog, 0)).toContain('quirky');
  });

  it.each([
    [2000, true],
    [2002, true],
    [2003, false],
  ])('allow a year that is off by one: %i', async (year, isLabelled) => {
    const catalog = await createCatalog([{...amelie, year}]);
    expect(getHook(catalog, 0) !== null).toBe(isLabelled);
  });

  it.each([
    {name: 'I.T.', year: 2016},
    {name: 'It', year: 2016, voteCount: 30},
  ])('do not apply to a lookalike from an adjacent year: %j', async title => {
    expect(getHook(await createCatalog([title]), 0)).toBeNull();
  });

  it('do not apply to another kind', async () => {
    expect(getHook(await createCatalog([{...amelie, kind: 'series'}]), 0)).toBeNull();
  });

  it('go to the most voted of two namesakes', async () => {
    const catalog = await createCatalog([
      {...amelie, voteCount: 40},
      {...amelie, voteCount: 700_000},
    ]);
    expect([getHook(catalog, 0), getHook(catalog, 1)]).toEqual([null, expect.any(String)]);
  });

  it('put their tags before the feed keywords', async () => {
    const tags = getTags(await createCatalog([{...amelie, keywords: ['garden gnome']}]), 0);
    expect(tags.slice(0, -1)).toContain('paris');
    expect(tags.at(-1)).toBe('garden gnome');
  });

  it('have hooks that leave room for a reason', () => {
    expect(loadEditorialLabels().filter(({hook}) => hook.length > 62 || hook === '')).toEqual([]);
  });
});

describe("a feed's own labels", () => {
  it('replace the editorial moods', async () => {
    const catalog = await createCatalog([{...amelie, moods: ['scary']}]);
    expect(getTitleMoods(catalog, 0)).toEqual(['scary']);
    expect(getMoodScore(catalog, 0, 'scary')).toBeGreaterThan(
      2 * getMoodScore(catalog, 0, 'quirky'),
    );
  });

  it('replace the editorial energy', async () => {
    expect(getEnergy(await createCatalog([{...amelie, energy: 5}]), 0)).toBe(5);
  });
});

describe('an unlabelled title', () => {
  it.each([
    ['scary', ['Horror'], 'A demon stalks the family who buy a haunted farm.'],
    ['romantic', ['Romance'], 'Two rivals fall in love at a wedding.'],
    ['inspiring', ['Sport', 'Drama'], 'An underdog coach beats the odds.'],
    [
      'mind-bending',
      ['Science Fiction', 'Mystery'],
      'A man with amnesia is caught in a paradox between parallel timelines.',
    ],
  ])('is %s by the lexicon alone', async (mood, genres, synopsis) => {
    expect(getTitleMoods(await createCatalog([{genres, synopsis}]), 0)[0]).toBe(mood);
  });

  it('has more energy as an action film than as a documentary', async () => {
    const catalog = await createCatalog([{genres: ['Action']}, {genres: ['Documentary']}]);
    expect(getEnergy(catalog, 0)).toBeGreaterThan(getEnergy(catalog, 1));
  });

  it('takes the mood of labelled titles that use the same words', async () => {
    const synopses = ['A lighthouse keeper counts ships.', 'An accountant audits warehouses.'];
    const catalog = await createCatalog(
      Array.from({length: 42}, (_value, index) => ({synopsis: synopses[index % 2]})),
    );
    const labels = catalog.titles.slice(2).map(({kind, name, year}, index) => ({
      kind,
      nameKey: getNameKey(name),
      year,
      energy: 3,
      tags: [],
      hook: '',
      moods: MOODS.map(mood => Number(mood === 'quirky' && index % 2 === 0)),
    }));
    const fitted = {...catalog, ranking: await buildRankingIndex(catalog.titles, labels)};
    expect(getTitleMoods(fitted, 0)).toContain('quirky');
    expect(getTitleMoods(fitted, 1)).not.toContain('quirky');
  });
});
