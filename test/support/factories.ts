import {
  type ChatMessage,
  createEmptyUserData,
  type Settings,
  type Swipe,
  type UserData,
  type VibeSession,
} from '../../src/domain/records';
import type {Title} from '../../src/domain/title';

export function createTitle(overrides: Partial<Title> = {}): Title {
  const id = overrides.id ?? 'title-1';
  return {
    id,
    kind: 'movie',
    name: `Movie ${id}`,
    year: 2017,
    genres: ['Family', 'Comedy'],
    synopsis: 'A bear looks for a present.',
    posterUrl: `https://api.test/posters/${id}.jpg?v=1`,
    backdropUrl: null,
    trailerUrl: null,
    advisory: 'PG',
    services: ['netflix'],
    watchLinks: [],
    runtimeMinutes: 104,
    seasonCount: null,
    averageRating: 7.8,
    cast: [],
    directors: [],
    moods: ['cozy'],
    ...overrides,
  };
}

export function createSwipe(overrides: Partial<Swipe> = {}): Swipe {
  const titleId = overrides.titleId ?? 'title-1';
  return {
    id: `swipe-${titleId}`,
    titleId,
    direction: 'right',
    source: 'vibe',
    mood: 'cozy',
    genres: ['Family', 'Comedy'],
    decisionMs: 2000,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function createVibeSession(overrides: Partial<VibeSession> = {}): VibeSession {
  return {
    id: 'session-1',
    energy: 3,
    mood: 'cozy',
    recentText: '',
    kind: null,
    maxRuntimeMinutes: null,
    picks: [],
    createdAt: Date.now(),
    ...overrides,
  };
}

export function createChatMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${overrides.text}`,
    thread: 'initial',
    role: 'ai',
    text: 'A stored reply.',
    titleIds: [],
    constraints: [],
    removedConstraintId: null,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** The data of a viewer who has finished onboarding. */
export function createUserData(
  overrides: Partial<UserData> = {},
  settings: Partial<Settings> = {},
): UserData {
  const data = createEmptyUserData();
  return {...data, settings: {...data.settings, onboarded: true, ...settings}, ...overrides};
}
