import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAppointment,
  buildRequest,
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

async function renderSection(allowedActions: Schema<'RequestAction'>[] = []) {
  const request = buildRequest({
    appointments: [buildAppointment()],
    allowedActions,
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
  await renderSection(actions);

  fireEvent.press(screen.getByText('Maya asked for a touch-up'));

  expect(app.navigations).toMatchObject([{ name }]);
});
