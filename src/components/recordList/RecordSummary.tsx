import Paperclip from 'lucide-react-native/icons/paperclip';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { RecordListItem } from '../../domain/lists/recordPages';
import { isOverdue, isVoided } from '../../domain/records/statusRules';
import type { MatchedLine } from '../../domain/search/matchedLines';
import { useLocalization } from '../../i18n/useLocalization';
import { useIsLargeText } from '../../ui/fontScale';
import { InlineIcon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { OverdueChip, StatusChip, VoidedChip } from '../StatusChip';
import { describeMatchedField } from './describeRecord';
import { HighlightedText } from './HighlightedText';

const MATCH_CONTEXT_LENGTH = 24;

interface RecordSummaryProps {
  record: RecordListItem;
  today: CalendarDate;
  dateText: string;
  words: readonly string[] | undefined;
  matchedLines: MatchedLine[];
}

/** The lines of a row. A search result is not truncated, because that could hide its match. */
export function RecordSummary({ record, today, dateText, words, matchedLines }: RecordSummaryProps) {
  const { t, formatNumber } = useLocalization();
  const isRecordVoided = isVoided(record);
  const isLargeText = useIsLargeText();
  const isOrganizationShortened = !isLargeText && !words;
  const maxTitleLineCount = isLargeText ? 4 : 2;
  const hasPhotos = record.photoCount > 0;
  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <HighlightedText
          text={record.registerNo}
          words={words}
          variant="numberSmall"
          color={isRecordVoided ? 'textTertiary' : 'accent'}
          isStruckThrough={isRecordVoided}
          style={styles.fill}
        />
        <View style={styles.date}>
          {hasPhotos && <InlineIcon glyph={Paperclip} size={13} color="textTertiary" />}
          <Text variant="caption" color="textTertiary" style={styles.dateText}>
            {hasPhotos ? `${formatNumber(record.photoCount)} · ${dateText}` : dateText}
          </Text>
        </View>
      </View>
      <HighlightedText
        text={record.title}
        words={words}
        variant="bodyStrong"
        color={isRecordVoided ? 'textTertiary' : 'textPrimary'}
        isStruckThrough={isRecordVoided}
        numberOfLines={words ? undefined : maxTitleLineCount}
      />
      <View style={styles.line}>
        <HighlightedText
          text={record.organization}
          words={words}
          variant="detail"
          color={isRecordVoided ? 'textTertiary' : 'textSecondary'}
          numberOfLines={isOrganizationShortened ? 1 : undefined}
          style={[styles.fill, isOrganizationShortened && styles.truncatedOrganization]}
        />
        <View style={styles.chips}>
          {isOverdue(record, today) && <OverdueChip />}
          {isRecordVoided ? <VoidedChip /> : <StatusChip status={record.status} />}
        </View>
      </View>
      {matchedLines.map((line, index) => (
        <HighlightedText
          key={index}
          prefix={describeMatchedField(t, line)}
          text={line.text}
          words={words}
          contextLength={MATCH_CONTEXT_LENGTH}
          variant="caption"
          color="textSecondary"
          numberOfLines={4}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  fill: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  date: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 3 },
  dateText: { flexShrink: 1 },
  truncatedOrganization: { flexBasis: 104 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6, marginLeft: 'auto' },
});
