import { screen } from '@testing-library/react-native';
import { buildRequestSummary } from '../../../../test/factories/booking';
import {
  buildManyRequests,
  buildNamedRequests,
  buildRequestPage,
} from '../../../../test/factories/requestContent';
import { pressByRole } from '../../../../test/pressByRole';
import { setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { RequestSelectionScreen } from './RequestSelectionScreen';

const app = setUpTestApp();

function renderSelection(requests: Schema<'RequestSummary'>[]) {
  app.server.stub('get', '/requests', call => buildRequestPage(requests, call));
  app.renderScreen('RequestSelection', RequestSelectionScreen, {
    filter: { status: ['new'] },
  });
}

it('selects all requests of every page', async () => {
  renderSelection(buildManyRequests(165));

  await pressByRole('button', 'Select all');

  expect(screen.getByText('165 of 165 selected')).toBeOnTheScreen();
});

it('passes on neither shortlisted nor deselected requests', async () => {
  renderSelection([
    ...buildNamedRequests('Ada', 'Ben'),
    buildRequestSummary({ isShortlisted: true }),
  ]);
  await pressByRole('button', 'All but shortlisted');
  await pressByRole('checkbox', /Ada/);

  await pressByRole('button', 'Decline selected');

  expect(app.navigations).toMatchObject([
    { name: 'BulkDecline', params: { requestIds: ['Ben'] } },
  ]);
});

it('asks before a selection is lost', async () => {
  renderSelection(buildNamedRequests('Ada'));
  await pressByRole('checkbox', /Ada/);

  await pressByRole('button', 'Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
