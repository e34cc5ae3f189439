import type {ChatMessage, UserData} from './records';
import type {Title} from './title';
import type {ApiSchemas} from './vocabulary';

const MAX_THREAD_COUNT = 15;
/** Even, so that a request and its reply are dropped together. */
const MAX_MESSAGES_PER_THREAD = 60;
/** The server's limits for `previousMessages`. */
const MAX_PREVIOUS_MESSAGE_COUNT = 20;
const MAX_PREVIOUS_TEXT_LENGTH = 1000;
export const MAX_CARD_COUNT = 5;
const SHORT_MOVIE_MINUTES = 90;
const KIND_CONSTRAINT_ID = 'kind';

export interface ThreadSummary {
  thread: string;
  firstRequest: string;
  updatedAt: number;
}

export function getThreadMessages(messages: ChatMessage[], thread: string): ChatMessage[] {
  return messages.filter(message => message.thread === thread);
}

/** Returns one summary per thread, the most recently used first. */
export function summarizeThreads(messages: ChatMessage[]): ThreadSummary[] {
  const summaries = new Map<string, ThreadSummary>();
  for (const {thread, text, createdAt} of messages) {
    const firstRequest = summaries.get(thread)?.firstRequest ?? text;
    // Inserting the key again moves it to the end of the map.
    summaries.delete(thread);
    summaries.set(thread, {thread, firstRequest, updatedAt: createdAt});
  }
  return [...summaries.values()].reverse();
}

/** Appends a request and its reply, then drops the oldest messages and threads past the bounds. */
export function addChatExchange(
  data: UserData,
  request: ChatMessage,
  reply: ChatMessage,
): UserData {
  const messages = [...data.chatMessages, request, reply];
  const retainedMessages = new Set(
    summarizeThreads(messages)
      .slice(0, MAX_THREAD_COUNT)
      .flatMap(({thread}) => getThreadMessages(messages, thread).slice(-MAX_MESSAGES_PER_THREAD)),
  );
  return {...data, chatMessages: messages.filter(message => retainedMessages.has(message))};
}

export function selectChatThread(data: UserData, chatThread: string): UserData {
  return {...data, chatThread};
}

export function buildPreviousMessages(
  data: UserData,
): ApiSchemas['ChatRequest']['previousMessages'] {
  return getThreadMessages(data.chatMessages, data.chatThread)
    .slice(-MAX_PREVIOUS_MESSAGE_COUNT)
    .map(({role, text, titleIds, removedConstraintId}) => ({
      role,
      text: text.slice(0, MAX_PREVIOUS_TEXT_LENGTH),
      titleIds,
      removedConstraintId: removedConstraintId ?? undefined,
    }));
}

/** Returns the follow-up requests that would change `cards`, the visible titles of a reply. */
export function getFollowUps(cards: Title[], constraints: ChatMessage['constraints']): string[] {
  if (cards.length === 0) {
    return [];
  }
  const movies = cards.filter(card => card.kind === 'movie');
  const isKindOpen = !constraints.some(constraint => constraint.id === KIND_CONSTRAINT_ID);
  return [
    {
      text: 'Shorter',
      isUseful: movies.some(movie => (movie.runtimeMinutes ?? 0) > SHORT_MOVIE_MINUTES),
    },
    {text: 'Only movies', isUseful: isKindOpen && movies.length < cards.length},
    {text: 'Only series', isUseful: isKindOpen && movies.length > 0},
    {text: 'More like these', isUseful: true},
    {text: 'Something else', isUseful: true},
  ].flatMap(({text, isUseful}) => (isUseful ? [text] : []));
}
