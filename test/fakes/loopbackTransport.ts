import axios from 'axios';
import WebSocket from 'ws';
import {createNetworkError, refuseWebSocket} from './FakeNetwork';
import type {NetworkTransport} from './FakeNetwork';

function isLoopbackUrl(url: string): boolean {
  return ['127.0.0.1', 'localhost'].includes(new URL(url).hostname);
}

/** Real HTTP and WebSocket connections from Node. Hosts other than loopback are unreachable. */
export const loopbackTransport: NetworkTransport = {
  async httpAdapter(request) {
    if (!isLoopbackUrl(axios.getUri(request))) {
      throw createNetworkError(request);
    }
    return axios.getAdapter('http')({...request, proxy: false});
  },

  openWebSocket(url, handlers) {
    if (!isLoopbackUrl(url)) {
      return refuseWebSocket(handlers);
    }
    const socket = new WebSocket(url);
    socket.on('open', () => handlers.onOpen());
    socket.on('message', data => handlers.onMessage(data.toString()));
    socket.on('close', () => handlers.onClose());
    // A `close` event follows each `error` event.
    socket.on('error', () => undefined);
    return {send: text => socket.send(text), close: () => socket.terminate()};
  },
};
