import {getDepthColor, isNightPalette, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup} from '../drawing/figures.js';
import {drawBareTree} from '../drawing/plants.js';
import {drawBeam, drawHalo, drawParticles, drawSkyGradient, drawSun} from '../drawing/sky.js';
import {
  drawFill,
  drawGradient,
  drawGroup,
  drawStroke,
  getPolarPoint,
  mapIndexes,
  mapRange,
  traceBand,
  traceCircle,
  traceEllipse,
  traceLine,
  tracePolygon,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawGround, drawKnoll, drawRidges} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

function drawBattlefield(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const smoke = [-290, -140, 160].map(smokeX =>
    drawFill(
      mapIndexes(9, index =>
        traceCircle(
          smokeX + index * index * 1.3 + random.nextFloat(-7, 7),
          350 - index * 25,
          10 + index * 4.4,
        ),
      ),
      setAlpha(palette.midtone, 0.42),
    ),
  );
  const bombers = mapIndexes(random.nextInteger(2, 4), index =>
    drawGroup(
      {
        x: -110 + index * 68,
        y: random.nextFloat(60, 140),
        rotation: -8,
        scale: random.nextFloat(0.6, 1),
      },
      drawFill(
        'M-30-12h5l7 9h16l-8-13h6L10-3q18 0 20 4-4 4-20 4L-6 20h-6L-4 5l-24-3Z',
        palette.shadow,
      ),
    ),
  );
  const soldierCount = random.pickItem([1, 3, 4]);
  const wire = mapRange(-400, 400, 17, coilX =>
    traceEllipse(coilX, 428, 15, 17 + random.nextFloat(-3, 3)),
  );
  return [
    drawSkyGradient(context, 380),
    drawSun(context, x, 300, random.nextFloat(85, 120)),
    smoke,
    bombers,
    drawRidges(context, 360, 420),
    drawKnoll(context, x, 385),
    mapIndexes(soldierCount, index =>
      drawFigure(
        [x + (index - (soldierCount - 1) / 2) * 58, 390],
        soldierCount === 1 ? 135 : random.nextFloat(88, 100),
        palette.shadow,
        {pose: 'walking', outfit: 'soldier'},
      ),
    ),
    drawStroke(wire, palette.shadow, 1.4),
    drawBareTree(random, [-175, 430], 130, palette.shadow),
    drawParticles(random, 36, 180, palette.accent),
  ];
}

function drawTank(context: SceneContext): Markup {
  const {palette, random} = context;
  const searchlights = [-280, -110, 90, 270].map(x =>
    drawBeam([x, 380], [x + random.nextFloat(-160, 160), 0], 70, palette.light),
  );
  return [
    drawSkyGradient(context, 380),
    searchlights,
    drawSun(context, random.nextFloat(-60, 60), 300, 70),
    drawRidges(context, 345, 420),
    drawGroup(
      {x: -25, y: 396, rotation: random.nextFloat(-10, -3), scale: 1.1},
      drawStroke('M-84-20H84', palette.shadow, 42),
      drawFill(
        'M-104-36l10-22h42l10-32h66l18 16 110-20 2 8-108 24v4h40l22 22ZM-22-90v-9H6v9Z',
        palette.shadow,
      ),
      drawStroke(
        mapRange(-80, 80, 32, x => traceCircle(x, -20, 10)),
        getDepthColor(palette, 0.55),
        3,
      ),
      drawStroke('M-36-90l-10-74', palette.shadow, 1.5),
      drawFill('M-46-164l-30 10 32 8Z', palette.accent),
    ),
    drawKnoll(context, 30, 392),
    drawParticles(random, 40, 150, palette.accent),
  ];
}

function drawRadar(context: SceneContext): Markup {
  const {palette, random} = context;
  const [x, y, radius] = [random.nextFloat(-20, 20), 210, 160];
  const phase = random.nextFloat(190, 350);
  const sweep = mapIndexes(7, index =>
    drawFill(
      tracePolygon(
        [x, y],
        ...mapRange(0, 10 + index * 10, 5, degrees => getPolarPoint(x, y, radius, phase - degrees)),
      ),
      setAlpha(palette.horizon, 0.2),
    ),
  );
  const blips = mapIndexes(4, () =>
    getPolarPoint(x, y, random.nextFloat(60, 135), random.nextFloat(170, 370)),
  );
  const screens = [-340, -250, 250, 340].flatMap(screenX =>
    [130, 200, 270].map(screenY => traceRect(screenX - 38, screenY - 28, 76, 56)),
  );
  return [
    drawGradient(traceBand(0, 440), palette.shadow, getDepthColor(palette, 0.55)),
    drawHalo(x, y, 135, palette.horizon),
    drawFill([traceCircle(x, y, radius), ...screens], getDepthColor(palette, 0.48)),
    sweep,
    drawStroke(
      [
        ...mapRange(40, radius, 40, ringRadius => traceCircle(x, y, ringRadius)),
        `M${x - radius} ${y}h${radius * 2}M${x} ${y - radius}v${radius * 2}`,
      ],
      palette.horizon,
      1.6,
    ),
    drawStroke(traceLine([x, y], getPolarPoint(x, y, radius, phase)), palette.light, 3),
    drawFill(
      blips.map(blip => traceCircle(...blip, 5)),
      palette.accent,
    ),
    drawStroke(
      blips.map(blip => traceCircle(...blip, 12)),
      palette.accent,
      1.5,
    ),
    drawGround(context, 412),
    drawFigureGroup(context, [x + random.nextFloat(-40, 40), 413], 135),
  ];
}

export const WAR_SCENES: Record<string, Scene> = {
  battlefield: {
    draw: drawBattlefield,
    subjects: 'world_war vietnam_war anti_war battlefield wwii platoon',
    themes: 'war soldier military army nazi marine troop veteran',
    affinities: ['War'],
    acceptsPalette: isNightPalette,
  },
  tank: {
    draw: drawTank,
    subjects: 'world_war tank wwii',
    themes: 'war military army battle nazi',
    affinities: ['War'],
    acceptsPalette: isNightPalette,
  },
  radar: {
    draw: drawRadar,
    subjects: 'spy espionage cia missile',
    themes: 'terrorism conspiracy intelligence military nuclear agent surveillance cold_war',
    affinities: ['Thriller'],
    acceptsPalette: isNightPalette,
  },
};
