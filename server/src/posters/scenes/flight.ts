import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup, type Outfit} from '../drawing/figures.js';
import {drawPineRow} from '../drawing/plants.js';
import {
  drawConfetti,
  drawHalo,
  drawHighSun,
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
  SCENE_LEFT,
  SCENE_RIGHT,
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  tracePolygon,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawHills, drawKnoll, drawRidges} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawPlanet(context: SceneContext): Markup {
  const {palette, random} = context;
  const radius = random.nextInteger(72, 112);
  const hasRings = random.nextBoolean(0.65);
  const drawRing = (sweep: number): Markup =>
    hasRings
      ? [
          [1.55, 11],
          [1.8, 3],
        ].map(([ratio, width]) =>
          drawStroke(
            `M${-radius * ratio} 0A${radius * ratio} ${radius * ratio * 0.24} 0 0 ${sweep} ${radius * ratio} 0`,
            palette.light,
            width,
          ),
        )
      : '';
  const craters = mapIndexes(7, index =>
    traceCircle(
      ...getPolarPoint(0, 0, radius * (0.2 + index * 0.095), index * 137),
      random.nextFloat(5, radius * 0.16),
    ),
  );
  const x = random.nextFloat(-90, 90);
  return [
    drawSkyGradient(context, 440),
    drawStars(context, 380),
    drawGroup(
      {
        x: random.nextFloat(-35, 35),
        y: random.nextFloat(165, 205),
        rotation: random.nextFloat(-32, -8),
      },
      drawHalo(0, 0, radius, palette.horizon),
      drawRing(1),
      drawGradient(
        traceCircle(0, 0, radius),
        palette.light,
        palette.accent,
        mixColors(palette.accent, palette.midtone, 0.6),
      ),
      hasRings ? '' : drawFill(craters, setAlpha(palette.midtone, 0.22)),
      drawFill(
        `M0 ${-radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius * 0.5} ${radius} 0 0 0 0 ${-radius}Z`,
        setAlpha(palette.shadow, 0.3),
      ),
      drawRing(0),
    ),
    drawFill(
      [traceCircle(-148, random.nextFloat(50, 100), 13), traceCircle(290, 130, 22)],
      palette.horizon,
    ),
    drawRidges(context, 385, 440),
    drawKnoll(context, x, 412, 30),
    drawFigure([x, 412], 66, palette.shadow, {outfit: 'astronaut', pose: 'walking'}),
  ];
}

function drawCloudBank({palette, random}: SceneContext, topY: number): Markup {
  return [0, 0.25, 0.55].map((depth, index) => {
    const y = topY + index * 38;
    const puffs = mapRange(SCENE_LEFT, SCENE_RIGHT, 46, x =>
      traceCircle(
        x,
        y + random.nextFloat(0, 26) - Math.min(40, Math.abs(x) / 5),
        random.nextFloat(28, 48),
      ),
    );
    return drawFill(
      [...puffs, traceBand(y - 10)],
      depth === 0 ? mixColors(palette.light, palette.horizon, 0.4) : getDepthColor(palette, depth),
    );
  });
}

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

function drawHotAirBalloon(
  {palette}: SceneContext,
  [x, y]: Point,
  scale: number,
  color: string,
): Markup {
  const traceGore = (radius: number): string =>
    `M${-radius * 0.22} 92C${-radius * 0.5} 60 ${-radius} 40 ${-radius} -6A${radius} 70 0 0 1 ${radius} -6C${radius} 40 ${radius * 0.5} 60 ${radius * 0.22} 92Z`;
  return drawGroup(
    {x, y, scale},
    [72, 54, 32, 11].map((radius, index) =>
      drawFill(traceGore(radius), index % 2 === 0 ? color : palette.light),
    ),
    drawStroke('M-15 92l5 22M15 92l-5 22M-15 92h30', palette.shadow, 2),
    drawFill('M-13 112h26l-3 18h-20Z', palette.shadow),
  );
}

function drawBalloonFlight(context: SceneContext): Markup {
  const {palette, random} = context;
  const distantBalloons = [-310, -145, 145, 290].map(x =>
    drawHotAirBalloon(
      context,
      [x, random.nextFloat(70, 280)],
      random.nextFloat(0.25, 0.48),
      palette.midtone,
    ),
  );
  return [
    drawSky(context, 370),
    drawSun(context, random.nextFloat(-120, 120), 350, 48),
    random.nextBoolean() ? drawHills(context, 365, 425) : drawCloudBank(context, 400),
    distantBalloons,
    drawHotAirBalloon(
      context,
      [random.nextFloat(-25, 25), random.nextFloat(150, 180)],
      random.nextFloat(1.1, 1.3),
      palette.accent,
    ),
  ];
}

function drawPartyBalloons(context: SceneContext): Markup {
  const {palette, random} = context;
  const colors = [
    palette.accent,
    palette.light,
    palette.midtone,
    mixColors(palette.accent, palette.light, 0.5),
    getDepthColor(palette, 0.75),
  ];
  const phase = random.nextFloat(0, 360);
  const count = random.nextInteger(6, 13);
  const centers = mapIndexes(count, index =>
    getPolarPoint(0, 170, 31 * Math.sqrt(count - 1 - index), phase + index * 137.5),
  );
  const balloons = centers.map(([x, y], index) =>
    drawGroup(
      {x, y, rotation: x / 6, scale: random.nextFloat(0.85, 1.15)},
      drawFill('M0 40C-44 22-42-40 0-40S44 22 0 40l5 7H-5Z', colors[index % colors.length]),
      drawStroke('M-21-12q2-13 12-17', setAlpha(palette.light, 0.6), 4),
    ),
  );
  return [
    drawSkyGradient(context, 420),
    drawRays(0, 330, random.nextInteger(10, 18), setAlpha(palette.light, 0.15)),
    drawConfetti(context),
    random.nextBoolean() ? drawHills(context, 385, 430) : drawTowerRow(context, 350, 50, 0.42),
    drawStroke(
      centers.map(([x, y]) => traceLine([x, y + 40], [0, 326])),
      setAlpha(palette.light, 0.8),
      1,
    ),
    balloons,
    drawKnoll(context, -20, 414, 30),
    drawFigure([-19, 414], 82, palette.shadow, {
      pose: 'cheering',
      outfit: random.pickItem<Outfit>(['plain', 'dress']),
    }),
  ];
}

export const FLIGHT_SCENES = {
  planet: {
    draw: drawPlanet,
    subjects: 'space planet galaxy interstellar spaceship starship galactic cosmos',
    themes: 'alien universe astronaut future science',
    affinities: ['Science Fiction'],
    temperature: 'cool',
  },
  rocket: {
    draw: drawRocket,
    subjects: 'rocket nasa astronaut spacecraft apollo space mars',
    themes: 'moon science inventor launch orbit',
    affinities: ['Science Fiction'],
  },
  saucer: {
    draw: drawSaucer,
    subjects: 'alien ufo extraterrestrial',
    themes: 'invasion abduction paranormal',
    affinities: ['Science Fiction'],
  },
  airplanes: {
    draw: drawAirplanes,
    subjects: 'aviation pilot airplane plane flight airport air_force airline',
    themes: 'travel jet hijacking military',
    affinities: [],
  },
  balloonFlight: {
    draw: drawBalloonFlight,
    subjects: 'balloon airship steampunk',
    themes: 'whimsical travel imagination journey magical inventor',
    affinities: ['Animation', 'Family', 'Adventure', 'quirky', 'cozy'],
  },
  partyBalloons: {
    draw: drawPartyBalloons,
    subjects: 'birthday prom',
    themes: 'party silly slapstick celebration toy absurd parody feel_good',
    affinities: ['Comedy', 'Animation', 'funny', 'quirky'],
  },
} satisfies Record<string, Scene>;
