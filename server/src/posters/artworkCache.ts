import {HTTPException} from 'hono/http-exception';
import {LRUCache} from 'lru-cache';
import pLimit from 'p-limit';

export interface ArtworkCacheLimits {
  maxBytes: number;
  maxConcurrentRenders: number;
  maxQueuedRenders: number;
}

type RenderImage = () => Promise<Buffer<ArrayBuffer>>;

interface ArtworkCache {
  /** Concurrent calls with one `key` share one `renderImage` call. A failure is not cached. */
  getImage(key: string, renderImage: RenderImage): Promise<Buffer<ArrayBuffer>>;
}

export function createArtworkCache(limits: ArtworkCacheLimits): ArtworkCache {
  const limitConcurrency = pLimit(limits.maxConcurrentRenders);
  const images = new LRUCache<string, Buffer<ArrayBuffer>, RenderImage>({
    maxSize: limits.maxBytes,
    sizeCalculation: image => image.byteLength,
    // An entry that is evicted while it renders must still resolve for its callers.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleImage, {context: renderImage}) => {
      if (limitConcurrency.pendingCount >= limits.maxQueuedRenders) {
        throw new HTTPException(429, {message: 'The poster render queue is full.'});
      }
      return limitConcurrency(renderImage);
    },
  });
  return {getImage: (key, renderImage) => images.forceFetch(key, {context: renderImage})};
}
