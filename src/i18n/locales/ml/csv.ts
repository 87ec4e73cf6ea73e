import type {Locale} from '../../types';

export const csv: Locale['csv'] = {
  import: {
    title: 'കസ്റ്റമർ ഇംപോർട്ട്',
    introTitle: 'കസ്റ്റമർ ലിസ്റ്റ് ഒന്നിച്ച് ചേർക്കാം',
    introMessage:
      'Excel-ലെയോ Google Sheets-ലെയോ ലിസ്റ്റ് CSV ഫയലായി സേവ് ചെയ്യുക. ചേർക്കും മുമ്പ് പരിശോധിക്കാം.',
    columnsTitle: 'കോളം തലക്കെട്ടുകൾ',
    columnHints: {
      name: 'ഈ കോളം മാത്രം നിർബന്ധം',
      phone: 'ഫോൺ ഇല്ലെങ്കിൽ ഒഴിച്ചിടുക',
      balance: 'കസ്റ്റമറുടെ കുടിശ്ശിക. അധികം അടച്ചതാണെങ്കിൽ മൈനസ് ഇടുക.',
      notes: 'നിങ്ങളും സ്റ്റാഫും മാത്രം കാണും',
    },
    limits: '20,000 വരികൾ വരെ. അതേ ഫയൽ വീണ്ടും ഇംപോർട്ട് ചെയ്താലും ഒന്നും ഇരട്ടിക്കില്ല.',
    chooseFile: 'ഫയൽ എടുക്കുക',
    chooseAnotherFile: 'മറ്റൊരു ഫയൽ',
    shareSample: 'മാതൃക അയയ്ക്കുക',
    reading: 'ഫയൽ പരിശോധിക്കുന്നു…',
    importing: 'കസ്റ്റമർമാരെ ചേർക്കുന്നു…',
    progressHint: 'തീരുന്നതുവരെ Elakka തുറന്നുവയ്ക്കുക.',
    newCustomers: 'പുതിയവർ',
    total: 'ആകെ മുൻബാക്കി',
    rowGroups: 'ഫയലിലെ വരികൾ',
    groups: {
      newRows: 'പുതിയത്',
      invalidRows: 'തെറ്റുള്ളത്',
      existingRows: 'നിലവിലുള്ളത്',
    },
    groupHints: {
      invalidRows: 'ഈ വരികൾ ചേർക്കില്ല. ഫയലിൽ തിരുത്തി വീണ്ടും ഇംപോർട്ട് ചെയ്യുക.',
      existingRows: 'ഈ കസ്റ്റമർമാർക്ക് മാറ്റമില്ല. ഫയലിലുള്ള ഇവരുടെ ബാക്കി ചേർക്കില്ല.',
    },
    missingColumns: {
      phone: 'Phone കോളം ഇല്ലാത്തതിനാൽ ഇവർക്ക് മെസേജ് കിട്ടില്ല.',
      balance:
        'Opening balance കോളം ഇല്ലാത്തതിനാൽ എല്ലാവരുടെയും മുൻബാക്കി 0 ആയിരിക്കും.',
    },
    ignoredColumns: 'ഒഴിവാക്കിയ കോളങ്ങൾ: {{headings}}',
    row: 'വരി {{rowNumber}}',
    noPhone: 'ഫോൺ ഇല്ല',
    submit_one: '{{formattedCount}} കസ്റ്റമറെ ചേർക്കുക',
    submit_other: '{{formattedCount}} പേരെ ചേർക്കുക',
    doneTitle_one: '{{formattedCount}} കസ്റ്റമറെ ചേർത്തു',
    doneTitle_other: '{{formattedCount}} കസ്റ്റമർമാരെ ചേർത്തു',
    doneMessage: 'ആകെ മുൻബാക്കി {{amount}}.',
    skipped_one:
      '{{formattedCount}} വരി ഒഴിവാക്കി. അത് തിരുത്തി വീണ്ടും ഇംപോർട്ട് ചെയ്യുക.',
    skipped_other:
      '{{formattedCount}} വരികൾ ഒഴിവാക്കി. അവ തിരുത്തി വീണ്ടും ഇംപോർട്ട് ചെയ്യുക.',
    fileErrorTitle: 'ഈ ഫയൽ ഇംപോർട്ട് ചെയ്യാനാവില്ല',
  },
  fileErrors: {
    unreadable:
      'ഫയൽ തുറക്കാനായില്ല. “CSV UTF-8” ആയി ഈ ഫോണിൽ സേവ് ചെയ്ത് വീണ്ടും തിരഞ്ഞെടുക്കുക.',
    tooLarge:
      'ഫയൽ 10 MB-യിലും വലുതാണ്. CSV തന്നെയാണോ എന്ന് നോക്കുക, അല്ലെങ്കിൽ ചെറിയ ഫയലുകളാക്കുക.',
    notUtf8:
      'ഇത് UTF-8 CSV ഫയലല്ല. Excel-ൽ Save As എടുത്ത് “CSV UTF-8” തിരഞ്ഞെടുക്കുക. Google Sheets-ൽ CSV ആയി ഡൗൺലോഡ് ചെയ്യുക.',
    empty: 'ഇതിൽ കസ്റ്റമർമാർ ആരുമില്ല.',
    nameColumnMissing:
      'Name കോളം കണ്ടില്ല. ലിസ്റ്റിന് മുകളിൽ Name, Phone, Opening balance എന്നീ തലക്കെട്ടുകൾ ചേർക്കുക.',
    columnAmbiguous:
      'ഈ കോളങ്ങൾ ഒന്നുതന്നെയാകാം: {{value}}. ഒന്ന് നിലനിർത്തി മറ്റുള്ളവ നീക്കുകയോ പേര് മാറ്റുകയോ ചെയ്യുക.',
    quoteUnmatched:
      'വരി {{value}}-ൽ ഉദ്ധരണി ചിഹ്നം (") സ്ഥാനം തെറ്റിയാണ്. അത് നീക്കി വീണ്ടും സേവ് ചെയ്യുക.',
    tooManyRows: '20,000-ൽ കൂടുതൽ വരികളുണ്ട്. ചെറിയ ഫയലുകളാക്കുക.',
  },
  rowErrors: {
    extraCells:
      'തലക്കെട്ടുകളേക്കാൾ കൂടുതൽ വിവരങ്ങളുണ്ട്. കോമയുള്ളവ ഉദ്ധരണി ചിഹ്നത്തിനുള്ളിൽ എഴുതുക.',
    nameMissing: 'പേരില്ല.',
    nameTooLong: 'പേരിൽ 80-ൽ കൂടുതൽ അക്ഷരങ്ങളുണ്ട്.',
    nameCorrupted:
      'ഫയൽ സേവ് ചെയ്തപ്പോൾ പേരിലെ അക്ഷരങ്ങൾ നഷ്ടമായി. “CSV UTF-8” ആയി സേവ് ചെയ്യുക.',
    phoneInvalid: '“{{value}}” ഫോൺ നമ്പറല്ല. അക്കങ്ങൾ പരിശോധിക്കുക.',
    phoneRounded:
      'സ്പ്രെഡ്ഷീറ്റ് ഫോൺ നമ്പർ {{value}} എന്ന് ചുരുക്കി. കോളം Text ഫോർമാറ്റിലാക്കി വീണ്ടും എഴുതുക.',
    balanceInvalid: '“{{value}}” ഒരു തുകയല്ല. 1250.50 എന്നതുപോലെ എഴുതുക.',
    balanceTooPrecise: 'ബാക്കി {{value}}-ൽ ദശാംശത്തിന് ശേഷം 2-ൽ കൂടുതൽ അക്കങ്ങളുണ്ട്.',
    balanceTooLarge: 'ബാക്കി {{value}} വളരെ വലുതാണ്.',
    notesTooLong: 'കുറിപ്പിൽ 500-ൽ കൂടുതൽ അക്ഷരങ്ങളുണ്ട്.',
    duplicate:
      'വരി {{value}}-ലും ഇതേ പേരും ഫോണുമാണ്. ഒരു വരി നീക്കുക, അല്ലെങ്കിൽ ഒരു പേര് മാറ്റുക.',
  },
  export: {
    title: 'CSV എക്സ്പോർട്ട്',
    kinds: {lots: 'ലോട്ടുകൾ', ledger: 'കണക്ക്', balances: 'ബാക്കിത്തുകകൾ'},
    descriptions: {
      lots: 'ലഭിച്ച ഓരോ ലോട്ടും, തൂക്കവും കൂലിയും',
      ledger: 'ഓരോ കൂലിയും പേയ്മെന്റും അഡ്ജസ്റ്റ്മെന്റും',
      balances: 'ഓരോരുത്തരുടെയും മുൻബാക്കിയും അവസാന ബാക്കിയും',
    },
    preparing: 'ഫയൽ തയ്യാറാക്കുന്നു…',
    empty: 'ഈ തീയതികളിൽ എക്സ്പോർട്ട് ചെയ്യാൻ ഒന്നുമില്ല.',
  },
  shareFailed: 'ഫയൽ അയയ്ക്കാനായില്ല. വീണ്ടും ശ്രമിക്കുക.',
  columns: {
    lot: 'ലോട്ട്',
    date: 'തീയതി',
    time: 'സമയം',
    customer: 'കസ്റ്റമർ',
    phone: 'ഫോൺ',
    stage: 'ഘട്ടം',
    bagCount: 'ചാക്ക്',
    rawKg: 'പച്ച kg',
    dryKg: 'ഉണക്ക kg',
    ratio: 'അനുപാതം',
    yieldPercent: 'ഔട്ടേൺ %',
    charge: 'കൂലി',
    note: 'കുറിപ്പ്',
    kind: 'ഇനം',
    amount: 'തുക',
    method: 'രീതി',
    description: 'വിവരണം',
    detail: 'വിശദാംശം',
    member: 'ചേർത്തയാൾ',
    openingBalance: 'മുൻബാക്കി',
    charges: 'കൂലി',
    adjustments: 'അഡ്ജസ്റ്റ്മെന്റ്',
    payments: 'പേയ്മെന്റ്',
    closingBalance: 'അവസാന ബാക്കി',
  },
  entryKinds: {
    charge: 'കൂലി',
    payment: 'പേയ്മെന്റ്',
    adjustment: 'അഡ്ജസ്റ്റ്മെന്റ്',
    openingBalance: 'മുൻബാക്കി',
  },
};
