import { screen } from '@testing-library/react-native';
import { buildTriageResult } from '../../../../test/factories/requestContent';
import { setUpTestApp } from '../../../../test/TestApp';
import { TriageResultsScreen } from './TriageResultsScreen';

const app = setUpTestApp();

beforeEach(() => {
  app.renderScreen('TriageResults', TriageResultsScreen, {
    results: [
      buildTriageResult({
        requestId: '1',
        clientName: 'Ada',
        isClientNotified: true,
      }),
      buildTriageResult({
        requestId: '2',
        clientName: 'Ben',
        detail: 'Opted out.',
      }),
      buildTriageResult({
        requestId: '3',
        clientName: 'Cleo',
        isApplied: false,
        detail: 'Already confirmed.',
      }),
    ],
  });
});

it('counts the applied decisions and the messages', async () => {
  expect(await screen.findByText('2 of 3 requests updated')).toBeOnTheScreen();
  expect(
    screen.getByText('Your message is on its way to 1 client.'),
  ).toBeOnTheScreen();
});

it('lists the outcome of each request, problems first', async () => {
  const rows = await screen.findAllByRole('button', { name: /Ada|Ben|Cleo/ });

  expect(rows[0]).toHaveTextContent('CleoAlready confirmed.Not changed');
  expect(rows[1]).toHaveTextContent('BenOpted out.Declined');
  expect(rows[2]).toHaveTextContent('AdaMessage on its wayDeclined');
});
