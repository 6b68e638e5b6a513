import { listAttachments } from '../attachments/attachmentReads';
import { listCategories } from '../categories/categories';
import type { ExportFile } from '../exports/exportFile';
import { describeHistoryEntry } from '../history/describeHistoryEntry';
import type { JobControl } from '../jobs/jobControl';
import { getFieldLabel } from '../records/fieldLabels';
import { getRecord } from '../records/getRecord';
import type { RegisterRecord } from '../records/record';
import { listRecordHistory } from '../records/recordHistory';
import { listLinkedRecords } from '../records/recordLinks';
import { isVoided } from '../records/statusRules';
import type { RegisterServices } from '../register/registerServices';
import { appendTable } from './appendTable';
import { createSpacer, createTextBlock, stackBlocks, type Block, type TextModifier } from './blocks';
import { FONTS } from './fonts';
import { createFieldFormatter, getVoidRemark, listFieldNames } from './recordFields';
import { appendRecordPhotos } from './recordPhotos';
import { createReport } from './report';
import { savePdf } from './savePdf';
import type { TableSection } from './table';

const EMPTY_VALUE = '–';

function createMasthead({ localization }: RegisterServices, record: RegisterRecord, width: number): Block {
  const { t } = localization;
  const modifiers: TextModifier[] = isVoided(record) ? ['struck'] : [];
  return stackBlocks([
    createTextBlock(t(`pdf.record.directions.${record.direction}`), {
      font: FONTS.body,
      width,
      modifiers: ['muted'],
    }),
    createTextBlock(record.registerNo, { font: FONTS.title, width, modifiers: ['accent', ...modifiers] }),
    createSpacer(3),
    createTextBlock(record.title, { font: FONTS.heading, width, modifiers }),
    createSpacer(3),
    createTextBlock(getVoidRemark(t, record) ?? '', { font: FONTS.bodyBold, width }),
  ]);
}

async function readDetails(services: RegisterServices, record: RegisterRecord): Promise<TableSection> {
  const { database, localization } = services;
  const { t, formatInstant } = localization;
  const { direction } = record;
  const formatField = createFieldFormatter(localization, await listCategories(database));
  const linkedRecords = await listLinkedRecords(database, record.id);
  const fieldRows = listFieldNames(direction)
    .filter((name) => name !== 'registerNo' && name !== 'title')
    .map((name) => [getFieldLabel(t, name, direction), formatField(record, name) || EMPTY_VALUE]);
  const rows = [
    ...fieldRows,
    ...linkedRecords.map((linked) => [t(`detail.links.title.${direction}`), linked.registerNo]),
    [t('pdf.record.statusChanged'), formatInstant(record.statusChangedAt)],
  ];
  return {
    heading: t('pdf.record.details'),
    columns: [
      { label: t('pdf.record.field'), weight: 1, isBold: true },
      { label: t('pdf.record.value'), weight: 3 },
    ],
    rows: rows.map((cells) => ({ cells })),
  };
}

async function readHistory(services: RegisterServices, record: RegisterRecord): Promise<TableSection> {
  const { t, formatInstant } = services.localization;
  const entries = await listRecordHistory(services.database, record.id);
  return {
    heading: t('history.title'),
    columns: [
      { label: t('pdf.record.time'), weight: 1 },
      { label: t('pdf.record.event'), weight: 3 },
    ],
    rows: entries.map((entry) => ({
      cells: [
        formatInstant(entry.occurredAt),
        describeHistoryEntry(services.localization, entry, record.direction).sentence,
      ],
    })),
  };
}

/** Prints one record with every field, its history and its photos. */
export async function exportRecordPdf(
  services: RegisterServices,
  { recordId }: { recordId: string },
  control: JobControl = {},
): Promise<ExportFile> {
  const { t } = services.localization;
  const record = await getRecord(services.database, recordId);
  const photos = await listAttachments(services.database, recordId);

  const title = t('pdf.record.title', { registerNo: record.registerNo });
  const { flow, toPrintJob } = await createReport(services, { title, orientation: 'portrait' });
  flow.appendBlock(createMasthead(services, record, flow.size.width));
  await appendTable(flow, await readDetails(services, record), { t, control });
  await appendTable(flow, await readHistory(services, record), { t, control });
  await appendRecordPhotos(services, { flow, photos }, control);

  return savePdf(
    services,
    { job: toPrintJob(), title, recordCount: 1, includesPhotos: photos.length > 0 },
    control,
  );
}
