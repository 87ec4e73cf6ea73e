export const printing = {
  actions: {
    print: 'Print',
    shareAsText: 'Share as text',
    testPrint: 'Test print',
    makeDefault: 'Make default',
    addPrinter: 'Add printer',
    chooseAnother: 'Choose another',
  },
  kinds: {wifi: 'Wi-Fi', bluetooth: 'Bluetooth'},
  printers: {
    title: 'Printers',
    subtitle: 'On this phone',
    emptyTitle: 'No printer yet',
    emptyMessage:
      'Add a Wi-Fi or Bluetooth receipt printer to print slips and statements.',
    default: 'Default',
    wifiSummary: 'Wi-Fi · {{address}} · {{widthMm}}\u00a0mm',
    bluetoothSummary: 'Bluetooth · {{widthMm}}\u00a0mm',
    madeDefault: '{{name}} is now the default printer',
  },
  form: {
    editTitle: 'Edit printer',
    connection: 'Connection',
    address: 'IP address',
    addressHint:
      'Many printers print their address if you hold Feed while you switch them on.',
    addressInvalid: 'Enter four numbers with dots, like 192.168.1.50.',
    port: 'Port',
    portHint: 'Most printers use 9100.',
    portInvalid: 'Enter a port from 1 to 65535.',
    portConflict: 'The IP address ends with a different port. Keep only one.',
    deviceRequired: 'Choose your printer from the list.',
    name: 'Name',
    namePlaceholder: 'Such as Counter',
    defaultName: '{{kind}} printer',
    paperWidth: 'Paper width',
    paperWidthChoice: '{{widthMm}} mm',
    paperWidthHint: '58 mm is the 2-inch roll, and 80 mm the 3-inch roll.',
    save: 'Save printer',
    saveAndPrint: 'Save and print',
    saved: 'Printer saved',
    remove: 'Remove printer',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'It is removed from this phone only. You can add it again.',
    removed: 'Printer removed',
  },
  scan: {
    title: 'Nearby devices',
    scanning: 'Looking for printers…',
    scanAgain: 'Scan again',
    emptyTitle: 'No printer found',
    missingTitle: 'Printer not in the list?',
    missingPrinterHint:
      'Switch the printer on and keep it close. Some older Bluetooth printers never appear here; connect those by Wi-Fi.',
    useWifi: 'Use Wi-Fi',
    denied:
      'Bluetooth access is not allowed, so only Wi-Fi printers can be added.',
    problems: {
      poweredOff: 'Turn on Bluetooth on this phone, then scan again.',
      locationOff:
        'This phone finds Bluetooth printers only while Location is on. Turn it on, then scan again.',
      scanFailed: 'The search did not start. Wait a moment, then scan again.',
    },
  },
  jobs: {
    printing: 'Printing on {{name}}…',
    printed: {
      lotSlip: 'Slip sent to {{name}}',
      statement: 'Statement sent to {{name}}',
      pickupReceipt: 'Receipt sent to {{name}}',
      testPage: 'Test page sent to {{name}}',
    },
    choosePrinter: 'Choose a printer',
    shareFailed: 'It could not be shared. Try again.',
  },
  failures: {
    unreachable: {
      title: 'Printer not reachable – retry or choose another.',
      wifi: 'Check that {{name}} is switched on and on the same Wi-Fi as this phone.',
      bluetooth:
        'Check that {{name}} is switched on, close by, and not connected to another phone.',
      localNetwork:
        'In the phone’s settings, Local Network must be on for Elakka.',
    },
    outOfPaper: {
      title: 'The printer is out of paper',
      message: 'Put a new roll in {{name}} and close its cover, then retry.',
    },
    incompatibleDevice: {
      title: 'This device cannot print slips',
      message:
        '{{name}} is not a receipt printer that Elakka can use. Choose another.',
    },
    bluetoothDenied: {
      title: 'Bluetooth access is not allowed',
      message:
        'Allow it in the phone’s settings to use {{name}}, or choose a Wi-Fi printer.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn on Bluetooth on this phone to use {{name}}, then retry.',
    },
  },
  statementSheet: {
    title: 'Print statement',
    entryCount: 'Entries',
  },
  documents: {
    amountDue: 'Due now',
    credit: 'In credit now',
    payByUpi: 'Pay {{amount}} by UPI',
    issuedAt: 'Issued {{time}}',
  },
  slip: {
    title: 'Lot slip',
    alternateCode: 'Also marked {{code}}',
    date: 'Date',
    stage: 'Stage',
    bags: 'Bags',
    grade: 'Grade: {{note}}',
    rawWeight: 'Raw weight',
    dryWeight: 'Dry weight',
    ratio: 'Ratio',
    yield: 'Outturn',
    charge: 'Drying charge',
    reminder: 'Please show this slip at pickup',
  },
  statement: {
    title: 'Statement',
    openingBalance: 'Brought forward',
    runningBalance: 'Bal {{balance}}',
    noEntries: 'No entries on these dates',
    closingBalance: 'Closing balance',
  },
  entries: {
    kinds: {charge: 'Drying', payment: 'Payment', adjustment: 'Adjustment'},
    openingBalance: 'Opening balance',
    reversal: 'Reversed: {{title}}',
    chargeBasis: '{{weight}} kg × {{rate}}',
    reversalCauses: {
      weight_corrected: 'Weight corrected',
      rate_corrected: 'Rate corrected',
      customer_changed: 'Lot moved to another customer',
      rolled_back: 'Lot stepped back',
      waived: 'Charge waived',
    },
  },
  receipt: {
    title: 'Pickup receipt',
    rawWeight: 'From {{weight}} kg raw',
    ratio: 'Ratio {{ratio}}',
    totalDryWeight: 'Handed over',
    paid: 'Paid · {{method}}',
    awaitingApproval: 'Awaiting the owner’s approval',
  },
  testPage: {
    title: 'Test page',
    ready: 'Printer ready',
    leftEdge: '|< Left',
    rightEdge: 'Right >|',
    widthHint:
      'If Left and Right are not near the edges on one line, change the paper width.',
  },
} as const;
