import type {Locale} from '../../types';

export const intake: Locale['intake'] = {
  title: 'പുതിയ ലോട്ട്',
  previousLot: 'മുൻ ലോട്ട്: {{code}}',
  customer: 'കസ്റ്റമർ',
  usualRatio: 'പതിവ് അനുപാതം\u00a0{{ratio}}',
  rawWeight: 'പച്ചത്തൂക്കം',
  expectedCharge: 'ഉണങ്ങുമ്പോൾ കൂലി, {{rate}}/kg',
  bags: 'ചാക്ക്',
  gradeNote: 'ഗ്രേഡ്',
  save: 'സേവ് ചെയ്യുക',
  picker: {
    title: 'ഏത് കസ്റ്റമർ?',
    search: 'പേരോ ഫോണോ തിരയുക',
    newCustomer: 'പുതിയ കസ്റ്റമർ',
    noPhone: 'ഫോൺ ഇല്ല',
    lastLot: 'മുൻ ലോട്ട്',
    empty: 'ആദ്യ കസ്റ്റമറെ ചേർക്കുക.',
  },
  duplicate: {
    title: 'ഇത് അതേ ലോട്ടാണോ?',
    message:
      'ഇതേ കസ്റ്റമർക്ക് ഇതേ തൂക്കത്തിൽ ({{weight}}) {{time}}-ന് {{code}} സേവ് ചെയ്തിട്ടുണ്ട്.',
  },
  saved: {
    title: 'ലോട്ട് സേവ് ചെയ്തു',
    instruction: 'ഈ കോഡ് ചാക്കിൽ എഴുതുക',
    viewLot: 'ലോട്ട് കാണുക',
    nextLot: 'അടുത്ത ലോട്ട്',
  },
};
