export const photos = {
  kinds: { cover: 'Cover', receipt: 'Receipt', archive_proof: 'Archive proof', other: 'Other' },
  heading: 'Photos',
  headingWithCount: 'Photos · {{photoCount, number}} of {{limit, number}}',
  add: 'Add photo',
  label: 'Photo {{position, number}} of {{total, number}}, {{kind}}',
  labelWithCaption: 'Photo {{position, number}} of {{total, number}}, {{kind}}, {{caption}}',
  saving: 'Saving {{position, number}}\u00a0of\u00a0{{total, number}}',
  added_one: 'Photo added',
  added_other: '{{count, number}} photos added',
  sources: {
    camera: 'Camera',
    library: 'Photo library',
  },
  denied: {
    camera: {
      title: 'Camera access is off',
      message: 'Allow the camera in Settings to photograph this document. Photos stay on this phone.',
      alternative: 'Choose from library',
    },
    library: {
      title: 'Photo access is off',
      message: 'Allow photos in Settings to attach one from your library. Photos stay on this phone.',
      alternative: 'Use the camera',
    },
  },
  missing: {
    short: 'Missing',
    title: 'This photo’s file is missing',
    message: 'It is no longer on this phone. Restore a backup that has it, or delete it and take it again.',
  },
  viewer: {
    position: '{{position, number}} of {{total, number}}',
    previous: 'Previous photo',
    next: 'Next photo',
    captionTitle: 'Describe this photo',
    caption: 'Caption',
    addCaption: 'Add a caption',
    editCaption: 'Edit caption: {{caption}}',
    captionPlaceholder: 'What this photo shows',
    delete: 'Delete photo',
    deleteTitle: 'Delete this photo?',
    deleteMessage: 'It is removed from this phone for good.',
    deleted: 'Photo deleted',
  },
  errors: {
    saveFailedTitle: 'Photo could not be saved',
    saveFailed: 'The record is unchanged. Try again.',
    storageFull: 'This phone is low on storage. The record is unchanged. Free some space and try again.',
    unreadable_one: 'The photo could not be read. The record is unchanged. Try another photo.',
    unreadable_other:
      'Photo {{position, number}} of {{count, number}} could not be read, so none were added. Choose them again without it.',
    limitReached: 'A record holds up to {{limit, number}} photos. Delete one to add another.',
    tooMany_one: 'This record has room for 1 more photo, so none were added. Choose only one.',
    tooMany_other:
      'This record has room for {{count, number}} more photos, so none were added. Choose fewer.',
    notFound: 'This photo has been deleted. Go back to the record to see the others.',
  },
} as const;
