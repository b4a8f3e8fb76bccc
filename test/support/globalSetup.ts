import {createScratchDatabase} from '../../dev/server/databases';
import {migrateDatabase} from '../../server/src/platform/migrate';

/** Creates the two databases that tests copy. The browser set-up fills the second with the sample event. */
export default async function createTemplateDatabases() {
  const emptyTemplate = await createScratchDatabase();
  await migrateDatabase(emptyTemplate.url).catch(async error => {
    await emptyTemplate.drop();
    throw error;
  });
  const sampleTemplate = await createScratchDatabase(emptyTemplate.name);
  process.env.TEMPLATE_DATABASE = emptyTemplate.name;
  process.env.SAMPLE_DATABASE = sampleTemplate.name;
  process.env.SAMPLE_DATABASE_URL = sampleTemplate.url;
  return () => Promise.all([emptyTemplate.drop(), sampleTemplate.drop()]);
}
