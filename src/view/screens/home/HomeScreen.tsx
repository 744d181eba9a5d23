import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Logo, Row } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { SyncNotice } from '../../elements/SyncNotice';
import { LunarDayCard } from '../calendar/LunarDayCard';
import { OpenOrdersCard } from '../orders/OpenOrdersCard';
import { SupportButton } from '../support/SupportButton';
import { FirstStepsCard } from './FirstStepsCard';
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
        <RevenueCard />
        <LunarDayCard />
        <FirstStepsCard />
        <OpenOrdersCard />
        <Row align="stretch">
          <TierCard />
          <ProductsCard />
        </Row>
      </ScreenContent>
    </Screen>
  );
}
