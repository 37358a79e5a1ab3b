import {REPORT_REASONS, type ReportReason} from '@pintoku/common';
import {useApiMutation} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import type {IconName} from './Icon';
import Notice from './Notice';

const REASON_ICONS: Record<ReportReason, IconName> = {
  wrong_answer: 'close-circle-outline',
  hard_to_understand: 'help-circle-outline',
  inappropriate: 'emoticon-sad-outline',
  other: 'dots-horizontal-circle-outline',
};

interface ReportFormProps {
  explanationId: string;
  /** Reports this reply instead of the explanation. */
  chatMessageId?: string;
}

/** One tap on a reason sends the report. It goes inside a Dialog. */
const ReportForm = ({explanationId, chatMessageId}: ReportFormProps) => {
  const t = useText('player');
  const report = useApiMutation('createReport');
  if (report.isSuccess) {
    return <Notice tone="success" message={t('report.sent')} />;
  }
  return (
    <>
      <ErrorNotice error={report.error} />
      {REPORT_REASONS.map(reason => (
        <Button
          key={reason}
          variant="outline"
          icon={REASON_ICONS[reason]}
          label={t(`report.${reason}`)}
          isDisabled={report.isPending}
          onPress={() =>
            report.mutate({id: explanationId, body: {reason, chatMessageId}})
          }
        />
      ))}
    </>
  );
};

export default ReportForm;
