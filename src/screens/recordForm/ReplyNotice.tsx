import Reply from 'lucide-react-native/icons/reply';

import { useLocalization } from '../../i18n/useLocalization';
import { useRecord } from '../../queries/records';
import { Notice } from '../../ui/Notice';

export function ReplyNotice({ incomingRecordId }: { incomingRecordId: string }) {
  const { t } = useLocalization();
  const { data: incoming } = useRecord(incomingRecordId);
  if (!incoming) return null;
  const title = t('form.reply.notice', { registerNo: incoming.registerNo });
  return <Notice tone="accent" icon={Reply} title={title} message={incoming.title} />;
}
