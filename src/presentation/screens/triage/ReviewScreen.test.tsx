import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildRequest } from '../../../../test/factories/booking';
import { buildNamedRequests } from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { setUpTestApp } from '../../../../test/TestApp';
import { addTriageMark } from '../../store/triageMarkStore';
import { ReviewScreen } from './ReviewScreen';

const app = setUpTestApp();

function renderReview(...clientNames: string[]) {
  app.server.stub('get', '/requests', {
    items: buildNamedRequests(...clientNames),
    nextCursor: null,
  });
  app.server.stub('get', '/requests/{id}', ({ path }) =>
    buildRequest({ id: path.id, clientName: path.id }),
  );
  return app.renderScreen('Review', ReviewScreen, {
    filter: { status: ['new'] },
  });
}

it('shows the next request in the same frame as a decision', async () => {
  renderReview('Ada', 'Ben');

  await pressByRole('button', 'Decline');

  expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
});

it('announces the next request to a screen reader', async () => {
  renderReview('Ada', 'Cleo');

  await pressByRole('button', 'Decline');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Cleo',
  );
});

it('prefetches the three requests after the current one', async () => {
  renderReview('Ada', 'Ben', 'Cleo', 'Dev', 'Eli');

  await waitFor(() => {
    const actual = app.server
      .listCalls('get', '/requests/{id}')
      .map(call => call.path.id);
    expect(actual.sort()).toEqual(['Ada', 'Ben', 'Cleo', 'Dev']);
  });
});

it('returns to the request whose mark is undone', async () => {
  addTriageMark({ requestId: 'Ben', decision: 'decline' });
  renderReview('Ada', 'Ben');

  await pressByRole('button', 'Undo');

  expect(screen.getByRole('heading', { name: 'Ben' })).toBeOnTheScreen();
  expect(screen.getByText('0 of 2 marked')).toBeOnTheScreen();
});

it('keeps the marks when the screen is left', async () => {
  const firstVisit = renderReview('Ada', 'Ben');
  await pressByRole('button', 'Shortlist');
  firstVisit.unmount();

  renderReview('Ada', 'Ben');

  expect(await screen.findByText('To shortlist: Ada')).toBeOnTheScreen();
});

it('offers the skipped requests again at the end', async () => {
  renderReview('Ada', 'Ben');
  await pressByRole('button', 'Skip');
  await pressByRole('button', 'Consultation');

  await pressByRole('button', 'Review 1 skipped');

  expect(screen.getByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
});
