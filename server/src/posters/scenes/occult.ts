import {FLAME_COLOR, getDepthColor, isNightPalette, setAlpha} from '../drawing/color.js';
import {drawFigure, selectOutfit} from '../drawing/figures.js';
import {traceBlades} from '../drawing/plants.js';
import {drawBirds, drawHalo, drawSky, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawCandle({palette}: SceneContext, x: number, height: number): Markup {
  const topY = 410 - height;
  return [
    drawHalo(x, topY - 16, 15, palette.light),
    drawGradient(traceRect(x - 11, topY, 22, height), palette.light, palette.midtone),
    drawFill(`M${x} ${topY - 3}q-15-8 0-34q15 26 0 34Z`, FLAME_COLOR),
    drawFill(`M${x} ${topY - 4}q-7-4 0-17q7 13 0 17Z`, palette.light),
  ];
}

function drawMirror(context: SceneContext): Markup {
  const {palette, random} = context;
  const glass = random.nextBoolean() ? traceEllipse(0, 215, 95, 140) : traceArch(0, 352, 180, 280);
  const [crackX, crackY] = [random.pickItem([-34, 34]), random.nextFloat(145, 170)];
  const cracks = mapRange(0, 359, 50, degrees =>
    traceLine(
      [crackX, crackY],
      getPolarPoint(crackX, crackY, 20, degrees + random.nextFloat(-16, 16)),
      getPolarPoint(crackX, crackY, random.nextFloat(30, 48), degrees),
    ),
  );
  const apparition =
    'M-58 325q0-58 18-68l30-12v-16q-16-10-17-38 0-36 27-36t27 36q-1 28-17 38v16l30 12q18 10 18 68Q0 372-58 325Z';
  return [
    drawGradient(traceBand(0, 412), palette.shadow, getDepthColor(palette, 0.55)),
    drawHalo(0, 215, 120, palette.sky),
    drawStroke(glass, getDepthColor(palette, 0.3), 30),
    drawStroke(glass, palette.shadow, 18),
    drawGradient(glass, palette.light, palette.horizon, palette.midtone),
    drawGradient(apparition, palette.shadow, palette.shadow, setAlpha(palette.shadow, 0)),
    drawFill([traceCircle(-10, 194, 3), traceCircle(10, 194, 3)], palette.light),
    drawStroke(random.nextBoolean() ? cracks : '', palette.light, 1.2),
    [-300, -260, -158, -122, 126, 160, 270, 310].map(x =>
      drawCandle(context, x, random.nextFloat(35, 110)),
    ),
    drawGround(context, 408),
  ];
}

function drawScarecrow(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-40, 40);
  const rags =
    'M-16-196l-78 6-14 12 14-2-8 14 16-8 2 24 12-22 10 14 26-18 4 80 12-20 8 30 12-26 14 22 6-26 12 14 4-74 24 20 8-16 14 20 2-24 18 6-8-12 14-2-14-8-78-4Z';
  const hat = 'M-46-218l24-12L2-276l20 46 26 8q-46 14-94 4Z';
  return [
    drawSky(context, 380),
    drawSun(context, x, random.nextFloat(190, 250), random.nextFloat(90, 125)),
    drawFill(
      [traceBand(400), ...traceBlades(random, () => 400, 7, 60)],
      getDepthColor(palette, 0.45),
    ),
    drawGroup(
      {x, y: 385, rotation: random.nextFloat(-9, 9)},
      [rags, hat, traceCircle(0, -208, 20), traceRect(-4, -200, 8, 250)].map(part =>
        drawFill(part, palette.shadow),
      ),
      drawFill([traceCircle(-8, -207, 3), traceCircle(8, -207, 3)], palette.accent),
    ),
    drawFill([traceBand(428), ...traceBlades(random, () => 430, 7, 75)], palette.shadow),
    drawBirds(context, -170, random.nextFloat(70, 120)),
  ];
}

function drawLoomingShadow(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-25, 25);
  const color = getDepthColor(palette, 0.66);
  const torso =
    'M-8 404Q-20 300-52 232q-2-26 40-36-22-22-20-52 2-28 32-28t32 28q2 30-20 52 42 10 40 36Q20 300 8 404Z';
  const antlers =
    'M-20 126q-30-10-34-46m6 22l-20-2m34 18l2-26M20 126q30-10 34-46m-6 22l20-2m-34 18l-2-26';
  const claws = [false, true].map(isMirrored =>
    drawGroup(
      {x: isMirrored ? -40 : 40, y: 215, isMirrored, rotation: random.nextFloat(-16, 16)},
      drawStroke('M0 0l52 26 34-48', color, 15),
      drawFill(
        'M78-18q-14-26-6-58 4 26 14 42 0-30 14-50-6 26-4 50 8-24 28-34-16 20-20 40 12-8 28-6-24 8-38 22Z',
        color,
      ),
    ),
  );
  return [
    drawGradient(traceBand(0, 402), palette.shadow, getDepthColor(palette, 0.6)),
    drawHalo(x, 235, 150, palette.sky),
    drawGradient(traceCircle(x, 235, 175), palette.horizon, palette.light),
    drawGroup(
      {x},
      drawFill(torso, color),
      claws,
      drawStroke(antlers, color, 5),
      drawFill([traceCircle(-12, 152, 4.5), traceCircle(12, 152, 4.5)], palette.light),
    ),
    drawGround(context, 400),
    drawFigure([x + random.pickItem([-52, 52]), 402], 84, palette.shadow, {
      outfit: selectOutfit(context),
    }),
  ];
}

export const OCCULT_SCENES: Record<string, Scene> = {
  mirror: {
    draw: drawMirror,
    subjects: 'ghost haunted haunting seance possession mirror',
    themes: 'supernatural demon curse gothic witch occult paranormal creepy',
    affinities: ['Horror', 'scary'],
    acceptsPalette: isNightPalette,
  },
  scarecrow: {
    draw: drawScarecrow,
    subjects: 'folk_horror scarecrow halloween slasher cornfield',
    themes: 'cult curse creepy witch gory',
    affinities: ['Horror', 'scary'],
  },
  loomingShadow: {
    draw: drawLoomingShadow,
    subjects: 'demon nightmare boogeyman devil',
    themes: 'monster supernatural creature creepy evil vampire ghost',
    affinities: ['Horror', 'scary'],
  },
};
