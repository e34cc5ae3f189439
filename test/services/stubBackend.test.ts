import {once} from 'node:events';

import {createStubServer} from '../../dev/stubBackend/server';

async function requestPicks(switches) {
  const server = createStubServer({delayMs: 0, ...switches}).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const response = await fetch(`http://127.0.0.1:${server.address().port}/ai/picks`, {
    method: 'POST',
    body: '{"energy": 3, "mood": "cozy"}',
  });
  const text = await response.text();
  server.close();
  return {status: response.status, text};
}

test('the stub backend serves five canned picks', async () => {
  expect(JSON.parse((await requestPicks({})).text).picks).toHaveLength(5);
});

test('the 500 switch fails a request', async () => {
  expect((await requestPicks({fault: '500'})).status).toBe(500);
});

test('the malformed switch serves invalid JSON', async () => {
  const {text} = await requestPicks({fault: 'malformed'});

  expect(() => JSON.parse(text)).toThrow();
});
