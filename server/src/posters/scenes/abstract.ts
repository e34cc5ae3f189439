import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor} from '../drawing/color.js';
import {drawFigure, type Outfit, type Pose} from '../drawing/figures.js';
import {drawBirds, drawHalo, drawSky, drawSkyGradient, drawStars, drawSun} from '../drawing/sky.js';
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
  traceEllipse,
  traceLine,
  tracePolygon,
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

function drawSpiral(context: SceneContext): Markup {
  const {palette, random} = context;
  const sideCount = random.pickItem([3, 4, 4, 5, 6]);
  const twist = random.nextFloat(7, 15);
  const phase = random.nextFloat(0, 90);
  const [x, y] = [random.nextFloat(-30, 30), random.nextFloat(205, 245)];
  const layerCount = 17;
  const layers = mapIndexes(layerCount, index => {
    const corners = mapIndexes(sideCount, corner =>
      getPolarPoint(x, y, 760 * 0.865 ** index, phase + index * twist + (corner * 360) / sideCount),
    );
    const depth = Math.max(0, 0.85 - index / 18 + (index % 2) * 0.16);
    return drawFill(
      tracePolygon(...corners),
      index === layerCount - 1 ? palette.light : getDepthColor(palette, depth),
    );
  });
  return [
    drawFill(traceBand(0), palette.shadow),
    layers,
    drawGroup(
      {x, y, rotation: random.pickItem([0, -35, 140])},
      drawFigure([0, 36], 72, palette.shadow, {
        pose: random.pickItem<Pose>(['running', 'dancing', 'walking']),
      }),
    ),
  ];
}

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

function drawGear(x: number, y: number, radius: number, color: string): Markup {
  const teeth = mapRange(0, 359, 30, degrees =>
    tracePolygon(
      getPolarPoint(x, y, radius, degrees - 9),
      getPolarPoint(x, y, radius * 1.32, degrees - 5),
      getPolarPoint(x, y, radius * 1.32, degrees + 5),
      getPolarPoint(x, y, radius, degrees + 9),
    ),
  );
  return [
    drawFill(teeth, color),
    drawStroke(
      [
        traceCircle(x, y, radius * 0.95),
        `M${x - radius} ${y}h${radius * 2}M${x} ${y - radius}v${radius * 2}`,
      ],
      color,
      radius * 0.3,
    ),
  ];
}

function drawClock(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [random.nextFloat(-20, 20), 235, random.nextFloat(135, 160)];
  const traceTicks = (step: number, innerRatio: number): string[] =>
    mapRange(0, 359, step, degrees =>
      traceLine(
        getPolarPoint(x, y, radius * innerRatio, degrees),
        getPolarPoint(x, y, radius * 0.91, degrees),
      ),
    );
  return [
    drawSkyGradient(context, 440),
    [-320, -165, 170, 320].map(gearX =>
      drawGear(
        gearX,
        random.nextFloat(40, 340),
        random.nextFloat(42, 70),
        getDepthColor(palette, 0.55),
      ),
    ),
    drawHalo(x, y, radius * 0.85, palette.light),
    drawGradient(traceCircle(x, y, radius), palette.light, palette.horizon),
    drawStroke([...traceTicks(6, 0.87), traceCircle(x, y, radius * 0.62)], palette.midtone, 1.5),
    drawStroke(
      [...traceTicks(30, 0.74), traceCircle(x, y, radius)],
      getDepthColor(palette, 0.8),
      7,
    ),
    drawStroke(
      traceLine(
        getPolarPoint(x, y, radius * 0.46, random.nextFloat(170, 240)),
        [x, y],
        getPolarPoint(x, y, radius * 0.7, random.nextFloat(275, 350)),
      ),
      palette.shadow,
      8,
    ),
    drawFill(traceCircle(x, y, 11), palette.accent),
    drawGround(context, 392),
    drawFigure([x + random.nextFloat(-30, 30), 393], 112, palette.shadow, {
      pose: 'running',
      outfit: random.pickItem<Outfit>(['plain', 'coat', 'dress']),
    }),
  ];
}

function drawStaircase(context: SceneContext): Markup {
  const {palette, random} = context;
  const stepCount = random.nextInteger(9, 13);
  const [topX, topY] = [random.nextFloat(30, 80), random.nextFloat(190, 220)];
  const [run, rise] = [270 / stepCount, (440 - topY) / stepCount];
  const steps = mapIndexes(stepCount + 4, index => [
    drawFill(
      traceRect(topX - 40 - index * run, topY + index * rise, 80 + index * run, rise + 1),
      getDepthColor(palette, Math.min(1, 0.45 + index * 0.045)),
    ),
    drawFill(traceRect(topX - 40 - index * run, topY + index * rise, 80, 3), palette.horizon),
  ]);
  const climberStep = random.nextInteger(4, 6);
  return [
    drawSky(context, 420),
    drawHills(context, 370, 440),
    drawHalo(topX, topY - 52, 62, palette.light),
    drawStroke(traceArch(topX, topY, 56, 108), palette.accent, 10),
    drawFill(traceArch(topX, topY, 56, 108), palette.light),
    steps,
    drawFigure([topX - 32 - climberStep * run, topY + climberStep * rise], 82, palette.shadow, {
      pose: 'walking',
      outfit: random.pickItem<Outfit>(['plain', 'coat', 'dress']),
    }),
    drawBirds(context, -150, 110),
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

export const ABSTRACT_SCENES = {
  spiral: {
    draw: drawSpiral,
    subjects: 'alternate_reality multiverse hypnosis subconscious amnesia parallel_universe',
    themes:
      'dream surreal nonlinear memory twist unreliable_narrator psychological puzzle hallucination dimension',
    affinities: ['Mystery', 'Thriller', 'Science Fiction', 'mind-bending'],
  },
  neonGrid: {
    draw: drawNeonGrid,
    subjects: 'cyberpunk virtual_reality video_game hacker simulation arcade',
    themes:
      'computer internet technology artificial_intelligence futuristic neon digital online anime',
    affinities: ['Science Fiction', 'mind-bending'],
    temperature: 'cool',
  },
  clock: {
    draw: drawClock,
    subjects: 'time_travel time_loop time_machine clock',
    themes: 'nonlinear immortal countdown body_swap',
    affinities: ['mind-bending'],
  },
  staircase: {
    draw: drawStaircase,
    subjects: 'afterlife heaven',
    themes:
      'surreal philosophical identity religion angel dream ambition class absurd social_commentary existential',
    affinities: ['Drama', 'Fantasy', 'thoughtful', 'inspiring', 'quirky'],
  },
  robot: {
    draw: drawRobot,
    subjects: 'robot android mecha cyborg',
    themes: 'artificial_intelligence machine inventor',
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
} satisfies Record<string, Scene>;
