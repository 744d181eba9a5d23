import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOwnedVouchers, selectShopVouchers } from '../../../shared/redux/rewards/rewardSelectors';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SectionHeader } from '../../elements/SectionHeader';
import { ClaimableVouchers } from '../../elements/vouchers/ClaimableVouchers';
import { ShopVoucherTicket } from './ShopVoucherTicket';
import { VoucherCodeButton } from './VoucherCodeButton';

const MAX_PAST_VOUCHERS = 20;

export function VouchersScreen(): ReactElement {
  const { t } = useTranslation();
  const ownedVouchers = useAppSelector(selectOwnedVouchers);
  const pastVouchers = useAppSelector(selectShopVouchers)
    .filter(voucher => voucher.status !== 'owned')
    .slice(-MAX_PAST_VOUCHERS)
    .reverse();

  return (
    <Screen>
      <ScreenHeader title={t('rewards.vouchers')} subtitle={t('rewards.ownedCount', { count: ownedVouchers.length })} />
      <ScreenContent>
        <VoucherCodeButton />
        <SectionHeader title={t('rewards.ownedTitle')} />
        {ownedVouchers.map(voucher => (
          <ShopVoucherTicket key={voucher.id} voucher={voucher} />
        ))}
        {ownedVouchers.length === 0 && (
          <Text color="textSecondary" align="center">
            {t('rewards.noneOwned')}
          </Text>
        )}
        <SectionHeader title={t('rewards.claimableTitle')} />
        <ClaimableVouchers />
        {pastVouchers.length > 0 && <SectionHeader title={t('rewards.pastTitle')} />}
        {pastVouchers.map(voucher => (
          <ShopVoucherTicket key={voucher.id} voucher={voucher} />
        ))}
      </ScreenContent>
    </Screen>
  );
}
