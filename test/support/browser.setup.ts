import {test as setUp} from '@playwright/test';
import {build} from 'vite';
import {buildServer} from '../../bench/support/processes';
import {seedSampleEvent} from '../../dev/sample/seed';
import {browserBuildConfig} from '../../dev/server/viteConfig';
import {openDatabase} from '../../server/src/platform/database';
import {createLogger} from '../../server/src/platform/logger';

setUp('build the app for the browser', () => build(browserBuildConfig));

setUp('build the server', () => buildServer());

setUp('seed the sample event', async () => {
  const database = openDatabase(
    process.env.SAMPLE_DATABASE_URL,
    createLogger('error'),
  );
  await database
    .runTransaction(seedSampleEvent)
    .finally(() => database.close());
});
