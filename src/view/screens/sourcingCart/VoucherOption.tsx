import { findVoucherViolation } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../design-system';
import type { ShopVoucher } from '../../../shared/api/generated';
import { translateApiError } from '../../../shared/i18n/translateError';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectVoucherContext } from '../../../shared/redux/rewards/rewardSelectors';
import { VoucherConditions } from '../../elements/vouchers/VoucherConditions';
import { VoucherTicket } from '../../elements/vouchers/VoucherTicket';

interface VoucherOptionProps {
  voucher: ShopVoucher;
  subtotalVnd: number;
  onChoose: (voucher: ShopVoucher) => void;
}

export function VoucherOption({ voucher, subtotalVnd, onChoose }: VoucherOptionProps): ReactElement {
  const { t, i18n } = useTranslation();
  const violation = findVoucherViolation(voucher, subtotalVnd, useAppSelector(selectVoucherContext));
  const action = !violation && (
    <Button
      label={t('rewards.use')}
      aria-label={t('rewards.useVoucher', { title: voucher.title })}
      size="medium"
      onPress={() => onChoose(voucher)}
    />
  );
  return (
    <VoucherTicket voucher={voucher} isInactive={violation !== null} action={action}>
      <VoucherConditions voucher={voucher} />
      {violation && (
        <Text variant="small" weight="semibold" color="warning">
          {translateApiError(i18n, violation)}
        </Text>
      )}
    </VoucherTicket>
  );
}
