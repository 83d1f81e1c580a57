import { findText, openTab, pressButton } from '../support/appActions';
import {
  openCalendarDay,
  openCalendarSetting,
  pickDate,
  pickTime,
} from '../support/calendarActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { enableConsentForm } from '../support/consentActions';
import { fillCalendarMonth } from './calendarMonth';
import { captureLoadStates, captureScreen } from './capture';

test('month, agenda and blocks', async ({ page, artist, openSignedInApp }) => {
  await fillCalendarMonth(artist);
  await openSignedInApp();
  await openCalendarDay(page, 'Tuesday 8');
  await findText(page, 'Lena Fischer').waitFor();
  await captureScreen(page, 'calendar-month');

  await pressButton(page, 'Add to calendar');
  await captureScreen(page, 'calendar-add-menu');
  await pressButton(page, 'Block time');
  await findText(page, '2 appointments stay booked').waitFor();
  await captureScreen(page, 'block-new');
  await pressButton(page, 'Back');

  await pressButton(page, /supply delivery/);
  await pickTime(page, 'End', '11:00');
  await captureScreen(page, 'block-validation');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await openTab(page, 'Agenda');
  await captureScreen(page, 'calendar-agenda');
  await openTab(page, 'Month');
  await openCalendarDay(page, 'Thursday 24');
  await disconnectNetwork(page);
  await captureScreen(page, 'calendar-offline');
});

test('long name, 12-hour clock and consent', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await fillCalendarMonth(artist);
  await artist.api.request('patch', '/profile', {
    body: { clockFormat: 'h12' },
  });
  await enableConsentForm(artist);
  await openSignedInApp();
  await openCalendarDay(page, 'Friday 11');
  await findText(page, 'Priya Nair').waitFor();
  await captureScreen(page, 'calendar-long-name');
  await openCalendarDay(page, 'Tuesday 8');
  await captureScreen(page, 'calendar-consent');
  await openCalendarSetting(page, 'Availability');
  await findText(page, 'Slots start every').waitFor();
  await captureScreen(page, 'availability-12-hour');
});

test('empty calendar and feed', async ({ page, openSignedInApp }) => {
  await openSignedInApp();
  await openTab(page, 'Calendar');
  await pressButton(page, 'Next month');
  await pressButton(page, 'Next month');
  await findText(page, 'Day off').waitFor();
  await captureLoadStates(page, 'calendar', /\/appointments\?/, () =>
    pressButton(page, 'Next month'),
  );
  await findText(page, 'Nothing booked').waitFor();
  await captureScreen(page, 'calendar-empty');
  await openTab(page, 'Agenda');
  await captureScreen(page, 'calendar-agenda-empty');

  await captureLoadStates(
    page,
    'calendar-feed',
    /\/calendar-feed$/,
    async () => {
      await openCalendarSetting(page, 'Calendar feed');
      await page.getByRole('heading', { name: 'Calendar feed' }).waitFor();
    },
  );
  await findText(page, 'Turn on feed').waitFor();
  await captureScreen(page, 'calendar-feed-off');
  await pressButton(page, 'Turn on feed');
  await findText(page, 'Your private link').waitFor();
  await captureScreen(page, 'calendar-feed-on');
});

test('availability', async ({ page, openSignedInApp }) => {
  await captureLoadStates(page, 'availability', /\/availability$/, async () => {
    await openSignedInApp();
    await openCalendarSetting(page, 'Availability');
    await page.getByRole('heading', { name: 'Availability' }).waitFor();
  });
  await findText(page, 'Thu 3 Jun, 10:00').waitFor();
  await captureScreen(page, 'availability');

  await pressButton(page, /^Book up to/);
  await captureScreen(page, 'availability-horizon');
  await pressButton(page, 'Done');
  await pickTime(page, 'Saturday opens', '12:00');
  await pickDate(page, 'Add a date', '2027-06-13');
  await findText(
    page,
    /These replace your weekly hours/,
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'availability-edited');
  await disconnectNetwork(page);
  await captureScreen(page, 'availability-offline');
});
