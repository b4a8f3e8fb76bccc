import type {Session, Stage} from './areas/agenda';

export type NowNext = {current: Session | undefined; next: Session | undefined};

/** `sessions` must be ordered by start time, as the agenda lists them. */
function listLiveSessions(sessions: Session[], stageId: string): Session[] {
  return sessions.filter(
    session => session.stageId === stageId && !session.isCancelled,
  );
}

function listUpcomingSessions(
  sessions: Session[],
  stageId: string,
  now: number,
): Session[] {
  return listLiveSessions(sessions, stageId).filter(
    session => Date.parse(session.startsAt) > now,
  );
}

export function isSessionRunning(session: Session, now: number): boolean {
  return (
    !session.isCancelled &&
    Date.parse(session.startsAt) <= now &&
    now < Date.parse(session.endsAt)
  );
}

/** An editor's override takes precedence. Of overlapping sessions, the latest to start is current. */
export function getNowNext(
  stage: Stage,
  sessions: Session[],
  now: number,
): NowNext {
  const stageSessions = listLiveSessions(sessions, stage.id);
  const {override} = stage;
  if (override) {
    return {
      current: stageSessions.find(
        session => session.id === override.nowSessionId,
      ),
      next: stageSessions.find(
        session => session.id === override.nextSessionId,
      ),
    };
  }
  return {
    current: stageSessions
      .filter(session => isSessionRunning(session, now))
      .pop(),
    next: listUpcomingSessions(sessions, stage.id, now)[0],
  };
}
