import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createAccountArea} from './areas/account/routes';
import {createAgendaArea} from './areas/agenda/routes';
import {createAuthArea} from './areas/auth/routes';
import {createDoorArea} from './areas/door/routes';
import {createLeadArea} from './areas/leads/routes';
import {createMediaArea} from './areas/media/routes';
import {createMeetingArea} from './areas/meetings/routes';
import {createMessageArea} from './areas/messages/routes';
import {createOpenerArea} from './areas/openers/routes';
import {createPeopleArea} from './areas/people/routes';
import {createPollArea} from './areas/polls/routes';
import {createProjectorArea} from './areas/projector/routes';
import {createQuestionArea} from './areas/questions/routes';
import {createQuizArea} from './areas/quizzes/routes';
import {createSafetyArea} from './areas/safety/routes';
import {createSponsorArea} from './areas/sponsors/routes';
import {createStageArea} from './areas/stages/routes';
import {createStatusArea} from './areas/status/routes';
import {createTicketArea} from './areas/tickets/routes';
import {createAuthenticator} from './platform/authenticator';
import {startBusListener} from './platform/busListener';
import type {ServerContext, ServerServices} from './platform/context';
import {openDatabase} from './platform/database';
import {createHttpApp} from './platform/http/httpApp';
import type {Area} from './platform/http/route';
import {startJobRunner} from './platform/jobs';
import {startLiveHub} from './platform/liveHub';

// Longer than a proxy's usual idle time-out, so the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const CONNECTION_BACKLOG = 8192;

// Express tries routes in order, so the busiest areas come first.
const areaFactories: ((context: ServerContext) => Area)[] = [
  createPollArea,
  createMessageArea,
  createAgendaArea,
  createPeopleArea,
  createQuestionArea,
  createMediaArea,
  createAuthArea,
  createAccountArea,
  createTicketArea,
  createMeetingArea,
  createSponsorArea,
  createLeadArea,
  createQuizArea,
  createDoorArea,
  createStageArea,
  createProjectorArea,
  createSafetyArea,
  createOpenerArea,
  createStatusArea,
];

export type ServerOptions = {
  databaseUrl: string;
  host: string;
  port: number;
  poolSize?: number;
  heartbeatIntervalMs?: number;
};

export type RunningServer = {
  port: number;
  context: ServerContext;
  stop(): Promise<void>;
};

/** Starts HTTP, the WebSocket and the job runner on a migrated database. */
export async function startServer(
  options: ServerOptions,
  services: ServerServices,
): Promise<RunningServer> {
  const {databaseUrl, host, port} = options;
  const database = openDatabase(databaseUrl, services.logger, options.poolSize);
  const context: ServerContext = {...services, database};
  const authenticate = createAuthenticator(database);
  const areas = areaFactories.map(createArea => createArea(context));

  const httpApp = createHttpApp(
    context,
    authenticate,
    areas.flatMap(area => area.routes),
  );
  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    httpApp,
  );
  const liveHub = startLiveHub(
    httpServer,
    database.bus,
    authenticate,
    options.heartbeatIntervalMs,
  );
  const busListener = await startBusListener(
    databaseUrl,
    database.bus,
    services.logger,
  );
  const jobRunner = await startJobRunner(
    databaseUrl,
    context,
    areas.flatMap(area => area.jobs ?? []),
  );
  await once(
    httpServer.listen({host, port, backlog: CONNECTION_BACKLOG}),
    'listening',
  );

  async function closeHttpServer(): Promise<void> {
    // close() ends only the connections that are idle at that moment.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
    const deadlineTimer = setTimeout(
      () => httpServer.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(httpServer.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async stop() {
      liveHub.stop();
      await Promise.all([closeHttpServer(), jobRunner.stop()]);
      await Promise.all([busListener.stop(), database.close()]);
    },
  };
}
