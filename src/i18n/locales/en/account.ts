export const account = {
  title: 'Account',
  language: 'Language',
  theme: 'Theme',
  themes: {system: 'Same as phone', light: 'Light', dark: 'Dark'},
  version: 'Elakka {{version}}',
  camera: {
    title: 'Camera access',
    statuses: {
      granted: 'Allowed',
      denied: 'Not allowed',
      undetermined: 'Not asked yet',
    },
    help: {
      granted:
        'Elakka can use the camera for lot photos. You can change this in the phone’s settings.',
      denied:
        'To take lot photos, open the phone’s settings, find Camera under Elakka’s permissions and allow it. Until then, you can choose photos from the gallery.',
      undetermined:
        'Elakka uses the camera only when you add a photo to a lot.',
    },
    allow: 'Allow camera',
  },
  switchFacility: {
    title: 'Switch facility',
    onlyOne:
      'Your number belongs to one facility. If another one adds it, that facility appears here.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of {{facilityName}}?',
    message:
      'The records are removed from this phone and stay safe on the server. You will need an SMS code to sign in again.',
  },
  unsynced: {
    title_one: '{{count}} change has not synced',
    title_other: '{{count}} changes have not synced',
    message:
      'This work is only on this phone. Let it sync before you sign out or switch facility.',
    review: 'See changes',
  },
} as const;
