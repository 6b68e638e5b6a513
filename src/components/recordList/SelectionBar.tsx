import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { FixedArea } from '../../ui/fontScale';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, useColors } from '../../ui/theme';
import { contentColumn, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useBottomInset } from './useBottomInset';

interface SelectionBarProps {
  selectedCount: number;
  isSaving: boolean;
  actions: { label: string; icon: IconGlyph; onPress: () => void }[];
  onSelectAll: () => void;
  onCancel: () => void;
}

export function SelectionBar({ selectedCount, isSaving, actions, onSelectAll, onCancel }: SelectionBarProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const countText = t('ledger.selection.count', { count: selectedCount });
  useAnnouncement(countText);
  return (
    <FixedArea>
      <View style={[styles.bar, { paddingBottom: bottomInset + spacing.md }]}>
        <View style={styles.summary}>
          <IconButton
            label={t('ledger.selection.cancel')}
            icon={X}
            color="textSecondary"
            onPress={onCancel}
          />
          <Text variant="bodyStrong" style={styles.count}>
            {countText}
          </Text>
          {isSaving && <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />}
          <Button
            label={t('ledger.selection.selectAll')}
            variant="plain"
            size="small"
            isDisabled={isSaving}
            onPress={onSelectAll}
          />
        </View>
        <View style={styles.actions}>
          {actions.map(({ label, icon, onPress }) => (
            <Touchable
              key={label}
              label={label}
              disabled={isSaving}
              onPress={() => onPress()}
              style={styles.action}
            >
              <Icon glyph={icon} color="accent" />
              <Text variant="chip" color="accent" align="center">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </FixedArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  summary: { ...contentColumn, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  count: { flex: 1 },
  actions: { ...contentColumn, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.accentMuted,
  },
}));
