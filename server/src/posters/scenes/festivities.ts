import {drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, mixColors, rotateHue, setAlpha} from '../drawing/color.js';
import {drawFigure, selectOutfit} from '../drawing/figures.js';
import {
  drawCloudBank,
  drawConfetti,
  drawHalo,
  drawRays,
  drawSky,
  drawSkyGradient,
  drawSun,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  traceCircle,
  traceLine,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawHills, drawKnoll} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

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
    rotateHue(palette.accent, 160),
    mixColors(palette.accent, palette.light, 0.5),
    rotateHue(palette.accent, -70),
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
      outfit: selectOutfit(context),
    }),
  ];
}

function drawFirework(
  {palette, random}: SceneContext,
  x: number,
  y: number,
  radius: number,
): Markup {
  const traceSparks = (innerRatio: number, outerRatio: number, phase: number): string[] =>
    mapRange(phase, 359, 22.5, degrees =>
      traceLine(
        getPolarPoint(x, y, radius * innerRatio, degrees),
        getPolarPoint(x, y, radius * outerRatio, degrees),
      ),
    );
  return [
    drawStroke(traceSparks(0.55, 1, 0), random.pickItem([palette.light, palette.accent]), 2.4),
    drawStroke(traceSparks(0.2, 0.6, 11), palette.light, 1.6),
  ];
}

function drawFairground(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [random.nextFloat(-55, -15), 225, random.nextFloat(115, 138)];
  const rim = mapRange(random.nextFloat(0, 29), 359.9, 30, degrees =>
    getPolarPoint(x, y, radius, degrees),
  );
  const stripes = mapRange(-75, 45, 60, stripeX => `M0-120L${stripeX} -55v55h30v-55Z`);
  return [
    drawSky(context, 400),
    drawHalo(x, y, radius * 0.6, palette.light),
    [-290, 140, 300].map(fireworkX =>
      drawFirework(context, fireworkX, random.nextFloat(65, 130), random.nextFloat(32, 52)),
    ),
    drawTowerRow(context, 340, 40, 0.25),
    drawStroke(
      [
        traceCircle(x, y, radius),
        traceCircle(x, y, radius * 0.7),
        ...rim.map(point => traceLine([x, y], point)),
      ],
      getDepthColor(palette, 0.8),
      2.6,
    ),
    drawStroke(traceLine([x - 62, 420], [x, y], [x + 62, 420]), palette.shadow, 8),
    drawFill(
      rim.map(([cabinX, cabinY]) => `M${cabinX - 13} ${cabinY + 5}h26q0 20-13 20t-13-20Z`),
      palette.accent,
    ),
    drawFill(
      [traceCircle(x, y, 11), ...rim.map(point => traceCircle(...point, 4.5))],
      palette.light,
    ),
    drawGroup(
      {x: 115, y: 415},
      drawFill('M0-120L90-55h-12V0H-78v-55h-12ZM0-120v-24l22 7-20 7Z', palette.accent),
      drawFill(stripes, palette.light),
      drawFill('M-22 0Q-4-20 0-50 4-20 22 0ZM-90-57H90v5H-90Z', palette.shadow),
    ),
    drawGround(context, 414),
  ];
}

export const FESTIVITIES_SCENES: Record<string, Scene> = {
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
  fairground: {
    draw: drawFairground,
    subjects: 'circus carnival amusement_park theme_park funfair',
    themes: 'festival clown teen nostalgic coming_of first_love magician summer campy high_school',
    affinities: ['Comedy', 'Family', 'Romance', 'funny', 'quirky'],
  },
};
