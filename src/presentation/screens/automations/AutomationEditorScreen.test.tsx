import { fireEvent, screen } from '@testing-library/react-native';
import { buildAutomation } from '../../../../test/factories/chat';
import { setUpTestApp } from '../../../../test/TestApp';
import { AutomationEditorScreen } from './AutomationEditorScreen';

const app = setUpTestApp();
const automation = buildAutomation({ enabled: false });

function openEditor() {
  app.server.stub('get', '/automations', { items: [automation] });
  app.renderScreen('AutomationEditor', AutomationEditorScreen, {
    kind: automation.kind,
  });
  return screen.findByLabelText('Message');
}

it('inserts placeholders at the cursor, one after another', async () => {
  const input = await openEditor();
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: 7, end: 7 } },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Insert Date' }));
  fireEvent.press(screen.getByRole('button', { name: 'Insert Time' }));

  expect(input).toHaveDisplayValue('See you {date} {time} soon');
});

it('previews the text and names an unknown placeholder', async () => {
  app.server.stub('post', '/template-previews', {
    segments: [
      { text: 'Maya', isPlaceholder: true },
      { text: ' owes {price}', isPlaceholder: false },
    ],
    unknownPlaceholders: ['{price}'],
  });

  fireEvent.changeText(await openEditor(), '{client_name} owes {price}');

  expect(await screen.findByText('Maya owes {price}')).toBeOnTheScreen();
  expect(screen.getByText(/^{price} can’t be filled in/)).toBeOnTheScreen();
});

it('resets to the default template', async () => {
  const input = await openEditor();

  fireEvent.press(screen.getByText('Reset to the original message'));

  expect(input).toHaveDisplayValue('Hi {client_name}, one week to go!');
});

it('saves the template without turning the automation on', async () => {
  app.server.stub('put', '/automations/{kind}', automation);
  fireEvent.changeText(await openEditor(), 'Nearly time');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Week reminder saved');
  expect(app.server.listCalls('put', '/automations/{kind}')[0]?.body).toEqual({
    enabled: false,
    template: 'Nearly time',
  });
});
