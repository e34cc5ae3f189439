import {drawDistantCity} from '../drawing/buildings.js';
import {getDepthColor, isNightPalette, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup} from '../drawing/figures.js';
import {drawPineRow} from '../drawing/plants.js';
import {
  drawCloudBank,
  drawHalo,
  drawHighSun,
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
  mapRange,
  traceCircle,
  traceEllipse,
  tracePolygon,
  type Markup,
} from '../drawing/svg.js';
import {drawHills, drawKnoll, drawRidges} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawRocket(context: SceneContext): Markup {
  const {palette, random} = context;
  return [
    drawSkyGradient(context, 420),
    drawStars(context, 300),
    drawHighSun(context),
    drawGroup(
      {
        x: random.nextFloat(-50, 0),
        y: random.nextFloat(215, 250),
        rotation: random.nextFloat(-8, 20),
        scale: 1.1,
      },
      drawGradient('M-11 0h22l34 240h-90Z', palette.light, setAlpha(palette.light, 0.6)),
      drawFill('M-13 0h26Q14 34 0 66-14 34-13 0Z', palette.accent),
      drawFill(
        'M-20-52q-26 18-24 62l26-20ZM20-52q26 18 24 62L18-10ZM-14-8h28v10h-28Z',
        palette.shadow,
      ),
      drawFill('M-18-8Q-40-96 0-152 40-96 18-8Z', palette.light),
      drawFill('M-18.5-116Q-12-136 0-152q12 16 18.5 36Z', palette.accent),
      drawFill('M0-152Q40-96 18-8H6Q20-90 0-152Z', setAlpha(palette.shadow, 0.2)),
      drawFill(traceCircle(0, -86, 11), palette.midtone),
    ),
    drawCloudBank(context, 400),
  ];
}

function drawSaucer(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y] = [random.nextFloat(-40, 40), random.nextFloat(115, 160)];
  return [
    drawSkyGradient(context, 390),
    drawStars(context, 300),
    random.nextBoolean()
      ? drawDistantCity(context, 290)
      : [
          drawHills(context, 335, 400),
          drawPineRow(random, () => 420, 125, getDepthColor(palette, 0.75), 0.9),
        ],
    drawGradient(
      tracePolygon([x - 26, y], [x + 26, y], [x + 95, 430], [x - 95, 430]),
      setAlpha(palette.light, 0.85),
      setAlpha(palette.light, 0.3),
    ),
    drawGroup(
      {x, y, rotation: random.nextFloat(-10, 10), scale: random.nextFloat(0.95, 1.25)},
      drawHalo(0, -6, 52, palette.horizon),
      drawFill(traceEllipse(0, -18, 40, 32), palette.horizon),
      drawFill('M-112 2Q-60-24 0-24T112 2Q60 24 0 24T-112 2Z', palette.shadow),
      drawFill(
        mapRange(-66, 66, 22, lampX => traceCircle(lampX, 7 - lampX ** 2 / 1000, 4)),
        palette.accent,
      ),
    ),
    drawKnoll(context, x, 410, 25),
    drawFigureGroup(context, [x, 410], 74),
  ];
}

function drawAirplanes(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const jet = 'M62 0L22-7-14-46h-12l10 38-18 1-14-17h-8l6 24-6 24h8l14-17 18 1-10 38h12L22 7Z';
  const airliner =
    'M60 0q-4-7-18-7H16l-34-52h-10L-10-7l-30 2-14-17h-7l7 22-7 22h7l14-17 30 2-18 52h10L16 7h26q14 0 18-7Z';
  const isSquadron = hasTerm('military war fighter navy air_force');
  const rotation = random.nextFloat(-62, -24);
  const drawAirplane = (x: number, y: number, scale: number): Markup =>
    drawGroup(
      {x, y, scale, rotation},
      drawFill('M-30-9l-700-14v15ZM-30 9l-700 14V8Z', setAlpha(palette.light, 0.7)),
      drawFill(isSquadron ? jet : airliner, palette.shadow),
    );
  return [
    drawSky(context, 400),
    drawSun(context, 20, 190, random.nextFloat(80, 112)),
    isSquadron ? [drawAirplane(-110, 160, 0.6), drawAirplane(110, 290, 0.6)] : '',
    drawAirplane(random.nextFloat(0, 40), random.nextFloat(170, 205), 1.3),
    drawCloudBank(context, 390),
  ];
}

function drawParachutes(context: SceneContext): Markup {
  const {palette, random} = context;
  const drawJumper = (x: number, y: number, scale: number, color: string): Markup =>
    drawGroup(
      {x, y, scale, rotation: random.nextFloat(-16, 16)},
      drawStroke('M-80 0L-12 104-40 0M80 0L12 104 40 0', palette.shadow, 1.2),
      drawFill('M-80 0a80 72 0 0 1 160 0q-20-16-40 0-20-16-40 0-20-16-40 0-20-16-40 0Z', color),
      drawFill(
        'M-40 0q0-56 40-72Q40-56 40 0 20-16 0 0q-20-16-40 0Z',
        setAlpha(palette.shadow, 0.25),
      ),
      drawFigure([0, 168], 60, palette.shadow, {pose: 'cheering'}),
    );
  return [
    drawSky(context, 380),
    drawSun(context, random.nextFloat(-90, 90), 330, 62),
    random.nextBoolean() ? drawRidges(context, 355, 430) : drawCloudBank(context, 400),
    [-330, -235, -140, 140, 240, 340].map(x =>
      drawJumper(x, random.nextFloat(60, 260), random.nextFloat(0.25, 0.45), palette.midtone),
    ),
    drawJumper(random.nextFloat(-20, 20), 140, 1.1, palette.accent),
  ];
}

export const FLIGHT_SCENES: Record<string, Scene> = {
  rocket: {
    draw: drawRocket,
    subjects: 'rocket nasa astronaut spacecraft apollo mars',
    themes: 'space moon science inventor launch orbit',
    affinities: ['Science Fiction'],
  },
  saucer: {
    draw: drawSaucer,
    subjects: 'alien ufo extraterrestrial',
    themes: 'invasion abduction paranormal',
    affinities: ['Science Fiction'],
    acceptsPalette: isNightPalette,
  },
  airplanes: {
    draw: drawAirplanes,
    subjects: 'aviation pilot airplane plane flight airport air_force airline',
    themes: 'travel jet hijacking military',
    affinities: [],
  },
  parachutes: {
    draw: drawParachutes,
    subjects: 'paratrooper skydiving spy',
    themes: 'military mission stunt special_force world_war',
    affinities: ['War'],
  },
};
