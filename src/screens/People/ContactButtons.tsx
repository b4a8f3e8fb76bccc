import {formatUkClock, type Person} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import HandshakeIcon from 'lucide-react-native/icons/handshake';
import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {DetailRow} from '../../components/DetailRow';
import {ButtonRow} from '../../components/layout';
import {MeetingRequestSheet} from '../../containers/MeetingRequestSheet';
import {useMeetingViews} from '../../containers/useMeetingViews';

export function ContactButtons({
  person,
  acceptsMeetings,
}: {
  person: Person;
  acceptsMeetings: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const meeting = useMeetingViews().find(
    ({kind, isLive, otherUserId}) =>
      kind === 'peer' && isLive && otherUserId === person.id,
  );
  const [isRequesting, setIsRequesting] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label="Message"
          onPress={() =>
            navigation.navigate('Thread', {
              userId: person.id,
              name: person.name,
            })
          }
        />
        {acceptsMeetings && (
          <Button
            variant="outlined"
            label="Request meeting"
            onPress={() => setIsRequesting(true)}
          />
        )}
      </ButtonRow>
      {meeting && (
        <DetailRow
          icon={HandshakeIcon}
          title={`Meeting ${meeting.status === 'accepted' ? 'confirmed' : 'requested'} for ${formatUkClock(meeting.startsAt)}`}
          detail={meeting.place}
          onPress={() =>
            navigation.navigate('Meeting', {meetingId: meeting.id})
          }
        />
      )}
      {isRequesting && (
        <MeetingRequestSheet
          invitee={person}
          onClose={() => setIsRequesting(false)}
        />
      )}
    </>
  );
}
