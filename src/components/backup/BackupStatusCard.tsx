import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useIsLargeText } from '../../ui/fontScale';
import { ROW_INSET, spacing } from '../../ui/tokens';
import { BackupStatusLine } from './BackupStatusLine';

export function BackupStatusCard() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card isPadded style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.status}>
        <BackupStatusLine />
      </View>
      <Button
        label={t('backup.status.action')}
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Backup')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, padding: ROW_INSET },
  // With less width than this beside it, the button moves to its own line and fills it.
  status: { flexBasis: 160, flexGrow: 100 },
  button: { flexGrow: 1 },
});
