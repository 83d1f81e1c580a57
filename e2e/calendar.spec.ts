import { addDays } from '../src/domain/WallClock';
import { findText, openTab } from './support/appActions';
import type { Artist } from './support/Artist';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';

const APPOINTMENTS_PER_DAY = 10;

/** Books one hour each for "Client 1" to "Client <clientCount>", from 2 June. */
async function bookClients(artist: Artist, clientCount: number): Promise<void> {
  for (let index = 0; index < clientCount; index++) {
    const date = addDays(
      '2027-06-02',
      Math.floor(index / APPOINTMENTS_PER_DAY),
    );
    await artist.api.request('post', '/requests', {
      body: {
        client: { name: `Client ${index + 1}` },
        startAt: `${date}T${10 + (index % APPOINTMENTS_PER_DAY)}:00:00Z`,
        durationMin: 60,
        notifyClient: false,
      },
    });
  }
}

test('the agenda scrolls through 500 appointments with a bounded row count', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  test.slow();
  await bookClients(artist, 500);
  await openSignedInApp();
  await openTab(page, 'Calendar');
  await openTab(page, 'Agenda');
  await findText(page, /^Client 1$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await findText(page, 'Client 500').count()).toBe(1);
  }).toPass({ intervals: [100] });

  expect(await findText(page, /^Client \d+$/).count()).toBeLessThan(250);
});

test('the selected day follows the date across midnight while offline', async ({
  page,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openTab(page, 'Calendar');
  await findText(page, 'Tuesday 1').waitFor();
  await disconnectNetwork(page);

  await page.clock.fastForward('16:00:00');

  await expect(findText(page, 'Wednesday 2')).toBeVisible();
});
