import * as v from 'valibot';

import {type ApiSchemas, GENRES, KINDS, MOODS, SERVICES} from './vocabulary';

export type Title = ApiSchemas['Title'];
export type TitlePick = ApiSchemas['TitlePick'];

/** Drops unknown items, so that a value added by a newer server does not invalidate the title. */
function createKnownItemsSchema<Item>(
  itemSchema: v.GenericSchema<Item>,
): v.GenericSchema<unknown[], Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.transform(items => items.filter(item => v.is(itemSchema, item))),
  );
}

export const titleSchema = v.object({
  id: v.string(),
  kind: v.picklist(KINDS),
  name: v.string(),
  year: v.number(),
  genres: createKnownItemsSchema(v.picklist(GENRES)),
  synopsis: v.string(),
  posterUrl: v.string(),
  backdropUrl: v.nullish(v.string(), null),
  trailerUrl: v.nullable(v.string()),
  advisory: v.nullable(v.string()),
  services: createKnownItemsSchema(v.picklist(SERVICES)),
  watchLinks: v.optional(
    createKnownItemsSchema(v.object({service: v.picklist(SERVICES), url: v.string()})),
    [],
  ),
  runtimeMinutes: v.nullish(v.number(), null),
  seasonCount: v.nullish(v.number(), null),
  averageRating: v.nullish(v.number(), null),
  cast: v.optional(v.array(v.string()), []),
  directors: v.optional(v.array(v.string()), []),
  moods: v.optional(createKnownItemsSchema(v.picklist(MOODS)), []),
}) satisfies v.GenericSchema<unknown, Title>;

export const titlePickSchema = v.object({
  titleId: v.string(),
  fit: v.number(),
  reason: v.string(),
}) satisfies v.GenericSchema<unknown, TitlePick>;
