export const navigation = {
  menu: 'Menu',
  accountHint: 'Language, theme, sign out',
  routes: {
    Lots: 'Lots',
    Customers: 'Customers',
    Reports: 'Reports',
    Printers: 'Printers',
    FacilitySettings: 'Settings',
    Staff: 'Staff',
    MyLots: 'My Lots',
    MyStatement: 'My Statement',
  },
} as const;
