import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Finding } from '../../domain/integrity/checkData';
import { useLocalization } from '../../i18n/useLocalization';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Message } from '../../ui/Message';
import { Section } from '../../ui/Section';
import { useAnnouncement } from '../../ui/useAnnouncement';

const OUTCOME_APPEARANCES = {
  clean: { icon: CircleCheck, tone: 'success' },
  repaired: { icon: Wrench, tone: 'success' },
  unresolved: { icon: TriangleAlert, tone: 'warning' },
} as const;

function getOutcome(findings: Finding[]): keyof typeof OUTCOME_APPEARANCES {
  if (findings.length === 0) return 'clean';
  return findings.every(({ isRepaired }) => isRepaired) ? 'repaired' : 'unresolved';
}

function FindingRow({ finding: { kind, count, isRepaired } }: { finding: Finding }) {
  const { t } = useLocalization();
  return (
    <ListRow
      leading={
        isRepaired ? (
          <IconTile glyph={Check} tone="success" />
        ) : (
          <IconTile glyph={TriangleAlert} tone="warning" />
        )
      }
      title={t(`integrity.problems.${kind}.title`, { count })}
      subtitle={t(`integrity.problems.${kind}.description`)}
    />
  );
}

function UnresolvedFindingCard({ finding }: { finding: Finding }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { records, unlistedRecordCount } = finding;
  return (
    <Card>
      <FindingRow finding={finding} />
      {records.map(({ id, title, registerNo }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={registerNo}
          onPress={() => navigation.navigate('RecordDetail', { recordId: id })}
        />
      ))}
      {unlistedRecordCount > 0 && (
        <ListRow
          title={t('integrity.unlistedRecords', { count: unlistedRecordCount })}
          titleColor="textTertiary"
        />
      )}
    </Card>
  );
}

export function CheckResult({ findings }: { findings: Finding[] }) {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const outcome = getOutcome(findings);
  const title = t(`integrity.results.${outcome}.title`);
  const unresolvedFindings = findings.filter(({ isRepaired }) => !isRepaired);
  const repairedFindings = findings.filter(({ isRepaired }) => isRepaired);
  useAnnouncement(title);
  return (
    <>
      <Message
        {...OUTCOME_APPEARANCES[outcome]}
        title={title}
        description={t(`integrity.results.${outcome}.description`)}
      />
      {unresolvedFindings.length > 0 && (
        <Section title={t('integrity.unresolved')}>
          {unresolvedFindings.map((finding) => (
            <UnresolvedFindingCard key={finding.kind} finding={finding} />
          ))}
          {findings.some(({ kind }) => kind === 'damagedDatabase') && (
            <Button label={t('backup.restore.action')} onPress={() => navigation.navigate('Restore')} />
          )}
        </Section>
      )}
      {repairedFindings.length > 0 && (
        <Section title={t('integrity.repaired')}>
          <Card>
            {repairedFindings.map((finding) => (
              <FindingRow key={finding.kind} finding={finding} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
