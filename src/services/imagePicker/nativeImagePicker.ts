import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { RuleError } from '../../shared/RuleError';
import type { ImagePicker } from './ImagePicker';

/** Small enough to upload within the request timeout on a slow link. `compatible` converts HEIC, which the server cannot read. */
const pickerOptions: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1280,
  maxHeight: 1280,
  quality: 0.7,
  includeBase64: true,
  assetRepresentationMode: 'compatible',
};

const errorCodes: Record<ErrorCode, string> = {
  permission: 'photo_permission_denied',
  camera_unavailable: 'photo_camera_unavailable',
  others: 'photo_invalid',
};

/** The library does not request the permission, and Android requires it because the manifest declares it. */
async function takePhoto(): Promise<ImagePickerResponse> {
  const status = await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA);
  if (status === RESULTS.GRANTED) {
    return launchCamera(pickerOptions);
  }
  return { errorCode: status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission' };
}

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    const response = await (source === 'camera' ? takePhoto() : launchImageLibrary(pickerOptions));
    if (response.didCancel) {
      return undefined;
    }
    const { base64, type = 'image/jpeg' } = response.assets?.[0] ?? {};
    if (base64 === undefined) {
      const { errorCode = 'others' } = response;
      throw new RuleError(errorCodes[errorCode], `pickImage(${source}) failed with ${errorCode}`);
    }
    return { mimeType: type, base64 };
  },
};
