import type { LicenseNotice } from '../../../shared/licenses/LicenseNotice';

const ZERO_WIDTH_SPACE = '\u200B';

/** Lets a long package name wrap after its scope instead of inside a word. */
export function formatNoticeTitle({ name }: LicenseNotice): string {
  return name.replace('/', `/${ZERO_WIDTH_SPACE}`);
}
