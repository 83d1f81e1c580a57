import { Image } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';
import {
  type ImagePicker,
  PhotoAccessDeniedError,
  type PickedFile,
} from '../../domain/device/FilePickers';

/** The longest edge that the server keeps. */
const MAX_EDGE_PIXELS = 1600;

function toPickedFiles({
  uri,
  fileName: name = 'photo.jpg',
  type = 'image/jpeg',
  fileSize = 0,
}: Asset): PickedFile[] {
  return uri
    ? [{ uri, name, sizeBytes: fileSize, formPart: { uri, name, type } }]
    : [];
}

export const nativeImagePicker: ImagePicker = {
  async pickImages(maxCount) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_EDGE_PIXELS,
      maxHeight: MAX_EDGE_PIXELS,
      // Without these two options, iOS can return HEIC bytes under a .jpg name.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      throw new PhotoAccessDeniedError();
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with code ${errorCode}`);
    }
    // Older Android pickers ignore selectionLimit.
    return assets.slice(0, maxCount).flatMap(toPickedFiles);
  },

  isImageReadable({ uri }) {
    return Image.getSize(uri).then(
      () => true,
      () => false,
    );
  },
};
