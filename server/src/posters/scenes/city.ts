import {drawDistantCity, drawTowerRow} from '../drawing/buildings.js';
import {getDepthColor, setAlpha} from '../drawing/color.js';
import {drawFigure, drawFigureGroup, type Outfit, type Pose} from '../drawing/figures.js';
import {
  drawBirds,
  drawHighSun,
  drawParticles,
  drawSky,
  drawSkyGradient,
  drawSun,
  drawSunlitSky,
} from '../drawing/sky.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  mapRange,
  traceArch,
  traceBand,
  traceCircle,
  traceRect,
  type Markup,
} from '../drawing/svg.js';
import {drawKnoll, traceRidge} from '../drawing/terrain.js';
import type {Scene, SceneContext} from './scene.js';

const LANDMARKS = [
  {
    terms: 'paris parisian',
    outline:
      'M-74 0q36-52 46-110h-8v-9h10q18-80 22-160h-4v-10h6l2-30 2 30h6v10H4q4 80 22 160h10v9h-8Q38-52 74 0H44Q0-84-44 0ZM-13-119h26L0-190Z',
    face: '',
  },
  {
    terms: 'london',
    outline: 'M-22 0v-190h-6v-54h6l10-26v-14L0-322l12 38v14l10 26h6v54h-6V0Z',
    face: traceCircle(0, -217, 18),
  },
  {
    terms: 'new_york manhattan',
    outline: 'M-44 0v-110h10v-96h10v-28h9v-20h9l4-22 2-44 2 44 4 22h9v20h9v28h10v96h10V0Z',
    face: '',
  },
];

function drawSkyline(context: SceneContext): Markup {
  const {palette, random, hasTerm} = context;
  const landmark = LANDMARKS.find(({terms}) => hasTerm(terms));
  const x = random.nextFloat(-70, 20);
  const topY = landmark ? 280 : random.nextFloat(170, 230);
  return [
    drawSunlitSky(context, 360, [x + 20, 205]),
    drawDistantCity(context, topY),
    landmark
      ? drawGroup(
          {x, y: 405, scale: 1.08},
          drawFill(landmark.outline, getDepthColor(palette, 0.8)),
          drawFill(landmark.face, palette.light),
        )
      : '',
    drawTowerRow(context, Math.min(topY + 115, 375), 60, 0.92),
  ];
}

function drawApartments(context: SceneContext): Markup {
  const {palette, random} = context;
  const offsetX = random.pickItem([0, 55]);
  const wallColor = getDepthColor(palette, 0.6);
  const windows = mapRange(225, 355, 130, y =>
    mapRange(offsetX - 440, 440, 110, x => {
      const isLit = Math.abs(x) < 60 || random.nextBoolean(0.55);
      const color = isLit
        ? random.pickItem([palette.light, palette.horizon, palette.accent])
        : getDepthColor(palette, 0.82);
      const occupant = drawFigure([x + random.nextFloat(-8, 8), y + 46], 68, palette.shadow, {
        pose: random.pickItem<Pose>(['standing', 'reaching', 'heroic', 'dancing']),
        outfit: random.pickItem<Outfit>(['plain', 'dress']),
        isMirrored: x > 0,
      });
      return [
        drawFill(traceArch(x, y + 46, 68, 98), color),
        isLit && Math.abs(x) < 290 ? occupant : '',
        drawStroke(
          [
            `M${x - 40} ${y + 22}h80m0 25h-80`,
            ...mapRange(x - 38, x + 38, 9.5, barX => `M${barX} ${y + 22}v25`),
          ],
          palette.shadow,
          2,
        ),
      ];
    }),
  );
  return [
    drawSky(context, 190),
    drawHighSun(context),
    drawFill(
      [
        traceBand(146),
        ...[-300, -130, 250].map(x => traceRect(x + random.nextFloat(-30, 30), 108, 28, 40)),
      ],
      wallColor,
    ),
    drawFill(
      [
        traceBand(138, 148),
        traceBand(284, 288),
        ...mapRange(-400, 400, 20, x => traceRect(x, 147, 9, 8)),
      ],
      getDepthColor(palette, 0.8),
    ),
    windows,
  ];
}

function drawRuins(context: SceneContext): Markup {
  const {palette, random} = context;
  const x = random.nextFloat(-30, 30);
  const drawTowers = (depth: number, gap: number, height: number): Markup =>
    [-1, 1].map(side =>
      mapRange(gap, 420, 92, offset => {
        const topY = -height * random.nextFloat(0.6, 1.15);
        const holes = mapRange(topY + 50, -40, 22, y =>
          [-20, -4, 12]
            .filter(() => random.nextBoolean(0.55))
            .map(holeX => traceRect(holeX, y, 9, 12))
            .join(''),
        );
        return drawGroup(
          {
            x: x + side * offset,
            y: 430,
            rotation: random.nextFloat(-9, 9),
            isMirrored: random.nextBoolean(),
          },
          drawFill(
            `M-30 20V${topY}h14v12l12-5 6 24 12-6 4 16 12 4V20Z`,
            getDepthColor(palette, depth),
          ),
          drawFill(holes, getDepthColor(palette, depth * 0.45)),
        );
      }),
    );
  return [
    drawSkyGradient(context, 390),
    drawSun(context, x, random.nextFloat(190, 280), random.nextFloat(60, 95)),
    drawTowers(0.26, 85, 210),
    drawTowers(0.64, 150, 310),
    drawFill(traceRidge(random, 415, 18), getDepthColor(palette, 0.7)),
    drawKnoll(context, x, 402),
    drawFigureGroup(context, [x, 402], 86),
    drawBirds(context, -50, 95),
    drawParticles(random, 44, 120, setAlpha(palette.accent, 0.8)),
  ];
}

function drawGiantMonster(context: SceneContext): Markup {
  const {palette, random} = context;
  const tentacles = [
    [-250, 0.8],
    [-120, 1.05],
    [10, 1.3],
    [135, 0.95],
    [280, 0.85],
  ].map(([x, scale]) =>
    drawGroup(
      {
        x,
        y: 420,
        scale: scale * random.nextFloat(0.85, 1.05),
        rotation: x / 14,
        isMirrored: random.nextBoolean(),
      },
      drawFill(
        'M-34 0C-50-80 14-120-14-176-44-240 20-282 52-246 68-226 48-204 34-218 52-218 50-240 34-244 4-250-4-214 14-184 50-116 6-80 34 0Z',
        getDepthColor(palette, 0.72),
      ),
      drawFill(
        [
          [8, -186, 3.5],
          [17, -164, 4],
          [20, -140, 4.5],
          [17, -115, 5],
          [13, -90, 5.5],
          [11, -62, 6],
        ].map(([suckerX, suckerY, radius]) => traceCircle(suckerX - 4, suckerY, radius)),
        palette.accent,
      ),
    ),
  );
  return [
    drawSky(context, 390),
    drawSun(context, random.nextFloat(-40, 40), 200, random.nextFloat(90, 125)),
    drawTowerRow(context, 290, 60, 0.25),
    tentacles,
    drawTowerRow(context, 355, 55, 0.95),
    drawBirds(context, -160, 90),
  ];
}

export const CITY_SCENES: Record<string, Scene> = {
  skyline: {
    draw: drawSkyline,
    subjects: 'paris manhattan skyscraper wall_street new_york',
    themes:
      'city chicago tokyo los_angeles business journalism police fashion seoul mumbai urban money london',
    affinities: ['Crime', 'Drama', 'Comedy', 'Action', 'Documentary', 'Reality'],
  },
  apartments: {
    draw: drawApartments,
    subjects: 'apartment roommate tenant sitcom',
    themes: 'neighbor ensemble romcom slice_of dating anthology class dialogue_driven lgbtq hotel',
    affinities: ['Comedy', 'Drama', 'Reality', 'quirky'],
  },
  ruins: {
    draw: drawRuins,
    subjects: 'apocalyptic apocalypse dystopia dystopian earthquake wasteland',
    themes: 'pandemic outbreak virus survivor terrorism nuclear holocaust disaster zombie',
    affinities: ['Action', 'Science Fiction'],
  },
  giantMonster: {
    draw: drawGiantMonster,
    subjects: 'kaiju giant_monster kraken lovecraft sea_monster',
    themes: 'monster creature mutant disaster',
    affinities: [],
  },
};
