import type {Locale} from '../../types';

export const intake: Locale['intake'] = {
  title: 'புதிய லாட்',
  previousLot: 'கடைசி லாட்: {{code}}',
  customer: 'கஸ்டமர்',
  usualRatio: 'வழக்க விகிதம்\u00a0{{ratio}}',
  rawWeight: 'பச்சை எடை',
  expectedCharge: 'உலர்ந்ததும் கூலி, {{rate}}/kg',
  bags: 'மூட்டை',
  gradeNote: 'தரம்',
  save: 'சேமி',
  picker: {
    title: 'எந்த கஸ்டமர்?',
    search: 'பெயர் / போன் தேடு',
    newCustomer: 'புதிய கஸ்டமர்',
    noPhone: 'போன் இல்லை',
    lastLot: 'கடைசி லாட்',
    empty: 'முதல் கஸ்டமரைச் சேர்க்கவும்.',
  },
  duplicate: {
    title: 'இது அதே லாட்டா?',
    message:
      'இதே கஸ்டமருக்கு இதே எடையில் ({{weight}}) {{time}}-க்கு {{code}} சேமிக்கப்பட்டது.',
  },
  saved: {
    title: 'லாட் பதிவானது',
    instruction: 'இந்த எண்ணை மூட்டையில் எழுதவும்',
    viewLot: 'லாட்டைத் திற',
    nextLot: 'அடுத்த லாட்',
  },
};
