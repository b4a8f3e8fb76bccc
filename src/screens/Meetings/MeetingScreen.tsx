import {formatUkDay, formatUkSlot} from '@foyer/contract';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import {type ReactElement, useState} from 'react';
import {useCancelMeetingMutation} from '../../api/meetings';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {IdentityCard} from '../../components/IdentityCard';
import {ButtonRow} from '../../components/layout';
import {ScrollBody} from '../../components/ScrollBody';
import {MeetingStatusChip} from '../../containers/MeetingCard';
import {PromptSheet} from '../../containers/PromptSheet';
import {StackScreen} from '../../containers/StackScreen';
import {
  type MeetingView,
  useMeetingViews,
} from '../../containers/useMeetingViews';
import {useRefresh} from '../../store/hooks';
import {joinParts} from '../../utils/text';
import {CalendarButton} from './CalendarButton';
import {RequestActions} from './RequestActions';

export function MeetingScreen({
  route,
}: StaticScreenProps<{meetingId: string}>): ReactElement {
  const meeting = useMeetingViews().find(
    candidate => candidate.id === route.params.meetingId,
  );
  return (
    <StackScreen
      title={meeting?.kind === 'sponsor' ? 'Sponsor demo' : 'Meeting'}>
      <ScrollBody gap="card" onRefresh={useRefresh()}>
        {meeting ? (
          <MeetingDetail meeting={meeting} />
        ) : (
          <EmptyState
            icon={CalendarXIcon}
            title="Meeting not found"
            hint="It has been cancelled. Meetings lists your current ones."
          />
        )}
      </ScrollBody>
    </StackScreen>
  );
}

function MeetingDetail({meeting}: {meeting: MeetingView}): ReactElement {
  const navigation = useNavigation();
  const [cancelMeeting] = useCancelMeetingMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const {
    id,
    kind,
    status,
    isLive,
    note,
    cancelReason,
    otherUserId: userId,
    counterpart: {name, title, company, photoKey},
  } = meeting;
  const needsAnswer = status === 'requested' && meeting.isIncoming;
  const cancelLabel =
    status === 'requested'
      ? 'Cancel request'
      : `Cancel ${kind === 'sponsor' ? 'demo' : 'meeting'}`;

  return (
    <>
      <IdentityCard
        name={name}
        description={joinParts(title, company)}
        photoKey={photoKey}
        isLogo={meeting.isWithSponsor}>
        {kind === 'peer' && (isLive || status === 'accepted') && (
          <ButtonRow>
            <Button
              variant="outlined"
              label="Message"
              onPress={() => navigation.navigate('Thread', {userId, name})}
            />
            <Button
              variant="outlined"
              label="View profile"
              onPress={() => navigation.navigate('Profile', {userId})}
            />
          </ButtonRow>
        )}
      </IdentityCard>
      <Card>
        <MeetingStatusChip meeting={meeting} />
        <DetailRow
          icon={ClockIcon}
          title={`${formatUkSlot(meeting.startsAt)} UK time`}
          detail={formatUkDay(meeting.startsAt)}
        />
        {meeting.place !== '' && (
          <DetailRow icon={MapPinIcon} title={meeting.place} />
        )}
        {note !== null && (
          <DetailRow icon={NotebookPenIcon} title="Note" detail={note} />
        )}
        {cancelReason !== null && (
          <DetailRow
            icon={CalendarXIcon}
            title="Reason for cancelling"
            detail={cancelReason}
          />
        )}
      </Card>
      {needsAnswer && <RequestActions meeting={meeting} />}
      {isLive && status === 'accepted' && <CalendarButton meeting={meeting} />}
      {isLive && !needsAnswer && (
        <Button
          variant="quiet"
          label={cancelLabel}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <PromptSheet
          title={`${cancelLabel}?`}
          label="Reason (optional)"
          hint={`${name} will be told.`}
          submitLabel="Yes, cancel it"
          isOptional
          onSubmit={reason => cancelMeeting({id, reason})}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  );
}
