import { findText, openTab, pressButton } from '../support/appActions';
import { dragCardAbove } from '../support/dragAndDrop';
import { test } from '../support/fixtures';
import { fillQuestionEditor, openFormBuilder } from '../support/formActions';
import { disconnectNetwork } from '../support/network';
import { captureLoadStates, captureScreen } from './capture';

test('form builder', async ({ page, artist, openSignedInApp }) => {
  test.slow();
  const avatar = await artist.uploadArtwork('sun');
  await artist.api.request('patch', '/profile', {
    body: { avatarImageId: avatar.id },
  });
  await openSignedInApp();
  await openTab(page, 'Studio');
  await captureLoadStates(page, 'form-builder', /form-versions\/current/, () =>
    pressButton(page, /^Booking form/),
  );

  await pressButton(page, 'Add predefined');
  await pressButton(page, /^Colour or black and grey/);
  await pressButton(page, /^Allergies/);
  await captureScreen(page, 'form-library');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add custom');
  await captureScreen(page, 'form-question-new');
  await page.getByRole('radio', { name: 'Multi choice' }).click();
  await pressButton(page, 'Add question');
  await captureScreen(page, 'form-question-invalid');
  await fillQuestionEditor(page, {
    label:
      'Which days of the week could you come in, if I had a cancellation at short notice?',
    type: 'Multi choice',
    options: ['Weekday mornings', 'Weekday afternoons', 'Saturdays'],
    isRequired: true,
  });
  await captureScreen(page, 'form-question-choice');
  await pressButton(page, 'Add question');
  await captureScreen(page, 'form-builder-added');
  await page.getByRole('status').waitFor({ state: 'hidden' });

  await dragCardAbove(page, 'Reference images', 'Size in cm');
  await captureScreen(page, 'form-builder');

  await pressButton(page, 'Preview');
  await captureScreen(page, 'form-preview');
  await findText(page, 'Email address').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-preview-end');
  await pressButton(page, 'Back');

  await pressButton(page, /^Placement/);
  await captureScreen(page, 'form-question-predefined');
  await pressButton(page, 'Remove question');
  await captureScreen(page, 'form-question-removal');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await disconnectNetwork(page);
  await captureScreen(page, 'form-builder-offline');
});

test('form builder without questions', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.api.request('post', '/form-versions', {
    body: { questions: [] },
  });
  await openSignedInApp();
  await openFormBuilder(page);
  await captureScreen(page, 'form-builder-empty');
});
