import {
  limits,
  type Poll,
  type PollFields,
  pollFieldsSchema,
} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useAgendaState} from '../../api/agenda';
import {useCreatePollMutation, useUpdatePollMutation} from '../../api/polls';
import {ControlledTextField} from '../../components/ControlledTextField';
import {OptionFields} from '../../components/OptionFields';
import {SelectField} from '../../components/SelectField';
import {FormScreen} from '../../containers/FormScreen';
import {toSessionOption} from './StageTabs';

export function EditPollScreen({
  route: {
    params: {poll},
  },
}: StaticScreenProps<{poll?: Poll}>): ReactElement {
  const sessions =
    useAgendaState().data?.sessions.filter(session => !session.isCancelled) ??
    [];
  const [createPoll] = useCreatePollMutation();
  const [updatePoll] = useUpdatePollMutation();
  const form = useForm<PollFields>({
    resolver: zodResolver(pollFieldsSchema),
    defaultValues: {
      question: poll?.question ?? '',
      options: poll?.options.map(option => option.label) ?? ['', ''],
      sessionId: poll?.sessionId ?? null,
    },
  });
  const {field: sessionField} = useController({
    control: form.control,
    name: 'sessionId',
  });

  return (
    <FormScreen
      title={poll ? 'Edit poll' : 'New poll'}
      form={form}
      submitLabel="Save draft"
      successText="Draft saved"
      onSubmit={fields =>
        poll ? updatePoll({...fields, id: poll.id}) : createPoll(fields)
      }>
      <ControlledTextField
        control={form.control}
        name="question"
        label="Question"
        multiline
        maxLength={limits.questionLength}
      />
      <OptionFields control={form.control} name="options" />
      <SelectField
        label="Session"
        options={[
          {value: null, label: 'Whole event'},
          ...sessions.map(toSessionOption),
        ]}
        value={sessionField.value ?? null}
        onChange={sessionField.onChange}
      />
    </FormScreen>
  );
}
