import {drawDistantCity, traceArchRow, traceTurret} from '../drawing/buildings.js';
import {getDepthColor, mixColors} from '../drawing/color.js';
import {drawFigure, drawFigureGroup} from '../drawing/figures.js';
import {createBranches, traceRoundTree} from '../drawing/plants.js';
import {drawParticles, drawSky, drawSun, drawSunlitSky, scatterPoints} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  mapIndexes,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawKnoll, drawPlain, drawRidges, drawWater} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawPagoda({palette, random}: SceneContext, x: number): Markup {
  const tierCount = random.nextInteger(3, 5);
  const tiers = mapIndexes(tierCount, index =>
    drawGroup(
      {x, y: 400 - index * 50 + index * index * 1.6, scale: 1.05 - index * 0.11},
      drawFill('M-40 4v-40q-28 0-40-18 34 6 56-16h48q22 22 56 16-12 18-40 18V4Z', palette.shadow),
      drawFill(
        [-26, -6, 14].map(windowX => traceRect(windowX, -32, 12, 14)),
        palette.accent,
      ),
    ),
  );
  return [drawStroke(`M${x} 300V${330 - tierCount * 43}`, palette.shadow, 3), tiers];
}

function drawTemple(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-95, -65);
  const {markup: branches, tips} = createBranches(random, [0, 0], 190, palette.shadow);
  const blossoms = drawFill(
    tips.map(([tipX, tipY]) => traceCircle(tipX, tipY, random.nextFloat(4, 9))),
    palette.accent,
  );
  const sword = drawStroke('M38-78l44-34', palette.shadow, 2.4);
  return [
    drawSky(context, 380),
    drawSun(context, 40, random.nextFloat(230, 280), random.nextFloat(85, 120)),
    drawRidges(context, 335, 425),
    drawPagoda(context, x),
    drawGroup(
      {x: 250, y: 60, rotation: -100},
      drawStroke('M0 0v220', palette.shadow, 12),
      branches,
      blossoms,
    ),
    drawKnoll(context, -10, 400, 35),
    hasTerm('martial_art samurai ninja kung_fu karate')
      ? drawFigure([60, 402], 100, palette.shadow, {
          pose: 'lunging',
          prop: hasTerm('sword samurai ninja') ? sword : '',
        })
      : drawFigureGroup(context, [70, 403], 74),
    drawParticles(random, 30, 100, palette.accent),
  ];
}

function drawPalace(context: SceneContext): Markup {
  const {palette, random} = context;
  const color = getDepthColor(palette, 0.68);
  const drawDome = (x: number, y: number, scale: number): Markup =>
    drawGroup(
      {x, y, scale},
      drawFill('M-34 40V-10C-66-56-16-72-2-96l2-26 2 26C16-72 66-56 34-10V40Z', color),
    );
  const towerX = random.nextInteger(135, 160);
  const lanterns = scatterPoints(random, 22, 40, 230).map(([x, y]) =>
    tracePolygon([x - 5, y], [x + 5, y], [x + 3, y + 12], [x - 3, y + 12]),
  );
  return [
    drawSunlitSky(context, 360, [0, 215]),
    drawFill(lanterns, palette.accent),
    drawDome(0, 258, random.nextFloat(0.95, 1.25)),
    [-1, 1].map(side => [
      drawDome(side * 82, 284, 0.52),
      drawDome(side * towerX, 215, 0.28),
      drawDome(side * 290, 312, 0.5),
    ]),
    drawFill(
      [
        traceRect(-112, 292, 224, 80),
        traceRect(-46, 266, 92, 40),
        traceBand(330, 372),
        ...[-towerX, towerX].map(
          x =>
            traceRect(x - 9, 220, 18, 130) +
            traceRect(x - 14, 222, 28, 5) +
            traceRect(x - 14, 272, 28, 5),
        ),
      ],
      color,
    ),
    drawFill(
      [
        traceArch(0, 362, 46, 78),
        ...[-76, 76].flatMap(x => traceArchRow(x, 356, 2, 30, 40)),
        ...[-275, 275].flatMap(x => traceArchRow(x, 360, 8, 28, 20)),
      ],
      palette.light,
    ),
    drawWater(context, 366, 0),
    drawKnoll(context, 0, 428, 20),
    drawFigureGroup(context, [0, 428], 78),
  ];
}

function drawColumns(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const stoneColor = mixColors(palette.light, palette.horizon, 0.4);
  const shadeColor = getDepthColor(palette, 0.3);
  const isAncient = hasTerm('ancient rome roman greek mythology');
  const spacing = random.pickItem([34, 47.6]);
  const columns = mapRange(
    -119,
    120,
    spacing,
    x => traceRect(x - 9, -128, 18, 128) + traceRect(x - 13, -130, 26, 7),
  );
  const dome = [
    drawFill(
      'M-66-160v-52h8a58 62 0 0 1 50-60v-18L0-304l8 14v18a58 62 0 0 1 50 60h8v52Z',
      shadeColor,
    ),
    drawFill(traceArchRow(0, -186, 7, 17, 20), stoneColor),
  ];
  return [
    drawSunlitSky(context, 370, [0, 190]),
    isAncient ? drawRidges(context, 310, 400) : drawDistantCity(context, 255),
    drawGroup(
      {y: 360, scale: random.nextFloat(0.95, 1.1)},
      !isAncient && hasTerm('politics political president senator election government') ? dome : '',
      drawFill(traceRect(-126, -132, 252, 134), getDepthColor(palette, 0.7)),
      drawFill([...columns, 'M-140-130v-18h-8L0-204l148 56h-8v18Z'], stoneColor),
      drawFill('M-104-154L0-192l104 38Z', shadeColor),
      drawFill(traceCircle(0, -169, 9), stoneColor),
      mapIndexes(7, index =>
        drawFill(
          traceRect(-146 - index * 18, index * 11, 292 + index * 36, 150),
          getDepthColor(palette, 0.05 + index * 0.12),
        ),
      ),
    ),
    drawGround(context, 440),
    drawFigure([random.nextFloat(-70, 70), 412], 84, palette.shadow, {
      pose: 'walking',
      outfit: 'coat',
    }),
  ];
}

function drawManor(context: SceneContext): Markup {
  const {palette, random} = context;
  const windows = [-14, -54].flatMap(y => [
    ...[-100, 100].flatMap(x => traceArchRow(x, y, 4, 25, 25)),
    ...traceArchRow(0, y - 4, 3, 27, 28),
  ]);
  const topiaries = [-1, 1].map(side =>
    [0, 1, 2].map(index =>
      drawFill(
        `M${side * (78 + index * 50)} ${305 - index * 4}q${26 + index * 10} ${70 + index * 34} 0 ${76 + index * 32}q${-26 - index * 10} 0 0 ${-76 - index * 32}Z`,
        getDepthColor(palette, 0.72 + index * 0.14),
      ),
    ),
  );
  return [
    drawSunlitSky(context, 330, [0, 195]),
    drawFill(
      mapRange(-400, 400, 66, x => traceRoundTree(random, x, 345, random.nextFloat(80, 130))),
      getDepthColor(palette, 0.25),
    ),
    drawGroup(
      {y: 335},
      drawFill(
        [
          'M-162-88l18-30h288l18 30Z',
          ...[-124, -76, 64, 112].map(x => traceRect(x, -136, 12, 20)),
          random.pickItem([
            'M-26-130v-30a26 28 0 0 1 52 0v30Z',
            traceTurret(-140, -90, 34, 24) + traceTurret(140, -90, 34, 24),
          ]),
        ],
        getDepthColor(palette, 0.8),
      ),
      drawFill(
        [traceRect(-157, -90, 314, 92), 'M-48 0v-112h-8L0-146l56 34h-8V0Z'],
        getDepthColor(palette, 0.52),
      ),
      drawFill([...windows, traceCircle(0, -114, 9)], palette.light),
    ),
    drawPlain(context, 335, getDepthColor(palette, 0.35)),
    drawGradient('M-24 335h48l110 150h-268Z', palette.light, palette.horizon, palette.midtone),
    topiaries,
    drawFigureGroup(context, [0, 418], 80),
  ];
}

export const LANDMARKS_SCENES: Record<string, Scene> = {
  temple: {
    draw: drawTemple,
    subjects: 'samurai martial_art kung_fu ninja karate shaolin dynasty wuxia',
    themes: 'japan china temple anime korea japanese chinese monk',
    affinities: [],
  },
  palace: {
    draw: drawPalace,
    subjects: 'sultan mughal ottoman arabian genie maharaja',
    themes: 'india bollywood indian palace delhi persia iran istanbul',
    affinities: [],
  },
  columns: {
    draw: drawColumns,
    subjects:
      'courtroom lawyer attorney trial president senator ancient_world ancient_rome gladiator supreme_court',
    themes:
      'judge justice election government political corruption rome greek civil_right scandal politics',
    affinities: ['History', 'Documentary'],
  },
  manor: {
    draw: drawManor,
    subjects: 'aristocrat manor regency royalty',
    themes: 'mansion estate whodunit wealthy inheritance victorian class duke butler period_drama',
    affinities: ['History'],
  },
};
