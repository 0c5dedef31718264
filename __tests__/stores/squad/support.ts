import {
  createPairedApp,
  createSignedInApp,
} from '../../../test/createTestApp';
import { buildSquad } from '../../../test/factories';

async function addSquad(testApp) {
  const updateSquad = async (changes) => {
    testApp.backend.updateSquad(changes);
    await testApp.waitUntilIdle();
  };
  await updateSquad({ squad: buildSquad() });
  return Object.assign(testApp, { updateSquad });
}

/** A member without a game sign-in. */
export async function createMemberApp(options) {
  return addSquad(await createSignedInApp({ login: null, ...options }));
}

/** A member whose phone holds the connection to one paired server. */
export async function createPairedMemberApp(options) {
  return addSquad(await createPairedApp({ route: 'companion', ...options }));
}
