import Papa from 'papaparse';

export type CsvCell = string | number | null;

export interface CsvFile {
  fileName: string;
  text: string;
}

// A spreadsheet evaluates a cell that starts with one of these. A negative amount is exempt.
const FORMULA_START = /^(?!-\d+\.\d{2}$)[=+\-@\t\r]/;
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;

/** Excel reads a file as UTF-8 only if it starts with a byte-order mark. */
export function encodeCsv(rows: CsvCell[][]): string {
  const body = Papa.unparse(rows, {escapeFormulae: FORMULA_START});
  return `${Papa.BYTE_ORDER_MARK}${body}\r\n`;
}

/** Removes the apostrophe that marks a cell such as `'+94…` as text. */
export function unescapeFormula(cell: string): string {
  return cell.replace(FORMULA_ESCAPE, '');
}
