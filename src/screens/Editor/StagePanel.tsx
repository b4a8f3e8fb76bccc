import {getNowNext} from '@foyer/contract';
import type {ReactElement} from 'react';
import {
  useClearOverrideMutation,
  useGetStageControlsQuery,
  useSetOverrideMutation,
} from '../../api/stages';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {ScrollBody} from '../../components/ScrollBody';
import {Section} from '../../components/Section';
import {SelectField} from '../../components/SelectField';
import {QueryView} from '../../containers/QueryView';
import {reportResult} from '../../containers/results';
import {useRefresh} from '../../store/hooks';
import {useNow} from '../../store/useNow';
import {DelaySection} from './DelaySection';
import {ProjectorSection} from './ProjectorSection';
import {type StageScope, StageTabs, toSessionOption} from './StageTabs';

export function StagePanel(): ReactElement {
  return <StageTabs>{scope => <StageSections {...scope} />}</StageTabs>;
}

function StageSections({stage, sessions}: StageScope): ReactElement {
  const query = useGetStageControlsQuery({id: stage.id});
  const liveSessions = sessions.filter(session => !session.isCancelled);
  return (
    <ScrollBody onRefresh={useRefresh()}>
      <OverrideSection stage={stage} sessions={liveSessions} />
      <QueryView query={query}>
        {({lastDelay, projectorUrl}) => (
          <>
            <DelaySection
              stage={stage}
              sessions={liveSessions}
              lastDelay={lastDelay}
            />
            <ProjectorSection stageId={stage.id} url={projectorUrl} />
          </>
        )}
      </QueryView>
    </ScrollBody>
  );
}

function OverrideSection({
  stage,
  sessions,
}: Omit<StageScope, 'event'>): ReactElement {
  const [setOverride] = useSetOverrideMutation();
  const [clearOverride] = useClearOverrideMutation();
  const {current, next} = getNowNext(stage, sessions, useNow());
  const options = [
    {value: null, label: 'Nothing'},
    ...sessions.map(toSessionOption),
  ];

  async function saveOverride(
    nowSessionId: string | null,
    nextSessionId: string | null,
  ): Promise<void> {
    reportResult(
      await setOverride({id: stage.id, nowSessionId, nextSessionId}),
      'Now and next updated',
    );
  }

  function chooseCurrent(sessionId: string | null): Promise<void> {
    const followingSession = sessionId
      ? sessions[sessions.findIndex(session => session.id === sessionId) + 1]
      : next;
    return saveOverride(sessionId, followingSession?.id ?? null);
  }

  return (
    <Section
      title="Now and next"
      note={stage.override ? 'Set by hand' : 'Following the timetable'}>
      <Card>
        <SelectField
          label="Now"
          options={options}
          value={current?.id ?? null}
          onChange={chooseCurrent}
        />
        <SelectField
          label="Next"
          options={options}
          value={next?.id ?? null}
          onChange={sessionId => saveOverride(current?.id ?? null, sessionId)}
        />
        {stage.override && (
          <Notice text="This stays on Home and the projector until you change or clear it.">
            <Button
              variant="outlined"
              label="Follow the timetable"
              onPress={async () =>
                reportResult(await clearOverride({id: stage.id}))
              }
            />
          </Notice>
        )}
      </Card>
    </Section>
  );
}
