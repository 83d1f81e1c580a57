import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildProfile } from '../../../../test/factories/account';
import {
  buildConsentRecord,
  buildHealthAnswer,
} from '../../../../test/factories/form';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { ConsentRecordScreen } from './ConsentRecordScreen';

const app = setUpTestApp();

async function openRecord(fields: Partial<Schema<'ConsentRecord'>> = {}) {
  app.server.stub('get', '/consent-records/{id}', buildConsentRecord(fields));
  app.renderScreen('ConsentRecord', ConsentRecordScreen, {
    recordId: 'record-1',
  });
  await screen.findByText('Date of birth');
}

it('shows what the client answered and signed', async () => {
  await openRecord({ signaturePath: 'M10 10L90 40' });

  expect(screen.getByText('Latex')).toBeOnTheScreen();
  expect(screen.getByText('I agree to be tattooed.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature of Maya Okafor')).toBeOnTheScreen();
});

it('warns of a question that was answered yes', async () => {
  const answer = buildHealthAnswer({
    type: 'yesNo',
    value: true,
    displayValue: 'Yes',
  });

  await openRecord({ answers: [answer] });

  expect(screen.getByText('Answered yes')).toBeOnTheScreen();
});

it('keeps the date of birth in a time zone west of UTC', async () => {
  app.server.stub(
    'get',
    '/profile',
    buildProfile({ timezone: 'America/Los_Angeles' }),
  );

  await openRecord({ dateOfBirth: '1996-03-14' });

  expect(screen.getByText('14 Mar 1996')).toBeOnTheScreen();
});

it('shows the erasure date in place of the booking after a deletion', async () => {
  await openRecord({ requestId: undefined, eraseAt: '2027-07-01T07:00:00Z' });

  expect(screen.getByText('Will be erased on Thu 1 Jul')).toBeOnTheScreen();
  expect(screen.queryByText('Open booking')).toBeNull();
});

it('records the ID check', async () => {
  app.server.stub(
    'patch',
    '/consent-records/{id}',
    buildConsentRecord({ isIdChecked: true }),
  );
  await openRecord();

  fireEvent.press(screen.getByRole('switch', { name: 'ID checked' }));

  await screen.findByRole('switch', { checked: true, disabled: false });
  expect(
    app.server.listCalls('patch', '/consent-records/{id}')[0]?.body,
  ).toEqual({ isIdChecked: true });
});

it('opens the printable page in the browser', async () => {
  const url = 'https://needlebook.example/consent-records/record-1';
  app.server.stub('post', '/consent-records/{id}/print-links', {
    url,
    expiresAt: '2027-06-01T07:15:00Z',
  });
  await openRecord();

  fireEvent.press(screen.getByRole('button', { name: 'Print record' }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});
