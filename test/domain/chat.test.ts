import fc from 'fast-check';

import {
  addChatExchange,
  buildPreviousMessages,
  getFollowUps,
  getThreadMessages,
  summarizeThreads,
} from '../../src/domain/chat';
import {createChatMessage, createTitle, createUserData} from '../support/factories';

function createChatData(threads: string[]) {
  return threads.reduce(
    (data, thread, index) =>
      addChatExchange(
        data,
        createChatMessage({thread, role: 'user', text: `request ${index}`}),
        createChatMessage({thread, role: 'ai', text: `reply ${index}`}),
      ),
    createUserData(),
  );
}

const NUMBERED_THREADS = Array.from({length: 15}, (_, index) => `thread-${index}`);

describe('chat history', () => {
  test('a 16th thread drops the least recently used one', () => {
    const {chatMessages} = createChatData([...NUMBERED_THREADS, 'thread-0', 'new']);

    const droppedThreads = NUMBERED_THREADS.filter(
      thread => getThreadMessages(chatMessages, thread).length === 0,
    );
    expect(droppedThreads).toEqual(['thread-1']);
  });

  test('a thread keeps its latest 60 messages', () => {
    const {chatMessages} = createChatData(Array(31).fill('initial'));

    expect(chatMessages).toHaveLength(60);
    expect(chatMessages[0].text).toBe('request 1');
  });

  test('a request and its reply are never separated', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(20).map(String), {maxLength: 80, size: 'max'}), threads => {
        const roles = createChatData(threads).chatMessages.map(message => message.role);
        expect(roles.join('')).toMatch(/^(userai)*$/);
      }),
    );
  });

  test('threads are summarized by their first request, the most recently used first', () => {
    const summaries = summarizeThreads(createChatData(['a', 'b', 'a']).chatMessages);

    expect(summaries.map(summary => summary.firstRequest)).toEqual(['request 0', 'request 1']);
  });
});

describe('buildPreviousMessages', () => {
  test('returns the latest 20 messages of the current thread', () => {
    const messages = buildPreviousMessages(createChatData([...Array(12).fill('initial'), 'other']));

    expect(messages).toHaveLength(20);
    expect(messages?.at(-1)?.text).toBe('reply 11');
  });

  test('truncates a text to the 1,000 characters that the server accepts', () => {
    const data = createUserData({chatMessages: [createChatMessage({text: 'a'.repeat(1200)})]});

    expect(buildPreviousMessages(data)?.[0].text).toHaveLength(1000);
  });
});

describe('getFollowUps', () => {
  const longMovie = createTitle({runtimeMinutes: 140});
  const shortMovie = createTitle({runtimeMinutes: 85});
  const series = createTitle({kind: 'series'});

  test('a reply without cards has none', () => {
    expect(getFollowUps([], [])).toEqual([]);
  });

  test('a mix of long movies and series has all five', () => {
    expect(getFollowUps([longMovie, series], [])).toEqual([
      'Shorter',
      'Only movies',
      'Only series',
      'More like these',
      'Something else',
    ]);
  });

  test('short movies omit "Shorter" and "Only movies"', () => {
    expect(getFollowUps([shortMovie], [])).toEqual([
      'Only series',
      'More like these',
      'Something else',
    ]);
  });

  test('a kind constraint omits the other kind', () => {
    expect(getFollowUps([series], [{id: 'kind', label: 'Series'}])).not.toContain('Only movies');
  });
});
