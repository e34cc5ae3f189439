import sharp from 'sharp';
import {drawFill, mapIndexes, traceRect} from './drawing/svg.js';
import {createRandom} from './random.js';

const TILE_SIZE = 64;
/** Of 255. Stronger grain multiplies the JPEG size. */
const MAX_ALPHA = 6;

async function createGrainTile(): Promise<string> {
  const random = createRandom('grain');
  const pixels = mapIndexes(TILE_SIZE ** 2, () => [
    random.pickItem([0, 255]),
    random.nextInteger(0, MAX_ALPHA),
  ]);
  const png = await sharp(Uint8Array.from(pixels.flat()), {
    raw: {width: TILE_SIZE, height: TILE_SIZE, channels: 2},
  })
    .png()
    .toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}

const tileUrl = await createGrainTile();

/** Covers `width` by `height` pixels. A tiled image renders far faster than a noise filter. */
export function drawGrain(width: number, height: number): string {
  const size = `width="${TILE_SIZE}" height="${TILE_SIZE}"`;
  const pattern = `<pattern id="grain" ${size} patternUnits="userSpaceOnUse"><image ${size} href="${tileUrl}"/></pattern>`;
  return pattern + drawFill(traceRect(0, 0, width, height), 'url(#grain)');
}
