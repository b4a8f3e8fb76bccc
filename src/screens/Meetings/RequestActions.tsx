import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {
  useAcceptMeetingMutation,
  useDeclineMeetingMutation,
} from '../../api/meetings';
import {Button} from '../../components/Button';
import {useConfirmation} from '../../components/ConfirmDialog';
import {ButtonRow, Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {MeetingRequestSheet} from '../../containers/MeetingRequestSheet';
import {reportResult} from '../../containers/results';
import {useDoubleTapGuard} from '../../containers/useDoubleTapGuard';
import type {MeetingView} from '../../containers/useMeetingViews';

export function RequestActions({
  meeting,
}: {
  meeting: MeetingView;
}): ReactElement {
  const {
    id,
    counterpart: {name},
  } = meeting;
  const requestConfirmation = useConfirmation();
  const runGuarded = useDoubleTapGuard();
  const [acceptMeeting, {error}] = useAcceptMeetingMutation();
  const [declineMeeting] = useDeclineMeetingMutation();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const failure = error && toFailure(error);

  async function confirmDecline(): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Decline this request?',
        message: `${name} will be told.`,
        confirmLabel: 'Decline',
      })
    ) {
      reportResult(await declineMeeting({id}));
    }
  }

  return (
    <Column>
      {failure && (
        <Notice tone="danger" text={failure.message}>
          {failure.code === 'clash' && (
            <Button
              variant="outlined"
              label="Suggest another time"
              onPress={() => setIsSuggesting(true)}
            />
          )}
        </Notice>
      )}
      <ButtonRow>
        <Button
          variant="quiet"
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          onPress={confirmDecline}
        />
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${name}`}
          onPress={() => runGuarded(() => acceptMeeting({id}))}
        />
      </ButtonRow>
      {isSuggesting && (
        <MeetingRequestSheet
          invitee={{id: meeting.otherUserId, name}}
          initialPlace={meeting.place}
          onSent={() => declineMeeting({id})}
          onClose={() => setIsSuggesting(false)}
        />
      )}
    </Column>
  );
}
