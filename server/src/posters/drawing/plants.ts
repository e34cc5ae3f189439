import type {Random} from '../random.js';
import type {SceneContext} from '../scenes/scene.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  SCENE_LEFT,
  SCENE_RIGHT,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from './svg.js';
import {traceProfile, type Profile} from './terrain.js';

/** The right half of a pine's outline, as fractions of its height. */
const PINE_OUTLINE: Point[] = [
  [0.09, 0.76],
  [0.045, 0.77],
  [0.15, 0.54],
  [0.08, 0.56],
  [0.2, 0.32],
  [0.11, 0.34],
  [0.25, 0.1],
  [0.025, 0.12],
  [0.025, -0.1],
];

export function tracePine(x: number, baseY: number, height: number): string {
  const getSide = (sign: number): Point[] =>
    PINE_OUTLINE.map(([offset, rise]) => [x + sign * offset * height, baseY - rise * height]);
  return tracePolygon([x, baseY - height], ...getSide(1), ...getSide(-1).reverse());
}

/** A hill covered with pines, which shrink toward x = 0 by `valleyDepth`, from 0 to 1. */
export function drawPineRow(
  random: Random,
  profile: Profile,
  height: number,
  color: string,
  valleyDepth = 0,
): Markup {
  const pines = mapRange(SCENE_LEFT, SCENE_RIGHT, height * 0.36, slotX => {
    const x = slotX + random.nextFloat(-0.1, 0.1) * height;
    const scale = random.nextFloat(0.7, 1.15) * (1 - valleyDepth * Math.exp(-((x / 130) ** 2)));
    return tracePine(x, profile(x) + height * 0.1, height * scale);
  });
  return drawFill([traceProfile(profile), ...pines], color);
}

export function traceRoundTree(random: Random, x: number, baseY: number, height: number): string {
  const crownY = baseY - height * 0.64;
  const clusters = mapIndexes(8, index => {
    const [clusterX, clusterY] = getPolarPoint(
      x,
      crownY,
      height * 0.23,
      index * 45 + random.nextFloat(0, 20),
    );
    return traceCircle(clusterX, clusterY, height * random.nextFloat(0.11, 0.16));
  });
  const trunk = traceRect(x - height * 0.03, crownY, height * 0.06, height * 0.7);
  return trunk + traceCircle(x, crownY, height * 0.24) + clusters.join('');
}

interface Branches {
  markup: Markup;
  tips: Point[];
}

export function createBranches(
  random: Random,
  base: Point,
  height: number,
  color: string,
): Branches {
  const levelCount = 6;
  const segmentsByLevel: string[][] = mapIndexes(levelCount, () => []);
  const tips: Point[] = [];
  const addBranch = (start: Point, degrees: number, level: number): void => {
    const end = getPolarPoint(
      ...start,
      height * 0.3 * 0.74 ** level * random.nextFloat(0.8, 1.15),
      degrees,
    );
    segmentsByLevel[level].push(traceLine(start, end));
    if (level === levelCount - 1) {
      tips.push(end);
      return;
    }
    addBranch(end, degrees - random.nextFloat(14, 40), level + 1);
    addBranch(end, degrees + random.nextFloat(14, 40), level + 1);
  };
  addBranch(base, -90 + random.nextFloat(-5, 5), 0);
  const markup = segmentsByLevel.map((segments, level) =>
    drawStroke(segments, color, height * 0.062 * 0.63 ** level),
  );
  return {markup, tips};
}

export function drawBareTree(random: Random, base: Point, height: number, color: string): Markup {
  return createBranches(random, base, height, color).markup;
}

const PALM_FROND = 'M0 0Q26-22 56 8l-9-4-1 5-7-8-2 6-7-8-3 6-6-7-4 5Q8-1 0 2Z';

export function drawPalm(random: Random, [x, y]: Point, height: number, color: string): Markup {
  const lean = random.nextFloat(8, 30);
  const fronds = [false, true].map(isMirrored =>
    [-52, -14, 26].map(degrees => {
      const rotation = (degrees + random.nextFloat(-8, 8)) * (isMirrored ? -1 : 1);
      return drawGroup({x: lean, y: -130, rotation, isMirrored}, drawFill(PALM_FROND, color));
    }),
  );
  const trunk = drawFill(`M-5 6Q-4-70 ${lean - 2}-131h4Q3-70 6 6Z`, color);
  return drawGroup({x, y, scale: height / 150, isMirrored: x > 0}, trunk, fronds);
}

export function drawCactus([x, y]: Point, height: number, color: string): Markup {
  return drawGroup(
    {x, y, scale: height / 100},
    drawStroke('M0 10V-94', color, 14),
    drawStroke('M0-36h-10q-12 0-12-12v-22M0-50h10q12 0 12-12v-20', color, 10),
  );
}

/** Grass, reeds or kelp along a profile. */
export function traceBlades(
  random: Random,
  profile: Profile,
  spacing: number,
  height: number,
): string[] {
  return mapRange(SCENE_LEFT, SCENE_RIGHT, spacing, slotX => {
    const x = Math.round(slotX + random.nextFloat(0, spacing));
    const bladeHeight = Math.round(height * random.nextFloat(0.4, 1));
    const bend = Math.round(bladeHeight * random.nextFloat(-0.35, 0.35));
    return `M${x} ${Math.round(profile(x)) + 3}q0 ${-bladeHeight / 2} ${bend} ${-bladeHeight}Q${x + 4} ${Math.round(profile(x) - bladeHeight / 2)} ${x + 4} ${Math.round(profile(x)) + 3}Z`;
  });
}

export function drawPottedPlant({palette}: SceneContext, [x, y]: Point, scale: number): Markup {
  const leaves = [-50, -25, 0, 25, 50].map(rotation =>
    drawGroup({y: -34, rotation}, drawFill('M0 0Q-20-56 0-92 20-56 0 0Z', palette.shadow)),
  );
  return drawGroup({x, y, scale}, leaves, drawFill('M-22-38h44L15 0h-30Z', palette.accent));
}
