import {networkInterfaces} from 'node:os';

import {parseConfig} from '@plumtill/server/src/config';

import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/logins';
import loadEnvironmentFile from './loadEnvironmentFile';
import {runExpo} from './runExpo';
import {startDevServer} from './server/startDevServer';

function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(candidate => candidate?.family === 'IPv4' && !candidate.internal);
  if (!lanInterface) {
    throw new Error('--device needs a network interface with an IPv4 address');
  }
  return lanInterface.address;
}

async function startDevelopment(isDevice: boolean): Promise<void> {
  loadEnvironmentFile();
  const environment: Record<string, string | undefined> = process.env;
  const host = environment.HOST ?? (isDevice ? getLanAddress() : '127.0.0.1');
  const apiUrl = `http://${host}:${environment.PORT ?? 3000}`;
  const expoPort = environment.EXPO_PORT ?? '8081';
  const browserUrl = `http://localhost:${expoPort}`;

  console.log('Preparing the database and the demo business…');
  await startDevServer(
    parseConfig({
      DATABASE_URL: 'postgres://postgres@127.0.0.1:5432/plumtill_dev',
      // consoleMailer uses neither mail setting.
      SMTP_URL: 'smtp://smtp.invalid',
      MAIL_FROM: 'till@plumtill.example',
      PUBLIC_URL: isDevice ? apiUrl : browserUrl,
      CORS_ORIGINS: `${browserUrl} http://127.0.0.1:${expoPort}`,
      LOG_LEVEL: 'warn',
      ...environment,
      HOST: host,
    }),
  );

  const rows = {
    App: isDevice ? `exp://${host}:${expoPort} (open it in Expo Go)` : browserUrl,
    API: apiUrl,
    Owner: DEMO_LOGINS.owner.email,
    Manager: DEMO_LOGINS.manager.email,
    Cashier: DEMO_LOGINS.cashier.email,
    Password: DEMO_PASSWORD,
  };
  const lines = Object.entries(rows).map(([label, value]) => `  ${label.padEnd(10)}${value}`);
  console.log(`\nPlumtill\n${lines.join('\n')}\n`);
  await runExpo(isDevice ? 'app' : 'dev', apiUrl, [
    'start',
    isDevice ? '--go' : '--localhost',
    '--port',
    expoPort,
  ]);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit());
}

startDevelopment(process.argv.includes('--device')).catch((error: Error) => {
  console.error(`Plumtill did not start: ${error.message}`);
  process.exit(1);
});
