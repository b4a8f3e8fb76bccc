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
            (SELECT coalesce(json_object_agg(stage_id, count), '{}') FROM (
              SELECT stage_id, count(*) FROM questions JOIN sessions ON sessions.id = session_id
              WHERE status = 'pending' GROUP BY stage_id) counts
            ) AS "pendingQuestionCountsByStageId",
            (SELECT count(*) FROM reports) AS "openReportCount",
            (SELECT count(*) FROM tickets WHERE revoked_at IS NULL) AS "ticketCount",
            (SELECT count(*) FROM check_ins) AS "checkedInCount"`),
      ),
    ],
  };
}
