import express, {type Express} from 'express';
import sql from 'sql-template-tag';
import {ensureUser} from '../../server/src/areas/account/users';
import {getEvent} from '../../server/src/areas/agenda/event';
import {issueToken} from '../../server/src/areas/auth/tokens';
import type {Database} from '../../server/src/platform/database';
import type {PanelState, SampleCode} from '../panelTypes';
import type {AdjustableClock} from './adjustableClock';
import type {MemoryMailer} from './memoryMailer';

type Options = {
  database: Database;
  clock: AdjustableClock;
  mailer: MemoryMailer;
};

const MAILBOX_SIZE = 8;

/** The routes behind the dev page's panel and camera stand-in. */
export function createPanelApi({database, clock, mailer}: Options): Express {
  const app = express().use(express.json());

  app.get('/state', async (_request, response) => {
    const state: PanelState = {
      now: clock.getNow().getTime(),
      event: await getEvent(database),
      mails: mailer.mails.slice(-MAILBOX_SIZE).reverse(),
    };
    response.json(state);
  });

  app.post('/clock', (request, response) => {
    const shiftMs = request.body.time - clock.getNow().getTime();
    clock.setNow(request.body.time);
    response.json({shiftMs});
  });

  app.post('/token', async (request, response) => {
    const token = await database.runTransaction(async transaction =>
      issueToken(
        transaction,
        await ensureUser(transaction, request.body.email, clock.getNow()),
      ),
    );
    response.json({token});
  });

  app.get('/codes', async (_request, response) => {
    const codes = await database.queryRows<SampleCode>(sql`
      (SELECT 'Ticket: ' || tickets.name AS label, qr_payload AS value
        FROM tickets JOIN users USING (email) WHERE revoked_at IS NULL ORDER BY source_id LIMIT 20)
      UNION ALL (SELECT 'Revoked ticket: ' || name, qr_payload FROM tickets WHERE revoked_at IS NOT NULL LIMIT 1)
      UNION ALL SELECT 'Stand code: ' || name, stand_code FROM quizzes JOIN sponsors ON sponsors.id = sponsor_id
      UNION ALL SELECT 'Some other QR code', 'https://example.com/menu'`);
    response.json(codes);
  });

  return app;
}
