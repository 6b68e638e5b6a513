import BellRing from 'lucide-react-native/icons/bell-ring';

import { QueryContent } from '../../components/QueryContent';
import { useErrorDialog } from '../../components/useDialogs';
import { useScreenHeader } from '../../components/useScreenHeader';
import { useLocalization } from '../../i18n/useLocalization';
import { useReminderPlan, useSetRemindersEnabled } from '../../queries/reminders';
import { Card } from '../../ui/Card';
import { Message } from '../../ui/Message';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ReminderStatus } from './ReminderStatus';

export function RemindersScreen() {
  const { t } = useLocalization();
  const planQuery = useReminderPlan();
  const switchMutation = useSetRemindersEnabled();
  const showError = useErrorDialog();
  useScreenHeader({ title: t('reminders.title') });

  // Until the plan is read again, the switch shows the choice, so that it does not flick back.
  const isAwaitingPlan = switchMutation.isPending || (switchMutation.isSuccess && planQuery.isFetching);
  const pendingChoice = isAwaitingPlan ? switchMutation.variables?.isEnabled : undefined;

  return (
    <QueryContent query={planQuery}>
      {(plan) => (
        <ScrollScreen>
          <Message icon={BellRing} title={t('reminders.heading')} description={t('reminders.description')} />
          <Section footer={t('reminders.privacy')}>
            <Card>
              <SwitchRow
                title={t('reminders.title')}
                isOn={pendingChoice ?? plan.state !== 'off'}
                onChange={(isEnabled) =>
                  switchMutation.mutate({ isEnabled }, { onError: (error) => showError(error) })
                }
              />
            </Card>
          </Section>
          <ReminderStatus plan={plan} onRetry={() => void planQuery.refetch()} />
        </ScrollScreen>
      )}
    </QueryContent>
  );
}
