import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { pressByRole } from '../../../../test/pressByRole';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const app = setUpTestApp();

function renderViewer(urls: string[], initialIndex = 0) {
  app.renderScreen('PhotoViewer', PhotoViewerScreen, { urls, initialIndex });
}

it('moves to the next photo on a screen reader action', async () => {
  renderViewer(['/a.jpg', '/b.jpg', '/c.jpg'], 1);

  fireEvent(
    await screen.findByLabelText('Photo 2 of 3'),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'increment' },
    },
  );

  expect(await screen.findByText('Photo 3 of 3')).toBeOnTheScreen();
});

it('says when a photo fails to load', async () => {
  renderViewer(['/a.jpg']);
  await screen.findByLabelText('Photo 1 of 1');

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(await screen.findByText('This photo didn’t load')).toBeOnTheScreen();
});

it('closes', async () => {
  renderViewer(['/a.jpg']);

  await pressByRole('button', 'Close');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});
