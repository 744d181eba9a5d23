import { canApplyForDisplay, findPhotoError } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import shelfPhoto from '../../../dev/fakes/shelfPhoto.json';
import { HttpError, type Handlers } from '../types';

const FIRST_APPLICATION_NUMBER = 1001;

export const displayPartnerHandlers = {
  submitDisplayApplication(
    { displayApplicationInput: { id = randomUUID(), placement, photoBase64 } },
    { shop, server },
  ) {
    const photoError = findPhotoError(photoBase64);
    if (photoError) {
      throw new HttpError(photoError === 'photo_too_large' ? 413 : 400, photoError);
    }
    const replayedApplication = shop.find('displayApplications', id);
    if (replayedApplication) {
      return replayedApplication;
    }
    const applications = shop.list('displayApplications');
    if (!canApplyForDisplay(applications)) {
      throw new HttpError(409, 'display_application_exists');
    }
    return shop.put('displayApplications', {
      id,
      number: FIRST_APPLICATION_NUMBER + applications.length,
      shopId: shop.id,
      photoUrl: `/display-applications/${id}/photo`,
      placement,
      status: 'submitted',
      benefitNote: null,
      rejectionReason: null,
      createdAt: server.clock.now().toISOString(),
    });
  },

  getDisplayPhoto: () => Buffer.from(shelfPhoto.base64, 'base64'),
} satisfies Handlers;
