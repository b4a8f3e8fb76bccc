import {
  containsTerms,
  normaliseSearchText,
  splitSearchTerms,
} from '@foyer/contract';
import {
  type Agenda,
  formatCount,
  getEventPhase,
  type Session,
} from '@foyer/contract';
import type {FlashListRef} from '@shopify/flash-list';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import BellIcon from 'lucide-react-native/icons/bell';
import CalendarDaysIcon from 'lucide-react-native/icons/calendar-days';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import {type ReactElement, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {WrapRow} from '../../components/layout';
import {SearchBar} from '../../components/SearchBar';
import {UnderlinedTabs} from '../../components/UnderlinedTabs';
import {ListToolbar, VirtualList} from '../../components/VirtualList';
import {spacing} from '../../constants/theme';
import {useRefresh} from '../../store/hooks';
import {useNow} from '../../store/useNow';
import {useReminderLeads} from '../../sync/reminderLeads';
import {joinParts} from '../../utils/text';
import {SessionRow} from './SessionRow';

type Props = {
  agenda: Agenda;
  selectedSessionId: string | undefined;
  onOpen: (sessionId: string) => void;
};

const ALL_TAB = 'all';
const REMINDERS_TAB = 'reminders';

export function SessionList({
  agenda: {event, stages, sessions},
  selectedSessionId,
  onOpen,
}: Props): ReactElement {
  const now = useNow();
  const reminderLeads = useReminderLeads();
  const listRef = useRef<FlashListRef<Session>>(null);
  const [tab, setTab] = useState(ALL_TAB);
  const [query, setQuery] = useState('');
  const stageNames = new Map(stages.map(stage => [stage.id, stage.name]));
  const tabs = [
    {value: ALL_TAB, label: 'All'},
    {value: REMINDERS_TAB, label: 'My reminders'},
    ...stages.map(stage => ({value: stage.id, label: stage.name})),
  ];

  const tabSessions = sessions.filter(session =>
    tab === REMINDERS_TAB
      ? reminderLeads?.has(session.id)
      : tab === ALL_TAB || session.stageId === tab,
  );
  const visibleSessions = tabSessions.filter(({title, speakers}) =>
    containsTerms(
      normaliseSearchText([title, ...speakers].join(' ')),
      splitSearchTerms(query),
    ),
  );
  const currentIndex = visibleSessions.findIndex(
    session => Date.parse(session.endsAt) > now,
  );

  function selectTab(selectedTab: string): void {
    setTab(selectedTab);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  function searchAllStages(text: string): void {
    setQuery(text);
    selectTab(ALL_TAB);
  }

  function renderEmpty(): ReactElement {
    if (query) {
      return (
        <EmptyState
          icon={SearchXIcon}
          title="No sessions found"
          hint="Try another title or speaker."
        />
      );
    }
    return tab === REMINDERS_TAB ? (
      <EmptyState
        icon={BellIcon}
        title="No reminders yet"
        hint="Tap the bell on a session to be told ten minutes before it starts."
      />
    ) : (
      <EmptyState
        icon={CalendarDaysIcon}
        title="No sessions yet"
        hint="The programme will appear here as soon as it is published."
      />
    );
  }

  return (
    <>
      <ListToolbar>
        <SearchBar
          label="Search sessions or speakers"
          value={query}
          onChange={searchAllStages}
        />
      </ListToolbar>
      <UnderlinedTabs options={tabs} value={tab} onChange={selectTab} />
      <VirtualList
        ref={listRef}
        items={visibleSessions}
        getKey={session => session.id}
        renderItem={session => (
          <SessionRow
            session={session}
            stageName={
              stageNames.has(tab) ? undefined : stageNames.get(session.stageId)
            }
            isSelected={session.id === selectedSessionId}
            onPress={() => onOpen(session.id)}
          />
        )}
        header={
          <WrapRow style={styles.header}>
            <AppText variant="detail">
              {joinParts(
                formatCount(visibleSessions.length, 'session'),
                'UK time',
              )}
            </AppText>
            {currentIndex > 0 && getEventPhase(event, now) === 'during' && (
              <Button
                variant="text"
                icon={ArrowDownIcon}
                label="Jump to now"
                onPress={() =>
                  listRef.current?.scrollToIndex({index: currentIndex})
                }
                style={styles.jump}
              />
            )}
          </WrapRow>
        }
        empty={renderEmpty()}
        onRefresh={useRefresh()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {justifyContent: 'space-between'},
  jump: {marginVertical: -spacing.gap},
});
