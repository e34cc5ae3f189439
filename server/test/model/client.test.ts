import {afterEach, describe, expect, it, vi} from 'vitest';

import {catalog, ranker, startAssistant} from './stubAssistant.js';

const FAILURES = ['stall', 'truncate', 'refuse', '429', '500'];
const PERSONA_REQUEST = {genreWeights: {Comedy: 5}, swipeStats: {}};
const STUB_PERSONA = "The stub model's persona.";
const CALLS = {
  picks: assistant =>
    assistant.getPicks(catalog, {mood: 'cozy', energy: 3, recentText: 'confidential'}),
  chat: assistant => assistant.getChatReply(catalog, {message: 'a funny movie, confidential'}),
  ask: assistant =>
    assistant.getAnswer(catalog, 0, {titleId: 'title-0', question: 'is it confidential?'}),
  persona: assistant => assistant.getPersona(PERSONA_REQUEST),
};

async function getPersonaText(assistant) {
  return (await assistant.getPersona(PERSONA_REQUEST)).persona;
}

afterEach(() => vi.useRealTimers());

describe('the language model client', () => {
  it('sends the configured key and model', async () => {
    const {assistant, stub} = await startAssistant();
    await getPersonaText(assistant);
    expect(stub.requests).toMatchObject([{authorization: 'Bearer test-key', model: 'test-model'}]);
  });

  it.each(['fence', 'think'])('reads the JSON of a model with behavior %s', async behavior => {
    const {assistant} = await startAssistant(behavior);
    expect(await getPersonaText(assistant)).toBe(STUB_PERSONA);
  });

  describe.each(Object.entries(CALLS))('for %s', (_, call) => {
    it.each(FAILURES)("serves the ranker's result after behavior %s", async behavior => {
      const {assistant} = await startAssistant(behavior);
      expect(await call(assistant)).toEqual(await call(ranker));
    });

    it('keeps user text out of the instructions', async () => {
      const {assistant, stub} = await startAssistant();
      await call(assistant);
      expect(stub.requests.map(({messages}) => messages[0].content).join()).toMatch(
        /^(?![^]*confidential)[^]+$/,
      );
    });
  });

  it.each(FAILURES)('logs behavior %s without the prompt or the key', async behavior => {
    const {assistant, logLines} = await startAssistant(behavior);
    await CALLS.ask(assistant);
    expect(logLines).toHaveLength(1);
    expect(logLines[0]).not.toMatch(/confidential|Acorn|test-key/);
  });
});

describe('the circuit breaker', () => {
  it.each([
    ['500', 3],
    ['stall', 1],
  ])('skips a model with behavior %s after %i calls', async (behavior, expectedCount) => {
    const reserveCall = vi.fn(async () => true);
    const {assistant} = await startAssistant(behavior, {reserveCall});
    for (let count = 0; count < 5; count++) {
      await getPersonaText(assistant);
    }
    expect(reserveCall).toHaveBeenCalledTimes(expectedCount);
  });

  async function startAfterOutage() {
    vi.useFakeTimers({toFake: ['Date']});
    const started = await startAssistant('500');
    for (let count = 0; count < 3; count++) {
      await getPersonaText(started.assistant);
    }
    vi.advanceTimersByTime(30_000);
    return started;
  }

  it('allows one trial call after 30 seconds', async () => {
    const {assistant, stub} = await startAfterOutage();
    await Promise.all([getPersonaText(assistant), getPersonaText(assistant)]);
    expect(stub.requests).toHaveLength(4);
  });

  it('closes once the trial call succeeds', async () => {
    const {assistant, stub} = await startAfterOutage();
    stub.behavior = 'normal';
    await getPersonaText(assistant);
    expect(await getPersonaText(assistant)).toBe(STUB_PERSONA);
  });
});

describe('the daily budget', () => {
  it.each([
    ['is spent', async () => false],
    ['cannot be read', () => Promise.reject(new Error('Connection refused.'))],
    ['does not answer before the deadline', () => new Promise(() => {})],
  ])('leaves the model uncalled when it %s', async (_, reserveCall) => {
    const {assistant, stub} = await startAssistant('normal', {reserveCall, deadlineMs: 200});
    expect(await getPersonaText(assistant)).toBe(await getPersonaText(ranker));
    expect(stub.requests).toEqual([]);
  });
});
