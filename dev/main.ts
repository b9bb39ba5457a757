import { parseArgs } from 'node:util';

import { systemClock } from '@ptarmigan/server/dependencies';
import { scheduleMaintenance } from '@ptarmigan/server/maintenance';
import { OperatorError, runMain } from '@ptarmigan/server/operatorError';
import getPort from 'get-port';

import { DEV_SIGNING_SECRET } from './adminCommand';
import { buildBackend, getLoopbackUrl, type Backend } from './backend';
import { getDevDatabaseUrl } from './databases';
import { BROWSER_DIRECTORY, spawnExpo, waitForWebBundle } from './expoCli';
import { claimDevDatabase, migrateAndSeedOnce, resetDevDatabase } from './prepareDevDatabase';
import { SEED_ACCOUNTS } from './seed/seedAccounts';

const PORTS = { api: 4000, tools: 4001, app: 8081 };
const APP_URL = `http://localhost:${PORTS.app}/`;

async function assertPortsAreFree(): Promise<void> {
  for (const port of Object.values(PORTS)) {
    if ((await getPort({ port })) !== port) {
      throw new OperatorError(`Port ${port} is in use. Stop the process that listens on it.`);
    }
  }
}

async function startBackend(databaseUrl: string): Promise<Backend> {
  await migrateAndSeedOnce(databaseUrl);
  const backend = await buildBackend({
    databaseUrl,
    clock: systemClock,
    apiPort: PORTS.api,
    toolsPort: PORTS.tools,
    appUrl: APP_URL,
  });
  scheduleMaintenance(backend.apiServer, backend.dependencies);
  await backend.startListening();
  return backend;
}

await runMain(async () => {
  const { values } = parseArgs({ options: { reseed: { type: 'boolean', default: false } } });
  const databaseUrl = getDevDatabaseUrl();
  await assertPortsAreFree();
  if (values.reseed) await resetDevDatabase(databaseUrl);
  await claimDevDatabase(databaseUrl);

  const expo = spawnExpo(['start', '--web', '--localhost', '--port', String(PORTS.app)], {
    directory: BROWSER_DIRECTORY,
    apiUrl: getLoopbackUrl(PORTS.api),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  // Neither process outlives the other.
  process.on('exit', () => expo.kill());
  expo.on('exit', (exitCode) => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

  const [backend] = await Promise.all([startBackend(databaseUrl), waitForWebBundle(APP_URL)]);
  console.table(SEED_ACCOUNTS);
  const urlSetting = process.env.DATABASE_URL ? '' : `DATABASE_URL='${databaseUrl}' `;
  console.log(`For npm run admin:  export ${urlSetting}SIGNING_SECRET=${DEV_SIGNING_SECRET}`);
  console.log(`API:  ${backend.apiUrl} (the officer's page is /verify)`);
  console.log(`Inbox, payments and fault switch:  ${backend.toolsUrl}`);
  console.log(`Ptarmigan is ready:  ${APP_URL}`);
});
