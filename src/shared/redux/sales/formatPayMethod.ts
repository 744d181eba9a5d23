import type { TFunction } from 'i18next';
import type { Sale } from '../../api/generated';

export function formatPayMethod(
  t: TFunction,
  { payMethod, totalVnd, creditVnd }: Pick<Sale, 'payMethod' | 'totalVnd' | 'creditVnd'>,
): string {
  const methodName = t(`sales.payMethods.${payMethod}`);
  if (creditVnd === 0) {
    return methodName;
  }
  return creditVnd === totalVnd ? t('debts.onCredit') : t('debts.partlyOnCredit', { payMethod: methodName });
}
