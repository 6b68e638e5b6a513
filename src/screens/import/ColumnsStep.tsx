import { useState } from 'react';

import { DirectionSwitch } from '../../components/DirectionSwitch';
import {
  assignColumn,
  getTargetLabel,
  IMPORT_FIELDS,
  isField,
  type ColumnTarget,
} from '../../domain/importing/importFields';
import { findDirectionWithoutDate } from '../../domain/importing/importSettings';
import type { TableColumn } from '../../domain/importing/tableColumns';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { OptionSheet, type SheetOption } from '../../ui/OptionSheet';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { useSheet } from '../../ui/useSheet';
import { ColumnRow } from './ColumnRow';
import { ContinueFooter } from './ContinueFooter';
import { StepHeading } from './StepHeading';
import type { StepProps } from './stepProps';

export function ColumnsStep({ flow, session }: StepProps) {
  const { t } = useLocalization();
  const { table, settings } = session;
  const [direction, setDirection] = useState(settings.direction);
  const [editedColumn, setEditedColumn] = useState<TableColumn | null>(null);
  const targetSheet = useSheet();
  const targets = settings.columnTargets[direction];
  const columns = table.columns.filter((column) => column !== table.directionColumn);
  const directionWithoutDate = findDirectionWithoutDate(session);
  const disabledReason =
    directionWithoutDate &&
    t('importing.columns.dateRequired', { field: getTargetLabel(t, 'documentDate', directionWithoutDate) });

  function buildOption(target: ColumnTarget): SheetOption<ColumnTarget | undefined> {
    const otherColumn = columns.find((column) => column !== editedColumn && targets[column.index] === target);
    const detail =
      otherColumn && isField(target) ? t('importing.columns.takenBy', { label: otherColumn.label }) : '';
    return { value: target, label: getTargetLabel(t, target, direction), detail };
  }

  function openTargetSheet(column: TableColumn) {
    setEditedColumn(column);
    targetSheet.open();
  }

  function selectTarget(target: ColumnTarget | undefined) {
    if (!editedColumn || !target) return;
    const columnTargets = {
      ...settings.columnTargets,
      [direction]: assignColumn(targets, editedColumn.index, target),
    };
    flow.updateSession({ ...session, settings: { ...settings, columnTargets } });
  }

  return (
    <ScrollScreen
      footer={
        <ContinueFooter
          error={flow.error}
          disabledReason={disabledReason}
          onContinue={() => flow.startReview(session)}
        />
      }
    >
      <StepHeading
        stepName="columns"
        title={t('importing.columns.title')}
        description={t('importing.columns.description')}
      />
      {table.directionColumn && <DirectionSwitch value={direction} onChange={setDirection} />}
      <Card>
        {columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            target={targets[column.index] ?? 'ignore'}
            direction={direction}
            onPress={() => openTargetSheet(column)}
          />
        ))}
      </Card>
      <OptionSheet
        controller={targetSheet}
        title={editedColumn?.label ?? ''}
        options={(['appendToNotes', 'ignore', ...IMPORT_FIELDS[direction]] as const).map(buildOption)}
        value={editedColumn ? targets[editedColumn.index] : undefined}
        onSelect={selectTarget}
      />
    </ScrollScreen>
  );
}
