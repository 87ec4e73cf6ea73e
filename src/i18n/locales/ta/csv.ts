import type {Locale} from '../../types';

export const csv: Locale['csv'] = {
  import: {
    title: 'கஸ்டமர் இம்போர்ட்',
    introTitle: 'கஸ்டமர்களை மொத்தமாகச் சேர்க்கலாம்',
    introMessage:
      'Excel அல்லது Google Sheets பட்டியலை CSV ஃபைலாகச் சேமிக்கவும். சேர்க்கும் முன் சரிபார்க்கலாம்.',
    columnsTitle: 'பத்தித் தலைப்புகள்',
    columnHints: {
      name: 'இந்தப் பத்தி மட்டும் கட்டாயம்',
      phone: 'போன் இல்லையெனில் காலியாக விடவும்',
      balance: 'கஸ்டமர் தர வேண்டிய பாக்கி. கூடுதல் வரவு என்றால் மைனஸ் இடவும்.',
      notes: 'உங்களுக்கும் ஊழியருக்கும் மட்டும் தெரியும்',
    },
    limits:
      '20,000 வரிகள் வரை. அதே ஃபைலை மீண்டும் இம்போர்ட் செய்தாலும் எதுவும் இரட்டிக்காது.',
    chooseFile: 'ஃபைலைத் திற',
    chooseAnotherFile: 'வேறு ஃபைல்',
    shareSample: 'மாதிரியைப் பகிர்',
    reading: 'ஃபைலைச் சரிபார்க்கிறது…',
    importing: 'கஸ்டமர்களைச் சேர்க்கிறது…',
    progressHint: 'முடியும் வரை Elakka-வைத் திறந்தே வைக்கவும்.',
    newCustomers: 'புதியவர்கள்',
    total: 'முன் நிலுவை',
    rowGroups: 'ஃபைலின் வரிகள்',
    groups: {
      newRows: 'புதியவை',
      invalidRows: 'பிழைகள்',
      existingRows: 'உள்ளவை',
    },
    groupHints: {
      invalidRows: 'இந்த வரிகள் சேராது. ஃபைலில் திருத்தி மீண்டும் இம்போர்ட் செய்யவும்.',
      existingRows:
        'இந்த கஸ்டமர்களின் விவரம் மாறாது. ஃபைலில் உள்ள இவர்களின் நிலுவை சேராது.',
    },
    missingColumns: {
      phone: 'Phone பத்தி இல்லாததால் இவர்களுக்குச் செய்தி போகாது.',
      balance:
        'Opening balance பத்தி இல்லாததால் எல்லோரின் முன் நிலுவையும் 0 ஆக இருக்கும்.',
    },
    ignoredColumns: 'சேர்க்காத பத்திகள்: {{headings}}',
    row: 'வரி {{rowNumber}}',
    noPhone: 'போன் இல்லை',
    submit_one: '{{formattedCount}} கஸ்டமரைச் சேர்',
    submit_other: '{{formattedCount}} பேரைச் சேர்',
    doneTitle_one: '{{formattedCount}} கஸ்டமர் சேர்க்கப்பட்டார்',
    doneTitle_other: '{{formattedCount}} கஸ்டமர்கள் சேர்க்கப்பட்டனர்',
    doneMessage: 'மொத்த முன் நிலுவை {{amount}}.',
    skipped_one:
      '{{formattedCount}} வரி சேரவில்லை. அதைத் திருத்தி மீண்டும் இம்போர்ட் செய்யவும்.',
    skipped_other:
      '{{formattedCount}} வரிகள் சேரவில்லை. அவற்றைத் திருத்தி மீண்டும் இம்போர்ட் செய்யவும்.',
    fileErrorTitle: 'இந்த ஃபைலை இம்போர்ட் செய்ய முடியாது',
  },
  fileErrors: {
    unreadable:
      'ஃபைலைத் திறக்க முடியவில்லை. “CSV UTF-8” ஆக இந்த போனில் சேமித்து மீண்டும் தேர்வுசெய்யவும்.',
    tooLarge:
      'ஃபைல் 10 MB-ஐ விடப் பெரியது. CSV தானா எனப் பார்க்கவும், அல்லது சிறிய ஃபைல்களாகப் பிரிக்கவும்.',
    notUtf8:
      'இது UTF-8 CSV ஃபைல் அல்ல. Excel-இல் Save As சென்று “CSV UTF-8” தேர்வுசெய்யவும். Google Sheets-இல் CSV ஆக டவுன்லோட் செய்யவும்.',
    empty: 'இதில் கஸ்டமர் யாரும் இல்லை.',
    nameColumnMissing:
      'Name பத்தி இல்லை. பட்டியலின் மேலே Name, Phone, Opening balance என்ற தலைப்புகளைச் சேர்க்கவும்.',
    columnAmbiguous:
      'இந்தப் பத்திகள் ஒன்றையே குறிக்கலாம்: {{value}}. ஒன்றை வைத்து, மற்றவற்றை நீக்கவும் அல்லது பெயர் மாற்றவும்.',
    quoteUnmatched:
      'வரி {{value}}-இல் மேற்கோள் குறி (") இடம் மாறியுள்ளது. அதை நீக்கி மீண்டும் சேமிக்கவும்.',
    tooManyRows: '20,000 வரிகளுக்கு மேல் உள்ளன. சிறிய ஃபைல்களாகப் பிரிக்கவும்.',
  },
  rowErrors: {
    extraCells:
      'தலைப்புகளை விட அதிக விவரங்கள் உள்ளன. கமா உள்ளவற்றை மேற்கோள் குறிக்குள் எழுதவும்.',
    nameMissing: 'பெயர் இல்லை.',
    nameTooLong: 'பெயர் 80 எழுத்துகளுக்கு மேல் உள்ளது.',
    nameCorrupted:
      'ஃபைலைச் சேமித்தபோது பெயரின் எழுத்துகள் அழிந்துவிட்டன. “CSV UTF-8” ஆகச் சேமிக்கவும்.',
    phoneInvalid: '“{{value}}” போன் எண் அல்ல. இலக்கங்களைச் சரிபார்க்கவும்.',
    phoneRounded:
      'ஸ்ப்ரெட்ஷீட் போன் எண்ணை {{value}} எனச் சுருக்கிவிட்டது. பத்தியை Text ஆக மாற்றி மீண்டும் எழுதவும்.',
    balanceInvalid: '“{{value}}” ஒரு தொகை அல்ல. 1250.50 என்பதுபோல் எழுதவும்.',
    balanceTooPrecise:
      'நிலுவை {{value}}-இல் புள்ளிக்குப் பின் 2 இலக்கங்களுக்கு மேல் உள்ளன.',
    balanceTooLarge: 'நிலுவை {{value}} மிகப் பெரியது.',
    notesTooLong: 'குறிப்பு 500 எழுத்துகளுக்கு மேல் உள்ளது.',
    duplicate:
      'வரி {{value}}-இலும் இதே பெயரும் போனும் உள்ளன. ஒரு வரியை நீக்கவும், அல்லது ஒரு பெயரை மாற்றவும்.',
  },
  export: {
    title: 'CSV எக்ஸ்போர்ட்',
    kinds: {lots: 'லாட்கள்', ledger: 'கணக்கு', balances: 'நிலுவைகள்'},
    descriptions: {
      lots: 'பெற்ற ஒவ்வொரு லாட்டும், எடை, கூலியுடன்',
      ledger: 'ஒவ்வொரு கூலி, வரவு, சரிக்கட்டல்',
      balances: 'ஒவ்வொருவரின் முன் நிலுவை, இறுதி நிலுவை',
    },
    preparing: 'ஃபைல் தயாராகிறது…',
    empty: 'இந்தத் தேதிகளில் எக்ஸ்போர்ட் செய்ய எதுவும் இல்லை.',
  },
  shareFailed: 'ஃபைலைப் பகிர முடியவில்லை. மீண்டும் முயலவும்.',
  columns: {
    lot: 'லாட்',
    date: 'தேதி',
    time: 'நேரம்',
    customer: 'கஸ்டமர்',
    phone: 'போன்',
    stage: 'நிலை',
    bagCount: 'மூட்டை',
    rawKg: 'பச்சை kg',
    dryKg: 'உலர் kg',
    ratio: 'விகிதம்',
    yieldPercent: 'அவுட்டர்ன் %',
    charge: 'கூலி',
    note: 'குறிப்பு',
    kind: 'வகை',
    amount: 'தொகை',
    method: 'முறை',
    description: 'விளக்கம்',
    detail: 'விவரம்',
    member: 'பதிந்தவர்',
    openingBalance: 'முன் நிலுவை',
    charges: 'கூலி',
    adjustments: 'சரிக்கட்டல்',
    payments: 'வரவு',
    closingBalance: 'இறுதி நிலுவை',
  },
  entryKinds: {
    charge: 'கூலி',
    payment: 'வரவு',
    adjustment: 'சரிக்கட்டல்',
    openingBalance: 'முன் நிலுவை',
  },
};
