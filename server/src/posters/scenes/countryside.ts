import {drawAnimal} from '../drawing/animals.js';
import {drawHouse} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup, type Outfit} from '../drawing/figures.js';
import {createBranches, drawPineRow, tracePine, traceRoundTree} from '../drawing/plants.js';
import {
  drawBirds,
  drawHalo,
  drawHighSun,
  drawParticles,
  drawSky,
  drawSun,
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
  traceArch,
  traceCircle,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {
  createHillProfile,
  drawCliff,
  drawGround,
  drawHills,
  drawKnoll,
  drawPlain,
  drawRidges,
  traceProfile,
  traceRidge,
  traceWindingPath,
} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawMeadow(context: SceneContext): Markup {
  const {palette, random} = context;
  const treeX = random.nextFloat(-105, -70);
  const {markup: branches, tips} = createBranches(
    random,
    [treeX, 400],
    random.nextFloat(260, 310),
    palette.shadow,
  );
  const drawLeaves = (color: string, radius: number): Markup =>
    drawFill(
      tips.map(([x, y]) =>
        traceCircle(
          x + random.nextFloat(-14, 14),
          y + random.nextFloat(-12, 20),
          radius * random.nextFloat(0.6, 1.2),
        ),
      ),
      color,
    );
  return [
    drawSky(context, 360),
    drawSun(context, 65, random.nextFloat(270, 320), random.nextFloat(55, 85)),
    drawHills(context, 350, 420),
    drawLeaves(getDepthColor(palette, 0.62), 30),
    branches,
    drawLeaves(mixColors(palette.accent, palette.midtone, 0.45), 17),
    drawLeaves(palette.accent, 7),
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

function drawSnowCabin(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-65, -25);
  const snowColor = mixColors(palette.light, palette.sky, 0.2);
  const treeLights = mapIndexes(22, index =>
    traceCircle(115 + Math.sin(index * 2.4) * index * 1.6, 236 + index * 6.4, 3),
  );
  return [
    drawSky(context, 330),
    drawHighSun(context),
    drawFill(traceRidge(random, 265, 44), mixColors(snowColor, palette.midtone, 0.35)),
    drawPineRow(random, createHillProfile(random, 350, 8), 85, getDepthColor(palette, 0.52), 0.3),
    drawGradient(
      traceProfile(createHillProfile(random, 362, 5)),
      snowColor,
      palette.midtone,
      palette.shadow,
    ),
    drawHouse(context, [x, 380], 1.05, getDepthColor(palette, 0.82), snowColor),
    drawFill(
      [-310, -195, 115, 250, 340].map(pineX =>
        tracePine(pineX, 392, pineX === 115 ? 178 : random.nextFloat(130, 220)),
      ),
      getDepthColor(palette, 0.88),
    ),
    hasTerm('christmas santa holiday')
      ? [
          drawFill(treeLights, palette.accent),
          drawHalo(115, 212, 14, palette.light),
          drawFill(traceSparkle(115, 212, 20), palette.light),
        ]
      : '',
    drawGradient(
      traceProfile(createHillProfile(random, 392, 5)),
      snowColor,
      palette.midtone,
      palette.shadow,
      palette.shadow,
    ),
    drawParticles(random, 130, 0, setAlpha(palette.light, 0.85)),
  ];
}

function drawCampsite(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-85, -55);
  return [
    drawSky(context, 340),
    drawHighSun(context),
    drawFill(traceRidge(random, 275, 46), getDepthColor(palette, 0.22)),
    drawPineRow(random, createHillProfile(random, 372, 8), 110, getDepthColor(palette, 0.5), 0.6),
    drawFill(
      [-350, -270, -180, 195, 300].map(pineX => tracePine(pineX, 410, random.nextFloat(210, 320))),
      getDepthColor(palette, 0.85),
    ),
    drawHalo(45, 385, 42, palette.accent),
    drawGround(context, 404),
    drawGroup(
      {x, y: 406},
      drawFill('M0-96l-66 10-40 86H60Z', mixColors(palette.accent, palette.shadow, 0.35)),
      drawFill('M-58 0L0-96 62 0Z', palette.accent),
      drawFill('M-24 0Q-4-30 0-76 6-30 26 0Z', palette.light),
    ),
    drawGroup(
      {x: 45, y: 404},
      drawFill('M0 0q-24-4-17-28l6 8q-4-20 12-36-1 16 10 24l4-8Q28-4 0 0Z', palette.accent),
      drawFill('M0 0q-14-6 0-28Q14-6 0 0Z', palette.light),
    ),
    drawFigure([105, 405], 88, palette.shadow, {pose: 'reaching', isMirrored: true}),
    drawParticles(random, 24, 240, setAlpha(palette.light, 0.7)),
  ];
}

function drawPark(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-60, -10);
  const [kiteX, kiteY] = [random.nextFloat(50, 110), random.nextFloat(100, 150)];
  const kite = [
    drawStroke(`M${x + 24} 336Q${kiteX} 290 ${kiteX} ${kiteY}`, palette.light, 1.2),
    drawGroup(
      {x: kiteX, y: kiteY, rotation: random.nextFloat(15, 40), scale: 1.15},
      drawStroke('M0 52q-20 20 0 36t-4 40 6 36', palette.accent, 3),
      drawFill('M0-44L34-8 0 54-34-8Z', palette.light),
      drawFill('M0-44L34-8H-34L0 54Z', palette.accent),
    ),
  ];
  const hasDog = hasTerm('dog puppy pet');
  return [
    drawSky(context, 370),
    drawSun(context, x, 320, random.nextFloat(70, 100)),
    drawHills(context, 350, 420),
    drawFill(
      [-320, -190, 175, 290].map(treeX =>
        traceRoundTree(random, treeX, 430, random.nextFloat(120, 190)),
      ),
      getDepthColor(palette, 0.74),
    ),
    kite,
    drawKnoll(context, x + 20, 392),
    drawFigure([x, 393], 88, palette.shadow, {
      pose: 'running',
      outfit: random.pickItem<Outfit>(['plain', 'dress']),
    }),
    hasDog || random.nextBoolean(0.4)
      ? drawAnimal('dog', [x + 78, 395], hasDog ? 62 : 42, palette.shadow)
      : '',
  ];
}

export const COUNTRYSIDE_SCENES = {
  meadow: {
    draw: drawMeadow,
    subjects: 'garden blossom countryside orchard first_love',
    themes:
      'love_story period_drama grief aging childhood memory motherhood bittersweet spring autumn tearjerker village',
    affinities: ['Romance', 'Drama', 'romantic', 'emotional', 'cozy'],
  },
  valley: {
    draw: drawValley,
    subjects: 'valley pilgrimage',
    themes:
      'journey quest redemption identity fatherhood river immigration faith biopic high_fantasy coming_of',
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
  snowCabin: {
    draw: drawSnowCabin,
    subjects: 'snow christmas winter santa arctic blizzard antarctica alaska',
    themes: 'ice holiday ski cabin norway iceland frozen',
    affinities: [],
    temperature: 'cool',
  },
  campsite: {
    draw: drawCampsite,
    subjects: 'camping summer_camp scout campfire camper',
    themes: 'wilderness survival coming_of friendship summer outdoor',
    affinities: ['Adventure', 'Family'],
  },
  park: {
    draw: drawPark,
    subjects: 'dog puppy kite pet',
    themes: 'childhood kid children preschool talking_animal toy nanny feel_good',
    affinities: ['Family', 'Animation', 'cozy'],
  },
} satisfies Record<string, Scene>;
