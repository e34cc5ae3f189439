import {drawAnimal, drawRider, type Animal} from '../drawing/animals.js';
import {getDepthColor, isWarmPalette} from '../drawing/color.js';
import {drawFigureGroup} from '../drawing/figures.js';
import {drawCactus, traceBlades} from '../drawing/plants.js';
import {drawBirds, drawSky, drawSun, drawSunlitSky} from '../drawing/sky.js';
import {drawFill, drawGroup, drawStroke, type Markup} from '../drawing/svg.js';
import {drawGround, drawHills, drawKnoll, drawPlain} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawDune({palette, random}: SceneContext, x: number, y: number, depth: number): Markup {
  const sweep = random.nextInteger(60, 110);
  const leeSide = `M${x} ${y}c70 6 150 70 700 90V600H${x - 40}`;
  return [
    drawFill(
      `${leeSide}H-800V${y + 80}C${x - 200} ${y + 70} ${x - 90} ${y} ${x} ${y}Z`,
      getDepthColor(palette, depth),
    ),
    drawFill(
      `${leeSide}C${x - sweep * 2} ${y + 90} ${x + sweep} ${y + 60} ${x} ${y}Z`,
      getDepthColor(palette, depth + 0.17),
    ),
  ];
}

function drawDesert(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-70, 50);
  const pyramids = [
    [-215, 0.5],
    [95, 0.7],
    [-30, 1.1],
  ].map(([pyramidX, scale]) =>
    drawGroup(
      {x: pyramidX, y: 345, scale},
      drawFill('M-130 0L0-150 130 0Z', getDepthColor(palette, 0.25)),
      drawFill('M0-150L130 0H40Z', getDepthColor(palette, 0.55)),
    ),
  );
  return [
    drawSunlitSky(context, 330, [x, 255]),
    hasTerm('egypt egyptian pyramid pharaoh mummy tomb') ? pyramids : '',
    drawDune(context, random.nextFloat(-260, -120), 305, 0.1),
    drawDune(context, random.nextFloat(100, 200), 315, 0.22),
    drawDune(context, x, 352, 0.38),
    hasTerm('egypt arabia arab sahara morocco caravan')
      ? drawAnimal('camel', [x - 6, 357], 70, palette.shadow)
      : drawFigureGroup(context, [x - 4, 355], 66),
    drawDune(context, -x * 3, 425, 0.66),
  ];
}

function drawMesa(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-45, 45);
  const drawButte = (butteX: number, scale: number, depth: number): Markup =>
    drawGroup(
      {x: butteX, y: 372, scale, isMirrored: random.nextBoolean()},
      drawFill(
        'M-130 0l62-46 8-84 12-8h44l6 10h22l6 62h8l3-52h9l6 72L130 0Z',
        getDepthColor(palette, depth),
      ),
      drawFill('M-130 0l62-46 8-84 12-8h14l-6 88L-66 0Z', getDepthColor(palette, depth + 0.12)),
    );
  return [
    drawSky(context, 370),
    drawSun(context, x, 285, random.nextFloat(80, 120)),
    drawButte(random.nextFloat(-330, -280), 0.7, 0.18),
    drawButte(random.nextFloat(150, 190), random.nextFloat(0.6, 0.9), 0.28),
    drawButte(random.nextFloat(-200, -150), random.nextFloat(1, 1.35), 0.42),
    drawPlain(context, 370, getDepthColor(palette, 0.3)),
    drawKnoll(context, x, 400),
    drawRider([x, 402], 135, palette.shadow),
    drawCactus([random.nextFloat(140, 170), 435], random.nextFloat(80, 120), palette.shadow),
    drawCactus([-290, 445], 130, palette.shadow),
    drawBirds(context, -60, 110),
  ];
}

function drawSavanna(context: SceneContext): Markup {
  const {palette, random} = context;
  const drawAcacia = (x: number, y: number, scale: number, color: string): Markup =>
    drawGroup(
      {x, y, scale},
      drawStroke('M0 0q8-50-4-84l-44-50M-2-78l30-40 30-20M-14-96l8-54', color, 7),
      drawFill(
        'M-104-130q10-20 44-20 18-24 60-20 34-4 54 14 44 0 56 22-50 10-96 0-60 14-118 4Z',
        color,
      ),
    );
  const animal = random.pickItem<Animal>(['giraffe', 'elephant']);
  const height = animal === 'giraffe' ? 170 : 112;
  return [
    drawSky(context, 380),
    drawSun(context, random.nextFloat(-30, 50), 285, random.nextFloat(95, 130)),
    drawHills(context, 365, 405),
    drawAcacia(270, 385, 0.55, getDepthColor(palette, 0.45)),
    drawGround(context, 412),
    drawFill(
      traceBlades(random, () => 412, 7, 18),
      palette.shadow,
    ),
    drawAcacia(random.nextFloat(-170, -135), 414, random.nextFloat(1.2, 1.5), palette.shadow),
    drawAnimal(animal, [10, 414], height, palette.shadow),
    drawAnimal(animal, [120, 414], height * 0.55, palette.shadow),
    drawBirds(context, 40, 120),
  ];
}

export const DRYLANDS_SCENES: Record<string, Scene> = {
  desert: {
    draw: drawDesert,
    subjects: 'desert dune sahara egypt pharaoh pyramid mummy arabia',
    themes: 'sand iraq afghanistan middle_east morocco refugee biblical treasure_hunt cartel',
    affinities: ['Adventure', 'History'],
    acceptsPalette: isWarmPalette,
  },
  mesa: {
    draw: drawMesa,
    subjects: 'western cowboy gunslinger wild_west rodeo old_west gunfighter',
    themes: 'sheriff outlaw texas mexico ranch horse frontier bounty cartel arizona',
    affinities: ['Western'],
    acceptsPalette: isWarmPalette,
  },
  savanna: {
    draw: drawSavanna,
    subjects: 'safari savanna wildlife elephant lion zoo serengeti',
    themes: 'africa kenya animal nature conservation',
    affinities: [],
    acceptsPalette: isWarmPalette,
  },
};
