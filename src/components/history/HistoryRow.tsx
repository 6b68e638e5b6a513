import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Hash from 'lucide-react-native/icons/hash';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Stamp from 'lucide-react-native/icons/stamp';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';

import { describeHistoryEntry } from '../../domain/history/describeHistoryEntry';
import type { Direction } from '../../domain/records/record';
import type { HistoryEntry } from '../../domain/records/recordHistory';
import { useLocalization } from '../../i18n/useLocalization';
import { FirstLineIcon, type IconGlyph } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { rowStyles } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const ICONS_BY_KIND: Record<HistoryEntry['kind'], IconGlyph> = {
  created: Stamp,
  imported: FileSpreadsheet,
  field_changed: Pencil,
  photo_added: ImagePlus,
  photo_removed: ImageMinus,
  voided: Ban,
  reinstated: RotateCcw,
  linked: Link,
  unlinked: Unlink,
};

function getEntryIcon({ kind, field }: HistoryEntry): IconGlyph {
  if (field === 'status') return CircleDotDashed;
  return field === 'registerNo' ? Hash : ICONS_BY_KIND[kind];
}

interface HistoryRowProps {
  entry: HistoryEntry;
  direction: Direction;
  /** Shortens long values, for a summary. */
  maxLineCount?: number;
}

export function HistoryRow({ entry, direction, maxLineCount }: HistoryRowProps) {
  const localization = useLocalization();
  const { title, change, note, sentence } = describeHistoryEntry(localization, entry, direction);
  const time = localization.formatInstant(entry.occurredAt);
  const valueProps = { variant: 'detail', numberOfLines: maxLineCount, style: styles.value } as const;
  return (
    <View
      accessible
      aria-label={localization.t('history.entryLabel', { sentence, time })}
      style={[rowStyles.row, styles.row]}
    >
      <IconTile glyph={getEntryIcon(entry)} tone={entry.kind === 'field_changed' ? 'neutral' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="detailStrong">{title}</Text>
        {change && (
          <View style={styles.change}>
            <Text {...valueProps} color="textTertiary" isStruckThrough={Boolean(entry.oldValue)}>
              {change.oldText}
            </Text>
            <View style={styles.newValue}>
              <FirstLineIcon variant="detail" glyph={ArrowRight} size={14} color="textTertiary" />
              <Text {...valueProps}>{change.newText}</Text>
            </View>
          </View>
        )}
        {note !== null && <Text {...valueProps}>{note}</Text>}
        <Text variant="caption" color="textTertiary">
          {time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  change: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  newValue: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  value: { flexShrink: 1, maxWidth: '100%' },
});
