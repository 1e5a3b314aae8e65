import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {deleteTemporaryCopy} from './fileSystem';
import {createServiceError} from './serviceError';

const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 80;
const ROTATION_DEGREES = 0;
// EXIF metadata holds the location where a photo was taken.
const KEEP_METADATA = false;

const ERROR_CODES = {
  permission: 'PERMISSION_DENIED',
  camera_unavailable: 'CAMERA_UNAVAILABLE',
};

export const createImagePicker = () => ({
  pickPhoto: async source => {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, errorMessage, assets} = await launchPicker({
      mediaType: 'photo',
    });
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw createServiceError(
        ERROR_CODES[errorCode] ?? 'PICKER_FAILED',
        `image source "${source}" failed: ${errorMessage ?? errorCode}`,
      );
    }
    const {uri} = await ImageResizer.createResizedImage(
      assets[0].uri,
      MAX_SIDE_PIXELS,
      MAX_SIDE_PIXELS,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      null,
      KEEP_METADATA,
      {mode: 'contain', onlyScaleDown: true},
    );
    await deleteTemporaryCopy(assets[0].uri);
    return {uri};
  },
});
