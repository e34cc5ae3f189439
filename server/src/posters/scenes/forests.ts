import {drawAnimal} from '../drawing/animals.js';
import {FLAME_COLOR, getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup, type Pose} from '../drawing/figures.js';
import {drawPalm, drawPineRow, traceBlades, tracePine, traceRoundTree} from '../drawing/plants.js';
import {
  drawBirds,
  drawHalo,
  drawHighSun,
  drawParticles,
  drawSky,
  drawSkyGradient,
  drawSunlitSky,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  mapIndexes,
  mapRange,
  traceBand,
  traceCircle,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {
  createHillProfile,
  drawCliff,
  drawKnoll,
  traceProfile,
  traceRidge,
} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawForest(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-50, 50);
  const drawRow = (baseY: number, height: number, depth: number, valleyDepth: number): Markup =>
    drawPineRow(
      random,
      createHillProfile(random, baseY, 12),
      height,
      getDepthColor(palette, depth),
      valleyDepth,
    );
  return [
    drawSunlitSky(context, 340, [x, 235]),
    drawRow(320, 55, 0.16, 0.2),
    drawRow(375, 95, 0.36, 0.5),
    drawRow(440, 165, 0.62, 0.85),
    drawKnoll(context, x, 415),
    drawFill(
      [-370, -290, -185, 190, 280, 365].map(pineX =>
        tracePine(pineX, 470, random.nextFloat(240, 380)),
      ),
      palette.shadow,
    ),
    random.nextBoolean(0.4)
      ? drawAnimal('deer', [x, 416], 112, palette.shadow)
      : drawFigureGroup(context, [x, 416], 84),
    drawParticles(random, 30, 300, setAlpha(palette.light, 0.7)),
  ];
}

function drawDeepWoods(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const drawTrunks = (baseY: number, width: number, gap: number, depth: number): Markup => {
    const color = getDepthColor(palette, depth);
    const trunks = [-1, 1].map(side =>
      mapRange(gap, 430, width * 4.2, offset => {
        const trunkX = x + side * (offset + random.nextFloat(0, width * 1.6));
        const topX = trunkX + random.nextFloat(-22, 22);
        const forkY = random.nextFloat(110, 250);
        const forkX = topX + ((trunkX - topX) * forkY) / baseY;
        return [
          tracePolygon(
            [topX - width * 0.3, 0],
            [topX + width * 0.3, 0],
            [trunkX + width / 2, baseY - 14],
            [trunkX + width * 1.2, baseY + 14],
            [trunkX - width * 1.2, baseY + 14],
            [trunkX - width / 2, baseY - 14],
          ),
          tracePolygon(
            [forkX, forkY - width * 0.7],
            [forkX + width * 2, forkY - width * 2.4],
            [forkX + width * 3, forkY - width * 5.5],
            [forkX + width * 2.3, forkY - width * 2.2],
            [forkX, forkY],
          ),
        ].join('');
      }),
    );
    return drawFill([...trunks.flat(), traceProfile(createHillProfile(random, baseY, 4))], color);
  };
  return [
    drawSkyGradient(context, 340),
    drawHalo(x, 300, 75, palette.light),
    drawTrunks(365, 9, 34, 0.2),
    drawTrunks(390, 15, 66, 0.48),
    drawFigureGroup(context, [x, 408], 82),
    drawTrunks(408, 29, 125, 1),
    drawParticles(random, 36, 160, setAlpha(palette.light, 0.65)),
  ];
}

function drawJungle(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-30, 40);
  const volcano = drawGroup(
    {x, y: 370},
    mapIndexes(6, index =>
      drawFill(
        traceCircle(-index * index * 3.4, -180 - index * 21, 15 + index * 7),
        setAlpha(palette.midtone, 0.5 - index * 0.06),
      ),
    ),
    drawFill('M-240 0Q-80-60-28-172l16 6 14-5 24 3Q80-60 240 0Z', getDepthColor(palette, 0.34)),
    drawFill('M-28-172l16 6 14-5 24 3 12 26-16-10-2 46-14-42-14 24-6-28-24 8Z', FLAME_COLOR),
  );
  const pyramid = drawGroup(
    {x, y: 370},
    drawFill(
      [
        ...mapIndexes(6, index =>
          traceRect(-140 + index * 20, -24 * (index + 1), 280 - index * 40, 25),
        ),
        traceRect(-26, -180, 52, 37),
        traceRect(-31, -186, 62, 8),
      ],
      getDepthColor(palette, 0.42),
    ),
    drawFill('M-30 0l17-144h26L30 0Z', getDepthColor(palette, 0.2)),
    drawFill(traceRect(-8, -170, 16, 26), palette.light),
  );
  const hasDinosaurs = hasTerm('dinosaur prehistoric jurassic');
  return [
    drawSky(context, 360),
    drawHighSun(context),
    hasDinosaurs || hasTerm('volcano eruption') || random.nextBoolean(0.3) ? volcano : pyramid,
    drawFill(
      [
        traceBand(385),
        ...mapRange(-400, 400, 48, treeX =>
          traceRoundTree(random, treeX, 425, random.nextFloat(60, 95)),
        ),
      ],
      getDepthColor(palette, 0.52),
    ),
    drawKnoll(context, -20, 418, 20),
    hasDinosaurs
      ? drawAnimal('sauropod', [0, 420], 135, palette.shadow)
      : drawFigureGroup(context, [-20, 418], 92),
    [-330, -195, 205, 320].map(palmX =>
      drawPalm(random, [palmX, 440], random.nextFloat(210, 320), palette.shadow),
    ),
    drawFill(
      traceBlades(random, () => 440, 12, 50),
      palette.shadow,
    ),
  ];
}

function drawPeak({palette}: SceneContext, x: number, scale: number, depth: number): Markup {
  const rockColor = getDepthColor(palette, depth);
  return drawGroup(
    {x, y: 400, scale},
    drawFill('M-230 0l98-128 24-8 42-62 20-6L0-280l44 58 16 4 52 86 22 6L240 0Z', rockColor),
    drawFill(
      'M0-280l-46 76-20 6-30 45 36-16-6 34 34-30 18 40 24-44 30 28 4-30 44 1-28-48-16-4Z',
      mixColors(palette.light, palette.horizon, 0.25),
    ),
    drawFill(
      'M0-280l-10 66 24 38-20 54 34 52L10 0h230L134-126l-22-6-52-86-16-4Z',
      setAlpha(getDepthColor(palette, 0.65), 0.5),
    ),
  );
}

function drawMountains(context: SceneContext): Markup {
  const {random} = context;
  const peakX = random.nextFloat(-70, 10);
  const cliffX = random.nextFloat(-90, -20);
  return [
    drawSky(context, 380),
    drawHighSun(context),
    drawPeak(context, peakX - random.nextFloat(170, 240), random.nextFloat(0.6, 0.8), 0.2),
    drawPeak(context, peakX + random.nextFloat(160, 240), random.nextFloat(0.6, 0.8), 0.2),
    drawPeak(context, peakX, random.nextFloat(0.9, 1.12), 0.36),
    drawFill(traceRidge(random, 372, 22), getDepthColor(context.palette, 0.5)),
    drawPineRow(
      random,
      createHillProfile(random, 430, 10),
      48,
      getDepthColor(context.palette, 0.7),
    ),
    drawCliff(context, cliffX, 362),
    drawFigure([cliffX - 26, 362], 76, context.palette.shadow, {
      outfit: 'backpack',
      pose: random.pickItem<Pose>(['cheering', 'walking', 'heroic']),
    }),
    drawBirds(context, 70, 235),
  ];
}

export const FORESTS_SCENES: Record<string, Scene> = {
  forest: {
    draw: drawForest,
    subjects: 'forest wilderness deer bear wolf fox',
    themes: 'nature animal hunter hunting survival fairy_tale creature elf spirit quest',
    affinities: ['Fantasy', 'Animation', 'Adventure', 'Family', 'thoughtful'],
  },
  deepWoods: {
    draw: drawDeepWoods,
    subjects: 'woods folk_horror werewolf witch swamp slasher',
    themes:
      'forest cult missing disappearance monster creature supernatural creepy curse atmospheric',
    affinities: ['Horror', 'Mystery', 'Thriller', 'scary'],
  },
  jungle: {
    draw: drawJungle,
    subjects: 'jungle dinosaur rainforest volcano treasure_hunt archaeologist prehistoric',
    themes: 'treasure amazon explorer expedition ape tribe artifact',
    affinities: ['Adventure', 'adventurous'],
  },
  mountains: {
    draw: drawMountains,
    subjects: 'mountain climber climbing everest himalaya alp hiking mountaineer',
    themes: 'quest journey expedition survival wilderness travel epic nature',
    affinities: ['Adventure', 'Documentary', 'adventurous', 'inspiring'],
  },
};
