import {buildHttpRequest, endpoints, type StageControls} from '@foyer/contract';
import sql from 'sql-template-tag';
import type {ServerContext} from '../../platform/context';
import type {Queryable} from '../../platform/database';
import {requireFound} from '../../platform/errors';
import {
  defineRoute,
  defineWriteRoute,
  type Area,
} from '../../platform/http/route';
import {generateSecret} from '../../platform/secrets';
import {delayStage, findLastDelay, undoDelay} from './delays';
import {setOverride} from './override';

export function createStageArea({publicUrl}: ServerContext): Area {
  async function getStageControls(
    database: Queryable,
    stageId: string,
  ): Promise<StageControls> {
    const {token} = requireFound(
      await database.queryFirst<{token: string | null}>(
        sql`SELECT projector_token AS token FROM stages WHERE id = ${stageId}`,
      ),
    );
    return {
      projectorUrl:
        token &&
        publicUrl + buildHttpRequest(endpoints.getProjectorPage, {token}).url,
      lastDelay: (await findLastDelay(database, stageId)) ?? null,
    };
  }

  return {
    routes: [
      defineRoute('getStageControls', ({database, input}) =>
        getStageControls(database, input.id),
      ),

      defineWriteRoute(
        'setOverride',
        ({transaction, input: {id, ...override}}) =>
          setOverride(transaction, id, override),
      ),

      defineWriteRoute('clearOverride', ({transaction, input}) =>
        setOverride(transaction, input.id, null),
      ),

      defineWriteRoute('delayStage', ({transaction, input}) =>
        delayStage(transaction, input),
      ),

      defineWriteRoute('undoDelay', ({transaction, input}) =>
        undoDelay(transaction, input.id),
      ),

      defineWriteRoute(
        'createProjectorLink',
        async ({transaction, input: {id}}) => {
          await transaction.execute(sql`
          UPDATE stages SET projector_token = coalesce(projector_token, ${generateSecret()}) WHERE id = ${id}`);
          transaction.publishChange('editors', 'StageControls');
          return getStageControls(transaction, id);
        },
      ),

      defineWriteRoute(
        'revokeProjectorLink',
        async ({transaction, input: {id}}) => {
          await transaction.execute(
            sql`UPDATE stages SET projector_token = NULL WHERE id = ${id}`,
          );
          transaction.publishChange('editors', 'StageControls');
          return getStageControls(transaction, id);
        },
      ),
    ],
  };
}
