import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOwnedVouchers } from '../../../shared/redux/rewards/rewardSelectors';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { SectionHeader } from '../../elements/SectionHeader';
import { ClaimableVouchers } from '../../elements/vouchers/ClaimableVouchers';
import { ShopVoucherTicket } from './ShopVoucherTicket';
import { StampCard } from './StampCard';
import { TierList } from './TierList';
import { TierSummary } from './TierSummary';
import { VoucherCodeButton } from './VoucherCodeButton';

const PREVIEW_VOUCHER_COUNT = 3;

export function RewardsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownedVouchers = useAppSelector(selectOwnedVouchers);

  return (
    <Screen>
      <Header
        title={t('rewards.tab')}
        subtitle={t('rewards.subtitle')}
        actions={
          <IconButton icon={History} label={t('rewards.history')} onPress={() => navigation.navigate('StampHistory')} />
        }
      />
      <ScreenContent>
        <TierSummary />
        <StampCard />
        <SectionHeader title={t('rewards.vouchers')} onViewAll={() => navigation.navigate('Vouchers')} />
        {ownedVouchers.slice(0, PREVIEW_VOUCHER_COUNT).map(voucher => (
          <ShopVoucherTicket key={voucher.id} voucher={voucher} />
        ))}
        <ClaimableVouchers limit={PREVIEW_VOUCHER_COUNT} />
        <VoucherCodeButton />
        <TierList />
      </ScreenContent>
    </Screen>
  );
}
