import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, sizes, spacing, Text, Touchable } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { StockSummary } from '../../elements/stock/StockSummary';

export function StockCard({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const historyLink = (
    <Touchable onPress={() => navigation.navigate('StockHistory', { itemId: item.id })} style={styles.link}>
      <Text weight="bold" color="onPrimary">
        {t('stock.history.open')}
      </Text>
      <Icon icon={ChevronRight} size={18} color="onPrimary" />
    </Touchable>
  );
  return <StockSummary item={item} link={historyLink} />;
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    minHeight: sizes.touchTarget,
  },
});
