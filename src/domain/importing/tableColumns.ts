import { utils } from '@e965/xlsx';

import type { Translate } from '../../i18n/localization';
import { hasValue, type DateSystem, type SheetRow } from '../spreadsheets/sheet';
import { isBlankValue } from './cellMarkers';
import { matchHeader, type HeaderMatch } from './headerMeanings';
import { parseDateText } from './parseDateText';
import { matchDirection } from './valueWordings';

export interface TableColumn {
  /** The index of its cell in a row. */
  index: number;
  /** The header, or the column's letter where it has none. */
  label: string;
  headerMatch: HeaderMatch | null;
  /** Its first distinct values. Empty when the column is. */
  sampleValues: string[];
}

const SAMPLE_VALUE_COUNT = 20;

function collectSampleValues(rows: SheetRow[]): (string[] | undefined)[] {
  const samplesByColumn: (string[] | undefined)[] = [];
  for (const { cells } of rows) {
    cells.forEach((cell, columnIndex) => {
      if (!hasValue(cell)) return;
      const samples = (samplesByColumn[columnIndex] ??= []);
      if (samples.length < SAMPLE_VALUE_COUNT && !samples.includes(cell)) samples.push(cell);
    });
  }
  return samplesByColumn;
}

export function listColumns(t: Translate, headers: string[], rows: SheetRow[]): TableColumn[] {
  const samplesByColumn = collectSampleValues(rows);
  const columnIndexes = Array.from(Array(Math.max(headers.length, samplesByColumn.length)).keys());
  return columnIndexes
    .filter((index) => headers[index] || samplesByColumn[index])
    .map((index) => ({
      index,
      label:
        headers[index]?.replace(/\s+/g, ' ') ||
        t('importing.columns.unnamed', { letter: utils.encode_col(index) }),
      headerMatch: matchHeader(headers[index] ?? ''),
      sampleValues: samplesByColumn[index] ?? [],
    }));
}

/** True when `matches` holds for at least half of the values. The rest may be typing errors. */
export function matchesMostValues(values: string[], matches: (value: string) => unknown): boolean {
  return values.length > 0 && values.filter(matches).length >= values.length / 2;
}

/** Digits alone, such as 45001, are more often a number than a date that lost its format. */
export function containsWrittenDates(dateSystem: DateSystem, { sampleValues }: TableColumn): boolean {
  const values = sampleValues.filter((value) => !isBlankValue(value));
  return matchesMostValues(values, (value) => /\D/.test(value) && parseDateText(value, dateSystem));
}

/** The values decide, because "Type" and "Dirección" have other meanings too. */
export function isDirectionColumn({ headerMatch, sampleValues }: TableColumn): boolean {
  return headerMatch?.meaning === 'direction' && matchesMostValues(sampleValues, matchDirection);
}
