export const detail = {
  moreActions: 'More actions',
  party: { in: 'From {{organization}}', out: 'To {{organization}}' },
  fieldLabel: '{{label}}, {{value}}',
  deadline: {
    late_one: '{{date}} · {{count, number}} day late',
    late_other: '{{date}} · {{count, number}} days late',
    today: '{{date}} · Due today',
    upcoming_one: '{{date}} · In {{count, number}} day',
    upcoming_other: '{{date}} · In {{count, number}} days',
  },
  reply: 'Reply',
  exportPdf: 'Export PDF',
  exportPdfDescription: 'This record with its photos and history',
  printLabel: 'Print label',
  printLabelDescription: 'Its number and a QR code that opens it',
  status: {
    next: { in_progress: 'Mark in progress', completed: 'Mark completed', archived: 'Archive' },
    changed: 'Status changed to {{status}}',
    oneStepBack: 'A status moves back one step at a time',
    refusedTitle: 'One step back at a time',
    backTitle: 'Move back to {{status}}?',
    backMessage: 'The status is {{status}} now. The change is kept in the record’s history.',
    backConfirm: 'Move back',
  },
  archivePrompt: {
    title: 'Where is it filed?',
    description: 'Name the room, shelf or box, so that anyone can find the original.',
    placeholder: 'For example: shelf B, box 14',
    required: 'Enter a location.',
  },
  void: {
    action: 'Void',
    actionDescription: 'Strike it through and keep it readable',
    title: 'Void this record?',
    description:
      '{{registerNo}} stays in the register, struck through and read-only. You can reinstate it later.',
    placeholder: 'For example: entered twice',
    confirm: 'Void record',
    done: 'Record voided',
    noticeTitle: 'This record is voided and read-only',
    noticeReason: 'Reason: {{reason}}',
  },
  reinstate: {
    action: 'Reinstate',
    title: 'Reinstate this record?',
    message: '{{registerNo}} becomes valid and editable again. Its history keeps both steps.',
    done: 'Record reinstated',
  },
  delete: {
    actionDescription: 'Remove it with its photos and history',
    title: 'Delete {{registerNo}}?',
    message:
      'The record, its photos and its history are removed for good. Its number is never used again. To keep it readable for an audit, void it instead.',
    voidedMessage:
      'The record, its photos and its history are removed for good. Its number is never used again.',
    voidInstead: 'Void instead',
    done: '{{registerNo}} deleted',
  },
  links: {
    title: { in: 'Replies', out: 'In reply to' },
    add: { in: 'Link an outgoing record', out: 'Link an incoming record' },
    screenTitle: 'Link a record',
    instruction: {
      in: 'Choose the outgoing record that answers “{{title}}”.',
      out: 'Choose the incoming record that is answered by “{{title}}”.',
    },
    emptyTitle: 'Nothing to link yet',
    emptyDescription: 'Register the other document first, then link it here.',
    linked: 'Linked to {{registerNo}}',
    rowLabel: '{{registerNo}}, {{title}}, {{date}}',
    voidedRowLabel: '{{registerNo}}, {{title}}, {{date}}, voided',
    unlink: 'Unlink',
    unlinkNamed: 'Unlink {{registerNo}}',
    unlinkTitle: 'Unlink {{registerNo}}?',
    unlinkMessage: 'Both records stay in the register. Only the link between them is removed.',
  },
  unknown: {
    absent: {
      title: 'Record not found',
      description:
        'This phone has no such record. It may belong to another register, or be newer than the backup that was restored. Try searching for its number.',
    },
    deleted: {
      title: 'This record was deleted',
      description: '{{registerNo}} is no longer in the register. Its number stays in the number log.',
    },
    lost: {
      title: 'This record was lost in a restore',
      description:
        '{{registerNo}} is not in the backup that was restored. Its number stays in the number log.',
    },
  },
} as const;
