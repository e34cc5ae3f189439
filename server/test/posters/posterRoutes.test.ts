import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createPosterRoutes} from '../../src/posters/posterRoutes.js';
import {getBackdropUrl, getPosterUrl} from '../../src/posters/posterUrls.js';
import {createCatalog} from '../support/factories.js';

const BASE_URL = 'http://localhost';
const catalog = await createCatalog([{}, {id: 'a/b c?é#%.jpg'}]);
const routes = createPosterRoutes(() => catalog);
const posterUrl = getPosterUrl(BASE_URL, catalog.titles[0]);

async function fetchImage(url, posterRoutes = routes) {
  return Buffer.from(await (await posterRoutes.request(url)).arrayBuffer());
}

async function fetchMetadata(url) {
  return sharp(await fetchImage(url)).metadata();
}

test('a poster is a 2:3 JPEG', async () => {
  expect(await fetchMetadata(posterUrl)).toMatchObject({format: 'jpeg', width: 600, height: 900});
});

test('a backdrop is a 16:9 JPEG', async () => {
  const metadata = await fetchMetadata(getBackdropUrl(BASE_URL, catalog.titles[0]));
  expect(metadata).toMatchObject({format: 'jpeg', width: 1200, height: 675});
});

test.each([
  [1, 192],
  [372, 384],
  [384, 384],
  [100_000, 900],
])('a requested width of %i gives %i pixels', async (requestedWidth, expectedWidth) => {
  expect((await fetchMetadata(`${posterUrl}&width=${requestedWidth}`)).width).toBe(expectedWidth);
});

test.each(['0', '-4', '1.5', 'wide', ''])('the width "%s" is refused', async width => {
  expect((await routes.request(`${posterUrl}&width=${width}`)).status).toBe(400);
});

test('an unknown id is not found', async () => {
  expect((await routes.request('/posters/poster/unknown.jpg')).status).toBe(404);
});

test('an id with URL delimiters resolves', async () => {
  expect((await routes.request(getPosterUrl(BASE_URL, catalog.titles[1]))).status).toBe(200);
});

test('the current version is immutable', async () => {
  const response = await routes.request(posterUrl);
  expect(response.headers.get('Cache-Control')).toBe('public, max-age=31536000, immutable');
});

test('an earlier version is served with a short lifetime', async () => {
  const response = await routes.request('/posters/poster/title-0.jpg?v=0-old');
  expect(response.headers.get('Cache-Control')).toBe('public, max-age=3600');
});

test('two server instances render identical bytes', async () => {
  const otherImage = await fetchImage(
    posterUrl,
    createPosterRoutes(() => catalog),
  );
  expect(otherImage.equals(await fetchImage(posterUrl))).toBe(true);
});

test('a renamed title is rendered again', async () => {
  let currentCatalog = catalog;
  const reloadingRoutes = createPosterRoutes(() => currentCatalog);
  const originalImage = await fetchImage(posterUrl, reloadingRoutes);
  currentCatalog = await createCatalog([{name: 'Renamed'}]);
  expect(originalImage.equals(await fetchImage(posterUrl, reloadingRoutes))).toBe(false);
});
