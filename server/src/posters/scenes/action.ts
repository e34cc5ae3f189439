import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {FLAME_COLOR, getDepthColor, isNightPalette, mixColors, setAlpha} from '../drawing/color.js';
import {
  drawFigure,
  drawFigureGroup,
  selectOutfit,
  type Outfit,
  type Pose,
} from '../drawing/figures.js';
import {
  drawBeam,
  drawCloudBank,
  drawHalo,
  drawRays,
  drawSky,
  drawSkyGradient,
  drawSun,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapRange,
  traceCircle,
  traceEllipse,
  traceLine,
  tracePolygon,
  type Markup,
  type Point,
} from '../drawing/svg.js';
import {drawGround, drawKnoll, drawRidges} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawRooftop(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const x = random.nextFloat(-50, 20);
  const y = random.nextFloat(325, 360);
  const searchlights = [-260, -120, 130, 280].map(beamX =>
    drawBeam([beamX, 400], [beamX + random.nextFloat(-170, 170), 0], 80, palette.light),
  );
  const waterTank = 'M-22 0l4-30h-6v-44L0-92l24 18v44h-6l4 30h-4l-4-30h-28l-4 30Z';
  return [
    drawSky(context, 390),
    random.nextBoolean() ? searchlights : '',
    drawSun(context, x + random.nextFloat(-20, 30), y - 100, random.nextFloat(72, 122)),
    drawDistantCity(context, 275),
    drawFill(`M-400 ${y}H${x + 56}v12h-8v10h-8V440L400 470V600H-400Z`, palette.shadow),
    drawGroup(
      {x: random.nextFloat(-230, -165), y, scale: 1.2},
      drawFill(waterTank, palette.shadow),
    ),
    drawFigure([x, y], 144, palette.shadow, {
      pose: random.pickItem<Pose>(['heroic', 'lunging', 'standing', 'running']),
      outfit: random.pickItem<Outfit>(['plain', hasTerm('superhero') ? 'cape' : 'coat']),
    }),
  ];
}

function drawFlyingHero(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y] = [random.nextFloat(-10, 30), random.nextFloat(175, 205)];
  const burst = mapRange(0, 359, 12, (degrees, index) =>
    getPolarPoint(
      x,
      y,
      index % 2 === 0 ? random.nextFloat(135, 185) : random.nextFloat(85, 105),
      degrees,
    ),
  );
  const dots = mapRange(0, 130, 18, (dotY, row) =>
    mapRange(-400 + (row % 2) * 9, 400, 18, dotX => traceCircle(dotX, dotY, 5 - row * 0.6)).join(
      '',
    ),
  );
  return [
    drawSkyGradient(context, 420),
    drawRays(x, y, random.nextInteger(14, 24), setAlpha(palette.light, 0.14)),
    drawFill(dots, setAlpha(palette.shadow, 0.2)),
    drawGradient(tracePolygon(...burst), palette.light, palette.accent),
    random.nextBoolean(0.6) ? drawDistantCity(context, 315) : drawCloudBank(context, 400),
    drawGroup(
      {x, y, rotation: random.nextFloat(20, 60)},
      drawGradient(
        'M-9 70H9l22 300h-62Z',
        setAlpha(palette.light, 0.9),
        setAlpha(palette.light, 0),
      ),
      drawFigure([0, 88], 165, palette.shadow, {pose: 'flying'}),
    ),
  ];
}

function drawThunderstorm(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const traceBolt = (boltX: number): string => {
    const joints = mapRange(0, 390, 30, (y, index): Point => [
      boltX + (index % 2 === 0 ? 1 : -1) * random.nextFloat(0, 26),
      y + random.nextFloat(-10, 10),
    ]);
    const rightEdge = joints.map(([jointX, y]): Point => [jointX + 17 - y / 25, y]);
    return tracePolygon(...joints, ...rightEdge.reverse());
  };
  const bolts = [-300, random.nextFloat(-130, -85), random.nextFloat(85, 140)].map(traceBolt);
  const clouds = [0.42, 0.62, 0.82].map((depth, index) =>
    drawFill(
      mapRange(-400, 400, 55, cloudX =>
        traceEllipse(cloudX, 62 - index * 40 + random.nextFloat(-12, 16), 62, 42),
      ),
      getDepthColor(palette, depth),
    ),
  );
  return [
    drawSkyGradient(context, 370),
    drawHalo(x, 290, 90, palette.light),
    drawStroke(bolts, setAlpha(palette.light, 0.15), 14),
    drawFill(bolts, palette.light),
    clouds,
    random.nextBoolean() ? drawRidges(context, 350, 425) : drawTowerRow(context, 335, 60, 0.42),
    drawKnoll(context, x, 388, 60),
    drawFigureGroup(context, [x, 390], 128),
  ];
}

function drawExplosion(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const drawFireball = (radius: number, color: string): Markup => {
    const billows = mapRange(160, 380, 22, degrees =>
      traceCircle(
        ...getPolarPoint(x, 335, radius * random.nextFloat(0.8, 1.1), degrees),
        radius * random.nextFloat(0.26, 0.38),
      ),
    );
    return drawFill([traceCircle(x, 335, radius), ...billows], color);
  };
  const debris = mapRange(195, 345, 9, degrees => {
    const distance = random.nextFloat(170, 290);
    return tracePolygon(
      getPolarPoint(x, 335, distance - 24, degrees),
      getPolarPoint(x, 335, distance, degrees - 1),
      getPolarPoint(x, 335, distance + 6, degrees + 1),
    );
  });
  return [
    drawSkyGradient(context, 520),
    drawRays(x, 335, 22, setAlpha(palette.light, 0.1)),
    drawTowerRow(context, 260, 70, 0.55),
    drawFireball(178, getDepthColor(palette, 0.7)),
    drawFireball(146, mixColors(FLAME_COLOR, palette.midtone, 0.25)),
    drawFireball(112, mixColors(FLAME_COLOR, palette.light, 0.45)),
    drawFireball(76, palette.light),
    drawFill(debris, palette.light),
    drawGround(context, 402),
    drawFigure([x, 403], 152, palette.shadow, {
      pose: random.pickItem<Pose>(['walking', 'running']),
      outfit: selectOutfit(context),
    }),
  ];
}

function drawCrosshair(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [
    random.nextFloat(-25, 25),
    random.nextFloat(215, 240),
    random.nextInteger(135, 160),
  ];
  const ticks = [0, 90, 180, 270].map(degrees =>
    traceLine(getPolarPoint(x, y, radius * 0.62, degrees), getPolarPoint(x, y, 600, degrees)),
  );
  const surround = `M-400 0V600H400V0Z${traceCircle(x, y, radius)}`;
  return [
    drawSkyGradient(context, y + 30),
    drawSun(context, x, y, 72),
    random.nextBoolean()
      ? drawTowerRow(context, y - 10, 60, 0.25)
      : drawRidges(context, y + 20, y + 90),
    drawGround(context, y + 76),
    drawFigure([x, y + 76], 138, palette.shadow, {
      pose: random.pickItem<Pose>(['running', 'walking']),
      outfit: selectOutfit(context),
    }),
    drawFill(surround, getDepthColor(palette, random.nextFloat(0.55, 0.9))),
    drawStroke(
      mapRange(0, 359, 6, degrees =>
        traceLine(
          getPolarPoint(x, y, radius + 12, degrees),
          getPolarPoint(x, y, radius + (degrees % 30 === 0 ? 34 : 20), degrees),
        ),
      ),
      palette.horizon,
      2,
    ),
    drawStroke([traceCircle(x, y, radius), ...ticks], palette.accent, 4),
  ];
}

export const ACTION_SCENES: Record<string, Scene> = {
  rooftop: {
    draw: drawRooftop,
    subjects: 'superhero vigilante superpower',
    themes: 'comic_book assassin revenge antihero hero villain hitman action_packed',
    affinities: ['Action', 'Crime', 'thrilling'],
  },
  flyingHero: {
    draw: drawFlyingHero,
    subjects: 'superhero superpower',
    themes: 'comic_book anime hero',
    affinities: [],
  },
  thunderstorm: {
    draw: drawThunderstorm,
    subjects: 'superhero lightning tornado hurricane',
    themes: 'storm mythology supernatural revenge mutant power anime demon disaster',
    affinities: ['Action', 'Fantasy', 'Horror', 'Thriller', 'dark'],
  },
  explosion: {
    draw: drawExplosion,
    subjects: 'explosion bomb mercenary commando firefighter assassin',
    themes: 'action_packed gunfight terrorism superhero revenge vigilante spy military',
    affinities: ['Action', 'thrilling'],
    acceptsPalette: isNightPalette,
  },
  crosshair: {
    draw: drawCrosshair,
    subjects: 'spy assassin sniper hitman espionage cia secret_agent',
    themes:
      'agent terrorism terrorist cold_war manhunt gunfight mercenary revenge conspiracy fugitive',
    affinities: ['Action', 'Thriller', 'thrilling'],
  },
};
