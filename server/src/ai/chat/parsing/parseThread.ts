import type {Catalog} from '../../../catalog/catalog.js';
import {findTitleMentions} from '../../../catalog/names/mentions.js';
import type {ChatRequest} from '../../../routes/ai.contract.js';
import type {ChatQuery} from '../constraints.js';

export function parseThread(catalog: Catalog, request: ChatRequest): ChatQuery {
  const mentions = findTitleMentions(catalog, request.message, {isTitleList: false});
  return {
    intent: mentions.length > 0 ? 'request' : 'unclear',
    constraints: mentions.map(({titleIndex, sentiment}) => ({
      type: 'title',
      titleIndex,
      weight: sentiment === 'disliked' ? -1 : 1,
    })),
    skippedIndexes: mentions.map(mention => mention.titleIndex),
    isLongPost: false,
  };
}
