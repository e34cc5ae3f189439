import type SearchableMap from 'minisearch/SearchableMap';

const MIN_LENGTH = 3;
const MIN_DOUBLE_TYPO_LENGTH = 8;
/** Bounds the edit-distance matrix; no typo is corrected in a longer term. */
const MAX_LENGTH = 80;

/** Returns the entries one insertion, deletion, substitution or transposition away from `term`. */
export function findTypoMatches<Value>(
  tree: SearchableMap<Value>,
  term: string,
): Map<string, Value> {
  const matches = new Map<string, Value>();
  if (term.length < MIN_LENGTH || term.length > MAX_LENGTH) {
    return matches;
  }

  for (const [key, [value, distance]] of tree.fuzzyGet(term, 1)) {
    if (distance > 0) {
      matches.set(key, value);
    }
  }
  // fuzzyGet counts a transposition as two edits, and distance 2 is ten times slower than these
  // lookups.
  for (let offset = 1; offset < term.length; offset++) {
    const key =
      term.slice(0, offset - 1) + term[offset] + term[offset - 1] + term.slice(offset + 1);
    const value = key === term ? undefined : tree.get(key);
    if (value !== undefined) {
      matches.set(key, value);
    }
  }
  return matches;
}

/** Returns the values up to two edits away from a long `term`. Slow, so only a last resort. */
export function findDoubleTypoMatches<Value>(tree: SearchableMap<Value>, term: string): Value[] {
  if (term.length < MIN_DOUBLE_TYPO_LENGTH || term.length > MAX_LENGTH) {
    return [];
  }
  return Array.from(tree.fuzzyGet(term, 2).values(), ([value]) => value);
}
