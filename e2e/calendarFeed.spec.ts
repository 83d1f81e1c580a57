import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import ICAL from 'ical.js';
import { pressButton } from './support/appActions';
import { CLIENT_EMAIL } from './support/Artist';
import { openCalendarSetting, submitAndWait } from './support/calendarActions';
import { createBooking } from './support/calendarData';
import { expect, test } from './support/fixtures';

const BOOKED_PERIOD = {
  startAt: '2027-06-07T08:00:00Z',
  endAt: '2027-06-07T10:00:00Z',
};

function parseEvents(calendarText: string) {
  return ICAL.Component.fromString(calendarText)
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component))
    .map(({ summary, startDate, endDate }) => ({
      summary,
      startAt: startDate.toString(),
      endAt: endDate.toString(),
    }));
}

async function copyFeedUrl(page: Page): Promise<string> {
  await submitAndWait(page, 'Copy', 'Link copied');
  return page.evaluate(() => navigator.clipboard.readText());
}

test.beforeEach(async ({ artist }) => {
  await createBooking(artist);
});

test('"Add to calendar" gives the client the appointment', async ({
  clientPage,
  server,
}) => {
  await clientPage.goto(await server.waitForLink(CLIENT_EMAIL, '/bookings/'));

  const [download] = await Promise.all([
    clientPage.waitForEvent('download'),
    clientPage.getByRole('link', { name: 'Add to calendar' }).click(),
  ]);

  expect(parseEvents(readFileSync(await download.path(), 'utf8'))).toEqual([
    { summary: 'Tattoo with Ink Lab', ...BOOKED_PERIOD },
  ]);
});

test.describe('with the feed turned on', () => {
  test.beforeEach(async ({ page, openSignedInApp }) => {
    await openSignedInApp();
    await openCalendarSetting(page, 'Calendar feed');
    await pressButton(page, 'Turn on feed');
  });

  test('the copied URL serves the appointments', async ({ page, request }) => {
    const response = await request.get(await copyFeedUrl(page));

    expect(parseEvents(await response.text())).toEqual([
      { summary: 'Tattoo with Maya Okafor', ...BOOKED_PERIOD },
    ]);
  });

  test('replacing the URL leaves only the new one valid', async ({
    page,
    request,
  }) => {
    const previousUrl = await copyFeedUrl(page);

    await pressButton(page, 'Replace link');
    await submitAndWait(page, 'Replace', 'Link replaced');

    expect((await request.get(previousUrl)).status()).toBe(404);
    await expect(await request.get(await copyFeedUrl(page))).toBeOK();
  });

  test('turning it off revokes the URL', async ({ page, request }) => {
    const url = await copyFeedUrl(page);

    await pressButton(page, 'Turn off feed');
    await submitAndWait(page, 'Turn off', 'Calendar feed turned off');

    expect((await request.get(url)).status()).toBe(404);
  });
});
