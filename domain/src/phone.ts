// The prefix is optional and the national part has a fixed length, so the carrier prefix 84 is never removed.
const MOBILE_NUMBER = /^(?:(?:\+|00)?840?|0)?([35789]\d{8})$/;

/** Returns the E.164 form of a Vietnamese mobile number, or null when `text` is not one. */
export function normalizePhone(text: string): string | null {
  const nationalNumber = MOBILE_NUMBER.exec(text.replace(/[\s.\-()]/g, ''))?.[1];
  return nationalNumber ? `+84${nationalNumber}` : null;
}

/** Formats an E.164 number as owners write it: "0912 345 678". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+84(\d{3})(\d{3})(\d{3})$/, '0$1 $2 $3');
}
