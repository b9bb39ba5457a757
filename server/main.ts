import closeWithGrace from 'close-with-grace';

import { buildServer } from './buildServer';
import { loadSigner } from './credentials/signingKeys';
import { closeDatabase, connectDatabase } from './database/connection';
import { assertMigrated } from './database/migrations';
import { systemClock, type ServerDependencies } from './dependencies';
import { createSmtpMailer } from './mail/smtpMailer';
import { scheduleMaintenance } from './maintenance';
import { runMain } from './operatorError';
import { createProcessorFromSettings } from './payments/settings';
import { readSettings, serverSettingsSchema } from './settings';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const DATABASE_TIMEOUTS_MS = {
  statement_timeout: 15_000,
  // PostgreSQL answers within statement_timeout, so a connection that takes longer is dead.
  socketTimeoutMs: 17_000,
  // Releases the locks of an instance whose host vanished without closing its connections.
  idle_in_transaction_session_timeout: 30_000,
};

await runMain(async () => {
  const settings = readSettings(serverSettingsSchema, process.env);
  const payments = createProcessorFromSettings(process.env);
  const db = await connectDatabase(settings.DATABASE_URL, DATABASE_TIMEOUTS_MS);
  await assertMigrated(db);
  // A wrong SIGNING_SECRET must stop the server now, not fail after a buyer has paid.
  await db.transaction((transaction) => loadSigner(transaction, settings.SIGNING_SECRET));

  const dependencies: ServerDependencies = {
    db,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    payments,
    clock: systemClock,
    signingSecret: settings.SIGNING_SECRET,
    agencyName: settings.AGENCY_NAME,
    agencyContact: settings.AGENCY_CONTACT ?? settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL,
    appUrl: settings.APP_URL,
  };
  const server = await buildServer({
    ...dependencies,
    logStream: process.stdout,
    trustedProxies: settings.TRUSTED_PROXIES,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
  });
  scheduleMaintenance(server, dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) server.log.error({ stack: err.stack }, 'Uncaught error');
    // A keep-alive connection that is busy now would otherwise stay open after its response.
    server.server.keepAliveTimeout = 1;
    await server.close();
    await closeDatabase(db);
  });
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
