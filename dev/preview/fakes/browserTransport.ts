import axios from 'axios';
import type {NetworkTransport} from '../../../test/fakes/FakeNetwork';

function closeSocket(socket: WebSocket): void {
  if (socket.readyState === WebSocket.CONNECTING) {
    // Chromium logs a warning when a socket is closed during its handshake.
    socket.onopen = () => socket.close();
  } else {
    socket.close();
  }
}

export const browserTransport: NetworkTransport = {
  httpAdapter: axios.getAdapter('xhr'),

  openWebSocket(url, handlers) {
    const socket = new WebSocket(url);
    socket.onopen = () => handlers.onOpen();
    socket.onmessage = event => handlers.onMessage(event.data);
    socket.onclose = () => handlers.onClose();
    return {send: text => socket.send(text), close: () => closeSocket(socket)};
  },
};
