import { findText, pressButton } from './support/appActions';
import {
  openCalendarDay,
  pickDate,
  pickTime,
  submitAndWait,
} from './support/calendarActions';
import {
  createBlock,
  createBooking,
  listJuneAppointments,
  listJuneBlocks,
} from './support/calendarData';
import { expect, test } from './support/fixtures';

const MONDAY_IN_LOS_ANGELES = {
  startAt: '2027-06-07T07:00:00Z',
  endAt: '2027-06-08T07:00:00Z',
};

test.use({ timezoneId: 'Pacific/Auckland' });

test.beforeEach(async ({ artist }) => {
  await artist.api.request('patch', '/profile', {
    body: { timezone: 'America/Los_Angeles' },
  });
});

test('blocks an empty day in the zone of the artist, not of the phone', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openCalendarDay(page, 'Monday 7');

  await pressButton(page, 'Block time');
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('radio', { name: 'Monday 7 June, Blocked' }),
  ).toBeVisible();
  expect(await listJuneBlocks(artist)).toMatchObject([MONDAY_IN_LOS_ANGELES]);
});

test('keeps an appointment under a block of several days', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await createBooking(artist, '2027-06-09T18:00:00Z');
  await openSignedInApp();
  await openCalendarDay(page, 'Monday 7');
  await pressButton(page, 'Block time');

  await pickDate(page, 'Last day', '2027-06-09');
  await expect(findText(page, 'Maya Okafor · Wed 9 Jun, 11:00')).toBeVisible();
  await submitAndWait(
    page,
    'Save',
    'Time blocked. 1 appointment stays booked.',
  );

  expect(await listJuneAppointments(artist)).toMatchObject([
    { status: 'scheduled' },
  ]);
});

test.describe('with an existing block', () => {
  test.beforeEach(async ({ page, artist, openSignedInApp }) => {
    await createBlock(artist, { ...MONDAY_IN_LOS_ANGELES, note: 'Dentist' });
    await openSignedInApp();
    await openCalendarDay(page, 'Monday 7');
    await pressButton(page, /Blocked · Dentist/);
  });

  test('narrows it to part of the day', async ({ page, artist }) => {
    await page.getByRole('switch', { name: 'All day' }).click();
    await pickTime(page, 'End', '14:30');
    await pressButton(page, 'Save');

    await expect(
      page.getByRole('button', { name: '12:00 14:30 Blocked' }),
    ).toBeVisible();
    expect(await listJuneBlocks(artist)).toMatchObject([
      { startAt: '2027-06-07T19:00:00Z', endAt: '2027-06-07T21:30:00Z' },
    ]);
  });

  test('removes it', async ({ page, artist }) => {
    await pressButton(page, 'Remove block');
    await page.getByRole('alertdialog').getByLabel('Remove block').click();

    await expect(findText(page, 'Nothing booked')).toBeVisible();
    expect(await listJuneBlocks(artist)).toEqual([]);
  });
});
