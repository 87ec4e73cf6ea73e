import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import type {ApiSchemas, ErrorCode} from '../../types/api';
import type {Network} from '../../types/platform';
import {AppError} from '../AppError';
import {HttpError} from './HttpError';

const REQUEST_TIMEOUT_MS = 20_000;

const PROXY_ERROR_CODES: Record<number, ErrorCode> = {
  408: 'service_unavailable',
  413: 'body_too_large',
  429: 'rate_limited',
};

export interface HttpClientOptions {
  network: Network;
  serverUrl: string;
  token?: string;
  onError?(error: AppError): void;
}

function convertError(error: unknown): AppError {
  if (
    !isAxiosError<Partial<ApiSchemas['ErrorResponse']> | null>(error) ||
    !error.response
  ) {
    return new AppError('network_unreachable', String(error));
  }
  const {status, data} = error.response;
  const proxyErrorCode =
    PROXY_ERROR_CODES[status] ??
    (status >= 500 ? 'service_unavailable' : 'invalid_request');
  return new HttpError(
    status,
    data?.errorCode ?? proxyErrorCode,
    data?.detail ?? error.message,
  );
}

/** A Wi-Fi login page answers every request with 200 and HTML. */
function requireJsonResponse(response: AxiosResponse): AxiosResponse {
  if (response.status !== 204 && typeof response.data !== 'object') {
    throw new AppError(
      'network_unreachable',
      `Response of ${response.config.url} is not JSON`,
    );
  }
  return response;
}

/** Creates an axios instance whose requests fail only with an `AppError`. */
export function createHttpClient({
  network,
  serverUrl,
  token,
  onError,
}: HttpClientOptions): AxiosInstance {
  const httpClient = axios.create({
    adapter: network.httpAdapter,
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
  });
  httpClient.interceptors.response.use(requireJsonResponse, error => {
    const appError = convertError(error);
    onError?.(appError);
    throw appError;
  });
  return httpClient;
}
