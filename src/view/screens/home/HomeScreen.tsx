import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Logo, Notice, Row, SkeletonList } from '../../../design-system';
import { useIsAwaitingFirstSync } from '../../../hooks/useIsAwaitingFirstSync';
import { useShop } from '../../../hooks/useShop';
import { UnsentInvoiceNotice } from '../../elements/invoices/UnsentInvoiceNotice';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { SupportButton } from '../../elements/SupportButton';
import { SyncNotice } from '../../elements/SyncNotice';
import { OpenOrdersCard } from '../orders/OpenOrdersCard';
import { FirstStepsCard } from './FirstStepsCard';
import { LunarDayCard } from './LunarDayCard';
import { ProductsCard } from './ProductsCard';
import { RevenueCard } from './RevenueCard';
import { TierCard } from './TierCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const shop = useShop();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  return (
    <Screen>
      <Header
        leading={<Logo size={48} />}
        title={t('home.greeting', { name: shop.ownerName })}
        subtitle={shop.name}
        actions={<SupportButton />}
      />
      <ScreenContent>
        <SyncNotice />
        <UnsentInvoiceNotice />
        {isAwaitingFirstSync ? <FirstSyncProgress /> : <ShopOverview />}
      </ScreenContent>
    </Screen>
  );
}

function ShopOverview(): ReactElement {
  return (
    <>
      <RevenueCard />
      <FirstStepsCard />
      <LunarDayCard />
      <OpenOrdersCard />
      <Row align="stretch" stackOnLargeText>
        <TierCard />
        <ProductsCard />
      </Row>
    </>
  );
}

/** The totals of a partial download would look like lost sales. */
function FirstSyncProgress(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="info" icon={CloudDownload} message={t('home.downloading')} />
      <LunarDayCard />
      <SkeletonList count={4} />
    </>
  );
}
