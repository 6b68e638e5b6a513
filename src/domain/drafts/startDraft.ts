import { countCodePoints } from '../../i18n/countCodePoints';
import { chooseActiveCategory } from '../categories/categories';
import { getToday } from '../dates/calendarDates';
import { findRecord } from '../records/getRecord';
import { createEmptyRecordInput, RECORD_LIMITS, type Direction, type RecordInput } from '../records/record';
import type { RegisterServices } from '../register/registerServices';
import { getSettings } from '../settings/settings';
import { findDraft, type Draft } from './drafts';
import { createNewRecordValues, createStoredRecordValues, type RecordFormValues } from './formValues';

export type FormRequest =
  | { mode: 'create'; direction: Direction }
  | { mode: 'reply'; incomingRecordId: string }
  | { mode: 'edit'; recordId: string }
  | { mode: 'resumeDraft' };

function createDraft(target: Draft['target'], values: RecordFormValues): Draft {
  return { target, initialValues: values, values };
}

async function startNewRecord({ database, clock }: RegisterServices, direction: Direction) {
  const { lastCategoryId, defaultHandler } = await getSettings(database);
  const { id: categoryId } = await chooseActiveCategory(database, lastCategoryId);
  const values = createNewRecordValues({
    ...createEmptyRecordInput({ direction, categoryId, documentDate: getToday(clock) }),
    handler: direction === 'in' ? defaultHandler : '',
  });
  return createDraft({ mode: 'create' }, values);
}

async function startReply({ database, clock, localization }: RegisterServices, incomingRecordId: string) {
  const incoming = await findRecord(database, incomingRecordId);
  if (!incoming) return null;
  const { id: categoryId } = await chooseActiveCategory(database, incoming.categoryId);
  const replyTitle = localization.t('form.reply.recordTitle', { title: incoming.title });
  const values = createNewRecordValues({
    ...createEmptyRecordInput({ direction: 'out', categoryId, documentDate: getToday(clock) }),
    title: countCodePoints(replyTitle) <= RECORD_LIMITS.title ? replyTitle : incoming.title,
    organization: incoming.organization,
  });
  return createDraft({ mode: 'reply', incomingRecordId }, values);
}

async function startEdit({ database }: RegisterServices, recordId: string) {
  const record = await findRecord(database, recordId);
  return record && createDraft({ mode: 'edit', recordId }, createStoredRecordValues(record));
}

/** What the form opens with. Null when the record or the draft that `request` names does not exist. */
export function startDraft(services: RegisterServices, request: FormRequest): Promise<Draft | null> {
  switch (request.mode) {
    case 'create':
      return startNewRecord(services, request.direction);
    case 'reply':
      return startReply(services, request.incomingRecordId);
    case 'edit':
      return startEdit(services, request.recordId);
    case 'resumeDraft':
      return findDraft(services.database);
  }
}

/** The form that follows "Save and add another". */
export function startFollowingDraft({
  direction,
  categoryId,
  documentDate,
  handler,
  signer,
}: RecordInput): Draft {
  const input = { ...createEmptyRecordInput({ direction, categoryId, documentDate }), handler, signer };
  return createDraft({ mode: 'create' }, createNewRecordValues(input));
}
