import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawBust, drawFigure, type Pose} from '../drawing/figures.js';
import {
  drawBeam,
  drawBirds,
  drawHalo,
  drawHighSun,
  drawRays,
  drawSky,
  drawSkyGradient,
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
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawVault(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y] = [random.nextFloat(15, 55), 205];
  const phase = random.nextFloat(0, 60);
  const handles = mapRange(phase, phase + 359, 60, degrees => getPolarPoint(x, y, 66, degrees));
  const lasers = mapIndexes(4, () =>
    traceLine([SCENE_LEFT, random.nextFloat(180, 470)], [SCENE_RIGHT, random.nextFloat(180, 470)]),
  );
  return [
    drawGradient(traceBand(0, 402), getDepthColor(palette, 0.85), palette.midtone),
    drawStroke(
      mapRange(-400, 400, 50, lineX => `M${lineX} 0v400`).concat(
        mapRange(0, 400, 40, lineY => `M-400 ${lineY}h800`),
      ),
      setAlpha(palette.shadow, 0.3),
      2,
    ),
    drawHalo(x, y, 125, palette.horizon),
    drawFill(traceCircle(x, y, 152), palette.shadow),
    drawGradient(
      traceCircle(x, y, 140),
      palette.light,
      palette.horizon,
      getDepthColor(palette, 0.35),
    ),
    drawStroke(
      mapRange(15, 360, 30, degrees =>
        traceLine(getPolarPoint(x, y, 116, degrees), getPolarPoint(x, y, 150, degrees)),
      ),
      getDepthColor(palette, 0.6),
      11,
    ),
    drawFill(
      [-62, 30].map(offset => traceRect(x + 104, y + offset, 70, 32)),
      palette.shadow,
    ),
    drawGradient(traceCircle(x, y, 98), getDepthColor(palette, 0.45), getDepthColor(palette, 0.1)),
    drawStroke(
      [traceCircle(x, y, 46), ...handles.map(handle => traceLine([x, y], handle))],
      palette.shadow,
      8,
    ),
    drawFill(traceCircle(x, y, 17), palette.accent),
    drawStroke(lasers, palette.accent, 1.8),
    drawFill(traceCircle(x - 150, 352, 66), setAlpha(palette.light, 0.8)),
    drawGround(context, 400),
    drawFigure([x - 152, 402], 100, palette.shadow, {
      pose: random.pickItem<Pose>(['running', 'reaching', 'walking']),
      outfit: 'backpack',
    }),
  ];
}

function drawEvidenceBoard(context: SceneContext): Markup {
  const {palette, random} = context;
  const pins = mapRange(70, 300, 112, y =>
    mapRange(-345, 345, 115, (x): Point => [
      x + random.nextFloat(-16, 16),
      y + random.nextFloat(-18, 14),
    ]),
  );
  const cards = pins.flat().map(([x, y]) => {
    const portrait = [
      drawFill(traceRect(-28, 10, 56, 54), getDepthColor(palette, random.nextFloat(0.1, 0.45))),
      drawFill([traceEllipse(0, 32, 10, 12), 'M-22 64q0-20 22-20t22 20Z'], palette.shadow),
    ];
    const note = drawStroke('M-24 20h48m-48 13h40m-40 13h48m-48 13h26', palette.midtone, 3);
    return drawGroup(
      {x, y, rotation: random.nextFloat(-12, 12)},
      drawFill(traceRect(-31, 0, 70, 86), setAlpha(palette.shadow, 0.4)),
      drawFill(
        traceRect(-35, -5, 70, 85),
        mixColors(palette.light, palette.horizon, Math.min(1, Math.abs(x) / 300)),
      ),
      random.nextBoolean(0.65) ? portrait : note,
    );
  });
  const threads = pins
    .flat()
    .filter(() => random.nextBoolean(0.6))
    .map(pin => traceLine(pin, random.pickItem([pins[1][3], pins[0][2], pins[2][4]])));
  return [
    drawGradient(
      traceBand(0, 490),
      getDepthColor(palette, 0.45),
      getDepthColor(palette, 0.62),
      palette.shadow,
    ),
    drawGround(context, 488),
    cards,
    drawStroke(threads, palette.accent, 2),
    drawFill(
      pins.flat().map(pin => traceCircle(...pin, 5)),
      palette.accent,
    ),
    drawBust(context, [random.pickItem([-70, 60]), 470], 0.75),
  ];
}

function drawPrison(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-115, -75);
  const figureX = random.nextFloat(30, 80);
  const joints = mapRange(
    290,
    400,
    22,
    (y, row) =>
      `M-400 ${y}h800${mapRange(-400 + (row % 2) * 25, 400, 50, jointX => `M${jointX} ${y}v22`).join('')}`,
  );
  return [
    drawSky(context, 300),
    drawHighSun(context),
    drawBirds(context, 10, 170),
    drawStroke(
      mapRange(-400, 400, 15, coilX => traceCircle(coilX, 254, 14)),
      palette.shadow,
      1.3,
    ),
    drawFill(traceBand(268), getDepthColor(palette, 0.55)),
    drawStroke(joints, getDepthColor(palette, 0.68), 1.5),
    drawBeam([x, 140], [figureX, 410], 190, palette.light),
    drawFill(traceCircle(figureX, 350, 68), setAlpha(palette.light, 0.75)),
    drawGroup(
      {x, y: 420},
      drawFill('M-26 0l6-236-24-16v-52h-12L0-336l56 32H44v52l-24 16L26 0Z', palette.shadow),
      drawFill([traceRect(-34, -298, 31, 28), traceRect(3, -298, 31, 28)], palette.light),
    ),
    drawGround(context, 410),
    drawFigure([figureX, 411], 108, palette.shadow, {
      pose: random.pickItem<Pose>(['running', 'standing']),
    }),
  ];
}

const CARD_SUITS = [
  'M0-36C14-14 32-6 32 10 32 28 10 30 3 16l7 20h-20l7-20C-10 30-32 28-32 10-32-6-14-14 0-36Z',
  'M0 34C-50-4-30-48 0-18 30-48 50-4 0 34Z',
  'M0-38Q12-16 28 0 12 16 0 38-12 16-28 0-12-16 0-38Z',
];

function drawCasino(context: SceneContext): Markup {
  const {palette, random} = context;
  const cardCount = random.nextInteger(3, 5);
  const firstSuitIndex = random.nextInteger(0, 2);
  const cards = mapIndexes(cardCount, index => {
    const suitIndex = (firstSuitIndex + index) % CARD_SUITS.length;
    const suit = drawFill(CARD_SUITS[suitIndex], suitIndex === 0 ? palette.shadow : palette.accent);
    const outline = traceRect(-62, -290, 124, 182);
    return drawGroup(
      {y: 410, rotation: (index - (cardCount - 1) / 2) * 13},
      drawStroke(outline, setAlpha(palette.shadow, 0.3), 17),
      drawStroke(outline, palette.light, 12),
      drawFill(outline, palette.light),
      drawGroup({y: -198}, suit),
      drawGroup({x: -48, y: -270, scale: 0.32}, suit),
    );
  });
  const chipStacks = mapRange(-340, 340, 68, (x, index) => {
    const chipYs = mapIndexes(random.nextInteger(2, 8), level => 404 - level * 11);
    return [
      drawFill(
        chipYs.map(y => traceRect(x - 29, y, 58, 9)),
        index % 2 === 0 ? palette.accent : getDepthColor(palette, 0.75),
      ),
      drawFill(
        chipYs.flatMap(y => [-22, -4, 14].map(offset => traceRect(x + offset, y, 8, 9))),
        palette.light,
      ),
    ];
  });
  return [
    drawSkyGradient(context, 440),
    drawRays(0, 260, 16, setAlpha(palette.light, 0.12)),
    cards,
    chipStacks,
    drawGround(context, 414),
  ];
}

export const CRIME_SCENES: Record<string, Scene> = {
  vault: {
    draw: drawVault,
    subjects: 'heist vault bank_robbery bank_robber safecracker',
    themes: 'thief thieves robbery bank money steal diamond con_artist fraud',
    affinities: ['Crime'],
  },
  evidenceBoard: {
    draw: drawEvidenceBoard,
    subjects: 'true_crime procedural detective whodunit cold_case',
    themes:
      'investigation serial_killer murder fbi conspiracy journalism suspect investigate police',
    affinities: ['Crime', 'Mystery', 'Documentary'],
  },
  prison: {
    draw: drawPrison,
    subjects: 'prison inmate jail death_row prisoner penitentiary',
    themes: 'convict escape imprisoned',
    affinities: [],
  },
  casino: {
    draw: drawCasino,
    subjects: 'gambling casino poker vegas gambler',
    themes: 'con_artist magician hustler bet',
    affinities: [],
  },
};
