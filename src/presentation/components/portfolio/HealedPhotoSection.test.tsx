import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildRequest,
  buildRequestSummary,
} from '../../../../test/factories/booking';
import {
  buildHealedPhoto,
  buildPortfolioItem,
} from '../../../../test/factories/portfolio';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { HealedPhotoSection } from './HealedPhotoSection';

const app = setUpTestApp();

function stubPhoto(overrides: Partial<Schema<'HealedPhoto'>>) {
  app.server.stub('get', '/requests/{id}/healed-photos', {
    items: [buildHealedPhoto(overrides)],
  });
}

beforeEach(() => {
  app.server.stub('get', '/requests', { items: [], nextCursor: null });
});

async function renderSection(
  overrides: Partial<Schema<'BookingRequest'>> = {},
) {
  const request = buildRequest({
    appointments: [buildAppointment()],
    ...overrides,
  });
  app.renderScreen('Tabs', () => <HealedPhotoSection request={request} />);
  await screen.findByText('Healed photos');
}

it('adds a permitted photo to the portfolio in one press', async () => {
  stubPhoto({ isPostingPermitted: true });
  app.server.stub('post', '/healed-photos/{id}/portfolio-item', () => {
    stubPhoto({ isInPortfolio: true });
    return buildPortfolioItem();
  });
  await renderSection();

  fireEvent.press(screen.getByRole('button', { name: 'Add to portfolio' }));

  expect(await screen.findByText('In your portfolio')).toBeOnTheScreen();
});

it('offers no publication without permission', async () => {
  stubPhoto({ isPostingPermitted: false });

  await renderSection();

  expect(screen.queryByText('Add to portfolio')).not.toBeOnTheScreen();
});

it.each<[Schema<'RequestAction'>[], string]>([
  [['addAppointment'], 'SetAppointment'],
  [[], 'NewBooking'],
])('with the actions %j, books a touch-up in %s', async (actions, name) => {
  stubPhoto({ isTouchUpRequested: true });
  await renderSection({ allowedActions: actions });

  fireEvent.press(screen.getByText('Maya asked for a touch-up'));

  expect(app.navigations).toMatchObject([{ name }]);
});

it('replaces the booking action with the date of a booked touch-up', async () => {
  stubPhoto({ isTouchUpRequested: true });

  await renderSection({
    appointments: [buildAppointment({ kind: 'touchUp' })],
  });

  expect(screen.getByText('Mon 7 Jun, 10:00')).toBeOnTheScreen();
  expect(screen.queryByText('Book a touch-up')).not.toBeOnTheScreen();
});

it('finds a touch-up that was booked as a new request', async () => {
  const touchUpRequest = buildRequest({
    id: 'request-2',
    appointments: [buildAppointment({ kind: 'touchUp' })],
  });
  app.server.stub('get', '/requests', {
    items: [buildRequestSummary({ id: 'request-2' })],
    nextCursor: null,
  });
  app.server.stub('get', '/requests/{id}', touchUpRequest);
  stubPhoto({ isTouchUpRequested: true });

  await renderSection();

  expect(await screen.findByText('Touch-up booked')).toBeOnTheScreen();
});

it.each<Partial<Schema<'Appointment'>>>([
  { status: 'cancelled' },
  { isNoShow: true },
  { startAt: '2027-05-01T08:00:00Z' },
])('still offers to book after a touch-up with %j', async overrides => {
  stubPhoto({ isTouchUpRequested: true });

  await renderSection({
    appointments: [buildAppointment({ kind: 'touchUp', ...overrides })],
  });

  expect(screen.getByText('Book a touch-up')).toBeOnTheScreen();
});
