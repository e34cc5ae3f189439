import {drawStreetLamp, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor} from '../drawing/color.js';
import {drawFigureGroup} from '../drawing/figures.js';
import {drawPalm, drawPineRow, traceBlades} from '../drawing/plants.js';
import {drawSky, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawStroke,
  mapRange,
  SCENE_LEFT,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawKnoll, drawWater, traceRidge} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawBeach(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(10, 70);
  return [
    drawSky(context, 325),
    drawSun(context, x, random.nextFloat(250, 305), random.nextFloat(60, 95)),
    drawFill(
      `M${random.nextFloat(110, 190)} 326q40-8 64-40t50-8 60 14 80 34Z`,
      getDepthColor(palette, 0.35),
    ),
    drawWater(context, 325, x),
    drawKnoll(context, -10, 385, 55),
    drawPalm(random, [-150, 410], random.nextFloat(250, 310), palette.shadow),
    drawPalm(random, [-112, 408], random.nextFloat(140, 190), palette.shadow),
    drawPalm(random, [320, 450], 260, palette.shadow),
    drawFigureGroup(context, [x - 10, 387], 112),
  ];
}

function drawLake(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-20, 25);
  return [
    drawSky(context, 300),
    drawSun(context, x + 85, random.nextFloat(130, 210), random.nextFloat(40, 66)),
    drawFill(traceRidge(random, 255, 34), getDepthColor(palette, 0.2)),
    drawPineRow(random, () => 298, 52, getDepthColor(palette, 0.48), 0.8),
    drawWater(context, 300, x + 85),
    drawFill(
      [
        traceRect(SCENE_LEFT, 384, x + 460, 9),
        ...mapRange(x - 448, x + 60, 62, postX => traceRect(postX, 374, 7, 56)),
      ],
      palette.shadow,
    ),
    drawFigureGroup(context, [x - 30, 384], 104),
    drawFill(
      traceBlades(random, () => 460, 11, 56),
      palette.shadow,
    ),
  ];
}

function drawBridge(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-25, 25);
  const arches = [-240, 0, 240].map(archX => `M${archX - 96} 440a96 84 0 0 1 192 0Z`);
  return [
    drawSky(context, 370),
    drawSun(context, x, random.nextFloat(215, 255), random.nextFloat(70, 105)),
    drawTowerRow(context, 290, 50, 0.24),
    drawWater(context, 372, 0),
    drawFill(['M-400 350V440H400V350Q0 310-400 350Z', ...arches], palette.shadow),
    drawStroke(
      [
        'M-400 328Q0 288 400 328',
        ...mapRange(-396, 400, 18, postX => `M${postX} ${308 + postX ** 2 / 8000}v24`),
      ],
      palette.shadow,
      3,
    ),
    [-135, 135].map(lampX => drawStreetLamp(context, [lampX, 334], 140)),
    drawFigureGroup(context, [x, 331], 92),
    drawGround(context, 439),
  ];
}

export const SHORE_SCENES: Record<string, Scene> = {
  beach: {
    draw: drawBeach,
    subjects: 'beach surfing surfer hawaii tropical caribbean resort',
    themes:
      'vacation summer miami florida paradise los_angeles honeymoon brazil travel dating island love_story first_love',
    affinities: ['Reality', 'Romance', 'Comedy'],
  },
  lake: {
    draw: drawLake,
    subjects: 'lake fishing',
    themes:
      'grief melancholy fatherhood sibling divorce illness aging slow_burn loss widow love_story',
    affinities: ['Drama', 'emotional', 'thoughtful'],
  },
  bridge: {
    draw: drawBridge,
    subjects: 'venice vienna amsterdam prague bridge romcom',
    themes: 'love_story forbidden_love tragic_love love_triangle italy london romance lover affair',
    affinities: ['Romance', 'romantic'],
  },
};
