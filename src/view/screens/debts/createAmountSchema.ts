import { formatVnd, parseTypedPrice } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { StringSchema } from 'yup';
import { createCheckedSchema } from '../../elements/form/fieldSchemas';

/** A typed amount from 1 VND to `maxVnd`. */
export function createAmountSchema(t: TFunction, maxVnd: number): StringSchema<string> {
  return createCheckedSchema(text => {
    const amountVnd = parseTypedPrice(text);
    if (!amountVnd) {
      return t('common.form.priceInvalid');
    }
    return amountVnd > maxVnd ? t('common.form.atMost', { max: formatVnd(maxVnd) }) : undefined;
  });
}
