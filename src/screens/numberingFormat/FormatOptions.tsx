import { DIRECTION_PREFIXES } from '../../domain/numbering/formatNumber';
import { hasToken, replaceSeparator } from '../../domain/numbering/pattern';
import { hasSequencePerCategory, restartsEachYear } from '../../domain/numbering/sequences';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSheet } from '../../ui/useSheet';
import type { FormatEditorProps } from './formatEditorProps';
import { PaddingStepper } from './PaddingStepper';

const SEPARATORS = [
  { name: 'hyphen', value: '-' },
  { name: 'slash', value: '/' },
  { name: 'dot', value: '.' },
  { name: 'underscore', value: '_' },
  { name: 'space', value: ' ' },
  { name: 'none', value: '' },
] as const;

export function FormatOptions({ format, onChange }: FormatEditorProps) {
  const { t } = useLocalization();
  const separatorSheet = useSheet();
  const separatorOptions = SEPARATORS.map(({ name, value }) => ({
    value,
    label: t(`numbering.format.separators.${name}`),
    description: ['2026', '0001'].join(value),
  }));
  const hasCategory = hasToken(format.pattern, 'CAT');

  function changeSeparator(separator: string) {
    onChange({
      separator,
      pattern: replaceSeparator(format.pattern, { from: format.separator, to: separator }),
    });
  }

  return (
    <Section
      title={t('common.options')}
      footer={t(
        restartsEachYear(format) ? 'numbering.format.restartsEachYear' : 'numbering.format.neverRestarts',
      )}
    >
      <Card>
        <ListRow
          title={t('numbering.format.separator')}
          value={separatorOptions.find(({ value }) => value === format.separator)?.label ?? format.separator}
          onPress={separatorSheet.open}
        />
        <ListRow
          title={t('numbering.format.padding')}
          trailing={
            <PaddingStepper
              value={format.serialPadding}
              onChange={(serialPadding) => onChange({ serialPadding })}
            />
          }
        />
        <SwitchRow
          title={t('numbering.format.prefix', { prefix: DIRECTION_PREFIXES[format.direction] })}
          isOn={format.hasDirectionPrefix}
          onChange={(hasDirectionPrefix) => onChange({ hasDirectionPrefix })}
        />
        <SwitchRow
          title={t('numbering.format.sharedSequence')}
          subtitle={hasCategory ? undefined : t('numbering.format.sharedSequenceForced')}
          isOn={!hasSequencePerCategory(format)}
          isDisabled={!hasCategory}
          onChange={(sharesSequence) => onChange({ sharesSequence })}
        />
      </Card>
      <OptionSheet<string>
        controller={separatorSheet}
        title={t('numbering.format.separator')}
        options={separatorOptions}
        value={format.separator}
        onSelect={changeSeparator}
      />
    </Section>
  );
}
