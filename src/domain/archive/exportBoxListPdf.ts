import type { Localization } from '../../i18n/localization';
import { DomainError } from '../errors/domainError';
import type { ExportFile } from '../exports/exportFile';
import { formatDateRange } from '../exports/describeFilter';
import type { JobControl } from '../jobs/jobControl';
import { listRecordsOldestFirst } from '../lists/recordPages';
import { countRecords } from '../lists/selectRecords';
import { exportTablePdf } from '../pdf/exportTablePdf';
import { PDF_RECORD_LIMIT } from '../pdf/pdfLimits';
import { getVoidRemark } from '../pdf/recordFields';
import type { TableColumn, TableRow } from '../pdf/table';
import type { RegisterRecord } from '../records/record';
import { isVoided } from '../records/statusRules';
import type { RegisterServices } from '../register/registerServices';

function buildColumns({ t }: Localization): TableColumn[] {
  return [
    { label: t('common.number'), maxWidth: 130, isBold: true },
    { label: t('common.date'), maxWidth: 90 },
    { label: t('common.direction'), maxWidth: 60 },
    { label: t('common.fields.title'), weight: 3 },
    { label: t('archive.boxList.organization'), weight: 2 },
    { label: t('common.fields.status'), maxWidth: 70 },
  ];
}

function buildRow({ t, formatDate }: Localization, record: RegisterRecord): TableRow {
  return {
    cells: [
      record.registerNo,
      formatDate(record.documentDate),
      t(`common.directions.${record.direction}`),
      record.title,
      record.organization,
      t(`common.statuses.${record.status}`),
    ],
    isStruckThrough: isVoided(record),
    remark: getVoidRemark(t, record),
  };
}

/** Prints the contents of one archive location, oldest first. */
export async function exportBoxListPdf(
  services: RegisterServices,
  { archiveLocation }: { archiveLocation: string },
  control?: JobControl,
): Promise<ExportFile> {
  const { database, localization } = services;
  const { t, formatNumber } = localization;
  const filter = { archiveLocation };
  const recordCount = await countRecords(database, filter);
  if (recordCount > PDF_RECORD_LIMIT) {
    throw new DomainError('archive.boxList.tooMany', { recordCount, limit: PDF_RECORD_LIMIT });
  }
  const records = await listRecordsOldestFirst(database, { filter, pageSize: PDF_RECORD_LIMIT });
  const from = records.at(0)?.documentDate;
  const to = records.at(-1)?.documentDate;
  if (!from || !to) throw new DomainError('archive.boxList.empty');

  return exportTablePdf(
    services,
    {
      title: t('archive.boxList.title', { location: archiveLocation }),
      orientation: 'portrait',
      facts: [
        { label: t('pdf.ledger.period'), value: formatDateRange(localization, { from, to }) },
        { label: t('pdf.ledger.records'), value: formatNumber(recordCount) },
      ],
      sections: [
        {
          columns: buildColumns(localization),
          rows: records.map((record) => buildRow(localization, record)),
        },
      ],
      recordCount,
    },
    control,
  );
}
