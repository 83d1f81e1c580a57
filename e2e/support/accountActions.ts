import type { Page } from '@playwright/test';
import { openTab, pressButton } from './appActions';

interface Credentials {
  email: string;
  password: string;
}

/** Fills a field of the current screen. The screens beneath it can have one with the same label. */
export function fillVisibleField(
  page: Page,
  label: string,
  text: string,
): Promise<void> {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

async function fillCredentials(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await fillVisibleField(page, 'Email', credentials.email);
  await fillVisibleField(page, 'Password', credentials.password);
}

export async function signIn(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}

export async function signUp(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await pressButton(page, 'Create an account');
  await page.getByRole('button', { name: 'Create account' }).waitFor();
  await fillCredentials(page, credentials);
  await pressButton(page, 'Create account');
}

export async function requestMagicLink(
  page: Page,
  email: string,
): Promise<void> {
  await fillVisibleField(page, 'Email', email);
  await pressButton(page, 'Email me a sign-in link');
}

export async function launchWithDeepLink(
  page: Page,
  previewUrl: string,
  deepLink: string,
): Promise<void> {
  const url = new URL(previewUrl);
  url.searchParams.set('link', deepLink);
  await page.goto(url.href);
}

/** Launches the open app again, with the deep link that the page at `landingPageUrl` offers. */
export async function openMagicLink(
  page: Page,
  landingPageUrl: string,
): Promise<void> {
  const previewUrl = page.url();
  await page.goto(landingPageUrl);
  const deepLink = await page
    .getByRole('link', { name: 'Open Needlebook' })
    .getAttribute('href');
  await launchWithDeepLink(page, previewUrl, deepLink ?? '');
}

/** Submits onboarding with the handle that is suggested for `displayName`. */
export async function submitOnboarding(
  page: Page,
  displayName: string,
): Promise<void> {
  await fillVisibleField(page, 'Display name', displayName);
  await pressButton(page, 'Create my page');
}

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Studio');
  await pressButton(page, 'Settings');
}

export async function signOutFromSettings(page: Page): Promise<void> {
  await pressButton(page, 'Sign out');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

export async function pickTimezone(page: Page, city: string): Promise<void> {
  await pressButton(page, /^Time zone,/);
  await page.getByRole('searchbox').fill(city);
  await page.getByRole('radio', { name: city }).click();
}
