import type {SyncTable} from '../../../src/types/api';
import type {EntitiesByTable} from '../../../src/types/entities';
import type {SimulatedDevice} from '../SimulatedDevice';
import type {World} from '../World';

export interface Operation {
  /** The operation's frequency, relative to the others in its list. */
  weight: number;
  isOwnerOnly?: boolean;
  /** The coverage report shows the function's name. */
  run(device: SimulatedDevice, world: World): Promise<unknown> | void;
}

/** The device's screens would not offer the operation now. */
class NotApplicableError extends Error {}

export function requireApplicable<Value>(value: Value): NonNullable<Value> {
  if (!value) {
    throw new NotApplicableError();
  }
  return value;
}

/** Picks one of the rows that the device shows. */
export async function pickRow<Table extends SyncTable>(
  device: SimulatedDevice,
  table: Table,
  isCandidate: (row: EntitiesByTable[Table]) => boolean = () => true,
): Promise<EntitiesByTable[Table]> {
  const rows = await device.listRows(table);
  const candidates = rows.filter(
    row => !('deleted' in row && row.deleted) && isCandidate(row),
  );
  return requireApplicable(device.world.random.pickItem(candidates));
}

/** Runs one of `operations`. The list must hold one that is always applicable. */
export async function runRandomOperation(
  device: SimulatedDevice,
  operations: Operation[],
): Promise<void> {
  const {world} = device;
  const isOwner = device.profile?.member.role === 'owner';
  const {run} = world.random.pickWeightedItem(
    operations.filter(({isOwnerOnly}) => isOwner || !isOwnerOnly),
  );
  try {
    await run(device, world);
  } catch (error) {
    if (error instanceof NotApplicableError) {
      return runRandomOperation(device, operations);
    }
    throw error;
  }
  world.history.countEvent('operations', run.name);
}
