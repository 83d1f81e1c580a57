import { screen } from '@testing-library/react-native';
import { buildRequestSummary } from '../factories/booking';
import { pressButton } from '../formActions';
import { setUpTestApp } from '../TestApp';
import { launchApp, stubNewRequest } from './appLifecycle';

const app = setUpTestApp();

beforeEach(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  // Formatting an amount in a malformed currency throws a RangeError while the row renders.
  app.server.stub('get', '/requests', {
    items: [buildRequestSummary({ budgetMinor: 100, currency: 'malformed' })],
    nextCursor: null,
  });
  launchApp(app);
  await screen.findByText('Something went wrong');
});

it('reports a rendering error', () => {
  expect(app.services.crashReporter.reportError.mock.calls).toMatchObject([
    [{ name: 'RangeError' }],
  ]);
});

it('leads back to Requests, without the data that caused the error', async () => {
  stubNewRequest(app, 'Tom Lindqvist');

  await pressButton('Back to the start');

  expect(await screen.findByText('Tom Lindqvist')).toBeOnTheScreen();
});
