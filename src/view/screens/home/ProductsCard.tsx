import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Row, Text } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectItems } from '../../../shared/redux/items/itemSelectors';
import { HalfCard } from './HalfCard';

export function ProductsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = useAppSelector(state => selectItems(state).length);
  return (
    <HalfCard
      icon={PackageOpen}
      tone="warning"
      title={t('home.stock')}
      subtitle={t('products.count', { count: itemCount })}
      onPress={() => navigation.navigate('Products')}
    >
      <Row gap="xs" justify="flex-end">
        <Text weight="bold" color="link">
          {t('common.viewAll')}
        </Text>
        <Icon icon={ChevronRight} size={18} color="link" />
      </Row>
    </HalfCard>
  );
}
