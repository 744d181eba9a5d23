export interface LocalizedText {
  vi: string;
  en: string;
}
