import type {ServerRows} from '../SimulatedServer';
import type {World} from '../World';
import {checkAccess, checkAnonymisation, checkConvergence} from './devices';
import {
  checkCharges,
  checkDerivedFields,
  checkLotCodes,
  checkNotifications,
  checkStageOrder,
} from './lots';
import {convertServerRow} from './oracle';
import {
  checkDeletedRows,
  checkEntryOrigins,
  checkEventTimes,
  checkLastWriterWins,
  checkSavedRows,
} from './writes';

const FINAL_INVARIANTS = {
  'every device equals the server within its scope': checkConvergence,
  'exactly the invited users are signed in': checkAccess,
  'every saved row exists once': checkSavedRows,
  'the ledger has no entry that nobody saved': checkEntryOrigins,
  "a lot's net charge is its expected charge": checkCharges,
  "a lot's stage and dry weight follow from its events": checkDerivedFields,
  "a stage goes back only through an owner's rollback": checkStageOrder,
  'lot codes are unique and find their lots': checkLotCodes,
  'a stage change queues at most one message': checkNotifications,
  'the last edit of a field wins': checkLastWriterWins,
  'an event has its true time': checkEventTimes,
  'a deletion hides no lot or money': checkDeletedRows,
  'anonymising leaves no personal data': checkAnonymisation,
};

export async function checkFinalInvariants(
  world: World,
  serverRows: ServerRows,
): Promise<void> {
  const rows = Object.fromEntries(
    Object.entries(serverRows).map(([table, tableRows]) => [
      table,
      tableRows.map(convertServerRow),
    ]),
  );
  for (const [name, checkRows] of Object.entries(FINAL_INVARIANTS)) {
    await world.history.checkInvariant(name, () => checkRows(world, rows));
  }
}
