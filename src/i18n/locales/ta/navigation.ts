import type {Locale} from '../../types';

export const navigation: Locale['navigation'] = {
  menu: 'மெனு',
  accountHint: 'மொழி, தீம், வெளியேறு',
  routes: {
    Lots: 'லாட்கள்',
    Customers: 'கஸ்டமர்கள்',
    Reports: 'அறிக்கை',
    Printers: 'பிரிண்டர்கள்',
    FacilitySettings: 'செட்டிங்ஸ்',
    Staff: 'ஊழியர்கள்',
    MyLots: 'என் லாட்கள்',
    MyStatement: 'என் கணக்கு',
  },
};
