import { formatDate, formatVnd, type VoucherTerms } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../design-system';

export function VoucherConditions({ voucher }: { voucher: VoucherTerms & { title: string } }): ReactElement {
  const { t } = useTranslation();
  const { title, minOrderVnd, maxDiscountVnd, validTo } = voucher;
  return (
    <>
      <Text weight="bold">{title}</Text>
      <Text variant="small" color="textSecondary">
        {minOrderVnd > 0 ? t('rewards.minOrder', { amount: formatVnd(minOrderVnd) }) : t('rewards.anyOrder')}
      </Text>
      {maxDiscountVnd !== null && (
        <Text variant="small" color="textSecondary">
          {t('rewards.maxDiscount', { amount: formatVnd(maxDiscountVnd) })}
        </Text>
      )}
      <Text variant="small" color="textSecondary">
        {t('rewards.validTo', { date: formatDate(validTo) })}
      </Text>
    </>
  );
}
