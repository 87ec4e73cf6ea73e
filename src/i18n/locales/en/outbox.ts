export const outbox = {
  summary: {
    offline: 'Offline',
    delayed: 'Sync is delayed',
    synced: 'Everything is synced',
    pending_one: '{{count}} change waiting to sync',
    pending_other: '{{count}} changes waiting to sync',
    failed_one: '{{count}} change could not sync',
    failed_other: '{{count}} changes could not sync',
    lastSync: 'Last synced: {{time}}',
  },
} as const;
