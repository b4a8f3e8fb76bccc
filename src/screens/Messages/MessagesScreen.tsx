import type {Person} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import MessagesSquareIcon from 'lucide-react-native/icons/messages-square';
import {type ReactElement, useState} from 'react';
import {useConversationsState} from '../../api/messages';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PersonSummary} from '../../components/PersonSummary';
import {SplitView, useIsWide} from '../../components/SplitView';
import {ListToolbar} from '../../components/VirtualList';
import {QueryList} from '../../containers/QueryList';
import {TabScreen} from '../../containers/TabScreen';
import {ConversationRow} from './ConversationRow';
import {Thread} from './Thread';

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [selectedPerson, setSelectedPerson] = useState<Person>();

  function openThread(person: Person): void {
    if (isWide) {
      setSelectedPerson(person);
    } else {
      navigation.navigate('Thread', {userId: person.id, name: person.name});
    }
  }

  const list = (
    <QueryList
      isFlat
      query={useConversationsState()}
      getKey={({person}) => person.id}
      renderItem={conversation => (
        <ConversationRow
          conversation={conversation}
          onPress={() => openThread(conversation.person)}
        />
      )}
      empty={
        <EmptyState
          icon={MessageCircleIcon}
          title="No messages yet"
          hint="Open someone’s profile and tap Message.">
          <Button
            variant="outlined"
            label="Find people"
            onPress={() => navigation.navigate('Tabs', {screen: 'People'})}
          />
        </EmptyState>
      }
    />
  );
  const detail = selectedPerson ? (
    <>
      <ListToolbar>
        <Card
          onPress={() =>
            navigation.navigate('Profile', {
              userId: selectedPerson.id,
              summary: selectedPerson,
            })
          }>
          <PersonSummary person={selectedPerson} />
        </Card>
      </ListToolbar>
      <Thread
        key={selectedPerson.id}
        userId={selectedPerson.id}
        name={selectedPerson.name}
      />
    </>
  ) : (
    <EmptyState
      icon={MessagesSquareIcon}
      title="Choose a conversation"
      hint="Its messages appear here."
    />
  );

  return (
    <TabScreen title="Messages">
      <SplitView list={list} detail={detail} />
    </TabScreen>
  );
}
