import type { Page } from '@playwright/test';
import { buildQuestions } from '../test/factories/form';
import { findText, openTab, pressButton } from './support/appActions';
import { type Artist, CLIENT_EMAIL, getArtworkPath } from './support/Artist';
import { dragCardAbove } from './support/dragAndDrop';
import { expect, test } from './support/fixtures';
import {
  addCustomQuestion,
  type CustomQuestion,
  openFormBuilder,
  saveForm,
} from './support/formActions';
import { disconnectNetwork } from './support/network';

const STYLE_QUESTION: CustomQuestion = {
  label: 'Which style?',
  type: 'Single choice',
  options: ['Fine line', 'Blackwork'],
};

/** Opens the public form and answers what the default form requires. */
async function fillDefaultForm(clientPage: Page, artist: Artist) {
  await clientPage.goto(`${artist.publicUrl}/book`);
  await clientPage.getByLabel('Describe your idea').fill('A luna moth');
  await clientPage.getByLabel('Forearm').check();
  await clientPage.getByLabel('Size in cm').fill('14');
  await clientPage.getByLabel('Your name').fill('Maya Okafor');
  await clientPage.getByRole('radio', { name: 'Email' }).check();
  await clientPage.getByLabel('Email address').fill(CLIENT_EMAIL);
}

async function openRequestFromBuilder(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Requests');
  await pressButton(page, /Maya Okafor/);
}

test('an unanswered required custom question shows an error and creates no request', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openFormBuilder(page);
  await addCustomQuestion(page, { ...STYLE_QUESTION, isRequired: true });
  await saveForm(page);
  await fillDefaultForm(clientPage, artist);

  await pressButton(clientPage, 'Send request');

  await expect(
    clientPage.getByRole('group', { name: 'Which style?' }),
  ).toContainText('Choose one of the options');
  expect((await artist.api.request('get', '/requests', {})).items).toEqual([]);
});

test('a dragged question takes its new position on the public form', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openFormBuilder(page);

  await dragCardAbove(page, 'Reference images', 'Placement');
  await saveForm(page);

  await clientPage.goto(`${artist.publicUrl}/book`);
  await expect(clientPage.locator('form')).toContainText(
    /Describe your idea.*Reference images.*Placement.*Size in cm/s,
  );
});

test('a tap on a drag handle leaves the list usable', async ({
  page,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openFormBuilder(page);
  await page.getByLabel('Drag to move Placement').click();

  await pressButton(page, /^Size in cm/);

  await expect(
    page.getByRole('heading', { name: 'Edit question' }),
  ).toBeVisible();
});

test('a predefined question reaches the public form', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openFormBuilder(page);

  await pressButton(page, 'Add predefined');
  await pressButton(page, /^Budget/);
  await pressButton(page, 'Close');
  await saveForm(page);

  await clientPage.goto(`${artist.publicUrl}/book`);
  await expect(clientPage.getByLabel('Budget')).toBeVisible();
});

test('answers to all eight question types show in Request Detail', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  test.slow();
  await openSignedInApp();
  await openFormBuilder(page);
  for (const question of [
    { label: 'Your pronouns', type: 'Short text' },
    { label: 'The story behind it', type: 'Long text' },
    { label: 'Hours you can sit', type: 'Number' },
    STYLE_QUESTION,
    {
      label: 'Good days',
      type: 'Multi choice',
      options: ['Monday', 'Friday', 'Saturday'],
    },
    { label: 'Earliest date', type: 'Date' },
    { label: 'A picture of the spot', type: 'Image upload' },
    { label: 'Is this a cover-up?', type: 'Yes or no' },
  ]) {
    await addCustomQuestion(page, question);
  }
  await saveForm(page);

  await fillDefaultForm(clientPage, artist);
  await clientPage.getByLabel('Your pronouns').fill('she/her');
  await clientPage
    .getByLabel('The story behind it')
    .fill('One landed on my tent.');
  await clientPage.getByLabel('Hours you can sit').fill('2,5');
  await clientPage.getByLabel('Blackwork').check();
  await clientPage.getByLabel('Monday').check();
  await clientPage.getByLabel('Saturday').check();
  await clientPage.getByLabel('Earliest date').fill('2027-07-05');
  await clientPage
    .getByLabel('A picture of the spot')
    .setInputFiles(getArtworkPath('moth'));
  await clientPage.getByRole('radio', { name: 'Yes' }).check();
  await pressButton(clientPage, 'Send request');
  await clientPage.waitForURL(/\/thanks/);
  await openRequestFromBuilder(page);

  const findAnswer = (label: string) => findText(page, label).locator('..');
  for (const [label, expected] of Object.entries({
    'Your pronouns': 'she/her',
    'The story behind it': 'One landed on my tent.',
    'Hours you can sit': '2.5',
    'Which style?': 'Blackwork',
    'Good days': 'Monday, Saturday',
    'Earliest date': '5 July 2027',
    'Is this a cover-up?': 'Yes',
  })) {
    await expect(findAnswer(label)).toContainText(expected);
  }
  await expect(
    findAnswer('A picture of the spot').locator('img'),
  ).toBeVisible();
});

test('the builder scrolls to an added question', async ({
  page,
  artist,
  openSignedInApp,
}) => {
  await artist.api.request('post', '/form-versions', {
    body: { questions: buildQuestions(20) },
  });
  await openSignedInApp();
  await openFormBuilder(page);

  await addCustomQuestion(page, STYLE_QUESTION);

  await expect(
    page.getByRole('button', { name: /^Which style/ }),
  ).toBeInViewport({ ratio: 0.9 });
});

test('an old request keeps a question that the form has lost', async ({
  page,
  clientPage,
  artist,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openFormBuilder(page);
  await addCustomQuestion(page, STYLE_QUESTION);
  await saveForm(page);
  await fillDefaultForm(clientPage, artist);
  await clientPage.getByLabel('Blackwork').check();
  await pressButton(clientPage, 'Send request');
  await clientPage.waitForURL(/\/thanks/);

  await pressButton(page, /^Which style/);
  await pressButton(page, 'Remove question');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Remove question' })
    .click();
  await saveForm(page);
  await expect(findText(page, '4 questions')).toBeVisible();
  await openRequestFromBuilder(page);

  await expect(findText(page, 'Which style?').locator('..')).toContainText(
    'Blackwork',
  );
});

test('a draft written offline survives a restart', async ({
  page,
  context,
  openApp,
  openSignedInApp,
}) => {
  await openSignedInApp();
  await openFormBuilder(page);
  await disconnectNetwork(page);
  await addCustomQuestion(page, STYLE_QUESTION);
  await expect(findText(page, 'Unsaved changes')).toBeVisible();
  await context.setOffline(false);

  await openApp();
  await openFormBuilder(page);

  await expect(findText(page, 'Which style?')).toBeVisible();
  await expect(findText(page, 'Unsaved changes')).toBeVisible();
});
