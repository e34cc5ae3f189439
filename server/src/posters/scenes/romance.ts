import {drawDistantCity, drawGarland, drawStreetLamp, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, setAlpha} from '../drawing/color.js';
import {drawFigure} from '../drawing/figures.js';
import {drawPottedPlant, traceRoundTree} from '../drawing/plants.js';
import {drawHalo, drawParticles, drawSky, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapRange,
  traceArch,
  traceCircle,
  traceEllipse,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawHills, drawWater} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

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

function drawCafe(context: SceneContext): Markup {
  const {palette, random} = context;
  const stripes = mapRange(-400, 400, 44, (x, index) =>
    drawFill(
      `M${x} 0h44.5v70a22 20 0 0 1-44.5 0Z`,
      index % 2 === 0 ? palette.accent : palette.light,
    ),
  );
  const drawGuest = (isMirrored: boolean): Markup =>
    drawGroup(
      {y: 405, isMirrored},
      drawStroke('M-118-118q6 30 8 58l-8 60M-110-58h44l6 58', palette.shadow, 4),
      drawStroke('M-92-68l42-2 4 64', palette.shadow, 14),
      drawStroke('M-86-122l22 28 20-22', palette.shadow, 9),
      drawFill(
        [
          traceEllipse(-80, -152, 12, 14),
          'M-104-62q-2-50 8-68 12-10 22 2 4 30-2 66Z',
          isMirrored ? traceCircle(-95, -160, 8) : '',
        ],
        palette.shadow,
      ),
      drawFill('M-26-104h14l-2 14h-10Z', palette.shadow),
    );
  return [
    drawSky(context, 380),
    drawSun(context, 0, 265, random.nextFloat(85, 115)),
    random.nextBoolean() ? drawTowerRow(context, 305, 50, 0.25) : drawWater(context, 350, 0),
    random.nextBoolean() ? stripes : [drawGarland(context, 30), drawGarland(context, 80)],
    [false, true].map(drawGuest),
    drawStroke('M-46 317h92M0 317v86m-20 0h40', palette.shadow, 5),
    [-290, -172, 172, 290].map(x => drawPottedPlant(context, [x, 405], 0.8)),
    drawGround(context, 403),
  ];
}

function drawParkBench(context: SceneContext): Markup {
  const {palette, random, figureGroup} = context;
  const x = random.nextFloat(-15, 40);
  const isCouple = figureGroup === 'couple';
  const heart = drawGroup(
    {x, y: 235, scale: random.nextFloat(3, 3.6)},
    drawFill('M0 34C-56-4-32-52 0-20 32-52 56-4 0 34Z', palette.light),
  );
  const sitterOffsets = figureGroup === 'single' ? [-26] : [-15, 16];
  return [
    drawSky(context, 380),
    isCouple && random.nextBoolean(0.6)
      ? [drawHalo(x, 230, 90, palette.light), heart]
      : drawSun(context, x, 285, random.nextFloat(70, 105)),
    random.nextBoolean() ? drawDistantCity(context, 315) : drawHills(context, 355, 420),
    drawStreetLamp(context, [x - 135, 408], 230),
    drawFill(
      [-320, 215, 340].map(treeX => traceRoundTree(random, treeX, 420, random.nextFloat(210, 270))),
      getDepthColor(palette, 0.8),
    ),
    drawFill(
      sitterOffsets.map(
        offset =>
          traceEllipse(x + offset * 0.85, 310 + offset / 5, 10, 12) +
          traceArch(x + offset, 378, 38, 55 - offset / 5),
      ),
      palette.shadow,
    ),
    drawStroke(
      [...[350, 363, 376].map(y => `M${x - 70} ${y}h140`), `M${x - 58} 346v60m116 0v-60`],
      palette.shadow,
      7,
    ),
    drawGround(context, 405),
    drawParticles(random, 30, 120, palette.accent),
  ];
}

export const ROMANCE_SCENES: Record<string, Scene> = {
  weddingArch: {
    draw: drawWeddingArch,
    subjects: 'wedding bride groom',
    themes: 'engaged engagement marry matchmaker fake_relationship',
    affinities: [],
  },
  cafe: {
    draw: drawCafe,
    subjects: 'cafe coffee dating blind_date romcom',
    themes: 'love_story dialogue_driven paris italy love_triangle date witty',
    affinities: ['Romance', 'romantic'],
  },
  parkBench: {
    draw: drawParkBench,
    subjects: 'valentine soulmate romcom',
    themes: 'love_story first_love aging loneliness bittersweet lgbtq marriage love',
    affinities: ['Romance', 'Drama', 'romantic', 'emotional'],
  },
};
