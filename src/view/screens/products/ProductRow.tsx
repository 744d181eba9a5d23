import { useNavigation } from '@react-navigation/native';
import { formatQuantity } from '@tiemloc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Card,
  Column,
  findItemPicture,
  Row,
  spacing,
  StatusPill,
  Text,
  Thumbnail,
} from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectStock } from '../../../shared/redux/items/itemSelectors';
import { SyncBadge } from '../../elements/SyncBadge';

export const ProductRow = memo(function ProductRow({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stock = useAppSelector(state => selectStock(state, item.id));
  return (
    <Card onPress={() => navigation.navigate('ProductForm', { itemId: item.id })} style={styles.card}>
      <Thumbnail name={item.name} {...findItemPicture(item.picture)} size={56} />
      <Column fill gap="xs">
        <Text variant="label" numberOfLines={3}>
          {item.name}
        </Text>
        <Row gap="sm" justify="space-between" wrap>
          {item.needsPrice ? (
            <StatusPill tone="warning" label={t('products.needsPrice')} />
          ) : (
            <Amount color="link" valueVnd={item.sellPriceVnd} />
          )}
          <Text weight={stock < 0 ? 'bold' : 'medium'} color={stock < 0 ? 'danger' : 'textSecondary'}>
            {t(stock < 0 ? 'products.negativeStock' : 'products.inStock', {
              qty: formatQuantity(Math.abs(stock)),
              unit: item.unit,
            })}
          </Text>
          <SyncBadge collection="items" id={item.id} />
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { alignItems: 'center', flexDirection: 'row', padding: spacing.md } });
