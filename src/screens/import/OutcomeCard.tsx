import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Minus from 'lucide-react-native/icons/minus';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useErrorDialog } from '../../components/useDialogs';
import type { ImportSession } from '../../domain/importing/importSession';
import type { ImportPlan } from '../../domain/importing/planImport';
import { describeReport, REPORT_KINDS, type RowReport } from '../../domain/importing/rowReports';
import { hasValue } from '../../domain/spreadsheets/sheet';
import { useLocalization } from '../../i18n/useLocalization';
import { useSaveRejectedRows } from '../../queries/importing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow, rowStyles } from '../../ui/ListRow';
import { ListSheet } from '../../ui/ListSheet';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';
import { useSheet } from '../../ui/useSheet';
import { PlannedRecordRow } from './PlannedRecordRow';

const APPEARANCES = {
  added: { glyph: Plus, tone: 'success' },
  rejected: { glyph: CircleAlert, tone: 'danger' },
  adjusted: { glyph: PencilLine, tone: 'warning' },
  present: { glyph: CheckCheck, tone: 'neutral' },
  skipped: { glyph: Minus, tone: 'neutral' },
} as const;

function ReportRow({ report }: { report: RowReport }) {
  const { t } = useLocalization();
  return (
    <View accessible style={rowStyles.lines}>
      <Text variant="captionStrong" color="accent">
        {t('importing.reports.row', { rowNumber: report.row.rowNumber })}
      </Text>
      <Text>{describeReport(t, report)}</Text>
      <Text variant="caption" color="textTertiary" numberOfLines={2}>
        {report.row.cells.filter(hasValue).join(' · ')}
      </Text>
    </View>
  );
}

interface OutcomeRowProps<Item> {
  kind: keyof typeof APPEARANCES;
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}

function OutcomeRow<Item>({ kind, ...listProps }: OutcomeRowProps<Item>) {
  const { formatNumber } = useLocalization();
  const sheet = useSheet();
  return (
    <>
      <ListRow
        leading={<IconTile {...APPEARANCES[kind]} />}
        title={listProps.title}
        value={formatNumber(listProps.items.length)}
        valueVariant="bodyStrong"
        onPress={sheet.open}
      />
      <ListSheet controller={sheet} {...listProps} />
    </>
  );
}

/** How many rows have each outcome. A count opens its rows. */
export function OutcomeCard({ session, plan }: { session: ImportSession; plan: ImportPlan }) {
  const { t } = useLocalization();
  const showToast = useToast();
  const showError = useErrorDialog();
  const saveMutation = useSaveRejectedRows();
  const { records, reports } = plan;
  const isImported = session.step.name === 'result';

  function saveRejectedRows() {
    saveMutation.mutate(
      { session, plan },
      {
        onSuccess: (isSaved) => isSaved && showToast(t('importing.reports.saved')),
        onError: (error) => showError(error),
      },
    );
  }

  return (
    <>
      <Card>
        {records.length > 0 && (
          <OutcomeRow
            kind="added"
            title={t(isImported ? 'importing.result.added' : 'importing.preview.added')}
            items={records}
            renderItem={(record) => <PlannedRecordRow record={record} />}
          />
        )}
        {REPORT_KINDS.filter((kind) => reports[kind].length > 0).map((kind) => (
          <OutcomeRow
            key={kind}
            kind={kind}
            title={t(`importing.reports.${kind}`)}
            items={reports[kind]}
            renderItem={(report) => <ReportRow report={report} />}
          />
        ))}
      </Card>
      {reports.rejected.length > 0 && (
        <Button
          label={t('importing.reports.saveRejected')}
          variant="secondary"
          size="small"
          icon={Download}
          isBusy={saveMutation.isPending}
          onPress={saveRejectedRows}
        />
      )}
    </>
  );
}
