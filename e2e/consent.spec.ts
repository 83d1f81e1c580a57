import type { Page } from '@playwright/test';
import { findText, openTab, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import {
  enableConsentForm,
  openConsentScreen,
  signConsentForm,
  waitForConsentLink,
} from './support/consentActions';
import { expect, test } from './support/fixtures';
import { fillQuestionEditor, saveForm } from './support/formActions';

test.beforeEach(async ({ artist }) => {
  const request = await artist.submitRequest();
  await artist.confirmRequest(request.id, '2027-06-02T09:00:00Z');
});

async function openRecord(page: Page) {
  await openConsentScreen(page);
  await pressButton(page, /^Maya Okafor/);
}

test('signing from the link in the day reminder shows Ready on the calendar', async ({
  page,
  clientPage,
  server,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openConsentScreen(page);
  await page.getByRole('switch', { name: 'Ask clients to sign' }).click();
  await expect(findText(page, 'Consent form turned on')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
  await findText(page, 'Agenda').click();
  await expect(findText(page, 'Consent due')).toBeVisible();

  await clientPage.goto(await waitForConsentLink(server, CLIENT_EMAIL));
  await signConsentForm(clientPage);

  await expect(findText(page, /^Ready$/)).toBeVisible();
});

test.describe('with the consent form on', () => {
  test.beforeEach(async ({ artist, server, clientPage }) => {
    await enableConsentForm(artist);
    await clientPage.goto(await waitForConsentLink(server, CLIENT_EMAIL));
  });

  test('edited text and questions reach the consent page', async ({
    page,
    clientPage,
    openSignedInApp,
  }) => {
    await openSignedInApp();
    await openConsentScreen(page);
    await pressButton(page, /^Text and health questions/);

    await pressButton(page, 'Edit text');
    await page.getByRole('textbox').fill('I know that a tattoo is for life.');
    await pressButton(page, 'Done');
    await pressButton(page, 'Add question');
    await fillQuestionEditor(page, {
      label: 'Have you ever fainted?',
      type: 'Yes or no',
    });
    await pressButton(page, 'Add question');
    await saveForm(page);

    await clientPage.reload();
    await expect(clientPage.locator('form')).toContainText(
      /Have you ever fainted\?.*I know that a tattoo is for life\./s,
    );
  });

  test('a client who turns 18 tomorrow is flagged', async ({
    page,
    clientPage,
    openSignedInApp,
  }) => {
    await signConsentForm(clientPage, { dateOfBirth: '2009-06-02' });

    await openSignedInApp();
    await openRecord(page);

    await expect(
      findText(page, 'under 18 on the day they signed'),
    ).toBeVisible();
  });

  test('an ID check shows in the list of records', async ({
    page,
    clientPage,
    openSignedInApp,
  }) => {
    await signConsentForm(clientPage);
    await openSignedInApp();
    await openRecord(page);

    await page.getByRole('switch', { name: 'ID checked' }).click();
    await pressButton(page, 'Back');

    await expect(
      page.getByRole('button', { name: /^Maya Okafor/ }),
    ).toContainText('ID checked');
  });

  test('Print opens a page with the whole record', async ({
    page,
    context,
    clientPage,
    openSignedInApp,
  }) => {
    await clientPage.getByLabel('Any details').fill('Plasters give me a rash');
    await signConsentForm(clientPage);
    await openSignedInApp();
    await openRecord(page);

    const [printablePage] = await Promise.all([
      context.waitForEvent('page'),
      pressButton(page, 'Print record'),
    ]);

    await expect(printablePage.getByRole('article')).toContainText(
      /Maya Okafor.*14 March 1996.*Plasters give me a rash.*a tattoo is permanent/s,
    );
  });
});
