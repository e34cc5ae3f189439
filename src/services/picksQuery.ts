import type {InfiniteData, UseInfiniteQueryOptions} from '@tanstack/react-query';

import {filterSuggestions, getDeckExcludedIds} from '../domain/exclusions';
import {type RankedTitle, rankPicks} from '../domain/picks';
import {buildPreferences} from '../domain/preferences';
import type {Vibe} from '../domain/records';
import {addVibeSession} from '../domain/vibeSessions';
import type {AppServices} from './appServices';
import {createId} from './createId';

const DECK_SIZE = 5;

export interface DeckRequest {
  /** Identifies the deck in the query cache, so that one screen can request it for the next. */
  deckId: string;
  vibe: Vibe;
  guest?: Pick<Vibe, 'mood' | 'energy'>;
  /** The titles of earlier decks. */
  dealtIds: string[];
}

type PicksQueryOptions = UseInfiniteQueryOptions<
  RankedTitle[],
  Error,
  InfiniteData<RankedTitle[]>,
  unknown[],
  string[]
>;

async function fetchPicks(
  {api, store}: AppServices,
  {vibe, guest, dealtIds}: DeckRequest,
  signal: AbortSignal,
): Promise<RankedTitle[]> {
  const getExcludedIds = (): Set<string> =>
    new Set([...getDeckExcludedIds(store.getData(), new Date()), ...dealtIds]);
  const reply = await api.getPicks(
    {
      ...buildPreferences(store.getData(), getExcludedIds()),
      ...vibe,
      kind: vibe.kind ?? undefined,
      maxRuntimeMinutes: vibe.maxRuntimeMinutes ?? undefined,
      guest,
    },
    signal,
  );
  const titles = filterSuggestions(reply.titles, getExcludedIds(), store.getData().settings);
  const rankedTitles = rankPicks(reply.picks, titles).slice(0, DECK_SIZE);
  if (guest) {
    // A shared deck is not the owner's vibe, so it is not stored as a session.
    store.titles.saveTitles(titles);
  } else {
    const picks = rankedTitles.map(({title, fit, reason}) => ({titleId: title.id, fit, reason}));
    const session = {...vibe, id: createId(), picks, createdAt: Date.now()};
    store.update(data => addVibeSession(data, session), titles);
  }
  return rankedTitles;
}

export function addDealtIds(dealtIds: string[], picks: RankedTitle[]): string[] {
  return [...dealtIds, ...picks.map(pick => pick.title.id)];
}

/** The first page is the deck. Later pages hold replacements for cards that leave it. */
export function createPicksQuery(services: AppServices, request: DeckRequest): PicksQueryOptions {
  const {settings} = services.store.getData();
  const filters = [settings.services, settings.maxContentRating, settings.excludedGenres];
  return {
    queryKey: ['picks', request.deckId, filters],
    queryFn: ({pageParam: dealtIds, signal}) =>
      fetchPicks(services, {...request, dealtIds}, signal),
    initialPageParam: request.dealtIds,
    getNextPageParam: (page, _pages, dealtIds) =>
      page.length === DECK_SIZE ? addDealtIds(dealtIds, page) : undefined,
  };
}
