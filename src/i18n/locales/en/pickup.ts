export const pickup = {
  title: 'Pickup',
  empty: 'No lots are ready for pickup',
  handOver: 'To hand over',
  heldPayments: 'This counts {{amount}} that awaits the owner’s approval.',
  payment: 'Payment',
  payInFull: 'Full amount',
  remainingBalance: 'After this payment:',
  paymentsNotAllowed: 'Only the owner can record a payment.',
  upi: {
    qrCode: 'UPI QR code',
    title: 'Scan to pay by UPI',
    fillPayment: 'Paid by UPI',
    hint: 'Check that the money has arrived.',
  },
  saved: '{{weight}} handed over',
  receipt: {
    paid: 'Paid · {{method}}',
    print: 'Print receipt',
    share: 'Share receipt',
  },
} as const;
