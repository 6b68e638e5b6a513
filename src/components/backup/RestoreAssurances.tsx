import Hash from 'lucide-react-native/icons/hash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

/** The number log of an unreadable register is unknown, so its numbers cannot be promised to stay taken. */
export function RestoreAssurances({ isRegisterReadable }: { isRegisterReadable: boolean }) {
  const { t } = useLocalization();
  return (
    <Card>
      <ListRow
        leading={<IconTile glyph={Undo2} />}
        title={t('backup.restore.kept.title')}
        subtitle={t('backup.restore.kept.description')}
      />
      {isRegisterReadable && (
        <ListRow
          leading={<IconTile glyph={Hash} />}
          title={t('backup.restore.numbers.title')}
          subtitle={t('backup.restore.numbers.description')}
        />
      )}
    </Card>
  );
}
