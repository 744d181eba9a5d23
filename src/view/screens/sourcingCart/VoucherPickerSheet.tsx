import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, ChipRow, Column, Sheet, Text } from '../../../design-system';
import type { ShopVoucher } from '../../../shared/api/generated';
import {
  findVoucherGroup,
  selectCartGroups,
  selectChosenVoucher,
} from '../../../shared/redux/checkout/checkoutSelectors';
import { voucherChosen } from '../../../shared/redux/checkout/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectOwnedVouchers } from '../../../shared/redux/rewards/rewardSelectors';
import { SectionHeader } from '../../elements/SectionHeader';
import { ClaimableVouchers } from '../../elements/vouchers/ClaimableVouchers';
import { VoucherCodeSheet } from '../../elements/vouchers/VoucherCodeSheet';
import { VoucherOption } from './VoucherOption';

export function VoucherPickerSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const groups = useAppSelector(selectCartGroups);
  const vouchers = useAppSelector(selectOwnedVouchers);
  const chosen = useAppSelector(selectChosenVoucher);
  const [supplierId, setSupplierId] = useState(chosen?.group.supplierId ?? null);
  const [isTypingCode, setIsTypingCode] = useState(false);
  const selectedGroup = findVoucherGroup(groups, supplierId);

  function chooseVoucher(voucher: ShopVoucher | null): void {
    dispatch(voucherChosen(voucher && { voucherId: voucher.id, supplierId: selectedGroup?.supplierId ?? null }));
    onClose();
  }

  if (isTypingCode) {
    return <VoucherCodeSheet onClaimed={chooseVoucher} onClose={() => setIsTypingCode(false)} />;
  }
  const footer = (
    <>
      <Button
        label={t('rewards.enterCode')}
        icon={TicketPercent}
        variant="outlined"
        onPress={() => setIsTypingCode(true)}
      />
      {chosen && (
        <Button label={t('orders.cart.noVoucher')} variant="link" size="medium" onPress={() => chooseVoucher(null)} />
      )}
    </>
  );
  return (
    <Sheet title={t('rewards.vouchers')} onClose={onClose} footer={footer}>
      {groups.length > 1 && (
        <Column gap="xs">
          <Text color="textSecondary">{t('orders.cart.voucherSupplierQuestion')}</Text>
          <ChipRow>
            {groups.map(group => (
              <Chip
                key={group.supplierId}
                label={group.lines[0].product.supplierName}
                isSelected={group === selectedGroup}
                onPress={() => setSupplierId(group.supplierId)}
              />
            ))}
          </ChipRow>
        </Column>
      )}
      {vouchers.map(voucher => (
        <VoucherOption
          key={voucher.id}
          voucher={voucher}
          subtotalVnd={selectedGroup?.subtotalVnd ?? 0}
          onChoose={chooseVoucher}
        />
      ))}
      <SectionHeader title={t('rewards.claimableTitle')} />
      <ClaimableVouchers onClaimed={chooseVoucher} />
    </Sheet>
  );
}
