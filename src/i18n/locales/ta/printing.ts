import type {Locale} from '../../types';

export const printing: Locale['printing'] = {
  actions: {
    print: 'பிரிண்ட்',
    shareAsText: 'செய்தியாகப் பகிர்',
    testPrint: 'டெஸ்ட் பிரிண்ட்',
    makeDefault: 'முதன்மை ஆக்கு',
    addPrinter: 'பிரிண்டர் சேர்',
    chooseAnother: 'வேறு பிரிண்டர்',
  },
  kinds: {wifi: 'Wi-Fi', bluetooth: 'Bluetooth'},
  printers: {
    title: 'பிரிண்டர்கள்',
    subtitle: 'இந்த போனில்',
    emptyTitle: 'பிரிண்டர் இல்லை',
    emptyMessage:
      'சீட்டும் கணக்கும் பிரிண்ட் செய்ய Wi-Fi அல்லது Bluetooth ரசீது பிரிண்டரைச் சேர்க்கவும்.',
    default: 'முதன்மை',
    wifiSummary: 'Wi-Fi · {{address}} · {{widthMm}}\u00a0mm',
    bluetoothSummary: 'Bluetooth · {{widthMm}}\u00a0mm',
    madeDefault: 'இனி முதன்மை பிரிண்டர் {{name}}',
  },
  form: {
    editTitle: 'பிரிண்டரைத் திருத்து',
    connection: 'இணைப்பு',
    address: 'IP முகவரி',
    addressHint:
      'Feed-ஐ அழுத்தியபடி ஆன் செய்தால் பல பிரிண்டர்கள் முகவரியை பிரிண்ட் செய்யும்.',
    addressInvalid: 'புள்ளியுடன் நான்கு எண்களை எழுதவும். எ.கா: 192.168.1.50',
    port: 'போர்ட்',
    portHint: 'பெரும்பாலான பிரிண்டர்களில் 9100.',
    portInvalid: '1 முதல் 65535 வரை ஒரு போர்ட்டை எழுதவும்.',
    portConflict: 'IP முகவரியின் இறுதியில் வேறு போர்ட் உள்ளது. ஒன்றை மட்டும் வைக்கவும்.',
    deviceRequired: 'பட்டியலில் உங்கள் பிரிண்டரைத் தேர்வுசெய்யவும்.',
    name: 'பெயர்',
    namePlaceholder: 'எ.கா: ஆபீஸ்',
    defaultName: '{{kind}} பிரிண்டர்',
    paperWidth: 'பேப்பர் அகலம்',
    paperWidthChoice: '{{widthMm}} mm',
    paperWidthHint: '58 mm என்பது 2 இன்ச் ரோல்; 80 mm என்பது 3 இன்ச்.',
    save: 'சேமி',
    saveAndPrint: 'சேமித்து பிரிண்ட்',
    saved: 'பிரிண்டர் சேமிக்கப்பட்டது',
    remove: 'பிரிண்டரை நீக்கு',
    removeTitle: '{{name}} நீக்கவா?',
    removeMessage: 'இந்த போனிலிருந்து மட்டும் நீங்கும். பிறகு மீண்டும் சேர்க்கலாம்.',
    removed: 'பிரிண்டர் நீக்கப்பட்டது',
  },
  scan: {
    title: 'அருகிலுள்ள கருவிகள்',
    scanning: 'பிரிண்டரைத் தேடுகிறது…',
    scanAgain: 'மீண்டும் தேடு',
    emptyTitle: 'பிரிண்டர் கிடைக்கவில்லை',
    missingTitle: 'பட்டியலில் பிரிண்டர் இல்லையா?',
    missingPrinterHint:
      'பிரிண்டரை ஆன் செய்து அருகில் வைக்கவும். சில பழைய Bluetooth பிரிண்டர்கள் இங்கே தெரியாது; அவற்றை Wi-Fi வழி இணைக்கவும்.',
    useWifi: 'Wi-Fi வழி',
    denied: 'Bluetooth அனுமதி இல்லாததால் Wi-Fi பிரிண்டரை மட்டுமே சேர்க்க முடியும்.',
    problems: {
      poweredOff: 'போனில் Bluetooth-ஐ ஆன் செய்து மீண்டும் தேடவும்.',
      locationOff:
        'லொகேஷன் ஆன் ஆக இருந்தால்தான் இந்த போன் Bluetooth பிரிண்டரைக் கண்டறியும். ஆன் செய்து மீண்டும் தேடவும்.',
      scanFailed: 'தேட முடியவில்லை. சற்று நேரம் கழித்து மீண்டும் தேடவும்.',
    },
  },
  jobs: {
    printing: '{{name}}: பிரிண்ட் ஆகிறது…',
    printed: {
      lotSlip: 'சீட்டு பிரிண்டுக்குச் சென்றது: {{name}}',
      statement: 'கணக்கு பிரிண்டுக்குச் சென்றது: {{name}}',
      pickupReceipt: 'ரசீது பிரிண்டுக்குச் சென்றது: {{name}}',
      testPage: 'டெஸ்ட் பக்கம் சென்றது: {{name}}',
    },
    choosePrinter: 'எந்த பிரிண்டர்?',
    shareFailed: 'பகிர முடியவில்லை. மீண்டும் முயலவும்.',
  },
  failures: {
    unreachable: {
      title: 'பிரிண்டர் கிடைக்கவில்லை. மீண்டும் முயலவும் அல்லது மாற்றவும்.',
      wifi: '{{name}} ஆன் ஆகி, இந்த போனின் அதே Wi-Fi-இல் உள்ளதா எனப் பார்க்கவும்.',
      bluetooth:
        '{{name}} ஆன் ஆகி, அருகில், வேறு போனுடன் இணையாமல் உள்ளதா எனப் பார்க்கவும்.',
      localNetwork:
        'போன் செட்டிங்ஸில் Elakka-வுக்கு Local Network ஆன் ஆக இருக்க வேண்டும்.',
    },
    outOfPaper: {
      title: 'பிரிண்டரில் பேப்பர் இல்லை',
      message: '{{name}}: புதிய ரோலை வைத்து மூடிய பின் மீண்டும் முயலவும்.',
    },
    incompatibleDevice: {
      title: 'இதில் சீட்டு பிரிண்ட் ஆகாது',
      message:
        '{{name}} Elakka-வில் பயன்படுத்தக்கூடிய ரசீது பிரிண்டர் அல்ல. வேறொன்றைத் தேர்வுசெய்யவும்.',
    },
    bluetoothDenied: {
      title: 'Bluetooth அனுமதி இல்லை',
      message:
        '{{name}} பயன்படுத்த போன் செட்டிங்ஸில் அனுமதிக்கவும், அல்லது Wi-Fi பிரிண்டரைத் தேர்வுசெய்யவும்.',
    },
    bluetoothOff: {
      title: 'Bluetooth ஆஃப் ஆக உள்ளது',
      message: '{{name}} பயன்படுத்த போனில் Bluetooth-ஐ ஆன் செய்து மீண்டும் முயலவும்.',
    },
  },
  statementSheet: {
    title: 'கணக்கு பிரிண்ட்',
    entryCount: 'பதிவுகள்',
  },
  documents: {
    amountDue: 'இப்போது செலுத்த வேண்டியது',
    credit: 'இப்போது கூடுதல் வரவு',
    payByUpi: 'UPI மூலம் {{amount}} செலுத்தலாம்',
    issuedAt: 'வழங்கிய நேரம் {{time}}',
  },
  slip: {
    title: 'லாட் சீட்டு',
    alternateCode: 'மற்றொரு எண்: {{code}}',
    date: 'தேதி',
    stage: 'நிலை',
    bags: 'மூட்டை',
    grade: 'தரம்: {{note}}',
    rawWeight: 'பச்சை எடை',
    dryWeight: 'உலர் எடை',
    ratio: 'விகிதம்',
    yield: 'அவுட்டர்ன்',
    charge: 'உலர்த்தும் கூலி',
    reminder: 'ஏலக்காயை வாங்க வரும்போது இந்தச் சீட்டைக் காட்டவும்',
  },
  statement: {
    title: 'கணக்கு',
    openingBalance: 'முன் நிலுவை',
    runningBalance: 'நிலுவை {{balance}}',
    noEntries: 'இந்தத் தேதிகளில் பதிவு இல்லை',
    closingBalance: 'இறுதி நிலுவை',
  },
  entries: {
    kinds: {charge: 'கூலி', payment: 'வரவு', adjustment: 'சரிக்கட்டல்'},
    openingBalance: 'முன் நிலுவை',
    reversal: 'ரத்து: {{title}}',
    chargeBasis: '{{weight}} kg × {{rate}}',
    reversalCauses: {
      weight_corrected: 'எடை திருத்தம்',
      rate_corrected: 'ரேட் திருத்தம்',
      customer_changed: 'லாட் வேறு கஸ்டமருக்கு மாறியது',
      rolled_back: 'லாட் முந்தைய நிலைக்கு மாறியது',
      waived: 'கூலி தள்ளுபடி',
    },
  },
  receipt: {
    title: 'ஒப்படைப்பு ரசீது',
    rawWeight: 'பச்சை {{weight}} kg',
    ratio: 'விகிதம் {{ratio}}',
    totalDryWeight: 'ஒப்படைத்தது',
    paid: 'வரவு · {{method}}',
    awaitingApproval: 'உரிமையாளரின் ஒப்புதல் தேவை',
  },
  testPage: {
    title: 'டெஸ்ட் பக்கம்',
    ready: 'பிரிண்டர் தயார்',
    leftEdge: '|< இடது',
    rightEdge: 'வலது >|',
    widthHint:
      '“இடது”, “வலது” ஒரே வரியின் இரு ஓரங்களில் இல்லையெனில் பேப்பர் அகலத்தை மாற்றவும்.',
  },
};
