import type {Locale} from '../../types';

export const reports: Locale['reports'] = {
  title: 'റിപ്പോർട്ട്',
  lotCount_one: '{{formattedCount}} ലോട്ട്',
  lotCount_other: '{{formattedCount}} ലോട്ട്',
  throughput: {
    received: 'ലഭിച്ച ലോട്ട്',
    pickedUp: 'കൈമാറിയത്',
    rawKg: 'പച്ച kg',
    dryKg: 'ഉണക്ക kg',
    averageRatio: 'ശരാശരി അനുപാതം',
    yieldPercent: 'ഔട്ടേൺ',
    inStore: 'നിലവിലെ ഉണക്ക സ്റ്റോക്ക്',
  },
  chart: {
    titles: {
      day: 'ഓരോ ദിവസത്തെയും ലോട്ട്',
      week: 'ഓരോ ആഴ്ചയിലെയും ലോട്ട്',
      month: 'ഓരോ മാസത്തെയും ലോട്ട്',
    },
    emptyTitle: 'ഈ കാലയളവിൽ ലോട്ട് ലഭിച്ചിട്ടില്ല',
    emptyMessage: 'പഴയവ കാണാൻ തീയതി മാറ്റുക.',
  },
  money: {
    charges: 'കൂലി',
    payments: 'പേയ്മെന്റ്',
    adjustments: 'അഡ്ജസ്റ്റ്മെന്റ്',
    outstanding: 'ആകെ കുടിശ്ശിക',
    balanceTitle: 'എല്ലാവരുടെയും ബാക്കി',
    opening: 'മുൻബാക്കി',
    closing: 'അവസാന ബാക്കി',
    owing: 'കിട്ടാനുള്ളത് · {{customerCount}}',
    credit: 'അധികം അടച്ചത് · {{customerCount}}',
  },
  topCustomers: 'പ്രധാന കസ്റ്റമർമാർ',
  paymentsByMethod: 'പേയ്മെന്റ് വന്ന രീതി',
  paymentsByMember: 'പേയ്മെന്റ് വാങ്ങിയവർ',
  unknownMember: 'പേരില്ലാത്ത അംഗം',
  footnote:
    'പച്ച kg ഈ കാലയളവിൽ ലഭിച്ച ലോട്ടുകളുടേതാണ്. ഉണക്ക kg, അനുപാതം, ഔട്ടേൺ എന്നിവ ഈ കാലയളവിൽ ഉണങ്ങിയവയുടേതും. റദ്ദാക്കിയ ലോട്ടുകളുടെ തൂക്കം കൂട്ടില്ല.',
};
