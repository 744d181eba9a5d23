import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, SkeletonList } from '../../../design-system';
import { useLoader } from '../../../hooks/useLoader';
import type { RootScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../shared/redux/hooks';
import { getSaleNumber } from '../../../shared/redux/sales/getSaleNumber';
import { loadSale } from '../../../shared/redux/sales/loadSales';
import { selectSale } from '../../../shared/redux/sales/saleSelectors';
import { ErrorState } from '../../elements/ErrorState';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ReceiptContent } from './ReceiptContent';

export function ReceiptScreen({ navigation, route }: RootScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { saleId, printsOnOpen = false } = route.params;
  const { isLoading, error, retry } = useLoader(loadSale, saleId);
  const sale = useAppSelector(state => selectSale(state, saleId));

  return (
    <Screen>
      <ScreenHeader
        title={t('receipt.title')}
        subtitle={sale && t('sales.numbered', { number: getSaleNumber(sale) })}
        actions={
          <IconButton icon={Settings} label={t('printer.title')} onPress={() => navigation.navigate('Printer')} />
        }
      />
      {sale && <ReceiptContent sale={sale} printsOnOpen={printsOnOpen} />}
      {!sale && isLoading && (
        <ScreenContent>
          <SkeletonList count={3} />
        </ScreenContent>
      )}
      {!sale && !isLoading && <ErrorState error={error} onRetry={retry} />}
    </Screen>
  );
}
