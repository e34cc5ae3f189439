import {onlineManager} from '@tanstack/react-query';
import axios, {type AxiosInstance, type AxiosRequestConfig, isAxiosError, isCancel} from 'axios';
import * as v from 'valibot';

import {ApiError, type ApiErrorKind} from './apiError';

const TIMEOUT_MS = 15_000;
const RETRIED_ERROR_KINDS: ApiErrorKind[] = ['unreachable', 'server', 'malformed'];

type HttpRequest = AxiosRequestConfig & {url: string};

function classifyError(error: unknown): ApiErrorKind {
  if (v.isValiError(error)) {
    return 'malformed';
  }
  const status = isAxiosError(error) ? error.response?.status : undefined;
  if (status === undefined) {
    return onlineManager.isOnline() ? 'unreachable' : 'offline';
  }
  if (status === 404) {
    return 'notFound';
  }
  return status < 500 ? 'rejected' : 'server';
}

export class HttpClient {
  private readonly instance: AxiosInstance;

  constructor(baseUrl: string) {
    this.instance = axios.create({baseURL: baseUrl, timeout: TIMEOUT_MS});
  }

  /** Resolves to the validated body, or rejects with an `ApiError`. */
  async sendOnce<Body>(
    request: HttpRequest,
    schema: v.GenericSchema<unknown, Body>,
  ): Promise<Body> {
    if (!onlineManager.isOnline()) {
      throw new ApiError('offline', request.url);
    }
    try {
      return v.parse(schema, (await this.instance.request<unknown>(request)).data);
    } catch (error) {
      throw isCancel(error) ? error : new ApiError(classifyError(error), request.url);
    }
  }

  /** Like `sendOnce`, with one retry after a timeout, a server error or a malformed reply. */
  async send<Body>(request: HttpRequest, schema: v.GenericSchema<unknown, Body>): Promise<Body> {
    try {
      return await this.sendOnce(request, schema);
    } catch (error) {
      if (error instanceof ApiError && RETRIED_ERROR_KINDS.includes(error.kind)) {
        return this.sendOnce(request, schema);
      }
      throw error;
    }
  }
}
