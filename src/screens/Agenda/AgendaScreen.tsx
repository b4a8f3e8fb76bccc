import {useNavigation} from '@react-navigation/native';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import {type ReactElement, useState} from 'react';
import {useAgendaState} from '../../api/agenda';
import {EmptyState} from '../../components/EmptyState';
import {SplitView, useIsWide} from '../../components/SplitView';
import {QueryView} from '../../containers/QueryView';
import {TabScreen} from '../../containers/TabScreen';
import {SessionDetail} from './SessionDetail';
import {SessionList} from './SessionList';

export function AgendaScreen(): ReactElement {
  const navigation = useNavigation();
  const agendaQuery = useAgendaState();
  const isWide = useIsWide();
  const [selectedSessionId, setSelectedSessionId] = useState<string>();

  function openSession(sessionId: string): void {
    if (isWide) {
      setSelectedSessionId(sessionId);
    } else {
      navigation.navigate('Session', {sessionId});
    }
  }

  return (
    <TabScreen title="Agenda">
      <QueryView query={agendaQuery}>
        {agenda => (
          <SplitView
            list={
              <SessionList
                agenda={agenda}
                selectedSessionId={isWide ? selectedSessionId : undefined}
                onOpen={openSession}
              />
            }
            detail={
              selectedSessionId ? (
                <SessionDetail
                  key={selectedSessionId}
                  sessionId={selectedSessionId}
                />
              ) : (
                <EmptyState
                  icon={CalendarDaysIcon}
                  title="Choose a session"
                  hint="Its details, Q&A and polls appear here."
                />
              )
            }
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
