import { calculateSum } from './money';

const CHECK_DIGIT_WEIGHTS = [31, 29, 23, 19, 17, 13, 7, 5, 3];

function hasValidCheckDigit(digits: string): boolean {
  const sum = calculateSum(CHECK_DIGIT_WEIGHTS.map((weight, index) => weight * Number(digits[index])));
  return 10 - (sum % 11) === Number(digits[9]);
}

/**
 * Returns the canonical tax code, or null when `text` is invalid. A household uses its owner's
 * 12-digit ID number; an organization has 10 digits, and a branch appends -001 to -999.
 */
export function normalizeTaxCode(text: string): string | null {
  const compactText = text.replace(/[\s.]/g, '');
  if (/^\d{12}$/.test(compactText)) {
    return compactText;
  }
  const [, organization, branch] = /^(\d{10})(?:-?(\d{3}))?$/.exec(compactText) ?? [];
  if (organization === undefined || branch === '000' || !hasValidCheckDigit(organization)) {
    return null;
  }
  return branch === undefined ? organization : `${organization}-${branch}`;
}
