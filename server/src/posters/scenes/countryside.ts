import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigureGroup} from '../drawing/figures.js';
import {drawBareTree, traceRoundTree} from '../drawing/plants.js';
import {drawBirds, drawParticles, drawSky, drawSun, drawSunlitSky} from '../drawing/sky.js';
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
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {
  createHillProfile,
  drawCliff,
  drawHills,
  drawKnoll,
  drawPlain,
  drawRidges,
  traceProfile,
  traceWindingPath,
} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawMeadow(context: SceneContext): Markup {
  const {palette, random} = context;
  const treeX = random.nextFloat(-100, -60);
  const height = random.nextFloat(270, 320);
  const drawFoliage = (color: string, count: number, radius: number): Markup => {
    const clusters = mapIndexes(count, index => {
      const [x, y] = getPolarPoint(
        0,
        0,
        Math.sqrt(index / count),
        index * 137.5 + random.nextFloat(0, 40),
      );
      return traceCircle(
        treeX + x * height * 0.42,
        400 - height * (0.64 - y * 0.24),
        radius * random.nextFloat(0.7, 1.2),
      );
    });
    return drawFill(clusters, color);
  };
  return [
    drawSky(context, 360),
    drawSun(context, 65, random.nextFloat(290, 330), random.nextFloat(55, 85)),
    drawHills(context, 350, 420),
    drawFoliage(getDepthColor(palette, 0.66), 40, 31),
    drawBareTree(random, [treeX, 400], height * 0.7, palette.shadow),
    drawFoliage(getDepthColor(palette, 0.48), 26, 19),
    drawFoliage(getDepthColor(palette, 0.28), 34, 8),
    drawFoliage(palette.light, 26, 3),
    drawKnoll(context, -15, 392),
    drawFigureGroup(context, [62, 396], 80),
    drawParticles(random, 36, 190, palette.accent),
  ];
}

function drawValley(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 50);
  const cliffX = random.nextFloat(-40, 20);
  return [
    drawSky(context, 310),
    drawSun(context, x, random.nextFloat(190, 270), random.nextFloat(48, 90)),
    random.nextBoolean() ? drawRidges(context, 300, 400) : drawHills(context, 295, 400),
    drawGradient(traceWindingPath(x + 50, 325), palette.light, palette.horizon, palette.midtone),
    drawCliff(context, cliffX, 362),
    drawFigureGroup(context, [cliffX - 66, 362], 98),
    drawBirds(context, 60, random.nextFloat(100, 160)),
  ];
}

function drawFarm(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-70, -30);
  const furrows = mapRange(-1500, 1500, 130, furrowX =>
    tracePolygon(
      [x + furrowX / 4, 356],
      [x + furrowX / 4 + 12, 356],
      [furrowX + 60, 500],
      [furrowX, 500],
    ),
  );
  const windmillBlades = mapIndexes(12, index =>
    tracePolygon(
      [0, -150],
      getPolarPoint(0, -150, 34, index * 30),
      getPolarPoint(0, -150, 34, index * 30 + 18),
    ),
  );
  return [
    drawSunlitSky(context, 340, [x + 60, 255]),
    drawFill(traceProfile(createHillProfile(random, 322, 12)), getDepthColor(palette, 0.2)),
    drawFill(
      [-340, -270, -180, 200, 260, 350].map(treeX =>
        traceRoundTree(random, treeX, 358, random.nextFloat(60, 110)),
      ),
      getDepthColor(palette, 0.52),
    ),
    drawGroup(
      {x, y: 357},
      drawFill(traceArch(-76, 0, 42, 138), getDepthColor(palette, 0.62)),
      drawFill(
        'M-60 0v-62l20-38 40-20 40 20 20 38V0Z',
        mixColors(palette.accent, palette.shadow, 0.25),
      ),
      drawStroke('M-66-56l24-46 42-21 42 21 24 46', palette.shadow, 7),
      drawStroke('M-24 0v-46h48V0L-24-46m48 0L-24 0', palette.light, 3),
      drawFill(traceRect(-9, -88, 18, 20), palette.light),
    ),
    drawGroup(
      {x: x + 165, y: 357, scale: random.nextFloat(0.9, 1.2)},
      drawStroke('M-18 0L0-150 18 0-13-40h26L-8-80H8M0-150h46', palette.shadow, 2.5),
      drawFill([...windmillBlades, 'M38-150l20-10v20Z'], palette.shadow),
    ),
    drawPlain(context, 356, getDepthColor(palette, 0.18)),
    drawFill(furrows, setAlpha(palette.shadow, 0.35)),
  ];
}

function drawFlowerField(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-40, 40);
  const drawRow = (baseY: number, radius: number, depth: number): Markup => {
    const heads = mapRange(-400, 400, radius * 3.4, (headX): Point => [
      headX + random.nextFloat(-radius, radius),
      baseY - radius * random.nextFloat(1, 5),
    ]);
    const petals = heads.flatMap(head =>
      mapRange(0, 359, radius > 6 ? 72 : 360, degrees =>
        traceCircle(...getPolarPoint(...head, radius * 0.55, degrees), radius * 0.6),
      ),
    );
    const color = getDepthColor(palette, depth);
    return [
      drawFill(
        [
          traceBand(baseY),
          ...heads.map(([headX, headY]) => traceRect(headX - 1, headY, radius / 5, 80)),
        ],
        color,
      ),
      drawFill(petals, palette.accent),
      radius > 6
        ? drawFill(
            heads.map(head => traceCircle(...head, radius * 0.3)),
            palette.shadow,
          )
        : '',
    ];
  };
  return [
    drawSky(context, 330),
    drawSun(context, x, random.nextFloat(215, 275), random.nextFloat(65, 100)),
    drawFill(traceProfile(createHillProfile(random, 325, 8)), getDepthColor(palette, 0.2)),
    drawRow(348, 4, 0.38),
    drawFigureGroup(context, [x, 372], 122),
    drawRow(385, 7, 0.6),
    drawRow(440, 13, 0.9),
    drawBirds(context, -140, 120),
  ];
}

export const COUNTRYSIDE_SCENES: Record<string, Scene> = {
  meadow: {
    draw: drawMeadow,
    subjects: 'garden blossom countryside orchard',
    themes:
      'love_story period_drama grief aging childhood memory motherhood bittersweet spring autumn tearjerker village first_love',
    affinities: ['Romance', 'Drama', 'romantic', 'emotional', 'cozy'],
  },
  valley: {
    draw: drawValley,
    subjects: 'valley pilgrimage',
    themes:
      'journey quest redemption identity fatherhood river immigration faith biopic high_fantasy coming_of love_story',
    affinities: [
      'Drama',
      'Adventure',
      'Documentary',
      'Fantasy',
      'thoughtful',
      'inspiring',
      'emotional',
    ],
  },
  farm: {
    draw: drawFarm,
    subjects: 'farm farmer farming ranch barn harvest',
    themes: 'rural small_town village pig sheep chicken countryside kansas hometown talking_animal',
    affinities: ['Family', 'cozy'],
  },
  flowerField: {
    draw: drawFlowerField,
    subjects: 'flower anti_war',
    themes:
      'tragic_love grief tearjerker love_story motherhood forbidden_love folk_horror feminism',
    affinities: ['Drama', 'Romance', 'emotional', 'inspiring'],
  },
};
