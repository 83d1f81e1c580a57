import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildProfile,
  buildStudioSummary,
} from '../../../../test/factories/account';
import { buildIntake } from '../../../../test/factories/intake';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { useConnectivityStore } from '../../store/connectivityStore';
import { storeFormDraft } from '../../store/formDraftStore';
import { StudioScreen } from './StudioScreen';

const app = setUpTestApp();
const serverFailure = new Refusal({
  status: 500,
  code: 'internal',
  detail: 'Please try again.',
});

beforeEach(() => {
  app.server.stub('get', '/intake', buildIntake());
  app.server.stub(
    'get',
    '/studio-summary',
    buildStudioSummary({
      portfolioItemCount: 6,
      flashDesignCount: 2,
      depositDueMinor: 30_000,
    }),
  );
});

async function renderStudio() {
  app.renderScreen('Tabs', StudioScreen);
  await screen.findByText('Published · books open');
}

it.each([
  ['4 questions', 'FormBuilder'],
  ['8 pieces', 'Portfolio'],
  ['Open', 'Intake'],
  ['Mon to Sat', 'Availability'],
  ['€300 due', 'Deposits'],
])('leads from the row with "%s" to %s', async (value, name) => {
  await renderStudio();

  fireEvent.press(await screen.findByText(value));

  expect(app.navigations).toMatchObject([{ name }]);
});

it('marks a booking form that has an unsaved draft', async () => {
  storeFormDraft({ purpose: 'booking', text: '', questions: [] });

  await renderStudio();

  expect(
    screen.getByRole('button', { name: /Booking form/ }),
  ).toHaveTextContent(/Draft/);
});

it('copies the whole link', async () => {
  await renderStudio();

  fireEvent.press(screen.getByRole('button', { name: 'Copy' }));

  expect(app.services.clipboard.copyText).toHaveBeenCalledWith(
    'https://needlebook.example/ink-lab',
  );
});

it('shares the whole link', async () => {
  await renderStudio();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(app.services.shareDialog.shareLink).toHaveBeenCalledWith(
    'https://needlebook.example/ink-lab',
  );
});

it('unpublishes the page', async () => {
  app.server.stub('patch', '/profile', buildProfile({ published: false }));
  await renderStudio();

  fireEvent.press(screen.getByRole('switch', { name: 'Published' }));

  await screen.findByText('Not published');
  expect(app.server.listCalls('patch', '/profile')).toMatchObject([
    { body: { published: false } },
  ]);
});

it('restores the toggle when unpublishing fails', async () => {
  app.server.stub('patch', '/profile', serverFailure);
  await renderStudio();

  fireEvent.press(screen.getByRole('switch', { name: 'Published' }));

  await screen.findByText('Please try again.');
  expect(await screen.findByRole('switch', { checked: true })).toBeEnabled();
});

it('disables the toggle while offline', async () => {
  await renderStudio();

  useConnectivityStore.setState({ hasNetwork: false });

  await screen.findByText('Offline');
  expect(screen.getByRole('switch', { name: 'Published' })).toBeDisabled();
});

it('loads the summary on Retry after a failure', async () => {
  app.server.stub('get', '/studio-summary', serverFailure);
  await renderStudio();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  app.server.stub('get', '/studio-summary', buildStudioSummary());

  fireEvent.press(retryButton);

  expect(await screen.findByText('4 questions')).toBeOnTheScreen();
});
