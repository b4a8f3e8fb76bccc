import {
  limits,
  type Quiz,
  type QuizFields,
  quizFieldsSchema,
} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import TrashIcon from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {
  type Control,
  useController,
  useFieldArray,
  useForm,
  useWatch,
} from 'react-hook-form';
import {useSaveQuizMutation} from '../../api/quizzes';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ControlledTextField} from '../../components/ControlledTextField';
import {OptionFields} from '../../components/OptionFields';
import {RadioCards} from '../../components/RadioCards';
import {FieldError} from '../../components/TextField';
import {FormScreen} from '../../containers/FormScreen';

const NO_ANSWER = -1;

function createBlankQuestion(): QuizFields['questions'][number] {
  return {text: '', options: ['', ''], correctIndex: NO_ANSWER};
}

export function EditQuizScreen({
  route: {
    params: {quiz},
  },
}: StaticScreenProps<{quiz: Quiz | null}>): ReactElement {
  const [saveQuiz] = useSaveQuizMutation();
  const form = useForm({
    resolver: zodResolver(quizFieldsSchema),
    defaultValues: {questions: quiz?.questions ?? [createBlankQuestion()]},
  });
  const {fields, append, remove} = useFieldArray({
    control: form.control,
    name: 'questions',
  });

  return (
    <FormScreen
      title="Edit quiz"
      form={form}
      successText="Quiz saved"
      onSubmit={saveQuiz}>
      {fields.map((question, index) => (
        <Card key={question.id}>
          <QuestionInputs control={form.control} index={index} />
          {fields.length > 1 && (
            <Button
              variant="text"
              icon={TrashIcon}
              label={`Remove question ${index + 1}`}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < limits.quizQuestionCount && (
        <Button
          variant="dashed"
          icon={PlusIcon}
          label="Add a question"
          onPress={() => append(createBlankQuestion())}
        />
      )}
    </FormScreen>
  );
}

function QuestionInputs({
  control,
  index,
}: {
  control: Control<QuizFields>;
  index: number;
}): ReactElement {
  const options = useWatch({control, name: `questions.${index}.options`});
  const {field: answer, fieldState} = useController({
    control,
    name: `questions.${index}.correctIndex`,
  });

  function adjustAnswer(removedIndex: number): void {
    if (removedIndex <= answer.value) {
      answer.onChange(
        removedIndex === answer.value ? NO_ANSWER : answer.value - 1,
      );
    }
  }

  return (
    <>
      <ControlledTextField
        control={control}
        name={`questions.${index}.text`}
        label={`Question ${index + 1}`}
        multiline
        maxLength={limits.questionLength}
      />
      <OptionFields
        control={control}
        name={`questions.${index}.options`}
        onRemove={adjustAnswer}
      />
      <AppText variant="label">Correct answer</AppText>
      <RadioCards
        label="Correct answer"
        options={options.map((label, value) => ({
          value,
          label: label || `Option ${value + 1}`,
        }))}
        value={answer.value}
        onChange={answer.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
