import {AxiosError} from 'axios';
import type {
  AxiosAdapter,
  AxiosResponse,
  InternalAxiosRequestConfig,
} from 'axios';
import type {
  Network,
  Unsubscribe,
  WebSocketConnection,
  WebSocketHandlers,
} from '../../src/types/platform';
import {Store} from '../../src/utils/Store';

export type NetworkTransport = Pick<Network, 'httpAdapter' | 'openWebSocket'>;

export interface StubResponse {
  status: number;
  /** A string is sent as it is, and any other value as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/**
 * Decides the result of a request. With `dropResponse` the server handles the request and the
 * client gets a network error. With `undefined` the request passes through.
 */
export type RequestInterceptor = (
  request: InternalAxiosRequestConfig,
) => Interception | Promise<Interception>;

type Interception = 'dropRequest' | 'dropResponse' | StubResponse | undefined;

export function createNetworkError(
  request: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

export function refuseWebSocket(
  handlers: WebSocketHandlers,
): WebSocketConnection {
  void Promise.resolve().then(() => handlers.onClose());
  return {send() {}, close() {}};
}

function settleStubResponse(
  request: InternalAxiosRequestConfig,
  {status, body = '', headers = {}}: StubResponse,
): AxiosResponse {
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  const response = {status, statusText: '', data, headers, config: request};
  if (request.validateStatus?.(status) === false) {
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      request,
      undefined,
      response,
    );
  }
  return response;
}

/** Adds airplane mode and request interception to a real transport. */
export class FakeNetwork implements Network {
  /** Every request that the app made, delivered or not, oldest first. */
  readonly requests: InternalAxiosRequestConfig[] = [];
  interceptRequest: RequestInterceptor | null = null;

  private readonly transport: NetworkTransport;
  private readonly connectivity = new Store(true);
  private readonly sockets = new Set<WebSocketConnection>();

  constructor(transport: NetworkTransport) {
    this.transport = transport;
  }

  /** Disconnecting closes the WebSockets and fails requests, those in flight included. */
  setConnected(isConnected: boolean): void {
    this.connectivity.setState(isConnected);
    if (!isConnected) {
      this.closeWebSockets();
    }
  }

  closeWebSockets(): void {
    this.sockets.forEach(socket => socket.close());
  }

  readonly httpAdapter: AxiosAdapter = async request => {
    this.requests.push(request);
    const interception = this.connectivity.getState()
      ? await this.interceptRequest?.(request)
      : 'dropRequest';
    if (interception === 'dropRequest') {
      throw createNetworkError(request);
    }
    if (typeof interception === 'object') {
      return settleStubResponse(request, interception);
    }
    const response = this.transport.httpAdapter(request);
    await Promise.allSettled([response]);
    if (interception === 'dropResponse' || !this.connectivity.getState()) {
      throw createNetworkError(request);
    }
    return response;
  };

  openWebSocket(url: string, handlers: WebSocketHandlers): WebSocketConnection {
    if (!this.connectivity.getState()) {
      return refuseWebSocket(handlers);
    }
    const socket = this.transport.openWebSocket(url, {
      onOpen: () => handlers.onOpen(),
      onMessage: text => handlers.onMessage(text),
      onClose: () => {
        this.sockets.delete(socket);
        handlers.onClose();
      },
    });
    this.sockets.add(socket);
    return socket;
  }

  subscribeToConnectivity(
    listener: (isConnected: boolean) => void,
  ): Unsubscribe {
    listener(this.connectivity.getState());
    return this.connectivity.subscribe(listener);
  }
}
