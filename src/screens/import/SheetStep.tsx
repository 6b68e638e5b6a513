import { StyleSheet, View } from 'react-native';

import { DirectionSwitch } from '../../components/DirectionSwitch';
import { selectTable } from '../../domain/importing/importSession';
import { getTableLabel, type ImportTable } from '../../domain/importing/importTable';
import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { OptionRow } from '../../ui/OptionRow';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ContinueFooter } from './ContinueFooter';
import { StepHeading } from './StepHeading';
import type { StepProps } from './stepProps';
import { TextFormatSection } from './TextFormatSection';

const SHOWN_CELL_COUNT = 5;

function FirstRowCard({ table: { columns, rows } }: { table: ImportTable }) {
  const cells = rows[0]?.cells ?? [];
  const filledColumns = columns.filter(({ index }) => cells[index]).slice(0, SHOWN_CELL_COUNT);
  return (
    <Card isPadded>
      {filledColumns.map(({ index, label }) => (
        <View key={index} accessible style={styles.cell}>
          <Text variant="detail" color="textTertiary" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Text variant="detail" numberOfLines={2} style={styles.value}>
            {cells[index]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

function SheetChoice({ flow, session }: StepProps) {
  const { t } = useLocalization();
  return (
    <Section title={t('importing.sheet.sheets')} footer={t('importing.sheet.sheetsFooter')}>
      <Card>
        {session.source.tables.map((table) => (
          <OptionRow
            key={getTableLabel(t, table)}
            title={getTableLabel(t, table)}
            value={
              session.importedTables.includes(table)
                ? t('importing.sheet.imported')
                : t('importing.rowCount', { count: table.rows.length })
            }
            isSelected={table === session.table}
            onPress={() => flow.updateSession(selectTable(session, table))}
          />
        ))}
      </Card>
    </Section>
  );
}

export function SheetStep({ flow, session }: StepProps) {
  const { t } = useLocalization();
  const { source, table, settings } = session;
  const rowCount = t('importing.rowCount', { count: table.rows.length });
  const showColumns = () => flow.updateSession({ ...session, step: { name: 'columns' } });
  return (
    <ScrollScreen footer={<ContinueFooter error={flow.error} onContinue={showColumns} />}>
      <StepHeading
        stepName="sheet"
        title={source.file.name}
        description={[getTableLabel(t, table), rowCount].filter(Boolean).join(' · ')}
      />
      {source.tables.length > 1 && <SheetChoice flow={flow} session={session} />}
      {table.directionColumn ? (
        <Notice
          tone="accent"
          message={t('importing.sheet.directionFromColumn', { label: table.directionColumn.label })}
        />
      ) : (
        <Section title={t('importing.sheet.direction')}>
          <DirectionSwitch
            value={settings.direction}
            onChange={(direction) => flow.updateSession({ ...session, settings: { ...settings, direction } })}
          />
        </Section>
      )}
      <Section title={t('importing.sheet.firstRow')}>
        <FirstRowCard table={table} />
      </Section>
      <TextFormatSection flow={flow} session={session} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 2 },
  value: { flex: 3 },
});
