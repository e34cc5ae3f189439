import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, isNightPalette} from '../drawing/color.js';
import {drawFigure, type Pose} from '../drawing/figures.js';
import {drawHalo, drawSky, drawSkyGradient, drawStars, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {
  drawGround,
  drawHills,
  drawKnoll,
  drawPlain,
  drawRidges,
  traceRidge,
} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawNeonGrid(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const horizonY = 315;
  const radius = random.nextInteger(95, 120);
  const slits = mapIndexes(5, index => {
    const offset = 8 + index * 17;
    const halfWidth = Math.sqrt(radius ** 2 - offset ** 2) + 1;
    return traceRect(x - halfWidth, 215 + offset, halfWidth * 2, 2 + index * 1.6);
  });
  const gridLines = [
    ...mapRange(-2400, 2400, 120, lineX => traceLine([x + lineX / 6, horizonY], [x + lineX, 520])),
    ...mapIndexes(8, index => `M-400 ${horizonY + index * index * 3.4}h800`),
  ];
  return [
    drawSkyGradient(context, horizonY + 40),
    drawStars(context, 220),
    drawHalo(x, 215, radius * 0.85, palette.horizon),
    drawGradient(traceCircle(x, 215, radius), palette.light, palette.accent),
    drawFill(slits, palette.sky),
    random.nextBoolean()
      ? drawTowerRow(context, 255, 45, 0.62)
      : drawFill(traceRidge(random, 292, 30), getDepthColor(palette, 0.62)),
    drawPlain(context, horizonY, getDepthColor(palette, 0.7)),
    drawStroke(gridLines, palette.horizon, 1.6),
    drawFill(traceEllipse(x, 405, 64, 12), palette.accent),
    drawFigure([x, 405], 150, palette.shadow, {
      pose: random.pickItem<Pose>(['walking', 'heroic']),
      outfit: 'coat',
    }),
  ];
}

function drawRobot(context: SceneContext): Markup {
  const {palette, random} = context;
  const color = getDepthColor(palette, 0.72);
  const head = random.pickItem([
    traceRect(-44, -292, 88, 66),
    'M-46-226v-26a46 44 0 0 1 92 0v26Z',
    'M-50-292H50l-14 66h-72Z',
  ]);
  const eyes = random.pickItem([
    traceCircle(-19, -256, 10) + traceCircle(19, -256, 10),
    traceRect(-30, -264, 60, 11),
    traceCircle(0, -258, 16),
  ]);
  return [
    drawSky(context, 390),
    drawSun(context, -30, 175, random.nextFloat(85, 115)),
    random.nextBoolean() ? drawDistantCity(context, 295) : drawRidges(context, 345, 420),
    drawGroup(
      {x: -30, y: 415},
      drawStroke(
        'M-74-192l-22 56 4 50M74-192l30 52 34 18M-28-100l-6 100M28-100l6 100',
        getDepthColor(palette, 0.86),
        27,
      ),
      drawStroke('M0-210v-108', color, 5),
      drawFill(
        [
          head,
          traceRect(-14, -230, 28, 20),
          'M-70-214H70L48-96h-96Z',
          traceCircle(-74, -194, 23),
          traceCircle(74, -194, 23),
        ],
        color,
      ),
      drawFill(eyes, palette.light),
      drawFill(
        [
          traceCircle(0, -320, 7),
          traceCircle(0, -168, 17),
          ...[-22, -4, 14].map(x => traceRect(x, -130, 9, 14)),
        ],
        palette.accent,
      ),
    ),
    drawGround(context, 412),
    drawFigure([135, 413], 70, palette.shadow, {pose: 'cheering', isMirrored: true}),
  ];
}

function drawHeartbeat(context: SceneContext): Markup {
  const {palette, random} = context;
  const y = random.nextFloat(150, 185);
  const pulse = `M-400 ${y}H-92l14-20 16 20h22l18 44 30-128 28 112 14-28h30l12-14 14 14H400`;
  const windows = mapRange(315, 385, 23, windowY =>
    mapRange(-138, 130, 22, x =>
      random.nextBoolean(0.65) && Math.abs(x + 6) > 30 ? traceRect(x, windowY, 12, 12) : '',
    ).join(''),
  );
  return [
    drawSky(context, 400),
    drawHalo(0, y, 80, palette.light),
    drawFill(traceCircle(0, y, 84), palette.accent),
    drawStroke(pulse, palette.light, 6),
    drawTowerRow(context, 300, 60, 0.3),
    drawFill(
      [traceRect(-150, 302, 300, 120), traceRect(-44, 278, 88, 40), traceBand(410)],
      getDepthColor(palette, 0.82),
    ),
    drawFill([...windows, traceRect(-16, 376, 32, 34)], palette.light),
    drawFill([traceRect(-6, 292, 12, 38), traceRect(-19, 305, 38, 12)], palette.accent),
  ];
}

function drawAtom(context: SceneContext): Markup {
  const {palette, random} = context;
  const phase = random.nextFloat(0, 60);
  const orbits = [0, 60, 120].map(degrees => {
    const [x, y] = getPolarPoint(0, 0, 1, random.nextFloat(0, 360));
    return drawGroup(
      {y: 190, rotation: phase + degrees},
      drawStroke(traceEllipse(0, 0, 138, 50), palette.light, 3),
      drawFill(traceCircle(x * 138, y * 50, 10), palette.accent),
    );
  });
  return [
    drawSkyGradient(context, 440),
    drawStars(context, 340),
    drawHalo(0, 190, 72, palette.light),
    drawGradient(traceCircle(0, 190, 28), palette.light, palette.accent),
    orbits,
    drawHills(context, 385, 430),
    drawKnoll(context, 0, 418, 30),
    drawFigure([random.nextFloat(-40, 40), 419], 84, palette.shadow, {outfit: 'coat'}),
  ];
}

export const SCIENCE_SCENES: Record<string, Scene> = {
  neonGrid: {
    draw: drawNeonGrid,
    subjects: 'cyberpunk virtual_reality video_game hacker simulation arcade',
    themes:
      'computer internet technology artificial_intelligence futuristic neon digital online anime',
    affinities: ['Science Fiction', 'mind-bending'],
    acceptsPalette: isNightPalette,
  },
  robot: {
    draw: drawRobot,
    subjects: 'robot mecha',
    themes: 'android machine inventor',
    affinities: ['Science Fiction'],
  },
  heartbeat: {
    draw: drawHeartbeat,
    subjects: 'medical hospital surgeon paramedic',
    themes: 'doctor nurse illness patient cancer pandemic disease',
    affinities: [],
  },
  atom: {
    draw: drawAtom,
    subjects: 'science physicist physics mathematician atomic',
    themes: 'genius scientist nuclear experiment chemistry',
    affinities: ['Documentary'],
  },
};
