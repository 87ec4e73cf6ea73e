export const portal = {
  balance: {owes: 'You owe', credit: 'Your credit', settled: 'Nothing to pay'},
  lots: {
    nextStage: 'Next: {{stage}}',
    emptyTitle: 'No lots yet',
    emptyMessage:
      'When you bring cardamom to {{facility}}, you can follow it here.',
  },
  statement: {
    balance: {owes: 'Due', credit: 'Credit', settled: 'Settled'},
    share: 'Share statement',
    emptyMessage: 'Choose other dates to see earlier entries.',
  },
} as const;
