import { RECORD_LIMITS } from '../../domain/records/record';
import { createRequiredTextSchema } from '../../domain/validation/textSchemas';
import { useLocalization } from '../../i18n/useLocalization';
import type { SheetController } from '../../ui/useSheet';
import { SuggestionChips } from '../suggestions/SuggestionChips';
import { TextPromptSheet } from '../TextPromptSheet';

/** Both callbacks run after the sheet has closed. */
interface ArchiveLocationSheetProps {
  controller: SheetController;
  /** `archiveLocation` is trimmed and not empty. */
  onSave: (archiveLocation: string) => void;
  /** Adds a Skip button. */
  onSkip?: () => void;
}

export function ArchiveLocationSheet({ controller, onSave, onSkip }: ArchiveLocationSheetProps) {
  const { t } = useLocalization();
  const limit = RECORD_LIMITS.archiveLocation;
  return (
    <TextPromptSheet
      controller={controller}
      title={t('detail.archivePrompt.title')}
      description={t('detail.archivePrompt.description')}
      field={{
        label: t('common.fields.archiveLocation'),
        placeholder: t('detail.archivePrompt.placeholder'),
        limit,
        schema: createRequiredTextSchema(t, limit, t('detail.archivePrompt.required')),
      }}
      renderSuggestions={(text, setText) => (
        <SuggestionChips field="archiveLocation" text={text} onSelect={setText} />
      )}
      submitLabel={t('common.save')}
      onSubmit={(archiveLocation) => controller.closeThen(() => onSave(archiveLocation))}
      secondaryAction={onSkip && { label: t('common.skip'), onPress: () => controller.closeThen(onSkip) }}
    />
  );
}
