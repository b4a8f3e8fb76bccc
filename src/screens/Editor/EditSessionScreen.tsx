import {
  limits,
  type Session,
  type SessionFields,
  sessionFieldsSchema,
} from '@foyer/contract';
import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import {compact, isEqual, pickBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {
  useAgendaState,
  useCreateSessionMutation,
  useUpdateSessionMutation,
} from '../../api/agenda';
import {Card} from '../../components/Card';
import {ControlledTextField} from '../../components/ControlledTextField';
import {SelectField} from '../../components/SelectField';
import {SwitchRow} from '../../components/SwitchRow';
import {TimeField} from '../../components/TimeField';
import {FormScreen} from '../../containers/FormScreen';
import type {MutationResult} from '../../containers/results';

// Speakers are edited as text, one on each line.
const formSchema = sessionFieldsSchema.extend({
  speakers: z.string(),
  isCancelled: z.boolean(),
});

type FormValues = z.infer<typeof formSchema>;

export function EditSessionScreen({
  route: {
    params: {session},
  },
}: StaticScreenProps<{
  session: SessionFields & Partial<Session>;
}>): ReactElement {
  const stages = useAgendaState().data?.stages ?? [];
  const [createSession] = useCreateSessionMutation();
  const [updateSession] = useUpdateSessionMutation();
  const form = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      isCancelled: false,
      ...session,
      speakers: session.speakers.join('\n'),
    },
  });
  const {control} = form;
  const {field: stage} = useController({control, name: 'stageId'});
  const {field: start} = useController({control, name: 'startsAt'});
  const {field: end} = useController({control, name: 'endsAt'});
  const {field: cancellation} = useController({control, name: 'isCancelled'});

  function saveSession(values: FormValues): Promise<MutationResult> {
    const fields = {
      ...values,
      speakers: compact(
        values.speakers.split('\n').map(speaker => speaker.trim()),
      ),
    };
    // Sending only the changes preserves a delay that another editor applied meanwhile.
    const changes = pickBy(
      fields,
      (value, key) => !isEqual(value, session[key]),
    );
    return session.id
      ? updateSession({...changes, id: session.id})
      : createSession(fields);
  }

  function moveStart(startsAt: string): void {
    end.onChange(
      new Date(
        Date.parse(startsAt) + Date.parse(end.value) - Date.parse(start.value),
      ).toISOString(),
    );
    start.onChange(startsAt);
  }

  return (
    <FormScreen
      title={session.id ? 'Edit session' : 'New session'}
      form={form}
      successText="Programme updated"
      onSubmit={saveSession}>
      <ControlledTextField
        control={control}
        name="title"
        label="Title"
        maxLength={limits.sessionTitleLength}
      />
      <SelectField
        label="Stage"
        options={stages.map(({id, name}) => ({value: id, label: name}))}
        value={stage.value}
        onChange={stage.onChange}
      />
      <TimeField
        label="Starts"
        value={start.value}
        minuteInterval={5}
        onChange={moveStart}
      />
      <TimeField
        label="Ends"
        value={end.value}
        minuteInterval={5}
        onChange={end.onChange}
      />
      <ControlledTextField
        control={control}
        name="speakers"
        label="Speakers"
        hint="One on each line."
        multiline
      />
      <ControlledTextField
        control={control}
        name="description"
        label="Description"
        multiline
        maxLength={limits.descriptionLength}
      />
      {session.id !== undefined && (
        <Card>
          <SwitchRow
            label="Cancel this session"
            hint="It stays in the Agenda, marked as cancelled, and its reminders stop."
            value={cancellation.value}
            onChange={cancellation.onChange}
          />
        </Card>
      )}
    </FormScreen>
  );
}
