import {describe, expect, it, onTestFinished} from 'vitest';

import {startStubLanguageModel} from '../../dev/languageModel/stubServer.js';
import {createTestDatabase} from '../support/database.js';
import {startTestServer} from '../support/server.js';
import {importRows} from '../support/sources.js';

const ROW = {
  id: 'acorn',
  kind: 'movie',
  name: 'Acorn',
  year: 2010,
  genres: ['Comedy'],
  moods: ['cozy'],
  services: ['netflix'],
};

async function startServerWithModel() {
  const stub = await startStubLanguageModel();
  onTestFinished(() => stub.close());
  const databaseUrl = await createTestDatabase();
  await importRows(databaseUrl, [ROW]);
  return startTestServer(databaseUrl, {
    AI_BASE_URL: stub.baseUrl,
    AI_API_KEY: 'key',
    AI_MODEL: 'stub',
  });
}

describe('a server with a language model', () => {
  it.each([
    ['/ai/picks', {mood: 'cozy', energy: 3}],
    ['/ai/chat', {message: 'a comedy'}],
    ['/ai/ask', {titleId: 'acorn', question: 'is it funny?'}],
    ['/ai/persona', {genreWeights: {Comedy: 3}, swipeStats: {}}],
  ])("serves the model's text from %s", async (path, body) => {
    const server = await startServerWithModel();
    expect(await (await server.post(path, body)).text()).toContain('The stub model');
  });
});
