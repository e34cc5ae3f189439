import {setImmediate} from 'node:timers/promises';

import type {Catalog} from '../catalog/catalog.js';
import {matchEntry} from '../catalog/names/match.js';
import {searchTitles} from '../catalog/names/search.js';
import {createSearchFilter, createTitleFilter} from '../ranking/filters.js';
import {listGenreTitles, listMoodPicks} from '../ranking/lists.js';
import {findSimilarTitles} from '../ranking/similar.js';
import type {App, AppDependencies} from './dependencies.js';
import {presentPicks, presentTitle, presentTitles, requireTitleIndex} from './presenters.js';
import type {Title} from './schemas.js';
import {
  catalogRoute,
  listRoute,
  matchRoute,
  MAX_PAGE,
  searchRoute,
  similarRoute,
  titleRoute,
  trendingRoute,
  type MatchEntry,
} from './titles.contract.js';

const PAGE_SIZE = 24;
const MATCH_BATCH_SIZE = 200;

/** Asks `listItems` for one item more than the page needs, to learn whether another page follows. */
function getPage<Item>(
  page: number,
  listItems: (limit: number) => Item[],
): {items: Item[]; nextPage: number | null} {
  const end = page * PAGE_SIZE;
  const items = listItems(end + 1);
  return {
    items: items.slice(end - PAGE_SIZE, end),
    nextPage: items.length > end && page < MAX_PAGE ? page + 1 : null,
  };
}

function takeAllowed(
  titleIndexes: readonly number[],
  isAllowed: (titleIndex: number) => boolean,
  limit: number,
): number[] {
  const allowedIndexes: number[] = [];
  for (const titleIndex of titleIndexes) {
    if (isAllowed(titleIndex) && allowedIndexes.push(titleIndex) === limit) {
      break;
    }
  }
  return allowedIndexes;
}

/** Yields to the event loop between batches, so that a long history delays no other request. */
async function matchEntries(catalog: Catalog, entries: MatchEntry[]): Promise<(number | null)[]> {
  const titleIndexes: (number | null)[] = [];
  for (const entry of entries) {
    if (titleIndexes.push(matchEntry(catalog, entry)) % MATCH_BATCH_SIZE === 0) {
      await setImmediate();
    }
  }
  return titleIndexes;
}

export function addTitleRoutes(app: App, {config, getSnapshot}: AppDependencies): void {
  function getTitlePage(
    catalog: Catalog,
    page: number,
    listTitleIndexes: (limit: number) => number[],
  ): {titles: Title[]; nextPage: number | null} {
    const {items, nextPage} = getPage(page, listTitleIndexes);
    return {titles: presentTitles(catalog, items, config.PUBLIC_BASE_URL), nextPage};
  }

  app.openapi(trendingRoute, context => {
    const {catalog, trendingTitleIndexes} = getSnapshot();
    const {page, ...filters} = context.req.valid('query');
    const isAllowed = createTitleFilter(catalog, filters);
    return context.json(
      getTitlePage(catalog, page, limit => takeAllowed(trendingTitleIndexes, isAllowed, limit)),
      200,
    );
  });

  app.openapi(searchRoute, context => {
    const {catalog} = getSnapshot();
    const {q: query, page, ...filters} = context.req.valid('query');
    const isAllowed = createSearchFilter(catalog, filters);
    return context.json(
      getTitlePage(catalog, page, limit => searchTitles(catalog, query, isAllowed, limit)),
      200,
    );
  });

  app.openapi(listRoute, context => {
    const {catalog} = getSnapshot();
    const {genre, mood, page, ...filters} = context.req.valid('query');
    const isAllowed = createTitleFilter(catalog, filters);
    if (!mood) {
      return context.json(
        getTitlePage(catalog, page, limit => listGenreTitles(catalog, genre, isAllowed, limit)),
        200,
      );
    }
    const isAllowedInGenre = genre
      ? (titleIndex: number) =>
          isAllowed(titleIndex) && catalog.titles[titleIndex].genres.includes(genre)
      : isAllowed;
    const {items, nextPage} = getPage(page, limit =>
      listMoodPicks(catalog, mood, isAllowedInGenre, limit),
    );
    return context.json({...presentPicks(catalog, items, config.PUBLIC_BASE_URL), nextPage}, 200);
  });

  app.openapi(titleRoute, context => {
    const {catalog} = getSnapshot();
    const titleIndex = requireTitleIndex(catalog, context.req.valid('param'));
    return context.json(presentTitle(catalog, titleIndex, config.PUBLIC_BASE_URL), 200);
  });

  app.openapi(similarRoute, context => {
    const {catalog} = getSnapshot();
    const titleIndex = requireTitleIndex(catalog, context.req.valid('param'));
    const {page, ...filters} = context.req.valid('query');
    const isAllowed = createTitleFilter(catalog, filters);
    return context.json(
      getTitlePage(catalog, page, limit =>
        findSimilarTitles(catalog, titleIndex, isAllowed, limit),
      ),
      200,
    );
  });

  app.openapi(matchRoute, async context => {
    const {catalog} = getSnapshot();
    const titleIndexes = await matchEntries(catalog, context.req.valid('json').entries);
    const matchedIndexes = [...new Set(titleIndexes)].filter(titleIndex => titleIndex !== null);
    return context.json(
      {
        titleIds: titleIndexes.map(titleIndex =>
          titleIndex === null ? null : catalog.titles[titleIndex].id,
        ),
        titles: presentTitles(catalog, matchedIndexes, config.PUBLIC_BASE_URL),
      },
      200,
    );
  });

  app.openapi(catalogRoute, context => {
    const {titles, importedAt} = getSnapshot().catalog;
    return context.json(
      {titleCount: titles.length, importedAt: importedAt?.toISOString() ?? null},
      200,
    );
  });
}
