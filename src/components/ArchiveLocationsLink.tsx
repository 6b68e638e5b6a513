import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';

import { useLocalization } from '../i18n/useLocalization';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ArchiveLocationsLink() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        title={t('archive.browse')}
        leading={<IconTile glyph={Archive} />}
        onPress={() => navigation.navigate('ArchiveLocations')}
      />
    </Card>
  );
}
