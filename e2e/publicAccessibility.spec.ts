import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { testPublicPageStates } from './support/publicPageStates';

/** The width at which WCAG requires content to reflow without horizontal scrolling. */
const REFLOW_WIDTH = 320;

test.use({ viewport: { width: REFLOW_WIDTH, height: 640 } });

test.describe('has no axe violation or horizontal overflow', () => {
  testPublicPageStates(async (page, stateName) => {
    const { violations } = await new AxeBuilder({ page }).analyze();

    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html}`),
    );
    expect.soft(descriptions, stateName).toEqual([]);
    await expect
      .soft(page.locator('html'), stateName)
      .toHaveJSProperty('scrollWidth', REFLOW_WIDTH);
  });
});
