import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../../domain/dates/calendarDates';
import type { RecordListItem } from '../../domain/lists/recordPages';
import type { RecordSearch } from '../../domain/records/recordFilter';
import { listMatchedLines } from '../../domain/search/matchedLines';
import { useLocalization } from '../../i18n/useLocalization';
import { CardSegment } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { radius, ROW_INSET, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { describeRecord, describeRowDate, type RowDateStyle } from './describeRecord';
import { RecordSummary } from './RecordSummary';

interface RecordRowProps {
  record: RecordListItem;
  today: CalendarDate;
  /** Consecutive rows form one card. */
  isFirst: boolean;
  isLast: boolean;
  dateStyle?: RowDateStyle;
  /** Highlights its words, and shows the lines that matched. */
  search?: RecordSearch;
  /** When defined, the row is a checkbox. */
  isSelected?: boolean;
  onPress: (record: RecordListItem) => void;
  onLongPress?: (record: RecordListItem) => void;
}

/** Memoized: a list passes stable callbacks, so that a row renders only when it changes. */
export const RecordRow = memo(function RecordRow(props: RecordRowProps) {
  const {
    record,
    today,
    isFirst,
    isLast,
    dateStyle = 'full',
    search,
    isSelected,
    onPress,
    onLongPress,
  } = props;
  const localization = useLocalization();
  const { t } = localization;
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined;
  const dateText = describeRowDate(localization, record, dateStyle);
  const matchedLines = search ? listMatchedLines(record, search) : [];
  const handleLongPress = onLongPress && (() => onLongPress(record));
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        label={describeRecord(t, record, { today, dateText, matchedLines })}
        aria-checked={isSelected}
        onPress={() => onPress(record)}
        onLongPress={handleLongPress}
        accessibilityActions={onLongPress && [{ name: 'longpress', label: t('ledger.row.select') }]}
        onAccessibilityAction={handleLongPress}
        style={[styles.row, isSelected && styles.selectedRow]}
      >
        {isCheckbox && (
          <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && <Icon glyph={Check} size={15} color="onAccent" />}
          </View>
        )}
        <RecordSummary
          record={record}
          today={today}
          dateText={dateText}
          words={search?.words}
          matchedLines={matchedLines}
        />
      </Touchable>
    </CardSegment>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: 11,
  },
  selectedRow: { backgroundColor: colors.accentMuted },
  checkbox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
