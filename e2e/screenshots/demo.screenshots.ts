import { findText, openTab, pressButton } from '../support/appActions';
import { signInAsDemoArtist } from '../support/demoLogin';
import { test } from '../support/fixtures';
import { capturePage, captureScreen } from './capture';

test.use({ hasDemoData: true });

test('demo month', async ({ page, clientPage, server, openApp }) => {
  test.slow();
  await clientPage.goto(`${server.url}/ink-lab`);
  await capturePage(clientPage, 'demo-public-profile');

  await openApp();
  await signInAsDemoArtist(page);
  for (const [tabName, expectedText] of Object.entries({
    Chats: 'Noor Haddad',
    Calendar: 'Lena Fischer',
    Clients: 'Amara Diallo',
    Studio: '€300 due',
    Requests: 'Maya Okafor',
  })) {
    await openTab(page, tabName);
    await findText(page, expectedText).waitFor();
    await captureScreen(page, `demo-${tabName.toLowerCase()}`);
  }

  await pressButton(page, /^Notifications/);
  await findText(page, 'Maya Okafor replied').waitFor();
  await captureScreen(page, 'demo-notifications');
  await pressButton(page, 'Back');

  await pressButton(page, /Maya Okafor/);
  await findText(page, 'Latex').waitFor();
  await captureScreen(page, 'demo-request');
  await pressButton(page, 'Offer slot');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(3).click();
  await captureScreen(page, 'demo-offer');

  await openApp();
  await openTab(page, 'Chats');
  await pressButton(page, /Chloé Martin/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'demo-chat');
});
