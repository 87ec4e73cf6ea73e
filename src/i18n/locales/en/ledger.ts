export const ledger = {
  fields: {
    amount: 'Amount',
    method: 'Method',
    date: 'Date',
    note: 'Note',
    reason: 'Reason',
    visibilityHint: 'The customer sees this on their statement.',
  },
  preview: {current: 'Balance now', next: 'New balance'},
  payment: {
    title: 'Record payment',
    fullAmount: 'Full amount · {{amount}}',
    heldAmount:
      '{{amount}} has already been paid and is awaiting the owner’s approval.',
    excessTitle: 'Is {{amount}} right?',
    excessMessage:
      'The customer owes only {{due}}. The rest is kept as credit.',
    needsApproval:
      'The owner has switched off payments by staff. This one will wait for their approval.',
    save: 'Save payment',
    saved: 'Payment of {{amount}} saved',
  },
  adjustment: {
    title: 'Add adjustment',
    direction: 'What the customer owes',
    reduce: 'Reduce',
    add: 'Add',
    reasonPlaceholders: {
      reduce: 'Such as a discount',
      add: 'Such as transport',
    },
    save: 'Save adjustment',
    saved: 'Adjustment of {{amount}} saved',
  },
  includeEarlierEntries: 'Include earlier entries',
  row: {
    balance: 'Balance {{amount}}',
    credit: 'Credit {{amount}}',
    reversed: 'Later reversed',
  },
  entry: {
    chargeBasis: 'Raw weight × rate',
    member: 'Recorded by',
    openLot: 'Open lot',
    balanceAfter: 'Balance after this',
    creditAfter: 'Credit after this',
    reversed: 'This entry was reversed later, so it no longer counts.',
    reversalCauses: {
      weight_corrected:
        'The lot’s raw weight was corrected. This takes back the old charge, and the lot is charged again at the right weight.',
      rate_corrected:
        'The lot’s rate was corrected. This takes back the old charge, and the lot is charged again at the right rate.',
      customer_changed:
        'The lot belongs to another customer, so this takes back its charge.',
      rolled_back:
        'The lot was marked as Dried too early, so this takes back its charge until it is dried.',
      waived: 'The lot was cancelled, and its charge does not have to be paid.',
      voided:
        'An earlier entry of the same amount was a mistake. This cancels it.',
    },
  },
  voiding: {
    action: 'Void entry',
    title: 'Void this entry of {{amount}}?',
    message:
      'It stays in the ledger, and a new line cancels it. This can’t be undone.',
    reasonPlaceholder: 'Such as wrong amount',
    done: 'Entry voided',
  },
  held: {
    listTitle: 'Payments taken by staff',
    pendingNotice_one: '{{count}} payment is awaiting approval',
    pendingNotice_other: '{{count}} payments are awaiting approval',
    pending: 'Awaiting approval',
    dismissed: 'Dismissed',
    ownerHint:
      'Taken after you switched off payments by staff. It counts once you accept it.',
    staffHint: 'It counts once the owner accepts it.',
    dismissedHint:
      'The owner dismissed this payment from {{name}}, so it does not count. Ask the owner what to do with the money.',
    accept: 'Accept',
    dismiss: 'Dismiss',
    acknowledge: 'Got it',
    dismissTitle: 'Dismiss this payment of {{amount}}?',
    dismissMessage:
      'It will not reduce what {{name}} owes. This can’t be undone.',
    dismissConfirm: 'Dismiss payment',
    reviewed: {accepted: 'Payment accepted', dismissed: 'Payment dismissed'},
    dismissedTitle: 'Dismissed payments',
    dismissedFootnote: 'These do not count in the balance.',
  },
} as const;
