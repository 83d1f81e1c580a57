import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/formActions';
import { setUpTestApp } from '../../../../test/TestApp';
import { AccountDeletionScreen } from './AccountDeletionScreen';

const app = setUpTestApp();

async function requestDeletion(bookedClientCount: number): Promise<void> {
  app.server.stub('get', '/account/deletion-preview', { bookedClientCount });
  app.server.stub('post', '/account/deletion', undefined);
  app.renderScreen('AccountDeletion', AccountDeletionScreen);
  await pressButton('Request account deletion');
}

it.each([
  [0, 'All your data is erased for good.'],
  [1, 'All your data is erased for good, and 1 booked client won’t be told.'],
  [3, 'All your data is erased for good, and 3 booked clients won’t be told.'],
])('states %i booked clients in the confirmation', async (count, expected) => {
  await requestDeletion(count);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('signs out once the deletion is accepted', async () => {
  await requestDeletion(0);

  await pressButton('Delete my account');

  await screen.findByText(/^Your account is closed/);
  expect(app.tokenStorage.refreshToken).toBeNull();
});

it('stays signed in when the deletion fails', async () => {
  await requestDeletion(0);
  app.server.isDown = true;

  await pressButton('Delete my account');

  await screen.findByText(/We can’t reach Needlebook/);
  expect(app.tokenStorage.refreshToken).toBe('refresh-token');
});
