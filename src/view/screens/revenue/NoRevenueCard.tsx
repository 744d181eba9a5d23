import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, illustrations, StateMessage } from '../../../design-system';

export function NoRevenueCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <StateMessage
        illustration={illustrations.sprout}
        title={t('revenue.emptyTitle')}
        message={t('revenue.emptyMessage')}
      >
        <Button label={t('sell.title')} onPress={() => navigation.navigate('Tabs', { screen: 'Sell' })} />
      </StateMessage>
    </Card>
  );
}
