import assert from 'node:assert';
import { expect, type Page } from '@playwright/test';
import { openTab, pressButton } from './appActions';
import type { Artist } from './Artist';
import type { DevServer } from './DevServer';

const CONSENT_LINK_PATTERN = /(?<=Sign your consent form: )\S+/;

export async function openConsentScreen(page: Page): Promise<void> {
  await openTab(page, 'Studio');
  await pressButton(page, /^Consent form/);
}

export async function enableConsentForm({ api }: Artist): Promise<void> {
  const { text, questions } = await api.request('get', '/consent-form', {});
  await api.request('put', '/consent-form', {
    body: { isEnabled: true, text, questions },
  });
}

/** Moves the clock to the day reminders of 2 June 2027, and returns the link in that of `recipient`. */
export async function waitForConsentLink(
  server: DevServer,
  recipient: string,
): Promise<string> {
  await server.setClock('2027-06-01T08:01:00Z');
  const reminder = await server.waitForDelivery(recipient, /see you tomorrow/);
  const link = CONSENT_LINK_PATTERN.exec(reminder.body)?.[0];
  assert(link, 'the day reminder has a consent link');
  return link;
}

/** Answers "No" to every health question on the open consent page, and signs. */
export async function signConsentForm(
  clientPage: Page,
  { name = 'Maya Okafor', dateOfBirth = '1996-03-14' } = {},
): Promise<void> {
  await clientPage.getByLabel('Date of birth').fill(dateOfBirth);
  for (const radio of await clientPage
    .getByRole('radio', { name: 'No' })
    .all()) {
    await radio.check();
  }
  await clientPage.getByLabel('Full name').fill(name);
  await clientPage.getByLabel('I have read and agree').check();
  await pressButton(clientPage, 'Sign the form');
  await expect(
    clientPage.getByRole('heading', { name: 'Signed, thank you' }),
  ).toBeVisible();
}
