import type {Timestamp} from '../../types/entities';

/**
 * Returns the ISO time for a write that follows `previousTime`. A device whose clock runs behind
 * would otherwise lose to the very value that its user is correcting.
 */
export function getWriteTime(previousTime: Timestamp = 0): string {
  return new Date(Math.max(Date.now(), previousTime + 1)).toISOString();
}
