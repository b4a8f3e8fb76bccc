import {randomUUID} from 'node:crypto';
import {expect} from '@playwright/test';
import sql from 'sql-template-tag';
import {createAdjustableClock} from '../../dev/server/adjustableClock';
import {createMemoryMailer} from '../../dev/server/memoryMailer';
import {startServer} from '../../server/src/app';
import {setUserRole} from '../../server/src/areas/account/roles';
import {updateUser} from '../../server/src/areas/account/update';
import {ensureUser} from '../../server/src/areas/account/users';
import {createSession} from '../../server/src/areas/agenda/sessions';
import {issueToken} from '../../server/src/areas/auth/tokens';
import {
  buildTicket,
  getOwnTicket,
  saveTickets,
} from '../../server/src/areas/tickets/tickets';
import {createLogger} from '../../server/src/platform/logger';
import {TestClient} from './testClient';
import {getEventTime} from './testEvent';

/** Starts the real server on `databaseUrl`, with a clock at 09:00 on the event's day. */
export async function startTestServer(
  databaseUrl,
  services = {},
  options = {},
) {
  const clock = createAdjustableClock(new Date(getEventTime('09:00')));
  const mailer = createMemoryMailer();
  const logLines = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const {port, context, stop} = await startServer(
    {databaseUrl, host: '127.0.0.1', port: 0, ...options},
    {clock, mailer, logger, publicUrl: 'https://foyer.example', ...services},
  );
  const {database} = context;
  const url = `http://127.0.0.1:${port}`;

  async function createTicket(fields = {}) {
    const ticket = buildTicket({
      source: 'desk',
      type: 'Delegate',
      email: `${randomUUID()}@example.com`,
      ...fields,
    });
    await database.runTransaction(transaction =>
      saveTickets(transaction, [ticket], clock.getNow()),
    );
    return ticket;
  }

  /** Returns a signed-in client for an address that has a ticket. */
  function signIn(email) {
    return database.runTransaction(async transaction => {
      const id = await ensureUser(transaction, email, clock.getNow());
      const client = new TestClient(url, await issueToken(transaction, id));
      return Object.assign(client, {
        id,
        email,
        ticket: await getOwnTicket(transaction, id),
      });
    });
  }

  /** The user is in the directory and accepts meetings unless `profile` says otherwise. */
  async function createUser({
    role = 'attendee',
    sponsorId = null,
    name = 'Test Person',
    ...profile
  } = {}) {
    const user = await signIn((await createTicket({name})).email);
    await database.runTransaction(async transaction => {
      await setUserRole(transaction, user.id, role, sponsorId, clock.getNow());
      await updateUser(transaction, user.id, {
        inDirectory: true,
        acceptsMeetings: true,
        isOnboarded: true,
        ...profile,
      });
    });
    return user;
  }

  async function waitForJobs() {
    await expect
      .poll(
        () =>
          database.queryRows(
            sql`SELECT task_identifier, last_error FROM graphile_worker.jobs`,
          ),
        {intervals: [20]},
      )
      .toEqual([]);
  }

  /** Waits for queued mail, then lists what `email` has received. */
  async function listMails(email) {
    await waitForJobs();
    return mailer.mails.filter(mail => !email || mail.to === email);
  }

  return {
    url,
    listMails,
    databaseUrl,
    context,
    database,
    clock,
    logLines,
    stop,
    createTicket,
    createUser,
    signIn,
    waitForJobs,
    anonymous: new TestClient(url),

    createUsers: count =>
      Promise.all(Array.from({length: count}, () => createUser())),

    createEditor: (profile = {}) =>
      createUser({role: 'editor', inDirectory: false, ...profile}),

    /** Returns a representative of a new sponsor. */
    async createSponsor(name = 'Test Sponsor') {
      const {id: sponsorId} = await database.queryOne(
        sql`INSERT INTO sponsors (name, stand) VALUES (${name}, 'A1') RETURNING id`,
      );
      return Object.assign(await createUser({role: 'sponsor', sponsorId}), {
        sponsorId,
      });
    },

    async createSession({
      stage = 'Main',
      title = 'Test session',
      start = '10:00',
      end = '10:45',
    } = {}) {
      const {id: stageId} = await database.queryOne(sql`
        INSERT INTO stages (name, position) VALUES (${stage}, 0) ON CONFLICT (name) DO UPDATE SET position = 0 RETURNING id`);
      const fields = {
        stageId,
        title,
        description: '',
        speakers: [],
        startsAt: getEventTime(start),
        endsAt: getEventTime(end),
      };
      return database.runTransaction(transaction =>
        createSession(transaction, fields),
      );
    },

    readSignInCode: async email =>
      (await listMails(email)).at(-1).text.match(/\d{6}/)[0],
  };
}
