import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setUpTestApp } from '../../../../test/TestApp';
import { CalendarFeedScreen } from './CalendarFeedScreen';

const app = setUpTestApp();
const FEED_URL = 'https://needlebook.example/calendars/token.ics';

async function pressFeedAction(text: string) {
  app.server.stub('get', '/calendar-feed', { url: FEED_URL });
  app.renderScreen('CalendarFeed', CalendarFeedScreen);
  fireEvent.press(await screen.findByText(text));
}

it('copies the URL', async () => {
  await pressFeedAction('Copy');

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith(FEED_URL);
});

it('shares the URL', async () => {
  await pressFeedAction('Share');

  expect(app.services.shareDialog.shareLink).toHaveBeenCalledWith(FEED_URL);
});

it('opens the URL with the webcal scheme', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  await pressFeedAction('Open in calendar app');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'webcal://needlebook.example/calendars/token.ics',
  );
});

it('explains what to do when no app handles the webcal scheme', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await pressFeedAction('Open in calendar app');

  expect(await screen.findByText(/No app on this phone/)).toBeOnTheScreen();
});

it('offers to turn the feed on again after revocation', async () => {
  app.server.stub('delete', '/calendar-feed', undefined);
  await pressFeedAction('Turn off feed');

  fireEvent.press(await screen.findByLabelText('Turn off'));

  expect(await screen.findByLabelText('Turn on feed')).toBeOnTheScreen();
});
