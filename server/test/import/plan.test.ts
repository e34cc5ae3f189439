import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {planImport, type PlanOptions, type StoredTitle} from '../../src/catalog/import/plan.js';
import type {TitleRow} from '../../src/catalog/import/titleRow.js';

function createRow(name: string, overrides: Partial<TitleRow> = {}): TitleRow {
  return {kind: 'movie', name, year: 2010, ...overrides};
}

function applyImport(storedTitles: StoredTitle[], rows: TitleRow[], options?: PlanOptions) {
  const {added, updated, withdrawn} = planImport(storedTitles, {rows, rejectedRows: []}, options);
  const changes = [...storedTitles, ...added, ...updated, ...withdrawn];
  return [...new Map(changes.map(stored => [stored.title.id, stored])).values()];
}

/** Returns the titles after importing each file in turn into an empty catalog. */
function importFiles(...files: [TitleRow[], PlanOptions?][]) {
  return files
    .reduce<StoredTitle[]>((stored, [rows, options]) => applyImport(stored, rows, options), [])
    .map(stored => stored.title);
}

const UP = createRow('Up', {id: 'up', synopsis: 'A house flies.', services: ['disney', 'hulu']});
const HER = createRow('Her', {id: 'her', services: ['hulu']});

describe('a full feed', () => {
  test("replaces a title's services", () => {
    expect(importFiles([[UP]], [[{...UP, services: ['hbo']}]])).toMatchObject([
      {services: ['hbo']},
    ]);
  });

  test('keeps an omitted title, without services or watch links', () => {
    const linkedRow = {
      ...UP,
      watchLinks: [{service: 'hulu' as const, url: 'https://hulu.example/'}],
    };
    expect(importFiles([[linkedRow, HER]], [[HER]])[0]).toMatchObject({
      id: 'up',
      services: [],
      watchLinks: [],
    });
  });

  test('withdraws nothing when it is partial', () => {
    expect(importFiles([[UP, HER]], [[HER], {isPartial: true}])[0].services).toEqual(UP.services);
  });

  test('withdraws nothing when it has no services field', () => {
    expect(importFiles([[UP]], [[createRow('Her')]])[0].services).toEqual(UP.services);
  });

  test('does not withdraw a title whose row was rejected', () => {
    const rejectedRows = [{lineNumber: 1, cause: 'year is missing', id: 'up', name: 'Up'}];
    expect(planImport(applyImport([], [UP, HER]), {rows: [HER], rejectedRows}).withdrawn).toEqual(
      [],
    );
  });

  test('renames a title under its id', () => {
    expect(importFiles([[UP]], [[{...UP, name: 'Up!, Again'}]])).toMatchObject([
      {id: 'up', name: 'Up!, Again'},
    ]);
  });

  test('clears a field that it sets to null', () => {
    const files = [[{...UP, posterUrl: 'https://images.example/'}], [{...UP, posterUrl: null}]];
    expect(importFiles([files[0]], [files[1]])[0].posterUrl).toBeNull();
  });

  test('joins the services of a title that it repeats', () => {
    expect(importFiles([[HER, {...HER, services: ['hbo']}]])).toMatchObject([
      {services: ['hulu', 'hbo']},
    ]);
  });
});

describe("a service's file", () => {
  test('removes only its own service from an omitted title', () => {
    expect(importFiles([[UP, HER]], [[HER], {service: 'hulu'}])[0].services).toEqual(['disney']);
  });

  test('adds its service to the same title from another file, and only fills gaps', () => {
    const row = createRow('UP', {id: 's1', year: 2011, synopsis: 'Balloons.', runtimeMinutes: 96});
    expect(importFiles([[UP]], [[row], {service: 'hbo'}])).toMatchObject([
      {...UP, services: ['disney', 'hulu', 'hbo'], runtimeMinutes: 96},
    ]);
  });

  test('updates the facts of a title that it supplied', () => {
    const titles = importFiles(
      [[createRow('Up', {averageRating: 7})], {service: 'hbo'}],
      [[createRow('Up', {averageRating: 8})], {service: 'hbo'}],
    );
    expect(titles).toMatchObject([{averageRating: 8}]);
  });

  test('keeps ids when its rows are renumbered', () => {
    const titles = importFiles(
      [[createRow('Up', {id: 's1'}), createRow('Her', {id: 's2'})], {service: 'hbo'}],
      [[createRow('Her', {id: 's1'}), createRow('Up', {id: 's2'})], {service: 'hbo'}],
    );
    expect(titles).toMatchObject([
      {id: 's1', name: 'Up'},
      {id: 's2', name: 'Her'},
    ]);
  });
});

describe('identity', () => {
  test.each([{}, {service: 'hbo' as const}])(
    'a colliding id never overwrites a title (%j)',
    options => {
      expect(importFiles([[UP]], [[createRow('Jaws', {id: 'up'})], options])).toMatchObject([
        {id: 'up', name: 'Up'},
        {id: 'jaws-2010', name: 'Jaws'},
      ]);
    },
  );

  test('an id that is unsafe in a URL path is replaced', () => {
    expect(importFiles([[createRow('Amélie', {id: '../a b'})]])[0].id).toBe('amelie-2010');
  });

  test('namesakes of one year stay apart when one file gives them two ids', () => {
    expect(
      importFiles([[createRow('Alone', {id: 'a'}), createRow('Alone', {id: 'b'})]]),
    ).toHaveLength(2);
  });

  test.each<[string, Partial<TitleRow>]>([
    ['a remake', {year: 2021}],
    ['a series', {kind: 'series'}],
    ['another director', {directors: ['Ana Ruiz']}],
    ['another IMDb id', {imdbId: 'tt0000002'}],
    ['a short', {runtimeMinutes: 9}],
  ])('%s of the same name stays a separate title', (_, overrides) => {
    const original = createRow('Dune', {
      directors: ['Bo Lee'],
      imdbId: 'tt0000001',
      runtimeMinutes: 130,
    });
    expect(
      importFiles([[original]], [[createRow('Dune', overrides)], {service: 'hbo'}]),
    ).toHaveLength(2);
  });

  test('a later local release of the same director merges', () => {
    const premiere = createRow('Howard', {directors: ['Don Hahn']});
    expect(importFiles([[premiere]], [[{...premiere, year: 2012}], {service: 'hbo'}])).toHaveLength(
      1,
    );
  });
});

describe('for any two files', () => {
  const row = fc.record(
    {
      id: fc.constantFrom('s1', 's2', 's3'),
      kind: fc.constantFrom('movie' as const, 'series' as const),
      name: fc.constantFrom('Up', 'Her', 'Jaws', '千と千尋'),
      year: fc.constantFrom(1990, 2010, 2011),
      runtimeMinutes: fc.constantFrom(90, 95),
    },
    {requiredKeys: ['kind', 'name', 'year']},
  );
  const file = fc.array(row, {minLength: 1, maxLength: 8});
  const options = fc.constantFrom<PlanOptions>({}, {service: 'hulu'});

  test('every earlier id keeps its kind and name', () => {
    fc.assert(
      fc.property(file, file, options, (first, second, secondOptions) => {
        const expectedTitles = importFiles([first]).map(({id, kind, name}) => ({id, kind, name}));
        const titles = importFiles([first], [second, secondOptions]);
        expect(titles.slice(0, expectedTitles.length)).toMatchObject(expectedTitles);
      }),
      {seed: 1, numRuns: 500},
    );
  });

  test('repeating the second import adds no title', () => {
    fc.assert(
      fc.property(file, file, options, (first, second, secondOptions) => {
        const storedTitles = applyImport(applyImport([], first), second, secondOptions);
        expect(
          planImport(storedTitles, {rows: second, rejectedRows: []}, secondOptions).added,
        ).toEqual([]);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
