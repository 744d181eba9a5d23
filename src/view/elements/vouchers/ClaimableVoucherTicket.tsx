import { findClaimViolation } from '@tiemloc/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StatusPill, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { ShopVoucher, Voucher } from '../../../shared/api/generated';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { claimVoucher } from '../../../shared/redux/rewards/claimVoucher';
import { selectVoucherContext } from '../../../shared/redux/rewards/rewardSelectors';
import { VoucherConditions } from './VoucherConditions';
import { VoucherTicket } from './VoucherTicket';

interface ClaimableVoucherTicketProps {
  voucher: Voucher;
  onClaimed?: (voucher: ShopVoucher) => void;
}

export function ClaimableVoucherTicket({ voucher, onClaimed }: ClaimableVoucherTicketProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const context = useAppSelector(selectVoucherContext);
  const isLocked = findClaimViolation(voucher, context)?.code === 'voucher_tier_too_low';
  const claim = useAsyncAction(async () => {
    const shopVoucher = await dispatch(claimVoucher(voucher.code));
    showToast(t('rewards.claimed', { title: voucher.title }));
    onClaimed?.(shopVoucher);
  }, showToast);

  const action = isLocked ? (
    <StatusPill tone="warning" icon={Lock} label={t(`shop.tiers.${voucher.minTier}`)} />
  ) : (
    <Button
      label={t('rewards.claim')}
      aria-label={t('rewards.claimVoucher', { title: voucher.title })}
      size="medium"
      isLoading={claim.isRunning}
      onPress={claim.run}
    />
  );
  return (
    <VoucherTicket voucher={voucher} isInactive={isLocked} action={action}>
      <VoucherConditions voucher={voucher} />
    </VoucherTicket>
  );
}
