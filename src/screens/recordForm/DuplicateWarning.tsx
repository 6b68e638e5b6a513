import { StackActions, useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLocalization } from '../../i18n/useLocalization';
import { useDuplicateRecord } from '../../queries/records';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { RecordFormControl } from './recordFormControl';

interface DuplicateWarningProps {
  form: RecordFormControl;
  excludedRecordId: string | null;
}

/** It does not block the save: a sender can use one number for several letters. */
export function DuplicateWarning({ form, excludedRecordId }: DuplicateWarningProps) {
  const { t, formatDate } = useLocalization();
  const navigation = useNavigation();
  const [organization, externalDocNo] = useWatch({
    control: form.control,
    name: ['organization', 'externalDocNo'],
  });
  const { data: duplicate } = useDuplicateRecord({ organization, externalDocNo, excludedRecordId });
  const title = t('form.duplicate.title');
  useAnnouncement(duplicate ? title : undefined);
  if (!duplicate) return null;

  const linkLabel = t('form.duplicate.open', { registerNo: duplicate.registerNo });
  const message = t('form.duplicate.message', {
    title: duplicate.title,
    date: formatDate(duplicate.documentDate),
  });
  return (
    <Notice tone="warning" title={title} message={message}>
      <Touchable
        role="link"
        label={linkLabel}
        onPress={() => navigation.dispatch(StackActions.push('RecordDetail', { recordId: duplicate.id }))}
        style={styles.link}
      >
        <Text variant="detailStrong" color="accent">
          {linkLabel}
        </Text>
      </Touchable>
    </Notice>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginBottom: -spacing.sm },
});
