import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Hash from 'lucide-react-native/icons/hash';

import { FailureNotice } from '../../components/FailureNotice';
import { SPREADSHEET_ROW_LIMITS } from '../../domain/spreadsheets/spreadsheetFormats';
import { useLocalization } from '../../i18n/useLocalization';
import type { ImportFlow } from '../../queries/importing';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { TrayIllustration } from '../../ui/TrayIllustration';

export function StartStep({ flow }: { flow: ImportFlow }) {
  const { t } = useLocalization();
  const limits = { workbookLimit: SPREADSHEET_ROW_LIMITS.xlsx, textLimit: SPREADSHEET_ROW_LIMITS.csv };
  const footer = (
    <>
      <FailureNotice
        error={flow.error}
        title={t('importing.start.failedTitle')}
        fallbackKey="importing.errors.readFailed"
      />
      <Button
        label={t('importing.start.chooseFile')}
        icon={FolderOpen}
        isBusy={flow.isPicking}
        onPress={flow.pickFile}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Message
        illustration={<TrayIllustration />}
        title={t('importing.start.title')}
        description={t('importing.start.description')}
      />
      <Card>
        <ListRow
          leading={<IconTile glyph={FileSpreadsheet} />}
          title={t('importing.start.formatsTitle')}
          subtitle={t('importing.start.formats', limits)}
        />
        <ListRow
          leading={<IconTile glyph={Hash} />}
          title={t('importing.start.numbersTitle')}
          subtitle={t('importing.start.numbers')}
        />
        <ListRow
          leading={<IconTile glyph={Eye} />}
          title={t('importing.start.previewTitle')}
          subtitle={t('importing.start.preview')}
        />
      </Card>
    </ScrollScreen>
  );
}
