import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExportJobSheet } from '../../components/exports/ExportJobSheet';
import { useExportJob } from '../../components/exports/useExportJob';
import { QueryContent } from '../../components/QueryContent';
import { getEnclosingRange, type CalendarDate, type DateRange } from '../../domain/dates/calendarDates';
import type { ExportFormat } from '../../domain/exports/exportFile';
import { exportRecords } from '../../domain/exports/exportRecords';
import { APPENDIX_PHOTO_LIMIT } from '../../domain/pdf/pdfLimits';
import { DIRECTIONS, type Direction, type RecordStatus } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useExportPlan } from '../../queries/exports';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { spacing } from '../../ui/tokens';
import { DatePresetRow, DateRangeRow } from './DateRangeControls';
import { CategoryRow, FormatRow, StatusesRow } from './ExportOptionRows';
import { ExportPlanSummary } from './ExportPlanSummary';

export function ExportForm({ today }: { today: CalendarDate }) {
  const { t } = useLocalization();
  const exportJob = useExportJob();
  const [direction, setDirection] = useState<Direction | undefined>('in');
  const [chosenRange, setChosenRange] = useState<DateRange>();
  const [statuses, setStatuses] = useState<RecordStatus[]>();
  const [categoryId, setCategoryId] = useState<string>();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [includesPhotos, setIncludesPhotos] = useState(false);

  const dateRange = chosenRange ?? getEnclosingRange(today, 'month');
  const request = { filter: { direction, dateRange, statuses, categoryId }, format, includesPhotos };
  const planQuery = useExportPlan(request);
  const directionOptions = [
    ...DIRECTIONS.map((value) => ({ value, label: t(`common.directions.${value}`) })),
    { value: undefined, label: t('exporting.bothDirections') },
  ];

  return (
    <View style={styles.form}>
      <SegmentedControl
        label={t('common.direction')}
        options={directionOptions}
        value={direction}
        onChange={setDirection}
      />
      <DatePresetRow range={dateRange} onChange={setChosenRange} today={today} />
      <Card>
        <DateRangeRow range={dateRange} onChange={setChosenRange} />
        <StatusesRow value={statuses} onChange={setStatuses} />
        <CategoryRow value={categoryId} onChange={setCategoryId} />
        <FormatRow value={format} onChange={setFormat} />
        {format === 'pdf' && (
          <SwitchRow
            title={t('exporting.photoAppendix')}
            subtitle={t('exporting.photoAppendixLimit', { limit: APPENDIX_PHOTO_LIMIT })}
            isOn={includesPhotos}
            onChange={setIncludesPhotos}
          />
        )}
      </Card>
      <Button
        label={t('exporting.create', { format: t(`exporting.formats.${format}`) })}
        isDisabled={planQuery.data?.outcome !== 'ready'}
        onPress={() => exportJob.start((services, control) => exportRecords(services, request, control))}
        style={styles.createButton}
      />
      <QueryContent query={planQuery}>
        {(plan) => <ExportPlanSummary plan={plan} onUseRange={setChosenRange} />}
      </QueryContent>
      <ExportJobSheet job={exportJob} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.sm }, createButton: { marginTop: spacing.sm } });
