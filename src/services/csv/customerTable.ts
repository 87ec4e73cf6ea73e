// Finds the customer table in a CSV file. `customerRows.ts` validates its cells.
import Papa from 'papaparse';
import {CsvFileError} from './CsvFileError';
import {unescapeFormula} from './csvText';
import {
  CUSTOMER_COLUMNS,
  identifyColumn,
  type CustomerColumn,
} from './customerColumns';

const MAX_IMPORT_ROW_COUNT = 20_000;
const HEADER_SEARCH_ROW_COUNT = 50;
const DELIMITERS = [',', ';', '\t', '|'];
const TOTAL_LABEL = /^(?:(?:grand |sub ?)?totals?|ആകെ|மொத்தம்):?$/i;

export interface TableRow {
  /** As a spreadsheet numbers it: the file's first row is 1. */
  rowNumber: number;
  cells: Record<CustomerColumn, string>;
  /** Whether a value lies beyond the last heading, as after an unquoted "1,250". */
  hasExtraCells: boolean;
}

export interface CustomerTable {
  rows: TableRow[];
  ignoredHeadings: string[];
  missingColumns: CustomerColumn[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  headings: string[];
  /** The column under each heading; null for an unknown heading. */
  columns: (CustomerColumn | null)[];
}

function countKnownColumns({columns}: Header): number {
  return columns.filter(column => column !== null).length;
}

/** The header also decides the delimiter, because a title row misleads Papa Parse's own guess. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    }).data.map((cells, rowIndex): Header => ({
      delimiter,
      rowIndex,
      headings: cells.map(cell => cell.trim()),
      columns: cells.map(identifyColumn),
    })),
  ).filter(({columns}) => columns.includes('name'));
  if (candidates.length === 0) {
    throw new CsvFileError('nameColumnMissing');
  }
  return candidates.reduce((best, candidate) =>
    countKnownColumns(candidate) > countKnownColumns(best) ? candidate : best,
  );
}

function listHeadings(header: Header, column: CustomerColumn | null): string[] {
  return header.headings.filter(
    (heading, index) => heading !== '' && header.columns[index] === column,
  );
}

/** Several notes columns are joined. Any other repeated column is ambiguous. */
function requireUniqueColumns(header: Header): void {
  for (const column of CUSTOMER_COLUMNS) {
    const headings = listHeadings(header, column);
    if (headings.length > 1 && column !== 'notes') {
      throw new CsvFileError('columnAmbiguous', headings.join(', '));
    }
  }
}

function parseRecords(text: string, delimiter: string): string[][] {
  const {data, errors} = Papa.parse<string[]>(text, {delimiter});
  // A stray quote swallows the rows after it, so it fails the file and not only its row.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    throw new CsvFileError('quoteUnmatched', String((quoteError.row ?? 0) + 1));
  }
  return data;
}

function hasValue(record: string[]): boolean {
  return record.some(cell => cell.trim() !== '');
}

function createTableRow(
  record: string[],
  rowNumber: number,
  {columns}: Header,
): TableRow {
  const getCell = (column: CustomerColumn) =>
    record
      .filter((cell, index) => columns[index] === column && cell.trim() !== '')
      .map(cell => unescapeFormula(cell.trim()))
      .join('\n');
  return {
    rowNumber,
    cells: {
      name: getCell('name'),
      phone: getCell('phone'),
      balance: getCell('balance'),
      notes: getCell('notes'),
    },
    hasExtraCells: hasValue(record.slice(columns.length)),
  };
}

function isTotalRow({cells}: TableRow): boolean {
  return TOTAL_LABEL.test(cells.name) && cells.phone === '';
}

function isRepeatedHeader(record: string[], {headings}: Header): boolean {
  return headings.every((heading, index) => record[index]?.trim() === heading);
}

/** Throws `CsvFileError` if `fileText` holds no usable table. */
export function readCustomerTable(fileText: string): CustomerTable {
  // Papa Parse takes one line ending for the whole file.
  const text = fileText.replace(/\r\n?/g, '\n');
  if (text.trim() === '') {
    throw new CsvFileError('empty');
  }
  const header = findHeader(text);
  requireUniqueColumns(header);

  const rows: TableRow[] = [];
  parseRecords(text, header.delimiter).forEach((record, rowIndex) => {
    if (rowIndex <= header.rowIndex || !hasValue(record)) {
      return;
    }
    const row = createTableRow(record, rowIndex + 1, header);
    if (!isTotalRow(row) && !isRepeatedHeader(record, header)) {
      rows.push(row);
    }
    if (rows.length > MAX_IMPORT_ROW_COUNT) {
      throw new CsvFileError('tooManyRows');
    }
  });
  if (rows.length === 0) {
    throw new CsvFileError('empty');
  }
  return {
    rows,
    ignoredHeadings: listHeadings(header, null),
    missingColumns: CUSTOMER_COLUMNS.filter(
      column => !header.columns.includes(column),
    ),
  };
}
