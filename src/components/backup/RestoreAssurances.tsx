import Hash from 'lucide-react-native/icons/hash';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { useLocalization } from '../../i18n/useLocalization';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export function RestoreAssurances() {
  const { t } = useLocalization();
  return (
    <Card>
      <ListRow
        leading={<IconTile glyph={Undo2} />}
        title={t('backup.restore.kept.title')}
        subtitle={t('backup.restore.kept.description')}
      />
      <ListRow
        leading={<IconTile glyph={Hash} />}
        title={t('backup.restore.numbers.title')}
        subtitle={t('backup.restore.numbers.description')}
      />
    </Card>
  );
}
