import type {Customer, MinorUnits} from '../../types/entities';
import type {ExternalApps} from '../../types/platform';
import {splitIntoChunks} from '../../utils/collections';
import {waitForDelay} from '../../utils/timers';
import type {SqlReader} from '../database/Database';
import type {Workspace} from '../session/workspace';
import {CsvFileError} from './CsvFileError';
import type {CsvFile} from './csvText';
import {
  getIdentityKey,
  parseCustomerRow,
  rejectDuplicateRows,
  type CustomerRow,
  type InvalidRow,
  type ValidRow,
} from './customerRows';
import {
  readCustomerTable,
  type CustomerTable,
  type TableRow,
} from './customerTable';

const MAX_FILE_BYTE_COUNT = 10_000_000;
const PARSE_CHUNK_SIZE = 500;

/** Receives the finished share of the rows, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface ImportPreview extends Omit<CustomerTable, 'rows'> {
  fileName: string;
  newRows: ValidRow[];
  /** Customers that the facility already has. An import leaves them and their balances alone. */
  existingRows: ValidRow[];
  invalidRows: InvalidRow[];
  /** The sum of the balances of `newRows`. */
  totalMinor: MinorUnits;
}

/** Returns null if the user cancels, and throws `CsvFileError` if the file is not UTF-8 text. */
export async function pickCsvFile(
  externalApps: ExternalApps,
): Promise<CsvFile | null> {
  const file = await externalApps
    .pickTextFile(MAX_FILE_BYTE_COUNT)
    .catch(() => ({status: 'unreadable'}) as const);
  if (file.status === 'picked') {
    return file;
  }
  if (file.status === 'cancelled') {
    return null;
  }
  throw new CsvFileError(file.status);
}

export function sumBalances(rows: ValidRow[]): MinorUnits {
  return rows.reduce((total, row) => total + row.balanceMinor, 0);
}

async function parseRows(
  tableRows: TableRow[],
  facilityId: string,
  onProgress?: ProgressListener,
): Promise<CustomerRow[]> {
  const rows: CustomerRow[] = [];
  for (const chunk of splitIntoChunks(tableRows, PARSE_CHUNK_SIZE)) {
    rows.push(...chunk.map(row => parseCustomerRow(row, facilityId)));
    onProgress?.(rows.length / tableRows.length);
    // Lets the JavaScript thread render and handle touches.
    await waitForDelay(0);
  }
  return rejectDuplicateRows(rows);
}

/** The id finds an imported customer after a rename; the key finds one who was typed in. */
async function createExistenceCheck(
  reader: SqlReader,
): Promise<(row: ValidRow) => boolean> {
  const customers = await reader.selectRows<
    Pick<Customer, 'id' | 'name' | 'phone'>
  >('SELECT id, name, phone FROM customers WHERE deleted = 0');
  const ids = new Set(customers.map(customer => customer.id));
  const identityKeys = new Set(customers.map(getIdentityKey));
  return row =>
    ids.has(row.customerId) || identityKeys.has(getIdentityKey(row));
}

/** Works out what importing `file` would do. It saves nothing. */
export async function previewCustomerImport(
  {database, session}: Workspace,
  file: CsvFile,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const {rows: tableRows, ...columns} = readCustomerTable(file.text);
  const rows = await parseRows(
    tableRows,
    session.member.facilityId,
    onProgress,
  );
  const isExisting = await createExistenceCheck(database);
  const validRows = rows.filter(row => row.errorCode === undefined);
  const newRows = validRows.filter(row => !isExisting(row));
  return {
    ...columns,
    fileName: file.fileName,
    newRows,
    existingRows: validRows.filter(isExisting),
    invalidRows: rows.filter(row => row.errorCode !== undefined),
    totalMinor: sumBalances(newRows),
  };
}
