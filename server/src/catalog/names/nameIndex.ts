import SearchableMap from 'minisearch/SearchableMap';

import {forEachYielding} from '../../ranking/indexing/forEachYielding.js';
import type {CatalogTitle} from '../catalogTitle.js';
import {listAliases, type AliasForm} from './aliases.js';
import {getNameKey, splitWords} from './normalize.js';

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
  /** The first `KEY_HEAD_LENGTH` characters of every key, to stop extending a phrase early. */
  keyHeads: Set<string>;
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

export const KEY_HEAD_LENGTH = 8;
export const PREFIX_LENGTHS = [4, 2, 1];
const WELL_KNOWN_TITLE_COUNT = 8000;
const WELL_KNOWN_CREDITS_TITLE_COUNT = 3000;
const LEAD_COUNT = 3;

function appendItem<Item>(map: Map<string, Item[]>, key: string, item: Item): void {
  const items = map.get(key);
  if (items === undefined) {
    map.set(key, [item]);
  } else if (items[items.length - 1] !== item) {
    items.push(item);
  }
}

/** Returns log10 of the vote count, or of the popularity for a title without one. */
export function getRenown(title: CatalogTitle): number {
  return Math.log10(1 + Math.max(0, title.voteCount ?? title.popularity ?? 0));
}

async function buildTree<Value>(map: Map<string, Value>): Promise<SearchableMap<Value>> {
  const tree = new SearchableMap<Value>();
  await forEachYielding([...map], ([key, value]) => tree.set(key, value));
  return tree;
}

async function indexNames(
  titles: readonly CatalogTitle[],
  rankedIndexes: number[],
): Promise<Omit<NameIndex, 'ranks' | 'peopleByKey' | 'wellKnownPeople'>> {
  const paddedNames = new Array<string>(titles.length).fill('');
  const aliasesByKey = new Map<string, Alias[]>();
  const keyHeads = new Set<string>();
  const aliasesByPrefix = new Map<string, Alias[]>();
  const wellKnownAliases = new Map<string, Alias[]>();
  const titleIndexesByWord = new Map<string, number[]>();

  await forEachYielding(rankedIndexes, (titleIndex, rank) => {
    const {name} = titles[titleIndex];
    const words = splitWords(name);
    if (words.length === 0) {
      return;
    }
    paddedNames[titleIndex] = ['', ...words, ''].join(' ');
    for (const word of words) {
      appendItem(titleIndexesByWord, word, titleIndex);
    }

    for (const [key, form] of listAliases(name, words)) {
      const alias = {key, titleIndex, form};
      appendItem(aliasesByKey, key, alias);
      keyHeads.add(key.slice(0, KEY_HEAD_LENGTH));
      if (rank < WELL_KNOWN_TITLE_COUNT) {
        appendItem(wellKnownAliases, key, alias);
      }
      if (form !== 'full' && form !== 'variant' && form !== 'articleless') {
        continue;
      }
      for (const length of PREFIX_LENGTHS) {
        if (length <= key.length) {
          appendItem(aliasesByPrefix, key.slice(0, length), alias);
        }
      }
    }
  });
  return {
    paddedNames,
    aliasesByKey,
    keyHeads,
    aliasesByPrefix,
    wellKnownAliases: await buildTree(wellKnownAliases),
    titleIndexesByWord: await buildTree(titleIndexesByWord),
  };
}

async function indexPeople(
  titles: readonly CatalogTitle[],
  rankedIndexes: number[],
): Promise<Pick<NameIndex, 'peopleByKey' | 'wellKnownPeople'>> {
  const peopleByKey = new Map<string, Person>();
  const wellKnownPeople = new Map<string, Person[]>();

  await forEachYielding(rankedIndexes, (titleIndex, rank) => {
    const {directors, cast} = titles[titleIndex];
    const leadCount = rank < WELL_KNOWN_CREDITS_TITLE_COUNT ? directors.length + LEAD_COUNT : 0;
    directors.concat(cast).forEach((name, position) => {
      const key = getNameKey(name);
      let person = peopleByKey.get(key);
      if (!person) {
        peopleByKey.set(key, (person = {name, titleIndexes: [titleIndex]}));
      } else if (person.titleIndexes.at(-1) !== titleIndex) {
        person.titleIndexes.push(titleIndex);
      }

      if (position < leadCount && !wellKnownPeople.get(key)?.includes(person)) {
        appendItem(wellKnownPeople, key, person);
        appendItem(
          wellKnownPeople,
          splitWords(name).findLast(word => word !== 'jr') ?? key,
          person,
        );
      }
    });
  });
  return {peopleByKey, wellKnownPeople: await buildTree(wellKnownPeople)};
}

export async function buildNameIndex(titles: readonly CatalogTitle[]): Promise<NameIndex> {
  const renowns = Float64Array.from(titles, getRenown);
  const rankedIndexes = Array.from(titles.keys()).sort((a, b) => renowns[b] - renowns[a]);
  const ranks = new Uint32Array(titles.length);
  rankedIndexes.forEach((titleIndex, rank) => (ranks[titleIndex] = rank));
  return {
    ranks,
    ...(await indexNames(titles, rankedIndexes)),
    ...(await indexPeople(titles, rankedIndexes)),
  };
}
