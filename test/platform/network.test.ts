import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from '../../src/platform/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportConnectivity(nativeValues) {
  const reportedValues = [];
  createNetwork().subscribeToConnectivity(value => reportedValues.push(value));
  const [nativeListener] = NetInfo.addEventListener.mock.lastCall;
  nativeValues.forEach(isConnected => nativeListener({isConnected}));
  return reportedValues;
}

function openWebSocket() {
  const socket = {send: jest.fn(), close: jest.fn()};
  const handlers = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  global.WebSocket = jest.fn(() => socket);
  const connection = createNetwork().openWebSocket(
    'wss://elakka.test',
    handlers,
  );
  return {socket, handlers, connection};
}

test('turns off the polling of a third-party host', () => {
  createNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test('reports the first connectivity state and then only changes', () => {
  expect(reportConnectivity([false, false, true, true])).toEqual([false, true]);
});

test('treats unknown connectivity as connected', () => {
  expect(reportConnectivity([null])).toEqual([true]);
});

test('passes on the text of a WebSocket message', () => {
  const {socket, handlers} = openWebSocket();

  socket.onmessage({data: 'changed'});

  expect(handlers.onMessage).toHaveBeenCalledWith('changed');
});

test('reports a WebSocket that closes without opening', () => {
  const {socket, handlers} = openWebSocket();

  socket.onclose({code: 1006});

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test('closes a connecting WebSocket only once it has opened', () => {
  const {socket, handlers, connection} = openWebSocket();

  connection.close();
  expect(socket.close).not.toHaveBeenCalled();
  socket.onopen();

  expect(socket.close).toHaveBeenCalledTimes(1);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});

test('closes an open WebSocket at once', () => {
  const {socket, connection} = openWebSocket();
  socket.onopen();

  connection.close();

  expect(socket.close).toHaveBeenCalledTimes(1);
});
