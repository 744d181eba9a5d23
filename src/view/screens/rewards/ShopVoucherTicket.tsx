import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StatusPill, useToast } from '../../../design-system';
import type { ShopVoucher } from '../../../shared/api/generated';
import { voucherChosen } from '../../../shared/redux/checkout/checkoutSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSourcingLines } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { useOpenSourceTab } from '../../elements/sourcing/useOpenSourceTab';
import { VoucherConditions } from '../../elements/vouchers/VoucherConditions';
import { VoucherTicket } from '../../elements/vouchers/VoucherTicket';

export function ShopVoucherTicket({ voucher }: { voucher: ShopVoucher }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const openSourceTab = useOpenSourceTab();
  const isCartEmpty = useAppSelector(state => selectSourcingLines(state).length === 0);

  function chooseVoucher(): void {
    dispatch(voucherChosen({ voucherId: voucher.id, supplierId: null }));
    if (isCartEmpty) {
      showToast(t('rewards.chosenForCart'));
      openSourceTab();
    } else {
      navigation.navigate('SourcingCart');
    }
  }

  const action =
    voucher.status === 'owned' ? (
      <Button
        label={t('rewards.use')}
        aria-label={t('rewards.useVoucher', { title: voucher.title })}
        variant="tonal"
        size="medium"
        onPress={chooseVoucher}
      />
    ) : (
      <StatusPill tone="neutral" label={t(`rewards.statuses.${voucher.status}`)} />
    );
  return (
    <VoucherTicket voucher={voucher} isInactive={voucher.status !== 'owned'} action={action}>
      <VoucherConditions voucher={voucher} />
    </VoucherTicket>
  );
}
