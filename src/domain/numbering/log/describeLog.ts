import type { Translate } from '../../../i18n/localization';
import type { Category } from '../../categories/categories';
import { describeSequenceCategory } from '../describeSequence';
import { ALL_YEARS } from '../sequences';
import { countSerials, isGapLine, type LogLine, type SerialRange } from './logLines';
import type { LogSection } from './logSections';

export function describeLogSection(t: Translate, { sequence }: LogSection, categories: readonly Category[]) {
  if (!sequence) return t('numbering.log.unformatted');
  const categoryLabel = describeSequenceCategory(t, sequence, categories);
  return sequence.sequenceYear === ALL_YEARS
    ? t('numbering.log.continuousSequence', { categoryLabel })
    : categoryLabel;
}

/** "7" or "7–411". */
export function describeSerialRange(t: Translate, { firstSerial, lastSerial }: SerialRange): string {
  if (firstSerial === lastSerial) return String(firstSerial);
  return t('numbering.log.serialRange', { firstSerial, lastSerial });
}

/** The title of the line's record, or what became of its numbers. */
export function describeLogLine(t: Translate, line: LogLine): string {
  if (isGapLine(line)) return t(`numbering.log.details.${line.kind}`, { count: countSerials(line) });
  const title = line.record?.title ?? '';
  if (line.kind === 'inUse') return title;
  return t(`numbering.log.details.${line.kind}`, {
    title,
    reason: line.record?.voidReason ?? '',
    replacementNo: line.replacementNo ?? '',
  });
}
