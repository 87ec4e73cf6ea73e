import {v5 as createNameBasedUuid} from 'uuid';
import {encodeAmount} from '../../domain/decimal';
import type {Language, MinorUnits} from '../../types/entities';
import type {Mutation} from '../../types/outbox';
import {indexById, splitIntoChunks} from '../../utils/collections';
import {waitForDelay} from '../../utils/timers';
import {findEntities} from '../database/entityTables';
import type {Outbox} from '../outbox/Outbox';
import {buildCustomerMutation} from '../repositories/customerRepository';
import {buildEntryMutation} from '../repositories/ledgerRepository';
import {getWriteTime} from '../repositories/writeTime';
import type {Workspace} from '../session/workspace';
import type {ValidRow} from './customerRows';
import {sumBalances, type ProgressListener} from './importPreview';

const SAVE_CHUNK_SIZE = 250;

interface ImportOptions {
  /** The `newRows` of a preview. */
  rows: ValidRow[];
  /** The language of the new customers' messages. */
  language: Language;
  onProgress?: ProgressListener;
}

export interface ImportResult {
  customerCount: number;
  totalMinor: MinorUnits;
}

function buildRowMutations(
  {customerId, name, phone, notes, balanceMinor}: ValidRow,
  {language, isDeleted}: {language: Language; isDeleted: boolean},
): Mutation[] {
  const writeTime = getWriteTime();
  const customerMutation = buildCustomerMutation(customerId, {
    name,
    phone,
    notes,
    language,
    preferredChannel: phone === null ? 'none' : 'sms',
    // Only an ordinary edit restores a deleted customer.
    createOnly: !isDeleted,
    updatedAt: writeTime,
  });
  if (balanceMinor === 0) {
    return [customerMutation];
  }
  return [
    customerMutation,
    buildEntryMutation(createNameBasedUuid('openingBalance', customerId), {
      customerId,
      kind: 'adjustment',
      amount: encodeAmount(balanceMinor),
      isOpeningBalance: true,
      at: writeTime,
    }),
  ];
}

/** Returns the rows that it saved: those that no sync has brought since the preview. */
async function saveChunk(
  outbox: Outbox,
  rows: ValidRow[],
  language: Language,
): Promise<ValidRow[]> {
  let newRows: ValidRow[] = [];
  await outbox.saveMutations(async transaction => {
    const ids = rows.map(row => row.customerId);
    const customers = indexById(
      await findEntities(transaction, 'customers', 'id', ids),
    );
    const isDeleted = (row: ValidRow) =>
      customers.get(row.customerId)?.deleted === true;
    newRows = rows.filter(
      row => !customers.has(row.customerId) || isDeleted(row),
    );
    return newRows.flatMap(row =>
      buildRowMutations(row, {language, isDeleted: isDeleted(row)}),
    );
  });
  return newRows;
}

/** Each chunk is one transaction, so repeating an interrupted import completes it. */
export async function importCustomers(
  {outbox}: Workspace,
  {rows, language, onProgress}: ImportOptions,
): Promise<ImportResult> {
  const chunks = splitIntoChunks(rows, SAVE_CHUNK_SIZE);
  const savedRows: ValidRow[] = [];
  for (const [chunkIndex, chunk] of chunks.entries()) {
    savedRows.push(...(await saveChunk(outbox, chunk, language)));
    onProgress?.((chunkIndex + 1) / chunks.length);
    await waitForDelay(0);
  }
  return {customerCount: savedRows.length, totalMinor: sumBalances(savedRows)};
}
