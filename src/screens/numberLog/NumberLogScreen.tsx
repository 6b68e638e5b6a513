import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionSwitch } from '../../components/DirectionSwitch';
import { ExportJobSheet } from '../../components/exports/ExportJobSheet';
import { useExportJob } from '../../components/exports/useExportJob';
import { QueryContent } from '../../components/QueryContent';
import { useScreenHeader } from '../../components/useScreenHeader';
import { exportNumberLogPdf } from '../../domain/numbering/log/exportNumberLogPdf';
import type { Direction } from '../../domain/records/record';
import { useLocalization } from '../../i18n/useLocalization';
import { useLogOutline } from '../../queries/numberLog';
import { EmptyState } from '../../ui/EmptyState';
import { FixedArea } from '../../ui/fontScale';
import { HeaderButton } from '../../ui/HeaderButton';
import { screenContent, spacing } from '../../ui/tokens';
import { LogFilters } from './LogFilters';
import { LogList } from './LogList';

interface LogSelection {
  direction: Direction;
  year?: number;
  /** Without it, all sections are shown. */
  sectionKey?: string;
}

export function NumberLogScreen() {
  const { t } = useLocalization();
  const exportJob = useExportJob();
  const [{ direction, year, sectionKey }, setSelection] = useState<LogSelection>({ direction: 'in' });
  const outlineQuery = useLogOutline({ direction, preferredYear: year });
  const outline = outlineQuery.data;
  const sections =
    outline?.sections.filter(({ key }) => sectionKey === undefined || key === sectionKey) ?? [];

  function exportPdf() {
    if (!outline) return;
    const input = { direction, year: outline.year, sections };
    exportJob.start((services, control) => exportNumberLogPdf(services, input, control));
  }

  useScreenHeader({
    title: t('numbering.log.title'),
    right: <HeaderButton label={t('numbering.log.exportPdf')} isDisabled={!outline} onPress={exportPdf} />,
  });

  return (
    <View style={styles.screen}>
      <FixedArea>
        <View style={styles.controls}>
          <DirectionSwitch value={direction} onChange={(value) => setSelection({ direction: value, year })} />
          {outline && (
            <LogFilters
              outline={outline}
              sectionKey={sectionKey}
              onYearChange={(value) => setSelection({ direction, year: value })}
              onSectionChange={(value) => setSelection({ direction, year, sectionKey: value })}
            />
          )}
        </View>
      </FixedArea>
      <QueryContent query={outlineQuery}>
        {(loadedOutline) =>
          loadedOutline ? (
            <LogList key={`${direction}/${loadedOutline.year}/${sectionKey}`} sections={sections} />
          ) : (
            <EmptyState
              icon={ListOrdered}
              title={t(`numbering.log.empty.${direction}`)}
              description={t('numbering.log.empty.description')}
            />
          )
        }
      </QueryContent>
      <ExportJobSheet job={exportJob} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { ...screenContent, gap: spacing.sm, paddingBottom: spacing.xs },
});
