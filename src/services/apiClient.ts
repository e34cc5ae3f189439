import * as v from 'valibot';

import {chatConstraintSchema} from '../domain/records';
import {type Title, titlePickSchema, titleSchema} from '../domain/title';
import type {ApiSchemas, Kind} from '../domain/vocabulary';
import type {paths} from './api.generated';
import {HttpClient} from './httpClient';

export type ListQuery = NonNullable<paths['/titles']['get']['parameters']['query']> & {q?: string};

const titlesSchema = v.array(titleSchema);
const textSchema = v.pipe(v.string(), v.nonEmpty());

const titleListSchema = v.object({
  titles: titlesSchema,
  nextPage: v.nullish(v.number(), null),
  picks: v.optional(v.array(titlePickSchema)),
});
const picksSchema = v.pipe(
  v.object({picks: v.array(titlePickSchema), titles: titlesSchema}),
  v.check(({picks, titles}) =>
    picks.every(pick => titles.some(title => title.id === pick.titleId)),
  ),
);
const chatSchema = v.object({
  text: textSchema,
  titleIds: v.array(v.string()),
  titles: titlesSchema,
  constraints: v.optional(v.array(chatConstraintSchema), []),
});
const askSchema = v.object({answer: textSchema});
const personaSchema = v.object({
  persona: textSchema,
  archetype: textSchema,
  similarity: v.number(),
});
const matchSchema = v.object({titleIds: v.array(v.nullable(v.string())), titles: titlesSchema});
const catalogInfoSchema = v.object({titleCount: v.number(), importedAt: v.nullable(v.string())});

export function getTitlePath({kind, id}: {kind: Kind; id: string}): string {
  return `/titles/${kind}/${encodeURIComponent(id)}`;
}

/** One method per route. Each resolves to a validated body or rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: HttpClient;

  constructor(private readonly baseUrl: string) {
    this.http = new HttpClient(baseUrl);
  }

  /** Returns the address of the title's landing page, which messengers show as a link. */
  getShareUrl({kind, id}: Title): string {
    return `${this.baseUrl}/title/${kind}/${encodeURIComponent(id)}`;
  }

  getTitleList(
    path: string,
    params: ListQuery,
    signal?: AbortSignal,
  ): Promise<ApiSchemas['TitleList']> {
    return this.http.send({url: path, params, signal}, titleListSchema);
  }

  getTitle(kind: Kind, id: string): Promise<Title> {
    return this.http.send({url: getTitlePath({kind, id})}, titleSchema);
  }

  getCatalogInfo(): Promise<ApiSchemas['CatalogInfo']> {
    return this.http.send({url: '/catalog'}, catalogInfoSchema);
  }

  getPicks(
    data: ApiSchemas['PicksRequest'],
    signal?: AbortSignal,
  ): Promise<ApiSchemas['PicksResponse']> {
    return this.http.send({method: 'post', url: '/ai/picks', data, signal}, picksSchema);
  }

  getChatReply(data: ApiSchemas['ChatRequest']): Promise<ApiSchemas['ChatResponse']> {
    return this.http.send({method: 'post', url: '/ai/chat', data}, chatSchema);
  }

  getAnswer(data: ApiSchemas['AskRequest']): Promise<ApiSchemas['AskResponse']> {
    return this.http.send({method: 'post', url: '/ai/ask', data}, askSchema);
  }

  getPersona(data: ApiSchemas['PersonaRequest']): Promise<ApiSchemas['PersonaResponse']> {
    return this.http.send({method: 'post', url: '/ai/persona', data}, personaSchema);
  }

  matchTitles(
    entries: ApiSchemas['MatchEntry'][],
    signal?: AbortSignal,
  ): Promise<ApiSchemas['MatchResponse']> {
    const schema = v.pipe(
      matchSchema,
      v.check(({titleIds}) => titleIds.length === entries.length),
    );
    return this.http.send({method: 'post', url: '/titles/match', data: {entries}, signal}, schema);
  }

  /** Not retried: a retry could count a batch twice, or send it after an opt-out. */
  async sendEvents(events: ApiSchemas['UsageEvent'][]): Promise<void> {
    await this.http.sendOnce({method: 'post', url: '/events', data: {events}}, v.unknown());
  }
}
