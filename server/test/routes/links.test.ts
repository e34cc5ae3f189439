import {describe, expect, test} from 'vitest';

import {createTitle} from '../support/factories.js';
import {PUBLIC_BASE_URL, startSharedServer, startTestServer} from '../support/server.js';

const MARKUP = '"><script>alert(1)</script>';
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startSharedServer([
  createTitle({id: 'up', name: 'Up', year: 2009, synopsis: 'A house flies.', runtimeMinutes: 96}),
  createTitle({id: 'markup', name: MARKUP, synopsis: MARKUP, advisory: '<script>'}),
]);

const getPage = async (path: string) => (await server.request(path)).text();

describe('the landing page', () => {
  test('opens the title in the app', async () => {
    expect(await getPage('/title/movie/up')).toContain('href="duskreel://title/movie/up"');
  });

  test('shows the facts of the title', async () => {
    expect(await getPage('/title/movie/up')).toContain('2009 · 1 h 36 min · PG-13 · ★ 7.0');
  });

  test.each([
    ['og:title', 'Up (2009)'],
    ['og:description', 'A house flies.'],
    ['og:url', `${PUBLIC_BASE_URL}/title/movie/up`],
    ['og:image', `${PUBLIC_BASE_URL}/posters/`],
  ])('has %s', async (property, content) => {
    expect(await getPage('/title/movie/up')).toContain(
      `property="${property}" content="${content}`,
    );
  });

  test('escapes catalog text', async () => {
    const page = await getPage('/title/movie/markup');
    expect(page).toContain('&quot;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script');
  });

  test('links to a stylesheet that the server has', async () => {
    const [, href] = /rel="stylesheet" href="(.*?)"/.exec(await getPage('/title/movie/up')) ?? [];
    const response = await server.request(
      new URL(href, `${PUBLIC_BASE_URL}/title/movie/up`).pathname,
    );
    expect(response.headers.get('Content-Type')).toContain('text/css');
  });

  test.each(['/title/movie/unknown', '/title/series/up', '/title/book/up'])(
    'says "Title unavailable" at %s',
    async path => {
      const response = await server.request(path);
      expect([response.status, await response.text()]).toEqual([
        404,
        expect.stringContaining('<h1>Title unavailable</h1>'),
      ]);
    },
  );

  test('links to a configured store', async () => {
    const configured = await startTestServer(server.databaseUrl, {
      APP_STORE_URL: 'https://store.example/app',
    });
    expect(await (await configured.request('/title/movie/up')).text()).toContain(
      'href="https://store.example/app"',
    );
  });
});

describe('association files', () => {
  test('the Android one lists the configured certificate', async () => {
    const configured = await startTestServer(server.databaseUrl, {
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
    });
    expect(await configured.getJson('/.well-known/assetlinks.json')).toMatchObject([
      {target: {package_name: 'app.duskreel', sha256_cert_fingerprints: [FINGERPRINT]}},
    ]);
  });

  test('the Apple one claims title links for the configured team', async () => {
    const configured = await startTestServer(server.databaseUrl, {APPLE_TEAM_ID: 'ABCDE12345'});
    expect(await configured.getJson('/.well-known/apple-app-site-association')).toEqual({
      applinks: {details: [{appIDs: ['ABCDE12345.app.duskreel'], components: [{'/': '/title/*'}]}]},
    });
  });

  test.each(['assetlinks.json', 'apple-app-site-association'])(
    '%s is a 404 until configured',
    async fileName => {
      expect((await server.request(`/.well-known/${fileName}`)).status).toBe(404);
    },
  );
});
