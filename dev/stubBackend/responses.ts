import type {Title, TitlePick} from '../../src/domain/title';
import type {ApiSchemas} from '../../src/domain/vocabulary';

export interface StubRequest {
  path: string;
  query: Partial<Record<string, string>>;
  body: {excludedTitleIds?: string[]; services?: string[]; entries?: ApiSchemas['MatchEntry'][]};
}

export interface StubResponse {
  status: number;
  body: unknown;
}

export function createErrorResponse(status: number, code: string): StubResponse {
  const body: ApiSchemas['ApiError'] = {error: {code, message: code, requestId: 'stub'}};
  return {status, body};
}

function createJsonResponse<Name extends keyof ApiSchemas>(body: ApiSchemas[Name]): StubResponse {
  return {status: 200, body};
}

function createPicks(titles: Title[]): TitlePick[] {
  return titles.map((title, index) => ({
    titleId: title.id,
    fit: 94 - index * 3,
    reason: `A canned reason to watch ${title.name}.`,
  }));
}

function filterTitles(titles: Title[], {query, body}: StubRequest): Title[] {
  const services = body.services ?? query.services?.split(',') ?? [];
  return titles.filter(
    title =>
      !body.excludedTitleIds?.includes(title.id) &&
      (services.length === 0 || title.services.some(service => services.includes(service))) &&
      (!query.kind || title.kind === query.kind) &&
      (!query.genre || title.genres.some(genre => genre === query.genre)) &&
      title.name.toLowerCase().includes(query.q?.toLowerCase() ?? ''),
  );
}

function matchEntries(titles: Title[], entries: ApiSchemas['MatchEntry'][]): StubResponse {
  const matches = entries.map(({name, year}) =>
    titles.find(title => title.name === name && (year ?? title.year) === title.year),
  );
  return createJsonResponse<'MatchResponse'>({
    titleIds: matches.map(title => title?.id ?? null),
    titles: titles.filter(title => matches.includes(title)),
  });
}

function respondToTitlePath(titles: Title[], request: StubRequest): StubResponse {
  const [, , kind, id, subresource] = request.path.split('/');
  const title = titles.find(candidate => candidate.kind === kind && candidate.id === id);
  if (!title) {
    return createErrorResponse(404, 'not_found');
  }
  const similarTitles = filterTitles(titles, request).filter(other => other !== title);
  return subresource === 'similar'
    ? createJsonResponse<'TitleList'>({titles: similarTitles, nextPage: null})
    : createJsonResponse<'Title'>(title);
}

/** Answers each route of the API with canned JSON about `titles`. */
export function createStubResponse(titles: Title[], request: StubRequest): StubResponse {
  const matches = filterTitles(titles, request);
  const firstFive = matches.slice(0, 5);
  switch (request.path) {
    case '/ai/picks':
      return createJsonResponse<'PicksResponse'>({
        picks: createPicks(firstFive),
        titles: firstFive,
      });
    case '/ai/chat':
      return createJsonResponse<'ChatResponse'>({
        text: 'A canned reply.',
        titleIds: firstFive.map(title => title.id),
        titles: firstFive,
        constraints: [{id: 'mood:cozy', label: 'Cozy'}],
      });
    case '/ai/ask':
      return createJsonResponse<'AskResponse'>({answer: 'A canned answer.'});
    case '/ai/persona':
      return createJsonResponse<'PersonaResponse'>({
        persona: 'A canned persona.',
        archetype: 'The Gentle Dreamer',
        similarity: 88,
      });
    case '/titles':
    case '/titles/trending':
    case '/titles/search':
      return createJsonResponse<'TitleList'>({
        titles: matches,
        nextPage: null,
        picks: request.query.mood ? createPicks(matches) : undefined,
      });
    case '/titles/match':
      return matchEntries(titles, request.body.entries ?? []);
    case '/catalog':
      return createJsonResponse<'CatalogInfo'>({
        titleCount: titles.length,
        importedAt: '2027-01-04T12:00:00.000Z',
      });
    case '/events':
      return {status: 202, body: {}};
    default:
      return respondToTitlePath(titles, request);
  }
}
