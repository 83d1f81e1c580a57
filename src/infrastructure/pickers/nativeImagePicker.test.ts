import { launchImageLibrary } from 'react-native-image-picker';
import { PhotoAccessDeniedError } from '../../domain/device/FilePickers';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

it('returns a form part that React Native uploads by URI', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({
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
