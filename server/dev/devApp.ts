import {fileURLToPath} from 'node:url';

import {serveStatic} from '@hono/node-server/serve-static';
import {Hono} from 'hono';
import {cors} from 'hono/cors';

import type {TitleLoader} from '../src/catalog/catalogStore.js';
import {readCatalogFile} from '../src/catalog/import/readCatalogFile.js';
import type {App, AppEnv} from '../src/routes/dependencies.js';

export const SAMPLE_CATALOG_PATH = fileURLToPath(new URL('sampleCatalog.jsonl', import.meta.url));

const SAMPLE_TRAILER_PATH = fileURLToPath(new URL('sampleTrailer.mp4', import.meta.url));
const SAMPLE_TRAILER_ROUTE = '/dev/sample-trailer.mp4';
const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Sets the URL on loading instead of in the database, since it follows PUBLIC_BASE_URL. */
export function addSampleTrailers(loadTitles: TitleLoader, publicBaseUrl: string): TitleLoader {
  const trailerUrl = publicBaseUrl + SAMPLE_TRAILER_ROUTE;
  return async () => {
    const sampleIds = new Set((await readCatalogFile(SAMPLE_CATALOG_PATH)).map(title => title.id));
    const {titles, importedAt} = await loadTitles();
    return {
      importedAt,
      titles: titles.map(title =>
        sampleIds.has(title.id) && !title.trailerUrl ? {...title, trailerUrl} : title,
      ),
    };
  };
}

/** Wraps the production app with the sample trailer, and with CORS for the browser preview. */
export function createDevApp(app: App): Hono<AppEnv> {
  return new Hono<AppEnv>()
    .use(
      cors({origin: origin => (LOOPBACK_ORIGIN_PATTERN.test(origin) ? origin : null), maxAge: 600}),
    )
    .get(SAMPLE_TRAILER_ROUTE, serveStatic({path: SAMPLE_TRAILER_PATH}))
    .all('*', context => app.fetch(context.req.raw, context.env));
}
