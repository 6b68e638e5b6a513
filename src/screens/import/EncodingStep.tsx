import type { EncodingChoice } from '../../domain/spreadsheets/encodingChoices';
import { useLocalization } from '../../i18n/useLocalization';
import type { ImportFlow } from '../../queries/importing';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { StepHeading } from './StepHeading';

export function EncodingStep({ flow, choices }: { flow: ImportFlow; choices: EncodingChoice[] }) {
  const { t } = useLocalization();
  return (
    <ScrollScreen>
      <StepHeading
        stepName="sheet"
        title={t('importing.encoding.title')}
        description={t('importing.encoding.description')}
      />
      <Card>
        {choices.map(({ encoding, sampleText }) => (
          <ListRow
            key={encoding}
            title={sampleText}
            subtitle={t(`spreadsheets.encodings.${encoding}`)}
            onPress={() => flow.chooseEncoding(encoding)}
          />
        ))}
      </Card>
    </ScrollScreen>
  );
}
