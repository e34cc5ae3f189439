import {drawDistantCity, drawStreetLamp, drawTowerRow, traceArchRow} from '../drawing/buildings.js';
import {getDepthColor, isNightPalette, setAlpha} from '../drawing/color.js';
import {drawBust, drawFigure, selectOutfit, type Pose} from '../drawing/figures.js';
import {drawBeam, drawHalo, drawRain, drawSky, drawSkyGradient, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  mapRange,
  traceBand,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawPlain, drawWater} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawRainyStreet(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const lampX = random.nextFloat(-90, -45);
  const umbrella = [
    drawStroke('M22-52L8-126', palette.shadow, 1.6),
    drawFill('M-28-100q4-32 36-30t38 22q-10-5-19 2-9-6-18 2-10-5-19 2-9-5-18 2Z', palette.accent),
  ];
  const isNoir = hasTerm('noir detective gangster mafia mob');
  return [
    drawSkyGradient(context, 420),
    drawDistantCity(context, random.nextFloat(150, 220)),
    drawWater(context, 385, lampX + 30),
    drawBeam([lampX, 135], [lampX + 30, 405], 290, palette.light),
    drawStreetLamp(context, [lampX, 405], 300),
    drawStreetLamp(context, [310, 392], 190),
    drawFigure(
      [lampX + 95, 408],
      142,
      palette.shadow,
      isNoir
        ? {outfit: 'hatAndCoat', pose: 'walking'}
        : {outfit: selectOutfit(context), pose: 'walking', prop: umbrella},
    ),
    drawRain(context),
  ];
}

function drawVintageCar({palette}: SceneContext, [x, y]: Point, scale: number): Markup {
  return drawGroup(
    {x, y, scale},
    drawFill('M82-40L330-90V0L82-34Z', setAlpha(palette.light, 0.4)),
    drawFill(
      [
        'M-92-10q0-30 22-36 4-32 34-32H6q10 2 20 28h48q10 2 10 18 10 6 10 22Z',
        traceCircle(-54, -14, 16),
        traceCircle(58, -14, 16),
      ],
      palette.shadow,
    ),
    drawFill('M-56-52q4-18 20-19h12v19ZM-18-71H2l12 19h-32Z', palette.horizon),
    drawStroke([traceCircle(-54, -14, 8), traceCircle(58, -14, 8)], palette.light, 2.5),
  );
}

function drawWaterfront(context: SceneContext): Markup {
  const {palette, random} = context;
  const towerX = random.nextFloat(-120, -50);
  const getCableY = (x: number): number =>
    292 - 165 * (1 - Math.min(1, Math.abs(x - towerX) / 330)) ** 2;
  const color = getDepthColor(palette, 0.62);
  return [
    drawSky(context, 340),
    drawSun(
      context,
      random.nextFloat(40, 110),
      random.nextFloat(130, 220),
      random.nextFloat(40, 70),
    ),
    drawTowerRow(context, 235, 70, 0.22),
    drawWater(context, 338, 70),
    drawStroke(
      mapRange(-400, 400, 14, x => traceLine([x, getCableY(x)], [x, 298])),
      color,
      1,
    ),
    drawStroke(
      [
        traceLine(...mapRange(towerX - 340, 400, 10, (x): Point => [x, getCableY(x)])),
        'M-400 297h800M-400 301h800',
      ],
      color,
      4,
    ),
    drawFill(`M${towerX - 26} 345l4-220h44l4 220Z`, color),
    drawFill(traceArchRow(towerX, 275, 2, 20, 115), palette.horizon),
    drawGround(context, 410),
    drawVintageCar(context, [-65, 410], 1),
    drawFigure([random.nextFloat(90, 130), 411], 112, palette.shadow, {
      outfit: 'hatAndCoat',
      isMirrored: true,
    }),
  ];
}

function drawBlinds(context: SceneContext): Markup {
  const {palette, random} = context;
  const slant = random.nextFloat(20, 60);
  const slats = mapRange(50, 350, 23, y =>
    tracePolygon(
      [-165, y + slant],
      [160, y - slant / 2],
      [160, y + 15 - slant / 2],
      [-165, y + 15 + slant],
    ),
  );
  const x = random.nextFloat(-45, 45);
  const desk = [
    drawFigure([x + 55, 440], 245, palette.shadow, {outfit: 'hatAndCoat', isMirrored: true}),
    drawGroup(
      {x: x - 40, y: 440},
      drawFill('M-170-96H40v12h-10V0h-190v-84h-10ZM-88-160q2-22 32-22t32 22Z', palette.shadow),
      drawStroke('M-56-160v62m-16 0h32', palette.shadow, 5),
    ),
  ];
  return [
    drawGradient(traceBand(0), getDepthColor(palette, 0.85), getDepthColor(palette, 0.55)),
    drawHalo(0, 210, 150, palette.sky),
    drawGradient(slats, palette.light, palette.horizon, palette.accent),
    random.nextBoolean() ? drawBust(context, [x, 440], random.nextFloat(0.95, 1.2)) : desk,
    drawGround(context, 438),
  ];
}

function drawAlley(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-25, 25);
  const walls = [
    [62, 0.42],
    [108, 0.64],
    [165, 0.88],
  ].map(([gap, depth], index) =>
    [false, true].map(isMirrored => {
      const topY = random.nextFloat(90, 170) - index * 95;
      const landings = mapRange(
        topY + 50,
        270,
        62 + index * 12,
        y => `M${gap} ${y}h-26v-16h26M${gap - 24} ${y}l24 44`,
      );
      const windows = mapRange(topY + 26, 320, 44, y =>
        mapRange(gap + 14, 400, 42, windowX =>
          random.nextBoolean(0.35) ? traceRect(windowX, y, 14, 22) : '',
        ).join(''),
      );
      return drawGroup(
        {x, isMirrored},
        drawFill(traceRect(gap, topY, 400, 362 + index * 24 - topY), getDepthColor(palette, depth)),
        drawStroke(random.nextBoolean(0.6) ? landings : '', getDepthColor(palette, depth), 2.5),
        drawFill(windows, setAlpha(random.pickItem([palette.light, palette.accent]), 0.8)),
      );
    }),
  );
  return [
    drawSkyGradient(context, 330),
    drawSun(context, x, random.nextFloat(90, 150), 28),
    drawTowerRow(context, 205, 60, 0.15),
    drawPlain(context, 360, palette.horizon),
    walls,
    drawFill(
      tracePolygon([x - 10, 392], [x + 12, 392], [x + 40, 490], [x - 40, 490]),
      setAlpha(palette.shadow, 0.7),
    ),
    drawFigure([x, 393], 118, palette.shadow, {
      pose: random.pickItem<Pose>(['walking', 'running', 'standing']),
      outfit: selectOutfit(context),
    }),
  ];
}

export const NOIR_SCENES: Record<string, Scene> = {
  rainyStreet: {
    draw: drawRainyStreet,
    subjects: 'noir rain detective',
    themes:
      'gangster mafia murder loneliness melancholy serial_killer corruption gritty infidelity addiction underworld',
    affinities: ['Crime', 'Mystery', 'Drama', 'dark', 'emotional'],
    acceptsPalette: isNightPalette,
  },
  waterfront: {
    draw: drawWaterfront,
    subjects: 'mafia gangster mob mobster prohibition',
    themes: 'noir brooklyn corruption smuggling san_francisco organized_crime',
    affinities: ['Crime'],
  },
  blinds: {
    draw: drawBlinds,
    subjects: 'noir mafia',
    themes: 'corruption conspiracy serial_killer spy interrogation murder detective gangster',
    affinities: ['Crime', 'Mystery', 'Thriller', 'dark'],
  },
  alley: {
    draw: drawAlley,
    subjects: 'gangster gang yakuza',
    themes:
      'drug gritty police revenge street serial_killer undercover kidnapping vigilante assassin hitman',
    affinities: ['Crime', 'Thriller', 'Action', 'dark'],
  },
};
