import {drawDragon} from '../drawing/animals.js';
import {traceTurret} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigureGroup} from '../drawing/figures.js';
import {drawPineRow, tracePine, traceRoundTree} from '../drawing/plants.js';
import {
  drawBirds,
  drawCloudBank,
  drawHalo,
  drawParticles,
  drawSky,
  drawSun,
  drawSunlitSky,
  traceSparkle,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  traceArch,
  traceCircle,
  traceEllipse,
  tracePolygon,
  traceRect,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawKnoll, drawRidges, traceWindingPath} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawCastle(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-35, 35);
  const turrets = [-88, -50, 0, 46, 86].map(turretX => ({
    turretX,
    width: turretX === 0 ? 38 : random.nextInteger(22, 30),
    height: random.nextFloat(120, 175) - Math.abs(turretX) * 0.85,
  }));
  const flags = turrets.map(
    ({turretX, width, height}) => `M${turretX} ${4 - height - width * 1.6}v-18l18 5-17 5Z`,
  );
  return [
    drawSunlitSky(context, 380, [x, 225]),
    drawRidges(context, 335, 420),
    drawGroup(
      {x, y: 368},
      drawFill(flags, palette.accent),
      drawFill(
        [
          traceRect(-90, -52, 180, 80),
          traceRect(-48, -88, 94, 60),
          ...mapRange(-78, 76, 13, merlonX => traceRect(merlonX, -59, 7, 8)),
          ...turrets.map(({turretX, width, height}) => traceTurret(turretX, 0, width, height)),
        ],
        palette.shadow,
      ),
      drawFill(
        [
          traceArch(0, 0, 24, 38),
          ...turrets.map(({turretX, height}) => traceArch(turretX, 26 - height, 7, 16)),
        ],
        palette.light,
      ),
    ),
    drawKnoll(context, x, 368, 80),
    drawGradient(
      traceWindingPath(x + 3, 368),
      palette.horizon,
      setAlpha(palette.midtone, 0.4),
      setAlpha(palette.midtone, 0),
    ),
    hasTerm('dragon')
      ? drawDragon([-85, 115], 1.05, palette.shadow)
      : drawBirds(context, -165, 140),
  ];
}

function drawSwordInStone(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-25, 25);
  const banners = [-320, -230, -140, 150, 240, 330].map(bannerX =>
    drawGroup(
      {x: bannerX, y: 440, rotation: random.nextFloat(-14, 14), scale: random.nextFloat(0.8, 1.2)},
      drawFill('M0-150q24-6 54 8l-18 8 16 14q-28-10-52-2Z', palette.accent),
      drawStroke('M0 0v-164', palette.shadow, 3),
    ),
  );
  return [
    drawSky(context, 380),
    drawSun(context, x, 190, random.nextFloat(75, 105)),
    drawRidges(context, 335, 420),
    banners,
    drawGroup(
      {x, y: 385, rotation: random.nextFloat(-7, 7)},
      drawFill('M-13-204h26L9 10H-9Z', getDepthColor(palette, 0.4)),
      drawFill(['M0-204h13L9 10H0Z'], getDepthColor(palette, 0.7)),
      drawFill(
        ['M-6-268H6v52q30 2 46-8 0 24-52 24t-52-24q16 10 46 8Z', traceCircle(0, -274, 12)],
        palette.shadow,
      ),
      drawFill(traceCircle(0, -209, 5), palette.accent),
      drawFill('M-110 50l30-44 34-6 20-24 44 2 24 22 34 10 34 40Z', palette.shadow),
    ),
    drawKnoll(context, x, 410),
    drawParticles(random, 36, 140, setAlpha(palette.light, 0.7)),
  ];
}

function drawFloatingIsland(
  {palette, random}: SceneContext,
  [x, y]: Point,
  scale: number,
  depth: number,
): Markup {
  return drawGroup(
    {x, y, scale},
    drawFill(
      'M-120 0H120L96 34 74 42 52 92 30 80 4 146-28 84-50 96-72 44-98 34Z',
      getDepthColor(palette, depth),
    ),
    drawFill('M30 0h90L96 34 74 42 52 92 30 80 4 146 16 60Z', getDepthColor(palette, depth + 0.14)),
    drawFill(
      [
        traceEllipse(0, 0, 124, 9),
        traceRoundTree(random, -72, 0, 74),
        tracePine(92, 0, 56),
        traceTurret(10, -28, 30, random.nextFloat(30, 55)),
        traceTurret(42, -28, 20, 12),
      ],
      getDepthColor(palette, depth + 0.2),
    ),
    drawFill(traceArch(10, -28, 9, 20), palette.light),
    drawGradient(traceRect(-40, 6, 13, 220), palette.light, setAlpha(palette.light, 0)),
  );
}

function drawSkyIslands(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-25, 25);
  return [
    drawSunlitSky(context, 400, [x, 160]),
    [-310, -160, 165, 320].map(islandX =>
      drawFloatingIsland(
        context,
        [islandX, random.nextFloat(100, 310)],
        random.nextFloat(0.25, 0.42),
        0.25,
      ),
    ),
    drawCloudBank(context, 405),
    drawFloatingIsland(context, [x, random.nextFloat(205, 235)], 1.05, 0.6),
    hasTerm('dragon') ? drawDragon([-110, 85], 0.7, palette.shadow) : drawBirds(context, -170, 90),
  ];
}

function drawPortal(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [random.nextFloat(-20, 20), 245, random.nextFloat(105, 128)];
  const stones = mapRange(0, 359, 22.5, degrees => {
    const outerRadius = radius + random.nextFloat(26, 42);
    return tracePolygon(
      getPolarPoint(x, y, radius - 3, degrees + 1),
      getPolarPoint(x, y, outerRadius, degrees + 1),
      getPolarPoint(x, y, outerRadius, degrees + 21.5),
      getPolarPoint(x, y, radius - 3, degrees + 21.5),
    );
  });
  const swirl = mapIndexes(5, index =>
    drawFill(
      traceCircle(...getPolarPoint(x, y, index * 4, index * 100), radius * (1 - index * 0.15)),
      mixColors(palette.accent, palette.light, index / 4),
    ),
  );
  return [
    drawSky(context, 400),
    drawHalo(x, y, radius, palette.accent),
    random.nextBoolean()
      ? drawRidges(context, 330, 420)
      : drawPineRow(random, () => 410, 170, getDepthColor(palette, 0.5), 0.7),
    swirl,
    drawFill(stones, getDepthColor(palette, 0.82)),
    drawFill(
      mapRange(11, 360, 22.5, degrees =>
        traceSparkle(...getPolarPoint(x, y, radius + 13, degrees), 7),
      ),
      palette.light,
    ),
    drawFill(
      mapIndexes(5, index =>
        traceRect(x - 75 - index * 24, 352 + index * 14, 150 + index * 48, 15),
      ),
      palette.shadow,
    ),
    drawGround(context, 420),
    drawFigureGroup(context, [x, 353], 100),
    drawParticles(random, 40, 60, setAlpha(palette.light, 0.75)),
  ];
}

export const FANTASY_SCENES: Record<string, Scene> = {
  castle: {
    draw: drawCastle,
    subjects: 'castle fairy_tale princess dragon kingdom wizard high_fantasy',
    themes: 'magic prince king queen royalty medieval throne enchanted sorcerer',
    affinities: ['Fantasy'],
  },
  swordInStone: {
    draw: drawSwordInStone,
    subjects: 'knight medieval sword crusade viking excalibur',
    themes: 'warrior quest mythology legend empire high_fantasy',
    affinities: ['Fantasy', 'History'],
  },
  skyIslands: {
    draw: drawSkyIslands,
    subjects: 'high_fantasy fairy_tale dragon magic fantasy_world',
    themes: 'whimsical anime quest dream imagination realm',
    affinities: ['Fantasy', 'Animation'],
  },
  portal: {
    draw: drawPortal,
    subjects: 'portal magic wizard alternate_reality multiverse sorcerer',
    themes: 'mythology high_fantasy dimension spell supernatural anime quest witch time_travel',
    affinities: ['Fantasy', 'Science Fiction', 'Animation'],
  },
};
