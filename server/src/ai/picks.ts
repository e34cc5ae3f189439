import type {Catalog} from '../catalog/catalog.js';
import {createTitleFilter} from '../ranking/filters.js';
import {listMoodPicks, type RankedPick} from '../ranking/lists.js';
import type {PicksRequest} from '../routes/ai.contract.js';

export function selectPicks(catalog: Catalog, request: PicksRequest, count = 5): RankedPick[] {
  return listMoodPicks(catalog, request.mood, createTitleFilter(catalog, request), count);
}
