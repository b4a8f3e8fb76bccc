import {formatUkSlot, type Meeting} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {Chip} from '../components/Chip';
import {Column, WrapRow} from '../components/layout';
import {PersonSummary} from '../components/PersonSummary';
import {Touchable} from '../components/Touchable';
import type {Tone} from '../constants/theme';
import type {MeetingView} from './useMeetingViews';

const statusChips: Record<Meeting['status'], {label: string; tone: Tone}> = {
  requested: {label: 'Awaiting an answer', tone: 'brand'},
  accepted: {label: 'Confirmed', tone: 'success'},
  declined: {label: 'Declined', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
  expired: {label: 'Expired', tone: 'neutral'},
};

export function MeetingStatusChip({
  meeting,
}: {
  meeting: MeetingView;
}): ReactElement {
  return <Chip {...statusChips[meeting.status]} />;
}

export function MeetingCard({
  meeting,
  children,
}: {
  meeting: MeetingView;
  children?: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Meeting', {meetingId: meeting.id})}>
        <Column>
          <PersonSummary
            person={meeting.counterpart}
            isLogo={meeting.isWithSponsor}
          />
          <WrapRow style={styles.details}>
            <View style={styles.time}>
              <AppText variant="label">
                {formatUkSlot(meeting.startsAt)} UK time
              </AppText>
              <AppText variant="detail">{meeting.place}</AppText>
            </View>
            {!children && <MeetingStatusChip meeting={meeting} />}
          </WrapRow>
        </Column>
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {justifyContent: 'space-between'},
  time: {flexShrink: 1},
});
