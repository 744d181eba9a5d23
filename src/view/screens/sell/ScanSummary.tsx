import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Row, Text } from '../../../design-system';
import { countPieces, selectCart, selectCartTotals } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SaleLineRow } from '../../elements/SaleLineRow';

/** Below the camera: the line that was scanned last, and the running total. */
export function ScanSummary({ lineKey, onDone }: { lineKey: string | undefined; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const cart = useAppSelector(selectCart);
  const { totalVnd } = useAppSelector(selectCartTotals);
  const line = cart?.lines.find(({ key }) => key === lineKey);
  return (
    <>
      {line && <SaleLineRow line={line} />}
      {cart && (
        <Row aria-live="polite">
          <Text variant="label" color="textSecondary" fill>
            {t('sell.totalOf', { count: countPieces(cart.lines) })}
          </Text>
          <Amount variant="amount" valueVnd={totalVnd} />
        </Row>
      )}
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}
