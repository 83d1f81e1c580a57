import {
  findText,
  openTab,
  pickFiles,
  pressButton,
} from '../support/appActions';
import { getArtworkPath } from '../support/Artist';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { fillGallery, fillProfile } from '../support/profileData';
import {
  requestFlashDesign,
  submitHealedPhoto,
} from '../support/publicPageActions';
import { createBooking } from '../support/publicPageStates/bookingData';
import { openRequest } from '../support/requestActions';
import { openPortfolio } from '../support/studioActions';
import { captureLoadStates, captureScreen } from './capture';

test('empty portfolio and uploads', async ({ page, openSignedInApp }) => {
  test.slow();
  await openSignedInApp();
  await captureLoadStates(page, 'portfolio', /\/portfolio-items/, () =>
    openPortfolio(page),
  );
  await findText(page, 'Show your best work').waitFor();
  await captureScreen(page, 'portfolio-empty');
  await openTab(page, 'Flash');
  await findText(page, 'ready to go').waitFor();
  await captureScreen(page, 'flash-empty');
  await pressButton(page, 'Add a design');
  await captureScreen(page, 'flash-editor-empty');
  await pressButton(page, 'Save design');
  await page.getByRole('alert').first().waitFor();
  await captureScreen(page, 'flash-editor-invalid');
  await pressButton(page, 'Back');

  await openTab(page, 'Portfolio');
  await page.route(
    /\/images$/,
    async route => {
      await captureScreen(page, 'portfolio-uploading');
      await route.abort();
    },
    { times: 1 },
  );
  await pickFiles(page, 'Add photos', [
    getArtworkPath('moth'),
    getArtworkPath('daisies'),
    getArtworkPath('fern'),
  ]);
  await page.getByRole('button', { name: 'Photo 3' }).waitFor();
  await page.getByRole('button', { name: 'Add photos' }).waitFor();
  await captureScreen(page, 'portfolio-upload-failed');
  await pressButton(page, /didn’t upload/);
  await captureScreen(page, 'portfolio-upload-menu');
});

test('portfolio and flash', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  test.slow();
  await fillProfile(artist);
  await fillGallery(artist);
  const request = await requestFlashDesign(
    clientPage,
    artist,
    'Dagger and dahlias',
  );
  await artist.confirmRequest(request.id, '2027-06-21T09:00:00Z');
  await openSignedInApp();
  await openPortfolio(page);
  await pressButton(page, 'Luna moth');
  await captureScreen(page, 'portfolio-item');
  await pressButton(page, 'Back');
  await captureScreen(page, 'portfolio');
  await pressButton(page, 'Reorder photos');
  await captureScreen(page, 'portfolio-order');
  await pressButton(page, /Petal mandala/);
  await captureScreen(page, 'portfolio-order-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openTab(page, 'Flash');
  await pressButton(page, /Taken/);
  await captureScreen(page, 'flash-editor');
  await pressButton(page, 'Back');
  await captureScreen(page, 'flash');
  await disconnectNetwork(page);
  await captureScreen(page, 'flash-offline');
});

test('healed photos', async ({
  page,
  clientPage,
  server,
  artist,
  openSignedInApp,
}) => {
  const booking = await createBooking(server, artist);
  await artist.confirmRequest(booking.id, '2027-06-02T09:00:00Z');
  await server.setClock('2027-07-14T08:01:00Z');
  await page.clock.setSystemTime('2027-07-14T08:01:00Z');
  await clientPage.goto(`${booking.url}/healed`);
  await submitHealedPhoto(clientPage);
  await openSignedInApp();
  await openTab(page, 'Confirmed');
  await openRequest(page);
  await findText(page, 'Add to portfolio').scrollIntoViewIfNeeded();
  await captureScreen(page, 'healed-photos');
  await pressButton(page, 'Add to portfolio');
  await findText(page, 'In your portfolio').waitFor();
  await captureScreen(page, 'healed-photos-published');
  await artist.api.request('post', '/requests/{id}/appointments', {
    path: { id: booking.id },
    body: {
      kind: 'touchUp',
      startAt: '2027-07-21T09:00:00Z',
      durationMin: 60,
      notifyClient: false,
    },
  });
  await findText(page, 'Touch-up booked').scrollIntoViewIfNeeded();
  await captureScreen(page, 'healed-photos-touch-up');
  await pressButton(page, 'Back');
  await openPortfolio(page);
  await findText(page, 'Healed').waitFor();
  await captureScreen(page, 'portfolio-healed');
});
