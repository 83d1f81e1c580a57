import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { buildPortfolioItem } from '../../../../test/factories/portfolio';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { PortfolioItemEditorScreen } from './PortfolioItemEditorScreen';

const app = setUpTestApp();
const item = buildPortfolioItem();

async function renderEditor() {
  app.server.stub('get', '/profile', buildProfile({ styleTags: ['Dotwork'] }));
  app.renderScreen('PortfolioItemEditor', PortfolioItemEditorScreen, { item });
  await screen.findByLabelText('Caption');
}

it('saves the caption with a suggested style and placement', async () => {
  app.server.stub('patch', '/portfolio-items/{id}', item);
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Caption'), 'Moth and moon');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Dotwork' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Ribs' }));

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(
    app.server.listCalls('patch', '/portfolio-items/{id}')[0]?.body,
  ).toEqual({
    caption: 'Moth and moon',
    styleTag: 'Dotwork',
    placement: 'Ribs',
  });
});

it('deletes the item after confirmation', async () => {
  app.server.stub('delete', '/portfolio-items/{id}', undefined);
  await renderEditor();

  fireEvent.press(screen.getByRole('button', { name: 'Delete photo' }));
  const dialog = await screen.findByLabelText('Delete this photo?');
  fireEvent.press(within(dialog).getByText('Delete photo'));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('delete', '/portfolio-items/{id}')).toMatchObject(
    [{ path: { id: 'item-1' } }],
  );
});
