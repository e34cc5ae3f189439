import {traceArchRow, traceTurret} from '../drawing/buildings.js';
import {getDepthColor, mixColors, setAlpha} from '../drawing/color.js';
import {drawFigure, type Outfit, type Pose} from '../drawing/figures.js';
import {drawBareTree, drawPineRow} from '../drawing/plants.js';
import {drawRays, drawSky, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {createHillProfile, drawGround, drawKnoll, traceProfile} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawBats({palette, random}: SceneContext, x: number, y: number): Markup {
  const bat = drawFill(
    'M0-3l2-4 1 4q8 0 12-7 7 5 8 13-6-4-9 1-5-3-8 2-4 0-6 4-2-4-6-4-3-5-8-2-3-5-9-1 1-8 8-13 4 7 12 7l1-4Z',
    palette.shadow,
  );
  return mapIndexes(random.nextInteger(3, 5), index =>
    drawGroup(
      {
        x: x + index * 34,
        y: y + random.nextFloat(-45, 45),
        scale: random.nextFloat(0.5, 1),
        rotation: random.nextFloat(-25, 25),
      },
      bat,
    ),
  );
}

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

function drawDoorway(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-50, 50);
  const [width, height] = [random.nextInteger(92, 120), random.nextInteger(205, 245)];
  const isArched = random.nextBoolean(0.4);
  const traceOpening = (margin: number): string =>
    isArched
      ? traceArch(x, 330, width + margin * 2, height + margin)
      : traceRect(
          x - width / 2 - margin,
          330 - height - margin,
          width + margin * 2,
          height + margin,
        );
  const spread = random.nextFloat(-110, 110);
  const door = tracePolygon(
    [x + width / 2, 330 - height],
    [x + width / 2 + 46, 308 - height],
    [x + width / 2 + 46, 352],
    [x + width / 2, 330],
  );
  return [
    drawGradient(traceBand(0, 332), palette.shadow, getDepthColor(palette, 0.6)),
    [110, 66, 32, 9].map(margin => drawFill(traceOpening(margin), setAlpha(palette.horizon, 0.1))),
    drawGradient(traceOpening(0), palette.light, mixColors(palette.light, palette.horizon, 0.7)),
    drawGround(context, 330),
    drawGradient(
      tracePolygon(
        [x - width / 2, 330],
        [x + width / 2, 330],
        [x + spread + 210, 500],
        [x + spread - 210, 500],
      ),
      palette.horizon,
      palette.midtone,
    ),
    isArched ? '' : drawFill(door, getDepthColor(palette, 0.42)),
    drawFill(
      tracePolygon([x - 11, 330], [x + 12, 330], [x + spread + 48, 500], [x + spread - 48, 500]),
      palette.shadow,
    ),
    drawFigure([x, 330], random.nextFloat(105, 145), palette.shadow, {
      outfit: random.pickItem<Outfit>(['plain', 'coat', 'dress']),
    }),
  ];
}

function drawCorridor(context: SceneContext): Markup {
  const {palette, random} = context;
  const frames = mapIndexes(9, index => {
    const scale = 9 * 0.76 ** index;
    const color = getDepthColor(palette, 0.95 - index * 0.11);
    const doors = [-1, 1].map(side =>
      tracePolygon([side * 46, -34], [side * 41, -30], [side * 41, 49], [side * 46, 55]),
    );
    return drawGroup(
      {scale},
      drawFill(traceRect(-50, -70, 100, 130), color),
      drawFill([...doors, 'M-50 60l12-14.4h76L50 60Z'], setAlpha(palette.shadow, 0.35)),
      drawFill('M-11-65h22l-1 4h-20Z', setAlpha(palette.light, 0.8)),
    );
  });
  return drawGroup(
    {x: random.nextFloat(-25, 25), y: 240, rotation: random.nextFloat(-12, 12)},
    frames,
    drawFill(traceRect(-38, -53, 76, 99), palette.light),
    drawFill('M-9 80H9l24 190h-66Z', setAlpha(palette.shadow, 0.7)),
    drawFigure([0, 82], 112, palette.shadow, {
      pose: random.pickItem<Pose>(['standing', 'walking']),
      outfit: random.pickItem<Outfit>(['plain', 'coat', 'dress']),
    }),
  );
}

function drawEye(context: SceneContext): Markup {
  const {palette, random} = context;
  const traceAlmond = (scale: number): string =>
    `M${-172 * scale} 0Q0 ${-184 * scale} ${172 * scale} 0Q0 ${184 * scale} ${-172 * scale} 0Z`;
  const x = random.nextFloat(-22, 22);
  const fibres = mapRange(0, 359, 9, degrees =>
    traceLine(
      getPolarPoint(x, 0, 46, degrees),
      getPolarPoint(x, 0, random.nextFloat(58, 74), degrees),
    ),
  );
  return [
    drawFill(traceBand(0), palette.shadow),
    drawGroup(
      {y: random.nextFloat(215, 245), rotation: random.nextFloat(-10, 10)},
      [3.4, 2.7, 2.1, 1.6, 1.25].map((scale, index) =>
        drawFill(traceAlmond(scale), getDepthColor(palette, 0.85 - index * 0.15)),
      ),
      random.nextBoolean() ? drawRays(0, 0, 24, setAlpha(palette.shadow, 0.25)) : '',
      drawFill(traceAlmond(1), palette.light),
      drawGradient(traceCircle(x, 0, 80), palette.midtone, palette.accent),
      drawStroke([...fibres, traceCircle(x, 0, 80)], setAlpha(palette.shadow, 0.5), 2),
      drawFill(traceCircle(x, 0, 42), palette.shadow),
      drawFigure([x, 28], 56, palette.light, {
        pose: random.pickItem<Pose>(['standing', 'running']),
      }),
    ),
  ];
}

export const HORROR_SCENES = {
  hauntedHouse: {
    draw: drawHauntedHouse,
    subjects: 'haunted haunting ghost halloween gothic poltergeist',
    themes: 'supernatural mansion witch demon curse paranormal slasher spooky',
    affinities: ['Horror', 'scary'],
  },
  graveyard: {
    draw: drawGraveyard,
    subjects: 'vampire zombie cemetery graveyard undead dracula',
    themes: 'funeral afterlife grave demon curse gothic occult devil',
    affinities: ['Horror', 'scary'],
  },
  doorway: {
    draw: drawDoorway,
    subjects: 'home_invasion exorcism basement possession portal',
    themes:
      'kidnapping psychological demon slasher serial_killer disturbing abuse secret cult stranger religion',
    affinities: ['Horror', 'Thriller', 'Mystery', 'dark', 'scary'],
  },
  corridor: {
    draw: drawCorridor,
    subjects: 'asylum bunker claustrophobic psychiatric',
    themes:
      'trapped experiment psychological hostage mental_illness laboratory conspiracy tense found_footage',
    affinities: ['Thriller', 'Horror', 'dark', 'mind-bending'],
  },
  eye: {
    draw: drawEye,
    subjects: 'surveillance stalker voyeur psychic',
    themes:
      'obsession paranoia body_horror psychological witness identity disturbing unreliable_narrator',
    affinities: ['Thriller', 'Horror', 'Mystery', 'mind-bending'],
  },
} satisfies Record<string, Scene>;
