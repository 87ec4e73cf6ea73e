import type {SimulatedDevice} from '../SimulatedDevice';
import {clock} from '../globals';
import {CUSTOMER_OPERATIONS} from './customers';
import {FACILITY_OPERATIONS} from './facility';
import {LEDGER_OPERATIONS} from './ledger';
import {LOT_OPERATIONS} from './lots';
import {runRandomOperation} from './operation';
import {OUTBOX_OPERATIONS} from './outbox';
import {STAGE_OPERATIONS} from './stages';

const WRITE_OPERATIONS = [
  ...CUSTOMER_OPERATIONS,
  ...FACILITY_OPERATIONS,
  ...LEDGER_OPERATIONS,
  ...LOT_OPERATIONS,
  ...OUTBOX_OPERATIONS,
  ...STAGE_OPERATIONS,
];

/** Runs one of the writes that work offline. No two writes have the same true time. */
export function runRandomWrite(device: SimulatedDevice): Promise<void> {
  clock.time += 1000;
  return runRandomOperation(device, WRITE_OPERATIONS);
}
