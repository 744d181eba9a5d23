import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, illustrations, StateMessage } from '../../design-system';
import { useIsAwaitingFirstSync } from '../../hooks/useIsAwaitingFirstSync';
import { ItemsSkeleton } from './ItemsSkeleton';

/** For a shop with no items: a skeleton while a new device may still be downloading them, then the empty state. */
export function NoItemsState({ shape, children }: PropsWithChildren<{ shape: 'row' | 'tile' }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDownloading = useIsAwaitingFirstSync();
  if (isDownloading) {
    return <ItemsSkeleton shape={shape} />;
  }
  return (
    <StateMessage
      illustration={illustrations.basket}
      title={t('products.emptyTitle')}
      message={t('products.emptyMessage')}
    >
      <Button label={t('products.addFirst')} icon={Plus} onPress={() => navigation.navigate('ProductForm', {})} />
      {children}
    </StateMessage>
  );
}
