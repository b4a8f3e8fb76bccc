import type {ReactElement} from 'react';
import {useCreateReportMutation} from '../api/safety';
import {PromptSheet} from './PromptSheet';

type Props = {userId: string; messageId?: string; onClose: () => void};

export function ReportSheet({userId, messageId, onClose}: Props): ReactElement {
  const [createReport] = useCreateReportMutation();
  const subject = messageId ? 'message' : 'profile';
  return (
    <PromptSheet
      title={`Report this ${subject}`}
      label="What is wrong?"
      hint={`The organisers will see this ${subject}, your reason and your name. The person is not told.`}
      submitLabel="Send report"
      successText="Report sent to the organisers"
      onSubmit={reason => createReport({userId, messageId, reason})}
      onClose={onClose}
    />
  );
}
