export type ImageSource = 'camera' | 'library';

export interface PickedImage {
  mimeType: string;
  base64: string;
}

export interface ImagePicker {
  /**
   * Resolves to undefined when the owner cancels. Rejects with a RuleError whose code is
   * `photo_permission_denied`, `photo_camera_unavailable` or `photo_invalid`.
   */
  pickImage(source: ImageSource): Promise<PickedImage | undefined>;
}
