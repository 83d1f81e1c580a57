import { screen } from '@testing-library/react-native';
import { buildImportReport } from '../../../../test/factories/imports';
import { setUpTestApp } from '../../../../test/TestApp';
import { ImportResultScreen } from './ImportResultScreen';

const app = setUpTestApp();

it.each([
  [1, 'Import finished'],
  [0, 'No new clients or bookings'],
])(
  'titles a result with %d new bookings "%s"',
  async (newBookingCount, expected) => {
    app.renderScreen('ImportResult', ImportResultScreen, {
      report: buildImportReport({ newClientCount: 0, newBookingCount }),
    });

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);
