import { StackActions, useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { StyleSheet, View } from 'react-native';

import { SectionLoadError } from '../../components/SectionLoadError';
import { useConfirmation, useErrorDialog } from '../../components/useDialogs';
import type { RegisterRecord } from '../../domain/records/record';
import { isVoided } from '../../domain/records/statusRules';
import { useLocalization } from '../../i18n/useLocalization';
import { useLinkedRecords, useUnlinkRecords } from '../../queries/records';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { ListRow, rowStyles } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

function LinkedRecordRow({ record, onUnlink }: { record: RegisterRecord; onUnlink?: () => void }) {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const { registerNo, title } = record;
  const date = formatDate(record.documentDate);
  const isRecordVoided = isVoided(record);
  return (
    <View style={styles.row}>
      <Touchable
        label={t(isRecordVoided ? 'detail.links.voidedRowLabel' : 'detail.links.rowLabel', {
          registerNo,
          title,
          date,
        })}
        onPress={() => navigation.dispatch(StackActions.push('RecordDetail', { recordId: record.id }))}
        style={styles.summary}
      >
        <Text
          variant="numberSmall"
          color={isRecordVoided ? 'textTertiary' : 'accent'}
          isStruckThrough={isRecordVoided}
        >
          {registerNo}
        </Text>
        <Text
          variant="bodyStrong"
          color={isRecordVoided ? 'textTertiary' : 'textPrimary'}
          isStruckThrough={isRecordVoided}
          numberOfLines={2}
        >
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {date}
        </Text>
      </Touchable>
      {onUnlink && (
        <IconButton
          label={t('detail.links.unlinkNamed', { registerNo })}
          icon={Unlink}
          color="textTertiary"
          onPress={onUnlink}
        />
      )}
    </View>
  );
}

export function LinkedRecords({ record }: { record: RegisterRecord }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showError = useErrorDialog();
  const showToast = useToast();
  const unlinking = useUnlinkRecords();
  const { data: linkedRecords = [], isError, refetch } = useLinkedRecords(record.id);
  const isEditable = !isVoided(record);
  const title = t(`detail.links.title.${record.direction}`);

  async function confirmUnlinking({ id: otherRecordId, registerNo }: RegisterRecord) {
    const isConfirmed = await requestConfirmation({
      title: t('detail.links.unlinkTitle', { registerNo }),
      message: t('detail.links.unlinkMessage'),
      confirmLabel: t('detail.links.unlink'),
    });
    if (!isConfirmed) return;
    await unlinking
      .mutateAsync({ recordId: record.id, otherRecordId })
      .then(() => showToast(t('history.events.unlinked')), showError);
  }

  if (isError) return <SectionLoadError title={title} onRetry={refetch} />;
  if (!isEditable && linkedRecords.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {linkedRecords.map((linkedRecord) => (
          <LinkedRecordRow
            key={linkedRecord.id}
            record={linkedRecord}
            onUnlink={isEditable ? () => confirmUnlinking(linkedRecord) : undefined}
          />
        ))}
        {isEditable && (
          <ListRow
            title={t(`detail.links.add.${record.direction}`)}
            titleColor="accent"
            leading={<Icon glyph={Link} size={18} color="accent" />}
            onPress={() => navigation.navigate('LinkRecord', { recordId: record.id })}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { ...rowStyles.lines, flex: 1 },
});
