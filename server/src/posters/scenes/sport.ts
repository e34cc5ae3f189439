import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawCrowd, drawFigure, type Pose} from '../drawing/figures.js';
import {
  drawBeam,
  drawConfetti,
  drawHalo,
  drawRays,
  drawSky,
  drawSkyGradient,
  drawStars,
  scatterPoints,
  traceSparkle,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  traceBand,
  traceCircle,
  traceEllipse,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawPlain, traceProfile} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawFloodlight({palette}: SceneContext, x: number, y: number): Markup {
  const lamps = [-9, 9].flatMap(offsetY =>
    [-24, -8, 8, 24].map(offsetX => traceCircle(x + offsetX, y + offsetY, 6)),
  );
  return [
    drawBeam([x, y], [x * 0.1, 420], 260, palette.light),
    drawHalo(x, y, 34, palette.light),
    drawFill(
      [traceRect(x - 3, y, 6, 220), traceRect(x - 35, y - 20, 70, 40)],
      getDepthColor(palette, 0.8),
    ),
    drawFill(lamps, palette.light),
  ];
}

function drawStadium(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const lightX = random.nextFloat(110, 145);
  const x = random.nextFloat(-45, 10);
  const getRimY = (rimX: number): number => 285 - rimX ** 2 / 2600;
  const spectators = scatterPoints(random, 260, 8, 62).map(([seatX, offset]) =>
    traceRect(seatX, getRimY(seatX) + offset, 3, 3),
  );
  const hoop = [
    drawStroke('M165 415V205h-20M145 165v62', palette.shadow, 6),
    drawStroke('M105 215l8 34h22l8-34M118 215l3 34m9 0l2-34', palette.light, 1.5),
    drawStroke('M103 215h42', palette.accent, 4),
  ];
  const isBasketball = hasTerm('basketball nba');
  const ball = drawFill(
    isBasketball ? traceCircle(x + 62, 200, 14) : traceCircle(x + 74, 396, 13),
    isBasketball ? palette.accent : palette.light,
  );
  const hasBall = isBasketball || hasTerm('football soccer');
  return [
    drawSky(context, 300),
    [-330, -lightX, lightX, 330].map(floodlightX =>
      drawFloodlight(context, floodlightX, 115 - Math.abs(floodlightX) / 12),
    ),
    drawFill(traceProfile(getRimY), getDepthColor(palette, 0.52)),
    drawFill(spectators, setAlpha(palette.light, 0.65)),
    drawPlain(context, 352, getDepthColor(palette, 0.05)),
    drawStroke(
      ['M-400 358h800M0 358V480', traceEllipse(0, 408, 140, 26)],
      setAlpha(palette.light, 0.7),
      2.5,
    ),
    isBasketball ? hoop : '',
    drawFigure([x, 412], 165, palette.shadow, {
      pose: hasBall && !isBasketball ? 'running' : random.pickItem<Pose>(['cheering', 'running']),
    }),
    hasBall ? ball : drawConfetti(context),
  ];
}

function drawBoxingRing(context: SceneContext): Markup {
  const {palette, random} = context;
  const drawGloves = (points: Point[]): Markup =>
    drawFill(
      points.map(point => traceCircle(...point, 6.5)),
      palette.accent,
    );
  const champion = drawFigure([0, 385], 190, palette.shadow, {
    pose: 'cheering',
    prop: drawGloves([
      [-24, -110],
      [24, -110],
    ]),
  });
  const fighters = [-1, 1].map(side =>
    drawFigure([side * 84, 385], 170, palette.shadow, {
      pose: 'lunging',
      isMirrored: side > 0,
      prop: drawGloves([
        [40, -79],
        [-6, -66],
      ]),
    }),
  );
  return [
    drawGradient(traceBand(0, 380), palette.shadow, palette.midtone, palette.sky),
    drawStars(context, 300),
    drawHalo(0, 260, 105, palette.horizon),
    [-130, 0, 130].map(x => [
      drawBeam([x, 40], [x * 0.3, 380], 240, palette.light),
      drawFill(traceEllipse(x, 42, 22, 9), palette.light),
    ]),
    drawCrowd(context, 335, getDepthColor(palette, 0.5)),
    drawGradient('M-175 360h350l90 70h-530Z', palette.light, palette.horizon),
    drawStroke(
      [275, 303, 331].map(y => `M-275 ${y + 45}l100-45h350l100 45`),
      palette.accent,
      4,
    ),
    drawStroke('M-175 264v98M175 264v98M-275 305v125M275 305v125', palette.shadow, 11),
    random.nextBoolean() ? champion : fighters,
    drawCrowd(context, 425, palette.shadow),
  ];
}

function drawTrophy(context: SceneContext): Markup {
  const {palette, random} = context;
  const metalColor = mixColors(palette.light, palette.accent, 0.35);
  return [
    drawSkyGradient(context, 430),
    drawRays(0, 220, random.nextInteger(12, 22), setAlpha(palette.light, 0.16)),
    drawConfetti(context),
    drawFill(traceCircle(0, 215, 135), getDepthColor(palette, 0.6)),
    drawGroup(
      {y: 350, scale: random.nextFloat(0.95, 1.1)},
      drawStroke('M-58-196h-36q-4 66 54 80M58-196h36q4 66-54 80', palette.accent, 10),
      drawGradient(
        'M-68-216H68Q70-110 12-88v36q4 18 30 24h-84q26-6 30-24v-36Q-70-110-68-216Z',
        palette.light,
        metalColor,
        palette.accent,
      ),
      drawFill(traceSparkle(0, -160, 32), palette.accent),
      drawFill(traceRect(-56, -30, 112, 32), palette.shadow),
    ),
    drawFill(
      [
        traceRect(-75, 350, 150, 120),
        traceRect(-200, 380, 130, 90),
        traceRect(70, 398, 130, 70),
        traceBand(430),
      ],
      getDepthColor(palette, 0.8),
    ),
  ];
}

export const SPORT_SCENES: Record<string, Scene> = {
  stadium: {
    draw: drawStadium,
    subjects:
      'football soccer basketball baseball cricket rugby athlete olympic nba nfl tennis volleyball',
    themes: 'coach league championship hockey player sport',
    affinities: ['Sport'],
  },
  boxingRing: {
    draw: drawBoxingRing,
    subjects: 'boxing boxer wrestling wrestler mma kickboxing heavyweight',
    themes: 'fighter',
    affinities: [],
  },
  trophy: {
    draw: drawTrophy,
    subjects: 'competition game_show pageant contestant',
    themes: 'champion tournament contest compete prize underdog championship sport',
    affinities: ['Reality', 'Sport'],
  },
};
