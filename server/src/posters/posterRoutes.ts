import {Hono} from 'hono';
import {HTTPException} from 'hono/http-exception';
import {z} from 'zod';
import type {Catalog} from '../catalog/catalog.js';
import {createArtworkCache, type ArtworkCacheLimits} from './artworkCache.js';
import {createArtworkDesign} from './artworkDesign.js';
import {selectPixelWidth, type ArtworkFormat} from './artworkFormats.js';
import {getArtworkVersion} from './posterUrls.js';
import {renderArtwork} from './renderArtwork.js';

const CACHE_LIMITS: ArtworkCacheLimits = {
  maxBytes: 20 * 1024 * 1024,
  // Half of the libuv thread pool, which file, DNS and zlib calls also use.
  maxConcurrentRenders: 2,
  maxQueuedRenders: 256,
};

const CURRENT_VERSION_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const OTHER_VERSION_CACHE_CONTROL = 'public, max-age=3600';

const widthSchema = z.coerce.number().int().positive().optional();

export function createPosterRoutes(getCatalog: () => Catalog): Hono {
  const cache = createArtworkCache(CACHE_LIMITS);
  const routes = new Hono();

  for (const format of ['poster', 'backdrop'] satisfies ArtworkFormat[]) {
    routes.get(`/posters/${format}/:fileName{.+\\.jpg}`, async context => {
      const requestedWidth = widthSchema.safeParse(context.req.query('width'));
      if (!requestedWidth.success) {
        throw new HTTPException(400, {message: 'width must be a positive integer.'});
      }
      const catalog = getCatalog();
      const titleId = context.req.param('fileName').slice(0, -'.jpg'.length);
      const titleIndex = catalog.indexById.get(titleId);
      if (titleIndex === undefined) {
        throw new HTTPException(404, {message: 'No title has this id.'});
      }

      const version = getArtworkVersion(catalog.titles[titleIndex]);
      const pixelWidth = selectPixelWidth(format, requestedWidth.data);
      const image = await cache.getImage(`${format}/${pixelWidth}/${version}/${titleId}`, () =>
        renderArtwork(createArtworkDesign(catalog, titleIndex), format, pixelWidth),
      );
      // Phones and shared links keep URLs of earlier versions, so those resolve too.
      const isCurrentVersion = context.req.query('v') === version;
      return context.body(image, 200, {
        'Content-Type': 'image/jpeg',
        'Cache-Control': isCurrentVersion
          ? CURRENT_VERSION_CACHE_CONTROL
          : OTHER_VERSION_CACHE_CONTROL,
      });
    });
  }
  return routes;
}
