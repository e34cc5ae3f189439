import {drawDistantCity, drawGarland} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, selectOutfit, type Pose} from '../drawing/figures.js';
import {drawPottedPlant} from '../drawing/plants.js';
import {drawHalo, drawSky, drawSkyGradient, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  mapIndexes,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  traceEllipse,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawHills} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

/** A wall, with a window at |x| < `halfWidth` and 70 < y < 300 that shows the sky. */
function drawWindowWall(context: SceneContext, halfWidth: number, paneCount: number): Markup {
  const {palette, random} = context;
  const opening =
    random.nextBoolean() && halfWidth < 130
      ? traceArch(0, 300, halfWidth * 2, 245)
      : traceRect(-halfWidth, 70, halfWidth * 2, 230);
  const mullions = mapIndexes(
    paneCount - 1,
    index => `M${-halfWidth + ((index + 1) * 2 * halfWidth) / paneCount} 50v250`,
  );
  return [
    drawSky(context, 290),
    drawSun(
      context,
      random.nextFloat(-60, 60),
      random.nextFloat(130, 210),
      random.nextFloat(26, 44),
    ),
    halfWidth > 150 || random.nextBoolean()
      ? drawDistantCity(context, 195)
      : drawHills(context, 240, 290),
    drawStroke([...mullions, 'M-400 165h800'], getDepthColor(palette, 0.8), 4),
    drawGradient(
      `M-400 0V600H400V0Z${opening}`,
      getDepthColor(palette, 0.62),
      getDepthColor(palette, 0.42),
      getDepthColor(palette, 0.6),
    ),
    drawStroke(opening, getDepthColor(palette, 0.8), 8),
  ];
}

function drawLivingRoom(context: SceneContext): Markup {
  const {palette, random, figureGroup} = context;
  const sitterXs = {single: [20], couple: [-17, 17], family: [-50, 0, 48], friends: [-58, 0, 58]}[
    figureGroup
  ];
  const sitters = sitterXs.map(x => {
    const headY = figureGroup === 'family' && x === 0 ? 302 : random.nextFloat(268, 280);
    return traceEllipse(x, headY, 14, 16) + traceEllipse(x, headY + 52, 29, 39);
  });
  return [
    drawWindowWall(context, random.nextInteger(95, 125), random.nextInteger(2, 3)),
    random.nextBoolean(0.4) ? drawGarland(context, 14) : '',
    drawFill(
      [traceRect(-330, 120, 80, 100), traceRect(250, 140, 96, 70)],
      getDepthColor(palette, 0.2),
    ),
    drawHalo(-158, 205, 36, palette.light),
    drawStroke('M-158 220V412', palette.shadow, 4),
    drawFill('M-176 180h36l14 48h-64Z', palette.light),
    drawFill(sitters, palette.shadow),
    drawStroke('M-112 355v36h224v-36', mixColors(palette.accent, palette.shadow, 0.35), 30),
    drawFill('M-106 400v-58q0-18 18-18H88q18 0 18 18v58Z', palette.accent),
    drawStroke('M-35 328v68M35 328v68', setAlpha(palette.shadow, 0.2), 2),
    drawGround(context, 408),
    drawPottedPlant(context, [165, 410], 1.05),
  ];
}

function drawKitchen(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const utensils = [
    `M-3 0h6v56h-6Z${traceCircle(0, 84, 32)}`,
    'M-2 0h4v66h10l3 38h-30l3-38h10Z',
    `M-2 0h4v84h-4Z${traceEllipse(0, 96, 12, 17)}`,
    'M-4 0h8v38h12q2 50-20 72Z',
  ];
  const firstIndex = random.nextInteger(0, 3);
  const dishX = random.nextFloat(-25, 20);
  const isBakery = hasTerm('baking bakery baker cake pastry dessert chocolate');
  const hangingUtensils = mapRange(-350, 360, 70, (x, index) =>
    drawGroup(
      {x, y: 58},
      drawFill(utensils[(firstIndex + index) % utensils.length], getDepthColor(palette, 0.85)),
    ),
  );
  const pot = [
    drawStroke(
      [-34, 0, 34].map(x => `M${x} -128q-16-18 0-36t0-36`),
      setAlpha(palette.light, 0.85),
      7,
    ),
    drawStroke('M-72-74h-20v16h20M72-74h20v16H72', palette.shadow, 6),
    drawFill('M-74-88H74v66Q74 0 52 0H-52Q-74 0-74-22Z', palette.accent),
    drawFill(['M-80-86q0-20 80-22 80 2 80 22Z', traceCircle(0, -112, 9)], palette.shadow),
    drawStroke('M-56-70v40', setAlpha(palette.light, 0.6), 6),
  ];
  const noodleBowl = [
    drawStroke('M-20-84L86-190M-4-84L102-176', palette.shadow, 5),
    drawStroke(
      [20, 32, 44].map(radius => `M${-22 - radius} -80a${radius} ${radius} 0 0 1 ${radius * 2} 0`),
      palette.light,
      7,
    ),
    drawFill('M-96-82H96Q92-22 36-10V0h-72v-10Q-92-22-96-82Z', palette.accent),
    drawStroke('M-86-64H86', palette.light, 4),
  ];
  const cake = [
    [
      [84, 0],
      [60, -52],
      [36, -104],
    ].map(([radius, y]) => [
      drawFill(traceRect(-radius, y - 58, radius * 2, 52), palette.accent),
      drawFill(
        [
          traceRect(-radius, y - 60, radius * 2, 14),
          ...mapRange(12 - radius, radius, 24, x => traceCircle(x, y - 46, 12)),
        ],
        palette.light,
      ),
    ]),
    drawFill([traceRect(-100, -8, 200, 8), traceCircle(0, -173, 10)], palette.shadow),
  ];
  return [
    drawSkyGradient(context, 400),
    drawStroke(
      [
        ...mapRange(-400, 400, 40, x => `M${x} 0v390`),
        ...mapRange(30, 390, 40, y => `M-400 ${y}h800`),
      ],
      setAlpha(palette.light, 0.18),
      1.5,
    ),
    drawHalo(dishX, 310, 80, palette.light),
    drawStroke('M-400 58h800', palette.shadow, 5),
    hangingUtensils,
    drawGroup(
      {x: dishX, y: 390, scale: random.nextFloat(0.92, 1.1)},
      isBakery ? cake : random.pickItem([pot, noodleBowl]),
    ),
    drawFill(
      [-250, -150].map(x => `M${x - 18} 390v-72q0-14 12-22v-34h12v34q12 8 12 22v72Z`),
      getDepthColor(palette, 0.7),
    ),
    drawPottedPlant(context, [152, 390], 0.8),
    drawFill(traceBand(390, 404), palette.midtone),
    drawGround(context, 403),
  ];
}

function drawOffice(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(30, 80);
  const desk = drawGroup(
    {x: -85, y: 405},
    drawFill(
      'M-95-70H70v9h-8V0h-6v-61h-90V0h-54v-61h-7ZM-44-132h72v48H-4v14h-8v-14h-32Z',
      palette.shadow,
    ),
    drawFill(traceRect(-39, -127, 62, 38), palette.light),
    drawStroke('M-32-98l14-12 10 7 22-17', palette.accent, 3),
    drawFill(traceRect(42, -85, 13, 15), palette.accent),
  );
  const lamps = [-260, -90, 90, 260].map(lampX => [
    drawStroke(`M${lampX} 0v34`, palette.shadow, 2),
    drawFill(traceCircle(lampX, 54, 8), palette.light),
    drawFill(`M${lampX - 24} 54a24 22 0 0 1 48 0Z`, palette.accent),
  ]);
  return [
    drawWindowWall(context, random.pickItem([170, 360]), 5),
    lamps,
    drawGradient(
      'M-170 306h340l120 100h-580Z',
      setAlpha(palette.horizon, 0.55),
      setAlpha(palette.horizon, 0.15),
    ),
    desk,
    drawGround(context, 404),
    drawFigure([x, 405], 185, palette.shadow, {
      pose: random.pickItem<Pose>(['heroic', 'standing', 'walking']),
      outfit: selectOutfit(context),
    }),
    drawPottedPlant(context, [172, 405], 0.9),
  ];
}

export const INTERIORS_SCENES: Record<string, Scene> = {
  livingRoom: {
    draw: drawLivingRoom,
    subjects: 'sitcom',
    themes:
      'family roommate marriage friendship dysfunctional_family divorce stoner slice_of couple dialogue_driven',
    affinities: ['Comedy', 'Drama', 'Reality', 'funny', 'cozy'],
  },
  kitchen: {
    draw: drawKitchen,
    subjects: 'food chef cooking restaurant kitchen baking bakery culinary cuisine baker',
    themes: 'cook recipe cafe diner dinner chocolate',
    affinities: [],
  },
  office: {
    draw: drawOffice,
    subjects: 'workplace office startup corporate ceo',
    themes:
      'boss company journalism money career employee entrepreneur executive newspaper business sitcom',
    affinities: ['Comedy', 'Drama'],
  },
};
