import type {PlayableQuiz} from '@foyer/contract';
import {
  StackActions,
  type StaticScreenProps,
  useNavigation,
} from '@react-navigation/native';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import {type ReactElement, useState} from 'react';
import {toFailure} from '../../api/failure';
import {useSubmitQuizMutation} from '../../api/quizzes';
import {useListSponsorsQuery} from '../../api/sponsors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ButtonRow} from '../../components/layout';
import {ProgressBar} from '../../components/ProgressBar';
import {RadioCards} from '../../components/RadioCards';
import {ScrollBody} from '../../components/ScrollBody';
import {FieldError} from '../../components/TextField';
import {StackScreen} from '../../containers/StackScreen';
import {useDeclareBusy} from '../../context/busy';
import {saveQuizProgress} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export function QuizScreen({
  route: {
    params: {quiz},
  },
}: StaticScreenProps<{quiz: PlayableQuiz}>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const answers =
    useAppSelector(state => state.account.quizProgressById[quiz.id]?.answers) ??
    [];
  const lastIndex = quiz.questions.length - 1;
  const [questionIndex, setQuestionIndex] = useState(
    Math.min(answers.length, lastIndex),
  );
  const [submitQuiz, {data: attempt, error}] = useSubmitQuizMutation();
  // The score also arrives with the sponsor list, which covers a lost response.
  const recordedScore = useListSponsorsQuery().data?.items.find(
    sponsor => sponsor.id === quiz.sponsorId,
  )?.quiz?.myScore;
  const score = attempt?.score ?? recordedScore ?? undefined;
  const question = quiz.questions[questionIndex];
  useDeclareBusy();

  function chooseOption(optionIndex: number): void {
    const updatedAnswers = [...answers];
    updatedAnswers[questionIndex] = optionIndex;
    dispatch(saveQuizProgress({quiz, answers: updatedAnswers}));
  }

  if (score !== undefined || !question) {
    return (
      <StackScreen
        title={quiz.sponsorName}
        footer={
          <Button
            label="See the leaderboard"
            onPress={() =>
              navigation.dispatch(StackActions.replace('Leaderboard'))
            }
          />
        }>
        <ScrollBody>
          <Card>
            <EmptyState
              icon={TrophyIcon}
              title={`You scored ${score} of ${quiz.questions.length}`}
              hint="Each stand’s quiz adds to your total."
            />
          </Card>
        </ScrollBody>
      </StackScreen>
    );
  }

  const isAnswered = answers[questionIndex] !== undefined;
  const footer = (
    <>
      <FieldError
        message={error && `${toFailure(error).message} Your answers are saved.`}
      />
      <ButtonRow>
        {questionIndex > 0 && (
          <Button
            variant="quiet"
            label="Previous"
            onPress={() => setQuestionIndex(questionIndex - 1)}
          />
        )}
        {questionIndex < lastIndex ? (
          <Button
            label="Next"
            isDisabled={!isAnswered}
            onPress={() => setQuestionIndex(questionIndex + 1)}
          />
        ) : (
          <Button
            label="Finish"
            isDisabled={!isAnswered}
            onPress={() => submitQuiz({id: quiz.id, answers})}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <StackScreen title={quiz.sponsorName} footer={footer}>
      <ScrollBody key={questionIndex} gap="card">
        <AppText variant="label" color="brandText">
          Question {questionIndex + 1} of {quiz.questions.length}
        </AppText>
        <ProgressBar
          label="Quiz progress"
          percentage={(100 * (questionIndex + 1)) / quiz.questions.length}
        />
        <AppText role="heading" variant="title">
          {question.text}
        </AppText>
        <RadioCards
          label={question.text}
          options={question.options.map((label, value) => ({label, value}))}
          value={answers[questionIndex]}
          onChange={chooseOption}
        />
      </ScrollBody>
    </StackScreen>
  );
}
