import {encodeCsv, type CsvFile} from './csvText';
import {CUSTOMER_COLUMNS, STANDARD_HEADINGS} from './customerColumns';

/** Returns a file for the owner to fill in. */
export function createSampleFile(): CsvFile {
  return {
    fileName: 'elakka-customers-sample.csv',
    text: encodeCsv([
      CUSTOMER_COLUMNS.map(column => STANDARD_HEADINGS[column]),
      ['Ravi T.', '90000 00163', '1250.00', 'Owes from last season'],
      ['സാജു മാത്യു', '90000 00175', '-500.00', 'Paid in advance'],
      ['செல்வி ராஜன்', null, null, 'No phone'],
    ]),
  };
}
