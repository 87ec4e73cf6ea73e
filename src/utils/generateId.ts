import {v7 as createTimeOrderedUuid} from 'uuid';

/** Time-ordered ids append to a database index, where random ones scatter writes across it. */
export function generateId(): string {
  return createTimeOrderedUuid();
}
