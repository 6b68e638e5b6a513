import History from 'lucide-react-native/icons/history';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '../../components/QueryContent';
import { useConfirmation, useErrorDialog } from '../../components/useDialogs';
import type { ReplacedData } from '../../domain/restore/replacedData';
import { useLocalization } from '../../i18n/useLocalization';
import { useDiscardReplacedData, useReplacedData } from '../../queries/restore';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { RowContent } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/tokens';
import { describeContents } from './describeContents';

interface UndoProps {
  onUndo: (replacedData: ReplacedData) => void;
}

function ReplacedDataCard({ replacedData, onUndo }: UndoProps & { replacedData: ReplacedData }) {
  const localization = useLocalization();
  const { t, formatByteCount, formatInstant } = localization;
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const discarding = useDiscardReplacedData();
  const { summary, byteCount, savedAt } = replacedData;
  const date = formatInstant(savedAt);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('backup.replaced.confirmDiscard.title'),
      message: t('backup.replaced.confirmDiscard.message', { date }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    discarding.mutate(replacedData, {
      onError: (error) => showError(error, { fallbackKey: 'backup.replaced.discardFailed' }),
    });
  }

  const contents = summary
    ? describeContents(localization, summary, byteCount)
    : t('backup.replaced.unreadable', { size: formatByteCount(byteCount) });
  return (
    <Card isPadded>
      <View accessible style={styles.description}>
        <RowContent
          leading={<IconTile glyph={History} tone="neutral" size="medium" />}
          title={t('backup.replaced.title', { date })}
          subtitle={contents}
        />
      </View>
      <ButtonRow>
        <Button
          label={t('common.delete')}
          variant="danger"
          size="small"
          isBusy={discarding.isPending}
          onPress={confirmDiscard}
        />
        {summary && (
          <Button
            label={t('backup.replaced.undo')}
            variant="secondary"
            size="small"
            isDisabled={discarding.isPending}
            onPress={() => onUndo(replacedData)}
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function ReplacedDataSection({ onUndo }: UndoProps) {
  const { t } = useLocalization();
  return (
    <QueryContent query={useReplacedData()}>
      {(generations) =>
        generations.length > 0 && (
          <Section title={t('backup.replaced.section')} footer={t('backup.replaced.footer')}>
            {generations.map((replacedData) => (
              <ReplacedDataCard key={replacedData.generation} replacedData={replacedData} onUndo={onUndo} />
            ))}
          </Section>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
