import { createInstance, type i18n as I18n } from 'i18next';
import { catalogs } from './catalogs';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogs.vi };
  }
}

export function createI18n(language: keyof typeof catalogs): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: { vi: { translation: catalogs.vi }, en: { translation: catalogs.en } },
    lng: language,
    fallbackLng: false,
    initAsync: false,
    // React renders text as text, so escaping would only corrupt names such as "M&M".
    interpolation: { escapeValue: false },
  });
  return i18n;
}
