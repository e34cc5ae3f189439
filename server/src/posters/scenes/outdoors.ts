import {drawAnimal} from '../drawing/animals.js';
import {drawHouse} from '../drawing/buildings.js';
import {FLAME_COLOR, getDepthColor, isCoolPalette, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, selectOutfit} from '../drawing/figures.js';
import {drawPineRow, tracePine, traceRoundTree} from '../drawing/plants.js';
import {
  drawHalo,
  drawHighSun,
  drawParticles,
  drawSky,
  drawSun,
  traceSparkle,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  mapIndexes,
  traceCircle,
  type Markup,
} from '../drawing/svg.js';
import {
  createHillProfile,
  drawGround,
  drawHills,
  drawKnoll,
  traceProfile,
  traceRidge,
} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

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
    drawHalo(45, 385, 42, FLAME_COLOR),
    drawGround(context, 404),
    drawGroup(
      {x, y: 406},
      drawFill('M0-96l-66 10-40 86H60Z', mixColors(palette.accent, palette.shadow, 0.35)),
      drawFill('M-58 0L0-96 62 0Z', palette.accent),
      drawFill('M-24 0Q-4-30 0-76 6-30 26 0Z', palette.light),
    ),
    drawGroup(
      {x: 45, y: 404},
      drawFill('M0 0q-24-4-17-28l6 8q-4-20 12-36-1 16 10 24l4-8Q28-4 0 0Z', FLAME_COLOR),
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
      outfit: selectOutfit(context),
    }),
    hasDog || random.nextBoolean(0.4)
      ? drawAnimal('dog', [x + 78, 395], hasDog ? 62 : 42, palette.shadow)
      : '',
  ];
}

export const OUTDOORS_SCENES: Record<string, Scene> = {
  snowCabin: {
    draw: drawSnowCabin,
    subjects: 'snow christmas santa arctic blizzard antarctica alaska',
    themes: 'winter ice holiday ski cabin norway iceland frozen',
    affinities: [],
    acceptsPalette: isCoolPalette,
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
};
