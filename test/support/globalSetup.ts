import {createScratchDatabase} from '../../dev/server/databases';
import {migrateDatabase} from '../../server/src/platform/migrate';

/** Creates the migrated database that each test copies. */
export default async function createTemplateDatabase() {
  const template = await createScratchDatabase();
  await migrateDatabase(template.url).catch(async error => {
    await template.drop();
    throw error;
  });
  process.env.TEMPLATE_DATABASE = template.name;
  return template.drop;
}
