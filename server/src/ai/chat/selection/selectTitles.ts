import type {Catalog} from '../../../catalog/catalog.js';
import {createTitleFilter} from '../../../ranking/filters.js';
import {findSimilarTitles} from '../../../ranking/similar.js';
import type {Preferences} from '../../../routes/schemas.js';
import {filterConstraints, type ChatQuery, type Constraint} from '../constraints.js';

export interface Selection {
  /** Best first. */
  titleIndexes: number[];
  /** The constraints in force: those of the query, less any that a long post had to drop. */
  constraints: Constraint[];
  /** The constraint that left no title, if one did. */
  blockingConstraint: Constraint | null;
}

export function selectTitles(
  catalog: Catalog,
  query: ChatQuery,
  preferences: Preferences,
  count = 5,
): Selection {
  const example = filterConstraints(query.constraints, 'title').find(({weight}) => weight > 0);
  const isAllowed = createTitleFilter(catalog, preferences);
  const titleIndexes = example
    ? findSimilarTitles(catalog, example.titleIndex, isAllowed, count)
    : [];
  return {titleIndexes, constraints: query.constraints, blockingConstraint: null};
}
