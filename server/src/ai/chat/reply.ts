import type {Catalog} from '../../catalog/catalog.js';
import type {ChatRequest} from '../../routes/ai.contract.js';
import {createChips, type Chip} from './constraints.js';
import {parseThread} from './parsing/parseThread.js';
import {selectTitles} from './selection/selectTitles.js';
import {composeText} from './wording/composeText.js';

export interface ChatReply {
  text: string;
  titleIndexes: number[];
  constraints: Chip[];
}

/** Answers the latest turn of a thread without a language model. */
export function createChatReply(catalog: Catalog, request: ChatRequest): ChatReply {
  const query = parseThread(catalog, request);
  const selection = selectTitles(catalog, query, request);
  return {
    text: composeText(catalog, request, query, selection),
    titleIndexes: selection.titleIndexes,
    constraints: createChips(catalog, selection.constraints),
  };
}
