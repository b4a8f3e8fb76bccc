import {formatCount, type Quiz} from '@foyer/contract';
import {useNavigation} from '@react-navigation/native';
import LockIcon from 'lucide-react-native/icons/lock';
import PencilIcon from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useExportStandCodeMutation, useGetMyQuizQuery} from '../../api/quizzes';
import {AppText} from '../../components/AppText';
import {BarcodeCard} from '../../components/BarcodeCard';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/ScrollBody';
import {useFileSharing} from '../../containers/deviceActions';
import {QueryView} from '../../containers/QueryView';
import {StackScreen} from '../../containers/StackScreen';
import {useRefresh} from '../../store/hooks';

export function StandQuizScreen(): ReactElement {
  const navigation = useNavigation();
  const shareFile = useFileSharing();
  const [exportStandCode] = useExportStandCodeMutation();

  function renderQuiz({quiz}: {quiz: Quiz | null}): ReactElement {
    const openEditor = (): void => navigation.navigate('EditQuiz', {quiz});
    if (!quiz) {
      return (
        <EmptyState
          icon={TrophyIcon}
          title="No quiz yet"
          hint="A short quiz brings people to your stand and feeds the leaderboard.">
          <Button label="Write a quiz" onPress={openEditor} />
        </EmptyState>
      );
    }
    return (
      <>
        <BarcodeCard value={quiz.standCode} label="Stand code">
          <AppText selectable variant="headline">
            {quiz.standCode}
          </AppText>
          <AppText variant="detail" align="center">
            Visitors scan or type this code to play.
          </AppText>
        </BarcodeCard>
        <Button
          variant="outlined"
          icon={ShareIcon}
          label="Share the code to print"
          onPress={async () => shareFile(await exportStandCode())}
        />
        <Card>
          <DetailRow
            icon={quiz.attemptCount > 0 ? LockIcon : PencilIcon}
            title={formatCount(quiz.questions.length, 'question')}
            detail={
              quiz.attemptCount > 0
                ? `Fixed, because ${formatCount(quiz.attemptCount, 'player')} started the quiz`
                : 'You can edit them until someone starts the quiz'
            }
            onPress={quiz.attemptCount > 0 ? undefined : openEditor}
          />
        </Card>
      </>
    );
  }

  return (
    <StackScreen title="Stand quiz">
      <ScrollBody gap="card" onRefresh={useRefresh()}>
        <QueryView query={useGetMyQuizQuery()}>{renderQuiz}</QueryView>
      </ScrollBody>
    </StackScreen>
  );
}
