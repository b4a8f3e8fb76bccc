import {useNavigation} from '@react-navigation/native';
import {partition, uniqBy} from 'es-toolkit';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import PlusIcon from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useListDraftPollsQuery, usePollsState} from '../../api/polls';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {QueryList} from '../../containers/QueryList';
import {PollControls} from './PollControls';

export function PollsPanel(): ReactElement {
  const navigation = useNavigation();
  const [openPolls, closedPolls] = partition(
    usePollsState().data?.items ?? [],
    poll => poll.status === 'open',
  );
  return (
    <QueryList
      query={useListDraftPollsQuery()}
      selectItems={drafts =>
        uniqBy([...openPolls, ...drafts, ...closedPolls], poll => poll.id)
      }
      getKey={poll => poll.id}
      renderItem={poll => <PollControls poll={poll} />}
      header={
        <Button
          variant="dashed"
          icon={PlusIcon}
          label="New poll"
          onPress={() => navigation.navigate('EditPoll', {})}
        />
      }
      empty={
        <EmptyState
          icon={ChartColumnIcon}
          title="No polls yet"
          hint="Write them in advance, then open each one when the speaker is ready."
        />
      }
    />
  );
}
