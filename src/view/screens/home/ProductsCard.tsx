import { useIsFocused, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Icon, Row, Text } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItemCount } from '../../../shared/redux/items/itemSelectors';
import { refreshStaleReorderCandidates } from '../../../shared/redux/reorder/reorderOperations';
import { selectLowStockItems } from '../../../shared/redux/reorder/reorderSelectors';
import { HalfCard } from './HalfCard';
import { OverlappingThumbnails } from './OverlappingThumbnails';

const THUMBNAIL_COUNT = 3;

/** Shows the items that are running low, or the number of items while none is. */
export function ProductsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useAppSelector(selectItemCount);
  const lowItems = useAppSelector(state => selectLowStockItems(state).map(({ item }) => item), shallowEqual);
  // A failure leaves the cached candidates in use.
  useLoader(refreshStaleReorderCandidates, `${useAppSelector(selectToday)}/${useIsFocused()}`);
  const isRunningLow = lowItems.length > 0;

  return (
    <HalfCard
      icon={PackageOpen}
      tone="warning"
      title={isRunningLow ? t('reorder.homeTitle') : t('home.stock')}
      subtitle={t('products.count', { count: isRunningLow ? lowItems.length : itemCount })}
      onPress={() => navigation.navigate(isRunningLow ? 'Reorder' : 'Products')}
    >
      <Row gap="xs" justify="flex-end">
        {isRunningLow && <OverlappingThumbnails items={lowItems.slice(0, THUMBNAIL_COUNT)} />}
        <Text weight="bold" color="link">
          {isRunningLow ? t('reorder.homeAction') : t('common.viewAll')}
        </Text>
        <Icon icon={ChevronRight} size={18} color="link" />
      </Row>
    </HalfCard>
  );
}
