import { RestoreFlow } from '../../components/backup/RestoreFlow';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useLocalization } from '../../i18n/useLocalization';

export function RestoreScreen() {
  const { t } = useLocalization();
  useScreenHeader({ title: t('backup.restore.title') });
  return <RestoreFlow isRegisterOpen />;
}
