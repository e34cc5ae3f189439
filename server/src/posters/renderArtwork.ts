import sharp from 'sharp';
import type {ArtworkDesign} from './artworkDesign.js';
import {ARTWORK_FORMATS, type ArtworkFormat} from './artworkFormats.js';
import {getDepthColor} from './drawing/color.js';
import {
  drawFill,
  drawGradient,
  mapIndexes,
  serializeMarkup,
  traceBand,
  traceCircle,
  traceEllipse,
} from './drawing/svg.js';
import {createRandom} from './random.js';

export function renderArtwork(
  {seed, palette}: ArtworkDesign,
  format: ArtworkFormat,
  pixelWidth: number,
): Promise<Buffer> {
  const {viewWidth, viewHeight} = ARTWORK_FORMATS[format];
  const random = createRandom(seed);
  const content = serializeMarkup([
    drawGradient(traceBand(0), palette.zenith, palette.sky, palette.horizon, palette.horizon),
    drawFill(traceCircle(random.nextFloat(-100, 100), 200, 60), palette.light),
    mapIndexes(4, index =>
      drawFill(
        traceEllipse(random.nextFloat(-200, 200), 600 + index * 45, 700, 300),
        getDepthColor(palette, (index + 1) / 4),
      ),
    ),
  ]);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${(pixelWidth * viewHeight) / viewWidth}" viewBox="${-viewWidth / 2} 0 ${viewWidth} ${viewHeight}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
