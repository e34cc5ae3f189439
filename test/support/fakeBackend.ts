import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';

import {
  createStubResponse,
  type StubRequest,
  type StubResponse,
} from '../../dev/stubBackend/responses';
import type {Title} from '../../src/domain/title';

type Handler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

/** Serves the stub backend's responses to axios, and records each request. */
export class FakeBackend {
  private readonly requests: StubRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  constructor(private readonly titles: Title[]) {
    axios.defaults.adapter = config => this.respond(config);
  }

  /** Replaces the response of `path`, or restores the canned one when `handler` is null. */
  setHandler(path: string, handler: Handler | null) {
    if (handler) {
      this.handlers.set(path, handler);
    } else {
      this.handlers.delete(path);
    }
  }

  getRequests(path: string) {
    return this.requests.filter(request => request.path === path);
  }

  private async respond(config: InternalAxiosRequestConfig) {
    const request = {
      path: config.url ?? '',
      query: config.params ?? {},
      body: JSON.parse(config.data ?? '{}'),
    };
    this.requests.push(request);
    const {status, body} = await (this.handlers.get(request.path)?.(request) ??
      createStubResponse(this.titles, request));
    const response = {status, statusText: '', data: body, headers: {}, config};
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  }
}
