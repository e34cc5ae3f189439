import {drawDistantCity, drawGarland} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawCrowd, drawFigure, type Outfit} from '../drawing/figures.js';
import {drawPalm} from '../drawing/plants.js';
import {
  drawBeam,
  drawConfetti,
  drawHalo,
  drawRays,
  drawSky,
  drawSkyGradient,
  drawStars,
  drawSun,
} from '../drawing/sky.js';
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
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawHills, drawKnoll, drawPlain} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawCurtains({palette, random}: SceneContext): Markup {
  const edgeX = random.nextInteger(95, 135);
  const folds = [false, true].map(isMirrored =>
    drawGroup(
      {isMirrored},
      mapIndexes(11, index => {
        const x = edgeX + index * 27;
        const gather = Math.max(0, 62 - index * 12);
        return drawFill(
          `M${x} 0Q${x} 190 ${x + gather} 290L${x + gather * 0.6} 440H420V0Z`,
          mixColors(palette.accent, palette.shadow, index % 2 === 0 ? 0.25 : 0.45),
        );
      }),
    ),
  );
  return [
    folds,
    drawFill(
      mapRange(-400, 400, 80, x => traceEllipse(x, 0, 50, 52)),
      mixColors(palette.accent, palette.shadow, 0.15),
    ),
  ];
}

function drawStage(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-20, 20);
  const isDance = hasTerm('dance dancer ballet musical');
  const outfit = random.pickItem<Outfit>(['plain', 'coat', 'dress']);
  const microphone = [
    drawStroke('M30 0v-74l-10-10M20 0h20', palette.shadow, 1.8),
    drawFill(traceCircle(18, -86, 3), palette.shadow),
  ];
  const stool = drawStroke(`M${x - 76} 385l6-52h22l6 52m-31-20h28`, palette.shadow, 4);
  const bricks = mapRange(60, 360, 20, (y, row) =>
    mapRange(-200 + (row % 2) * 22, 200, 44, brickX => traceRect(brickX, y, 41, 17)).join(''),
  );
  return [
    drawGradient(traceBand(0, 380), getDepthColor(palette, 0.8), palette.midtone),
    drawHalo(x, 270, 96, palette.horizon),
    drawGradient(traceCircle(x, 270, 98), palette.light, palette.horizon),
    !isDance && random.nextBoolean()
      ? drawFill(bricks, setAlpha(palette.shadow, 0.12))
      : drawStars(context, 340),
    drawPlain(context, 368, getDepthColor(palette, 0.6)),
    drawFill(traceEllipse(x, 386, 118, 15), palette.horizon),
    isDance
      ? drawFigure([x, 386], 165, palette.shadow, {pose: 'dancing', outfit: 'dress'})
      : [
          stool,
          drawFigure([x, 386], 168, palette.shadow, {pose: 'reaching', outfit, prop: microphone}),
        ],
    random.nextBoolean(0.65)
      ? drawCurtains(context)
      : [
          drawBeam([-260, -20], [x, 386], 230, palette.light),
          drawBeam([260, -20], [x, 386], 230, palette.light),
          drawGarland(context, 30),
        ],
    drawCrowd(context, 432, palette.shadow),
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
      outfit: random.pickItem<Outfit>(['plain', 'coat', 'dress']),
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

function drawCinema(context: SceneContext): Markup {
  const {palette, random} = context;
  const drawReel = (x: number, y: number, radius: number): Markup => [
    drawFill(traceCircle(x, y, radius), palette.shadow),
    drawFill(
      mapRange(0, 359, 72, degrees =>
        traceCircle(...getPolarPoint(x, y, radius * 0.58, degrees + radius * 3), radius * 0.22),
      ),
      palette.horizon,
    ),
  ];
  return [
    drawSky(context, 390),
    drawSun(context, -25, 205, random.nextFloat(95, 125)),
    random.nextBoolean() ? drawHills(context, 350, 420) : drawDistantCity(context, 305),
    [-300, 165, 290].map(x =>
      drawPalm(random, [x, 430], random.nextFloat(120, 170), getDepthColor(palette, 0.8)),
    ),
    drawGroup(
      {x: -30, y: 245, rotation: random.nextFloat(-14, 0)},
      drawFill('M100-22L520-150V150L100 22Z', setAlpha(palette.light, 0.4)),
      drawReel(-42, -76, 42),
      drawReel(36, -68, 34),
      drawFill('M-70-36H62v22l40-14v56L62 14v24H-70Z', palette.shadow),
      drawFill(traceCircle(-36, 0, 11), palette.accent),
    ),
    drawStroke('M-30 280l-64 150M-30 280v150M-30 280l64 150', palette.shadow, 8),
    drawKnoll(context, -30, 420, 20),
  ];
}

export const PERFORMANCE_SCENES = {
  stage: {
    draw: drawStage,
    subjects:
      'stand_up standup comedian theater theatre broadway ballet dance dancer musical cabaret comedy_special',
    themes: 'stage sketch_comedy talent actor actress opera drag competition contestant',
    affinities: ['Music', 'Reality'],
  },
  microphone: {
    draw: drawMicrophone,
    subjects:
      'stand_up standup comedian radio podcast talk_show comedy_special singer singing rapper',
    themes: 'host interview sketch_comedy satire mockumentary comic',
    affinities: ['Music', 'Reality'],
  },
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
  cinema: {
    draw: drawCinema,
    subjects: 'hollywood filmmaking filmmaker cinema movie_star',
    themes: 'actor actress director celebrity fame television mockumentary screenwriter',
    affinities: ['Documentary'],
  },
} satisfies Record<string, Scene>;
