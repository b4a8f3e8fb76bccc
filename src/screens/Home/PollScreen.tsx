import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useAgendaState} from '../../api/agenda';
import {usePollsState} from '../../api/polls';
import {AppText} from '../../components/AppText';
import {ScrollBody} from '../../components/ScrollBody';
import {PollCard} from '../../containers/PollCard';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';

export function PollScreen({
  route,
}: StaticScreenProps<{pollId: string}>): ReactElement {
  const poll = usePollsState().data?.items.find(
    candidate => candidate.id === route.params.pollId,
  );
  const session = useAgendaState().data?.sessions.find(
    candidate => candidate.id === poll?.sessionId,
  );
  return (
    <StackScreen title="Poll">
      <ScrollBody gap="gap" onRefresh={useRefresh()}>
        {session && <AppText variant="label">{session.title}</AppText>}
        {poll && <PollCard poll={poll} />}
        <AppText variant="detail" align="center">
          You have one vote. Nobody is shown how you voted.
        </AppText>
      </ScrollBody>
    </StackScreen>
  );
}
