import { expectAccessible } from './support/accessibility';
import { coldStartOffline, getButton, getText, openTab } from './support/appActions';
import { openDownloads } from './support/downloadActions';
import { expect, test } from './support/fixtures';

const DEFINITIONS = Array.from(
  { length: 60 },
  (_, index) => `- “term${index}” means item ${index}`,
);
const SECTIONS = [
  { title: 'Equipment', bodyMd: 'You may not use:\n- (1) a **drone**\n- (2) poison' },
  { title: 'Boats', region: '1', bodyMd: 'No shooting from a boat.' },
  { title: 'Rimfire', region: '5', bodyMd: 'Allowed for <b>swimming</b> caribou.' },
  { category: 'prohibited', title: 'Wasting meat', bodyMd: 'Salvage it.' },
  { category: 'definitions', title: 'Terms', bodyMd: DEFINITIONS.join('\n') },
].map((section) => ({ category: 'methodsMeans', ...section }));

test.beforeEach(async ({ page, backend }) => {
  await backend.importText('sections', JSON.stringify(SECTIONS), '--confirm');
  await backend.runAdmin('publish');
  await openDownloads(page);

  await coldStartOffline(page);
  await openTab(page, 'More');
  await getButton(page, 'Methods and means').click();
});

test('an offline search shows the matching item, and can expand to its section', async ({
  page,
}) => {
  await page.getByRole('textbox', { name: 'Search all general rules' }).pressSequentially('drones');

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

test('a search covers the other categories, and Read all keeps the match in view', async ({
  page,
}) => {
  const searchField = page.getByRole('textbox', { name: 'Search all general rules' });
  await searchField.fill('waste');
  await expect(getText(page, 'Wasting meat')).toBeVisible();

  await searchField.fill('term40');
  await getButton(page, 'Read all of Terms').click();
  await expect(getText(page, '“term41” means item 41')).toBeInViewport();
  await expect(getText(page, '“term40” means item 40')).toBeInViewport();
});
