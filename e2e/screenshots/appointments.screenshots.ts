import { findText, openTab, pressButton } from '../support/appActions';
import {
  chooseAppointmentAction,
  openAppointment,
  openCalendarDay,
  pickDate,
  pressRadio,
} from '../support/calendarActions';
import { test } from '../support/fixtures';
import { disconnectNetwork } from '../support/network';
import { chooseRequestAction, openRequest } from '../support/requestActions';
import { enableConsentForm } from '../support/consentActions';
import { fillCalendarMonth } from './calendarMonth';
import { captureScreen } from './capture';

test.beforeEach(async ({ artist, openSignedInApp }) => {
  await fillCalendarMonth(artist);
  await enableConsentForm(artist);
  await artist.submitRequest({ name: 'Noor Haddad' });
  await openSignedInApp();
});

test('manual confirmation and new booking', async ({ page }) => {
  await openRequest(page, 'Noor Haddad');
  await chooseRequestAction(page, 'Confirm');
  await findText(page, 'This appointment').waitFor();
  await captureScreen(page, 'appointment-confirm');
  await pressButton(page, /^Date/);
  await captureScreen(page, 'appointment-date-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Start/);
  await captureScreen(page, 'appointment-time-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openCalendarDay(page, 'Thursday 3');
  await pressButton(page, 'Add to calendar');
  await pressButton(page, 'New booking');
  await pressButton(page, 'Add booking');
  await captureScreen(page, 'new-booking-validation');
  await pressRadio(page, 'Existing client');
  await page.getByRole('dialog').getByText('Lena Fischer').click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureScreen(page, 'new-booking-existing-client');
  await pressButton(page, /^Price and deposit/);
  await page.getByRole('textbox', { name: 'Deposit' }).fill('100');
  await captureScreen(page, 'new-booking-details');
});

test('walk-in without contact details', async ({ page }) => {
  await openTab(page, 'Calendar');
  await pressButton(page, 'Add to calendar');
  await pressButton(page, 'Walk-in now');
  await findText(page, 'This appointment').waitFor();
  await captureScreen(page, 'new-booking-walk-in');
  await disconnectNetwork(page);
  await captureScreen(page, 'new-booking-offline');
});

test('appointments of a request', async ({ page }) => {
  await openAppointment(page, 'Tuesday 1', 'Tom Lindqvist');
  await pressButton(page, 'Automated messages');
  await findText(page, 'Aftercare').scrollIntoViewIfNeeded();
  await captureScreen(page, 'appointment-single');
  await pressButton(page, 'More for this appointment');
  await captureScreen(page, 'appointment-menu');
  await pressButton(page, 'Mark as no-show');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'appointment-no-show');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await openAppointment(page, 'Tuesday 8', 'Arjun Rao');
  await findText(page, 'Show all 5').scrollIntoViewIfNeeded();
  await captureScreen(page, 'appointment-series');
  await pressButton(page, 'Add a sitting');
  await captureScreen(page, 'appointment-addition-menu');
  await pressButton(page, 'Close');
  await chooseAppointmentAction(page, 'Cancel appointment');
  await page.getByRole('textbox').waitFor();
  await captureScreen(page, 'appointment-cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reschedule');
  await pickDate(page, 'Date', '2027-06-11');
  await captureScreen(page, 'appointment-reschedule');
});
