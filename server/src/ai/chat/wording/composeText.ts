import type {Catalog} from '../../../catalog/catalog.js';
import type {ChatRequest} from '../../../routes/ai.contract.js';
import type {ChatQuery} from '../constraints.js';
import type {Selection} from '../selection/selectTitles.js';

export function composeText(
  catalog: Catalog,
  _request: ChatRequest,
  _query: ChatQuery,
  {titleIndexes}: Selection,
): string {
  return titleIndexes.length > 0
    ? `Start with ${catalog.titles[titleIndexes[0]].name}.`
    : 'What are you in the mood for?';
}
