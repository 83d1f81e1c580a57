import { fireEvent, screen } from '@testing-library/react-native';
import { buildPickedFile } from '../../../../test/factories/file';
import {
  buildFlashDesign,
  buildImage,
} from '../../../../test/factories/portfolio';
import { PREVIOUS_SCREEN_TEXT, setUpTestApp } from '../../../../test/TestApp';
import type { Schema } from '../../../domain/schema';
import { FlashDesignEditorScreen } from './FlashDesignEditorScreen';

const app = setUpTestApp();

async function renderEditor(design?: Schema<'FlashDesign'>) {
  app.renderScreen('FlashDesignEditor', FlashDesignEditorScreen, { design });
  await screen.findByLabelText('Title');
}

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save design' }));
}

it('creates a design from numbers typed with a decimal comma', async () => {
  jest
    .mocked(app.services.imagePicker.pickImages)
    .mockResolvedValue([buildPickedFile()]);
  app.server.stub('post', '/images', buildImage('image-1'));
  app.server.stub('post', '/flash-designs', buildFlashDesign());
  await renderEditor();
  fireEvent.press(screen.getByText('Choose a picture'));
  await screen.findByText('Change picture');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Fern');
  fireEvent.changeText(screen.getByLabelText('Size'), '12,5');
  fireEvent.changeText(screen.getByLabelText('Price'), '140,50');
  fireEvent.press(screen.getByRole('radio', { name: /Repeatable/ }));

  pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  expect(app.server.listCalls('post', '/flash-designs')[0]?.body).toEqual({
    id: expect.any(String),
    imageId: 'image-1',
    title: 'Fern',
    sizeCm: 12.5,
    priceMinor: 14_050,
    durationMin: 120,
    isRepeatable: true,
  });
});

it('requires an image for a new design', async () => {
  await renderEditor();

  pressSave();

  expect(
    await screen.findByText('Choose a picture of the design.'),
  ).toBeOnTheScreen();
});

it.each(['0', '301', 'small'])('refuses the size %s', async size => {
  await renderEditor(buildFlashDesign());
  fireEvent.changeText(screen.getByLabelText('Size'), size);

  pressSave();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a size from 1 to 300.',
  );
});

it('keeps the image of an edited design', async () => {
  app.server.stub('put', '/flash-designs/{id}', buildFlashDesign());
  await renderEditor(buildFlashDesign());
  fireEvent.changeText(screen.getByLabelText('Price'), '300');

  pressSave();

  await screen.findByText(PREVIOUS_SCREEN_TEXT);
  const [call] = app.server.listCalls('put', '/flash-designs/{id}');
  expect(call?.body).toMatchObject({ priceMinor: 30_000 });
  expect(call?.body).not.toHaveProperty('imageId');
});
