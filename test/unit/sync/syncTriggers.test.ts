import {startSyncTriggers} from '../../../src/services/sync/syncTriggers';
import {Emitter} from '../../../src/utils/Emitter';
import {FakeDevice} from '../../fakes/FakeDevice';
import {FakeNetwork, refuseWebSocket} from '../../fakes/FakeNetwork';

function startTriggers() {
  const network = new FakeNetwork({
    httpAdapter: jest.fn(),
    openWebSocket: (_url, handlers) => refuseWebSocket(handlers),
  });
  const device = new FakeDevice('device');
  const outbox = {enqueues: new Emitter()};
  const sync = {
    requestSync: jest.fn(),
    markOffline: jest.fn(),
    finishedRuns: new Emitter<boolean>(),
  };
  const stopTriggers = startSyncTriggers({
    platform: {network, device},
    session: {serverUrl: 'https://elakka.test'},
    outbox,
    sync,
  });
  sync.requestSync.mockClear();
  return {network, device, outbox, sync, stopTriggers};
}

/** Finishes a run and returns the time until the next one starts. */
function measureNextRunDelay(sync, hasSucceeded) {
  const finishedAt = Date.now();
  sync.finishedRuns.emit(hasSucceeded);
  jest.runOnlyPendingTimers();
  return Date.now() - finishedAt;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['a write', ({outbox}) => outbox.enqueues.emit()],
  [
    'a reconnect',
    ({network}) => [false, true].forEach(state => network.setConnected(state)),
  ],
  [
    'a return to the foreground',
    ({device}) => [false, true].forEach(state => device.setForeground(state)),
  ],
])('%s starts a sync', (_name, fireTrigger) => {
  const triggers = startTriggers();

  fireTrigger(triggers);

  expect(triggers.sync.requestSync).toHaveBeenCalledTimes(1);
});

test('a successful sync repeats after 60 seconds', () => {
  expect(measureNextRunDelay(startTriggers().sync, true)).toBe(60_000);
});

test('failures double the delay up to 60 seconds', () => {
  const {sync} = startTriggers();

  const delays = Array.from(
    {length: 7},
    () => measureNextRunDelay(sync, false) / 1000,
  );

  expect(delays).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('reconnecting resets the backoff', () => {
  const {sync, network} = startTriggers();
  measureNextRunDelay(sync, false);
  measureNextRunDelay(sync, false);

  network.setConnected(false);
  network.setConnected(true);

  expect(measureNextRunDelay(sync, false)).toBe(2000);
});

test('stopping cancels the next run', () => {
  const {sync, stopTriggers} = startTriggers();
  sync.finishedRuns.emit(true);

  stopTriggers();
  jest.runOnlyPendingTimers();

  expect(sync.requestSync).not.toHaveBeenCalled();
});
