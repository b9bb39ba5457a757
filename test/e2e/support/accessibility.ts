import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, a[href], input, select, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]';

/** Fails on a critical or serious axe-core violation, or a touch target under 44 points. */
export async function expectAccessible(page: Page) {
  // A modal gets its role only when it has faded in.
  await expect(page.locator('[aria-modal=true]:not([role=dialog])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const severeViolations = violations
    .filter(({ impact }) => impact === 'critical' || impact === 'serious')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(severeViolations).toEqual([]);

  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height } = element.getBoundingClientRect();
        return { name: element.ariaLabel ?? element.textContent, size: Math.min(width, height) };
      }),
    );
  expect(targets.filter(({ size }) => Math.round(size) < MIN_TARGET_SIZE)).toEqual([]);
}
