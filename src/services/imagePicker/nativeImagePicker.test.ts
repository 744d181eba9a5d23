import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn(), launchImageLibrary: jest.fn() }));
jest.mock('react-native-permissions', () => jest.requireActual<object>('react-native-permissions/mock'));

test('returns the photo that the camera took', async () => {
  jest.mocked(request).mockResolvedValue('granted');
  jest.mocked(launchCamera).mockResolvedValue({ assets: [{ base64: '/9j/AA==', type: 'image/jpeg' }] });

  expect(await nativeImagePicker.pickImage('camera')).toEqual({ mimeType: 'image/jpeg', base64: '/9j/AA==' });
});

test('resolves to undefined when the picker is cancelled', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await nativeImagePicker.pickImage('library')).toBeUndefined();
});

test.each([
  ['denied', 'photo_permission_denied'],
  ['blocked', 'photo_permission_denied'],
  ['unavailable', 'photo_camera_unavailable'],
] as const)('camera permission %s rejects with %s', async (status, code) => {
  jest.mocked(request).mockResolvedValue(status);

  await expect(nativeImagePicker.pickImage('camera')).rejects.toMatchObject({ code });
});

test('a file that the library cannot read rejects with photo_invalid', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(nativeImagePicker.pickImage('library')).rejects.toMatchObject({ code: 'photo_invalid' });
});
