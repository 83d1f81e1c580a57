import { fireEvent, screen } from '@testing-library/react-native';
import { buildAppointment } from '../../../../test/factories/booking';
import { buildBlock, stubSchedule } from '../../../../test/factories/schedule';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import { BlockEditorScreen } from './BlockEditorScreen';

const app = setUpTestApp();
const date = '2027-06-07';
const block = buildBlock({
  startAt: '2027-06-07T10:00:00Z',
  endAt: '2027-06-07T11:00:00Z',
});

async function changeTime(fieldLabel: string, time: string) {
  app.renderScreen('BlockEditor', BlockEditorScreen, { date, block });
  fireEvent.press(await screen.findByLabelText(fieldLabel));
  fireEvent.press(await screen.findByLabelText(time));
}

it('says that an overlapped appointment stays', async () => {
  stubSchedule(app.server, { appointments: [buildAppointment()] });

  app.renderScreen('BlockEditor', BlockEditorScreen, { date });

  expect(
    await screen.findByText('1 appointment stays booked'),
  ).toBeOnTheScreen();
});

it('keeps the duration when the start moves', async () => {
  app.server.stub('put', '/blocks/{id}', block);
  await changeTime('Start, 12:00', '15:00');

  fireEvent.press(screen.getByLabelText('Save'));

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('put', '/blocks/{id}')).toMatchObject([
    {
      body: {
        startAt: '2027-06-07T13:00:00.000Z',
        endAt: '2027-06-07T14:00:00.000Z',
      },
    },
  ]);
});

it('rejects an end before the start', async () => {
  await changeTime('End, 13:00', '11:00');

  expect(
    await screen.findByText('The end must be after the start.'),
  ).toBeOnTheScreen();
});

it('asks before it removes a block', async () => {
  app.renderScreen('BlockEditor', BlockEditorScreen, { date, block });

  fireEvent.press(await screen.findByLabelText('Remove block'));

  expect(await screen.findByText('Remove this block?')).toBeOnTheScreen();
});
