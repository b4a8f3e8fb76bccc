import type {Overview} from '@foyer/contract';
import sql from 'sql-template-tag';
import {defineRoute, type Area} from '../../platform/http/route';

export function createStatusArea(): Area {
  return {
    routes: [
      defineRoute('getHealth', async ({database}) => {
        await database.execute(sql`SELECT 1`);
        return {status: 'ok' as const};
      }),

      defineRoute('getOverview', ({database}) =>
        database.queryOne<Overview>(sql`
          SELECT
            (SELECT count(*) FROM questions WHERE status = 'pending') AS "pendingQuestionCount",
            (SELECT count(*) FROM reports) AS "openReportCount",
            (SELECT count(*) FROM tickets WHERE revoked_at IS NULL) AS "ticketCount",
            (SELECT count(*) FROM check_ins) AS "checkedInCount"`),
      ),
    ],
  };
}
