import { bundleBackend } from '../../dev/backendProcess';
import { createTemporaryDatabase } from '../../dev/databases';

/** Returns the teardown function. */
export async function setup(project) {
  await bundleBackend();
  const template = await createTemporaryDatabase();
  project.provide('templateDatabaseUrl', template.url);
  return template.drop;
}
