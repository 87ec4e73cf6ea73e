export const intake = {
  title: 'New lot',
  previousLot: 'Last saved: {{code}}',
  customer: 'Customer',
  usualRatio: 'usual ratio\u00a0{{ratio}}',
  rawWeight: 'Raw weight',
  expectedCharge: 'Charge when dried, at {{rate}}/kg',
  bags: 'Bags',
  gradeNote: 'Grade note',
  save: 'Save lot',
  picker: {
    title: 'Choose a customer',
    search: 'Search name or phone',
    newCustomer: 'New customer',
    noPhone: 'No phone',
    lastLot: 'Last lot',
    empty: 'Add your first customer.',
  },
  duplicate: {
    title: 'Is this the same lot?',
    message:
      '{{code}} was saved at {{time}} for the same customer, also with {{weight}}.',
  },
  saved: {
    title: 'Lot saved',
    instruction: 'Write this code on the bags',
    viewLot: 'View lot',
    nextLot: 'Next lot',
  },
} as const;
