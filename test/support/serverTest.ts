import {test as baseTest} from '@playwright/test';
import {createScratchDatabase} from '../../dev/server/databases';
import {saveEvent} from '../../server/src/areas/agenda/event';
import {testEvent} from './testEvent';
import {startTestServer} from './testServer';

export {expect} from '@playwright/test';

export const test = baseTest.extend({
  /** Overrides of the services handed to the server. */
  services: [{}, {option: true}],

  async databaseUrl({}, provide) {
    const database = await createScratchDatabase(process.env.TEMPLATE_DATABASE);
    await provide(database.url);
    await database.drop();
  },

  /** A server on its own database, which holds `testEvent` and nothing else. */
  async server({databaseUrl, services}, provide) {
    const server = await startTestServer(databaseUrl, services);
    await server.database.runTransaction(transaction =>
      saveEvent(transaction, testEvent),
    );
    await provide(server);
    await server.stop();
  },
});
