import type {Random} from '../random.js';
import type {SceneContext} from '../scenes/scene.js';
import {FLAME_COLOR, getDepthColor, isNightPalette, mixColors, setAlpha} from './color.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  SCENE_LEFT,
  SCENE_RIGHT,
  traceBand,
  traceCircle,
  traceLine,
  tracePolygon,
  type Markup,
  type Point,
} from './svg.js';

export function scatterPoints(
  random: Random,
  count: number,
  topY: number,
  bottomY: number,
): Point[] {
  return mapIndexes(count, () => [
    random.nextFloat(SCENE_LEFT, SCENE_RIGHT),
    random.nextFloat(topY, bottomY),
  ]);
}

export function traceSparkle(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;
}

export function drawStars({palette, random}: SceneContext, bottomY: number): Markup {
  const dots = scatterPoints(random, 70, 0, bottomY).map(([x, y]) =>
    traceCircle(x, y, random.nextFloat(0.6, 1.5)),
  );
  const sparkles = scatterPoints(random, 7, 15, bottomY * 0.8).map(([x, y]) =>
    traceSparkle(x, y, random.nextFloat(4, 8)),
  );
  return drawFill([...dots, ...sparkles], setAlpha(palette.light, 0.75));
}

const PUFFY_CLOUD =
  'M-70 0a15 15 0 0 1 20-14a23 23 0 0 1 32-15a28 28 0 0 1 53 9a19 19 0 0 1 26 11q11 1 11 9Z';
const STREAKED_CLOUD =
  'M-80 0a5 5 0 0 1 0-10h42a4 4 0 0 0 0-8h-8a5 5 0 0 1 0-10h76a5 5 0 0 1 0 10h-8a4 4 0 0 0 0 8h62a5 5 0 0 1 0 10Z';

function drawClouds({palette, random}: SceneContext, topY: number, bottomY: number): Markup {
  const shape = random.pickItem([PUFFY_CLOUD, STREAKED_CLOUD]);
  const color = setAlpha(mixColors(palette.horizon, palette.light, 0.6), 0.42);
  return mapIndexes(4, index => {
    const x = -330 + index * 220 + random.nextFloat(-45, 45);
    const y = random.nextFloat(topY, bottomY);
    return drawGroup(
      {x, y, scale: random.nextFloat(0.6, 1.15), isMirrored: random.nextBoolean()},
      drawFill(shape, color),
    );
  });
}

export function drawSkyGradient({palette}: SceneContext, horizonY: number): Markup {
  return [
    drawFill(traceBand(horizonY - 2), palette.horizon),
    drawGradient(traceBand(0, horizonY), palette.zenith, palette.sky, palette.horizon),
  ];
}

/** The gradient, with stars at night and clouds by day. */
export function drawSky(context: SceneContext, horizonY: number): Markup {
  return [
    drawSkyGradient(context, horizonY),
    isNightPalette(context.palette)
      ? drawStars(context, horizonY * 0.7)
      : drawClouds(context, 55, horizonY * 0.6),
  ];
}

/** Rings instead of stacked discs: blending costs per pixel, and rings blend each pixel once. */
export function drawHalo(x: number, y: number, radius: number, color: string): Markup {
  // A whole radius survives coordinate rounding, which would otherwise open seams between rings.
  const wholeRadius = Math.round(radius);
  return [
    drawStroke(traceCircle(x, y, wholeRadius * 1.9), setAlpha(color, 0.1), wholeRadius * 0.4),
    drawStroke(traceCircle(x, y, wholeRadius * 1.5), setAlpha(color, 0.19), wholeRadius * 0.4),
    drawFill(traceCircle(x, y, wholeRadius * 1.3), setAlpha(color, 0.27)),
  ];
}

export function drawRays(x: number, y: number, rayCount: number, color: string): Markup {
  const step = 360 / rayCount;
  const rays = mapIndexes(rayCount, index =>
    tracePolygon(
      [x, y],
      getPolarPoint(x, y, 800, index * step),
      getPolarPoint(x, y, 800, (index + 0.5) * step),
    ),
  );
  return drawFill(rays, color);
}

function drawDisc({palette, random}: SceneContext, x: number, y: number, radius: number): Markup {
  const disc = traceCircle(x, y, radius);
  switch (random.pickItem(['pale', 'tinted', 'ringed', 'marked'] as const)) {
    case 'pale':
      return drawGradient(disc, palette.light, mixColors(palette.light, palette.horizon, 0.3));
    case 'tinted':
      return drawGradient(
        disc,
        mixColors(isNightPalette(palette) ? palette.accent : FLAME_COLOR, palette.light, 0.3),
        palette.light,
      );
    case 'ringed':
      return [1, 0.8, 0.6].map((ratio, index) =>
        drawFill(
          traceCircle(x, y, radius * ratio),
          mixColors(palette.horizon, palette.light, 0.4 + index * 0.3),
        ),
      );
    case 'marked': {
      const craters = mapIndexes(6, index =>
        traceCircle(
          ...getPolarPoint(x, y, radius * (0.3 + index * 0.09), index * 137),
          radius * random.nextFloat(0.07, 0.18),
        ),
      );
      const markings = isNightPalette(palette)
        ? drawFill(craters, setAlpha(palette.sky, 0.14))
        : '';
      return [drawFill(disc, palette.light), markings];
    }
  }
}

export function drawSun(context: SceneContext, x: number, y: number, radius: number): Markup {
  const {palette, random} = context;
  const hasRays = !isNightPalette(palette) && random.nextBoolean(0.3);
  return [
    hasRays
      ? drawRays(x, y, random.nextInteger(12, 20), setAlpha(palette.light, 0.13))
      : drawHalo(x, y, radius, palette.light),
    drawDisc(context, x, y, radius),
  ];
}

/** A small sun or crescent moon in an upper corner, clear of a central subject. */
export function drawHighSun(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [
    random.nextFloat(75, 135),
    random.nextFloat(75, 125),
    random.nextFloat(26, 42),
  ];
  if (!isNightPalette(context.palette) || random.nextBoolean(0.4)) {
    return drawSun(context, x, y, radius);
  }
  const crescent = drawFill('M0-10A10 10 0 1 0 9.5 3A8.2 8.2 0 0 1 0-10Z', palette.light);
  return [drawHalo(x, y, radius, palette.horizon), drawGroup({x, y, scale: radius / 10}, crescent)];
}

/** A sky with either a large sun behind the subject at `focus`, or a small high one. */
export function drawSunlitSky(context: SceneContext, horizonY: number, [x, y]: Point): Markup {
  const {random} = context;
  return [
    drawSky(context, horizonY),
    random.nextBoolean(0.6)
      ? drawSun(context, x, y, random.nextFloat(70, 118))
      : drawHighSun(context),
  ];
}

export function drawBirds({palette, random}: SceneContext, x: number, y: number): Markup {
  const bird = drawFill('M0 2Q-5-4-13-2Q-5-8 0-2Q5-9 13-5Q5-4 0 2Z', palette.shadow);
  return mapIndexes(random.nextInteger(2, 5), index =>
    drawGroup(
      {
        x: x + index * 21,
        y: y + random.nextFloat(-24, 24),
        scale: random.nextFloat(0.5, 1),
        rotation: random.nextFloat(-20, 20),
      },
      bird,
    ),
  );
}

export function drawRain({palette, random}: SceneContext): Markup {
  const slant = random.nextFloat(3, 9);
  const streaks = scatterPoints(random, 130, -10, 440).map(([x, y]) =>
    traceLine([x, y], [x - slant, y + 26]),
  );
  return drawStroke(streaks, setAlpha(palette.light, 0.28), 1);
}

/** Snowflakes, fireflies, embers or bubbles. */
export function drawParticles(random: Random, count: number, topY: number, color: string): Markup {
  const dots = scatterPoints(random, count, topY, 450).map(([x, y]) =>
    traceCircle(x, y, random.nextFloat(1, 2.8)),
  );
  return drawFill(dots, color);
}

export function drawConfetti({palette, random}: SceneContext): Markup {
  return [palette.light, palette.accent, palette.horizon].map(color => {
    const strips = scatterPoints(random, 22, 0, 380).map(([x, y]) =>
      traceLine([x, y], getPolarPoint(x, y, 5, random.nextFloat(0, 180))),
    );
    return drawStroke(strips, color, 3);
  });
}

/** A cone of light from `source` to a segment of `width` centred on `target`. */
export function drawBeam(source: Point, [x, y]: Point, width: number, color: string): Markup {
  const colors = [setAlpha(color, 0.5), setAlpha(color, 0.1)];
  const cone = tracePolygon(source, [x - width / 2, y], [x + width / 2, y]);
  return drawGradient(cone, ...(source[1] < y ? colors : colors.reverse()));
}

export function drawCloudBank({palette, random}: SceneContext, topY: number): Markup {
  return [0, 0.25, 0.55].map((depth, index) => {
    const y = topY + index * 38;
    const puffs = mapRange(SCENE_LEFT, SCENE_RIGHT, 46, x =>
      traceCircle(
        x,
        y + random.nextFloat(0, 26) - Math.min(40, Math.abs(x) / 5),
        random.nextFloat(28, 48),
      ),
    );
    return drawFill(
      [...puffs, traceBand(y - 10)],
      depth === 0 ? mixColors(palette.light, palette.horizon, 0.4) : getDepthColor(palette, depth),
    );
  });
}
