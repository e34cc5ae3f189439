import type {SceneContext} from '../scenes/scene.js';
import {drawFill, drawGroup, drawStroke, mapIndexes, type Markup, type Point} from './svg.js';

// An animal is about 100 units tall, stands on the origin and faces right.

interface AnimalShape {
  body: string;
  legs: string;
  legWidth: number;
  /** Antlers, tails and reins. */
  details: string;
}

const ANIMALS = {
  deer: {
    body: 'M-30-50q10-7 30-4 12 0 16-14l2-8-7-6 9 2q6-2 9 2l9 6-2 4-9 1q0 22-9 32-16 6-34 0-14 2-16-10l-5-8Z',
    legs: 'M-24-42l-4 20 2 22M-17-40l-1 18 4 22M11-40v40M16-42l5 20-1 22',
    legWidth: 3.8,
    details: 'M21-80q-10-8-8-24m1 14l-9-4m9-3l6-7M24-80q8-8 8-22m-2 12l9-4m-7-3l-5-7',
  },
  horse: {
    body: 'M-38-62q12-8 32-3 16 2 22-10 6-14 18-17l2-7 4 7 16 20-6 5-12-8q-4 14-8 26-2 12-14 13-18 4-34-2-18 2-20-14-6 12-4 26l-9-6q0-24 13-30Z',
    legs: 'M-30-46l-5 22-2 22M-22-44l3 20-2 22M17-42l-1 40M24-46l12 17-5 16',
    legWidth: 6,
    details: '',
  },
  camel: {
    body: 'M-40-58q4-14 14-18 10-18 22-4 8 12 20 16 12 4 14-12 0-16 10-16l14 5v6l-13 1q2 32-24 32-20 8-40 2-16 2-17-12Z',
    legs: 'M-32-52l-5 26-1 26M-24-50l3 24 3 26M6-50L2 0M13-50l8 24 1 26',
    legWidth: 4.6,
    details: 'M-39-60q-6 8-5 22',
  },
  giraffe: {
    body: 'M-22-46q12-4 24-13l18-38 5-2 12 8-2 3-10-2-11 42q0 10-8 12-12 2-24-1-5-3-4-9Z',
    legs: 'M-19-42l-3 20-1 22M-13-40l1 19 3 21M5-42L3 0M11-44l4 22 2 22',
    legWidth: 3,
    details: 'M22-98l-2-6m5 6v-6M-21-45q-6 8-6 20',
  },
  elephant: {
    body: 'M-52-52q0-32 34-32 18 0 28 2 8-10 24-6 18 6 20 30 0 26 10 34l-5 6q-14-8-16-30-8 4-16 0-2 20-24 22h-36q-19-6-19-26Z',
    legs: 'M-40-40l-2 34M-22-36l3 30M4-36L2-6M16-44l7 38',
    legWidth: 14,
    details: 'M-51-58q-8 10-6 28M44-50q10 8 22 2',
  },
  dog: {
    body: 'M-38-56q24-4 48-4l10-22 0-16 11 12q9 1 12 8l15 5-3 10-19 2q-2 20-12 30-24 2-42-6-18 6-22-8-16-10-14-30 6 14 16 19Z',
    legs: 'M-32-44l-7 20 1 21M-22-40l-2 18 6 19M12-38L10-3M21-40l5 37',
    legWidth: 8,
    details: '',
  },
  sauropod: {
    body: 'M-112-30q44 2 66-18 26-18 52-4 14-2 18-34 2-16 14-15l11 4q1 5-5 6-8 0-8 8 2 44-20 60-28 12-56-2-40 6-72-5Z',
    legs: 'M-34-32l-3 28M-22-28l3 24M2-28L0-4M12-32l6 28',
    legWidth: 10,
    details: '',
  },
} satisfies Record<string, AnimalShape>;

export type Animal = keyof typeof ANIMALS;

export function drawAnimal(animal: Animal, [x, y]: Point, height: number, color: string): Markup {
  const {body, legs, legWidth, details} = ANIMALS[animal];
  return drawGroup(
    {x, y, scale: height / 100},
    drawFill(body, color),
    drawStroke(legs, color, legWidth),
    drawStroke(details, color, 2),
  );
}

export function drawRider([x, y]: Point, height: number, color: string): Markup {
  const rider =
    'M-14-60l1-34q0-6 6-7l-1-10-9-1 1-3 7-1 2-7h9l2 7 8 1v3l-10 1-1 10q5 2 6 10l16 12-2 4-16-8v23Z';
  return drawGroup(
    {x, y, scale: height / 125},
    drawAnimal('horse', [0, 0], 100, color),
    drawFill(rider, color),
  );
}

export function drawDragon([x, y]: Point, scale: number, color: string): Markup {
  const body =
    'M-84 30q26 4 44-14 20-18 46-18 16-2 22-16l-6-10 12 6q8-2 12 3l14 5-3 4-15 1q-4 22-26 24l4 12-12-10-20 2-6 12-4-11q-24 20-62 10Z';
  const wings =
    'M8 2Q10-30-4-52L-70-58q18 10 18 22 18 0 20 14 14 4 12 28ZM12 0q8-26 2-46l-22-26q8 22-2 34Z';
  return drawGroup({x, y, scale}, drawFill(body, color), drawFill(wings, color));
}

export function drawBats({palette, random}: SceneContext, x: number, y: number): Markup {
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
