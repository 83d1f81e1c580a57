import type { Locator } from '@playwright/test';
import { signUp, submitOnboarding } from '../support/accountActions';
import { findText, openTab, pressButton } from '../support/appActions';
import { ARTIST_CREDENTIALS, CLIENT_EMAIL } from '../support/Artist';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import {
  fillGallery,
  fillProfile,
  LONG_DISPLAY_NAME,
  updateIntake,
  updateProfile,
} from '../support/profileData';
import {
  confirmWaitlistEntry,
  submitWaitlistForm,
} from '../support/publicPageActions';
import { openIntake, openProfileEditor } from '../support/studioActions';
import { captureLoadStates, captureScreen } from './capture';

function scrollToTopOf(target: Locator): Promise<void> {
  return target.evaluate(element => element.scrollIntoView());
}

test('studio and profile editor', async ({ page, artist, openSignedInApp }) => {
  test.slow();
  await fillProfile(artist);
  await fillGallery(artist);
  await openSignedInApp();
  await captureLoadStates(page, 'studio', /\/intake/, () =>
    openTab(page, 'Studio'),
  );
  await findText(page, 'books open').waitFor();
  await captureScreen(page, 'studio');

  await openProfileEditor(page);
  await captureScreen(page, 'profile-editor');
  await scrollToTopOf(findText(page, 'Styles'));
  await captureScreen(page, 'profile-editor-styles');
  await pressButton(page, /cover-ups/);
  await pressButton(page, 'Move up');
  await scrollToTopOf(findText(page, 'FAQs'));
  await captureScreen(page, 'profile-editor-faq');

  await pressButton(page, 'Preview');
  await findText(page, 'Woodland fern').waitFor();
  await captureScreen(page, 'profile-preview');
  await pressButton(page, 'Policies');
  await captureScreen(page, 'profile-preview-faqs');
  await pressButton(page, 'Back');

  await pressButton(page, 'Add a question');
  await pressButton(page, 'Save profile');
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'profile-editor-invalid');
  await disconnectNetwork(page);
  await captureScreen(page, 'profile-editor-offline');
  await pressButton(page, 'Back');
  await captureScreen(page, 'studio-offline');
});

test('unpublished profile with a long name', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await updateProfile(artist, {
    displayName: LONG_DISPLAY_NAME,
    published: false,
  });
  await openSignedInApp();
  await openTab(page, 'Studio');
  await findText(page, '4 questions').waitFor();
  await captureScreen(page, 'studio-unpublished');
  await openProfileEditor(page);
  await captureScreen(page, 'profile-editor-empty');
  await pressButton(page, 'Preview');
  await findText(page, 'as you add them').waitFor();
  await captureScreen(page, 'profile-preview-empty');
});

test('profile editor after onboarding', async ({ page, openApp }) => {
  await openApp();
  await signUp(page, ARTIST_CREDENTIALS);
  await submitOnboarding(page, 'Ink Lab');
  await findText(page, 'Your booking link is ready').waitFor();
  await captureScreen(page, 'profile-editor-welcome');
});

test('intake', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  await updateIntake(artist, { mode: 'closed' });
  await submitWaitlistForm(clientPage, artist, CLIENT_EMAIL);
  await confirmWaitlistEntry(clientPage, server, CLIENT_EMAIL);
  await openSignedInApp();
  await captureLoadStates(page, 'intake', /\/intake/, () => openIntake(page));
  await findText(page, '1 person').waitFor();
  await captureScreen(page, 'intake');
  await page.getByRole('radio', { name: 'By dates' }).click();
  await captureScreen(page, 'intake-scheduled');
  await pressButton(page, /Closing date/);
  await page.getByTestId('datePicker.day_2027-06-03').click();
  await pressButton(page, 'Save');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'intake-invalid');
  await page.getByRole('switch', { name: 'Close on a date' }).click();
  await pressButton(page, 'Save');
  await findText(page, 'Opening Tue 8 Jun').waitFor();
  await captureScreen(page, 'studio-closed');
});
