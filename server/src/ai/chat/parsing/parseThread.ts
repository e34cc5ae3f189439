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

/** The contract allows longer text in `previousMessages` only for the replies. */
const MAX_MESSAGE_LENGTH = 500;

function listUserTurns(
  catalog: Catalog,
  {previousMessages = [], message, removedConstraintId}: ChatRequest,
): UserTurn[] {
  const turns: UserTurn[] = [];
  let replyIndexes: number[][] = [];
  for (const {role, text, titleIds, removedConstraintId} of previousMessages) {
    if (role === 'user') {
      turns.push({text: text.slice(0, MAX_MESSAGE_LENGTH), removedConstraintId, replyIndexes});
    } else if (titleIds?.length) {
      replyIndexes = [...replyIndexes, resolveTitleIds(catalog, titleIds)];
    }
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

function createState(earlierReplyCount: number): ThreadState {
  return {
    intent: 'request',
    constraints: [],
    skippedIndexes: [],
    isLongPost: false,
    earlierReplyCount,
  };
}

function addConstraints(catalog: Catalog, state: ThreadState, added: Constraint[]): ThreadState {
  return {
    ...state,
    constraints: mergeConstraints(catalog, [...state.constraints, ...added]),
    skippedIndexes: [
      ...state.skippedIndexes,
      ...filterConstraints(added, 'title').map(({titleIndex}) => titleIndex),
    ],
  };
}

/** Whether the turn rules out a mood that the request asked for. */
function isReversal(state: ThreadState, turn: Turn): boolean {
  const requested = filterConstraints(state.constraints, 'topic').filter(
    ({isNegated}) => !isNegated,
  );
  return filterConstraints(turn.constraints, 'topic').some(
    ({topic, isNegated}) =>
      isNegated && topic.category === 'mood' && requested.some(other => other.topic === topic),
  );
}

function applyRefinement(
  catalog: Catalog,
  state: ThreadState,
  {text, replyIndexes}: UserTurn,
  turn: Turn,
): ThreadState {
  const shownIndexes = replyIndexes.at(-1) ?? [];
  const followUp = parseFollowUp(catalog, normalizeName(text), state.constraints, shownIndexes);
  const isFirstRequest = state.constraints.length === 0 && replyIndexes.length === 0;
  const base: ThreadState = followUp.isAskingForMore
    ? {
        ...state,
        intent: 'more',
        constraints: state.constraints.filter(({type}) => type !== 'previousPicks'),
        skippedIndexes: [
          ...state.skippedIndexes,
          ...replyIndexes.slice(state.earlierReplyCount).flat(),
        ],
      }
    : {...state, intent: 'refinement'};
  // After "less scary", only the last cards still say what was wanted.
  const anchors: Constraint[] =
    isReversal(state, turn) && shownIndexes.length > 0
      ? [{type: 'previousPicks', titleIndexes: shownIndexes}]
      : [];
  const refined = addConstraints(catalog, base, [
    ...turn.constraints,
    ...followUp.constraints,
    ...anchors,
  ]);
  return {
    ...refined,
    intent: isFirstRequest ? 'request' : base.intent,
    isLongPost: state.isLongPost && followUp.isAskingForMore,
  };
}

/** `turn` is null where the viewer removed a chip. */
function applyTurn(
  catalog: Catalog,
  state: ThreadState,
  userTurn: UserTurn,
  turn: Turn | null,
): ThreadState {
  if (!turn) {
    const constraints = state.constraints.filter(
      constraint => getConstraintId(catalog, constraint) !== userTurn.removedConstraintId,
    );
    return {...state, intent: 'refinement', constraints};
  }
  switch (turn.intent) {
    case 'request':
      return addConstraints(
        catalog,
        {...createState(userTurn.replyIndexes.length), isLongPost: turn.isLongPost},
        turn.constraints,
      );
    case 'refinement':
      return applyRefinement(catalog, state, userTurn, turn);
    default:
      return {...state, intent: turn.intent};
  }
}

/** Folds the thread into the request in force: the latest new request and the refinements after it. */
export function parseThread(catalog: Catalog, request: ChatRequest): ChatQuery {
  const turns: [UserTurn, Turn | null][] = [];
  for (const userTurn of listUserTurns(catalog, request).reverse()) {
    const turn =
      userTurn.removedConstraintId === undefined ? readTurn(catalog, userTurn.text) : null;
    turns.unshift([userTurn, turn]);
    if (turn?.intent === 'request') {
      break;
    }
  }
  const {intent, constraints, skippedIndexes, isLongPost} = turns.reduce(
    (state, [userTurn, turn]) => applyTurn(catalog, state, userTurn, turn),
    createState(0),
  );
  return {intent, constraints, skippedIndexes, isLongPost};
}
