import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import { SectionLoadError } from '../../components/SectionLoadError';
import type { CalendarDate } from '../../domain/dates/calendarDates';
import { useLocalization } from '../../i18n/useLocalization';
import { useExportFiles } from '../../queries/exports';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Section } from '../../ui/Section';
import { ExportFileRow } from './ExportFileRow';

const PAGE_SIZE = 15;

export function ExportHistory({ today }: { today: CalendarDate }) {
  const { t } = useLocalization();
  const { data: exportFiles, isError, refetch } = useExportFiles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const title = t('exporting.history.title');

  if (isError) return <SectionLoadError title={title} onRetry={() => void refetch()} />;
  if (!exportFiles) return <LoadingState />;
  return (
    <Section title={title}>
      <Card>
        {exportFiles.length === 0 && (
          <ListRow
            title={t('exporting.history.emptyTitle')}
            subtitle={t('exporting.history.emptyMessage')}
            leading={<IconTile glyph={FolderOpen} tone="neutral" size="medium" />}
          />
        )}
        {exportFiles.slice(0, visibleCount).map((exportFile) => (
          <ExportFileRow key={exportFile.id} exportFile={exportFile} today={today} />
        ))}
      </Card>
      {exportFiles.length > visibleCount && (
        <Button
          label={t('exporting.history.showOlder')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
