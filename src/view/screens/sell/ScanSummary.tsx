import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../design-system';
import { selectCart, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SaleLineRow } from '../../elements/SaleLineRow';
import { SaleTotalRow } from '../../elements/SaleTotalRow';

/** Below the camera: the line that was scanned last, and the running total. */
export function ScanSummary({ lineKey, onDone }: { lineKey: string | undefined; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const cart = useAppSelector(selectCart);
  const { totalVnd } = useAppSelector(selectCartTotals);
  const line = cart?.lines.find(({ key }) => key === lineKey);
  return (
    <>
      {line && <SaleLineRow line={line} />}
      {cart && <SaleTotalRow lines={cart.lines} totalVnd={totalVnd} />}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
