import {createRoute, z} from '@hono/zod-openapi';

import {
  bodyErrorResponses,
  describeJson,
  describeJsonBody,
  errorResponses,
  notFoundResponse,
} from './contractParts.js';
import {
  contentRatingSchema,
  createBoundedListSchema,
  genreSchema,
  kindSchema,
  MAX_LIST_LENGTH,
  moodSchema,
  pickSchema,
  serviceSchema,
  titleIdSchema,
  titleSchema,
} from './schemas.js';

export const MAX_PAGE = 100;

function createCommaListSchema<Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodType<z.output<Item>[] | undefined, string | undefined> {
  return z
    .string()
    .transform(value => value.split(',').filter(Boolean))
    .pipe(z.array(item))
    .optional()
    .openapi({type: 'string', description: 'Comma-separated.'});
}

const listQuerySchema = z.object({
  services: createCommaListSchema(serviceSchema),
  kind: kindSchema.optional(),
  maxContentRating: contentRatingSchema.optional(),
  excludedGenres: createCommaListSchema(genreSchema),
  page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1),
});

const titleListSchema = z
  .object({
    titles: z.array(titleSchema),
    nextPage: z.int().nullable(),
    picks: z
      .array(pickSchema)
      .optional()
      .openapi({description: 'The fit and reason of each title, when the list is for a mood.'}),
  })
  .openapi('TitleList');

const listResponses = {
  200: describeJson(titleListSchema, 'One page of titles.'),
  ...errorResponses,
};

const titleParamsSchema = z.object({kind: kindSchema, id: titleIdSchema});

export const trendingRoute = createRoute({
  method: 'get',
  path: '/titles/trending',
  summary: "List this week's trending titles",
  request: {query: listQuerySchema},
  responses: listResponses,
});

export const searchRoute = createRoute({
  method: 'get',
  path: '/titles/search',
  summary: 'Search titles by name or person',
  request: {query: listQuerySchema.extend({q: z.string().max(200)})},
  responses: listResponses,
});

export const listRoute = createRoute({
  method: 'get',
  path: '/titles',
  summary: 'List the best titles of a genre or mood',
  request: {
    query: listQuerySchema.extend({genre: genreSchema.optional(), mood: moodSchema.optional()}),
  },
  responses: listResponses,
});

export const titleRoute = createRoute({
  method: 'get',
  path: '/titles/{kind}/{id}',
  summary: 'Get one title',
  request: {params: titleParamsSchema},
  responses: {200: describeJson(titleSchema, 'The title.'), ...errorResponses, ...notFoundResponse},
});

export const similarRoute = createRoute({
  method: 'get',
  path: '/titles/{kind}/{id}/similar',
  summary: 'List titles similar to one title',
  request: {params: titleParamsSchema, query: listQuerySchema},
  responses: {...listResponses, ...notFoundResponse},
});

const matchEntrySchema = z
  .object({
    name: z.string().max(500),
    year: z.int().optional(),
    kind: kindSchema.optional(),
    imdbId: z.string().max(20).optional(),
  })
  .openapi('MatchEntry');
export type MatchEntry = z.infer<typeof matchEntrySchema>;

export const matchRoute = createRoute({
  method: 'post',
  path: '/titles/match',
  summary: 'Resolve watch-history entries to title ids, storing nothing',
  request: {
    body: describeJsonBody(
      z.object({entries: createBoundedListSchema(matchEntrySchema, MAX_LIST_LENGTH)}),
    ),
  },
  responses: {
    200: describeJson(
      z
        .object({titleIds: z.array(z.string().nullable()), titles: z.array(titleSchema)})
        .openapi('MatchResponse'),
      'An id or null for each entry, in order.',
    ),
    ...bodyErrorResponses,
  },
});

export const catalogRoute = createRoute({
  method: 'get',
  path: '/catalog',
  summary: 'Get the size and date of the catalog',
  responses: {
    200: describeJson(
      z
        .object({titleCount: z.int(), importedAt: z.iso.datetime().nullable()})
        .openapi('CatalogInfo'),
      'The catalog in service.',
    ),
    ...errorResponses,
  },
});
