import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildConsentForm,
  buildConsentRecord,
  buildFormDraft,
} from '../../../../test/factories/form';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { storeFormDraft } from '../../store/formDraftStore';
import { ConsentFormScreen } from './ConsentFormScreen';

const app = setUpTestApp();

function openScreen(items: Schema<'ConsentRecordSummary'>[] = []): void {
  app.server.stub('get', '/consent-form', buildConsentForm());
  app.server.stub('get', '/consent-records', { items, nextCursor: null });
  app.renderScreen('ConsentForm', ConsentFormScreen);
}

it('turns the saved form on, not its unsaved draft', async () => {
  const expected = buildConsentForm({ isEnabled: true });
  app.server.stub('put', '/consent-form', expected);
  storeFormDraft({ ...buildFormDraft([], 'consent'), text: 'Unfinished' });
  openScreen();

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText('Consent form turned on');
  expect(app.server.listCalls('put', '/consent-form')[0]?.body).toEqual({
    isEnabled: true,
    text: 'I agree to be tattooed.',
    questions: expected.questions,
  });
});

it('turns the switch back when saving fails', async () => {
  app.server.stub(
    'put',
    '/consent-form',
    new Refusal({ status: 500, code: 'internal', detail: 'Try again.' }),
  );
  openScreen();

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText('Try again.');
  expect(
    await screen.findByRole('switch', { checked: false }),
  ).toBeOnTheScreen();
});

it.each([
  ['Check ID', {}],
  ['ID checked', { isIdChecked: true }],
  ['Under 18', { isIdChecked: true, isUnderage: true }],
])('shows the badge "%s" for a record with %j', async (expected, fields) => {
  openScreen([buildConsentRecord(fields)]);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens a record', async () => {
  openScreen([buildConsentRecord()]);

  fireEvent.press(await screen.findByText('Maya Okafor'));

  expect(app.navigations).toMatchObject([
    { name: 'ConsentRecord', params: { recordId: 'record-1' } },
  ]);
});
