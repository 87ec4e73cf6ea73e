import {
  parseCustomerRow,
  rejectDuplicateRows,
} from '../../../src/services/csv/customerRows';
import {readCustomerTable} from '../../../src/services/csv/customerTable';
import {createSampleFile} from '../../../src/services/csv/sampleFile';
import {FACILITY_ID} from '../../support/entityBuilders';

const HEADER = 'Name,Phone,Opening balance';

function parseFile(text, facilityId = FACILITY_ID) {
  return rejectDuplicateRows(
    readCustomerTable(text).rows.map(row => parseCustomerRow(row, facilityId)),
  );
}

function parseLines(...lines) {
  return parseFile([HEADER, ...lines].join('\n'));
}

test.each([
  ['plain commas', `${HEADER}\nRavi T.,9000000163,125000.50`],
  [
    'a byte-order mark and CRLF',
    `\uFEFF${HEADER}\r\nRavi T.,9000000163,125000.5\r\n`,
  ],
  [
    'semicolons and a decimal comma',
    'Name;Phone;Opening balance\nRavi T.;9000000163;125.000,50',
  ],
  ['tabs', 'Name\tPhone\tBalance\nRavi T.\t9000000163\t1,25,000.50'],
  [
    'another header case and order',
    'BALANCE (₹),mobile no.,Customer_Name\n125000.5,090000 00163,Ravi T.',
  ],
  ['Malayalam headings', 'പേര്,ഫോൺ,ബാക്കി\nRavi T.,9000000163,125000.5'],
  [
    'the app’s Malayalam labels',
    'കസ്റ്റമർ,ഫോൺ നമ്പർ,മുൻ ബാക്കി\nRavi T.,9000000163,125000.5',
  ],
  [
    'the app’s Tamil labels',
    'கஸ்டமர்,போன் எண்,முன் நிலுவை\nRavi T.,9000000163,125000.5',
  ],
  [
    'a title row with commas above semicolons',
    'Dues, June, 2026\nName;Phone;Balance\nRavi T.;9000000163;125000.5',
  ],
  [
    'a title that is also a heading',
    `Customer,,\n${HEADER}\nRavi T.,9000000163,125000.5`,
  ],
  ['empty rows', `\n,,\n${HEADER}\n,,\n\nRavi T.,9000000163,125000.5\n , ,\n`],
  ['an empty first column', `,${HEADER}\n,Ravi T.,9000000163,125000.5`],
  [
    'a rupee sign and Indian grouping',
    `${HEADER}\nRavi T.,+91 90000-00163,"₹1,25,000.5"`,
  ],
  [
    'a phone formatted as a number',
    `${HEADER}\nRavi T.,9000000163.00,125000.50`,
  ],
  ['padded cells', `${HEADER}\n Ravi  T. , '+919000000163 , 125000.5 `],
  ['a total row', `${HEADER}\nRavi T.,9000000163,125000.5\nTotal,,125000.5`],
  ['a repeated header', `${HEADER}\nRavi T.,9000000163,125000.5\n${HEADER}`],
])('a file with %s gives the same customer', (_name, text) => {
  expect(parseFile(text)).toMatchObject([
    {name: 'Ravi T.', phone: '+919000000163', balanceMinor: 12_500_050},
  ]);
});

test.each([
  ['', 0],
  [' ₹ -   ', 0],
  ['-500', -50_000],
  ['(500.00)', -50_000],
])('the balance "%s" is %i minor units', (cell, balanceMinor) => {
  expect(parseLines(`Ravi T.,,${cell}`)).toMatchObject([{balanceMinor}]);
});

test.each([
  [',9000000163,5', 'nameMissing'],
  ['---,,', 'nameMissing'],
  [`${'a'.repeat(81)},,`, 'nameTooLong'],
  ['???? ??????,9000000175,5', 'nameCorrupted'],
  ['Ravi T.,90000,5', 'phoneInvalid'],
  ['Ravi T.,9.19E+11,5', 'phoneRounded'],
  ['Ravi T.,,about 500', 'balanceInvalid'],
  ['Ravi T.,,n/a', 'balanceInvalid'],
  ['Ravi T.,,1.250', 'balanceTooPrecise'],
  ['Ravi T.,,9000000163', 'balanceTooLarge'],
  ['Ravi T.,,1,250', 'extraCells'],
])('the row "%s" fails with %s', (line, errorCode) => {
  expect(parseLines(line)).toMatchObject([{errorCode}]);
});

test.each([
  ['no text', ' \n', {errorCode: 'empty'}],
  ['only a header', HEADER, {errorCode: 'empty'}],
  ['no header', 'Ravi T.,9000000163,500', {errorCode: 'nameColumnMissing'}],
  [
    'two balance columns',
    'Name,Opening balance,Closing balance\nRavi T.,1,2',
    {
      errorCode: 'columnAmbiguous',
      errorValue: 'Opening balance, Closing balance',
    },
  ],
  [
    'an unclosed quote',
    `${HEADER}\nJose,,1\n"Ravi,,2\nMercy,,3`,
    {errorCode: 'quoteUnmatched', errorValue: '3'},
  ],
  ['20,001 rows', `Name${'\nRavi'.repeat(20_001)}`, {errorCode: 'tooManyRows'}],
])('a file with %s is refused with the cause', (_name, text, expectedError) => {
  expect(() => readCustomerTable(text)).toThrow(
    expect.objectContaining(expectedError),
  );
});

test('a file of 20,000 rows is accepted', () => {
  expect(readCustomerTable(`Name${'\nRavi'.repeat(20_000)}`).rows).toHaveLength(
    20_000,
  );
});

test('row numbers count title rows and empty rows, as a spreadsheet does', () => {
  expect(parseFile(`Dues\n\n${HEADER}\n\nRavi T.,,`)).toMatchObject([
    {rowNumber: 5},
  ]);
});

test('unknown and absent columns are reported', () => {
  expect(readCustomerTable('Name,Phone,Pending\nRavi T.,,500')).toMatchObject({
    ignoredHeadings: ['Pending'],
    missingColumns: ['balance', 'notes'],
  });
});

test('two notes columns are joined', () => {
  expect(
    parseFile('Name,Notes,Remarks\nRavi T.,Gate 2,Pays late'),
  ).toMatchObject([{notes: 'Gate 2\nPays late'}]);
});

test('two rows that would share an id both fail and name each other', () => {
  expect(
    parseLines('Ravi T.,9000000163,100', 'RAVI  t.,+91 90000 00163,200'),
  ).toMatchObject([
    {errorCode: 'duplicate', errorValue: '3'},
    {errorCode: 'duplicate', errorValue: '2'},
  ]);
});

test('a row fails when its duplicate has an invalid balance', () => {
  expect(parseLines('Ravi T.,,100', 'Ravi T.,,two')).toMatchObject([
    {errorCode: 'duplicate'},
    {errorCode: 'balanceInvalid'},
  ]);
});

test('namesakes and relatives who share a phone get their own ids', () => {
  const rows = parseLines(
    'Ravi,9000000163,',
    'Ravi,9000000164,',
    'Mercy,9000000163,',
  );

  expect(new Set(rows.map(row => row.customerId)).size).toBe(3);
});

test('the same row gets another id in another facility', () => {
  const [first] = parseFile('Name\nRavi T.', 'first');
  const [second] = parseFile('Name\nRavi T.', 'second');

  expect(first.customerId).not.toBe(second.customerId);
});

test('the sample file imports without errors', () => {
  expect(parseFile(createSampleFile().text)).toMatchObject([
    {balanceMinor: 125_000},
    {balanceMinor: -50_000},
    {balanceMinor: 0, phone: null},
  ]);
});
