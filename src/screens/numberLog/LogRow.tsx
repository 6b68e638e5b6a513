import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Split from 'lucide-react-native/icons/split';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeLogLine, describeSerialRange } from '../../domain/numbering/log/describeLog';
import { isGapLine, type LogLine } from '../../domain/numbering/log/logLines';
import { useLocalization } from '../../i18n/useLocalization';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import type { Tone } from '../../ui/colors';
import type { IconGlyph } from '../../ui/Icon';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const APPEARANCES: Record<LogLine['kind'], { tone: Tone; icon: IconGlyph }> = {
  inUse: { tone: 'success', icon: Check },
  voided: { tone: 'neutral', icon: Ban },
  deleted: { tone: 'danger', icon: Trash2 },
  renumbered: { tone: 'info', icon: ArrowRightLeft },
  lost: { tone: 'warning', icon: TriangleAlert },
  skipped: { tone: 'warning', icon: ChevronsRight },
  otherSequence: { tone: 'neutral', icon: Split },
};

interface LogRowProps {
  line: LogLine;
  isFirst: boolean;
  isLast: boolean;
}

/** Memoized, so that loading a page renders only that page's rows. */
export const LogRow = memo(function LogRow({ line, isFirst, isLast }: LogRowProps) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const number = isGapLine(line) ? describeSerialRange(t, line) : line.registerNo;
  const record = isGapLine(line) ? null : line.record;
  const kind = t(`numbering.log.kinds.${line.kind}`);
  const detail = describeLogLine(t, line);
  const label = t('numbering.log.lineLabel', { number, kind, detail });
  const isInUse = line.kind === 'inUse';

  const content = (
    <>
      <View style={styles.numberLine}>
        <Text
          variant="numberSmall"
          color={isInUse ? 'accent' : 'textSecondary'}
          isStruckThrough={line.kind === 'voided'}
          style={styles.number}
        >
          {number}
        </Text>
        <Badge label={kind} {...APPEARANCES[line.kind]} />
      </View>
      <Text
        variant={isInUse ? 'detailMedium' : 'detail'}
        color={isInUse ? 'textPrimary' : 'textSecondary'}
        numberOfLines={isInUse ? 2 : undefined}
      >
        {detail}
      </Text>
    </>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {record ? (
        <Touchable
          label={label}
          onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
          style={rowStyles.lines}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={label} style={rowStyles.lines}>
          {content}
        </View>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  numberLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  number: { maxWidth: '100%' },
});
