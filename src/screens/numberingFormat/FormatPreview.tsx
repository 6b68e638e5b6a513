import { StyleSheet, View } from 'react-native';

import { NumberStamp } from '../../components/NumberStamp';
import type { NumberFormat } from '../../domain/numbering/numberFormats';
import { useLocalization } from '../../i18n/useLocalization';
import { useFormatPreview } from '../../queries/numbering';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

function Remark({ children }: { children: string }) {
  return (
    <Text variant="detail" color="textSecondary">
      {children}
    </Text>
  );
}

function SampleNumber({ format }: { format: NumberFormat }) {
  const { t } = useLocalization();
  const { data: registerNo, isError } = useFormatPreview(format);
  if (isError) return <Remark>{t('numbering.format.previewFailed')}</Remark>;
  if (registerNo === undefined) return null;
  return (
    <View accessible aria-label={t('numbering.format.previewLabel', { registerNo })} style={styles.preview}>
      <Remark>{t('numbering.format.preview')}</Remark>
      <NumberStamp registerNo={registerNo} appearance="preview" />
    </View>
  );
}

/** `format` is undefined while the typed one is invalid. */
export function FormatPreview({ format }: { format: NumberFormat | undefined }) {
  const { t } = useLocalization();
  return (
    <View style={styles.container}>
      {format ? <SampleNumber format={format} /> : <Remark>{t('numbering.format.previewInvalid')}</Remark>}
    </View>
  );
}

const styles = StyleSheet.create({
  // As high as a stamp, so that the bar keeps its height while the user types.
  container: { minHeight: 34, justifyContent: 'center' },
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
