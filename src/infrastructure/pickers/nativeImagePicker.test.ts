import { Image } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { buildPickedFile } from '../../../test/factories/file';
import { PhotoAccessDeniedError } from '../../domain/device/FilePickers';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

it('returns a form part that React Native uploads by URI', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      { uri: 'file:///moth.jpg', fileName: 'moth.jpg', type: 'image/jpg' },
    ],
  });

  const [actual] = await nativeImagePicker.pickImages(1);

  expect(actual?.formPart).toEqual({
    uri: 'file:///moth.jpg',
    name: 'moth.jpg',
    type: 'image/jpg',
  });
});

it('returns no files when the artist cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await expect(nativeImagePicker.pickImages(1)).resolves.toEqual([]);
});

it('rejects when photo access is denied', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({ errorCode: 'permission' });

  await expect(nativeImagePicker.pickImages(1)).rejects.toThrow(
    PhotoAccessDeniedError,
  );
});

it('reports a deleted copy as unreadable', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation(() => Promise.reject(new Error('ENOENT')));

  await expect(
    nativeImagePicker.isImageReadable(buildPickedFile()),
  ).resolves.toBe(false);
});
