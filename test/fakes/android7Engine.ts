import {setFlagsFromString} from 'node:v8';
import type {SqlJsStatic} from 'sql.js';

const HEAP_BYTE_COUNT = 256 * 1024 * 1024;

/** Loads SQLite 3.11, the sql.js build that is closest to Android 7's SQLite 3.9. */
export function loadAndroid7Engine(): SqlJsStatic {
  // Jest's sandbox replaces `Uint8Array`, so V8 would compile the asm.js, fail to link it and warn.
  setFlagsFromString('--no-validate-asm');
  // Emscripten reads its settings from the global `Module`. Its default heap is only 16 MB.
  Reflect.set(globalThis, 'Module', {TOTAL_MEMORY: HEAP_BYTE_COUNT});
  try {
    return require('sql.js-android7');
  } finally {
    Reflect.deleteProperty(globalThis, 'Module');
  }
}
