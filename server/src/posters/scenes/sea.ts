import {getDepthColor, isCoolPalette, mixColors, setAlpha} from '../drawing/color.js';
import {traceBlades} from '../drawing/plants.js';
import {drawBeam, drawBirds, drawHalo, drawParticles, drawSky, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  mapIndexes,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawCliff, drawWater, traceRidge, traceWaves} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawSailboat({palette}: SceneContext, [x, y]: Point, scale: number): Markup {
  return drawGroup(
    {x, y, scale},
    drawFill('M-46-12h96L34 4h-68ZM-2-12v-112h3v112ZM-6-18v-100Q-20-60-48-18Z', palette.shadow),
    drawFill('M5-18v-92Q44-64 46-18Z', palette.accent),
  );
}

function drawTallShip({palette}: SceneContext, [x, y]: Point, scale: number): Markup {
  const masts = [
    [-44, 0.78],
    [2, 1],
    [48, 0.82],
  ].map(([mastX, mastScale]) =>
    drawGroup(
      {x: mastX, y: -20, scale: mastScale},
      drawFill(
        'M-1.5 0v-150h3V0ZM-24-62h46q10 22 0 46h-46q8-24 0-46ZM-19-102h36q9 16 0 35h-36q7-18 0-35ZM-13-132h25q6 12 0 25h-25q5-12 0-25Z',
        palette.shadow,
      ),
      drawFill('M1-150l24 5-24 6Z', palette.accent),
    ),
  );
  return drawGroup(
    {x, y, scale},
    masts,
    drawFill(
      'M-84-44h30l4 16H52l10-8 54-16-42 24Q66-4 52 6H-64q-16-20-20-50ZM52-130l52 78-28 6Z',
      palette.shadow,
    ),
  );
}

function drawSteamer({palette}: SceneContext, [x, y]: Point, scale: number): Markup {
  return drawGroup(
    {x, y, scale},
    drawFill('M-40-56l-3-34h18l3 34ZM0-56l-3-34h18l3 34Z', palette.accent),
    drawFill('M-104-30h24v-14h14v-14H48v14h16v14l48-8L92 6H-90ZM76-30v-62h2v62Z', palette.shadow),
    drawFill(
      mapRange(
        -60,
        44,
        13,
        portholeX => traceRect(portholeX, -47, 7, 5) + traceCircle(portholeX + 3, -20, 2),
      ),
      palette.light,
    ),
  );
}

function drawSea(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-50, 50);
  const drawMotorOrSailShip = hasTerm('ship navy naval cruise liner') ? drawSteamer : drawSailboat;
  const drawShip = hasTerm('pirate viking') ? drawTallShip : drawMotorOrSailShip;
  const isStormy = hasTerm('storm shipwreck pirate survival');
  const waves = mapIndexes(4, index =>
    drawFill(
      traceWaves(random, 352 + index * 24, 70 + index * 22),
      getDepthColor(palette, 0.45 + index * 0.16),
    ),
  );
  return [
    drawSky(context, 330),
    drawSun(context, x, random.nextFloat(220, 290), random.nextFloat(70, 112)),
    drawWater(context, 330, x),
    drawShip(context, [x + random.nextFloat(-25, 25), 362], random.nextFloat(1.05, 1.3)),
    isStormy ? waves : drawBirds(context, -130, random.nextFloat(100, 170)),
  ];
}

function drawLighthouse(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-90, -30);
  const beamY = random.nextFloat(-90, 20);
  return [
    drawSky(context, 360),
    drawSun(context, 115, 345, random.nextFloat(30, 46)),
    drawWater(context, 355, 115),
    drawGroup(
      {x, y: 340, scale: random.nextFloat(0.95, 1.15)},
      drawFill(
        [
          tracePolygon([0, -186], [560, beamY - 250], [560, beamY - 100]),
          tracePolygon([0, -186], [-460, -230], [-460, -130]),
        ],
        setAlpha(palette.light, 0.3),
      ),
      drawHalo(0, -186, 24, palette.light),
      drawFill('M-29 0l12-168h34L29 0ZM-12-200h24v28h-24Z', palette.light),
      drawFill('M-26.5-34l2.3-32h48.4l2.3 32ZM-21.8-100l2.3-32h39l2.3 32Z', palette.accent),
      drawFill('M6-168h11L29 0H10Z', setAlpha(palette.shadow, 0.28)),
      drawFill(
        [
          'M-25-174h50l-6 9h-38ZM-18-199L0-218l18 19ZM-13-200h2v28h-2ZM11-200h2v28h-2ZM-84 2v-26l16-18h30l14 18V2Z',
          traceArch(0, 1, 12, 22),
        ],
        palette.shadow,
      ),
      drawFill(traceRect(-62, -22, 10, 11), palette.light),
    ),
    drawCliff(context, x + 70, 339),
    drawBirds(context, 60, 250),
  ];
}

const SEA_CREATURES = {
  whale:
    'M130-6q0-40-62-38Q0-42-60-6q-26 12-42-6-2-22-24-30 4 18 4 26-16-2-28 6 22 12 38 8Q-90 40-10 42h26q-6 20-26 32 38-4 54-33Q130 36 130-6Z',
  shark:
    'M132 0Q90-32 30-32L-8-72q4 22-4 42-44 8-80 22l-40-44q6 34 16 52l-12 36 36-26q30 10 58 14l-10 16 28-12h36l-16 38 48-40q34-2 52-12l-18-4Z',
  submarine:
    'M-110-6q40-24 90-24l6-34h22v-24h16v5H13v19h17l6 34h64q34 4 34 30t-34 30H-20q-50 0-90-24l-8 22h-12v-56h12Z',
};

function drawUnderwater(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const largeAnimal = hasTerm('shark') ? SEA_CREATURES.shark : SEA_CREATURES.whale;
  const subject = hasTerm('submarine') ? SEA_CREATURES.submarine : largeAnimal;
  const fish = mapIndexes(22, index => {
    const [x, y] = [
      -260 + index * 24 + random.nextFloat(-12, 12),
      325 + Math.sin(index / 3) * 22 + random.nextFloat(-18, 18),
    ];
    return `M${x} ${y}q-8-8-16-1l-5-4v10l5-4q8 7 16-1Z`;
  });
  return [
    drawGradient(
      traceBand(0),
      palette.horizon,
      mixColors(palette.sky, palette.midtone, 0.4),
      getDepthColor(palette, 0.62),
      palette.shadow,
    ),
    mapRange(-300, 300, 120, x =>
      drawBeam(
        [x * 0.4, -120],
        [x * 1.3, 420],
        random.nextFloat(40, 110),
        setAlpha(palette.light, 0.5),
      ),
    ),
    drawGroup(
      {y: 50, rotation: 180},
      drawFill(traceWaves(random, 10, 80), setAlpha(palette.light, 0.35)),
    ),
    drawGroup(
      {
        x: random.nextFloat(-10, 20),
        y: random.nextFloat(185, 225),
        rotation: random.nextFloat(-18, 10),
        scale: 1.12,
      },
      drawFill(subject, palette.shadow),
      drawFill(traceCircle(92, -6, 3), palette.light),
    ),
    drawFill(fish, palette.accent),
    drawFill(
      traceBlades(random, () => 440, 13, 130),
      getDepthColor(palette, 0.78),
    ),
    drawFill(traceRidge(random, 430, 20), palette.shadow),
    drawParticles(random, 44, 50, setAlpha(palette.light, 0.45)),
  ];
}

export const SEA_SCENES: Record<string, Scene> = {
  sea: {
    draw: drawSea,
    subjects: 'pirate ship sailor sailing boat voyage shipwreck navy cruise viking sea',
    themes: 'ocean captain fisherman storm naval sea',
    affinities: ['Adventure'],
  },
  lighthouse: {
    draw: drawLighthouse,
    subjects: 'lighthouse coastal seaside',
    themes: 'island coast ireland scotland loneliness grief harbor maine isolated storm',
    affinities: ['Mystery', 'Drama', 'thoughtful'],
  },
  underwater: {
    draw: drawUnderwater,
    subjects:
      'underwater shark whale submarine mermaid ocean dolphin fish diver reef atlantis octopus',
    themes: 'sea diving marine talking_animal',
    affinities: [],
    acceptsPalette: isCoolPalette,
  },
};
