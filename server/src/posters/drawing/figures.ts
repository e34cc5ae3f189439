import type {SceneContext} from '../scenes/scene.js';
import {
  drawFill,
  drawGroup,
  drawStroke,
  mapIndexes,
  traceCircle,
  traceEllipse,
  type Markup,
  type Point,
} from './svg.js';

// A figure is 100 units tall, stands on the origin and faces right.

const POSES = {
  standing: {
    arms: 'M-9-78l-5 16-1 14M9-78l5 16 1 14',
    legs: 'M-4.5-48l-1 24-1 21M4.5-48l2 24 1 21',
    lean: 0,
  },
  walking: {
    arms: 'M-7-78l-8 15-3 13M7-78l5 16 9 11',
    legs: 'M-3-48l-4 23-10 21M3-48l8 22 3 23',
    lean: 2,
  },
  running: {
    arms: 'M-6-78l-17 7-5 14M6-78l11 14 14-9',
    legs: 'M-3-48l-8 22-22 3M3-48l19 15-3 27',
    lean: 12,
  },
  cheering: {
    arms: 'M-9-79l-11-13-4-16M9-79l11-13 4-16',
    legs: 'M-4-48l-5 23-4 22M4-48l5 23 4 22',
    lean: 0,
  },
  heroic: {
    arms: 'M-9-78l-13 14 12 10M9-78l13 14-12 10',
    legs: 'M-4-48l-6 23-4 22M4-48l6 23 4 22',
    lean: 0,
  },
  reaching: {
    arms: 'M-9-78l-5 16-1 14M9-78l7 15 11 10',
    legs: 'M-4.5-48l-2 24-2 21M4.5-48l1 24v21',
    lean: 0,
  },
  flying: {
    arms: 'M-9-78l-7 15 1 14M8-79l4-17 1-17',
    legs: 'M-3-48l1 24v22M4-48l12 17-9 16',
    lean: 0,
  },
  dancing: {
    arms: 'M-9-78l-16 5-14-5M8-79l12-13-2-16',
    legs: 'M-3-48l-17 17-19 8M3-48l1 23-1 22',
    lean: 5,
  },
  lunging: {
    arms: 'M-7-78l-13 10 12 3M8-78l16 1 16-2',
    legs: 'M-3-48l-12 22-14 22M3-48l17 18v27',
    lean: 4,
  },
};

const TORSO = 'M-2.5-87h5v4q9 1 9.5 6l-4 19 1 13h-18l1-13-4-19q.5-5 9.5-6Z';
const LONG_HAIR = 'M-7-94q-1 10-6 17q9 3 14-6Z';
const COAT = 'M-10-74h20l4 46q-16 4-32-1Z';
const HAT = 'M-13-96l6-1 1-7q6-2 12 0l1 7 6 1v2h-26Z';

const OUTFITS = {
  plain: [],
  dress: [LONG_HAIR, 'M-7-60h14l9 32q-17 5-35-1Z'],
  coat: [COAT],
  hatAndCoat: [COAT, HAT],
  cape: ['M-9-82h16l-4 52q-18 8-28-2-12 2-22-10q26-8 38-38Z'],
  gown: [LONG_HAIR, 'M-7-62h14q14 26 16 62h-56q20-26 26-62Z'],
  soldier: ['M-10-92a10 10 0 0 1 20 0Z', 'M-20-80h12v24h-12Z', 'M8-62l14-40 2 1-12 42Z'],
  astronaut: [traceCircle(0, -92, 11), 'M-19-82h12v28h-12Z'],
  backpack: ['M-8-82q-14-2-14 10v12q0 5 14 4Z'],
};

export type Pose = keyof typeof POSES;
export type Outfit = keyof typeof OUTFITS;

interface FigureOptions {
  pose?: Pose;
  outfit?: Outfit;
  isMirrored?: boolean;
  /** Markup in the figure's own units, such as an umbrella or a sword. */
  prop?: Markup;
}

export function drawFigure(
  [x, y]: Point,
  height: number,
  color: string,
  options: FigureOptions = {},
): Markup {
  const {pose = 'standing', outfit = 'plain', isMirrored = false, prop = ''} = options;
  const {arms, legs, lean} = POSES[pose];
  return drawGroup(
    {x, y: y + height * 0.02, scale: height / 100, isMirrored, rotation: isMirrored ? -lean : lean},
    drawStroke(legs, color, 8),
    drawStroke(arms, color, 5.6),
    [traceEllipse(0, -92.5, 6.4, 7.5), TORSO, ...OUTFITS[outfit]].map(part =>
      drawFill(part, color),
    ),
    prop,
  );
}

function hasFemaleLead({hasTerm}: SceneContext): boolean {
  return hasTerm('female_lead she her') && !hasTerm('he his');
}

/** The outfit of a scene's main figure. */
export function selectOutfit(context: SceneContext): Outfit {
  return hasFemaleLead(context) ? 'dress' : context.random.pickItem<Outfit>(['plain', 'coat']);
}

/** The title's figure group in silhouette, centred on `x`. */
export function drawFigureGroup(context: SceneContext, [x, y]: Point, height: number): Markup {
  const {palette, random, figureGroup} = context;
  const color = palette.shadow;
  const outfit = selectOutfit(context);
  switch (figureGroup) {
    case 'single':
      return drawFigure([x, y], height, color, {
        outfit,
        pose: random.pickItem<Pose>(['standing', 'walking']),
      });
    case 'couple': {
      const [leftOutfit, rightOutfit]: Outfit[] = context.hasTerm('lgbtq gay lesbian')
        ? [outfit, outfit]
        : ['plain', 'dress'];
      return [
        drawFigure([x - height * 0.26, y], height, color, {pose: 'reaching', outfit: leftOutfit}),
        drawFigure([x + height * 0.26, y], height * 0.95, color, {
          pose: 'reaching',
          outfit: rightOutfit,
          isMirrored: true,
        }),
      ];
    }
    case 'family':
      return [
        drawFigure([x - height * 0.2, y], height, color, {pose: 'reaching', outfit}),
        drawFigure([x + height * 0.22, y], height * 0.54, color, {pose: 'cheering'}),
      ];
    case 'friends':
      return mapIndexes(3, index =>
        drawFigure(
          [x + (index - 1) * height * 0.44, y],
          height * random.nextFloat(0.82, 1),
          color,
          {
            pose: random.pickItem<Pose>(['standing', 'walking', 'reaching']),
            outfit: index === 1 ? outfit : 'plain',
          },
        ),
      );
  }
}

/** A row of heads and shoulders across the scene. */
export function drawCrowd({random}: SceneContext, y: number, color: string): Markup {
  const people = mapIndexes(27, index => {
    const [x, headY] = [-400 + index * 31 + random.nextFloat(-5, 5), y + random.nextFloat(-7, 7)];
    return traceCircle(x, headY, 10) + traceEllipse(x, headY + 60, 25, 52);
  });
  return drawFill(people, color);
}

/** A head and shoulders, 270 units tall at `scale` 1, cut off at `y`. */
export function drawBust(context: SceneContext, [x, y]: Point, scale: number): Markup {
  const {palette, random} = context;
  const body = 'M-112 60V0q2-76 30-92l42-18 4-26 14 6v-16h44v16l14-6 4 26 42 18q28 16 30 92v60Z';
  const hat =
    'M-68-196q14-10 32-12l8-40q14-10 28-2 14-8 28 2l8 36q20-2 32 4-14 16-68 18-50 2-68-6Z';
  const shortHair = 'M-35-178q-10-44 14-48 20-14 44-2 22 6 12 50Z';
  const longHair = 'M-50-126q12-30 10-62 2-42 40-42t40 42q-2 32 10 62Z';
  const headwear = hasFemaleLead(context) ? longHair : random.pickItem([hat, shortHair]);
  return drawGroup(
    {x, y, scale, isMirrored: random.nextBoolean()},
    [body, traceEllipse(0, -178, 33, 44), headwear].map(part => drawFill(part, palette.shadow)),
  );
}
