import type {Locale} from '../../types';

export const pickup: Locale['pickup'] = {
  title: 'ஒப்படைப்பு',
  empty: 'ஒப்படைக்க எந்த லாட்டும் தயாராக இல்லை',
  handOver: 'ஒப்படைக்க',
  heldPayments:
    'உரிமையாளரின் ஒப்புதல் தேவைப்படும் {{amount}} வரவும் இதில் கணக்கிடப்பட்டது.',
  payment: 'வரவு',
  payInFull: 'முழுவதும்',
  remainingBalance: 'இந்த வரவுக்குப் பிறகு:',
  paymentsNotAllowed: 'உரிமையாளர் மட்டுமே வரவு வைக்க முடியும்.',
  upi: {
    qrCode: 'UPI QR குறியீடு',
    title: 'UPI-இல் செலுத்த ஸ்கேன் செய்யவும்',
    fillPayment: 'UPI-இல் வந்தது',
    hint: 'பணம் வந்ததா எனப் பார்க்கவும்.',
  },
  saved: '{{weight}} ஒப்படைக்கப்பட்டது',
  receipt: {
    paid: 'வரவு · {{method}}',
    print: 'ரசீது பிரிண்ட்',
    share: 'ரசீதைப் பகிர்',
  },
};
