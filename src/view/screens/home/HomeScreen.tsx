import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Logo, Row } from '../../../design-system';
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
        <RevenueCard />
        <FirstStepsCard />
        <LunarDayCard />
        <OpenOrdersCard />
        <Row align="stretch" stackOnLargeText>
          <TierCard />
          <ProductsCard />
        </Row>
      </ScreenContent>
    </Screen>
  );
}
