import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type {
  Network,
  Unsubscribe,
  WebSocketConnection,
  WebSocketHandlers,
} from '../types/platform';

function openWebSocket(
  url: string,
  handlers: WebSocketHandlers,
): WebSocketConnection {
  const socket = new WebSocket(url);
  let isConnecting = true;
  let isCloseRequested = false;
  socket.onopen = () => {
    isConnecting = false;
    if (isCloseRequested) {
      socket.close();
    } else {
      handlers.onOpen();
    }
  };
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return {
    send: text => socket.send(text),
    close() {
      isCloseRequested = true;
      // Android ignores `close` while connecting, and React Native ignores a second call.
      if (!isConnecting) {
        socket.close();
      }
    },
  };
}

function subscribeToConnectivity(
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  let wasConnected: boolean | undefined;
  return NetInfo.addEventListener(state => {
    // An unknown state counts as connected, so that a request decides.
    const isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
}

export function createNetwork(): Network {
  // By default iOS polls a Google host. Our own requests show whether the server is reachable.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    httpAdapter: axios.getAdapter(axios.defaults.adapter),
    openWebSocket,
    subscribeToConnectivity,
  };
}
