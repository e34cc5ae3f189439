import {setImmediate} from 'node:timers/promises';
import {expect, test, vi} from 'vitest';
import {createArtworkCache} from '../../src/posters/artworkCache.js';

const LIMITS = {maxBytes: 100, maxConcurrentRenders: 2, maxQueuedRenders: 3};

function createRenderer(byteCount = 10) {
  return vi.fn(async () => Buffer.alloc(byteCount));
}

/** Requests `count` distinct images whose renders never finish. */
async function startPendingRenders(cache, count) {
  const renderImage = vi.fn(() => new Promise(() => {}));
  for (let index = 0; index < count; index++) {
    cache.getImage(`pending-${index}`, renderImage);
  }
  await setImmediate();
  return renderImage;
}

test('identical concurrent requests render once', async () => {
  const cache = createArtworkCache(LIMITS);
  const renderImage = createRenderer();
  await Promise.all(Array.from({length: 20}, () => cache.getImage('a', renderImage)));
  expect(renderImage).toHaveBeenCalledOnce();
});

test('the least recently used image is evicted past maxBytes', async () => {
  const cache = createArtworkCache(LIMITS);
  const renderers = {a: createRenderer(40), b: createRenderer(40), c: createRenderer(40)};
  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await cache.getImage(key, renderers[key]);
  }
  expect([renderers.a.mock.calls.length, renderers.b.mock.calls.length]).toEqual([1, 2]);
});

test('a render that outlasts an eviction still resolves', async () => {
  const cache = createArtworkCache(LIMITS);
  let finishRender;
  const slowImage = cache.getImage('slow', () => new Promise(resolve => (finishRender = resolve)));
  await cache.getImage('a', createRenderer(60));
  await cache.getImage('b', createRenderer(60));
  finishRender(Buffer.alloc(7));
  expect(await slowImage).toHaveLength(7);
});

test('no more than maxConcurrentRenders run at once', async () => {
  const renderImage = await startPendingRenders(createArtworkCache(LIMITS), 5);
  expect(renderImage).toHaveBeenCalledTimes(2);
});

test('a render past maxQueuedRenders is refused', async () => {
  const cache = createArtworkCache(LIMITS);
  await startPendingRenders(cache, 5);
  await expect(cache.getImage('extra', createRenderer())).rejects.toMatchObject({status: 429});
});

test('a cached image is served while the queue is full', async () => {
  const cache = createArtworkCache(LIMITS);
  await cache.getImage('a', createRenderer());
  await startPendingRenders(cache, 5);
  expect(await cache.getImage('a', createRenderer())).toHaveLength(10);
});

test('a failed render is not cached', async () => {
  const cache = createArtworkCache(LIMITS);
  await expect(cache.getImage('a', () => Promise.reject(new Error('failed')))).rejects.toThrow();
  expect(await cache.getImage('a', createRenderer())).toHaveLength(10);
});
