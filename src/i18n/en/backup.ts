export const backup = {
  title: 'Backup and restore',
  status: {
    action: 'Back up',
    never: 'No backup yet',
    due: 'Backup due',
    current: 'Backed up',
    behind: 'Not fully backed up',
    nothingYet: 'Nothing to back up yet',
    unknown: 'The last backup could not be looked up. Create one to be safe.',
    onlyOnPhone_one: '{{count, number}} change is only on this phone',
    onlyOnPhone_other: '{{count, number}} changes are only on this phone',
    noChangesSince: 'No changes since {{date}}',
    changesSince_one: '{{count, number}} change since {{date}}',
    changesSince_other: '{{count, number}} changes since {{date}}',
    age: '{{days}} and {{changes}} ago',
    days_one: '{{count, number}} day',
    days_other: '{{count, number}} days',
    changes_one: '{{count, number}} change',
    changes_other: '{{count, number}} changes',
  },
  reminder: { title: 'Back up your register', dismiss: 'Dismiss the backup reminder' },
  create: {
    section: 'Backup',
    description:
      'One file holds your records, photos, categories, settings and number log. Exported PDFs and spreadsheets are left out.',
    action: 'Create backup',
    running: 'Creating your backup',
    failedTitle: 'No backup was made',
    failed: 'The backup file could not be written. Your register is unchanged. Try again.',
  },
  save: {
    title: 'Now save your backup',
    description: 'Keep it away from this phone, such as on a computer or a USB drive.',
    contents: '{{records}} · {{photos}} · {{size}}',
    notEncrypted: 'The file is not encrypted. Anyone who has it can read your records and photos.',
    missingPhotos_one:
      '{{count, number}} photo is missing from this phone, so it is not in the backup. Check data shows which.',
    missingPhotos_other:
      '{{count, number}} photos are missing from this phone, so they are not in the backup. Check data shows which.',
    toLocation: 'Save to a folder',
    running: 'Saving and checking the copy',
    failedTitle: 'The backup is not saved yet',
    failed: 'The file could not be saved there. Try again, or choose another folder.',
    saved: 'Your backup is saved.',
    confirmShared: {
      title: 'Was the file saved?',
      message: 'The app cannot tell what happened after sharing. Confirm only if the file arrived.',
      confirm: 'Yes, it is saved',
      cancel: 'Not yet',
    },
    leave: {
      title: 'Leave without saving?',
      message: 'The backup is only on this phone until you save or share it.',
      confirm: 'Leave',
      cancel: 'Stay',
    },
  },
  restore: {
    title: 'Restore',
    action: 'Restore a backup',
    rowDescription: 'Replace the register with a backup file',
    introDescription:
      'Choose a backup file from this phone or another. It is checked first, and nothing changes until you confirm.',
    chooseFile: 'Choose backup file',
    chooseAnotherFile: 'Choose another file',
    sources: {
      backup: { name: 'Backup', checking: 'Checking the backup', question: 'Restore this backup?' },
      replacedData: {
        name: 'Replaced data',
        checking: 'Checking the replaced data',
        question: 'Go back to this data?',
      },
    },
    committing: 'Restoring',
    failedTitle: 'Nothing was restored',
    failed: 'The data could not be restored, and your register is unchanged. Try again.',
    verified: 'It passed the check. Restoring replaces the whole register on this phone.',
    confirm: 'Replace and restore',
    comparison: {
      current: 'This phone',
      now: 'Now',
      unknown: 'Unknown',
      row: '{{label}}. {{sourceName}}: {{sourceValue}}. This phone: {{currentValue}}.',
    },
    fewerRecords_one: 'This phone has {{count, number}} more record than the data you are restoring.',
    fewerRecords_other: 'This phone has {{count, number}} more records than the data you are restoring.',
    currentUnreadable:
      'The register on this phone cannot be read, so some numbers it issued may be unknown. You can raise the next numbers afterwards.',
    kept: {
      title: 'Current data is kept',
      description: 'It stays on this phone until you delete it.',
    },
    numbers: { title: 'No number is reused', description: 'Numbers in this phone’s log stay taken.' },
  },
  replaced: {
    section: 'Replaced by a restore',
    footer: 'Kept on this phone until you delete it. It is not part of your backups.',
    title: 'Data of {{date}}',
    unreadable: 'Cannot be read · {{size}}',
    undo: 'Undo restore',
    confirmDiscard: {
      title: 'Delete the replaced data?',
      message:
        'The data of {{date}} and its photos are deleted for good. The current register is not affected.',
    },
    discardFailed: 'The replaced data could not be deleted completely. Try again.',
  },
  numbers: {
    title: 'Register restored',
    description:
      'Check the next numbers against your latest documents. If a higher number was issued after this data was saved, raise the next number past it.',
    confirm: 'Confirm next numbers',
  },
  errors: {
    foreign:
      'This file is not a backup from this app. Choose a file named like register-backup-2026-03-18.sqlar.',
    truncated: 'This backup is incomplete: its end is missing. Copy or download it again.',
    altered: 'This backup was changed or damaged after it was made. Choose another copy.',
    newer: 'This backup was made by a newer version of the app. Update the app, then try again.',
    unsafeEntry:
      'This backup names a file outside its photo folder, so it is not safe to restore. Choose another copy.',
    notVerified: 'The new backup did not read back correctly, so it was deleted. Try again.',
    copyNotVerified: 'The saved copy does not match the backup. Delete that copy and save to another folder.',
    registerDamaged:
      'The register on this phone is damaged, so a backup of it could not be restored. Run Check data.',
    replacedDataDamaged: 'The replaced data is damaged and cannot be restored. Restore a backup instead.',
    noSpaceForBackup:
      'The backup needs {{required}} of free space, and this phone has {{available}}. Free some space and try again.',
    noSpaceForCheck:
      'Checking the saved copy needs {{required}} of free space, and this phone has {{available}}. Free some space, or use Share.',
    noSpaceForRestore:
      'Restoring needs {{required}} of free space, and this phone has {{available}}. Free some space and try again.',
    noDatabaseFile: 'There is no database file on this phone to export. Restore a backup instead.',
  },
} as const;
