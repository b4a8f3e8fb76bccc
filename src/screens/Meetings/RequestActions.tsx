import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {
  useAcceptMeetingMutation,
  useDeclineMeetingMutation,
} from '../../api/meetings';
import {Button} from '../../components/Button';
import {ButtonRow, Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {showToast} from '../../components/toasts';
import {MeetingRequestSheet} from '../../containers/MeetingRequestSheet';
import {reportResult} from '../../containers/results';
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
  const [acceptMeeting, acceptance] = useAcceptMeetingMutation();
  const [declineMeeting] = useDeclineMeetingMutation();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const failure = acceptance.error && toFailure(acceptance.error);

  async function acceptRequest(): Promise<void> {
    if ((await acceptMeeting({id})).data) {
      showToast(`Meeting with ${name} confirmed`);
    }
  }

  return (
    <Column>
      {failure && <Notice tone="danger" text={failure.message} />}
      <ButtonRow>
        <Button
          variant="quiet"
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          onPress={async () =>
            reportResult(await declineMeeting({id}), 'Request declined')
          }
        />
        {failure?.code === 'clash' ? (
          <Button
            label="Suggest another time"
            onPress={() => setIsSuggesting(true)}
          />
        ) : (
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${name}`}
            onPress={acceptRequest}
          />
        )}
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
