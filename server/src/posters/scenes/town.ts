import {drawGarland, drawHouse, drawTowerRow, mapLots, traceArchRow} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup} from '../drawing/figures.js';
import {traceRoundTree} from '../drawing/plants.js';
import {
  drawBirds,
  drawHalo,
  drawHighSun,
  drawParticles,
  drawSky,
  drawSun,
  drawSunlitSky,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  SCENE_LEFT,
  SCENE_RIGHT,
  traceArch,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawHills, drawPlain, drawWater} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawSuburb(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-45, 45);
  const pickets = mapRange(SCENE_LEFT, SCENE_RIGHT, 15, picketX =>
    Math.abs(picketX + 4 - x) < 26 ? '' : `M${picketX} 425v-30l4.5-6 4.5 6v30Z`,
  );
  return [
    drawSunlitSky(context, 360, [x + 50, 215]),
    drawFill(
      mapRange(-400, 400, 75, treeX =>
        traceRoundTree(random, treeX, 390, random.nextFloat(110, 185)),
      ),
      getDepthColor(palette, 0.26),
    ),
    [-345, -190, 190, 345].map(offset =>
      drawHouse(
        context,
        [x + offset, 382],
        0.85,
        getDepthColor(palette, 0.5),
        getDepthColor(palette, 0.75),
      ),
    ),
    drawHouse(context, [x, 386], 1.45, getDepthColor(palette, 0.66)),
    drawPlain(context, 386, getDepthColor(palette, 0.75)),
    drawFill(
      tracePolygon([x - 14, 386], [x + 14, 386], [x + 40, 470], [x - 40, 470]),
      getDepthColor(palette, 0.3),
    ),
    drawFill(pickets, mixColors(palette.light, palette.midtone, 0.3)),
  ];
}

function drawTownhouse({palette, random}: SceneContext, x: number, width: number): Markup {
  const topY = random.nextInteger(195, 270);
  const centerX = x + width / 2;
  const color = random.pickItem([
    getDepthColor(palette, 0.34),
    getDepthColor(palette, 0.52),
    getDepthColor(palette, 0.7),
    mixColors(palette.accent, palette.midtone, 0.3),
  ]);
  const gable = random.pickItem([
    tracePolygon([x, topY + 1], [centerX, topY - 46], [x + width, topY + 1]),
    traceRect(x + 12, topY - 16, width - 24, 17) + traceRect(x + 26, topY - 32, width - 52, 17),
    traceCircle(centerX, topY, width * 0.32),
  ]);
  const windows = mapRange(topY + 36, 335, 40, y =>
    traceArchRow(centerX, y, 3, 25, 24)
      .filter(() => random.nextBoolean(0.85))
      .join(''),
  );
  return [
    drawFill([traceRect(x, topY, width, 420 - topY), gable], color),
    drawFill([...windows, traceRect(x + 12, 362, width - 24, 44)], palette.light),
    drawFill(
      tracePolygon([x + 10, 346], [x + width - 10, 346], [x + width - 4, 366], [x + 4, 366]),
      palette.shadow,
    ),
    drawStroke(
      mapRange(x + 18, x + width - 14, 15, stripeX => `M${stripeX} 349v14`),
      palette.horizon,
      6,
    ),
  ];
}

function drawHighStreet(context: SceneContext): Markup {
  const {random} = context;
  return [
    drawSky(context, 300),
    drawHighSun(context),
    mapLots(random, 84, 104, (x, width) => drawTownhouse(context, x, width)),
    drawGround(context, 414),
    drawFigureGroup(context, [random.nextFloat(-80, 80), 416], 62),
  ];
}

function drawSchool(context: SceneContext): Markup {
  const {palette, random} = context;
  const wingWindows = [-28, -70].flatMap(y =>
    [-125, 125].flatMap(x => traceArchRow(x, y, 4, 32, 26)),
  );
  const caps = mapIndexes(7, index =>
    drawGroup(
      {
        x: -300 + index * 100 + random.nextFloat(-20, 20),
        y: random.nextFloat(60, 170),
        rotation: random.nextFloat(-40, 40),
      },
      drawFill('M-24 0L0-10 24 0 12 5v9Q0 21-12 14V5Z', palette.shadow),
      drawStroke('M0 0l18 4v14', palette.accent, 2),
    ),
  );
  return [
    drawSunlitSky(context, 370, [0, 215]),
    random.nextBoolean() ? caps : drawBirds(context, -150, 130),
    drawFill(
      [-340, -255, 255, 340].map(x => traceRoundTree(random, x, 385, random.nextFloat(130, 190))),
      getDepthColor(palette, 0.6),
    ),
    drawGroup(
      {x: random.nextFloat(-25, 25), y: 380, scale: random.nextFloat(0.92, 1.08)},
      drawFill(traceRect(-200, -110, 400, 125), getDepthColor(palette, 0.45)),
      drawFill('M-208-108l20-28h376l20 28Z', getDepthColor(palette, 0.8)),
      drawFill(['M-54 15v-140l26-20v-60h56v60l26 20V15Z'], getDepthColor(palette, 0.6)),
      drawFill(
        random.pickItem(['M-36-204L0-256l36 52Z', 'M-32-204a32 36 0 0 1 64 0ZM-1-270h2v34h-2Z']),
        getDepthColor(palette, 0.85),
      ),
      drawFill([...wingWindows, traceCircle(0, -174, 18), traceArch(0, 4, 56, 92)], palette.light),
      drawStroke('M0-186v12l8 5', palette.shadow, 2.5),
    ),
    drawPlain(context, 382, getDepthColor(palette, 0.2)),
    drawFigureGroup(context, [0, 412], 84),
  ];
}

function drawFirework(
  {palette, random}: SceneContext,
  x: number,
  y: number,
  radius: number,
): Markup {
  const traceSparks = (innerRatio: number, outerRatio: number, phase: number): string[] =>
    mapRange(phase, 359, 22.5, degrees =>
      traceLine(
        getPolarPoint(x, y, radius * innerRatio, degrees),
        getPolarPoint(x, y, radius * outerRatio, degrees),
      ),
    );
  return [
    drawStroke(traceSparks(0.55, 1, 0), random.pickItem([palette.light, palette.accent]), 2.4),
    drawStroke(traceSparks(0.2, 0.6, 11), palette.light, 1.6),
  ];
}

function drawFairground(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [random.nextFloat(-55, -15), 225, random.nextFloat(115, 138)];
  const rim = mapRange(random.nextFloat(0, 29), 359.9, 30, degrees =>
    getPolarPoint(x, y, radius, degrees),
  );
  const stripes = mapRange(-75, 45, 60, stripeX => `M0-120L${stripeX} -55v55h30v-55Z`);
  return [
    drawSky(context, 400),
    drawHalo(x, y, radius * 0.6, palette.light),
    [-290, 140, 300].map(fireworkX =>
      drawFirework(context, fireworkX, random.nextFloat(65, 130), random.nextFloat(32, 52)),
    ),
    drawTowerRow(context, 340, 40, 0.25),
    drawStroke(
      [
        traceCircle(x, y, radius),
        traceCircle(x, y, radius * 0.7),
        ...rim.map(point => traceLine([x, y], point)),
      ],
      getDepthColor(palette, 0.8),
      2.6,
    ),
    drawStroke(traceLine([x - 62, 420], [x, y], [x + 62, 420]), palette.shadow, 8),
    drawFill(
      rim.map(([cabinX, cabinY]) => `M${cabinX - 13} ${cabinY + 5}h26q0 20-13 20t-13-20Z`),
      palette.accent,
    ),
    drawFill(
      [traceCircle(x, y, 11), ...rim.map(point => traceCircle(...point, 4.5))],
      palette.light,
    ),
    drawGroup(
      {x: 115, y: 415},
      drawFill('M0-120L90-55h-12V0H-78v-55h-12ZM0-120v-24l22 7-20 7Z', palette.accent),
      drawFill(stripes, palette.light),
      drawFill('M-22 0Q-4-20 0-50 4-20 22 0ZM-90-57H90v5H-90Z', palette.shadow),
    ),
    drawGround(context, 414),
  ];
}

function drawWeddingArch(context: SceneContext): Markup {
  const {palette, random} = context;
  const getArchPoint = (degrees: number): Point =>
    getPolarPoint(random.nextFloat(-9, 9), 292 + random.nextFloat(-9, 9), 124, degrees);
  const drawFlowers = (color: string, step: number, radius: number): Markup =>
    drawFill(
      mapRange(115, 425, step, degrees =>
        traceCircle(...getArchPoint(degrees), radius * random.nextFloat(0.6, 1.2)),
      ),
      color,
    );
  return [
    drawSky(context, 370),
    drawSun(context, 0, 300, 80),
    random.nextBoolean() ? drawWater(context, 362, 0) : drawHills(context, 355, 415),
    drawGarland(context, random.nextFloat(30, 70)),
    drawFlowers(getDepthColor(palette, 0.75), 5, 16),
    drawFlowers(palette.accent, 9, 9),
    drawFlowers(palette.light, 11, 5.5),
    drawGround(context, 404),
    drawFigure([-35, 405], 138, palette.shadow, {pose: 'reaching'}),
    drawFigure([35, 405], 130, palette.shadow, {
      pose: 'reaching',
      outfit: 'gown',
      isMirrored: true,
    }),
    drawParticles(random, 40, 100, setAlpha(palette.light, 0.8)),
  ];
}

export const TOWN_SCENES = {
  suburb: {
    draw: drawSuburb,
    subjects: 'suburbia suburb suburban housewife',
    themes:
      'family neighborhood neighbor marriage dysfunctional_family motherhood parenting midlife_crisis sitcom renovation',
    affinities: ['Comedy', 'Family', 'Drama', 'cozy', 'funny'],
  },
  highStreet: {
    draw: drawHighStreet,
    subjects: 'small_town bookshop bookstore shop',
    themes: 'village town store community romcom slice_of france london witty hometown',
    affinities: ['Comedy', 'Romance', 'Animation', 'cozy', 'quirky'],
  },
  school: {
    draw: drawSchool,
    subjects: 'school college university campus graduation fraternity',
    themes: 'teen student teacher classmate professor academy',
    affinities: [],
  },
  fairground: {
    draw: drawFairground,
    subjects: 'circus carnival amusement_park theme_park funfair',
    themes: 'festival clown teen nostalgic coming_of first_love magician summer campy',
    affinities: ['Comedy', 'Family', 'Romance', 'funny', 'quirky'],
  },
  weddingArch: {
    draw: drawWeddingArch,
    subjects: 'wedding bride groom',
    themes: 'engaged engagement marry matchmaker fake_relationship',
    affinities: [],
  },
} satisfies Record<string, Scene>;
