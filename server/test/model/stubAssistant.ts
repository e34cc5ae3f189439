import {pino} from 'pino';
import {onTestFinished} from 'vitest';

import {startStubLanguageModel} from '../../dev/languageModel/stubServer.js';
import {createAssistant} from '../../src/ai/assistant.js';
import {createLanguageModelClient} from '../../src/ai/model/client.js';
import {createCatalog} from '../support/factories.js';

const NAME_WORDS =
  'Acorn Biscuit Cobbler Dumpling Ember Fennel Gingham Hazel Inglenook Juniper Kettle Lantern Marmalade Nutmeg Orchard Porridge Quilt Rhubarb Scone Teapot'.split(
    ' ',
  );

/** Twenty cozy comedies on Netflix, then three titles that a request may filter out. */
export const catalog = await createCatalog([
  ...NAME_WORDS.map((name, index) => ({
    name,
    genres: ['Comedy'],
    moods: ['cozy', 'funny'],
    year: 2000 + index,
    voteCount: 90_000 - index * 1000,
  })),
  {id: 'watched', name: 'Zanzibar Moonlight Express', genres: ['Comedy'], moods: ['cozy', 'funny']},
  {
    id: 'hulu-only',
    name: 'Walnut',
    genres: ['Comedy'],
    moods: ['cozy', 'funny'],
    services: ['hulu'],
  },
  {id: 'horror', name: 'Cellar', genres: ['Horror'], moods: ['scary'], advisory: 'R', year: 1985},
]);

export const ranker = createAssistant(null);

/** Starts a stub language model for one test, and an assistant that calls it over HTTP. */
export async function startAssistant(behavior = 'normal', options = {}) {
  const stub = await startStubLanguageModel();
  onTestFinished(() => stub.close());
  stub.behavior = behavior;
  const logLines = [];
  const client = createLanguageModelClient({
    baseUrl: stub.baseUrl,
    apiKey: 'test-key',
    model: 'test-model',
    logger: pino({}, {write: line => logLines.push(line)}),
    reserveCall: async () => true,
    deadlineMs: behavior === 'stall' ? 200 : undefined,
    ...options,
  });
  return {assistant: createAssistant(client), stub, logLines};
}

export function getLastInput(stub) {
  return JSON.parse(stub.requests.at(-1).messages.at(-1).content);
}
