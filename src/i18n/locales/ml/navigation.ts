import type {Locale} from '../../types';

export const navigation: Locale['navigation'] = {
  menu: 'മെനു',
  accountHint: 'ഭാഷ, തീം, ലോഗൗട്ട്',
  routes: {
    Lots: 'ലോട്ടുകൾ',
    Customers: 'കസ്റ്റമർമാർ',
    Reports: 'റിപ്പോർട്ട്',
    Printers: 'പ്രിന്ററുകൾ',
    FacilitySettings: 'സെറ്റിങ്സ്',
    Staff: 'സ്റ്റാഫ്',
    MyLots: 'എന്റെ ലോട്ടുകൾ',
    MyStatement: 'എന്റെ കണക്ക്',
  },
};
