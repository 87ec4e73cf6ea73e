export const staff = {
  title: 'Staff',
  invite: 'Invite staff',
  groups: {active: 'Active', pending: 'Invited'},
  self: '{{name}} (you)',
  lastSync: 'Last synced: {{time}}',
  neverSynced: 'Has not synced yet',
  notSignedIn: 'Has not signed in yet',
  pendingFootnote:
    'They join as soon as they sign in to Elakka with this number.',
  emptyTitle: 'Share the work',
  emptyMessage:
    'Invite staff to take in lots, log weights and print slips from their own phones.',
  offlineTitle: 'You’re offline',
  offlineMessage: 'Connect to the internet to see and manage your staff.',
  offlineBanner: 'Offline · connect to manage staff',
  form: {
    editTitle: 'Edit member',
    name: 'Name',
    phone: 'Phone number',
    phoneHint: 'They sign in to Elakka with this number.',
    role: 'Role',
    roleHints: {
      staff:
        'Adds customers and lots, logs weights and prints slips. Can’t see Reports or Settings, or delete anything.',
      owner:
        'Can do everything you can, including changing rates and removing other owners.',
    },
    submitInvite: 'Invite',
    invited: '{{name}} is invited',
    saved: 'Changes saved',
  },
  edit: 'Edit name or role',
  shareInvite: {
    action: 'Share invite',
    description: 'Tell them how to sign in',
    text: 'Hello {{name}}, you are invited to {{facilityName}} on Elakka. Open the app and sign in with {{phone}}.',
    failed: 'The invite could not be shared. Try again.',
  },
  signOut: {
    action: 'Sign out a lost phone',
    description: 'They can sign in again on a new phone',
    selfDescription: 'This phone stays signed in',
    title: 'Sign {{name}} out on every phone?',
    selfTitle: 'Sign out your other phones?',
    message:
      'A lost phone is signed out when it next connects. Have its SIM blocked too, because sign-in codes go to that number.',
    confirm: 'Sign out',
    done: '{{name}} is signed out',
    selfDone: 'Your other phones are signed out',
  },
  remove: {
    active: {
      action: 'Remove from facility',
      title: 'Remove {{name}}?',
      message:
        'They lose access at once. What they recorded stays. Work that has not synced reaches you only if you invite them again.',
      done: '{{name}} was removed',
    },
    pending: {
      action: 'Remove invite',
      title: 'Remove the invite for {{name}}?',
      message: 'This number will no longer be able to join your facility.',
      done: 'The invite for {{name}} was removed',
    },
  },
} as const;
