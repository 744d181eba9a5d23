import type { ImagePicker, ImageSource, PickedImage } from '../../src/services/imagePicker/ImagePicker';
import { RuleError } from '../../src/shared/RuleError';
import shelfPhoto from './shelfPhoto.json';

export class FakeImagePicker implements ImagePicker {
  /** What the next pick returns. Undefined cancels it. */
  image: PickedImage | undefined = shelfPhoto;
  isCameraAllowed = true;

  pickImage(source: ImageSource): Promise<PickedImage | undefined> {
    return source === 'camera' && !this.isCameraAllowed
      ? Promise.reject(new RuleError('photo_permission_denied', 'The camera permission is denied'))
      : Promise.resolve(this.image);
  }
}
