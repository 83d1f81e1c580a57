import { fireEvent, screen } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { buildIntake } from '../../../../test/factories/intake';
import { setUpTestApp } from '../../../../test/TestApp';
import { setProfileDraft } from '../../store/profileDraftStore';
import { ProfilePreviewScreen } from './ProfilePreviewScreen';

const app = setUpTestApp();

async function renderPreview() {
  app.renderScreen('ProfilePreview', ProfilePreviewScreen);
  await screen.findByText('Ink Lab');
}

it('shows unsaved policies', async () => {
  setProfileDraft({ policies: 'Over 18s only.' });
  await renderPreview();

  fireEvent.press(screen.getByRole('button', { name: 'Policies' }));

  expect(screen.getByText('Over 18s only.')).toBeOnTheScreen();
});

it('omits the studio address', async () => {
  setProfileDraft({ studioAddress: 'Weserstraße 21' });

  await renderPreview();

  expect(screen.queryByText(/Weserstraße/)).not.toBeOnTheScreen();
});

it('offers the waitlist while the intake is closed', async () => {
  app.server.stub(
    'get',
    '/intake',
    buildIntake({ mode: 'closed', isIntakeOpen: false }),
  );

  await renderPreview();

  expect(await screen.findByText('Join the waitlist')).toBeOnTheScreen();
});

it('warns that the page is unpublished', async () => {
  app.server.stub('get', '/profile', buildProfile({ published: false }));

  await renderPreview();

  expect(screen.getByText(/isn’t published/)).toBeOnTheScreen();
});
