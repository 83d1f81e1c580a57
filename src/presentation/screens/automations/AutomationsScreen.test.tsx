import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAutomation } from '../../../../test/factories/chat';
import { setUpTestApp } from '../../../../test/TestApp';
import { AutomationsScreen } from './AutomationsScreen';

const app = setUpTestApp();
const automation = buildAutomation();

beforeEach(async () => {
  app.server.stub('get', '/automations', { items: [automation] });
  app.renderScreen('Automations', AutomationsScreen);
  await screen.findByText('7 days before, at 10:00');
});

it('turns an automation off and keeps its template', async () => {
  app.server.stub('put', '/automations/{kind}', {
    ...automation,
    enabled: false,
  });

  fireEvent.press(screen.getByRole('switch', { name: 'Week reminder' }));

  await screen.findByRole('switch', { checked: false });
  await waitFor(() =>
    expect(app.server.listCalls('put', '/automations/{kind}')).toMatchObject([
      {
        path: { kind: 'week' },
        body: { enabled: false, template: 'See you soon' },
      },
    ]),
  );
});

it('reverts the toggle when saving fails', async () => {
  app.server.isDown = true;

  fireEvent.press(screen.getByRole('switch'));

  await screen.findByText(/We can’t reach Needlebook/);
  expect(await screen.findByRole('switch', { checked: true })).toBeDisabled();
});

it('opens the editor', () => {
  fireEvent.press(screen.getByText('Edit message'));

  expect(app.navigations).toMatchObject([
    { name: 'AutomationEditor', params: { kind: 'week' } },
  ]);
});
