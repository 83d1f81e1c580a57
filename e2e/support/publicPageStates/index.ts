import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { fillProfile } from '../profileData';
import { accountScenarios } from './accountScenarios';
import { bookingScenarios } from './bookingScenarios';
import { errorScenarios } from './errorScenarios';
import { offerScenarios } from './offerScenarios';
import { profileScenarios } from './profileScenarios';
import { recordScenarios } from './recordScenarios';

const scenarios = {
  ...profileScenarios,
  ...offerScenarios,
  ...bookingScenarios,
  ...recordScenarios,
  ...accountScenarios,
  ...errorScenarios,
};

/** Declares one test per scenario, which calls `inspectState` in each of its states. */
export function testPublicPageStates(
  inspectState: (page: Page, stateName: string) => Promise<void>,
): void {
  for (const [title, runScenario] of Object.entries(scenarios)) {
    test(title, async ({ page, server, artist }) => {
      test.slow();
      await fillProfile(artist);
      await runScenario({
        page,
        server,
        artist,
        reportState: (name, expectedText) =>
          test.step(name, async () => {
            await expect(page.getByRole('main')).toContainText(expectedText, {
              useInnerText: true,
            });
            await page.waitForLoadState();
            await inspectState(page, name);
          }),
      });
    });
  }
}
