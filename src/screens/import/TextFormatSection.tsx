import { SEPARATOR_NAMES, TEXT_ENCODINGS } from '../../domain/spreadsheets/textFormat';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { ChoiceRow } from './ChoiceRow';
import type { StepProps } from './stepProps';

/** Renders nothing for a workbook. */
export function TextFormatSection({ flow, session }: StepProps) {
  const { t } = useLocalization();
  const { textFormat } = session.source;
  if (!textFormat) return null;
  return (
    <Section title={t('importing.sheet.textFormat')} footer={t('importing.sheet.textFormatFooter')}>
      <Card>
        <ChoiceRow
          title={t('importing.sheet.encoding')}
          options={TEXT_ENCODINGS.map((value) => ({ value, label: t(`spreadsheets.encodings.${value}`) }))}
          value={textFormat.encoding}
          onSelect={(encoding) => flow.startRereading(session, { ...textFormat, encoding })}
        />
        <ChoiceRow
          title={t('importing.sheet.separator')}
          options={SEPARATOR_NAMES.map((value) => ({ value, label: t(`spreadsheets.separators.${value}`) }))}
          value={textFormat.separatorName}
          onSelect={(separatorName) => flow.startRereading(session, { ...textFormat, separatorName })}
        />
      </Card>
    </Section>
  );
}
