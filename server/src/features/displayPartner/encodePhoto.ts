import { displayLimits, findPhotoError, type PhotoErrorCode } from '@tiemloc/domain';
import sharp from 'sharp';
import { ApiError } from '../../http/ApiError';

const MAX_INPUT_PIXELS = 25_000_000;
const MAX_EDGE_PIXELS = 1600;

function createPhotoError(code: PhotoErrorCode): ApiError {
  const maxMegabytes = displayLimits.photoMegabytes;
  return code === 'photo_too_large'
    ? new ApiError(413, code, `photoBase64 exceeds ${maxMegabytes} MiB or ${MAX_INPUT_PIXELS} pixels`, { maxMegabytes })
    : new ApiError(400, code, 'photoBase64 must be a complete JPEG, PNG or WebP image');
}

function throwInvalidPhoto(): never {
  throw createPhotoError('photo_invalid');
}

/** Returns an upright JPEG. sharp writes no metadata, so the location and the device's details are dropped. */
export async function encodePhoto(photoBase64: string): Promise<Buffer> {
  // The signature is checked first, so that sharp's SVG and TIFF decoders never read an upload.
  const errorCode = findPhotoError(photoBase64);
  if (errorCode) {
    throw createPhotoError(errorCode);
  }
  const image = sharp(Buffer.from(photoBase64, 'base64'), { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > MAX_INPUT_PIXELS) {
    throw createPhotoError('photo_too_large');
  }
  return image
    .autoOrient()
    .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwInvalidPhoto);
}
