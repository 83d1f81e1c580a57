import type { Page } from '@playwright/test';
import { findText, openTab, pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import {
  openCalendarDay,
  pickDate,
  pickNumber,
  pickTime,
  pressRadio,
  submitAndWait,
} from './support/calendarActions';
import { createBooking, listJuneAppointments } from './support/calendarData';
import { expect, test } from './support/fixtures';
import { chooseRequestAction, openRequest } from './support/requestActions';

/** Just after the day reminder of a booking on 7 June is due. */
const DAY_REMINDER_TIME = '2027-06-06T08:01:00Z';

async function openNewBooking(page: Page): Promise<void> {
  await openCalendarDay(page, 'Monday 7');
  await pressButton(page, 'Add to calendar');
  await page.getByRole('dialog').getByText('New booking').click();
}

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function fillPricing(page: Page): Promise<void> {
  await pressButton(page, /^Price and deposit/);
  await fillField(page, 'Price', '420');
  await fillField(page, 'Deposit', '100');
}

test('books a new client for several appointments with a deposit', async ({
  page,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openNewBooking(page);
  await fillField(page, 'Name', 'Arjun Rao');
  await pickTime(page, 'Start', '14:00');
  await pressRadio(page, '4 h');
  await pickNumber(page, 'Sittings', '5');
  await fillPricing(page);

  await pressButton(page, 'Add booking');

  await expect(
    page.getByRole('button', {
      name: '14:00 18:00 Arjun Rao Sitting 1 of 5 Deposit due',
    }),
  ).toBeVisible();
});

test.describe('booking an existing client', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    await artist.api.request('post', '/clients', {
      body: { name: 'Maya Okafor', email: CLIENT_EMAIL },
    });
    await openSignedInApp();
    await openNewBooking(page);
    await pressRadio(page, 'Existing client');
    await page.getByRole('dialog').getByText('Maya Okafor').click();
  });

  test('sends the confirmation and the reminder', async ({ page, server }) => {
    await submitAndWait(page, 'Add booking', 'Booked for Mon 7 Jun, 10:00');

    await server.setClock(DAY_REMINDER_TIME);

    expect(await server.listDeliveries(CLIENT_EMAIL)).toMatchObject([
      { body: expect.stringMatching(/7 Jun.*10:00/) },
      { body: expect.stringContaining('tomorrow') },
    ]);
  });

  test('sends nothing when messaging is turned off', async ({
    page,
    server,
  }) => {
    await page.getByRole('switch', { name: 'Message the client' }).click();
    await submitAndWait(page, 'Add booking', 'Booked for Mon 7 Jun, 10:00');

    await server.setClock(DAY_REMINDER_TIME);

    expect(await server.listDeliveries(CLIENT_EMAIL)).toEqual([]);
  });
});

test('books a walk-in at the current time', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openTab(page, 'Calendar');
  await pressButton(page, 'Add to calendar');
  await page.clock.setSystemTime('2027-06-01T07:07:00Z');
  await pressButton(page, 'Walk-in now');
  await fillField(page, 'Name', 'Tom');

  await submitAndWait(page, 'Add booking', 'Booked for');

  expect(await listJuneAppointments(artist)).toMatchObject([
    {
      clientName: 'Tom',
      startAt: expect.stringMatching(/^2027-06-01T07:0[7-9]:00Z$/),
    },
  ]);
});

test('refuses a booking over another appointment', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await createBooking(artist);
  await openSignedInApp();
  await openNewBooking(page);
  await fillField(page, 'Name', 'Arjun Rao');
  await pickTime(page, 'Start', '11:00');

  await submitAndWait(page, 'Add booking', 'Slot no longer available');

  await expect(findText(page, 'This overlaps Maya Okafor')).toBeVisible();
  expect(await listJuneAppointments(artist)).toHaveLength(1);
});

test('confirms a request with a time and a deposit', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.submitRequest();
  await openSignedInApp();
  await openRequest(page);
  await chooseRequestAction(page, 'Confirm');
  await pickDate(page, 'Date', '2027-06-07');
  await fillPricing(page);

  await submitAndWait(page, 'Confirm booking', 'Booked for');

  expect(await listJuneAppointments(artist)).toMatchObject([
    { startAt: '2027-06-07T08:00:00Z', depositState: 'due' },
  ]);
});
