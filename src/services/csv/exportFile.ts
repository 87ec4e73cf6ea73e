import {i18n} from '../../i18n';
import type {DateRange} from '../../types/entities';
import type {Database, SqlReader} from '../database/Database';
import {
  listBalanceExportRows,
  listLedgerExportRows,
  listLotExportRows,
} from '../database/queries/exports';
import type {Page, PageCursor, PageRequest} from '../database/queries/paging';
import {encodeCsv, type CsvFile} from './csvText';
import {
  createBalanceRecord,
  createLedgerRecord,
  createLotRecord,
  type ExportColumn,
  type ExportLocale,
  type ExportRecord,
} from './exportColumns';

const PAGE_SIZE = 1000;

export const EXPORT_KINDS = ['lots', 'ledger', 'balances'] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ExportRequest extends ExportLocale {
  kind: ExportKind;
  range: DateRange;
}

type PageQuery<Row> = (
  reader: SqlReader,
  range: DateRange,
  timeZone: string,
  pageRequest: PageRequest,
) => Promise<Page<Row>>;

function listRecords(
  reader: SqlReader,
  {kind, range, ...locale}: ExportRequest,
): Promise<ExportRecord[]> {
  async function readAllPages<Row>(
    listRows: PageQuery<Row>,
    createRecord: (row: Row, locale: ExportLocale) => ExportRecord,
  ): Promise<ExportRecord[]> {
    const records: ExportRecord[] = [];
    let cursor: PageCursor | null = null;
    do {
      const page: Page<Row> = await listRows(reader, range, locale.timeZone, {
        cursor,
        pageSize: PAGE_SIZE,
      });
      records.push(...page.items.map(row => createRecord(row, locale)));
      cursor = page.nextCursor;
    } while (cursor !== null);
    return records;
  }

  switch (kind) {
    case 'lots':
      return readAllPages(listLotExportRows, createLotRecord);
    case 'ledger':
      return readAllPages(listLedgerExportRows, createLedgerRecord);
    case 'balances':
      return readAllPages(listBalanceExportRows, createBalanceRecord);
  }
}

/** Returns null if the file would have no rows. */
export async function createExportFile(
  database: Database,
  request: ExportRequest,
): Promise<CsvFile | null> {
  const {kind, range, language} = request;
  const records = await database.readSnapshot(reader =>
    listRecords(reader, request),
  );
  const [firstRecord] = records;
  if (!firstRecord) {
    return null;
  }
  const t = i18n.getFixedT(language, 'csv');
  const columns = Object.keys(firstRecord) as ExportColumn[];
  return {
    fileName: `elakka-${kind}-${range.startDate}-to-${range.endDate}.csv`,
    text: encodeCsv([
      columns.map(column => t(`columns.${column}`)),
      ...records.map(record => columns.map(column => record[column] ?? null)),
    ]),
  };
}
