import { drawLetter } from '../../../dev/sampleData/drawLetter';
import { createTemporaryPath } from '../../../dev/standIns/disk';
import type { NodeServices } from '../../../dev/standIns/nodeServices';
import { addPhotos } from '../../../src/domain/attachments/addPhotos';
import type { AttachmentKind } from '../../../src/domain/attachments/attachment';
import { updatePhoto } from '../../../src/domain/attachments/updatePhoto';
import { buildAppLink } from '../../../src/domain/links/appLinks';
import type { CreateRecordInput } from '../../../src/domain/records/createRecord';
import type { RegisterRecord } from '../../../src/domain/records/record';
import type { RegisterServices } from '../../../src/domain/register/registerServices';
import { createIncomingRecord } from '../recordBuilders';

type SceneServices = NodeServices & RegisterServices;

/** An overdue incoming record, on which the app then launches. */
export async function seedOpenedRecord(services: SceneServices, overrides: Partial<CreateRecordInput> = {}) {
  const record = await createIncomingRecord(services, {
    title: 'Fire safety inspection findings',
    organization: 'County Fire Service',
    documentDate: '2026-03-09',
    letterDate: '2026-03-06',
    deadline: '2026-03-16',
    externalDocNo: 'CFS/26/0318',
    handler: 'J. Rivera',
    status: 'in_progress',
    notes: 'Two extinguishers on the second floor are past their service date.',
    ...overrides,
  });
  services.links.initialUrl = buildAppLink({ screen: 'record', recordId: record.id });
  return record;
}

export async function seedLetterPhoto(
  services: SceneServices,
  record: RegisterRecord,
  details: { kind: AttachmentKind; caption?: string },
) {
  const sourcePath = createTemporaryPath('svg');
  await services.files.writeBytes(sourcePath, drawLetter(record));
  const [attachment] = await addPhotos(services, { recordId: record.id, sourcePaths: [sourcePath] });
  await updatePhoto(services, { attachmentId: attachment!.id, ...details });
  return attachment!;
}
