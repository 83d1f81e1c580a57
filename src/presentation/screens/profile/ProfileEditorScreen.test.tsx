import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../../test/factories/account';
import { buildPickedFile } from '../../../../test/factories/file';
import { buildImage } from '../../../../test/factories/portfolio';
import { pressButton } from '../../../../test/formActions';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { useConnectivityStore } from '../../store/connectivityStore';
import {
  getProfileDraft,
  setProfileDraft,
} from '../../store/profileDraftStore';
import { ProfileEditorScreen } from './ProfileEditorScreen';

const app = setUpTestApp();
const depositFaq = { question: 'Do you take a deposit?', answer: 'Yes.' };
const coverUpFaq = { question: 'Do you do cover-ups?', answer: 'Sometimes.' };

async function renderEditor(isNewArtist = false) {
  const profile = buildProfile({ faqs: [depositFaq, coverUpFaq] });
  app.server.stub('get', '/profile', profile);
  app.server.stub('patch', '/profile', profile);
  app.renderScreen('ProfileEditor', ProfileEditorScreen, { isNewArtist });
  await screen.findByLabelText('Bio');
}

/** Returns the body that the server received. */
async function saveProfile() {
  await pressButton('Save profile');
  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  return app.server.listCalls('patch', '/profile')[0]?.body;
}

it('shows a new artist the link and continues without edits', async () => {
  await renderEditor(true);
  expect(screen.getByText('needlebook.example/ink-lab')).toBeOnTheScreen();

  await pressButton('Continue');

  expect(await screen.findByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

it('saves only the changed fields', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Bio'), 'Botanicals.');

  expect(await saveProfile()).toEqual({ bio: 'Botanicals.' });
});

it('saves suggested and typed style tags', async () => {
  await renderEditor();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Dotwork' }));
  fireEvent.changeText(screen.getByLabelText('Another style'), 'Hand poke');
  await pressButton('Add style');

  expect(await saveProfile()).toEqual({ styleTags: ['Dotwork', 'Hand poke'] });
});

it('refuses more than 12 style tags', async () => {
  await renderEditor();
  fireEvent.changeText(
    screen.getByLabelText('Another style'),
    'a,b,c,d,e,f,g,h,i,j,k,l,m',
  );

  await pressButton('Save profile');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Choose up to 12 styles.',
  );
});

it('moves an FAQ', async () => {
  await renderEditor();

  await pressButton(/cover-ups/);
  await pressButton('Move up');

  expect(await saveProfile()).toEqual({ faqs: [coverUpFaq, depositFaq] });
});

it('removes an FAQ after confirmation', async () => {
  await renderEditor();

  await pressButton(/cover-ups/);
  await pressButton('Remove question');
  await pressButton('Remove');

  expect(await saveProfile()).toEqual({ faqs: [depositFaq] });
});

it('expands an invalid FAQ and keeps it open while it is corrected', async () => {
  setProfileDraft({ faqs: [{ question: 'Does it hurt?', answer: '' }] });
  await renderEditor();
  await pressButton('Save profile');

  fireEvent.changeText(await screen.findByLabelText('Answer'), 'A little.');

  await waitFor(() =>
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
  );
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('A little.');
});

it('restores the draft', async () => {
  setProfileDraft({ bio: 'Botanicals.' });

  await renderEditor();

  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Botanicals.');
});

it('clears the draft after saving', async () => {
  setProfileDraft({ bio: 'Botanicals.' });
  await renderEditor();

  await saveProfile();

  expect(getProfileDraft()).toBeUndefined();
});

it('clears the draft when the changes are discarded', async () => {
  setProfileDraft({ bio: 'Botanicals.' });
  await renderEditor();

  await pressButton('Back');
  await pressButton('Discard');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(getProfileDraft()).toBeUndefined();
});

it('saves a picked avatar at once', async () => {
  jest
    .mocked(app.services.imagePicker.pickImages)
    .mockResolvedValue([buildPickedFile()]);
  app.server.stub('post', '/images', buildImage('avatar-1'));
  await renderEditor();

  await pressButton('Add photo');

  await screen.findByText('Photo saved');
  expect(app.server.listCalls('patch', '/profile')[0]?.body).toEqual({
    avatarImageId: 'avatar-1',
  });
});

it('keeps the draft when the artist leaves while offline', async () => {
  await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Bio'), 'Blackwork');
  useConnectivityStore.setState({ hasNetwork: false });
  await screen.findByText('Offline');

  await pressButton('Back');

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(getProfileDraft()).toEqual({ bio: 'Blackwork' });
});
