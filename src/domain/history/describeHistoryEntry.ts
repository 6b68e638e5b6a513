import type { Localization, Translate } from '../../i18n/localization';
import type { AttachmentKind } from '../attachments/attachment';
import { getFieldLabel } from '../records/fieldLabels';
import type { Direction, RecordInput, RecordStatus } from '../records/record';
import type { HistoryEntry } from '../records/recordHistory';

type HistoryField = Exclude<keyof RecordInput, 'direction'> | 'registerNo' | 'photoKind' | 'photoCaption';

export interface HistoryDescription {
  title: string;
  /** Null unless a field changed. */
  change: { oldText: string; newText: string } | null;
  /** The number, reason or caption that belongs to the event. */
  note: string | null;
  /** All of the above as one line, for screen readers and PDFs. */
  sentence: string;
}

function getHistoryFieldLabel(t: Translate, entry: HistoryEntry, direction: Direction): string {
  const field = entry.field as HistoryField;
  if (field === 'photoKind' || field === 'photoCaption') {
    return t(`history.fields.${field}`, { position: entry.photoPosition ?? '' });
  }
  return getFieldLabel(t, field === 'categoryId' ? 'category' : field, direction);
}

function formatFieldValue(
  { t, formatDate }: Localization,
  field: HistoryField,
  value: string | null,
): string {
  if (!value) return t('common.notSet');
  switch (field) {
    case 'documentDate':
    case 'letterDate':
    case 'deadline':
      return formatDate(value);
    case 'status':
      return t(`common.statuses.${value as RecordStatus}`);
    case 'photoKind':
      return t(`photos.kinds.${value as AttachmentKind}`);
    default:
      return value;
  }
}

export function describeHistoryEntry(
  localization: Localization,
  entry: HistoryEntry,
  direction: Direction,
): HistoryDescription {
  const { t } = localization;
  if (entry.kind === 'field_changed') {
    const field = entry.field as HistoryField;
    const label = getHistoryFieldLabel(t, entry, direction);
    const change = {
      oldText: formatFieldValue(localization, field, entry.oldValue),
      newText: formatFieldValue(localization, field, entry.newValue),
    };
    return { title: label, change, note: null, sentence: t('history.changeSentence', { label, ...change }) };
  }
  const title = t(`history.events.${entry.kind}`, { position: entry.photoPosition ?? '' });
  // The value of a reinstatement is the reason for voiding, which the earlier entry shows.
  const note = entry.kind === 'reinstated' ? null : entry.newValue || entry.oldValue || null;
  return { title, change: null, note, sentence: note ? t('history.eventSentence', { title, note }) : title };
}
