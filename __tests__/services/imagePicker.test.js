import ImageResizer from '@bam.tech/react-native-image-resizer';
import {unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createImagePicker} from '../../src/services/imagePicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({uri: 'file:///resized.jpg'})),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/private/var/app/tmp',
  exists: async () => true,
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const {pickPhoto} = createImagePicker();

test('a photo becomes a JPEG of at most 1,600 pixels without metadata', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///cat.heic'}]});

  expect(await pickPhoto('library')).toEqual({uri: 'file:///resized.jpg'});
  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///cat.heic',
    1600,
    1600,
    'JPEG',
    80,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

test('cancelling returns null', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await pickPhoto('camera')).toBeNull();
});

test.each([
  ['permission', 'PERMISSION_DENIED'],
  ['camera_unavailable', 'CAMERA_UNAVAILABLE'],
  ['others', 'PICKER_FAILED'],
])('the error "%s" rejects with %s', async (errorCode, code) => {
  launchCamera.mockResolvedValue({errorCode});

  await expect(pickPhoto('camera')).rejects.toMatchObject({code});
});

test.each([
  ['deletes the full-size copy', '/var/app/tmp/cat.jpg', 1],
  ["keeps a file that is the user's own", '/storage/DCIM/cat.jpg', 0],
])('picking %s', async (description, path, deletionCount) => {
  unlink.mockClear();
  launchImageLibrary.mockResolvedValue({assets: [{uri: `file://${path}`}]});

  await pickPhoto('library');

  expect(unlink).toHaveBeenCalledTimes(deletionCount);
});
