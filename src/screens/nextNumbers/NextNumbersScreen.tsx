import { NextNumberList } from '../../components/numbering/NextNumberList';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useLocalization } from '../../i18n/useLocalization';
import { Notice } from '../../ui/Notice';
import { ScrollScreen } from '../../ui/ScrollScreen';

export function NextNumbersScreen() {
  const { t } = useLocalization();
  useScreenHeader({ title: t('numbering.nextNumbers.title') });
  return (
    <ScrollScreen>
      <Notice message={t('numbering.nextNumbers.description')} />
      <NextNumberList />
    </ScrollScreen>
  );
}
