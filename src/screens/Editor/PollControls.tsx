import type {Poll} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useAgendaState} from '../../api/agenda';
import {
  useClosePollMutation,
  useDeletePollMutation,
  useOpenPollMutation,
} from '../../api/polls';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {useConfirmation} from '../../components/ConfirmDialog';
import {IconButton} from '../../components/IconButton';
import {Column, Fill, Row} from '../../components/layout';
import {PollResults} from '../../components/PollResults';
import type {Tone} from '../../constants/theme';
import {reportResult} from '../../containers/results';
import {joinParts} from '../../utils/text';

const statusChips: Record<Poll['status'], {label: string; tone: Tone}> = {
  open: {label: 'Open', tone: 'success'},
  draft: {label: 'Draft', tone: 'brand'},
  closed: {label: 'Closed', tone: 'neutral'},
};

export function PollControls({poll}: {poll: Poll}): ReactElement {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const session = useAgendaState().data?.sessions.find(
    candidate => candidate.id === poll.sessionId,
  );
  const [openPoll] = useOpenPollMutation();
  const [closePoll] = useClosePollMutation();
  const [deletePoll] = useDeletePollMutation();
  const {id, status, question, options} = poll;

  async function confirmClosing(): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Close this poll?',
        message: 'Voting stops for everyone and cannot be reopened.',
        confirmLabel: 'Close it',
      })
    ) {
      reportResult(await closePoll({id}));
    }
  }

  async function confirmDeletion(): Promise<void> {
    if (
      await requestConfirmation({
        title: 'Delete this draft?',
        message: question,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      reportResult(await deletePoll({id}));
    }
  }

  return (
    <Card>
      <Chip {...statusChips[status]} />
      <Column gap="tiny">
        <AppText variant="strong">{question}</AppText>
        <AppText variant="detail">{session?.title ?? 'Whole event'}</AppText>
      </Column>
      {status === 'draft' ? (
        <>
          <AppText>{joinParts(...options.map(option => option.label))}</AppText>
          <Row gap="tiny">
            <Fill>
              <Button
                label="Open poll"
                onPress={async () =>
                  reportResult(await openPoll({id}), 'The poll is open')
                }
              />
            </Fill>
            <IconButton
              icon={PencilIcon}
              label="Edit poll"
              variant="outlined"
              onPress={() => navigation.navigate('EditPoll', {poll})}
            />
            <IconButton
              icon={TrashIcon}
              label="Delete poll"
              variant="outlined"
              onPress={confirmDeletion}
            />
          </Row>
        </>
      ) : (
        <PollResults poll={{...poll, myOptionId: null}} />
      )}
      {status === 'open' && (
        <Button
          variant="outlined"
          label="Close poll"
          onPress={confirmClosing}
        />
      )}
    </Card>
  );
}
