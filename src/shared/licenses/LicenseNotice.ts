/** An entry of notices.json, which `npm run licenses` generates. */
export interface LicenseNotice {
  name: string;
  /** An SPDX expression, such as "MIT". */
  license: string;
  paragraphs: string[];
}
