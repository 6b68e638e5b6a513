import type { MessageKey, Translate } from '../../i18n/localization';
import type { SheetRow } from '../spreadsheets/sheet';

/** Translated when it is shown, because a plan can hold 100,000 of them. */
export interface RowMessage {
  code: MessageKey;
  values?: Record<string, string | number>;
}

export interface RowReport {
  row: SheetRow;
  messages: RowMessage[];
}

/** `skipped` is for rows that are not records. An `adjusted` row is imported, with a change. */
export const REPORT_KINDS = ['rejected', 'adjusted', 'present', 'skipped'] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export type RowReports = Record<ReportKind, RowReport[]>;

export function describeReport(t: Translate, { messages }: RowReport): string {
  return messages.map(({ code, values }) => t(code, values)).join(' ');
}
