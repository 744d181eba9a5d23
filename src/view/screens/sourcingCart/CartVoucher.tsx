import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconBadge, ListRow, RowGroup, Text } from '../../../design-system';
import { translateApiError } from '../../../shared/i18n/translateError';
import { selectChosenVoucher, type ChosenVoucher } from '../../../shared/redux/checkout/checkoutSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOwnedVouchers } from '../../../shared/redux/rewards/rewardSelectors';
import { VoucherTicket } from '../../elements/vouchers/VoucherTicket';
import { VoucherPickerSheet } from './VoucherPickerSheet';

export function CartVoucher(): ReactElement {
  const { t } = useTranslation();
  const chosen = useAppSelector(selectChosenVoucher);
  const ownedCount = useAppSelector(selectOwnedVouchers).length;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      {chosen ? (
        <ChosenTicket chosen={chosen} onChange={() => setIsPicking(true)} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconBadge icon={TicketPercent} tone="warning" />}
            title={t('orders.cart.chooseVoucher')}
            subtitle={
              ownedCount > 0 ? t('rewards.ownedCount', { count: ownedCount }) : t('orders.cart.claimOrEnterCode')
            }
            onPress={() => setIsPicking(true)}
          />
        </RowGroup>
      )}
      {isPicking && <VoucherPickerSheet onClose={() => setIsPicking(false)} />}
    </>
  );
}

function ChosenTicket({ chosen, onChange }: { chosen: ChosenVoucher; onChange: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { voucher, group, violation } = chosen;
  const action = (
    <Button
      label={t('orders.change')}
      aria-label={t('orders.cart.changeVoucher')}
      variant="link"
      size="medium"
      onPress={onChange}
    />
  );
  return (
    <VoucherTicket voucher={voucher} isInactive={violation !== null} action={action}>
      <Text weight="bold">{voucher.title}</Text>
      <Text variant="small" color="textSecondary">
        {t('orders.cart.voucherFor', { supplier: group.lines[0].product.supplierName })}
      </Text>
      {violation && (
        <Text variant="small" weight="semibold" color="danger">
          {translateApiError(i18n, violation)}
        </Text>
      )}
    </VoucherTicket>
  );
}
