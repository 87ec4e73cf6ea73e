export const push = {
  channelName: 'Lot updates',
  title: 'Alerts',
  turnOn: 'Turn on alerts',
  invitation: {
    title: 'Know when your lot is ready',
    message:
      'Get an alert on this phone when your cardamom is dried and ready for pickup.',
  },
  statuses: {on: 'On', off: 'Off'},
  help: {
    on: 'Elakka shows an alert when one of your lots moves on. You can change this in the phone’s settings.',
    off: 'To get alerts about your lots, open the phone’s settings and allow notifications for Elakka.',
  },
} as const;
