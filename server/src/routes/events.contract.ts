import {createRoute, z} from '@hono/zod-openapi';

import {bodyErrorResponses, describeJsonBody} from './contractParts.js';
import {createBoundedListSchema, titleIdSchema} from './schemas.js';

const EVENT_NAMES = [
  'app_opened',
  'vibe_submitted',
  'title_saved',
  'title_passed',
  'title_chosen',
  'title_opened',
  'title_shared',
  'chat_sent',
  'question_asked',
  'taste_card_shared',
] as const;

const usageEventSchema = z
  .object({name: z.enum(EVENT_NAMES), titleId: titleIdSchema.optional()})
  .openapi('UsageEvent');
export type UsageEvent = z.infer<typeof usageEventSchema>;

export const eventsRoute = createRoute({
  method: 'post',
  path: '/events',
  summary: 'Add anonymous usage events to the daily counts',
  request: {
    body: describeJsonBody(z.object({events: createBoundedListSchema(usageEventSchema, 100)})),
  },
  responses: {202: {description: 'The events were accepted.'}, ...bodyErrorResponses},
});
