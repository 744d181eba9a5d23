/** Returns lowercase words without diacritics, separated by single spaces: "Đường 1,5kg" → "duong 1 5kg". */
export function createSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đð]/g, 'd')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
