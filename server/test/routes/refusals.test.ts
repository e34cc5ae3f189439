import {connect} from 'node:net';
import {text} from 'node:stream/consumers';

import {describe, expect, test} from 'vitest';

import {startSharedServer, startTestServer} from '../support/server.js';
import {createTitles} from '../support/sources.js';

const server = await startSharedServer(createTitles(10));

const VIBE = {energy: 3, mood: 'cozy'};
const OVERSIZED_BODY = ' '.repeat(8 * 1024 * 1024 + 1);

const createIds = (idCount: number) =>
  Array.from({length: idCount}, (_, index) => `a-long-title-identifier-${index}`);
const createExpectedError = (code: string) => ({
  error: {code, message: expect.any(String), requestId: expect.any(String)},
});

function postRaw(body: RequestInit['body'], contentType = 'application/json') {
  return server.request('/ai/picks', {
    method: 'POST',
    headers: {'Content-Type': contentType},
    body,
    duplex: 'half',
  });
}

test.each<[string, () => Promise<Response>, number, string]>([
  ['an invalid field', () => server.post('/ai/picks', {...VIBE, energy: 6}), 400, 'bad_request'],
  ['an invalid query', () => server.request('/titles?services=flix'), 400, 'bad_request'],
  ['malformed JSON', () => postRaw('{"energy":'), 400, 'bad_request'],
  ['no body', () => server.request('/ai/picks', {method: 'POST'}), 400, 'bad_request'],
  [
    'a 501-character message',
    () => server.post('/ai/chat', {message: 'a'.repeat(501)}),
    400,
    'bad_request',
  ],
  [
    '50,001 ids',
    () => server.post('/ai/picks', {...VIBE, excludedTitleIds: createIds(50_001)}),
    400,
    'bad_request',
  ],
  [
    'an unknown event',
    () => server.post('/events', {events: [{name: 'typed'}]}),
    400,
    'bad_request',
  ],
  ['an unknown route', () => server.request('/nothing'), 404, 'not_found'],
  ['an unknown poster', () => server.request('/posters/poster/nothing.jpg'), 404, 'not_found'],
  [
    'a question on an unknown title',
    () => server.post('/ai/ask', {titleId: 'x', question: 'Good?'}),
    404,
    'not_found',
  ],
  ['an oversized body', () => postRaw(OVERSIZED_BODY), 413, 'payload_too_large'],
  [
    'an oversized chunked body',
    () => postRaw(new Blob([OVERSIZED_BODY]).stream()),
    413,
    'payload_too_large',
  ],
  ['another media type', () => postRaw('energy=3', 'text/plain'), 415, 'unsupported_media_type'],
  [
    'an oversized URL',
    () => server.request(`/titles/search?q=${'a'.repeat(20_000)}`),
    431,
    'request_header_fields_too_large',
  ],
])('%s is refused with the JSON error', async (_, sendRequest, status, code) => {
  const response = await sendRequest();
  expect([response.status, await response.json()]).toEqual([status, createExpectedError(code)]);
});

test.each([
  ['malformed HTTP', 'hello\r\n\r\n'],
  ['a missing Host header', 'GET /health HTTP/1.1\r\nConnection: close\r\n\r\n'],
])('%s is refused with the JSON error', async (_, request) => {
  const response = await text(connect(server.port, '127.0.0.1').end(request));
  expect(response).toMatch(/^HTTP\/1.1 400 .*\{"error":\{"code":"bad_request"/s);
});

test('a validation message names the field', async () => {
  const {error} = await server.postJson('/ai/picks', {...VIBE, tasteProfile: {likedTitleIds: [7]}});
  expect(error.message).toMatch(/^tasteProfile\.likedTitleIds\.0: /);
});

test('too many genre weights are refused', async () => {
  const genreWeights = Object.fromEntries(createIds(201).map(id => [id, 1]));
  const {error} = await server.postJson('/ai/persona', {genreWeights, swipeStats: {}});
  expect(error.message).toContain('at most 200 genres');
});

test('three lists of 50,000 ids are accepted', async () => {
  const ids = createIds(50_000);
  const body = {
    ...VIBE,
    excludedTitleIds: ids,
    tasteProfile: {likedTitleIds: ids, dislikedTitleIds: ids},
  };
  expect((await server.post('/ai/picks', body)).status).toBe(200);
});

describe('the rate limit', () => {
  function startLimitedServer(environment = {}) {
    return startTestServer(server.databaseUrl, {RATE_LIMIT_PER_MINUTE: '1', ...environment});
  }

  async function getStatuses(environment: NodeJS.ProcessEnv, forwardedAddresses: string[]) {
    const limited = await startLimitedServer(environment);
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push(
        (await limited.request('/catalog', {headers: {'X-Forwarded-For': address}})).status,
      );
    }
    return statuses;
  }

  const BEHIND_PROXY = {TRUSTED_PROXIES: '127.0.0.0/8'};

  test('refuses with the JSON error and Retry-After', async () => {
    const limited = await startLimitedServer();
    await limited.request('/catalog');
    const response = await limited.request('/catalog');
    expect(await response.json()).toEqual(createExpectedError('too_many_requests'));
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('counts /ai apart from lists', async () => {
    const limited = await startLimitedServer();
    await limited.request('/catalog');
    expect((await limited.post('/ai/picks', VIBE)).status).toBe(200);
  });

  test('exempts /health', async () => {
    const limited = await startLimitedServer();
    await limited.request('/health');
    expect((await limited.request('/health')).status).toBe(200);
  });

  test('ignores a forwarded address by default', async () => {
    expect(await getStatuses({}, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test('counts each client of a trusted proxy apart', async () => {
    expect(await getStatuses(BEHIND_PROXY, ['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  test('ignores addresses that a client put before its own', async () => {
    expect(
      await getStatuses(BEHIND_PROXY, ['192.0.2.7, 192.0.2.1', '192.0.2.8, 192.0.2.1']),
    ).toEqual([200, 429]);
  });

  test('counts an IPv6 /64 as one client', async () => {
    expect(
      await getStatuses(BEHIND_PROXY, ['2001:db8::1', '2001:db8::2', '2001:db8:0:1::1']),
    ).toEqual([200, 429, 200]);
  });
});
