import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawPineRow} from '../drawing/plants.js';
import {drawBeam, drawSky, drawSun, drawSunlitSky, scatterPoints} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  mapIndexes,
  mapRange,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawPlain, drawRidges, traceRidge} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawCarRear({palette}: SceneContext, [x, y]: Point, scale: number): Markup {
  return drawGroup(
    {x, y, scale},
    drawFill('M-52 0v-12h-4v-26l12-8 10-24h68l10 24 12 8v26h-4V0H32v-10h-64V0Z', palette.shadow),
    drawFill('M-36-47l7-17h58l7 17Z', getDepthColor(palette, 0.15)),
    drawFill([traceCircle(-15, -53, 6.5), traceCircle(15, -53, 6.5)], palette.shadow),
    drawStroke('M-48-31h20M28-31h20', palette.accent, 6),
    drawFill(traceRect(-10, -28, 20, 8), palette.light),
  );
}

function drawHighway(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-60, 60);
  const horizonY = 300;
  // `distance` runs from 0 at the vanishing point to 1 at y = 500.
  const project = (offset: number, distance: number): Point => [
    x + (offset - x) * distance,
    horizonY + 200 * distance,
  ];
  const traceStrip = (left: number, right: number, near: number, far: number): string =>
    tracePolygon(
      project(left, far),
      project(right, far),
      project(right, near),
      project(left, near),
    );
  const poles = [0.12, 0.2, 0.34, 0.6].map(distance => {
    const [poleX, poleY] = project(-300, distance);
    return drawGroup(
      {x: poleX, y: poleY, scale: distance},
      drawStroke('M0 0v-380m-44 30h88m-76 34h64', palette.shadow, 9),
    );
  });
  return [
    drawSky(context, horizonY),
    drawSun(context, x, random.nextFloat(200, 260), random.nextFloat(65, 110)),
    hasTerm('chase police heist los_angeles city taxi')
      ? drawTowerRow(context, 225, 50, 0.42)
      : drawFill(traceRidge(random, 278, 22), getDepthColor(palette, 0.42)),
    drawPlain(context, horizonY, getDepthColor(palette, 0.15)),
    drawFill(traceStrip(-240, 240, 1, 0), getDepthColor(palette, 0.68)),
    drawFill(
      [
        traceStrip(-228, -220, 1, 0),
        traceStrip(220, 228, 1, 0),
        ...[0.08, 0.16, 0.3, 0.54].map(distance => traceStrip(-6, 6, distance * 1.4, distance)),
      ],
      palette.light,
    ),
    poles,
    drawCarRear(context, project(random.pickItem([0, 70]), 0.56), 1.1),
  ];
}

function drawCarChase(context: SceneContext): Markup {
  const {palette, random} = context;
  const streaks = scatterPoints(random, 26, 250, 385).map(([x, y]) =>
    traceLine([x, y], [x - random.nextFloat(50, 170), y]),
  );
  const wheelXs = [-72, 76];
  const car = drawGroup(
    {y: 398, scale: 1.2},
    drawFill('M118-38L420-80V0L118-28Z', setAlpha(palette.light, 0.4)),
    drawFill('M-122-16l-2-32 34-4q34-28 72-26 30 0 56 26 62 2 84 18l2 18Z', palette.accent),
    drawFill(
      [
        'M-72-52q22-19 48-20v20ZM-18-72q26 0 46 20h-46ZM-122-22H124v8H-122Z',
        ...wheelXs.map(x => traceCircle(x, -20, 22)),
      ],
      palette.shadow,
    ),
    drawFill(
      wheelXs.map(x => traceCircle(x, -20, 10)),
      palette.light,
    ),
    drawStroke('M-112-40H104', setAlpha(palette.light, 0.7), 2),
  );
  const helicopter = drawGroup(
    {x: -95, y: 105, rotation: 12},
    drawFill(
      'M-70-16l8 10 42 2q10-12 26-10 24 4 24 18Q28 14 6 14q-20 0-28-12l-46-2Z',
      palette.shadow,
    ),
    drawStroke('M-50-22h104M2-22v10M-14 22h42M-4 14v8M16 14v8', palette.shadow, 2.5),
  );
  return [
    drawSunlitSky(context, 380, [30, 220]),
    drawDistantCity(context, random.nextFloat(200, 250)),
    random.nextBoolean(0.6)
      ? [drawBeam([-88, 118], [10, 390], 230, palette.light), helicopter]
      : '',
    drawGroup(
      {rotation: random.nextFloat(-5, 0), x: -10},
      drawStroke(streaks, setAlpha(palette.light, 0.5), 2),
      drawFill(traceRect(-520, 398, 1040, 300), palette.shadow),
      car,
    ),
  ];
}

function drawTrain(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(50, 110);
  const deckY = random.nextInteger(285, 315);
  const carriageXs = mapIndexes(5, index => -165 - index * 92);
  const steam = mapIndexes(8, index =>
    traceCircle(
      22 - index * index * 3.4 - index * 9,
      -72 - index * 14 + index * index * 0.6,
      8 + index * 4.2,
    ),
  );
  const piers = mapRange(
    -450,
    400,
    100,
    pierX => `M${pierX} ${deckY}h100.5V600h-11V${deckY + 58}a39 39 0 0 0-78 0V600H${pierX}Z`,
  );
  return [
    drawSunlitSky(context, 380, [x - 40, deckY - 80]),
    drawRidges(context, 320, 430),
    drawGroup(
      {x, y: deckY},
      drawFill(steam, mixColors(palette.light, palette.horizon, 0.45)),
      drawFill(
        [
          'M-74-8v-48h-4v-5h42v21h20q2-12 10-12t10 12h12l-4-20h20l-4 20q14 2 14 18l14 20H40Z',
          ...[-56, -26, 0, 24].map(wheelX => traceCircle(wheelX, -10, 10)),
        ],
        palette.shadow,
      ),
      drawFill(
        carriageXs.map(
          carX =>
            traceRect(carX, -50, 86, 42) +
            traceCircle(carX + 16, -7, 7) +
            traceCircle(carX + 70, -7, 7),
        ),
        palette.shadow,
      ),
      drawFill(
        [
          traceRect(-64, -51, 18, 15),
          ...carriageXs.flatMap(carX =>
            mapIndexes(4, index => traceRect(carX + 8 + index * 19, -41, 13, 15)),
          ),
        ],
        palette.accent,
      ),
    ),
    drawFill(piers, getDepthColor(palette, 0.85)),
    drawPineRow(random, () => 465, 70, palette.shadow, 0.4),
  ];
}

export const TRANSPORT_SCENES: Record<string, Scene> = {
  highway: {
    draw: drawHighway,
    subjects: 'road_trip road_movie highway trucker hitchhiker',
    themes:
      'road driver fugitive drug car taxi stoner odd_couple smuggling runaway apocalyptic assassin chase',
    affinities: ['Action', 'Crime', 'Comedy', 'Thriller'],
  },
  carChase: {
    draw: drawCarChase,
    subjects: 'racing buddy_cop getaway car formula_one nascar',
    themes: 'chase police cop gunfight fast_paced action_packed driver robbery heist gangster',
    affinities: ['Action', 'Crime', 'thrilling'],
  },
  train: {
    draw: drawTrain,
    subjects: 'train railway railroad locomotive',
    themes: 'travel journey express immigration orphan',
    affinities: ['History', 'Adventure', 'Mystery'],
  },
};
