import type {Config} from '@plumtill/server/src/config';
import type {Database} from '@plumtill/server/src/db/database';
import {members} from '@plumtill/server/src/modules/members/tables';
import {buildServer} from '@plumtill/server/src/server';
import {subDays} from 'date-fns';
import {eq} from 'drizzle-orm';

import {createRecordingMailer} from '../server/recordingMailer';
import {createDemoBusiness} from './business';
import {DEMO_DAY_COUNT, createDemoHistory} from './history';
import {DEMO_LOGINS} from './logins';

/** Creates the demo business once, through the API of a temporary server whose clock it sets. */
export async function seedDemoBusiness(db: Database, config: Config): Promise<void> {
  if (await db.$count(members, eq(members.email, DEMO_LOGINS.owner.email))) {
    return;
  }
  let time = subDays(new Date(), DEMO_DAY_COUNT + 1);
  const mailer = createRecordingMailer();
  const server = await buildServer({db, config, mailer, clock: {now: () => time}});
  try {
    const apiUrl = await server.listen({host: '127.0.0.1', port: 0});
    await createDemoHistory(await createDemoBusiness(apiUrl, mailer), newTime => (time = newTime));
  } finally {
    await server.close();
  }
}
