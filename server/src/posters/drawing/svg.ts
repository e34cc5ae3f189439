/**
 * SVG primitives. Scene units: x runs from -400 to 400 and y from 0 to 600. A poster shows
 * |x| < 200 with the name below y = 450; a backdrop shows the full width above y = 450.
 * `trace` functions return path data and `draw` functions return markup. Rasterising costs per
 * element, so repeated shapes of one colour are traced into a single path.
 */

export const SCENE_LEFT = -400;
export const SCENE_RIGHT = 400;
const SCENE_WIDTH = SCENE_RIGHT - SCENE_LEFT;
export const SCENE_BOTTOM = 600;

/** SVG elements in painting order. */
export type Markup = string | Markup[];
/** One path, or several subpaths of one path. */
type PathData = string | string[];
export type Point = readonly [x: number, y: number];

interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees, clockwise. */
  rotation?: number;
  isMirrored?: boolean;
}

export function serializeMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(serializeMarkup).join('');
}

export function mapIndexes<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({length: count}, (_, index) => createItem(index));
}

/** Calls `createItem` for every `step` from `start` to `end`, inclusive. */
export function mapRange<Item>(
  start: number,
  end: number,
  step: number,
  createItem: (value: number, index: number) => Item,
): Item[] {
  const count = Math.floor((end - start) / step) + 1;
  return mapIndexes(count, index => createItem(start + index * step, index));
}

export function getPolarPoint(x: number, y: number, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.cos(radians), y + radius * Math.sin(radians)];
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

export function traceLine(...points: Point[]): string {
  return `M${points.map(([x, y]) => formatPoint(x, y)).join(' ')}`;
}

export function tracePolygon(...points: Point[]): string {
  return `${traceLine(...points)}Z`;
}

export function traceRect(x: number, y: number, width: number, height: number): string {
  return `M${formatPoint(x, y)}h${roundCoordinate(width)}v${roundCoordinate(height)}H${roundCoordinate(x)}Z`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  // Relative arcs keep each chord at exactly twice the rounded radius, so the halves share a centre.
  const diameter = roundCoordinate(radiusX) * 2;
  const arc = `a${formatPoint(radiusX, radiusY)} 0 0 1 `;
  return `M${formatPoint(roundCoordinate(x) - diameter / 2, y)}${arc}${diameter} 0${arc}${-diameter} 0Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  return traceEllipse(x, y, radius, radius);
}

/** A round-topped opening, centred on `x`, that stands on `baseY`. */
export function traceArch(x: number, baseY: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x - radius} ${baseY}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${baseY}Z`;
}

/** The full width of the scene, from `topY` to `bottomY`. */
export function traceBand(topY: number, bottomY = SCENE_BOTTOM): string {
  return traceRect(SCENE_LEFT, topY, SCENE_WIDTH, bottomY - topY);
}

export function drawFill(pathData: PathData, color: string): string {
  return `<path d="${serializeMarkup(pathData)}" fill="${color}"/>`;
}

export function drawStroke(pathData: PathData, color: string, width: number): string {
  return `<path d="${serializeMarkup(pathData)}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Fills `pathData` with evenly spaced `colors`, from top to bottom. */
export function drawGradient(pathData: PathData, ...colors: string[]): string {
  const id = `g${colors.join('').replaceAll('#', '-')}`;
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const definition = `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
  return definition + drawFill(pathData, `url(#${id})`);
}

export function drawGroup(transform: Transform, ...children: Markup[]): string {
  const {x = 0, y = 0, scale = 1, rotation = 0, isMirrored = false} = transform;
  const scaleX = isMirrored ? -scale : scale;
  return `<g transform="translate(${formatPoint(x, y)}) rotate(${rotation}) scale(${scaleX} ${scale})">${serializeMarkup(children)}</g>`;
}
