import {z} from '@hono/zod-openapi';

import {CONTENT_RATINGS, GENRES, KINDS, MOODS, SERVICES} from '../catalog/vocabulary.js';

export const MAX_LIST_LENGTH = 50_000;
const MAX_GENRE_WEIGHT_COUNT = 200;

export const kindSchema = z.enum(KINDS).openapi('Kind');
export const moodSchema = z.enum(MOODS).openapi('Mood');
export const serviceSchema = z.enum(SERVICES).openapi('Service');
export const genreSchema = z.enum(GENRES).openapi('Genre');
export const contentRatingSchema = z.enum(CONTENT_RATINGS).openapi('ContentRating');

/** zod validates every item before the length, so an over-long list is cut to one item too many. */
export function createBoundedListSchema<Item extends z.ZodType>(
  item: Item,
  maxLength: number,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  return z.preprocess(
    (value: z.input<Item>[]) =>
      Array.isArray(value) && value.length > maxLength ? value.slice(0, maxLength + 1) : value,
    z.array(item).max(maxLength),
  );
}

export const titleIdSchema = z.string().min(1).max(200);
const titleIdListSchema = createBoundedListSchema(titleIdSchema, MAX_LIST_LENGTH);

export const titleSchema = z
  .object({
    id: z.string(),
    kind: kindSchema,
    name: z.string(),
    year: z.int(),
    genres: z.array(genreSchema),
    synopsis: z.string(),
    posterUrl: z.string(),
    backdropUrl: z.string().nullable().openapi({
      description:
        'Generated 16:9 artwork without lettering; null for a title with its own poster.',
    }),
    trailerUrl: z.string().nullable(),
    advisory: z.string().nullable(),
    services: z.array(serviceSchema),
    watchLinks: z.array(z.object({service: serviceSchema, url: z.string()})),
    runtimeMinutes: z.int().nullable(),
    seasonCount: z.int().nullable(),
    averageRating: z.number().nullable(),
    cast: z.array(z.string()),
    directors: z.array(z.string()),
    moods: z.array(moodSchema),
  })
  .openapi('Title');
export type Title = z.infer<typeof titleSchema>;

export const pickSchema = z
  .object({titleId: z.string(), fit: z.int().min(0).max(100), reason: z.string()})
  .openapi('TitlePick');
export type TitlePick = z.infer<typeof pickSchema>;

export const genreWeightsSchema = z.preprocess(
  (value: Record<string, number>, context) => {
    if (typeof value === 'object' && Object.keys(value ?? {}).length > MAX_GENRE_WEIGHT_COUNT) {
      context.addIssue(`Too big: expected at most ${MAX_GENRE_WEIGHT_COUNT} genres`);
    }
    return value;
  },
  z.record(z.string().max(40), z.number()),
);

export const tasteProfileSchema = z
  .object({
    genreWeights: genreWeightsSchema.optional(),
    likedTitleIds: titleIdListSchema.optional().openapi({description: 'Most recent first.'}),
    dislikedTitleIds: titleIdListSchema.optional().openapi({description: 'Most recent first.'}),
  })
  .openapi('TasteProfile');
export type TasteProfile = z.infer<typeof tasteProfileSchema>;

export const preferencesSchema = z.object({
  excludedTitleIds: titleIdListSchema.optional(),
  services: createBoundedListSchema(serviceSchema, MAX_LIST_LENGTH).optional(),
  kind: kindSchema.optional(),
  maxRuntimeMinutes: z.int().positive().optional(),
  maxContentRating: contentRatingSchema.optional(),
  excludedGenres: createBoundedListSchema(genreSchema, MAX_LIST_LENGTH).optional(),
  tasteProfile: tasteProfileSchema.optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const errorSchema = z
  .object({error: z.object({code: z.string(), message: z.string(), requestId: z.string()})})
  .openapi('ApiError');
