import {getDepthColor, setAlpha} from '../drawing/color.js';
import {drawFigure, selectOutfit, type Pose} from '../drawing/figures.js';
import {drawBirds, drawHalo, drawRays, drawSky, drawSkyGradient} from '../drawing/sky.js';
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
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawHills, drawKnoll} from '../drawing/terrain.js';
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
  const [x, y, radius] = [random.nextFloat(-25, 25), 180, random.nextFloat(112, 132)];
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
    drawKnoll(context, 0, 415, 25),
    drawFigure([random.nextFloat(-70, 70), 416], 96, palette.shadow, {
      pose: 'running',
      outfit: selectOutfit(context),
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
      outfit: selectOutfit(context),
    }),
    drawBirds(context, -150, 110),
  ];
}

function drawProfile(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const head =
    'M-150 470q10-50 62-72 18-10 18-44 0-26-18-52C-150 220-140 70-6 62 70 58 108 104 108 166q0 16-4 26l30 56q2 10-22 14l6 20-12 8 8 10-10 14q10 42-28 42-30 0-44 6-6 40 30 60t48 48Z';
  const circuits = mapRange(0, 359, 30, degrees => [
    getPolarPoint(-10, 175, 34, degrees),
    getPolarPoint(-10, 175, 58, degrees),
    getPolarPoint(-10, 175, random.nextFloat(70, 94), degrees + 16),
  ]);
  const circuitBoard = [
    drawStroke(
      circuits.map(points => traceLine(...points)),
      palette.horizon,
      2.5,
    ),
    drawFill(
      [traceCircle(-10, 175, 24), ...circuits.map(points => traceCircle(...points[2], 5))],
      palette.accent,
    ),
  ];
  const innerWorld = [
    drawGradient(traceArch(-10, 262, 150, 168), palette.sky, palette.horizon),
    drawFill(traceCircle(random.nextFloat(-35, 15), random.nextFloat(150, 200), 32), palette.light),
    drawFill('M-85 263v-30q40-26 80-4t70-6v40Z', palette.midtone),
    drawFigure([-10, 262], 66, palette.shadow, {pose: 'walking'}),
  ];
  const ripples = mapIndexes(6, index =>
    drawFill(
      traceCircle(-10 + index * 3, 178, 88 - index * 15),
      [palette.accent, palette.shadow][index % 2],
    ),
  );
  const mind =
    hasTerm('psychological mental_illness obsession') && random.nextBoolean()
      ? ripples
      : innerWorld;
  return [
    drawSkyGradient(context, 380),
    random.nextBoolean()
      ? drawRays(-10, 180, 18, setAlpha(palette.light, 0.14))
      : drawHalo(-10, 190, 150, palette.light),
    [
      [46, 0.25],
      [22, 0.55],
    ].map(([x, alpha]) => drawGroup({x}, drawFill(head, setAlpha(palette.accent, alpha)))),
    drawFill(head, palette.shadow),
    hasTerm('artificial_intelligence robot android cyborg') ? circuitBoard : mind,
    drawGround(context, 452),
  ];
}

export const SURREAL_SCENES: Record<string, Scene> = {
  spiral: {
    draw: drawSpiral,
    subjects: 'alternate_reality hypnosis subconscious amnesia parallel_universe',
    themes:
      'dream surreal nonlinear memory twist unreliable_narrator psychological puzzle hallucination dimension',
    affinities: ['Mystery', 'Thriller', 'Science Fiction', 'mind-bending'],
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
  profile: {
    draw: drawProfile,
    subjects: 'artificial_intelligence android cyborg mental_illness dementia robot',
    themes:
      'biopic psychological memory identity genius character_study obsession philosophical biography portrait racism',
    affinities: ['Documentary', 'Drama', 'thoughtful', 'mind-bending'],
  },
};
