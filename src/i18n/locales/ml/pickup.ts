import type {Locale} from '../../types';

export const pickup: Locale['pickup'] = {
  title: 'കൈമാറൽ',
  empty: 'കൈമാറാൻ തയ്യാറായ ലോട്ടുകളില്ല',
  handOver: 'കൈമാറാൻ',
  heldPayments: 'ഉടമ അംഗീകരിക്കാനുള്ള {{amount}} കൂടി കണക്കാക്കിയിട്ടുണ്ട്.',
  payment: 'പേയ്മെന്റ്',
  payInFull: 'മുഴുവൻ',
  remainingBalance: 'ഈ പേയ്മെന്റിന് ശേഷം:',
  paymentsNotAllowed: 'ഉടമയ്ക്ക് മാത്രമേ പേയ്മെന്റ് ചേർക്കാനാകൂ.',
  upi: {
    qrCode: 'UPI QR കോഡ്',
    title: 'UPI വഴി അടയ്ക്കാൻ സ്കാൻ ചെയ്യുക',
    fillPayment: 'UPI-യിൽ കിട്ടി',
    hint: 'പണം വന്നെന്ന് ഉറപ്പാക്കുക.',
  },
  saved: '{{weight}} കൈമാറി',
  receipt: {
    paid: 'അടച്ചത് · {{method}}',
    print: 'രസീത് പ്രിന്റ്',
    share: 'രസീത് അയയ്ക്കുക',
  },
};
