import type {Locale} from '../../types';

export const printing: Locale['printing'] = {
  actions: {
    print: 'പ്രിന്റ്',
    shareAsText: 'മെസേജായി അയയ്ക്കുക',
    testPrint: 'ടെസ്റ്റ് പ്രിന്റ്',
    makeDefault: 'പ്രധാന പ്രിന്ററാക്കുക',
    addPrinter: 'പ്രിന്റർ ചേർക്കുക',
    chooseAnother: 'വേറെ പ്രിന്റർ',
  },
  kinds: {wifi: 'Wi-Fi', bluetooth: 'Bluetooth'},
  printers: {
    title: 'പ്രിന്ററുകൾ',
    subtitle: 'ഈ ഫോണിൽ',
    emptyTitle: 'പ്രിന്റർ ചേർത്തിട്ടില്ല',
    emptyMessage:
      'സ്ലിപ്പും കണക്കും പ്രിന്റ് ചെയ്യാൻ Wi-Fi അല്ലെങ്കിൽ Bluetooth രസീത് പ്രിന്റർ ചേർക്കുക.',
    default: 'പ്രധാനം',
    wifiSummary: 'Wi-Fi · {{address}} · {{widthMm}}\u00a0mm',
    bluetoothSummary: 'Bluetooth · {{widthMm}}\u00a0mm',
    madeDefault: 'ഇനി {{name}} ആണ് പ്രധാന പ്രിന്റർ',
  },
  form: {
    editTitle: 'പ്രിന്റർ തിരുത്തുക',
    connection: 'കണക്ഷൻ',
    address: 'IP വിലാസം',
    addressHint:
      'Feed അമർത്തിപ്പിടിച്ച് ഓണാക്കിയാൽ പല പ്രിന്ററുകളും വിലാസം പ്രിന്റ് ചെയ്യും.',
    addressInvalid: 'കുത്തിട്ട് നാല് സംഖ്യകൾ നൽകുക. ഉദാ: 192.168.1.50',
    port: 'പോർട്ട്',
    portHint: 'മിക്ക പ്രിന്ററിലും 9100 ആണ്.',
    portInvalid: '1 മുതൽ 65535 വരെയുള്ള പോർട്ട് നൽകുക.',
    portConflict: 'IP വിലാസത്തിന്റെ അവസാനം മറ്റൊരു പോർട്ടുണ്ട്. ഒന്ന് മാത്രം നൽകുക.',
    deviceRequired: 'ലിസ്റ്റിൽ നിന്ന് പ്രിന്റർ തിരഞ്ഞെടുക്കുക.',
    name: 'പേര്',
    namePlaceholder: 'ഉദാ: കൗണ്ടർ',
    defaultName: '{{kind}} പ്രിന്റർ',
    paperWidth: 'പേപ്പർ വീതി',
    paperWidthChoice: '{{widthMm}} mm',
    paperWidthHint: '58 mm എന്നാൽ 2 ഇഞ്ച് റോൾ; 80 mm എന്നാൽ 3 ഇഞ്ച്.',
    save: 'സേവ് ചെയ്യുക',
    saveAndPrint: 'സേവും പ്രിന്റും',
    saved: 'പ്രിന്റർ സേവ് ചെയ്തു',
    remove: 'പ്രിന്റർ നീക്കുക',
    removeTitle: '{{name}} നീക്കണോ?',
    removeMessage: 'ഈ ഫോണിൽ നിന്ന് മാത്രം നീക്കും. പിന്നീട് വീണ്ടും ചേർക്കാം.',
    removed: 'പ്രിന്റർ നീക്കി',
  },
  scan: {
    title: 'അടുത്തുള്ള ഉപകരണങ്ങൾ',
    scanning: 'പ്രിന്റർ തിരയുന്നു…',
    scanAgain: 'വീണ്ടും തിരയുക',
    emptyTitle: 'പ്രിന്റർ കണ്ടെത്തിയില്ല',
    missingTitle: 'പ്രിന്റർ ലിസ്റ്റിൽ ഇല്ലേ?',
    missingPrinterHint:
      'പ്രിന്റർ ഓണാക്കി അടുത്ത് വയ്ക്കുക. ചില പഴയ Bluetooth പ്രിന്ററുകൾ ഇവിടെ കാണില്ല; അവ Wi-Fi വഴി ചേർക്കുക.',
    useWifi: 'Wi-Fi വഴി',
    denied: 'Bluetooth അനുമതിയില്ലാത്തതിനാൽ Wi-Fi പ്രിന്ററുകളേ ചേർക്കാനാകൂ.',
    problems: {
      poweredOff: 'ഫോണിൽ Bluetooth ഓണാക്കി വീണ്ടും തിരയുക.',
      locationOff:
        'ലൊക്കേഷൻ ഓണാണെങ്കിലേ ഈ ഫോൺ Bluetooth പ്രിന്റർ കണ്ടെത്തൂ. അത് ഓണാക്കി വീണ്ടും തിരയുക.',
      scanFailed: 'തിരയാനായില്ല. അൽപം കഴിഞ്ഞ് വീണ്ടും തിരയുക.',
    },
  },
  jobs: {
    printing: '{{name}}: പ്രിന്റ് ചെയ്യുന്നു…',
    printed: {
      lotSlip: 'സ്ലിപ്പ് പ്രിന്റിന് അയച്ചു: {{name}}',
      statement: 'കണക്ക് പ്രിന്റിന് അയച്ചു: {{name}}',
      pickupReceipt: 'രസീത് പ്രിന്റിന് അയച്ചു: {{name}}',
      testPage: 'ടെസ്റ്റ് പേജ് അയച്ചു: {{name}}',
    },
    choosePrinter: 'ഏത് പ്രിന്റർ?',
    shareFailed: 'അയയ്ക്കാനായില്ല. വീണ്ടും ശ്രമിക്കുക.',
  },
  failures: {
    unreachable: {
      title: 'പ്രിന്റർ കിട്ടുന്നില്ല. വീണ്ടും ശ്രമിക്കുക, അല്ലെങ്കിൽ വേറെ എടുക്കുക.',
      wifi: '{{name}} ഓണാണെന്നും ഈ ഫോണിന്റെ അതേ Wi-Fi-യിലാണെന്നും ഉറപ്പാക്കുക.',
      bluetooth:
        '{{name}} ഓണാണെന്നും അടുത്തുണ്ടെന്നും മറ്റൊരു ഫോണുമായി കണക്റ്റ് ചെയ്തിട്ടില്ലെന്നും ഉറപ്പാക്കുക.',
      localNetwork: 'ഫോൺ സെറ്റിങ്സിൽ Elakka-യ്ക്ക് Local Network ഓണായിരിക്കണം.',
    },
    outOfPaper: {
      title: 'പ്രിന്ററിൽ പേപ്പർ തീർന്നു',
      message: '{{name}}: പുതിയ റോൾ ഇട്ട് മൂടി അടച്ച ശേഷം വീണ്ടും ശ്രമിക്കുക.',
    },
    incompatibleDevice: {
      title: 'ഇതിൽ സ്ലിപ്പ് പ്രിന്റ് ചെയ്യാനാവില്ല',
      message:
        '{{name}} Elakka-യിൽ ഉപയോഗിക്കാവുന്ന രസീത് പ്രിന്ററല്ല. മറ്റൊന്ന് തിരഞ്ഞെടുക്കുക.',
    },
    bluetoothDenied: {
      title: 'Bluetooth അനുമതിയില്ല',
      message:
        '{{name}} ഉപയോഗിക്കാൻ ഫോൺ സെറ്റിങ്സിൽ അനുമതി നൽകുക, അല്ലെങ്കിൽ Wi-Fi പ്രിന്റർ തിരഞ്ഞെടുക്കുക.',
    },
    bluetoothOff: {
      title: 'Bluetooth ഓഫാണ്',
      message: '{{name}} ഉപയോഗിക്കാൻ ഫോണിൽ Bluetooth ഓണാക്കി വീണ്ടും ശ്രമിക്കുക.',
    },
  },
  statementSheet: {
    title: 'കണക്ക് പ്രിന്റ്',
    entryCount: 'എൻട്രികൾ',
  },
  documents: {
    amountDue: 'ഇപ്പോൾ അടയ്ക്കാനുള്ളത്',
    credit: 'നിലവിൽ അധികം അടച്ചത്',
    payByUpi: 'UPI വഴി {{amount}} അടയ്ക്കാം',
    issuedAt: 'തയ്യാറാക്കിയത് {{time}}',
  },
  slip: {
    title: 'ലോട്ട് സ്ലിപ്പ്',
    alternateCode: 'മറ്റൊരു കോഡ്: {{code}}',
    date: 'തീയതി',
    stage: 'ഘട്ടം',
    bags: 'ചാക്ക്',
    grade: 'ഗ്രേഡ്: {{note}}',
    rawWeight: 'പച്ചത്തൂക്കം',
    dryWeight: 'ഉണക്കത്തൂക്കം',
    ratio: 'അനുപാതം',
    yield: 'ഔട്ടേൺ',
    charge: 'ഉണക്കുകൂലി',
    reminder: 'ഏലക്ക വാങ്ങാൻ വരുമ്പോൾ ഈ സ്ലിപ്പ് കാണിക്കുക',
  },
  statement: {
    title: 'കണക്ക്',
    openingBalance: 'മുൻബാക്കി',
    runningBalance: 'ബാക്കി {{balance}}',
    noEntries: 'ഈ തീയതികളിൽ എൻട്രികളില്ല',
    closingBalance: 'അവസാന ബാക്കി',
  },
  entries: {
    kinds: {charge: 'ഉണക്കുകൂലി', payment: 'പേയ്മെന്റ്', adjustment: 'അഡ്ജസ്റ്റ്മെന്റ്'},
    openingBalance: 'മുൻബാക്കി',
    reversal: 'അസാധു: {{title}}',
    chargeBasis: '{{weight}} kg × {{rate}}',
    reversalCauses: {
      weight_corrected: 'തൂക്കം തിരുത്തി',
      rate_corrected: 'നിരക്ക് തിരുത്തി',
      customer_changed: 'ലോട്ട് മറ്റൊരാളുടെ പേരിലാക്കി',
      rolled_back: 'ലോട്ട് മുൻ ഘട്ടത്തിലാക്കി',
      waived: 'കൂലി ഒഴിവാക്കി',
    },
  },
  receipt: {
    title: 'കൈമാറൽ രസീത്',
    rawWeight: 'പച്ച {{weight}} kg',
    ratio: 'അനുപാതം {{ratio}}',
    totalDryWeight: 'കൈമാറിയത്',
    paid: 'അടച്ചത് · {{method}}',
    awaitingApproval: 'ഉടമയുടെ അംഗീകാരം വേണം',
  },
  testPage: {
    title: 'ടെസ്റ്റ് പേജ്',
    ready: 'പ്രിന്റർ തയ്യാർ',
    leftEdge: '|< ഇടത്',
    rightEdge: 'വലത് >|',
    widthHint: '“ഇടത്”, “വലത്” എന്നിവ ഒരേ വരിയുടെ രണ്ടറ്റത്തല്ലെങ്കിൽ പേപ്പർ വീതി മാറ്റുക.',
  },
};
