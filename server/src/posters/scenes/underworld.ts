import {getDepthColor, isWarmPalette, mixColors, setAlpha} from '../drawing/color.js';
import {drawBust, drawFigure, drawFigureGroup, type Pose} from '../drawing/figures.js';
import {drawSky, drawSun, drawSunlitSky} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  mapIndexes,
  mapRange,
  traceBand,
  traceEllipse,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawPlain, drawWater} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawBackRoom(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-20, 20);
  const lampY = random.nextFloat(85, 125);
  const seatOffsets = random.pickItem([[0], [-62, 62], [-105, 0, 105]]);
  const scale = seatOffsets.length === 1 ? 0.68 : 0.5;
  const banknotes = [-70, -20, 45].map(offset =>
    mapIndexes(random.nextInteger(1, 4), level =>
      traceRect(x + offset + random.nextFloat(-3, 3), 376 - level * 7, 36, 5.5),
    ).join(''),
  );
  return [
    drawGradient(traceBand(0, 440), palette.shadow, getDepthColor(palette, 0.55)),
    drawGradient(
      tracePolygon([x - 44, lampY], [x + 44, lampY], [x + 215, 400], [x - 215, 400]),
      palette.light,
      palette.horizon,
      palette.midtone,
    ),
    drawStroke(`M${x} 0V${lampY - 30}`, getDepthColor(palette, 0.4), 3),
    drawFill(`M${x - 50} ${lampY}a50 40 0 0 1 100 0Z`, palette.accent),
    seatOffsets.map(offset => drawBust(context, [x + offset, 372], scale)),
    drawGround(context, 398),
    drawFill(traceEllipse(x, 388, 195, 27), getDepthColor(palette, 0.4)),
    drawFill(banknotes, palette.light),
  ];
}

function drawDocks(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(10, 60);
  const drawCrane = (craneX: number, scale: number, depth: number): Markup =>
    drawGroup(
      {x: craneX, y: 380, scale},
      drawStroke(
        'M-36 0v-200h72V0M-36-70l72-65M36-70l-72-65v-65L0-275l36 75M-100-200H230M-100-200L0-275l170 75M-36-70h72',
        getDepthColor(palette, depth),
        6,
      ),
      drawStroke('M170-200v52l-24 16h48l-24-16', getDepthColor(palette, depth), 2),
      drawFill(traceRect(132, -132, 76, 30), getDepthColor(palette, depth)),
    );
  const containers = [-380, -290, -200, 140, 230, 320].map(stackX =>
    mapIndexes(random.nextInteger(1, 3), level => {
      const y = 370 - level * 38;
      const color = random.pickItem([
        getDepthColor(palette, 0.6),
        mixColors(palette.accent, palette.shadow, 0.3),
      ]);
      return [
        drawFill(traceRect(stackX, y, 86, 36), color),
        drawStroke(
          mapRange(stackX + 8, stackX + 80, 10, ribX => `M${ribX} ${y + 6}v24`),
          setAlpha(palette.shadow, 0.4),
          2,
        ),
      ];
    }),
  );
  return [
    drawSunlitSky(context, 360, [x, 280]),
    drawCrane(210, 0.55, 0.3),
    drawWater(context, 362, x),
    drawCrane(random.nextFloat(-125, -95), random.nextFloat(0.95, 1.15), 0.8),
    containers,
    drawGround(context, 404),
    drawFigureGroup(context, [x, 405], 92),
  ];
}

function drawShowdown(context: SceneContext): Markup {
  const {palette, random} = context;
  const storefronts = [
    [60, 0.45, 0.35],
    [105, 0.7, 0.55],
    [175, 1.1, 0.8],
    [310, 1.3, 0.9],
  ].map(([offset, scale, depth]) =>
    [-1, 1].map(side =>
      drawGroup(
        {x: side * offset, y: 335 + scale * 55, scale, isMirrored: side < 0},
        drawFill(
          `M-4 0v-66h-22v-6l26-14v${-random.nextInteger(45, 75)}h26v-16h48v16h26V0ZM-24 0v-68h4V0Z`,
          getDepthColor(palette, depth),
        ),
        drawFill(
          [traceRect(16, -120, 16, 24), traceRect(56, -120, 16, 24), traceRect(18, -54, 26, 30)],
          setAlpha(palette.light, 0.8),
        ),
      ),
    ),
  );
  return [
    drawSky(context, 350),
    drawSun(context, 0, random.nextFloat(190, 280), random.nextFloat(65, 105)),
    drawPlain(context, 350, palette.horizon),
    storefronts,
    drawFill('M-20 408h40l44 82H-64Z', setAlpha(palette.shadow, 0.6)),
    drawFigure([0, 410], 155, palette.shadow, {
      pose: random.pickItem<Pose>(['heroic', 'standing']),
      outfit: 'hatAndCoat',
    }),
  ];
}

export const UNDERWORLD_SCENES: Record<string, Scene> = {
  backRoom: {
    draw: drawBackRoom,
    subjects: 'mafia gangster mob con_artist cartel kingpin',
    themes: 'gambling drug corruption interrogation money conspiracy heist',
    affinities: ['Crime', 'dark'],
  },
  docks: {
    draw: drawDocks,
    subjects: 'drug smuggling trafficking gangster dock',
    themes: 'undercover police cartel gritty assassin corruption mafia harbor',
    affinities: ['Crime', 'Thriller', 'Action'],
  },
  showdown: {
    draw: drawShowdown,
    subjects: 'western gunslinger wild_west old_west saloon',
    themes: 'sheriff outlaw marshal bandit bounty',
    affinities: ['Western'],
    acceptsPalette: isWarmPalette,
  },
};
