import Database from 'lucide-react-native/icons/database';
import Images from 'lucide-react-native/icons/images';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Search from 'lucide-react-native/icons/search';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { FailureNotice } from '../../components/FailureNotice';
import { ProgressScreen } from '../../components/ProgressScreen';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useLocalization } from '../../i18n/useLocalization';
import { useCheckData } from '../../queries/integrity';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { CheckResult } from './CheckResult';

const CHECKS = [
  { name: 'database', icon: Database },
  { name: 'numbers', icon: ListOrdered },
  { name: 'search', icon: Search },
  { name: 'files', icon: Images },
] as const;

function CheckList({ tone }: { tone: 'accent' | 'success' }) {
  const { t } = useLocalization();
  return (
    <Section title={t('integrity.checks.title')}>
      <Card>
        {CHECKS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile glyph={icon} tone={tone} />}
            title={t(`integrity.checks.${name}.title`)}
            subtitle={t(`integrity.checks.${name}.description`)}
          />
        ))}
      </Card>
    </Section>
  );
}

export function CheckDataScreen() {
  const { t } = useLocalization();
  const { data: findings, error, isPending, mutate, progress, cancelJob } = useCheckData();
  useScreenHeader({ title: t('integrity.title') });

  if (isPending) {
    return (
      <ProgressScreen
        icon={Stethoscope}
        title={t('integrity.running')}
        progress={progress}
        onCancel={cancelJob}
      />
    );
  }
  if (findings) {
    return (
      <ScrollScreen
        footer={<Button label={t('integrity.checkAgain')} variant="secondary" onPress={mutate} />}
      >
        <CheckResult findings={findings} />
        {findings.length === 0 && <CheckList tone="success" />}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <>
          <FailureNotice error={error} fallbackKey="integrity.failed" />
          <Button label={t('integrity.start')} onPress={mutate} />
        </>
      }
    >
      <Message
        icon={Stethoscope}
        title={t('integrity.intro.title')}
        description={t('integrity.intro.description')}
      />
      <CheckList tone="accent" />
    </ScrollScreen>
  );
}
