import * as v from 'valibot';

import {titlePickSchema} from './title';
import {CONTENT_RATINGS, GENRES, KINDS, MOODS, SERVICES} from './vocabulary';

/** Milliseconds since the Unix epoch. */
const timestampSchema = v.number();
/** A local calendar day, as YYYY-MM-DD. */
const daySchema = v.pipe(v.string(), v.isoDate());
const genresSchema = v.array(v.picklist(GENRES));
const oneToFiveSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(5));

const settingsSchema = v.object({
  services: v.array(v.picklist(SERVICES)),
  blindMode: v.boolean(),
  reminderOn: v.boolean(),
  analyticsOn: v.boolean(),
  onboarded: v.boolean(),
  maxContentRating: v.nullable(v.picklist(CONTENT_RATINGS)),
  excludedGenres: genresSchema,
});

const swipeSchema = v.object({
  id: v.string(),
  titleId: v.string(),
  direction: v.picklist(['right', 'left']),
  source: v.picklist(['vibe', 'chat', 'rail']),
  mood: v.nullable(v.picklist(MOODS)),
  genres: genresSchema,
  /** Foreground time between the card appearing and the swipe; null for "Add to tonight". */
  decisionMs: v.nullable(v.number()),
  createdAt: timestampSchema,
});

const queueItemSchema = v.object({
  id: v.string(),
  titleId: v.string(),
  day: daySchema,
  chosen: v.boolean(),
  addedAt: timestampSchema,
});

const ratingSchema = v.object({
  titleId: v.string(),
  stars: oneToFiveSchema,
  genres: genresSchema,
  updatedAt: timestampSchema,
});

const titleMarkSchema = v.object({titleId: v.string(), markedAt: timestampSchema});

const vibeSchema = v.object({
  energy: oneToFiveSchema,
  mood: v.picklist(MOODS),
  recentText: v.string(),
  kind: v.nullable(v.picklist(KINDS)),
  maxRuntimeMinutes: v.nullable(v.number()),
});

const vibeSessionSchema = v.object({
  id: v.string(),
  ...vibeSchema.entries,
  picks: v.array(titlePickSchema),
  createdAt: timestampSchema,
});

export const chatConstraintSchema = v.object({id: v.string(), label: v.string()});

const chatMessageSchema = v.object({
  id: v.string(),
  thread: v.string(),
  role: v.picklist(['user', 'ai']),
  text: v.string(),
  titleIds: v.array(v.string()),
  constraints: v.array(chatConstraintSchema),
  removedConstraintId: v.nullable(v.string()),
  createdAt: timestampSchema,
});

const tasteProfileSchema = v.object({
  genreWeights: v.record(v.string(), v.number()),
  persona: v.string(),
  archetype: v.string(),
  exploration: v.number(),
  archetypeMatch: v.number(),
  conviction: v.number(),
  /** The number of swipes at the time the persona was written. */
  personaSwipeCount: v.number(),
  updatedAt: timestampSchema,
});

/** Outlives the queue, so that Home can ask about it on a later day. */
const lastChoiceSchema = v.object({titleId: v.string(), day: daySchema});

/** Everything that the viewer creates. Collections are in order of insertion. */
export const userDataSchema = v.object({
  settings: settingsSchema,
  tasteProfile: tasteProfileSchema,
  lastChoice: v.nullable(lastChoiceSchema),
  chatThread: v.string(),
  swipes: v.array(swipeSchema),
  queue: v.array(queueItemSchema),
  ratings: v.array(ratingSchema),
  watched: v.array(titleMarkSchema),
  hidden: v.array(titleMarkSchema),
  vibeSessions: v.array(vibeSessionSchema),
  chatMessages: v.array(chatMessageSchema),
  recentSearches: v.array(v.string()),
});

export type UserData = v.InferOutput<typeof userDataSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;
export type Swipe = v.InferOutput<typeof swipeSchema>;
export type QueueItem = v.InferOutput<typeof queueItemSchema>;
export type Rating = v.InferOutput<typeof ratingSchema>;
export type TitleMark = v.InferOutput<typeof titleMarkSchema>;
export type Vibe = v.InferOutput<typeof vibeSchema>;
export type VibeSession = v.InferOutput<typeof vibeSessionSchema>;
export type ChatMessage = v.InferOutput<typeof chatMessageSchema>;
export type GenreWeights = UserData['tasteProfile']['genreWeights'];

export function createEmptyUserData(): UserData {
  return {
    settings: {
      services: [],
      blindMode: false,
      reminderOn: true,
      analyticsOn: true,
      onboarded: false,
      maxContentRating: null,
      excludedGenres: [],
    },
    tasteProfile: {
      genreWeights: {},
      persona: '',
      archetype: '',
      exploration: 0,
      archetypeMatch: 0,
      conviction: 0,
      personaSwipeCount: 0,
      updatedAt: 0,
    },
    lastChoice: null,
    chatThread: 'initial',
    swipes: [],
    queue: [],
    ratings: [],
    watched: [],
    hidden: [],
    vibeSessions: [],
    chatMessages: [],
    recentSearches: [],
  };
}

export function updateSettings(data: UserData, changes: Partial<Settings>): UserData {
  return {...data, settings: {...data.settings, ...changes}};
}

export function getReferencedTitleIds(data: UserData): Set<string> {
  const records = [
    ...data.swipes,
    ...data.queue,
    ...data.ratings,
    ...data.watched,
    ...data.hidden,
    ...data.vibeSessions.flatMap(session => session.picks),
    ...(data.lastChoice ? [data.lastChoice] : []),
  ];
  return new Set([
    ...records.map(record => record.titleId),
    ...data.chatMessages.flatMap(message => message.titleIds),
  ]);
}
