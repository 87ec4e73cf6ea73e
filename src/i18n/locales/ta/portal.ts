import type {Locale} from '../../types';

export const portal: Locale['portal'] = {
  balance: {
    owes: 'நீங்கள் தர வேண்டியது',
    credit: 'கூடுதலாகச் செலுத்தியது',
    settled: 'பாக்கி இல்லை',
  },
  lots: {
    nextStage: 'அடுத்த நிலை: {{stage}}',
    emptyTitle: 'இதுவரை லாட் இல்லை',
    emptyMessage: '{{facility}}-இல் ஏலக்காய் கொடுத்ததும் அதன் விவரம் இங்கே தெரியும்.',
  },
  statement: {
    balance: {owes: 'பாக்கி', credit: 'கூடுதல் வரவு', settled: 'பாக்கி இல்லை'},
    share: 'கணக்கைப் பகிர்',
    emptyMessage: 'பழைய பதிவுகளைப் பார்க்கத் தேதியை மாற்றவும்.',
  },
};
