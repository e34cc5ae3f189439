import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, selectOutfit, type Outfit, type Pose} from '../drawing/figures.js';
import {drawPineRow} from '../drawing/plants.js';
import {drawHalo, drawRays, drawSky, drawSun} from '../drawing/sky.js';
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
  type Point,
} from '../drawing/svg.js';
import {drawGround} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawDoorway(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-50, 50);
  const [width, height] = [random.nextInteger(92, 120), random.nextInteger(205, 245)];
  const isArched = random.nextBoolean(0.4);
  const traceOpening = (margin: number): string =>
    isArched
      ? traceArch(x, 330, width + margin * 2, height + margin)
      : traceRect(
          x - width / 2 - margin,
          330 - height - margin,
          width + margin * 2,
          height + margin,
        );
  const spread = random.nextFloat(-110, 110);
  const door = tracePolygon(
    [x + width / 2, 330 - height],
    [x + width / 2 + 46, 308 - height],
    [x + width / 2 + 46, 352],
    [x + width / 2, 330],
  );
  return [
    drawGradient(traceBand(0, 332), palette.shadow, getDepthColor(palette, 0.6)),
    [110, 66, 32, 9].map(margin => drawFill(traceOpening(margin), setAlpha(palette.horizon, 0.1))),
    drawGradient(traceOpening(0), palette.light, mixColors(palette.light, palette.horizon, 0.7)),
    drawGround(context, 330),
    drawGradient(
      tracePolygon(
        [x - width / 2, 330],
        [x + width / 2, 330],
        [x + spread + 210, 500],
        [x + spread - 210, 500],
      ),
      palette.horizon,
      palette.midtone,
    ),
    isArched ? '' : drawFill(door, getDepthColor(palette, 0.42)),
    drawFill(
      tracePolygon([x - 11, 330], [x + 12, 330], [x + spread + 48, 500], [x + spread - 48, 500]),
      palette.shadow,
    ),
    drawFigure([x, 330], random.nextFloat(105, 145), palette.shadow, {
      outfit: selectOutfit(context),
    }),
  ];
}

function drawCorridor(context: SceneContext): Markup {
  const {palette, random} = context;
  const frames = mapIndexes(9, index => {
    const scale = 9 * 0.76 ** index;
    const color = getDepthColor(palette, 0.95 - index * 0.11);
    const doors = [-1, 1].map(side =>
      tracePolygon([side * 46, -34], [side * 41, -30], [side * 41, 49], [side * 46, 55]),
    );
    return drawGroup(
      {scale},
      drawFill(traceRect(-50, -70, 100, 130), color),
      drawFill([...doors, 'M-50 60l12-14.4h76L50 60Z'], setAlpha(palette.shadow, 0.35)),
      drawFill('M-11-65h22l-1 4h-20Z', setAlpha(palette.light, 0.8)),
    );
  });
  return drawGroup(
    {x: random.nextFloat(-25, 25), y: 240, rotation: random.nextFloat(-12, 12)},
    frames,
    drawFill(traceRect(-38, -53, 76, 99), palette.light),
    drawFill('M-9 80H9l24 190h-66Z', setAlpha(palette.shadow, 0.7)),
    drawFigure([0, 82], 112, palette.shadow, {
      pose: random.pickItem<Pose>(['standing', 'walking']),
      outfit: selectOutfit(context),
    }),
  );
}

function drawEye(context: SceneContext): Markup {
  const {palette, random} = context;
  const traceAlmond = (scale: number): string =>
    `M${-172 * scale} 0Q0 ${-184 * scale} ${172 * scale} 0Q0 ${184 * scale} ${-172 * scale} 0Z`;
  const x = random.nextFloat(-22, 22);
  const fibres = mapRange(0, 359, 9, degrees =>
    traceLine(
      getPolarPoint(x, 0, 46, degrees),
      getPolarPoint(x, 0, random.nextFloat(58, 74), degrees),
    ),
  );
  return [
    drawFill(traceBand(0), palette.shadow),
    drawGroup(
      {y: random.nextFloat(215, 245), rotation: random.nextFloat(-10, 10)},
      [3.4, 2.7, 2.1, 1.6, 1.25].map((scale, index) =>
        drawFill(traceAlmond(scale), getDepthColor(palette, 0.85 - index * 0.15)),
      ),
      random.nextBoolean() ? drawRays(0, 0, 24, setAlpha(palette.shadow, 0.25)) : '',
      drawFill(traceAlmond(1), palette.light),
      drawGradient(traceCircle(x, 0, 80), palette.midtone, palette.accent),
      drawStroke([...fibres, traceCircle(x, 0, 80)], setAlpha(palette.shadow, 0.5), 2),
      drawFill(traceCircle(x, 0, 42), palette.shadow),
      drawFigure([x, 28], 56, palette.light, {
        pose: random.pickItem<Pose>(['standing', 'running']),
      }),
    ),
  ];
}

function drawKeyhole(context: SceneContext): Markup {
  const {palette, random} = context;
  const traceKeyhole = (margin: number): string =>
    `M${-46 - margin} ${266 + margin * 0.4}A${100 + margin} ${100 + margin} 0 1 1 ${46 + margin} ${266 + margin * 0.4}L${92 + margin * 1.2} ${420 + margin}H${-92 - margin * 1.2}Z`;
  return [
    drawSky(context, 340),
    drawSun(
      context,
      random.nextFloat(-25, 25),
      random.nextFloat(150, 200),
      random.nextFloat(34, 52),
    ),
    random.nextBoolean()
      ? drawTowerRow(context, 225, 70, 0.25)
      : drawPineRow(random, () => 300, 80, getDepthColor(palette, 0.25)),
    drawFill('M-100 420l60-90h80l60 90Z', palette.horizon),
    drawFigure([0, 400], 118, palette.shadow, {
      pose: 'walking',
      outfit: random.pickItem<Outfit>(['hatAndCoat', 'dress', 'coat']),
    }),
    [0, 12, 52, 110].map((margin, index) =>
      drawFill(
        `M-400-100V600H400V-100Z${traceKeyhole(margin)}`,
        index === 0 ? palette.accent : getDepthColor(palette, 0.45 + index * 0.14),
      ),
    ),
  ];
}

function drawFingerprint(context: SceneContext): Markup {
  const {palette, random} = context;
  const ridges = mapRange(7, 84, 11, radius => {
    const startDegrees = random.nextFloat(0, 360);
    return [0, 180]
      .map(offset =>
        traceLine(
          ...mapRange(0, random.nextFloat(140, 170), 10, (degrees): Point => {
            const [x, y] = getPolarPoint(0, 0, radius, startDegrees + offset + degrees);
            return [x * 0.8, y];
          }),
        ),
      )
      .join('');
  });
  return [
    drawSky(context, 400),
    random.nextBoolean()
      ? drawDistantCity(context, 290)
      : drawPineRow(random, () => 410, 130, getDepthColor(palette, 0.5), 0.4),
    drawGround(context, 425),
    drawGroup(
      {
        x: random.nextFloat(-45, -10),
        y: random.nextFloat(175, 205),
        rotation: random.nextFloat(-40, -20),
      },
      drawHalo(0, 0, 105, palette.light),
      drawGradient(traceCircle(0, 0, 108), palette.light, palette.horizon),
      drawStroke(ridges, mixColors(palette.accent, palette.shadow, 0.3), 4.5),
      drawStroke([traceCircle(0, 0, 108), 'M0 110v40'], palette.shadow, 15),
      drawStroke('M0 155v150', palette.shadow, 30),
    ),
  ];
}

export const SUSPENSE_SCENES: Record<string, Scene> = {
  fingerprint: {
    draw: drawFingerprint,
    subjects: 'detective whodunit procedural true_crime forensic sleuth',
    themes: 'murder investigation clue mystery serial_killer',
    affinities: ['Mystery', 'Crime'],
  },
  doorway: {
    draw: drawDoorway,
    subjects: 'home_invasion exorcism basement possession portal slasher demon',
    themes:
      'kidnapping psychological serial_killer disturbing abuse secret cult stranger religion ghost supernatural',
    affinities: ['Horror', 'Thriller', 'Mystery', 'dark', 'scary'],
  },
  corridor: {
    draw: drawCorridor,
    subjects: 'asylum bunker claustrophobic psychiatric haunted',
    themes:
      'trapped experiment psychological hostage mental_illness laboratory conspiracy tense found_footage ghost',
    affinities: ['Thriller', 'Horror', 'dark', 'mind-bending'],
  },
  eye: {
    draw: drawEye,
    subjects: 'surveillance stalker voyeur psychic dystopia dystopian',
    themes:
      'obsession paranoia body_horror psychological witness identity disturbing unreliable_narrator',
    affinities: ['Thriller', 'Horror', 'Mystery', 'mind-bending'],
  },
  keyhole: {
    draw: drawKeyhole,
    subjects: 'blackmail keyhole whodunit',
    themes: 'secret mystery twist infidelity erotic affair double_life con_artist',
    affinities: ['Mystery', 'Thriller', 'Crime'],
  },
};
