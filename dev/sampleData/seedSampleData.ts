import { addPhotos } from '../../src/domain/attachments/addPhotos';
import type { AttachmentKind } from '../../src/domain/attachments/attachment';
import { updatePhoto } from '../../src/domain/attachments/updatePhoto';
import { createCategory, listCategories } from '../../src/domain/categories/categories';
import { addDays, getCurrentInstant, getToday } from '../../src/domain/dates/calendarDates';
import { insertRecords, type NewRecord } from '../../src/domain/records/insertRecords';
import { createEmptyRecordInput } from '../../src/domain/records/record';
import type { RegisterServices } from '../../src/domain/register/registerServices';
import { updateSettings } from '../../src/domain/settings/settings';
import { joinPath, TEMPORARY_DIRECTORY } from '../../src/services/files';
import { drawLetter } from './drawLetter';
import { listSampleDocuments, SAMPLE_CATEGORIES, type SampleDocument } from './sampleDocuments';

function buildNewRecord(services: RegisterServices, document: SampleDocument, categoryId: string): NewRecord {
  const today = getToday(services.clock);
  const { fields, ageDayCount, deadlineDayOffset } = document;
  const documentDate = addDays(today, -ageDayCount);
  return {
    ...createEmptyRecordInput({ direction: fields.direction, categoryId, documentDate }),
    ...fields,
    id: services.cryptography.createId(),
    deadline: deadlineDayOffset === undefined ? null : addDays(today, deadlineDayOffset),
  };
}

async function addLetterPhoto(services: RegisterServices, record: NewRecord, kind: AttachmentKind) {
  const sourcePath = joinPath(TEMPORARY_DIRECTORY, `${services.cryptography.createId()}.svg`);
  const title = kind === 'cover' ? record.title : 'Acknowledgement of receipt';
  await services.files.writeBytes(sourcePath, drawLetter({ organization: record.organization, title }));
  for (const { id } of await addPhotos(services, { recordId: record.id, sourcePaths: [sourcePath] })) {
    await updatePhoto(services, { attachmentId: id, kind, caption: '' });
  }
}

/** Fills a new register with six months of a small office's letters. Returns the records, oldest first. */
export async function seedSampleData(services: RegisterServices): Promise<NewRecord[]> {
  const { database, clock } = services;
  await updateSettings(database, { officeName: 'Eastbridge Community Office', defaultHandler: 'J. Rivera' });
  for (const category of SAMPLE_CATEGORIES) await createCategory(services, category);
  const categoryIdByCode = new Map((await listCategories(database)).map(({ code, id }) => [code, id]));

  const samples = listSampleDocuments().map((document) => ({
    record: buildNewRecord(services, document, categoryIdByCode.get(document.categoryCode) as string),
    photoKinds: document.photoKinds ?? [],
  }));
  const records = samples.map(({ record }) => record);
  await database
    .transaction()
    .execute((transaction) =>
      insertRecords(transaction, records, { createdAt: getCurrentInstant(clock), historyKind: 'created' }),
    );
  for (const { record, photoKinds } of samples) {
    for (const kind of photoKinds) await addLetterPhoto(services, record, kind);
  }
  return records;
}
