import { randomUUID } from 'node:crypto';

import type { HarvestFields } from '@ptarmigan/domain/harvests/harvest';
import { harvests, validations } from '@ptarmigan/server/harvests/tables';
import fc from 'fast-check';
import { expect, vi } from 'vitest';

import { groupHarvests } from '@/state/harvestSelectors';
import { test } from '@/test/support/backendTest';
import { createAccount, createCarriedCustomer, setCarrierStatus } from '@/test/support/factories';
import { buildFields } from '@/test/support/harvestFixtures';
import { createMooseTicket, HarvestApp } from '@/test/support/harvestScenario';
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
const ACTIONS = [
  'validate',
  'reportMoose',
  'reportFish',
  'sync',
  'syncWithFullStorage',
  'restart',
  'loseRecordKeys',
] as const;

interface Step {
  fault: (typeof FAULTS)[number];
  action: (typeof ACTIONS)[number];
  phoneIndex: number;
  personIndex: number;
}

/** Two parents who carry each other and their child, each of the three with a moose ticket. */
async function createFamily(backend: TestBackend) {
  const [mother, father] = [await createAccount(backend), await createAccount(backend)];
  const child = await createCarriedCustomer(backend, mother.id);
  await setCarrierStatus(backend, mother.id, father.customer.id, 'active');
  await setCarrierStatus(backend, father.id, mother.customer.id, 'active');
  await setCarrierStatus(backend, father.id, child.id, 'active');
  const people = [mother.customer, father.customer, child];
  const hunts = await Promise.all(people.map((person) => createMooseTicket(backend, person)));
  const apps = await Promise.all(
    [mother, father].map((account) => HarvestApp.signIn(backend, account)),
  );
  return { hunts, apps };
}

function describeRecord({ id, customerId }: { id: string; customerId: string | null }) {
  return `${id} for ${customerId}`;
}

function describeRecords(records: { id: string; customerId: string | null }[]) {
  return records.map(describeRecord).sort();
}

/** Runs `steps`, then launches each phone without a fault. Also returns what the phones queued. */
async function runSteps(backend: TestBackend, steps: Step[]) {
  await backend.db.delete(harvests);
  await backend.db.delete(validations);
  const { hunts, apps } = await createFamily(backend);
  const queuedReports: (HarvestFields & { id: string })[] = [];
  const queuedValidations = new Set<string>();

  for (const { fault, action, phoneIndex, personIndex } of steps) {
    const app = apps[phoneIndex];
    const { ticket, mooseFields } = hunts[personIndex];
    // Does not wait for the request, so the next step can interrupt it.
    const submitReport = async (fields: HarvestFields) => {
      const id = randomUUID();
      await app.harvests.submitHarvest(id, fields);
      queuedReports.push({ ...fields, id });
    };
    const restartApp = async () => {
      apps[phoneIndex] = await app.restartApp();
    };
    const actions: Record<Step['action'], () => Promise<void>> = {
      validate: () => app.validateToday(ticket),
      reportMoose: () => submitReport(mooseFields),
      reportFish: () => submitReport(buildFields({ customerId: ticket.customerId })),
      sync: () => app.session.syncWithServer(),
      syncWithFullStorage: async () => {
        const multiSet = vi.spyOn(app.phone.storage, 'multiSet');
        multiSet.mockRejectedValue(new Error('SQLITE_FULL'));
        await app.session.syncWithServer();
        multiSet.mockRestore();
      },
      restart: restartApp,
      loseRecordKeys: () => {
        app.loseRecordKeys();
        return restartApp();
      },
    };
    backend.faults.setFault({ kind: fault });
    await actions[action]();
    for (const validation of apps[phoneIndex].harvests.validations) {
      queuedValidations.add(describeRecord(validation));
    }
  }

  backend.faults.setFault({ kind: 'none' });
  const restartedApps = await Promise.all(apps.map((app) => app.restartApp()));
  // The second round brings each phone what the other sent in the first.
  for (const app of [...restartedApps, ...restartedApps]) await app.syncFully();
  for (const app of restartedApps) await app.harvests.loadHistory();
  return { apps: restartedApps, queuedReports, queuedValidations };
}

test(
  'after random faults on a family’s two phones, each validation and report has arrived exactly once',
  async ({ backend }) => {
    const step = fc.record({
      fault: fc.constantFrom(...FAULTS),
      action: fc.constantFrom(...ACTIONS),
      phoneIndex: fc.nat(1),
      personIndex: fc.nat(2),
    });
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 25 }),
      async (steps) => {
        const { apps, queuedReports, queuedValidations } = await runSteps(backend, steps);

        const validationRows = await backend.db.select().from(validations);
        expect(describeRecords(validationRows)).toEqual([...queuedValidations].sort());

        // A ticket takes one of its reports, and the others stay on their phones as rejected.
        const reportRows = await backend.db.select().from(harvests);
        const unsent = apps.flatMap((app) => groupHarvests(app.harvests).unsent);
        const listTicketIds = (reports: HarvestFields[]) =>
          reports.flatMap(({ credentialId }) => credentialId ?? []).sort();
        expect(listTicketIds(reportRows)).toEqual([...new Set(listTicketIds(queuedReports))]);
        expect(describeRecords([...reportRows, ...unsent])).toEqual(describeRecords(queuedReports));
        for (const { error } of unsent) expect(error).toMatch(/already used/);

        for (const app of apps) {
          const spentIds = app.credentials.filter(({ isSpent }) => isSpent).map(({ id }) => id);
          expect(new Set(spentIds)).toEqual(new Set(validationRows.map((row) => row.credentialId)));
          expect(
            groupHarvests(app.harvests)
              .submitted.map(({ serverId }) => serverId)
              .sort(),
          ).toEqual(reportRows.map((row) => row.confirmationNumber).sort());
        }
      },
    );
    await fc.assert(property, { numRuns: 20 });
  },
  TEST_TIMEOUT_MS,
);
