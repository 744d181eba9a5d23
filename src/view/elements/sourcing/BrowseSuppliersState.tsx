import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, SkeletonList, StateMessage } from '../../../design-system';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { ScreenContent } from '../ScreenContent';
import { SyncNotice } from '../SyncNotice';
import { useOpenSourceTab } from './useOpenSourceTab';

/** An empty state that leads to the catalog. A new device shows skeletons until it has downloaded the shop. */
export function BrowseSuppliersState(props: ComponentProps<typeof StateMessage>): ReactElement {
  const { t } = useTranslation();
  const openSourceTab = useOpenSourceTab();
  const hasCompletedFirstSync = useAppSelector(selectHasCompletedFirstSync);
  return hasCompletedFirstSync ? (
    <StateMessage {...props}>
      <Button label={t('orders.browseSuppliers')} onPress={openSourceTab} />
    </StateMessage>
  ) : (
    <ScreenContent>
      <SyncNotice />
      <SkeletonList />
    </ScreenContent>
  );
}
