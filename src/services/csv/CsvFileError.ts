export type CsvFileErrorCode =
  | 'unreadable'
  | 'tooLarge'
  | 'notUtf8'
  | 'empty'
  | 'nameColumnMissing'
  | 'columnAmbiguous'
  | 'quoteUnmatched'
  | 'tooManyRows';

/** A file of which no row can be imported. The `csv` translations word each code. */
export class CsvFileError extends Error {
  readonly errorCode: CsvFileErrorCode;
  /** The row number or the headings that the message names. */
  readonly errorValue: string;

  constructor(errorCode: CsvFileErrorCode, errorValue = '') {
    super(`CSV file refused: errorCode=${errorCode} errorValue=${errorValue}`);
    this.errorCode = errorCode;
    this.errorValue = errorValue;
  }
}
