import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { QueryContent } from '../../components/QueryContent';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { StorageUsage } from '../../domain/register/storageUsage';
import { useLocalization } from '../../i18n/useLocalization';
import type { ScreenProps } from '../../navigation/routes';
import { useStorageUsage } from '../../queries/storageUsage';
import { useServices } from '../../queries/useServices';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { TrayIllustration } from '../../ui/TrayIllustration';

const STORAGE_PARTS = ['records', 'photos', 'exports', 'replacedData', 'total'] as const;

function StorageCard({ usage }: { usage: StorageUsage }) {
  const { t, formatByteCount } = useLocalization();
  return (
    <Card>
      {STORAGE_PARTS.filter((part) => usage[part] > 0).map((part) => (
        <ListRow
          key={part}
          title={t(`settings.about.storage.${part}`)}
          value={formatByteCount(usage[part])}
          valueVariant={part === 'total' ? 'detailStrong' : 'detail'}
        />
      ))}
    </Card>
  );
}

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useLocalization();
  const { system } = useServices();
  useScreenHeader({ title: t('settings.about.title') });
  return (
    <ScrollScreen>
      <Message
        illustration={<TrayIllustration />}
        title={t('common.appName')}
        description={t('settings.about.version', { version: system.appVersion })}
      />
      <Card>
        <ListRow
          leading={<IconTile glyph={ShieldCheck} tone="success" />}
          title={t('settings.about.localOnly.title')}
          subtitle={t('settings.about.localOnly.description')}
        />
        <ListRow
          leading={<IconTile glyph={TriangleAlert} tone="warning" />}
          title={t('settings.about.uninstalling.title')}
          subtitle={t('settings.about.uninstalling.description')}
        />
        <ListRow
          leading={<IconTile glyph={HardDriveDownload} />}
          title={t('settings.about.copies.title')}
          subtitle={t('settings.about.copies.description')}
          onPress={() => navigation.navigate('Backup')}
        />
      </Card>
      <Section title={t('settings.about.storage.title')}>
        <QueryContent query={useStorageUsage()}>{(usage) => <StorageCard usage={usage} />}</QueryContent>
      </Section>
    </ScrollScreen>
  );
}
