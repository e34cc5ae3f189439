import {parseArgs} from 'node:util';

import {z} from 'zod';

import {startStubLanguageModel, STUB_BEHAVIORS} from './stubServer.js';

const {values} = parseArgs({
  options: {
    behavior: {type: 'string', default: 'normal'},
    port: {type: 'string', default: '3100'},
  },
});
const behavior = z.enum(STUB_BEHAVIORS).safeParse(values.behavior);
if (!behavior.success) {
  console.error(`--behavior must be one of: ${STUB_BEHAVIORS.join(', ')}.`);
  process.exit(1);
}

const stub = await startStubLanguageModel(Number(values.port));
stub.behavior = behavior.data;
console.log(`Stub language model (${stub.behavior}). Start the server with:`);
console.log(`AI_BASE_URL=${stub.baseUrl} AI_API_KEY=stub AI_MODEL=stub`);
