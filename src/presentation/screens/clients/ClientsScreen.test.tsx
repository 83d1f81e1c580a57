import { fireEvent, screen } from '@testing-library/react-native';
import { buildClient } from '../../../../test/factories/booking';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { ClientsScreen } from './ClientsScreen';

const app = setUpTestApp();

function renderClients(clients: Partial<Schema<'ClientSummary'>>[]) {
  const items = clients.map(overrides => ({
    ...buildClient(),
    hasAllergies: false,
    ...overrides,
  }));
  app.server.stub('get', '/clients', ({ query }) => ({
    items: query.has('search') ? [] : items,
    nextCursor: null,
  }));
  app.renderScreen('Tabs', ClientsScreen);
}

it('offers an import when there are no clients', async () => {
  renderClients([]);
  await screen.findByText('No clients yet');

  fireEvent.press(screen.getByText('Import a spreadsheet'));

  expect(app.navigations).toMatchObject([{ name: 'Import' }]);
});

it.each([
  [{ hasAllergies: true }, 'Allergies'],
  [{ noShowCount: 2 }, '2 no-shows'],
  [{ isSubmissionDenied: true }, 'Blocked'],
])('flags a client with %j', async (overrides, expected) => {
  renderClients([overrides]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows a search without matches as its own state', async () => {
  renderClients([{}]);

  fireEvent.changeText(await screen.findByLabelText('Search by name'), 'zoe');

  expect(await screen.findByText('No results for “zoe”')).toBeOnTheScreen();
});

it('mounts a bounded number of 500 rows', async () => {
  renderClients(
    Array.from({ length: 500 }, (_, index) => ({ id: String(index) })),
  );

  expect((await screen.findAllByText('Maya Okafor')).length).toBeLessThan(50);
});
