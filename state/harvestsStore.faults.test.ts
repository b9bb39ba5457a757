import { randomUUID } from 'node:crypto';

import { harvests } from '@ptarmigan/server/harvests/tables';
import fc from 'fast-check';
import { expect, vi } from 'vitest';

import { groupHarvests } from '@/state/harvestSelectors';
import { test } from '@/test/support/backendTest';
import { createAccount, createCredential } from '@/test/support/factories';
import { buildMooseFields } from '@/test/support/harvestFixtures';
import { HarvestApp } from '@/test/support/harvestScenario';
import type { TestBackend } from '@/test/support/testBackend';

const TEST_TIMEOUT_MS = 300_000;
const FAULTS = [
  'none',
  'unauthorized',
  'rateLimited',
  'serverError',
  'droppedReply',
  'htmlPage',
] as const;
const ACTIONS = ['submit', 'sync', 'syncWithFullStorage', 'restart', 'loseHarvestKeys'] as const;

interface Step {
  fault: (typeof FAULTS)[number];
  action: (typeof ACTIONS)[number];
}

/** Runs `steps`, then launches once without a fault. */
async function runSteps(backend: TestBackend, steps: Step[]) {
  await backend.db.delete(harvests);
  const account = await createAccount(backend);
  const submittedIds: string[] = [];
  let app = await HarvestApp.signIn(backend, account);

  const actions: Record<Step['action'], () => Promise<void>> = {
    // Does not wait for the request, so the next step can interrupt it.
    submit: async () => {
      const ticket = await createCredential(backend, account.customer, {
        kind: 'harvestTicket',
        speciesCodes: ['moose'],
      });
      const id = randomUUID();
      await app.harvests.submitHarvest(id, buildMooseFields({ credentialId: ticket.id }));
      submittedIds.push(id);
    },
    sync: () => app.session.syncWithServer(),
    syncWithFullStorage: async () => {
      const multiSet = vi.spyOn(app.phone.storage, 'multiSet');
      multiSet.mockRejectedValue(new Error('SQLITE_FULL'));
      await app.session.syncWithServer();
      multiSet.mockRestore();
    },
    restart: async () => {
      app = await app.restartApp();
    },
    loseHarvestKeys: async () => {
      const { items } = app.phone.storage;
      for (const key of items.keys()) if (key.includes('/harvest/')) items.delete(key);
      app = await app.restartApp();
    },
  };
  for (const { fault, action } of steps) {
    backend.faults.setFault({ kind: fault });
    await actions[action]();
  }

  backend.faults.setFault({ kind: 'none' });
  app = await app.restartApp();
  await app.session.syncWithServer();
  await app.harvests.loadHistory();
  return { app, submittedIds };
}

test(
  'after random faults and restarts, every submitted harvest is on the server exactly once',
  async ({ backend }) => {
    const step = fc.record({
      fault: fc.constantFrom(...FAULTS),
      action: fc.constantFrom('submit' as const, ...ACTIONS),
    });
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 20 }),
      async (steps) => {
        const { app, submittedIds } = await runSteps(backend, steps);

        const rows = await backend.db
          .select({ id: harvests.id, serverId: harvests.confirmationNumber })
          .from(harvests);
        const { unsent, submitted } = groupHarvests(app.harvests);
        expect(rows.map(({ id }) => id).sort()).toEqual(submittedIds.sort());
        expect(unsent).toEqual([]);
        expect(new Set(submitted.map(({ id, serverId }) => ({ id, serverId })))).toEqual(
          new Set(rows),
        );
      },
    );
    await fc.assert(property, { numRuns: 40 });
  },
  TEST_TIMEOUT_MS,
);
