import {type ErrorBody, errorBodySchema} from '@plumtill/domain';
import axios, {type AxiosRequestConfig} from 'axios';

import {ApiError, NetworkError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server answers 401 to the token that getToken currently returns. */
  onTokenRejected?: () => void;
  /** Called after each request, with whether the server answered it. */
  onReachability?: (isReachable: boolean) => void;
  /** Called with the Date header of each response, and the device's time at its request. */
  onServerTime?: (serverTime: Date, sentAtMs: number) => void;
}

export function createHttpClient(options: HttpClientOptions) {
  const instance = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });
  instance.interceptors.request.use(config => {
    const token = options.getToken();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const label = `${config.method} ${config.url}`;
    const sentAtMs = Date.now();
    const response = await instance.request<unknown>(config).catch((cause: unknown) => {
      options.onReachability?.(false);
      throw new NetworkError(`${label} received no response`, {cause});
    });
    const {status, data} = response;
    const isSuccess = status === 204 || (status < 300 && typeof data === 'object');
    // A proxy or a captive portal answers in place of the server, with a page and any status.
    if (!isSuccess && !errorBodySchema.safeParse(data).success) {
      options.onReachability?.(false);
      throw new NetworkError(`${label} received status ${status} without an API body`);
    }
    options.onReachability?.(status !== 503);
    if (typeof response.headers.date === 'string') {
      options.onServerTime?.(new Date(response.headers.date), sentAtMs);
    }
    if (isSuccess) {
      return data as Result;
    }
    if (
      status === 401 &&
      response.config.headers.Authorization === `Bearer ${options.getToken()}`
    ) {
      options.onTokenRejected?.();
    }
    throw new ApiError(status, data as ErrorBody);
  }

  return {
    get: <Result>(url: string, params?: object) =>
      sendRequest<Result>({method: 'GET', url, params}),
    post: <Result>(url: string, data: object = {}) =>
      sendRequest<Result>({method: 'POST', url, data}),
    put: <Result>(url: string, data: object) => sendRequest<Result>({method: 'PUT', url, data}),
    patch: <Result>(url: string, data: object) => sendRequest<Result>({method: 'PATCH', url, data}),
    delete: (url: string) => sendRequest<void>({method: 'DELETE', url}),
  };
}
