import { listImportedDirections, type ImportSettings } from '../../domain/importing/importSettings';
import type { ImportPlan } from '../../domain/importing/planImport';
import { RECORD_STATUSES } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChoiceRow } from './ChoiceRow';
import type { StepProps } from './stepProps';

/** Shows only the settings that change something for this file. */
export function PreviewOptions({ flow, session, plan }: StepProps & { plan: ImportPlan }) {
  const { t } = useLocalization();
  const { data: categories = [] } = useCategories();
  // A switch shows its new position while the rows are checked again.
  const { settings } = flow.reviewedSession ?? session;
  const placeholderOrganization = listImportedDirections(session)
    .map((direction) => t(`importing.placeholders.organization.${direction}`))
    .join(' / ');

  function changeSettings(changes: Partial<ImportSettings>) {
    flow.startReview({ ...session, settings: { ...settings, ...changes } });
  }

  const rows = [
    plan.missingOrganizationCount > 0 && (
      <SwitchRow
        key="organization"
        title={t('importing.preview.usePlaceholder', { text: placeholderOrganization })}
        subtitle={t('importing.preview.emptyRows', { count: plan.missingOrganizationCount })}
        isOn={settings.usesPlaceholderOrganization}
        onChange={(usesPlaceholderOrganization) => changeSettings({ usesPlaceholderOrganization })}
      />
    ),
    plan.missingTitleCount > 0 && (
      <SwitchRow
        key="title"
        title={t('importing.preview.usePlaceholder', { text: t('importing.placeholders.title') })}
        subtitle={t('importing.preview.emptyRows', { count: plan.missingTitleCount })}
        isOn={settings.usesPlaceholderTitle}
        onChange={(usesPlaceholderTitle) => changeSettings({ usesPlaceholderTitle })}
      />
    ),
    plan.missingDateCount > 0 && (
      <SwitchRow
        key="date"
        title={t('importing.preview.useDateAbove')}
        subtitle={t('importing.preview.emptyRows', { count: plan.missingDateCount })}
        isOn={settings.usesDateAbove}
        onChange={(usesDateAbove) => changeSettings({ usesDateAbove })}
      />
    ),
    plan.hasNumbersThatRestart && (
      <SwitchRow
        key="year"
        title={t('importing.preview.appendYear')}
        subtitle={t('importing.preview.appendYearHint')}
        isOn={settings.appendsYear}
        onChange={(appendsYear) => changeSettings({ appendsYear })}
      />
    ),
    plan.usesDefaultStatus && (
      <ChoiceRow
        key="status"
        title={t('common.fields.status')}
        subtitle={t('importing.preview.defaultHint')}
        options={RECORD_STATUSES.map((value) => ({ value, label: t(`common.statuses.${value}`) }))}
        value={settings.defaultStatus}
        onSelect={(defaultStatus) => changeSettings({ defaultStatus })}
      />
    ),
    plan.usedDefaultCategoryCode !== null && (
      <ChoiceRow
        key="category"
        title={t('common.fields.category')}
        subtitle={t('importing.preview.defaultHint')}
        options={categories
          .filter(({ isActive }) => isActive)
          .map(({ code, name }) => ({ value: code, label: t('categories.label', { code, name }) }))}
        value={plan.usedDefaultCategoryCode}
        onSelect={(defaultCategoryCode) => changeSettings({ defaultCategoryCode })}
      />
    ),
  ];
  if (!rows.some(Boolean)) return null;
  return (
    <Section title={t('common.options')}>
      <Card>{rows}</Card>
    </Section>
  );
}
