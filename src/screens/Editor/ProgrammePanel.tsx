import {formatUkRange, MINUTE_MS, parseUkTime} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {VirtualList} from '../../components/VirtualList';
import {useRefresh} from '../../store/hooks';
import {joinParts} from '../../utils/text';
import {type StageScope, StageTabs} from './StageTabs';

export function ProgrammePanel(): ReactElement {
  return <StageTabs>{scope => <StageProgramme {...scope} />}</StageTabs>;
}

function StageProgramme({event, stage, sessions}: StageScope): ReactElement {
  const navigation = useNavigation();

  function addSession(): void {
    const startsAt =
      sessions[sessions.length - 1]?.endsAt ??
      parseUkTime(event.date, event.opensAt).toISOString();
    const endsAt = new Date(
      Date.parse(startsAt) + 30 * MINUTE_MS,
    ).toISOString();
    navigation.navigate('EditSession', {
      session: {
        stageId: stage.id,
        title: '',
        description: '',
        speakers: [],
        startsAt,
        endsAt,
      },
    });
  }

  return (
    <VirtualList
      items={sessions}
      getKey={session => session.id}
      renderItem={session => (
        <Card>
          <DetailRow
            icon={session.isCancelled ? CalendarXIcon : PencilIcon}
            title={session.title}
            detail={joinParts(
              `${formatUkRange(session.startsAt, session.endsAt)} UK time`,
              session.isCancelled && 'Cancelled',
            )}
            onPress={() => navigation.navigate('EditSession', {session})}
          />
        </Card>
      )}
      header={
        <Button
          variant="dashed"
          icon={PlusIcon}
          label="Add a session"
          onPress={addSession}
        />
      }
      empty={
        <EmptyState
          icon={CalendarDaysIcon}
          title="No sessions on this stage"
          hint="Add the first one."
        />
      }
      onRefresh={useRefresh()}
    />
  );
}
