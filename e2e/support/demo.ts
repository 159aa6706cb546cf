import {DEMO_LOGINS, DEMO_PASSWORD} from '../../dev/demo/logins';
import {seedDemoBusiness} from '../../dev/demo/seedDemoBusiness';
import type {Backend} from './backend';
import {createPublicApi, createUser} from './shop';

/** Seeds the demo business on first use. All tests of one backend share it. */
export async function logInToDemo(backend: Backend, role: keyof typeof DEMO_LOGINS) {
  await seedDemoBusiness(backend.db, backend.config);
  const session = await createPublicApi(backend).login({
    email: DEMO_LOGINS[role].email,
    password: DEMO_PASSWORD,
  });
  return createUser(backend, session);
}
