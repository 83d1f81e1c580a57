import { EventEmitter, once } from 'node:events';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPickedFile } from '../../../../test/factories/file';
import {
  buildFlashDesign,
  buildImage,
  buildPortfolioItem,
} from '../../../../test/factories/portfolio';
import { Refusal } from '../../../../test/StubServer';
import { setUpTestApp } from '../../../../test/TestApp';
import { PortfolioScreen } from './PortfolioScreen';

const app = setUpTestApp();

async function addPhotos(fileNames: string[], itemCount = 0) {
  const items = Array.from({ length: itemCount }, (_, index) =>
    buildPortfolioItem({ id: `item-${index}` }),
  );
  jest
    .mocked(app.services.imagePicker.pickImages)
    .mockResolvedValue(fileNames.map(name => buildPickedFile({ name })));
  app.server.stub('get', '/portfolio-items', { items });
  app.server.stub('post', '/portfolio-items', buildPortfolioItem());
  app.renderScreen('Portfolio', PortfolioScreen);
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add photos', disabled: false }),
  );
}

function refuseFirstUpload() {
  const refusal = new Refusal({
    status: 500,
    code: 'internal',
    detail: 'Please try again.',
  });
  app.server.stub(
    'post',
    '/images',
    jest.fn().mockReturnValueOnce(refusal).mockReturnValue(buildImage()),
  );
}

it('shows the progress of each upload', async () => {
  const responseSignal = new EventEmitter();
  const response = once(responseSignal, 'respond').then(() => buildImage());
  app.server.stub('post', '/images', () => response);

  await addPhotos(['moth.jpg', 'fern.jpg']);

  expect(await screen.findAllByRole('progressbar')).toHaveLength(2);
  responseSignal.emit('respond');
  await screen.findByText('2 photos added');
});

it('uploads the other photos when one fails', async () => {
  refuseFirstUpload();

  await addPhotos(['moth.jpg', 'fern.jpg']);

  await screen.findByRole('button', { name: 'This photo didn’t upload' });
  await screen.findByRole('button', { name: 'Add photos' });
  expect(app.server.listCalls('post', '/portfolio-items')).toHaveLength(1);
});

it('retries a failed upload', async () => {
  refuseFirstUpload();
  await addPhotos(['moth.jpg']);

  fireEvent.press(await screen.findByText('Failed'));
  fireEvent.press(await screen.findByText('Retry'));

  await waitFor(() =>
    expect(app.server.listCalls('post', '/portfolio-items')).toHaveLength(1),
  );
});

it('names the limit when the portfolio is full', async () => {
  await addPhotos(['moth.jpg'], 200);

  expect(await screen.findByText(/can hold 200 photos/)).toBeOnTheScreen();
});

it('marks a taken flash design', async () => {
  app.server.stub('get', '/flash-designs', {
    items: [buildFlashDesign({ isTaken: true })],
  });
  app.renderScreen('Portfolio', PortfolioScreen);

  fireEvent.press(await screen.findByRole('tab', { name: 'Flash' }));

  expect(
    await screen.findByRole('button', { name: /Dagger/ }),
  ).toHaveTextContent(/Taken/);
});
