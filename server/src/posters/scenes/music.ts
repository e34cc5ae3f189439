import {getDepthColor, setAlpha} from '../drawing/color.js';
import {drawCrowd, drawFigure, selectOutfit} from '../drawing/figures.js';
import {
  drawBeam,
  drawConfetti,
  drawHalo,
  drawRays,
  drawSkyGradient,
  drawSun,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapRange,
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawConcert(context: SceneContext): Markup {
  const {palette, random} = context;
  const guitar = drawGroup(
    {x: -2, y: -52, rotation: -28},
    drawFill(
      [
        traceCircle(-8, 0, 12),
        traceCircle(5, 0, 9),
        traceRect(0, -2, 50, 4),
        traceRect(46, -3.5, 10, 7),
      ],
      palette.accent,
    ),
  );
  const lampXs = mapRange(-330, 330, 110, x => x);
  const raisedArms = mapRange(-390, 390, 37, x =>
    traceLine([x, 430], [x + random.nextFloat(-14, 14), random.nextFloat(372, 400)]),
  );
  return [
    drawSkyGradient(context, 380),
    lampXs.map((x, index) =>
      drawBeam(
        [x, 34],
        [x * random.nextFloat(-0.5, 0.9), 370],
        110,
        index % 2 === 0 ? palette.accent : palette.light,
      ),
    ),
    drawSun(context, 0, 250, random.nextFloat(65, 90)),
    drawStroke(
      [
        'M-400 10h800M-400 30h800',
        traceLine(...mapRange(-400, 400, 20, (x, index): Point => [x, 10 + (index % 2) * 20])),
      ],
      palette.shadow,
      3,
    ),
    drawFill(
      lampXs.map(x => traceCircle(x, 38, 9)),
      palette.light,
    ),
    drawFill(
      [traceBand(355), traceRect(-215, 262, 66, 94), traceRect(149, 262, 66, 94)],
      getDepthColor(palette, 0.7),
    ),
    drawStroke(
      [-182, 182].map(x => traceCircle(x, 288, 14) + traceCircle(x, 328, 19)),
      getDepthColor(palette, 0.3),
      3,
    ),
    drawFigure([0, 356], 160, palette.shadow, {
      pose: 'lunging',
      outfit: selectOutfit(context),
      prop: guitar,
    }),
    drawStroke(raisedArms, palette.shadow, 7),
    drawCrowd(context, 418, palette.shadow),
  ];
}

function drawVinyl(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y] = [random.nextFloat(-30, 30), random.nextFloat(200, 225)];
  const notes = [-300, -160, 155, 290].map(noteX =>
    drawGroup(
      {x: noteX, y: random.nextFloat(60, 110), rotation: random.nextFloat(-20, 20)},
      drawFill(
        [
          traceEllipse(-14, 18, 9, 7),
          traceEllipse(14, 12, 9, 7),
          'M-8 18v-40l31-7v41h-3v-31l-25 6v31Z',
        ],
        palette.light,
      ),
    ),
  );
  const blackKeys = mapRange(-400, 400, 32, (keyX, index) =>
    [2, 6].includes(index % 7) ? '' : traceRect(keyX + 22, 345, 18, 56),
  );
  return [
    drawSkyGradient(context, 360),
    drawHalo(x, y, 125, palette.light),
    notes,
    drawFill(traceCircle(x, y, 142), palette.shadow),
    drawStroke(
      mapRange(66, 132, 11, radius => traceCircle(x, y, radius)),
      setAlpha(palette.horizon, 0.25),
      1.2,
    ),
    drawFill(
      [-60, 120].map(degrees =>
        tracePolygon(
          [x, y],
          getPolarPoint(x, y, 140, degrees),
          getPolarPoint(x, y, 140, degrees + 22),
        ),
      ),
      setAlpha(palette.light, 0.16),
    ),
    drawFill(traceCircle(x, y, 50), palette.accent),
    drawFill(traceCircle(x, y, 6), palette.light),
    drawGround(context, 338),
    drawFill(
      mapRange(-400, 400, 32, keyX => traceRect(keyX, 346, 30, 96)),
      palette.light,
    ),
    drawFill(blackKeys, palette.shadow),
  ];
}

function drawMicrophone(context: SceneContext): Markup {
  const {palette, random} = context;
  const waves = [105, 135, 165].map((radius, index) =>
    drawStroke(
      traceCircle(0, 190, radius),
      setAlpha(palette.light, 0.5 - index * 0.14),
      9 - index * 2,
    ),
  );
  return [
    drawSkyGradient(context, 440),
    random.nextBoolean()
      ? drawRays(0, 190, random.nextInteger(10, 20), setAlpha(palette.light, 0.15))
      : [waves, drawConfetti(context)],
    drawFill(traceCircle(0, 190, 88), palette.accent),
    drawStroke('M0 270V440', palette.shadow, 11),
    drawGroup(
      {y: 215, rotation: random.nextFloat(-18, 18)},
      drawStroke('M-58-20v18a58 58 0 0 0 116 0v-18', palette.shadow, 9),
      drawStroke('M0-76V-6', palette.shadow, 90),
      drawStroke('M0-76V-6', palette.light, 76),
      drawStroke(
        mapRange(-86, 0, 16, y => `M-40 ${y}h26m28 0h26`),
        palette.shadow,
        6,
      ),
    ),
    drawCrowd(context, 385, getDepthColor(palette, 0.6)),
    drawCrowd(context, 420, palette.shadow),
  ];
}

export const MUSIC_SCENES: Record<string, Scene> = {
  concert: {
    draw: drawConcert,
    subjects: 'concert rock_band guitarist rock_star pop_star music',
    themes: 'band rock singer musician tour idol punk hip_hop',
    affinities: ['Music'],
  },
  vinyl: {
    draw: drawVinyl,
    subjects: 'jazz piano pianist composer album music songwriter',
    themes: 'musician song record orchestra dj blues',
    affinities: ['Music'],
  },
  microphone: {
    draw: drawMicrophone,
    subjects:
      'stand_up standup comedian radio podcast talk_show comedy_special singer singing rapper',
    themes: 'host interview sketch_comedy satire mockumentary comic',
    affinities: ['Music', 'Reality'],
  },
};
