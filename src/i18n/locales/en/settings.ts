export const settings = {
  title: 'Settings',
  saved: 'Setting saved',
  groups: {
    facility: 'Facility',
    money: 'Charges and payments',
    channels: 'Tell customers by',
    templates: 'Messages',
    device: 'This phone',
  },
  printedHint: 'Printed on slips and statements.',
  name: {title: 'Facility name', label: 'Name'},
  place: {title: 'Place', label: 'Town or village'},
  timeZone: {
    title: 'Time zone',
    hint: 'It decides when a day starts in reports and statements.',
    search: 'Search by city',
  },
  rate: {
    title: 'Drying rate',
    label: 'Rate for raw weight',
    value: '{{rate}} per kg of raw weight',
    hint: 'For lots dried from now on. Earlier charges and special rates stay as they are.',
  },
  currency: {
    title: 'Currency',
    label: '3-letter code',
    hint: 'It can’t change after the first charge or payment.',
    locked: '{{currency}} · fixed since the first charge or payment',
  },
  upiId: {
    title: 'UPI ID',
    label: 'Your UPI ID',
    unset: 'Add one to show a payment QR code',
    needsRupees: '{{upiId}} · used only with INR',
    placeholder: 'name@bank',
    hint: 'Customers pay this ID by QR code at pickup and from statements. Leave it empty for no QR code.',
  },
  staffPayments: {
    title: 'Staff can take payments',
    on: 'Reports show who took each payment',
    off: 'Only owners record payments',
  },
  channels: {
    descriptions: {
      sms: 'Reaches any phone',
      whatsapp: 'For customers who agreed to it',
      push: 'For customers who use Elakka',
    },
    unavailable: 'Not set up. Ask whoever runs your server.',
    noneUsable: 'Customers get no messages until one of these is on.',
    footnote:
      'Each customer’s own choice comes first. If it is off, Elakka tries app alert, then WhatsApp, then SMS.',
  },
  template: {
    title: '{{stage}} message',
    default: 'Standard text',
    field: 'Message text',
    defaultHint: 'The standard text goes out in each customer’s language.',
    customHint:
      'Your own text goes to every customer in the language you type.',
    insertVariable: 'Add {{variable}}',
    variables: {
      name: 'Name',
      code: 'Lot code',
      stage: 'Stage',
      rawKg: 'Raw kg',
      dryKg: 'Dry kg',
    },
    unknownVariables:
      'Elakka can’t fill in {{variables}}. Use one of the details below.',
    preview: 'Preview',
    previewName: 'Ravi T.',
    reset: 'Reset text',
    save: 'Save message',
    saved: 'Message saved',
    whatsAppTitle: 'WhatsApp keeps its own wording',
    whatsAppNote:
      'It sends only templates that WhatsApp has approved. This text is used for SMS and app alerts.',
    smsTitle: 'SMS in India needs DLT approval',
    smsNote:
      'Operators block a business SMS that differs from its DLT-registered template. Register new wording before you save it.',
  },
} as const;
