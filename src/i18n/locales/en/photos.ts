export const photos = {
  title: 'Photos',
  add: 'Add photo',
  addShort: 'Add photo',
  sources: {camera: 'Take a photo', gallery: 'Choose from gallery'},
  galleryFailed:
    'The gallery could not be opened. Try again, or use the camera.',
  added_one: 'Photo added',
  added_other: '{{count}} photos added',
  notSaved_one:
    '{{count}} photo could not be saved. Free some space on this phone and add it again.',
  notSaved_other:
    '{{count}} photos could not be saved. Free some space on this phone and add them again.',
  labels: {
    draft: 'Photo {{number}}',
    pending: 'Photo {{number}}, waiting to upload',
    failed: 'Photo {{number}}, not uploaded',
    uploaded: 'Photo {{number}}, uploaded',
  },
  keep: 'Keep it',
  upload: {
    pending_one: '{{count}} photo is waiting to upload.',
    pending_other: '{{count}} photos are waiting to upload.',
    failed_one: '{{count}} photo could not upload',
    failed_other: '{{count}} photos could not upload',
  },
  download: {
    offline: {
      label: 'Offline',
      title: 'This photo is not on your phone yet',
      message: 'It will appear when the internet is back.',
    },
    failed: {
      label: 'Not loaded',
      title: 'This photo could not be loaded',
      message: 'Check your internet and the free space on this phone.',
    },
  },
  camera: {
    title: 'Camera',
    capture: 'Take photo',
    turnFlashOn: 'Turn flash on',
    turnFlashOff: 'Turn flash off',
    retake: 'Retake',
    usePhoto: 'Use photo',
    captureFailed: 'The photo could not be taken. Try again.',
    denied: {
      title: 'Elakka is not allowed to use the camera',
      message:
        'Allow Camera in the phone’s settings, or choose a photo from the gallery.',
    },
    failed: {
      title: 'The camera could not start',
      message:
        'Close any other app that is using it, or choose a photo from the gallery.',
    },
  },
  viewer: {
    title: 'Photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    pending: 'Saved on this phone and waiting to upload.',
    deleted: 'This photo is no longer here',
  },
  deletion: {
    action: 'Delete photo',
    title: 'Delete this photo?',
    message: 'It will be removed from every phone. This can’t be undone.',
    done: 'Photo deleted',
  },
} as const;
