import type { Page } from '@playwright/test';
import { findText, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import {
  chooseAppointmentAction,
  openAppointment,
  pickDate,
  pickNumber,
  pickTime,
  pressRadio,
  submitAndWait,
} from './support/calendarActions';
import {
  addAppointment,
  createBooking,
  listJuneAppointments,
} from './support/calendarData';
import { expect, test } from './support/fixtures';
import { pickFirstSlot } from './support/requestActions';

const SECOND_START = '2027-06-21T08:00:00Z';

async function offerThursdaySlot(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Thu 3 Jun, 11:00' }).click();
  await submitAndWait(page, 'Send 1 slot', 'Offer sent');
}

test.describe('before the first of two appointments', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    const { id } = await createBooking(artist);
    await addAppointment(artist, id, SECOND_START);
    await openSignedInApp();
    await openAppointment(page, 'Monday 7');
  });

  test('changes the planned count', async ({ page }) => {
    await pickNumber(page, '2 sittings planned', '5');

    await expect(findText(page, 'Sitting 2 of 5')).toBeVisible();
  });

  test('opens on the appointment that was pressed in the calendar', async ({
    page,
  }) => {
    await pressButton(page, 'Back');
    await openAppointment(page, 'Monday 21');

    await pressButton(page, 'Reschedule');

    await expect(findText(page, 'Mon 21 Jun, 10:00–14:00')).toBeVisible();
  });

  test('adds a touch-up directly', async ({ page }) => {
    await pressButton(page, 'Add a sitting');
    await pressButton(page, /^Set a time/);
    await pressRadio(page, 'Touch-up');
    await pickDate(page, 'Date', '2027-06-28');

    await pressButton(page, 'Add sitting');

    await expect(
      page.getByRole('button', { name: 'Mon 28 Jun, 10:00 Touch-up' }),
    ).toBeVisible();
  });

  test('adds the appointment that the client picks', async ({
    page,
    clientPage,
    server,
  }) => {
    await pressButton(page, 'Add a sitting');
    await pressButton(page, /^Offer slots/);
    await offerThursdaySlot(page);

    await pickFirstSlot(clientPage, server);

    await expect(
      page.getByRole('button', { name: 'Thu 3 Jun, 11:00 Sitting 1 of 3' }),
    ).toBeVisible();
  });

  test('moves an appointment with its reminders', async ({ page }) => {
    await pressButton(page, 'Automated messages');
    await pressButton(page, 'Reschedule');
    await pickDate(page, 'Date', '2027-06-15');
    await pickTime(page, 'Start', '14:00');

    await submitAndWait(page, 'Move appointment', 'Moved to Tue 15 Jun, 14:00');

    await expect(
      page.getByRole('listitem').filter({ hasText: 'Day reminder' }),
    ).toContainText('Mon 14 Jun, 10:00');
  });

  test('moves an appointment to the new date that the client picks', async ({
    page,
    clientPage,
    server,
  }) => {
    await chooseAppointmentAction(page, 'Offer new dates');
    await offerThursdaySlot(page);

    await pickFirstSlot(clientPage, server);

    await expect(
      page.getByRole('button', { name: 'Thu 3 Jun, 11:00 Sitting 1 of 2' }),
    ).toBeVisible();
  });

  test('cancels one appointment with an edited message', async ({
    page,
    artist,
    server,
  }) => {
    await chooseAppointmentAction(page, 'Cancel appointment');
    await page.getByRole('textbox').fill('Sorry Maya, I have the flu.');

    await submitAndWait(page, 'Cancel appointment', 'Appointment cancelled');

    await server.waitForDelivery(CLIENT_EMAIL, /I have the flu/);
    expect(await listJuneAppointments(artist)).toMatchObject([
      { startAt: SECOND_START },
    ]);
  });
});

test.describe('once the first of two appointments has started', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    const { id } = await createBooking(artist, '2027-06-01T06:00:00Z');
    await addAppointment(artist, id, SECOND_START);
    await openSignedInApp();
    await openAppointment(page, 'Tuesday 1');
  });

  test('completes only that appointment', async ({ page, artist }) => {
    await pressButton(page, 'Mark as done');
    await submitAndWait(page, 'Mark done', 'Appointment done');

    expect(await listJuneAppointments(artist)).toMatchObject([
      { status: 'completed' },
      { status: 'scheduled' },
    ]);
  });

  test('keeps a no-show in the calendar', async ({ page }) => {
    await chooseAppointmentAction(page, 'Mark as no-show');
    await submitAndWait(page, 'Mark no-show', 'Marked as a no-show');

    await pressButton(page, 'Back');

    await expect(
      page.getByRole('button', {
        name: /^08:00 10:00 Maya Okafor .* No-show$/,
      }),
    ).toBeVisible();
  });
});
