import {drawDistantCity, drawGarland} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawCrowd, drawFigure, drawFigureGroup, selectOutfit} from '../drawing/figures.js';
import {drawPalm, tracePine} from '../drawing/plants.js';
import {drawBeam, drawHalo, drawSky, drawStars, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  traceEllipse,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawHills, drawKnoll, drawPlain} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawCurtains({palette, random}: SceneContext): Markup {
  const edgeX = random.nextInteger(95, 135);
  const folds = [false, true].map(isMirrored =>
    drawGroup(
      {isMirrored},
      mapIndexes(11, index => {
        const x = edgeX + index * 27;
        const gather = Math.max(0, 62 - index * 12);
        return drawFill(
          `M${x} 0Q${x} 190 ${x + gather} 290L${x + gather * 0.6} 440H420V0Z`,
          mixColors(palette.accent, palette.shadow, index % 2 === 0 ? 0.25 : 0.45),
        );
      }),
    ),
  );
  return [
    folds,
    drawFill(
      mapRange(-400, 400, 80, x => traceEllipse(x, 0, 50, 52)),
      mixColors(palette.accent, palette.shadow, 0.15),
    ),
  ];
}

function drawStage(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-20, 20);
  const isDance = hasTerm('dance dancer ballet musical');
  const outfit = selectOutfit(context);
  const microphone = [
    drawStroke('M30 0v-74l-10-10M20 0h20', palette.shadow, 1.8),
    drawFill(traceCircle(18, -86, 3), palette.shadow),
  ];
  const stool = drawStroke(`M${x - 76} 385l6-52h22l6 52m-31-20h28`, palette.shadow, 4);
  const bricks = mapRange(60, 360, 20, (y, row) =>
    mapRange(-200 + (row % 2) * 22, 200, 44, brickX => traceRect(brickX, y, 41, 17)).join(''),
  );
  return [
    drawGradient(traceBand(0, 380), getDepthColor(palette, 0.8), palette.midtone),
    drawHalo(x, 270, 96, palette.horizon),
    drawGradient(traceCircle(x, 270, 98), palette.light, palette.horizon),
    !isDance && random.nextBoolean()
      ? drawFill(bricks, setAlpha(palette.shadow, 0.12))
      : drawStars(context, 340),
    drawPlain(context, 368, getDepthColor(palette, 0.6)),
    drawFill(traceEllipse(x, 386, 118, 15), palette.horizon),
    random.nextBoolean(0.65)
      ? drawCurtains(context)
      : [
          drawBeam([-260, -20], [x, 386], 230, palette.light),
          drawBeam([260, -20], [x, 386], 230, palette.light),
          drawGarland(context, 30),
        ],
    isDance
      ? drawFigure([x, 386], 165, palette.shadow, {pose: 'dancing', outfit: 'dress'})
      : [
          stool,
          drawFigure([x, 386], 168, palette.shadow, {pose: 'reaching', outfit, prop: microphone}),
        ],
    drawCrowd(context, 432, palette.shadow),
  ];
}

function drawCinema(context: SceneContext): Markup {
  const {palette, random} = context;
  const drawReel = (x: number, y: number, radius: number): Markup => [
    drawFill(traceCircle(x, y, radius), palette.shadow),
    drawFill(
      mapRange(0, 359, 72, degrees =>
        traceCircle(...getPolarPoint(x, y, radius * 0.58, degrees + radius * 3), radius * 0.22),
      ),
      palette.horizon,
    ),
  ];
  return [
    drawSky(context, 390),
    drawSun(context, -25, 205, random.nextFloat(95, 125)),
    random.nextBoolean() ? drawHills(context, 350, 420) : drawDistantCity(context, 305),
    [-300, 165, 290].map(x =>
      drawPalm(random, [x, 430], random.nextFloat(120, 170), getDepthColor(palette, 0.8)),
    ),
    drawGroup(
      {x: -30, y: 245, rotation: random.nextFloat(-14, 0)},
      drawFill('M100-22L520-150V150L100 22Z', setAlpha(palette.light, 0.4)),
      drawReel(-42, -76, 42),
      drawReel(36, -68, 34),
      drawFill('M-70-36H62v22l40-14v56L62 14v24H-70Z', palette.shadow),
      drawFill(traceCircle(-36, 0, 11), palette.accent),
    ),
    drawStroke('M-30 280l-64 150M-30 280v150M-30 280l64 150', palette.shadow, 8),
    drawKnoll(context, -30, 420, 20),
  ];
}

function drawOpenBook(context: SceneContext): Markup {
  const {palette, random} = context;
  const loosePages = mapIndexes(9, index =>
    drawGroup(
      {
        x: (index - 4) * 62 + random.nextFloat(-12, 12),
        y: random.nextFloat(60, 190),
        rotation: random.nextFloat(-50, 50),
        scale: random.nextFloat(0.6, 1.1),
      },
      drawFill('M-14-18q14 4 28 0-4 18 2 36-14 4-28 0-6-18-2-36Z', setAlpha(palette.light, 0.85)),
    ),
  );
  const halves = [false, true].map(isMirrored =>
    drawGroup(
      {y: 400, isMirrored},
      drawFill('M0 14l176-4-10-30H0Z', palette.accent),
      drawFill('M0 6Q70-18 166 2l-14-34L0-30Z', getDepthColor(palette, 0.15)),
      drawFill(
        'M0 0Q60-40 158-14l-34-56Q50-92 0-52Z',
        mixColors(palette.light, palette.horizon, isMirrored ? 0.5 : 0),
      ),
      drawStroke(
        [0, 1, 2].map(
          index => `M20 ${-52 + index * 12}q44-24 ${92 + index * 7} ${-8 + index * 0.5}`,
        ),
        setAlpha(palette.midtone, 0.5),
        2,
      ),
    ),
  );
  return [
    drawSky(context, 420),
    drawSun(context, 0, 270, random.nextFloat(75, 100)),
    loosePages,
    drawGround(context, 408),
    drawFill(
      [-105, -72, 84, 112].map(x => tracePine(x, 335, random.nextFloat(55, 105))),
      getDepthColor(palette, 0.6),
    ),
    halves,
    drawFigureGroup(context, [0, 346], 92),
  ];
}

function drawGallery(context: SceneContext): Markup {
  const {palette, random} = context;
  const drawPainting = (x: number, halfWidth: number, topY: number): Markup => [
    drawBeam([x, -20], [x, 380], halfWidth * 3, palette.light),
    drawStroke(traceRect(x - halfWidth, topY, halfWidth * 2, 190), palette.shadow, 16),
    drawFill(traceRect(x - halfWidth, topY, halfWidth * 2, 190), palette.light),
    drawFill(
      traceArch(
        x + random.nextFloat(-0.4, 0.4) * halfWidth,
        topY + 190,
        halfWidth,
        random.nextFloat(120, 170),
      ),
      palette.sky,
    ),
    drawFill(
      traceCircle(
        x + random.nextFloat(-0.45, 0.45) * halfWidth,
        topY + random.nextFloat(52, 80),
        halfWidth * 0.38,
      ),
      palette.accent,
    ),
    drawFill(
      tracePolygon(
        [x - halfWidth, topY + 190],
        [x + random.nextFloat(-0.7, 0.7) * halfWidth, topY + 95],
        [x + halfWidth, topY + 190],
      ),
      getDepthColor(palette, 0.25),
    ),
  ];
  return [
    drawGradient(traceBand(0, 382), getDepthColor(palette, 0.65), getDepthColor(palette, 0.35)),
    drawPainting(0, random.nextInteger(95, 125), 95),
    [-290, 290].map(x => drawPainting(x, 62, 105)),
    drawPlain(context, 380, getDepthColor(palette, 0.6)),
    drawFigureGroup(context, [random.nextFloat(-50, 50), 420], 160),
  ];
}

export const ARTS_SCENES: Record<string, Scene> = {
  stage: {
    draw: drawStage,
    subjects:
      'stand_up standup comedian theater theatre broadway ballet dance dancer cabaret comedy_special',
    themes: 'stage sketch_comedy talent actor actress opera drag competition contestant musical',
    affinities: ['Music', 'Reality'],
  },
  cinema: {
    draw: drawCinema,
    subjects: 'hollywood filmmaking filmmaker cinema movie_star',
    themes: 'actor actress director celebrity fame television mockumentary screenwriter',
    affinities: ['Documentary'],
  },
  openBook: {
    draw: drawOpenBook,
    subjects: 'writer novelist author poet library storybook',
    themes: 'novel diary letter imagination poetry biopic literature',
    affinities: ['Documentary', 'Animation', 'Fantasy', 'thoughtful'],
  },
  gallery: {
    draw: drawGallery,
    subjects: 'painter painting gallery museum sculptor',
    themes: 'art artist fashion photographer designer arthouse',
    affinities: ['Documentary', 'quirky'],
  },
};
