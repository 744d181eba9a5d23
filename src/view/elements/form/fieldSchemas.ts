import {
  formatInteger,
  formatVnd,
  isAmbiguousQuantity,
  limits,
  parseTypedPrice,
  parseTypedQuantity,
} from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

// Every field holds the typed text. A form converts it with readPrice or readQuantity after validation.

export function createTextSchema(t: TFunction, maxLength: number): StringSchema<string> {
  return string().trim().defined().max(maxLength, t('common.form.tooLong', { maxLength }));
}

export function createRequiredTextSchema(
  t: TFunction,
  maxLength: number,
  requiredMessage: string,
): StringSchema<string> {
  return createTextSchema(t, maxLength).required(requiredMessage);
}

/** `findError` returns the message for invalid text, or undefined. */
export function createCheckedSchema(findError: (text: string) => string | undefined): StringSchema<string> {
  return string()
    .trim()
    .defined()
    .test((text, context) => {
      const message = findError(text);
      return message === undefined || context.createError({ message: () => message });
    });
}

export function createPriceSchema(t: TFunction, { isOptional = false } = {}): StringSchema<string> {
  return createCheckedSchema(text => {
    const priceVnd = text === '' && isOptional ? 0 : parseTypedPrice(text);
    if (priceVnd === null) {
      return t('common.form.priceInvalid');
    }
    return priceVnd > limits.priceVnd ? t('common.form.atMost', { max: formatVnd(limits.priceVnd) }) : undefined;
  });
}

export function createQuantitySchema(
  t: TFunction,
  { allowsZero = false, isOptional = false } = {},
): StringSchema<string> {
  return createCheckedSchema(text => {
    if (text === '' && isOptional) {
      return undefined;
    }
    if (isAmbiguousQuantity(text)) {
      return t('common.form.quantityAmbiguous', { integer: text.replace('.', ''), decimal: text.replace('.', ',') });
    }
    const qty = parseTypedQuantity(text);
    if (qty === null || (qty === 0 && !allowsZero)) {
      return t('common.form.quantityInvalid');
    }
    return qty > limits.qty ? t('common.form.atMost', { max: formatInteger(limits.qty) }) : undefined;
  });
}

/** An empty optional field reads as 0. */
export function readPrice(validatedText: string): number {
  return parseTypedPrice(validatedText) ?? 0;
}

/** An empty optional field reads as 0. */
export function readQuantity(validatedText: string): number {
  return parseTypedQuantity(validatedText) ?? 0;
}
