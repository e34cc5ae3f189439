import {drawDistantCity, drawHouse, mapLots, traceArchRow} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigureGroup} from '../drawing/figures.js';
import {traceRoundTree} from '../drawing/plants.js';
import {
  drawBirds,
  drawHalo,
  drawHighSun,
  drawSky,
  drawSunlitSky,
  traceSparkle,
} from '../drawing/sky.js';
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
  traceArch,
  traceCircle,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawPlain, drawRidges} from '../drawing/terrain.js';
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

function drawDiner(context: SceneContext): Markup {
  const {palette, random} = context;
  const signX = random.nextFloat(-115, -75);
  const bulbs = mapRange(0, 359, 24, degrees =>
    traceCircle(...getPolarPoint(signX, 150, 45, degrees), 3),
  );
  const patrons = [-30, 45, 120, 200]
    .filter(() => random.nextBoolean(0.7))
    .map(x => traceCircle(x, 344, 8) + traceArch(x, 376, 26, 23));
  return [
    drawSky(context, 390),
    drawHighSun(context),
    random.nextBoolean() ? drawRidges(context, 320, 400) : drawDistantCity(context, 240),
    drawHalo(signX, 150, 50, palette.accent),
    drawStroke(`M${signX - 12} 410V190M${signX + 12} 410V190`, palette.shadow, 5),
    drawFill(
      [traceCircle(signX, 150, 54), `M${signX - 50} 218h80v-12l34 26-34 26v-12h-80Z`],
      palette.accent,
    ),
    drawFill([...bulbs, traceSparkle(signX, 150, 32)], palette.light),
    drawFill('M-62 410V308h-18l-8-22 380 12v12h-30V410Z', getDepthColor(palette, 0.85)),
    drawFill(
      mapRange(-52, 200, 76, x => traceRect(x, 318, 72, 58)),
      palette.light,
    ),
    drawFill(patrons, palette.shadow),
    drawStroke('M-74 299l358 5M-60 388h320', palette.accent, 3),
    drawGround(context, 406),
    drawGradient(
      'M-52 406h300l90 70h-450Z',
      setAlpha(palette.horizon, 0.5),
      setAlpha(palette.horizon, 0),
    ),
  ];
}

export const TOWN_SCENES: Record<string, Scene> = {
  suburb: {
    draw: drawSuburb,
    subjects: 'suburbia suburb suburban housewife sitcom',
    themes:
      'family neighborhood neighbor marriage dysfunctional_family motherhood parenting midlife_crisis renovation',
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
  diner: {
    draw: drawDiner,
    subjects: 'diner motel waitress',
    themes: 'dark_comedy small_town road_trip drug stoner deadpan raunchy bar indie cult_classic',
    affinities: ['Comedy', 'Crime', 'Drama', 'quirky'],
  },
};
