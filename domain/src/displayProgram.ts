export const displayStatuses = ['submitted', 'approved', 'rejected', 'active'] as const;
export type DisplayStatus = (typeof displayStatuses)[number];

export const displayLimits = { photoMegabytes: 2, placementLength: 200, noteLength: 500 } as const;

const MAX_PHOTO_BYTES = displayLimits.photoMegabytes * 1024 * 1024;

/** The signatures of JPEG, PNG and WebP files, as base64 encodes them. */
const PHOTO_SIGNATURES = ['/9j/', 'iVBORw0KGg', 'UklGR'];

export type PhotoErrorCode = 'photo_too_large' | 'photo_invalid';

/** Checks the size and the file signature. Only decoding shows whether the rest of the file is valid. */
export function findPhotoError(base64: string): PhotoErrorCode | undefined {
  if (!PHOTO_SIGNATURES.some(signature => base64.startsWith(signature))) {
    return 'photo_invalid';
  }
  return base64.length > Math.ceil(MAX_PHOTO_BYTES / 3) * 4 ? 'photo_too_large' : undefined;
}

const nextStatuses: Record<DisplayStatus, DisplayStatus[]> = {
  submitted: ['approved', 'rejected'],
  approved: ['active', 'rejected'],
  active: ['rejected'],
  rejected: [],
};

export function canChangeDisplayStatus(from: DisplayStatus, to: DisplayStatus): boolean {
  return nextStatuses[from].includes(to);
}

/** A shop has at most one application that is not rejected. */
export function canApplyForDisplay(applications: readonly { status: DisplayStatus }[]): boolean {
  return applications.every(application => application.status === 'rejected');
}
