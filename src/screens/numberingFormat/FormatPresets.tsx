import { createNumberFormatter } from '../../domain/numbering/formatNumber';
import { FORMAT_PRESETS, matchesPreset } from '../../domain/numbering/formatPresets';
import { useLocalization } from '../../i18n/useLocalization';
import { useSampleCategoryCode } from '../../queries/numbering';
import { useToday } from '../../queries/useToday';
import { Pill, PillRow } from '../../ui/Pill';
import { Section } from '../../ui/Section';
import type { FormatEditorProps } from './formatEditorProps';

export function FormatPresets({ format, onChange }: FormatEditorProps) {
  const { t } = useLocalization();
  const example = { documentDate: useToday(), categoryCode: useSampleCategoryCode().data ?? '', serial: 1 };
  return (
    <Section title={t('numbering.format.presets')}>
      <PillRow>
        {FORMAT_PRESETS.map((preset) => (
          <Pill
            key={preset.pattern}
            label={createNumberFormatter({ ...format, ...preset })(example)}
            variant="numberSmall"
            isSelected={matchesPreset(format, preset)}
            onPress={() => onChange(preset)}
          />
        ))}
      </PillRow>
    </Section>
  );
}
