import type {MatchEntry} from '../../routes/titles.contract.js';
import type {CatalogTitle} from '../catalogTitle.js';
import {listAliases} from './aliases.js';
import {getRenown, type Alias, type NamedCatalog} from './nameIndex.js';
import {listKeys, splitWords} from './normalize.js';

/** Without a year, one of several namesakes matches only with five times the votes of the next. */
const DOMINANT_RENOWN_GAP = Math.log10(5);
/** Exports append "(2019)" or "(U.S.)" to tell namesakes apart. */
const QUALIFIER = /\((?:(?<year>(?:19|20)\d\d)|(?<country>U\.?[SK]\.?))\)\s*$/;

interface Criteria extends MatchEntry {
  country?: string;
}

function parseQualifier(entry: MatchEntry): Criteria | null {
  const match = QUALIFIER.exec(entry.name);
  if (!match?.groups) {
    return null;
  }
  const name = entry.name.slice(0, match.index);
  const {year, country} = match.groups;
  if (year) {
    return {...entry, name, year: entry.year ?? Number(year)};
  }
  return {...entry, name, country: country.includes('K') ? 'GB' : 'US'};
}

function isCompatible(title: CatalogTitle, {kind, year, country}: Criteria): boolean {
  return (
    (kind === undefined || title.kind === kind) &&
    (year === undefined || Math.abs(title.year - year) <= 1) &&
    (country === undefined || title.countries.length === 0 || title.countries.includes(country))
  );
}

function findAliases(catalog: NamedCatalog, keys: Iterable<string>, criteria: Criteria): Alias[] {
  return Array.from(keys)
    .flatMap(key => catalog.names.aliasesByKey.get(key) ?? [])
    .filter(alias => isCompatible(catalog.titles[alias.titleIndex], criteria));
}

function selectNamesake(
  {titles, names}: NamedCatalog,
  aliases: Alias[],
  {year, imdbId}: Criteria,
): number | null {
  const indexes = [...new Set(aliases.map(alias => alias.titleIndex))].sort(
    (a, b) => names.ranks[a] - names.ranks[b],
  );
  const sameYearIndexes = indexes.filter(titleIndex => titles[titleIndex].year === year);
  const candidates = sameYearIndexes.length > 0 ? sameYearIndexes : indexes;
  if (candidates.length <= 1) {
    return candidates.at(0) ?? null;
  }

  const sameIdIndex = candidates.find(titleIndex => titles[titleIndex].imdbId === imdbId);
  if (sameIdIndex !== undefined) {
    return sameIdIndex;
  }
  const [first, second] = candidates.map(titleIndex => titles[titleIndex]);
  const isSameRelease = first.year === second.year && first.kind === second.kind;
  const isDominant = getRenown(first) - getRenown(second) >= DOMINANT_RENOWN_GAP;
  return isSameRelease || isDominant ? candidates[0] : null;
}

function matchCriteria(catalog: NamedCatalog, criteria: Criteria): number | null {
  const words = splitWords(criteria.name);
  if (words.length === 0) {
    return null;
  }

  const aliases = findAliases(catalog, listKeys(words), criteria);
  const wholeNames = aliases.filter(({form}) => form === 'full' || form === 'variant');
  if (wholeNames.length > 0) {
    return selectNamesake(catalog, wholeNames, criteria);
  }
  if (criteria.year === undefined) {
    return null;
  }

  // A name that differs by an article or a subtitle needs the IMDb id or the exact year to agree.
  const entryAliases = listAliases(criteria.name, words);
  const related = findAliases(catalog, entryAliases.keys(), criteria).find(alias => {
    const title = catalog.titles[alias.titleIndex];
    const forms = [alias.form, entryAliases.get(alias.key)];
    const differsByArticle = forms.includes('articleless') && forms.includes('full');
    const isSameId = title.imdbId === criteria.imdbId;
    return isSameId || (differsByArticle && title.year === criteria.year);
  });
  return related?.titleIndex ?? null;
}

/**
 * Returns the index of the title that a watch-history entry names, or null where that is uncertain.
 * An IMDb id only confirms a name and year, since a catalog's ids can be wrong.
 */
export function matchEntry(catalog: NamedCatalog, entry: MatchEntry): number | null {
  const titleIndex = matchCriteria(catalog, entry);
  if (titleIndex !== null) {
    return titleIndex;
  }
  const criteria = parseQualifier(entry);
  return criteria && matchCriteria(catalog, criteria);
}
