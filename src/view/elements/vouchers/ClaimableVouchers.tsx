import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SkeletonList, Text } from '../../../design-system';
import { useListClaimableVouchersQuery, type ShopVoucher } from '../../../shared/api/generated';
import { translateError } from '../../../shared/i18n/translateError';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectShopVouchers } from '../../../shared/redux/rewards/rewardSelectors';
import { ClaimableVoucherTicket } from './ClaimableVoucherTicket';

interface ClaimableVouchersProps {
  limit?: number;
  onClaimed?: (voucher: ShopVoucher) => void;
}

/** Loads again each time its screen gains focus. */
export function ClaimableVouchers({ limit, onClaimed }: ClaimableVouchersProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { data, error, refetch } = useListClaimableVouchersQuery(undefined, { skip: !useIsFocused() });
  const shopVouchers = useAppSelector(selectShopVouchers);

  if (error) {
    const message = t('rewards.claimableFailed', { reason: translateError(i18n, error) });
    return <Notice tone="warning" message={message} onPress={() => void refetch()} />;
  }
  if (!data) {
    return <SkeletonList count={1} />;
  }
  const vouchers = data.vouchers.filter(voucher => !shopVouchers.some(({ id }) => id === voucher.id));
  if (vouchers.length === 0) {
    return (
      <Text color="textSecondary" align="center">
        {t('rewards.nothingToClaim')}
      </Text>
    );
  }
  return (
    <>
      {vouchers.slice(0, limit).map(voucher => (
        <ClaimableVoucherTicket key={voucher.id} voucher={voucher} onClaimed={onClaimed} />
      ))}
    </>
  );
}
