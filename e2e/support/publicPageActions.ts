import assert from 'node:assert';
import { expect, type Page } from '@playwright/test';
import type { Schema } from '../../src/domain/schema';
import { pressButton } from './appActions';
import {
  type Artist,
  type ArtworkName,
  CLIENT_EMAIL,
  getArtworkPath,
} from './Artist';
import type { DevServer } from './DevServer';

export function expectPageHeading(page: Page, text: string): Promise<void> {
  return expect(page.getByRole('heading', { level: 1 })).toHaveText(text);
}

export function followLink(page: Page, name: string): Promise<void> {
  return page.getByRole('link', { name }).click();
}

export function attachArtwork(
  page: Page,
  label: string,
  names: ArtworkName[],
): Promise<void> {
  return page.getByLabel(label).setInputFiles(names.map(getArtworkPath));
}

async function fillContactFields(page: Page): Promise<void> {
  await page.getByLabel('Your name').fill('Maya Okafor');
  await page.getByLabel('Email address').fill(CLIENT_EMAIL);
}

/** Answers the required fields of the default booking form. */
export async function fillRequestForm(page: Page): Promise<void> {
  await page.getByLabel('Describe your idea').fill('Luna moth');
  await page.getByLabel('Sternum').check();
  await page.getByLabel('Size in cm').fill('12,5');
  await fillContactFields(page);
}

export async function sendRequestForm(page: Page): Promise<void> {
  await pressButton(page, 'Send request');
  await expectPageHeading(page, 'Request sent');
}

export async function getLatestRequest(
  artist: Artist,
): Promise<Schema<'BookingRequest'>> {
  const { items } = await artist.api.request('get', '/requests', {});
  assert(items[0]);
  return artist.api.request('get', '/requests/{id}', {
    path: { id: items[0].id },
  });
}

/** Requests the design with `title` from the profile page, and returns the new request. */
export async function requestFlashDesign(
  page: Page,
  artist: Artist,
  title: string,
): Promise<Schema<'BookingRequest'>> {
  await page.goto(artist.publicUrl);
  await page
    .getByRole('listitem')
    .filter({ hasText: title })
    .getByText('Request this design')
    .click();
  await page.getByLabel('Forearm').check();
  await fillContactFields(page);
  await sendRequestForm(page);
  return getLatestRequest(artist);
}

/** Submits the waitlist form of a closed profile, without confirming the address. */
export async function submitWaitlistForm(
  page: Page,
  artist: Artist,
  email: string,
): Promise<void> {
  await page.goto(artist.publicUrl);
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Join the waitlist');
}

export async function confirmWaitlistEntry(
  page: Page,
  server: DevServer,
  email: string,
): Promise<void> {
  await page.goto(await server.waitForLink(email, '/waitlist/'));
  await pressButton(page, 'Confirm my place');
  await expectPageHeading(page, 'You’re on the waitlist');
}

/** Submits the open healed photo form, with permission to post and a touch-up request. */
export async function submitHealedPhoto(page: Page): Promise<void> {
  await attachArtwork(page, 'Your photos', ['moth']);
  await page.getByLabel('may post these photos').check();
  await page.getByLabel('I’d like a touch-up').check();
  await pressButton(page, 'Send');
  await page.waitForURL('**/healed/thanks');
}
