import {createRoute, z} from '@hono/zod-openapi';

import {
  bodyErrorResponses,
  describeJson,
  describeJsonBody,
  notFoundResponse,
} from './contractParts.js';
import {
  createBoundedListSchema,
  genreWeightsSchema,
  moodSchema,
  pickSchema,
  preferencesSchema,
  tasteProfileSchema,
  titleIdSchema,
  titleSchema,
} from './schemas.js';

const vibeSchema = z.object({energy: z.int().min(1).max(5), mood: moodSchema});

const picksRequestSchema = z
  .object({
    ...vibeSchema.shape,
    recentText: z.string().max(200).optional(),
    guest: vibeSchema
      .optional()
      .openapi({description: 'A second viewer. The picks suit both moods.'}),
    ...preferencesSchema.shape,
  })
  .openapi('PicksRequest');
export type PicksRequest = z.infer<typeof picksRequestSchema>;

export const picksRoute = createRoute({
  method: 'post',
  path: '/ai/picks',
  summary: 'Rank up to five titles for a vibe check',
  request: {body: describeJsonBody(picksRequestSchema)},
  responses: {
    200: describeJson(
      z.object({picks: z.array(pickSchema), titles: z.array(titleSchema)}).openapi('PicksResponse'),
      'Picks by descending fit.',
    ),
    ...bodyErrorResponses,
  },
});

const removedConstraintIdSchema = z.string().max(300).optional().openapi({
  description:
    'Set when the turn removes a constraint chip. The text of such a turn is not parsed.',
});

const chatRequestSchema = z
  .object({
    message: z.string().trim().min(1).max(500),
    removedConstraintId: removedConstraintIdSchema,
    previousMessages: createBoundedListSchema(
      z.object({
        role: z.enum(['user', 'ai']),
        text: z.string().max(1000),
        titleIds: createBoundedListSchema(titleIdSchema, 5).optional(),
        removedConstraintId: removedConstraintIdSchema,
      }),
      20,
    )
      .optional()
      .openapi({description: 'The latest turns of the thread, oldest first.'}),
    ...preferencesSchema.shape,
  })
  .openapi('ChatRequest');
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const chatRoute = createRoute({
  method: 'post',
  path: '/ai/chat',
  summary: 'Reply to a free-text request with up to five titles',
  request: {body: describeJsonBody(chatRequestSchema)},
  responses: {
    200: describeJson(
      z
        .object({
          text: z.string(),
          titleIds: z.array(z.string()),
          titles: z.array(titleSchema),
          constraints: z.array(
            z.object({id: z.string(), label: z.string()}).openapi('ChatConstraint'),
          ),
        })
        .openapi('ChatResponse'),
      'The reply, with the constraints in force.',
    ),
    ...bodyErrorResponses,
  },
});

const askRequestSchema = z
  .object({
    titleId: titleIdSchema,
    question: z.string().trim().min(1).max(300),
    tasteProfile: tasteProfileSchema.optional(),
  })
  .openapi('AskRequest');
export type AskRequest = z.infer<typeof askRequestSchema>;

export const askRoute = createRoute({
  method: 'post',
  path: '/ai/ask',
  summary: 'Answer a question about one title, without spoilers',
  request: {body: describeJsonBody(askRequestSchema)},
  responses: {
    200: describeJson(z.object({answer: z.string()}).openapi('AskResponse'), 'The answer.'),
    ...bodyErrorResponses,
    ...notFoundResponse,
  },
});

const percentageSchema = z.number().min(0).max(100);

const personaRequestSchema = z
  .object({
    genreWeights: genreWeightsSchema,
    swipeStats: z.object({
      swipeCount: z.int().min(0).optional(),
      passRate: percentageSchema.optional(),
      exploration: percentageSchema.optional(),
      conviction: percentageSchema.optional(),
      mostActiveHour: z.int().min(0).max(23).optional(),
      topMood: moodSchema.optional(),
    }),
  })
  .openapi('PersonaRequest');
export type PersonaRequest = z.infer<typeof personaRequestSchema>;

export const personaRoute = createRoute({
  method: 'post',
  path: '/ai/persona',
  summary: 'Describe a taste and assign it an archetype',
  request: {body: describeJsonBody(personaRequestSchema)},
  responses: {
    200: describeJson(
      z
        .object({persona: z.string(), archetype: z.string(), similarity: z.int().min(0).max(100)})
        .openapi('PersonaResponse'),
      'The persona.',
    ),
    ...bodyErrorResponses,
  },
});
