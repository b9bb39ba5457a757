import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab } from './support/appActions';
import { expect, test } from './support/fixtures';

const SECTIONS = [
  { title: 'Equipment', bodyMd: 'You may not use:\n- (1) a **drone**\n- (2) poison' },
  { title: 'Boats', region: '1', bodyMd: 'No shooting from a boat.' },
  { title: 'Rimfire', region: '5', bodyMd: 'Allowed for <b>swimming</b> caribou.' },
].map((section) => ({ category: 'methodsMeans', ...section }));

test.beforeEach(async ({ page, backend }) => {
  await backend.importText('sections', JSON.stringify(SECTIONS));
  await backend.runAdmin('publish');
  await page.goto('/regulations');
  await expect(getButton(page, /^Southeast/)).toBeVisible();

  await coldStartOffline(page);
  await openTab(page, 'More');
  await getButton(page, 'Methods and means').click();
});

test('an offline search shows the matching item, and can expand to its section', async ({
  page,
}) => {
  await page.getByRole('textbox', { name: 'Search methods and means' }).pressSequentially('drones');

  await expect(getText(page, 'poison')).toBeHidden();
  await expect(getText(page, 'a drone')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Read all of Equipment').click();
  await expect(getText(page, 'poison')).toBeVisible();
});

test('choosing a region keeps its text and the statewide text', async ({ page }) => {
  await page.getByRole('radio', { name: 'Region 5' }).click();

  await expect(getText(page, 'Boats')).toBeHidden();
  await expect(getText(page, 'Equipment')).toBeVisible();
  await expect(getText(page, 'Allowed for <b>swimming</b> caribou.')).toBeVisible();
});
