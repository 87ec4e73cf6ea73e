export const csv = {
  import: {
    title: 'Import customers',
    introTitle: 'Bring in your customer book',
    introMessage:
      'Save your list from Excel or Google Sheets as a CSV file. You can check it before anything is added.',
    columnsTitle: 'Column headings',
    columnHints: {
      name: 'The only column you must have',
      phone: 'Leave it empty if there is no phone',
      balance: 'What the customer owes. A minus sign means credit.',
      notes: 'Seen only by you and your staff',
    },
    limits: 'Up to 20,000 rows. Importing the same file again adds nothing.',
    chooseFile: 'Choose file',
    chooseAnotherFile: 'Choose another file',
    shareSample: 'Share a sample file',
    reading: 'Checking the file…',
    importing: 'Adding customers…',
    progressHint: 'Keep Elakka open until this finishes.',
    newCustomers: 'New customers',
    total: 'Opening balances',
    rowGroups: 'Rows of the file',
    groups: {
      newRows: 'New',
      invalidRows: 'To fix',
      existingRows: 'Already added',
    },
    groupHints: {
      invalidRows:
        'These rows are left out. Fix them in the file and import it again.',
      existingRows:
        'These customers stay as they are. Their balances in this file are not added.',
    },
    missingColumns: {
      phone: 'No Phone column was found, so these customers get no messages.',
      balance:
        'No Opening balance column was found, so every balance starts at 0.',
    },
    ignoredColumns: 'Columns left out: {{headings}}',
    row: 'Row {{rowNumber}}',
    noPhone: 'No phone',
    submit_one: 'Import {{formattedCount}} customer',
    submit_other: 'Import {{formattedCount}} customers',
    doneTitle_one: '{{formattedCount}} customer added',
    doneTitle_other: '{{formattedCount}} customers added',
    doneMessage: 'Opening balances come to {{amount}}.',
    skipped_one:
      '{{formattedCount}} row was left out. Fix it and import the file again.',
    skipped_other:
      '{{formattedCount}} rows were left out. Fix them and import the file again.',
    fileErrorTitle: 'This file can’t be imported',
  },
  fileErrors: {
    unreadable:
      'The file could not be opened. Save it to this phone as “CSV UTF-8” and choose it again.',
    tooLarge:
      'The file is larger than 10 MB. Check that it is a CSV file, or split it.',
    notUtf8:
      'It is not a UTF-8 CSV file. In Excel, use Save As and choose “CSV UTF-8”. In Google Sheets, download it as CSV.',
    empty: 'There are no customers in it.',
    nameColumnMissing:
      'No Name column was found. Put the headings Name, Phone and Opening balance above your list.',
    columnAmbiguous:
      'These columns could mean the same thing: {{value}}. Keep one, and remove or rename the rest.',
    quoteUnmatched:
      'Row {{value}} has a quotation mark (") out of place. Remove it and save the file again.',
    tooManyRows: 'It has more than 20,000 rows. Split it into smaller files.',
  },
  rowErrors: {
    extraCells:
      'It has more values than there are headings. Put quotation marks around a value with a comma.',
    nameMissing: 'The name is missing.',
    nameTooLong: 'The name is longer than 80 characters.',
    nameCorrupted:
      'The name’s letters were lost when the file was saved. Save it as “CSV UTF-8”.',
    phoneInvalid: '“{{value}}” is not a phone number. Check the digits.',
    phoneRounded:
      'The spreadsheet shortened the phone number to {{value}}. Format the column as text and type it again.',
    balanceInvalid: '“{{value}}” is not an amount. Write it like 1250.50.',
    balanceTooPrecise:
      'The balance {{value}} has more than 2 digits after the point.',
    balanceTooLarge: 'The balance {{value}} is too large.',
    notesTooLong: 'The notes are longer than 500 characters.',
    duplicate:
      'Row {{value}} has the same name and phone. Keep one row, or change a name.',
  },
  export: {
    title: 'Export as CSV',
    kinds: {lots: 'Lots', ledger: 'Ledger', balances: 'Balances'},
    descriptions: {
      lots: 'Each lot received, with weights and charge',
      ledger: 'Each charge, payment and adjustment',
      balances: 'Each customer’s opening and closing balance',
    },
    preparing: 'Preparing the file…',
    empty: 'There is nothing to export for these dates.',
  },
  shareFailed: 'The file could not be shared. Try again.',
  columns: {
    lot: 'Lot',
    date: 'Date',
    time: 'Time',
    customer: 'Customer',
    phone: 'Phone',
    stage: 'Stage',
    bagCount: 'Bags',
    rawKg: 'Raw kg',
    dryKg: 'Dry kg',
    ratio: 'Ratio',
    yieldPercent: 'Outturn %',
    charge: 'Charge',
    note: 'Note',
    kind: 'Type',
    amount: 'Amount',
    method: 'Method',
    description: 'Description',
    detail: 'Detail',
    member: 'Recorded by',
    openingBalance: 'Opening balance',
    charges: 'Charges',
    adjustments: 'Adjustments',
    payments: 'Payments',
    closingBalance: 'Closing balance',
  },
  entryKinds: {
    charge: 'Charge',
    payment: 'Payment',
    adjustment: 'Adjustment',
    openingBalance: 'Opening balance',
  },
} as const;
