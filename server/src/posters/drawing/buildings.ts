import type {Random} from '../random.js';
import type {SceneContext} from '../scenes/scene.js';
import {getDepthColor, mixColors, setAlpha} from './color.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  mapIndexes,
  mapRange,
  SCENE_BOTTOM,
  SCENE_LEFT,
  SCENE_RIGHT,
  traceArch,
  traceCircle,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from './svg.js';

/** Splits the scene's width into adjacent lots and calls `createItem` for each. */
export function mapLots<Item>(
  random: Random,
  minWidth: number,
  maxWidth: number,
  createItem: (x: number, width: number) => Item,
): Item[] {
  const items: Item[] = [];
  for (let x = SCENE_LEFT - random.nextInteger(0, minWidth); x < SCENE_RIGHT;) {
    const width = random.nextInteger(minWidth, maxWidth);
    items.push(createItem(x, width));
    x += width;
  }
  return items;
}

function traceTower(random: Random, x: number, topY: number, width: number): string {
  const centerX = x + width / 2;
  const setback = traceRect(x + width * 0.2, topY - 12, width * 0.6, 13);
  const roof = random.pickItem([
    '',
    '',
    setback,
    setback +
      tracePolygon([centerX - 5, topY - 11], [centerX, topY - 52], [centerX + 5, topY - 11]),
    tracePolygon([x, topY + 1], [x + width, topY - 16], [x + width, topY + 1]),
    traceRect(x + 8, topY - 22, 1.6, 23) + traceRect(x + 14, topY - 7, 12, 8),
  ]);
  return traceRect(x, topY, width + 0.5, SCENE_BOTTOM - topY) + roof;
}

/** One row of towers with roofs between `topY` and `topY + heightRange`. */
export function drawTowerRow(
  {palette, random}: SceneContext,
  topY: number,
  heightRange: number,
  depth: number,
): Markup {
  const windows: string[] = [];
  const towers = mapLots(random, 28 + depth * 16, 44 + depth * 26, (x, width) => {
    const roofY = topY + random.nextFloat(0, heightRange);
    const litProbability = depth < 0.4 ? 0 : random.nextFloat(0.1, 0.5);
    mapRange(roofY + 10, Math.min(roofY + 95, 440), 14, y =>
      mapRange(x + 7, x + width - 10, 10, windowX => {
        if (random.nextBoolean(litProbability)) {
          windows.push(traceRect(windowX, y, 4, 6.5));
        }
      }),
    );
    return traceTower(random, x, roofY, width);
  });
  return [
    drawFill(towers, getDepthColor(palette, depth)),
    drawFill(windows, setAlpha(palette.light, depth * 0.9)),
  ];
}

/** Two hazy rows of towers behind a subject. */
export function drawDistantCity(context: SceneContext, topY: number): Markup {
  return [drawTowerRow(context, topY, 80, 0.22), drawTowerRow(context, topY + 55, 70, 0.48)];
}

/** A turret with a conical roof. */
export function traceTurret(x: number, baseY: number, width: number, height: number): string {
  const topY = baseY - height;
  return (
    traceRect(x - width / 2, topY, width, height + 30) +
    tracePolygon(
      [x - width * 0.68, topY + 1],
      [x - width * 0.22, topY - width * 0.7],
      [x, topY - width * 1.6],
      [x + width * 0.22, topY - width * 0.7],
      [x + width * 0.68, topY + 1],
    )
  );
}

export function traceArchRow(
  centerX: number,
  baseY: number,
  count: number,
  spacing: number,
  height: number,
): string[] {
  return mapIndexes(count, index =>
    traceArch(centerX + (index - (count - 1) / 2) * spacing, baseY, spacing * 0.45, height),
  );
}

/** A gabled house, 120 units wide at `scale` 1, with lit windows. */
export function drawHouse(
  {palette, random}: SceneContext,
  [x, y]: Point,
  scale: number,
  wallColor: string,
  roofColor = palette.shadow,
): Markup {
  const wallHeight = random.pickItem([52, 86]);
  const rowYs = wallHeight > 60 ? [-38, -74] : [-38];
  const windows = rowYs.flatMap(rowY => [-42, 22].map(windowX => traceRect(windowX, rowY, 20, 20)));
  const mullions = rowYs.flatMap(rowY =>
    [-32, 32].map(windowX => `M${windowX} ${rowY}v20m-10-10h20`),
  );
  const hasFrontGable = random.nextBoolean();
  const roof = hasFrontGable
    ? [
        drawFill(`M-56 ${1 - wallHeight}l56-45 56 45Z`, wallColor),
        drawStroke(`M-65 ${4 - wallHeight}l65-52 65 52`, roofColor, 9),
        drawFill(traceCircle(0, -wallHeight - 14, 7), palette.light),
      ]
    : drawFill(`M-68 ${2 - wallHeight}l22-40h92l22 40Z`, roofColor);
  return drawGroup(
    {x, y, scale},
    drawFill(traceRect(26, -wallHeight - 52, 14, 44), mixColors(wallColor, palette.shadow, 0.6)),
    drawFill(traceRect(-56, -wallHeight, 112, wallHeight + 6), wallColor),
    roof,
    drawFill(windows, palette.light),
    drawStroke(mullions, wallColor, 2),
    drawFill(traceArch(0, 2, 20, 38), palette.accent),
  );
}

export function drawStreetLamp({palette}: SceneContext, [x, y]: Point, height: number): Markup {
  return drawGroup(
    {x, y, scale: height / 200},
    [58, 40, 26].map(radius =>
      drawFill(traceCircle(0, -180, radius), setAlpha(palette.light, 0.14)),
    ),
    drawFill('M-8-167l-4-24h24l-4 24Z', palette.light),
    drawFill(
      'M-8 4v-12l3-4v-26l2.5-4v-118l-7-7h19l-7 7v118l2.5 4v26l3 4v12ZM-15-190l13-11v-6h4v6l13 11Z',
      palette.shadow,
    ),
  );
}

/** A sagging string of lamps or pennants across the scene. */
export function drawGarland({palette, random}: SceneContext, topY: number): Markup {
  const phase = random.nextFloat(-120, 120);
  const getY = (x: number): number => topY + 44 * Math.abs(Math.cos((x + phase) / 150));
  const points = mapRange(SCENE_LEFT, SCENE_RIGHT, 25, (x): Point => [x, getY(x)]);
  const hasPennants = random.nextBoolean();
  const ornaments = points.map(([x, y]) =>
    hasPennants
      ? tracePolygon([x, y], [x + 21, getY(x + 21)], [x + 10, getY(x + 10) + 23])
      : traceCircle(x, y + 5, 4.5),
  );
  return [
    drawStroke(`M${points.join(' ')}`, palette.shadow, 1.2),
    [palette.light, palette.accent].map((color, parity) =>
      drawFill(
        ornaments.filter((_, index) => index % 2 === parity),
        color,
      ),
    ),
  ];
}
