import type {Random} from '../random.js';
import type {SceneContext} from '../scenes/scene.js';
import {getDepthColor, mixColors, setAlpha} from './color.js';
import {
  drawFill,
  drawGradient,
  drawStroke,
  mapIndexes,
  mapRange,
  SCENE_BOTTOM,
  SCENE_LEFT,
  SCENE_RIGHT,
  traceBand,
  traceLine,
  tracePolygon,
  type Markup,
  type Point,
} from './svg.js';

/** The y of a terrain's surface at `x`. */
export type Profile = (x: number) => number;

export function createHillProfile(random: Random, baseY: number, amplitude: number): Profile {
  const wavelength = random.nextFloat(65, 110);
  const phase = random.nextFloat(0, 20);
  return x =>
    baseY +
    amplitude *
      (Math.sin(x / wavelength + phase) + 0.35 * Math.sin((x * 1.9) / wavelength + phase * 3));
}

/** The area below `points`, which run from the left edge of the scene to the right. */
function traceTerrain(points: Point[]): string {
  return tracePolygon([SCENE_LEFT, SCENE_BOTTOM], ...points, [SCENE_RIGHT, SCENE_BOTTOM]);
}

export function traceProfile(profile: Profile): string {
  return traceTerrain(mapRange(SCENE_LEFT, SCENE_RIGHT, 10, x => [x, profile(x)]));
}

export function traceRidge(random: Random, baseY: number, amplitude: number): string {
  const getPeakY = createHillProfile(random, baseY, amplitude * 0.6);
  return traceTerrain(
    mapRange(SCENE_LEFT - 40, SCENE_RIGHT + 40, 40, (x, index) => [
      x + random.nextFloat(-13, 13),
      getPeakY(x) + (index % 2 === 0 ? -1 : 1) * random.nextFloat(0, amplitude * 0.6),
    ]),
  );
}

/** Layers that darken from `topY` toward the foreground; `traceLayer` returns the one at `baseY`. */
function drawLayers(
  {palette}: SceneContext,
  topY: number,
  bottomY: number,
  traceLayer: (baseY: number) => string,
): Markup {
  const depths = [0.2, 0.42, 0.66];
  return depths.map((depth, index) =>
    drawFill(
      traceLayer(topY + ((bottomY - topY) * index) / (depths.length - 1)),
      getDepthColor(palette, depth),
    ),
  );
}

export function drawHills(context: SceneContext, topY: number, bottomY: number): Markup {
  const {random} = context;
  return drawLayers(context, topY, bottomY, baseY =>
    traceProfile(createHillProfile(random, baseY, random.nextFloat(8, 17))),
  );
}

export function drawRidges(context: SceneContext, topY: number, bottomY: number): Markup {
  return drawLayers(context, topY, bottomY, baseY => traceRidge(context.random, baseY, 24));
}

/** A foreground hill whose flat crest is at (`crestX`, `crestY`). */
export function drawKnoll(
  {palette}: SceneContext,
  crestX: number,
  crestY: number,
  height = 45,
): Markup {
  const profile: Profile = x =>
    crestY + height * (1 - Math.exp(-(Math.abs((x - crestX) / 190) ** 2.6)));
  return drawFill(traceProfile(profile), palette.shadow);
}

/** A foreground cliff that enters from the left and ends at (`edgeX`, `topY`). */
export function drawCliff({palette}: SceneContext, edgeX: number, topY: number): Markup {
  return drawFill(
    `M${SCENE_LEFT} ${topY - 14}L${edgeX - 130} ${topY}H${edgeX}l-10 14 6 16-20 18 12 24 22 16 10 26 60 22L${SCENE_RIGHT} 520V${SCENE_BOTTOM}H${SCENE_LEFT}Z`,
    palette.shadow,
  );
}

export function drawGround({palette}: SceneContext, topY: number): Markup {
  return drawFill(traceBand(topY), palette.shadow);
}

/** A level surface from `horizonY` that darkens toward the foreground. */
export function drawPlain({palette}: SceneContext, horizonY: number, farColor: string): Markup {
  return drawGradient(
    traceBand(horizonY, 500),
    farColor,
    getDepthColor(palette, 0.62),
    palette.shadow,
  );
}

export function drawWater(context: SceneContext, horizonY: number, reflectionX: number): Markup {
  const {palette, random} = context;
  const glints = mapIndexes(13, index => {
    const halfWidth = random.nextFloat(30, 72) * (1 - index / 17);
    const x = reflectionX + random.nextFloat(-14, 14);
    const y = horizonY + 5 + index * (6 + index * 0.3);
    return traceLine([x - halfWidth, y], [x + halfWidth, y]);
  });
  const ripples = mapIndexes(26, () => {
    const [x, y] = [random.nextFloat(SCENE_LEFT, SCENE_RIGHT), random.nextFloat(horizonY + 6, 450)];
    return traceLine([x, y], [x + random.nextFloat(14, 50), y]);
  });
  return [
    drawPlain(context, horizonY, mixColors(palette.sky, palette.horizon, 0.45)),
    drawStroke(ripples, setAlpha(palette.horizon, 0.3), 1.5),
    drawStroke(glints, setAlpha(palette.light, 0.7), 2.4),
  ];
}

export function traceWaves(random: Random, baseY: number, wavelength: number): string {
  const phase = random.nextFloat(0, wavelength);
  const crests = `q${wavelength * 0.6} ${wavelength * 0.36} ${wavelength} 0`.repeat(
    Math.ceil(900 / wavelength) + 1,
  );
  return `M${SCENE_LEFT - phase} ${SCENE_BOTTOM}V${baseY}${crests}V${SCENE_BOTTOM}Z`;
}

/** A road or river that winds from (`x`, `topY`) and widens toward the foreground. */
export function traceWindingPath(x: number, topY: number): string {
  return `M${x - 3} ${topY}c-70 18 70 30 10 58s-130 40-130 110h190c-30-60 30-70 0-112s-110-36-64-56Z`;
}
