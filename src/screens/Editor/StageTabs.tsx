import {
  type Agenda,
  type EventDetails,
  formatUkClock,
  type Session,
  type Stage,
} from '@foyer/contract';
import PresentationIcon from 'lucide-react-native/icons/presentation';
import type {ReactElement, ReactNode} from 'react';
import {useAgendaState} from '../../api/agenda';
import {EmptyState} from '../../components/EmptyState';
import {Fill} from '../../components/layout';
import type {Option} from '../../components/TabList';
import {UnderlinedTabs} from '../../components/UnderlinedTabs';
import {QueryView} from '../../containers/QueryView';
import {selectEditorStage} from '../../store/accountSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export type StageScope = {
  event: EventDetails;
  stage: Stage;
  sessions: Session[];
};

type Props = {
  counts?: Record<string, number>;
  children: (scope: StageScope) => ReactNode;
};

/** Lets the editor pick a stage, remembered across tools, and renders `children` for it. */
export function StageTabs({counts, children}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const stageId = useAppSelector(state => state.account.editorStageId);

  function renderStage({event, stages, sessions}: Agenda): ReactElement {
    const stage =
      stages.find(candidate => candidate.id === stageId) ?? stages[0];
    if (!stage) {
      return (
        <EmptyState
          icon={PresentationIcon}
          title="No stages yet"
          hint="Ask the organiser to import the programme."
        />
      );
    }
    return (
      <>
        <UnderlinedTabs
          options={stages.map(({id, name}) => ({
            value: id,
            label: counts?.[id] ? `${name} (${counts[id]})` : name,
          }))}
          value={stage.id}
          onChange={id => dispatch(selectEditorStage(id))}
        />
        <Fill key={stage.id}>
          {children({
            event,
            stage,
            sessions: sessions.filter(session => session.stageId === stage.id),
          })}
        </Fill>
      </>
    );
  }

  return <QueryView query={useAgendaState()}>{renderStage}</QueryView>;
}

export function toSessionOption({
  id,
  title,
  startsAt,
}: Session): Option<string> {
  return {value: id, label: `${formatUkClock(startsAt)} ${title}`};
}
