import type { Page } from '@playwright/test';
import { findText, openTab, pressButton } from './support/appActions';
import {
  openCalendarSetting,
  pickDate,
  pickNumber,
  pickTime,
  pressRadio,
} from './support/calendarActions';
import { createBooking } from './support/calendarData';
import { expect, test } from './support/fixtures';
import { openRequest } from './support/requestActions';

test.beforeEach(async ({ page, artist, openSignedInApp }) => {
  await artist.submitRequest({
    name: 'Jonas Weber',
    email: 'jonas@example.com',
  });
  await openSignedInApp();
  await openCalendarSetting(page, 'Availability');
});

/** Saves the availability and opens the picker of two-hour slots. */
async function saveAndOpenOffer(page: Page): Promise<void> {
  await pressButton(page, 'Save');
  await openTab(page, 'Requests');
  await openRequest(page, 'Jonas Weber');
  await pressButton(page, 'Offer slot');
  await pressRadio(page, '2 h');
}

function findSlots(page: Page, dateText: string) {
  return page.getByRole('checkbox', { name: dateText });
}

test('shows the first slot after the notice period', async ({ page }) => {
  await expect(
    findText(page, 'Next open slot: Thu 3 Jun, 10:00'),
  ).toBeVisible();
});

test('offers slots on the grid of the changed hours', async ({ page }) => {
  await pickTime(page, 'Thursday opens', '11:00');
  await pressRadio(page, '2 hours');

  await saveAndOpenOffer(page);

  await expect(findSlots(page, 'Thu 3 Jun')).toHaveText([
    '11:00',
    '13:00',
    '15:00',
  ]);
});

test('offers no slot within the buffer of an appointment', async ({
  page,
  artist,
}) => {
  await createBooking(artist, '2027-06-03T10:00:00Z');
  await pickNumber(page, 'Buffer', '30 min');

  await saveAndOpenOffer(page);

  await expect(findSlots(page, 'Thu 3 Jun')).toHaveText(['15:00', '16:00']);
});

test('offers the different hours of a date on that date only', async ({
  page,
}) => {
  await pickDate(page, 'Add a date', '2027-06-03');
  await pickTime(page, 'Thu 3 Jun closes', '13:00');

  await saveAndOpenOffer(page);

  await expect(findSlots(page, 'Thu 3 Jun')).toHaveText(['10:00', '11:00']);
  await expect(findSlots(page, 'Fri 4 Jun')).toHaveCount(7);
});
