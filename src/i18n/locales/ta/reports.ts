import type {Locale} from '../../types';

export const reports: Locale['reports'] = {
  title: 'அறிக்கை',
  lotCount_one: '{{formattedCount}} லாட்',
  lotCount_other: '{{formattedCount}} லாட்',
  throughput: {
    received: 'பெற்ற லாட்',
    pickedUp: 'ஒப்படைத்தது',
    rawKg: 'பச்சை kg',
    dryKg: 'உலர் kg',
    averageRatio: 'சராசரி விகிதம்',
    yieldPercent: 'அவுட்டர்ன்',
    inStore: 'இப்போது உலர் இருப்பு',
  },
  chart: {
    titles: {
      day: 'நாள்வாரி லாட்கள்',
      week: 'வாராந்திர லாட்கள்',
      month: 'மாதவாரி லாட்கள்',
    },
    emptyTitle: 'இந்தக் காலத்தில் லாட் வரவில்லை',
    emptyMessage: 'பழையவற்றைப் பார்க்கத் தேதியை மாற்றவும்.',
  },
  money: {
    charges: 'கூலி',
    payments: 'வரவு',
    adjustments: 'சரிக்கட்டல்',
    outstanding: 'மொத்த பாக்கி',
    balanceTitle: 'எல்லோரின் நிலுவை',
    opening: 'முன் நிலுவை',
    closing: 'இறுதி நிலுவை',
    owing: 'வசூலிக்க · {{customerCount}}',
    credit: 'கூடுதல் வரவு · {{customerCount}}',
  },
  topCustomers: 'முக்கிய கஸ்டமர்கள்',
  paymentsByMethod: 'வரவு வந்த முறை',
  paymentsByMember: 'வரவு பெற்றவர்கள்',
  unknownMember: 'பெயரில்லாத உறுப்பினர்',
  footnote:
    'பச்சை kg இந்தக் காலத்தில் பெற்ற லாட்களுடையது. உலர் kg, விகிதம், அவுட்டர்ன் ஆகியவை இதில் உலர்ந்த லாட்களுடையவை. ரத்தான லாட்களின் எடை சேராது.',
};
