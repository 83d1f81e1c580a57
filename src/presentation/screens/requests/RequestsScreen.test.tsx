import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildStudioSummary } from '../../../../test/factories/account';
import {
  buildRequestCounts,
  buildRequestSummary,
} from '../../../../test/factories/booking';
import {
  buildManyRequests,
  buildRequestPage,
} from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import * as requestCardModule from '../../components/requests/RequestCard';
import { setFilterCriteria } from '../../store/requestFilterStore';
import { RequestsScreen } from './RequestsScreen';

const app = setUpTestApp();

afterEach(() => jest.restoreAllMocks());

function renderRequests(
  requests: Schema<'RequestSummary'>[],
  counts = buildRequestCounts({ new: requests.length }),
) {
  app.server.stub('get', '/request-counts', counts);
  app.server.stub('get', '/requests', call => buildRequestPage(requests, call));
  app.renderScreen('Tabs', RequestsScreen);
}

function waitForListQuery(expected: string) {
  return waitFor(() =>
    expect(String(app.server.listCalls('get', '/requests').at(-1)?.query)).toBe(
      expected,
    ),
  );
}

async function enterSearch(text: string) {
  fireEvent.changeText(
    await screen.findByLabelText('Search by client name'),
    text,
  );
}

it('shows the name, placement, age and unread dot of a request', async () => {
  renderRequests([buildRequestSummary({ hasUnreadMessages: true })]);

  const row = await screen.findByRole('button', { name: /Maya Okafor/ });

  expect(row).toHaveTextContent(/Yesterday.*Sternum14 cm/);
  expect(row).toContainElement(screen.getByLabelText('Unread'));
});

it('opens the detail of a pressed row', async () => {
  renderRequests([buildRequestSummary()]);

  await pressByRole('button', /Maya Okafor/);

  expect(app.navigations).toMatchObject([
    { name: 'RequestDetail', params: { requestId: 'request-1' } },
  ]);
});

it('lists declined and cancelled requests in one tab', async () => {
  renderRequests([], buildRequestCounts({ declined: 2, cancelled: 1 }));

  await pressByRole('tab', 'Declined/Cancelled 3');

  await waitForListQuery('status=declined&status=cancelled');
});

it('searches across every status', async () => {
  renderRequests([buildRequestSummary()]);

  await enterSearch('maya');

  await waitForListQuery('search=maya');
});

it('names a search without results', async () => {
  renderRequests([], buildRequestCounts({ confirmed: 1 }));

  await enterSearch('zed');

  expect(await screen.findByText('No results for “zed”')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  renderRequests(buildManyRequests(25));

  fireEvent(await screen.findByTestId('request-list'), 'endReached');

  await waitForListQuery('status=new&cursor=20');
});

it('refreshes the counts on a pull', async () => {
  renderRequests([buildRequestSummary()]);
  await screen.findByRole('tab', { name: 'New 1' });
  const list = await screen.findByTestId('request-list');
  app.server.stub('get', '/request-counts', buildRequestCounts({ new: 2 }));

  act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByRole('tab', { name: 'New 2' })).toBeOnTheScreen();
});

it('shows the checklist to an artist without requests', async () => {
  app.server.stub('get', '/studio-summary', buildStudioSummary());

  renderRequests([]);

  expect(await screen.findByText('Get ready · 1 of 4')).toBeOnTheScreen();
  expect(
    screen.getByText('No requests yet — share your booking link'),
  ).toBeOnTheScreen();
});

it('shows the empty state of a tab when other tabs have requests', async () => {
  renderRequests([], buildRequestCounts({ confirmed: 1 }));

  await pressByRole('tab', 'Slot offered');

  expect(await screen.findByText('No offers waiting')).toBeOnTheScreen();
});

it('removes one criterion through its chip', async () => {
  setFilterCriteria({ minSizeCm: 10, sort: 'oldest' });
  renderRequests([buildRequestSummary()]);

  await pressByRole('button', 'Remove filter: From 10 cm');

  await waitForListQuery('sort=oldest&status=new');
});

it('re-renders no row on a keystroke in the search field', async () => {
  const renderSpy = jest.spyOn(requestCardModule, 'RequestCard');
  renderRequests(buildManyRequests(3));
  await screen.findByText('Client 2');

  await enterSearch('m');

  expect(screen.getByDisplayValue('m')).toBeOnTheScreen();
  expect(renderSpy).toHaveBeenCalledTimes(3);
});

it('mounts a bounded number of rows while scrolling through 5,000 requests', async () => {
  const rowHeight = 110;
  const viewport = { width: 390, height: 660 };
  const items = buildManyRequests(5000);
  app.server.stub('get', '/requests', { items, nextCursor: null });
  app.renderScreen('Tabs', RequestsScreen);
  const list = await screen.findByTestId('request-list');
  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent(list, 'contentSizeChange', viewport.width, 5000 * rowHeight);
  screen.getAllByText(/^Client \d/).forEach((name, index) =>
    fireEvent(name, 'layout', {
      nativeEvent: {
        layout: {
          x: 0,
          y: index * rowHeight,
          width: viewport.width,
          height: rowHeight,
        },
      },
    }),
  );

  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 4000 * rowHeight },
      contentSize: { width: viewport.width, height: 5000 * rowHeight },
      layoutMeasurement: viewport,
    },
  });

  await screen.findByText('Client 4000');
  expect(screen.getAllByText(/^Client \d/).length).toBeLessThan(80);
});
