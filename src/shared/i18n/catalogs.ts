import * as en from './en';
import * as vi from './vi';

/**
 * One JSON file per feature and language. English must have every Vietnamese key, and may add `_one` forms.
 * Vietnamese keys have no plural suffix, because Hermes lacks Intl.PluralRules.
 */
export const catalogs: { vi: typeof vi; en: typeof vi } = { vi, en };
