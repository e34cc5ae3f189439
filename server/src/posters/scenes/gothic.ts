import {drawBats} from '../drawing/animals.js';
import {traceArchRow, traceTurret} from '../drawing/buildings.js';
import {getDepthColor, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup} from '../drawing/figures.js';
import {drawBareTree, drawPineRow} from '../drawing/plants.js';
import {drawSky, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapRange,
  traceArch,
  traceBand,
  tracePolygon,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {createHillProfile, drawGround, drawKnoll, traceProfile} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawHauntedHouse(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-25, 45);
  const towerX = random.pickItem([-22, 0, 30]);
  const towerHeight = random.nextInteger(125, 160);
  const windows = [...traceArchRow(0, -16, 5, 29, 24), ...traceArchRow(0, -56, 3, 30, 22)].filter(
    () => random.nextBoolean(0.55),
  );
  return [
    drawSky(context, 390),
    drawSun(
      context,
      x + random.nextFloat(-40, 40),
      random.nextFloat(170, 220),
      random.nextFloat(80, 120),
    ),
    drawPineRow(random, createHillProfile(random, 405, 10), 80, getDepthColor(palette, 0.5)),
    drawGroup(
      {x, y: 370, rotation: random.nextFloat(-3, 3), scale: 1.08},
      drawFill(
        'M-78 20v-70h-10l26-26v-8h-8l30-48 24 30h50l4-22h10v22l18 26h-6v14l30 16h-10V20Z',
        palette.shadow,
      ),
      drawFill(traceTurret(towerX, 0, 36, towerHeight), palette.shadow),
      drawFill([...windows, traceArch(towerX, 32 - towerHeight, 13, 24)], palette.accent),
    ),
    drawKnoll(context, x, 370, 70),
    [-155, 300].map(treeX =>
      drawBareTree(random, [treeX, 425], random.nextFloat(170, 240), palette.shadow),
    ),
    drawBats(context, -130, 110),
  ];
}

function drawGraveyard(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const drawGraves = (baseY: number, scale: number, depth: number): Markup => {
    const color = getDepthColor(palette, depth);
    const graves = mapRange(-380, 400, 76 * scale, x => {
      const outline = random.pickItem([
        traceArch(0, 14, 30, 56),
        'M-5 14v-54h-14v-10h14v-16H5v16h14v10H5v54Z',
        'M-12 14l4-70 8-12 8 12 4 70Z',
      ]);
      return depth === 1 && Math.abs(x) < 60
        ? ''
        : drawGroup(
            {
              x: x + random.nextFloat(-10, 10),
              y: baseY,
              scale,
              rotation: random.nextFloat(-10, 10),
            },
            drawFill(outline, color),
          );
    });
    return [graves, drawFill(traceProfile(createHillProfile(random, baseY, 4)), color)];
  };
  const hand = drawGroup(
    {y: 415, rotation: random.nextFloat(-8, 8)},
    drawFill('M-18 10l5-92-12-34 8-18h36l6 26-10 28 9 90Z', palette.shadow),
    drawStroke(
      'M-18-108l-18-14-6-16M-13-130l-8-28 4-16M-2-132v-34l6-14M9-132l8-28 8-10M17-124l16-16 8-2',
      palette.shadow,
      8.5,
    ),
  );
  return [
    drawSky(context, 370),
    drawSun(
      context,
      random.nextFloat(-25, 25),
      random.nextFloat(230, 270),
      random.nextFloat(90, 120),
    ),
    drawGraves(362, 0.6, 0.36),
    drawGraves(412, 1.15, 1),
    hasTerm('zombie undead')
      ? hand
      : drawFigure([0, 412], 135, palette.shadow, {
          outfit: hasTerm('vampire dracula') ? 'cape' : 'coat',
        }),
    drawBareTree(random, [random.nextFloat(-200, -165), 420], 340, palette.shadow),
    drawBats(context, 30, 100),
  ];
}

function drawCavern(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const rims = [
    [100, 0.3],
    [140, 0.52],
    [185, 0.74],
    [240, 0.94],
  ].map(([radius, depth]) => {
    const opening = mapRange(0, 359, 10, (degrees, index) => {
      const isStalactite = degrees > 215 && degrees < 325 && index % 2 === 0;
      const [pointX, pointY] = getPolarPoint(
        x,
        280,
        radius * random.nextFloat(0.92, 1.08),
        degrees,
      );
      return [
        pointX,
        Math.min(pointY + (isStalactite ? radius * 0.24 : 0), 335 + radius / 3),
      ] satisfies Point;
    });
    return drawFill(
      `M-400-20V600H400V-20Z${tracePolygon(...opening)}`,
      getDepthColor(palette, depth),
    );
  });
  const crystals = [-290, -135, 140, 300].map(crystalX =>
    [-30, 26, -2].map(rotation =>
      drawGroup(
        {x: crystalX, y: 420, rotation, scale: random.nextFloat(0.6, 1.1)},
        drawFill('M-7 0l-6-62L0-84l13 22L7 0Z', palette.accent),
        drawFill('M0 0v-84l13 22L7 0Z', setAlpha(palette.light, 0.5)),
      ),
    ),
  );
  return [
    drawFill(traceBand(0), palette.horizon),
    drawSun(context, x, 280, 48),
    rims,
    drawFigureGroup(context, [x, 372], 92),
    crystals,
    drawGround(context, 415),
  ];
}

export const GOTHIC_SCENES: Record<string, Scene> = {
  hauntedHouse: {
    draw: drawHauntedHouse,
    subjects: 'haunted haunting halloween gothic poltergeist',
    themes: 'supernatural mansion witch demon curse paranormal slasher spooky ghost',
    affinities: ['Horror', 'scary'],
  },
  graveyard: {
    draw: drawGraveyard,
    subjects: 'vampire zombie cemetery graveyard undead dracula ghost',
    themes: 'funeral afterlife grave demon curse gothic occult devil supernatural',
    affinities: ['Horror', 'scary'],
  },
  cavern: {
    draw: drawCavern,
    subjects: 'cave treasure_hunt miner dungeon',
    themes: 'quest treasure monster high_fantasy underground claustrophobic expedition',
    affinities: ['Adventure', 'Fantasy', 'adventurous'],
  },
};
