import sharp from 'sharp';
import type {ArtworkDesign} from './artworkDesign.js';
import {ARTWORK_FORMATS, type ArtworkFormat} from './artworkFormats.js';
import {setAlpha} from './drawing/color.js';
import {drawFill, drawGradient, drawGroup, traceBand, type Markup} from './drawing/svg.js';
import {drawGrain} from './grain.js';
import {layoutName} from './lettering/layoutName.js';
import {createRandom} from './random.js';

const FADE_TOP = 406;
const FADE_BOTTOM = 484;
/** The flat ground under the name needs no grain, which costs time and bytes per pixel. */
const GRAIN_BOTTOM = 450;
const MAX_ZOOM = 1.1;
const ZOOM_CENTER_Y = 280;
const JPEG_QUALITY = 86;

// Every input is rendered once, so libvips's operation cache would only hold memory.
sharp.cache(false);
// Parallelism comes from concurrent renders; a thread pool per image costs more than it saves.
sharp.concurrency(1);

function drawScene({seed, scene, palette, figureGroup, hasTerm}: ArtworkDesign): Markup {
  const random = createRandom(seed);
  const scale = random.nextFloat(1, MAX_ZOOM);
  // The pan stays within the margin that the zoom adds.
  const framing = {
    x: random.nextFloat(-200, 200) * (scale - 1),
    y: ZOOM_CENTER_Y * (1 - scale),
    scale,
    isMirrored: random.nextBoolean(),
  };
  return drawGroup(framing, scene.draw({palette, random, figureGroup, hasTerm}));
}

async function drawName({name, typeface, palette}: ArtworkDesign): Promise<Markup> {
  const outlines = await layoutName(name, typeface);
  const fadeColors = [0, 0.55, 0.9, 1].map(alpha => setAlpha(palette.shadow, alpha));
  return [
    drawGradient(traceBand(FADE_TOP, FADE_BOTTOM), ...fadeColors),
    drawFill(traceBand(FADE_BOTTOM - 2), palette.shadow),
    drawFill(
      outlines.map(outline => outline.toSVG()),
      palette.light,
    ),
  ];
}

/** Returns a JPEG. Only the SVG is built on the event loop; sharp rasterises it on a worker thread. */
export async function renderArtwork(
  design: ArtworkDesign,
  format: ArtworkFormat,
  pixelWidth: number,
): Promise<Buffer<ArrayBuffer>> {
  const {viewWidth, viewHeight} = ARTWORK_FORMATS[format];
  const pixelHeight = (pixelWidth * viewHeight) / viewWidth;
  const artwork = drawGroup(
    {x: pixelWidth / 2, scale: pixelWidth / viewWidth},
    drawScene(design),
    format === 'poster' ? await drawName(design) : '',
  );
  const grain = drawGrain(
    pixelWidth,
    Math.min(pixelHeight, Math.round((GRAIN_BOTTOM * pixelWidth) / viewWidth)),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelWidth}" height="${pixelHeight}">${artwork}${grain}</svg>`;
  return sharp(Buffer.from(svg))
    .removeAlpha()
    .jpeg({quality: JPEG_QUALITY, optimiseCoding: false})
    .toBuffer();
}
