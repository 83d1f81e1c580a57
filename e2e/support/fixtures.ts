import { test as base, expect, type Page } from '@playwright/test';
import { REFRESH_TOKEN_KEY } from '../../dev/browserTokenStorage';
import { Artist, ARTIST_CREDENTIALS } from './Artist';
import { DevServer } from './DevServer';

/** Where the clocks of the server and the app start: Tuesday 1 June 2027, 09:00 in Berlin. */
const START_TIME = '2027-06-01T07:00:00Z';

interface Fixtures {
  /** With demo data, the clocks show the real time. */
  hasDemoData: boolean;
  server: DevServer;
  /** An onboarded artist with a verified address. */
  artist: Artist;
  /** Opens the app, signed out, in `page`. */
  openApp(): Promise<void>;
  /** Opens the app in `page` as `artist`. Call it after arranging the data. */
  openSignedInApp(): Promise<void>;
  /** The browser of a client, which shares nothing with `page`. */
  clientPage: Page;
}

export const test = base.extend<Fixtures>({
  hasDemoData: [false, { option: true }],

  server: async ({ hasDemoData }, provide, testInfo) => {
    const server = await DevServer.start(testInfo, hasDemoData);
    if (!hasDemoData) {
      await server.setClock(START_TIME);
    }
    await provide(server);
    await server.stop();
  },

  artist: async ({ server }, provide) => {
    const artist = await Artist.create(server.url);
    const code = await server.waitForCode(ARTIST_CREDENTIALS.email);
    await artist.api.request('post', '/account/verification', {
      body: { code },
    });
    await provide(artist);
  },

  openApp: async ({ page, server, hasDemoData }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    // Offline emulation does not always update navigator.connection. Without that object, NetInfo
    // listens for the online and offline events.
    await page.addInitScript('delete Navigator.prototype.connection');
    if (!hasDemoData) {
      await page.clock.install({ time: START_TIME });
    }
    await provide(async () => {
      await page.goto(`${process.env.PREVIEW_URL}?server=${server.url}`);
    });
    expect(uncaughtErrors).toEqual([]);
  },

  openSignedInApp: async ({ page, artist, openApp }, provide) => {
    await provide(async () => {
      const { refreshToken } = await artist.api.request(
        'post',
        '/auth/sign-in',
        { body: ARTIST_CREDENTIALS },
      );
      await page.goto(new URL('/preview.css', process.env.PREVIEW_URL).href);
      await page.evaluate(
        ({ key, value }) => localStorage.setItem(key, value),
        { key: REFRESH_TOKEN_KEY, value: refreshToken },
      );
      await openApp();
      await expect(page.getByRole('tab', { name: 'Studio' })).toBeVisible();
    });
  },

  clientPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
