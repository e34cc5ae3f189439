import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';

import {getRequestListener} from '@hono/node-server';
import {Hono} from 'hono';

import {createStubOutput, type StubInput} from './stubOutputs.js';

export const STUB_BEHAVIORS = [
  'normal',
  'stall',
  'truncate',
  'refuse',
  '429',
  '500',
  'fence',
  'think',
  'invent-ids',
] as const;
export type StubBehavior = (typeof STUB_BEHAVIORS)[number];

interface CompletionRequest {
  model: string;
  messages: {role: string; content: string}[];
  response_format: {json_schema: {name: string}};
}

export interface StubLanguageModel {
  baseUrl: string;
  behavior: StubBehavior;
  /** Replaces fields of a task's output, by task name. */
  overrides: Record<string, object>;
  requests: (CompletionRequest & {authorization: string | undefined})[];
  close(): Promise<void>;
}

function createChoice(behavior: StubBehavior, json: string): object {
  const createTextChoice = (content: string, finishReason = 'stop'): object => ({
    message: {role: 'assistant', content},
    finish_reason: finishReason,
  });
  switch (behavior) {
    case 'truncate':
      return createTextChoice(json.slice(0, json.length / 2), 'length');
    case 'refuse':
      return createTextChoice('I cannot help with that.');
    case 'fence':
      return createTextChoice(`Here you go:\n\`\`\`json\n${json}\n\`\`\``);
    case 'think':
      return createTextChoice(`<think>Perhaps {this}?</think>\n${json}`);
    default:
      return createTextChoice(json);
  }
}

/** Serves the OpenAI-compatible chat protocol on loopback. Port 0 takes any free port. */
export async function startStubLanguageModel(port = 0): Promise<StubLanguageModel> {
  const app = new Hono();
  app.post('/v1/chat/completions', async context => {
    const request = await context.req.json<CompletionRequest>();
    stub.requests.push({...request, authorization: context.req.header('authorization')});
    const {behavior} = stub;
    const prompt = request.messages[request.messages.length - 1].content;
    if (behavior === 'stall') {
      await once(context.req.raw.signal, 'abort');
    }
    if (behavior === '429' || behavior === '500') {
      // Real servers echo the prompt in errors, which must not reach the log.
      return context.json(
        {error: {message: `Cannot serve: ${prompt}`}},
        behavior === '429' ? 429 : 500,
      );
    }

    const taskName = request.response_format.json_schema.name;
    const output = createStubOutput(
      taskName,
      JSON.parse(prompt) as StubInput,
      behavior === 'invent-ids',
    );
    const json = JSON.stringify({...output, ...stub.overrides[taskName]});
    return context.json({model: request.model, choices: [createChoice(behavior, json)]});
  });

  const server = createServer(getRequestListener(app.fetch)).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const stub: StubLanguageModel = {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    behavior: 'normal',
    overrides: {},
    requests: [],
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return stub;
}
