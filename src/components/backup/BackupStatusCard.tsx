import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useIsLargeText } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { BackupStatusLine } from './BackupStatusLine';

export function BackupStatusCard() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded style={!isLargeText && styles.row}>
      <BackupStatusLine />
      <Button
        label={t('backup.status.action')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Backup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
});
