import { deleteExpiredRows } from './accounts/deleteExpiredRows';
import { unwrapQueryError } from './database/errors';
import type { ServerDependencies } from './dependencies';
import type { ApiServer } from './http/apiServer';
import { sendOrderMails } from './orders/sendOrderMails';
import { sweepOrders } from './orders/sweepOrders';

const MAINTENANCE_INTERVAL_MS = 30_000;

/** Runs the periodic jobs while `server` is open. They are safe on several instances at once. */
export function scheduleMaintenance(server: ApiServer, dependencies: ServerDependencies): void {
  let currentRun: Promise<void> | null = null;

  async function runJobs(): Promise<void> {
    for (const runJob of [sweepOrders, sendOrderMails, deleteExpiredRows]) {
      try {
        await runJob(dependencies);
      } catch (error) {
        server.log.error(
          { job: runJob.name, cause: String(unwrapQueryError(error)) },
          'Job failed',
        );
      }
    }
    currentRun = null;
  }

  const timer = setInterval(() => {
    currentRun ??= runJobs();
  }, MAINTENANCE_INTERVAL_MS);

  server.addHook('onClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
