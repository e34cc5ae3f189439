import {getDepthColor, isNightPalette, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup} from '../drawing/figures.js';
import {
  drawHalo,
  drawSkyGradient,
  drawStars,
  drawSun,
  scatterPoints,
  traceSparkle,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawKnoll, drawPlain, drawRidges} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawPlanet(context: SceneContext): Markup {
  const {palette, random} = context;
  const radius = random.nextInteger(72, 112);
  const hasRings = random.nextBoolean(0.65);
  const drawRing = (sweep: number): Markup =>
    hasRings
      ? [
          [1.55, 11],
          [1.8, 3],
        ].map(([ratio, width]) =>
          drawStroke(
            `M${-radius * ratio} 0A${radius * ratio} ${radius * ratio * 0.24} 0 0 ${sweep} ${radius * ratio} 0`,
            palette.light,
            width,
          ),
        )
      : '';
  const craters = mapIndexes(7, index =>
    traceCircle(
      ...getPolarPoint(0, 0, radius * (0.2 + index * 0.095), index * 137),
      random.nextFloat(5, radius * 0.16),
    ),
  );
  const x = random.nextFloat(-90, 90);
  return [
    drawSkyGradient(context, 440),
    drawStars(context, 380),
    drawGroup(
      {
        x: random.nextFloat(-35, 35),
        y: random.nextFloat(165, 205),
        rotation: random.nextFloat(-32, -8),
      },
      drawHalo(0, 0, radius, palette.horizon),
      drawRing(1),
      drawGradient(
        traceCircle(0, 0, radius),
        palette.light,
        palette.accent,
        mixColors(palette.accent, palette.midtone, 0.6),
      ),
      hasRings ? '' : drawFill(craters, setAlpha(palette.midtone, 0.22)),
      drawFill(
        `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius * 0.5} ${radius} 0 0 0 0 ${-radius}Z`,
        setAlpha(palette.shadow, 0.3),
      ),
      drawRing(0),
    ),
    drawFill(
      [traceCircle(-148, random.nextFloat(50, 100), 13), traceCircle(290, 130, 22)],
      palette.horizon,
    ),
    drawRidges(context, 385, 440),
    drawKnoll(context, x, 412, 30),
    drawFigure([x, 412], 66, palette.shadow, {outfit: 'astronaut', pose: 'walking'}),
  ];
}

function drawStarship(
  {palette}: SceneContext,
  outline: string,
  [x, y]: Point,
  scale: number,
  rotation: number,
): Markup {
  return drawGroup(
    {x, y, scale, rotation},
    drawGradient('M-9 50H9l-4 330H-5Z', palette.accent, setAlpha(palette.accent, 0)),
    drawFill(outline, palette.light),
    drawGroup({isMirrored: true}, drawFill(outline, getDepthColor(palette, 0.25))),
    drawFill(traceEllipse(0, -16, 5, 15), palette.shadow),
  );
}

function drawStarfleet(context: SceneContext): Markup {
  const {palette, random} = context;
  const halfOutline = random.pickItem([
    'M0-84q14 30 15 76l43 44v26L16 44 10 54H0Z',
    'M0-70l12 30 2 44h22l6-44 10 92-16-14H14l-4 16H0Z',
    'M0-72l16 24 4 42 18 10 4-26 10 30v48l-18-16H16l-6 14H0Z',
  ]);
  const rotation = random.nextFloat(15, 55);
  const streaks = scatterPoints(random, 40, 0, 450).map(point =>
    traceLine(point, getPolarPoint(...point, random.nextFloat(15, 70), rotation + 90)),
  );
  const planetX = random.nextFloat(-160, 160);
  return [
    drawSkyGradient(context, 520),
    drawStroke(streaks, setAlpha(palette.light, 0.45), 1.2),
    [290, 268].map(radius =>
      drawFill(traceCircle(planetX, 570, radius), setAlpha(palette.horizon, 0.3)),
    ),
    drawGradient(
      traceCircle(planetX, 570, 250),
      palette.horizon,
      palette.shadow,
      palette.shadow,
      palette.shadow,
    ),
    [-300, -125, 130, 290].map(x =>
      drawStarship(
        context,
        halfOutline,
        [x, 185 + x / 4 + random.nextFloat(-70, 70)],
        random.nextFloat(0.3, 0.5),
        rotation,
      ),
    ),
    drawStarship(context, halfOutline, [random.nextFloat(-10, 25), 190], 1.3, rotation),
  ];
}

function drawSpacewalk(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y] = [random.nextFloat(-40, 40), random.nextFloat(175, 205)];
  const planetX = random.nextFloat(-190, 190);
  const suitColor = palette.light;
  const astronaut = drawGroup(
    {x, y, rotation: random.nextFloat(-40, 40), scale: random.nextFloat(1, 1.25)},
    drawStroke('M-26-42h52v50h-52Z', getDepthColor(palette, 0.25), 12),
    drawStroke(
      'M-18-30l-28 14-16-16M18-30l26-12 8-24M-11 14l-12 34 8 30M11 14l22 26-4 32',
      suitColor,
      19,
    ),
    drawFill(['M-23-42h46l-2 62h-42Z', traceCircle(0, -58, 25)], suitColor),
    drawFill(traceEllipse(3, -58, 18, 14), palette.shadow),
    drawFill([traceRect(-11, -22, 22, 15), traceCircle(10, -62, 3.5)], palette.accent),
  );
  return [
    drawGradient(traceBand(0), palette.shadow, palette.zenith, palette.sky),
    drawStars(context, 400),
    [470, 435, 412].map(radius =>
      drawFill(traceCircle(planetX, 730, radius), setAlpha(palette.horizon, 0.2)),
    ),
    drawSun(context, planetX * 0.6, 335, 26),
    drawGradient(
      traceCircle(planetX, 730, 400),
      palette.horizon,
      palette.shadow,
      palette.shadow,
      palette.shadow,
      palette.shadow,
    ),
    drawStroke(
      `M${x} ${y}C-150 330-260 240-170 160S-300 40-420 120`,
      setAlpha(palette.light, 0.7),
      2.5,
    ),
    astronaut,
  ];
}

function drawEclipse(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [
    random.nextFloat(-30, 30),
    random.nextFloat(150, 180),
    random.nextFloat(70, 100),
  ];
  const spires = [-350, -270, -175, -120, 130, 185, 280, 360].map(spireX => {
    const tip: Point = [spireX * random.nextFloat(0.8, 1.05), random.nextFloat(170, 320)];
    return [
      drawFill(
        tracePolygon([spireX - 34, 440], tip, [spireX + 34, 440]),
        getDepthColor(palette, 0.75),
      ),
      drawFill(
        tracePolygon([spireX, 440], tip, [spireX - Math.sign(spireX) * 34, 440]),
        getDepthColor(palette, 0.45),
      ),
    ];
  });
  return [
    drawSkyGradient(context, 380),
    drawStars(context, 300),
    drawHalo(x, y, radius, palette.accent),
    drawFill(traceCircle(x, y, radius + 6), palette.light),
    drawFill(traceCircle(x - 3, y + 2, radius), palette.shadow),
    drawFill(traceSparkle(...getPolarPoint(x, y, radius + 2, -40), 46), palette.light),
    drawPlain(context, 375, palette.horizon),
    spires,
    drawKnoll(context, x, 410, 25),
    drawFigureGroup(context, [x, 410], 78),
  ];
}

export const SPACE_SCENES: Record<string, Scene> = {
  planet: {
    draw: drawPlanet,
    subjects: 'space planet galaxy interstellar spaceship starship galactic cosmos',
    themes: 'alien universe astronaut future science',
    affinities: ['Science Fiction'],
    acceptsPalette: isNightPalette,
  },
  starfleet: {
    draw: drawStarfleet,
    subjects: 'space spaceship starship galactic galaxy',
    themes: 'alien fleet interstellar',
    affinities: ['Science Fiction'],
    acceptsPalette: isNightPalette,
  },
  spacewalk: {
    draw: drawSpacewalk,
    subjects: 'space astronaut orbit nasa',
    themes: 'spacecraft universe',
    affinities: ['Science Fiction'],
    acceptsPalette: isNightPalette,
  },
  eclipse: {
    draw: drawEclipse,
    subjects: 'space alien eclipse',
    themes: 'planet dystopia prophecy apocalypse cosmic supernatural demon',
    affinities: ['Science Fiction', 'Fantasy', 'mind-bending'],
    acceptsPalette: isNightPalette,
  },
};
