import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { formatDate, formatOrderNumber, formatVnd, getBusinessDate, VND_PER_STAMP } from '@tiemloc/domain';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, gradients, illustrations, Row, spacing, Text } from '../../../design-system';
import { useShop } from '../../../hooks/useShop';
import type { StampEvent } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectOrder } from '../../../shared/redux/orders/orderSelectors';
import { selectStampEvents } from '../../../shared/redux/rewards/rewardSelectors';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { BrowseSuppliersState } from '../../elements/sourcing/BrowseSuppliersState';
import { Medal } from './Medal';

export function StampHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { stampCount } = useShop();
  const events = useAppSelector(selectStampEvents);

  return (
    <Screen>
      <ScreenHeader title={t('rewards.history')} subtitle={t('shop.stampCount', { count: stampCount })} />
      {events.length === 0 ? (
        <BrowseSuppliersState
          illustration={illustrations.sprout}
          title={t('rewards.noStampsTitle')}
          message={t('rewards.noStampsMessage', { amount: formatVnd(VND_PER_STAMP) })}
        />
      ) : (
        <FlashList
          data={events}
          keyExtractor={event => event.id}
          renderItem={({ item }) => <StampEventCard event={item} />}
          ItemSeparatorComponent={ListSeparator}
          contentContainerStyle={contentStyles.list}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}

function StampEventCard({ event: { orderId, stamps, at } }: { event: StampEvent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const order = useAppSelector(state => selectOrder(state, orderId));
  const details = [order && formatOrderNumber(order.number), formatDate(getBusinessDate(at))];
  return (
    <Card onPress={() => navigation.navigate('PurchaseOrder', { orderId })} style={styles.card}>
      <Medal stops={gradients.gold} icon={Sprout} size={44} />
      <Column fill>
        <Text variant="label">{order?.supplierName}</Text>
        <Row gap="xs" justify="space-between" wrap>
          <Text color="textSecondary">{details.filter(Boolean).join(' · ')}</Text>
          <Text variant="subtitle" color="success">
            {t('rewards.stampsEarned', { count: stamps })}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', flexDirection: 'row', padding: spacing.md } });
