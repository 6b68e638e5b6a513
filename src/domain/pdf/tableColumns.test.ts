import type { TableColumn } from './table';
import { layOutColumns } from './tableColumns';

const LONG_LABEL = 'Observaciones';

function getWidths(columns: TableColumn[], tableWidth: number) {
  return layOutColumns({ columns, rows: [] }, tableWidth).map(({ width }) => Math.round(width));
}

test('flexible columns share the width by weight, whatever the length of their labels', () => {
  const columns = [
    { label: 'A', weight: 3 },
    { label: LONG_LABEL, weight: 2 },
  ];

  expect(getWidths(columns, 250)).toEqual([150, 100]);
});

test('a flexible column with a small share is still as wide as its label', () => {
  const [labelWidth = 0] = getWidths(
    [
      { label: LONG_LABEL, maxWidth: 0 },
      { label: 'A', weight: 1 },
    ],
    250,
  );
  const columns = [
    { label: 'A', weight: 99 },
    { label: LONG_LABEL, weight: 1 },
  ];

  expect(getWidths(columns, 250)).toEqual([250 - labelWidth, labelWidth]);
});

test('columns shrink when their labels are wider than the table', () => {
  const columns = [
    { label: LONG_LABEL, maxWidth: 100 },
    { label: LONG_LABEL, weight: 1 },
  ];

  expect(getWidths(columns, 60)).toEqual([30, 30]);
});
