import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLocalization } from '../../i18n/useLocalization';
import { useConfirmNextNumbers } from '../../queries/restore';
import { Button } from '../../ui/Button';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { NextNumberList } from '../numbering/NextNumberList';
import { useErrorDialog } from '../useDialogs';

export function NextNumberConfirmation() {
  const { t } = useLocalization();
  const showError = useErrorDialog();
  const confirmation = useConfirmNextNumbers();
  const title = t('backup.numbers.title');
  useAnnouncement(title);
  const footer = (
    <Button
      label={t('backup.numbers.confirm')}
      isBusy={confirmation.isPending}
      onPress={() => confirmation.mutate(undefined, { onError: (error) => showError(error) })}
    />
  );
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <ScrollScreen footer={footer}>
        <Message
          icon={CircleCheck}
          tone="success"
          title={title}
          description={t('backup.numbers.description')}
        />
        <NextNumberList />
      </ScrollScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, paddingTop: spacing.lg } });
