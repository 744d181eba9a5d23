import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Sheet } from '../../../design-system';
import { SaleFacts } from '../../elements/SaleFacts';
import { SaleReceiptButtons } from '../../elements/SaleReceiptButtons';
import { SuccessSummary } from '../../elements/SuccessSummary';
import { ChangeDueCard } from './ChangeDueCard';
import type { CompletedSale } from './useCompleteSale';

export function SaleSuccessSheet({
  sale,
  shortItemCount,
  changeVnd,
  onClose,
}: CompletedSale & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const footer = <Button label={t('sell.nextSale')} onPress={onClose} />;
  return (
    <Sheet title={t('sell.successTitle')} onClose={onClose} footer={footer}>
      <SuccessSummary amountVnd={sale.totalVnd} message={t('sell.successMessage')} />
      {changeVnd > 0 && <ChangeDueCard changeVnd={changeVnd} />}
      <SaleReceiptButtons saleId={sale.id} onOpen={onClose} />
      <Card>
        <SaleFacts sale={sale} />
      </Card>
      {shortItemCount > 0 && (
        <Notice tone="warning" icon={TriangleAlert} message={t('sell.negativeStock', { count: shortItemCount })} />
      )}
    </Sheet>
  );
}
