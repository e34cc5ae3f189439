import type {Catalog} from '../../catalog/catalog.js';
import {findTitleMentions} from '../../catalog/names/mentions.js';
import {resolveTitleIds} from '../../ranking/filters.js';

const LINK = /https?:\/\/|www\./i;

export function clampPercentage(value: number): number {
  return Math.round(Math.max(0, Math.min(100, value)));
}

/** Returns `text` on one line, or null when it is empty, over `maxLength` or contains a link. */
export function acceptText(text: string, maxLength: number): string | null {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line === '' || line.length > maxLength || LINK.test(line) ? null : line;
}

export function listMentionedTitles(catalog: Catalog, text: string, isTitleList = false): number[] {
  return findTitleMentions(catalog, text, {isTitleList}).map(mention => mention.titleIndex);
}

/**
 * Whether `text` names no title beyond `titleIndexes`. Any other one has not passed the filters.
 */
export function namesOnlyTitles(catalog: Catalog, text: string, titleIndexes: number[]): boolean {
  // A mention resolves to the best-known title of its name, which may be a namesake or a first
  // part.
  const names = titleIndexes.map(titleIndex => catalog.names.paddedNames[titleIndex]);
  return listMentionedTitles(catalog, text).every(titleIndex =>
    names.some(name => name.includes(catalog.names.paddedNames[titleIndex])),
  );
}

/** Maps the model's ids to candidates, in its order, dropping unknown and repeated ids. */
export function resolveCandidateIds(
  catalog: Catalog,
  ids: string[],
  candidates: number[],
): number[] {
  return resolveTitleIds(catalog, [...new Set(ids)]).filter(titleIndex =>
    candidates.includes(titleIndex),
  );
}
