import {z} from 'zod';

import type {Catalog} from '../../catalog/catalog.js';
import type {ChatRequest} from '../../routes/ai.contract.js';
import {createChips, filterConstraints, type ChatQuery} from '../chat/constraints.js';
import {parseThread} from '../chat/parsing/parseThread.js';
import {createChatReply, type ChatReply} from '../chat/reply.js';
import {selectTitles} from '../chat/selection/selectTitles.js';
import {composeText} from '../chat/wording/composeText.js';
import type {LanguageModelClient} from './client.js';
import {applyInterpretation, INTERPRETATION_TASK} from './interpretation.js';
import {acceptText, namesOnlyTitles, resolveCandidateIds} from './modelOutput.js';
import {CANDIDATE_COUNT, describeCandidate, describeTaste} from './promptData.js';

const MAX_REPLY_LENGTH = 500;
const MAX_MESSAGE_COUNT = 5;
const MAX_MESSAGE_LENGTH = 500;

const REPLY_TASK = {
  name: 'reply',
  instructions:
    "Choose the 5 candidates that best answer the viewer's messages (oldest first), and give their ids, best first. " +
    'Then write a reply of at most 2 sentences that says why the first one or two fit. Name no title that you did not choose.',
  schema: z.object({ids: z.array(z.string()), text: z.string()}),
};

/** Returns the viewer's latest messages. A turn that removes a chip has no text to read. */
function listMessages({
  previousMessages = [],
  message,
  removedConstraintId,
}: ChatRequest): string[] {
  return [...previousMessages, {role: 'user', text: message, removedConstraintId}]
    .filter(turn => turn.role === 'user' && turn.removedConstraintId === undefined)
    .slice(-MAX_MESSAGE_COUNT)
    .map(turn => turn.text.slice(0, MAX_MESSAGE_LENGTH));
}

async function generateCards(
  client: LanguageModelClient,
  catalog: Catalog,
  request: ChatRequest,
  query: ChatQuery,
  deadline: AbortSignal,
): Promise<ChatReply | null> {
  const selection = selectTitles(catalog, query, request);
  if (selection.titleIndexes.length === 0) {
    return null;
  }

  const constraints = createChips(catalog, selection.constraints);
  const candidates = selectTitles(catalog, query, request, CANDIDATE_COUNT).titleIndexes;
  const output = await client.generate(
    REPLY_TASK,
    {
      messages: listMessages(request),
      constraints: constraints.map(({label}) => label),
      taste: describeTaste(catalog, request.tasteProfile),
      candidates: candidates.map(titleIndex => describeCandidate(catalog, titleIndex)),
    },
    deadline,
  );

  const chosen = resolveCandidateIds(catalog, output?.ids ?? [], candidates);
  const titleIndexes = [...new Set([...chosen, ...selection.titleIndexes])].slice(
    0,
    selection.titleIndexes.length,
  );
  const examples = filterConstraints(query.constraints, 'title').map(({titleIndex}) => titleIndex);
  // A text that goes with a dropped id may praise a title that has no card, or that does not exist.
  const text =
    output &&
    chosen.length === new Set(output.ids).size &&
    acceptText(output.text, MAX_REPLY_LENGTH);
  const isUsable =
    text &&
    !selection.blockingConstraint &&
    namesOnlyTitles(catalog, text, [...titleIndexes, ...examples]);
  return {
    text: isUsable ? text : composeText(catalog, request, query, {...selection, titleIndexes}),
    titleIndexes,
    constraints,
  };
}

/**
 * Lets the model add constraints, then reorder the titles that pass every filter and word the
 * reply.
 */
export async function generateChatReply(
  client: LanguageModelClient,
  catalog: Catalog,
  request: ChatRequest,
): Promise<ChatReply> {
  const deadline = client.startDeadline();
  const parsedQuery = parseThread(catalog, request);
  const isSmallTalk = parsedQuery.intent === 'greeting' || parsedQuery.intent === 'thanks';
  const interpretation = isSmallTalk
    ? null
    : await client.generate(INTERPRETATION_TASK, {messages: listMessages(request)}, deadline);
  if (!interpretation) {
    return createChatReply(catalog, request);
  }

  const query = applyInterpretation(catalog, request, parsedQuery, interpretation);
  return (
    (await generateCards(client, catalog, request, query, deadline)) ??
    createChatReply(catalog, request)
  );
}
