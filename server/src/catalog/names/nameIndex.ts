import {setImmediate} from 'node:timers/promises';

import SearchableMap from 'minisearch/SearchableMap';

import type {CatalogTitle} from '../catalogTitle.js';
import {listAliases, type AliasForm} from './aliases.js';
import {splitWords} from './normalize.js';

export interface Alias {
  key: string;
  titleIndex: number;
  form: AliasForm;
}

export interface Person {
  name: string;
  titleIndexes: number[];
}

/** Every list in the index is ordered by rank: the best-known title comes first. */
export interface NameIndex {
  /** By title index: the position in descending order of votes. */
  ranks: Uint32Array;
  /** By title index: the normalized name with a space on each side. */
  paddedNames: string[];
  aliasesByKey: Map<string, Alias[]>;
  /** Keyed by the first `PREFIX_LENGTHS` characters of each alias of a whole name. */
  aliasesByPrefix: Map<string, Alias[]>;
  /** The aliases of well-known titles, for typos in joined names and across spaces. */
  wellKnownAliases: SearchableMap<Alias[]>;
  titleIndexesByWord: SearchableMap<number[]>;
  peopleByKey: Map<string, Person>;
  /** Directors and leads of well-known titles, by full name and by surname. */
  wellKnownPeople: SearchableMap<Person[]>;
}

/** The part of `Catalog` that name matching reads. */
export interface NamedCatalog {
  titles: readonly CatalogTitle[];
  names: NameIndex;
}

export const PREFIX_LENGTHS = [4, 2, 1];
const WELL_KNOWN_TITLE_COUNT = 8000;
const WELL_KNOWN_CREDITS_TITLE_COUNT = 3000;
const LEAD_COUNT = 3;
const TITLES_PER_BATCH = 250;

interface ListMap<Item> {
  get(key: string): Item[] | undefined;
  set(key: string, items: Item[]): unknown;
}

function appendItem<Item>(map: ListMap<Item>, key: string, item: Item): void {
  const items = map.get(key);
  if (items === undefined) map.set(key, [item]);
  else if (items.at(-1) !== item) items.push(item);
}

/** Returns log10 of the vote count, or a popularity-based estimate for a feed without votes. */
export function getRenown(title: CatalogTitle): number {
  return Math.log10(1 + (title.voteCount ?? 100 * Math.max(0, title.popularity ?? 0)));
}

function addTitleName(index: NameIndex, title: CatalogTitle, titleIndex: number): void {
  const words = splitWords(title.name);
  if (words.length === 0) return;
  index.paddedNames[titleIndex] = ['', ...words, ''].join(' ');
  for (const word of words) appendItem(index.titleIndexesByWord, word, titleIndex);

  for (const [key, form] of listAliases(title.name, words)) {
    const alias = {key, titleIndex, form};
    appendItem(index.aliasesByKey, key, alias);
    if (index.ranks[titleIndex] < WELL_KNOWN_TITLE_COUNT) {
      appendItem(index.wellKnownAliases, key, alias);
    }
    if (form !== 'full' && form !== 'variant' && form !== 'articleless') continue;
    for (const length of PREFIX_LENGTHS) {
      if (length <= key.length) appendItem(index.aliasesByPrefix, key.slice(0, length), alias);
    }
  }
}

function addCredits(index: NameIndex, title: CatalogTitle, titleIndex: number): void {
  const isWellKnown = index.ranks[titleIndex] < WELL_KNOWN_CREDITS_TITLE_COUNT;
  const leadCount = isWellKnown ? title.directors.length + LEAD_COUNT : 0;

  for (const [position, name] of [...title.directors, ...title.cast].entries()) {
    const words = splitWords(name);
    if (words.length === 0) continue;
    const key = words.join('');
    const person = index.peopleByKey.get(key) ?? {name, titleIndexes: [titleIndex]};
    index.peopleByKey.set(key, person);
    if (person.titleIndexes.at(-1) !== titleIndex) person.titleIndexes.push(titleIndex);

    if (position < leadCount && !index.wellKnownPeople.get(key)?.includes(person)) {
      appendItem(index.wellKnownPeople, key, person);
      const surname = words.findLast(word => word !== 'jr') ?? key;
      appendItem(index.wellKnownPeople, surname, person);
    }
  }
}

export async function buildNameIndex(titles: readonly CatalogTitle[]): Promise<NameIndex> {
  const renowns = Float64Array.from(titles, getRenown);
  const rankedIndexes = Array.from(titles.keys()).sort((a, b) => renowns[b] - renowns[a]);
  const index: NameIndex = {
    ranks: new Uint32Array(titles.length),
    paddedNames: new Array<string>(titles.length).fill(''),
    aliasesByKey: new Map(),
    aliasesByPrefix: new Map(),
    wellKnownAliases: new SearchableMap(),
    titleIndexesByWord: new SearchableMap(),
    peopleByKey: new Map(),
    wellKnownPeople: new SearchableMap(),
  };

  for (const [rank, titleIndex] of rankedIndexes.entries()) {
    if (rank % TITLES_PER_BATCH === 0) await setImmediate();
    index.ranks[titleIndex] = rank;
    addTitleName(index, titles[titleIndex], titleIndex);
    addCredits(index, titles[titleIndex], titleIndex);
  }
  return index;
}
