import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPortfolioItem } from '../../../../test/factories/portfolio';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { PortfolioOrderScreen } from './PortfolioOrderScreen';

const app = setUpTestApp();
const items = ['moth', 'fern', 'lotus'].map(id =>
  buildPortfolioItem({ id, caption: id }),
);

/** Returns the last row. */
function renderOrder() {
  app.server.stub('put', '/portfolio-order', { items });
  app.renderScreen('PortfolioOrder', PortfolioOrderScreen, { items });
  return screen.findByRole('button', { name: /lotus/ });
}

async function moveLastItemUp() {
  fireEvent(await renderOrder(), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
}

it('saves the order set by an accessibility action', async () => {
  await moveLastItemUp();

  fireEvent.press(screen.getByRole('button', { name: 'Save order' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('put', '/portfolio-order')[0]?.body).toEqual({
    ids: ['moth', 'lotus', 'fern'],
  });
});

it('moves an item to the start from its menu', async () => {
  fireEvent.press(await renderOrder());

  fireEvent.press(await screen.findByText('Move to the start'));

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /lotus/ })).toHaveTextContent(
      'lotus1',
    ),
  );
});

it('asks before leaving with an unsaved order', async () => {
  await moveLastItemUp();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
