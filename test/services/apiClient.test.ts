import {onlineManager} from '@tanstack/react-query';
import axios, {AxiosError} from 'axios';

import {createErrorResponse} from '../../dev/stubBackend/responses';
import {ApiClient} from '../../src/services/apiClient';
import {createTitle} from '../support/factories';
import {FakeBackend} from '../support/fakeBackend';

const vibe = {energy: 3, mood: 'cozy'};

function createClient(handler) {
  const backend = new FakeBackend([createTitle()]);
  backend.setHandler('/ai/picks', handler);
  return {backend, api: new ApiClient('https://api.test')};
}

function throwTimeout() {
  throw new AxiosError('timeout', AxiosError.ECONNABORTED);
}

beforeEach(() => onlineManager.setOnline(true));

test.each([
  ['a timeout', throwTimeout, 'unreachable', 2],
  ['a 500', () => createErrorResponse(500, 'internal'), 'server', 2],
  ['a body that is not JSON', () => ({status: 200, body: '<html>'}), 'malformed', 2],
  [
    'a pick without its title',
    () => ({status: 200, body: {picks: [{titleId: 'x', fit: 1, reason: ''}], titles: []}}),
    'malformed',
    2,
  ],
  ['a 400', () => createErrorResponse(400, 'invalid'), 'rejected', 1],
])('%s is retried at most once', async (_, handler, kind, requestCount) => {
  const {api, backend} = createClient(handler);

  await expect(api.getPicks(vibe)).rejects.toMatchObject({kind});

  expect(backend.getRequests('/ai/picks')).toHaveLength(requestCount);
});

test('a successful retry resolves the request', async () => {
  const {api} = createClient(jest.fn().mockImplementationOnce(throwTimeout));

  expect((await api.getPicks(vibe)).picks).toHaveLength(1);
});

test('an offline request fails without being sent', async () => {
  const {api, backend} = createClient(null);
  onlineManager.setOnline(false);

  await expect(api.getPicks(vibe)).rejects.toMatchObject({kind: 'offline'});

  expect(backend.getRequests('/ai/picks')).toEqual([]);
});

test('a request has a timeout of 15 seconds', async () => {
  const adapter = jest.fn().mockResolvedValue({status: 200, data: {picks: [], titles: []}});
  axios.defaults.adapter = adapter;

  await new ApiClient('https://api.test').getPicks(vibe);

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({timeout: 15_000}));
});

test('a service that the app does not know is dropped from a title', async () => {
  const title = createTitle({services: ['mubi', 'hulu']});
  const {api} = createClient(() => ({status: 200, body: {picks: [], titles: [title]}}));

  expect((await api.getPicks(vibe)).titles[0].services).toEqual(['hulu']);
});
