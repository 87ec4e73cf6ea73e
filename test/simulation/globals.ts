// Replaces the process's ids, clock and timers, so that a seed gives the same run on any machine.
// Import it before the app's modules, which keep the `uuid` exports that they find when they load.
import crypto from 'node:crypto';
import * as uuid from 'uuid';
import {Random} from './Random';

// Far in the future, because the server's JWT library checks expiry against the real clock.
const START_TIME = Date.UTC(2090, 0, 1);

const {setTimeout: setRealTimeout, clearTimeout: clearRealTimeout} = globalThis;
const heldTimers = new Map<unknown, {callback(): void; delayMs: number}>();
let idRandom = new Random('ids');

export const clock = {
  /** The true time, which the server has too. */
  time: START_TIME,
  /** The clock error of the device whose code is running. */
  deviceErrorMs: 0,
};

export function resetGlobals(seed: number): void {
  idRandom = new Random(`ids/${seed}`);
  clock.time = START_TIME;
  clock.deviceErrorMs = 0;
  heldTimers.clear();
}

/** A timer with a delay fires only through this function. */
export function fireTimers(maxDelayMs: number): void {
  for (const [timer, {callback, delayMs}] of [...heldTimers]) {
    if (delayMs <= maxDelayMs) {
      heldTimers.delete(timer);
      callback();
    }
  }
}

Date.now = () => clock.time + clock.deviceErrorMs;

Object.assign(crypto, {randomUUID: () => idRandom.drawUuid()});

// Without options, `v7` keeps state that would carry over from one seed to the next.
require.cache[require.resolve('uuid')]!.exports = {
  ...uuid,
  v7: () => uuid.v7({random: idRandom.drawBytes()}),
};

Object.assign(globalThis, {
  setTimeout(callback: () => void, delayMs = 0) {
    const timer = setRealTimeout(() => undefined);
    if (delayMs === 0) {
      queueMicrotask(callback);
    } else {
      heldTimers.set(timer, {callback, delayMs});
    }
    return timer;
  },
  clearTimeout(timer: NodeJS.Timeout) {
    heldTimers.delete(timer);
    clearRealTimeout(timer);
  },
});
