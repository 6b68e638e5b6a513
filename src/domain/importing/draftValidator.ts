import { countCodePoints } from '../../i18n/countCodePoints';
import type { Translate } from '../../i18n/localization';
import { CATEGORY_LIMITS } from '../categories/categorySchema';
import { REGISTER_NO_LIMIT } from '../numbering/numberKey';
import { RECORD_LIMITS, type Direction } from '../records/record';
import { createRecordSchema } from '../records/recordSchema';
import { splitCategoryText } from './categoryResolver';
import { getTargetLabel } from './importFields';
import type { ImportSettings } from './importSettings';
import { appendNote, type RecordDraft } from './recordDraft';

const SHORTENED_FIELDS = [
  'title',
  'organization',
  'externalDocNo',
  'handler',
  'signer',
  'archiveLocation',
  'voidReason',
] as const;

function exceedsLimit(text: string, limit: number): boolean {
  return text.length > limit && countCodePoints(text) > limit;
}

function shortenText(text: string, limit: number): string {
  const keptCodePoints = Array.from(text).slice(0, limit - 1);
  return `${keptCodePoints.join('').trimEnd()}…`;
}

/**
 * Returns the function that makes a draft fit the limits of a record where that loses nothing, and then
 * adds what the record schema refuses to the draft's problems.
 */
export function createDraftValidator(t: Translate, settings: ImportSettings) {
  const recordSchema = createRecordSchema(t);
  const placeholderTitle = t('importing.placeholders.title');
  const placeholderOrganizations: Record<Direction, string> = {
    in: t('importing.placeholders.organization.in'),
    out: t('importing.placeholders.organization.out'),
  };

  function fillRequiredText({ values, adjustments, problems }: RecordDraft) {
    const { direction } = values;
    if (values.organization === '' && settings.usesPlaceholderOrganization) {
      values.organization = placeholderOrganizations[direction];
      adjustments.push({ code: 'importing.adjustments.placeholder', values: { text: values.organization } });
    }
    if (values.title === '' && settings.usesPlaceholderTitle) {
      values.title = placeholderTitle;
      adjustments.push({ code: 'importing.adjustments.placeholder', values: { text: values.title } });
    }
    if (values.organization === '')
      problems.push({ code: `importing.problems.missingOrganization.${direction}` });
    if (values.title === '') problems.push({ code: 'importing.problems.missingTitle' });
  }

  function moveLongTextToNotes({ values, adjustments }: RecordDraft) {
    for (const field of SHORTENED_FIELDS) {
      const limit = RECORD_LIMITS[field];
      if (!exceedsLimit(values[field], limit)) continue;
      const label = getTargetLabel(t, field, values.direction);
      appendNote(values, { label, text: values[field] });
      values[field] = shortenText(values[field], limit);
      adjustments.push({ code: 'importing.adjustments.shortened', values: { label, limit } });
    }
  }

  function checkTextLimits({ values: draftValues, problems }: RecordDraft) {
    const { notes, registerNo } = draftValues;
    if (exceedsLimit(notes, RECORD_LIMITS.notes)) {
      const values = { limit: RECORD_LIMITS.notes, length: countCodePoints(notes) };
      problems.push({ code: 'importing.problems.notesTooLong', values });
    }
    if (exceedsLimit(registerNo, REGISTER_NO_LIMIT)) {
      problems.push({ code: 'importing.problems.numberTooLong', values: { limit: REGISTER_NO_LIMIT } });
    }
    if (exceedsLimit(splitCategoryText(draftValues).name, CATEGORY_LIMITS.name)) {
      problems.push({ code: 'importing.problems.categoryTooLong', values: { limit: CATEGORY_LIMITS.name } });
    }
  }

  return (draft: RecordDraft) => {
    fillRequiredText(draft);
    moveLongTextToNotes(draft);
    checkTextLimits(draft);
    if (draft.problems.length > 0) return;
    // The category gets its id only when the import runs, which replaces this one.
    const { data, error } = recordSchema.safeParse({ ...draft.values, categoryId: 'unassigned' });
    Object.assign(draft.values, data);
    for (const { message } of error?.issues ?? []) {
      draft.problems.push({ code: 'common.errors.invalidInput', values: { reason: message } });
    }
  };
}
