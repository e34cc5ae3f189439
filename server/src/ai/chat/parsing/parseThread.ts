import type {Catalog} from '../../../catalog/catalog.js';
import {normalizeName} from '../../../catalog/names/normalize.js';
import {resolveTitleIds} from '../../../ranking/filters.js';
import type {ChatRequest} from '../../../routes/ai.contract.js';
import {
  filterConstraints,
  getConstraintId,
  type ChatQuery,
  type Constraint,
} from '../constraints.js';
import {readTurn, type Turn} from './readTurn.js';
import {parseFollowUp} from './followUps.js';

interface UserTurn {
  text: string;
  removedConstraintId: string | undefined;
  /** The cards of each reply before this turn, oldest first. */
  replyIndexes: number[][];
}

interface ThreadState extends ChatQuery {
  /** The number of replies that came before the request in force. */
  earlierReplyCount: number;
}

function listUserTurns(
  catalog: Catalog,
  {previousMessages = [], message, removedConstraintId}: ChatRequest,
): UserTurn[] {
  const turns: UserTurn[] = [];
  let replyIndexes: number[][] = [];
  for (const {role, text, titleIds, removedConstraintId} of previousMessages) {
    if (role === 'user') turns.push({text, removedConstraintId, replyIndexes});
    else if (titleIds?.length) replyIndexes = [...replyIndexes, resolveTitleIds(catalog, titleIds)];
  }
  return [...turns, {text: message, removedConstraintId, replyIndexes}];
}

/** Later constraints replace earlier ones with the same id, in place. */
function mergeConstraints(catalog: Catalog, constraints: Constraint[]): Constraint[] {
  return [
    ...new Map(
      constraints.map(constraint => [getConstraintId(catalog, constraint), constraint]),
    ).values(),
  ];
}

function applyTurn(
  catalog: Catalog,
  state: ThreadState,
  {text, removedConstraintId, replyIndexes}: UserTurn,
  turn: Turn | null,
): ThreadState {
  if (!turn) {
    const constraints = state.constraints.filter(
      constraint => getConstraintId(catalog, constraint) !== removedConstraintId,
    );
    return {...state, intent: 'refinement', constraints};
  }
  if (turn.intent !== 'request' && turn.intent !== 'refinement')
    return {...state, intent: turn.intent};

  const isRefinement = turn.intent === 'refinement';
  const base = isRefinement ? state : createState(replyIndexes.length);
  const followUp = isRefinement
    ? parseFollowUp(catalog, normalizeName(text), base.constraints, replyIndexes.at(-1) ?? [])
    : {constraints: [], isAskingForMore: false};
  const added = [...turn.constraints, ...followUp.constraints];
  const isFirstRequest = state.constraints.length === 0 && replyIndexes.length === 0;
  return {
    ...base,
    intent:
      !isRefinement || isFirstRequest
        ? 'request'
        : followUp.isAskingForMore
          ? 'more'
          : 'refinement',
    constraints: mergeConstraints(catalog, [...base.constraints, ...added]),
    skippedIndexes: [
      ...base.skippedIndexes,
      ...filterConstraints(added, 'title').map(({titleIndex}) => titleIndex),
      ...(followUp.isAskingForMore ? replyIndexes.slice(base.earlierReplyCount).flat() : []),
    ],
    isLongPost: turn.isLongPost,
  };
}

function createState(earlierReplyCount: number): ThreadState {
  return {
    intent: 'unclear',
    constraints: [],
    skippedIndexes: [],
    isLongPost: false,
    earlierReplyCount,
  };
}

/** Folds the thread into the request in force: the latest new request and the refinements after it. */
export function parseThread(catalog: Catalog, request: ChatRequest): ChatQuery {
  const turns: [UserTurn, Turn | null][] = [];
  for (const userTurn of listUserTurns(catalog, request).reverse()) {
    const turn =
      userTurn.removedConstraintId === undefined ? readTurn(catalog, userTurn.text) : null;
    turns.unshift([userTurn, turn]);
    if (turn?.intent === 'request') break;
  }
  const {intent, constraints, skippedIndexes, isLongPost} = turns.reduce(
    (state, [userTurn, turn]) => applyTurn(catalog, state, userTurn, turn),
    createState(0),
  );
  return {intent, constraints, skippedIndexes, isLongPost};
}
