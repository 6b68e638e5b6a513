import { describeLogSection } from '../../domain/numbering/log/describeLog';
import type { LogOutline } from '../../domain/numbering/log/logSections';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { OptionSheet } from '../../ui/OptionSheet';
import { Pill, PillRow } from '../../ui/Pill';
import { useSheet } from '../../ui/useSheet';

interface LogFiltersProps {
  outline: LogOutline;
  sectionKey: string | undefined;
  onYearChange: (year: number) => void;
  onSectionChange: (sectionKey: string | undefined) => void;
}

export function LogFilters({ outline, sectionKey, onYearChange, onSectionChange }: LogFiltersProps) {
  const { t } = useLocalization();
  const categories = useCategories().data ?? [];
  const yearSheet = useSheet();
  const sectionSheet = useSheet();
  const sectionOptions = outline.sections.map((section) => ({
    value: section.key,
    label: describeLogSection(t, section, categories),
  }));
  const selectedOption = sectionOptions.find(({ value }) => value === sectionKey);

  return (
    <>
      <PillRow>
        <Pill
          label={String(outline.year)}
          spokenLabel={t('numbering.log.yearLabel', { year: outline.year })}
          isSelected
          opensSheet
          onPress={yearSheet.open}
        />
        {sectionOptions.length > 1 && (
          <Pill
            label={selectedOption?.label ?? t('numbering.log.sequence')}
            isSelected={selectedOption !== undefined}
            opensSheet
            onPress={sectionSheet.open}
            onClear={() => onSectionChange(undefined)}
          />
        )}
      </PillRow>
      <OptionSheet
        controller={yearSheet}
        title={t('numbering.log.year')}
        options={outline.years.map((year) => ({ value: year, label: String(year) }))}
        value={outline.year}
        onSelect={onYearChange}
      />
      <OptionSheet
        controller={sectionSheet}
        title={t('numbering.log.sequence')}
        options={[{ value: undefined, label: t('numbering.log.allSequences') }, ...sectionOptions]}
        value={sectionKey}
        onSelect={onSectionChange}
      />
    </>
  );
}
