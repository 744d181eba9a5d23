import { calculateSaleTotals, formatDateTime } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Row, Sheet, Text } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import type { SavedCart } from '../../../shared/redux/counter/Cart';
import { countPieces } from '../../../shared/redux/counter/counterSelectors';
import { savedCartResumed } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';

interface SavedCartsSheetProps {
  savedCarts: readonly SavedCart[];
  onClose: () => void;
}

export function SavedCartsSheet({ savedCarts, onClose }: SavedCartsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();

  function resumeCart(saleId: string): void {
    dispatch(editCart(savedCartResumed({ saleId, savedAt: clock.now().toISOString() })));
    onClose();
  }

  return (
    <Sheet title={t('sell.savedCarts')} onClose={onClose}>
      <Text color="textSecondary">{t('sell.savedCartsHint')}</Text>
      {savedCarts.map(({ cart, savedAt }) => (
        <Card key={cart.saleId} onPress={() => resumeCart(cart.saleId)}>
          <Text variant="label" numberOfLines={2}>
            {cart.lines.map(line => line.name).join(', ')}
          </Text>
          <Row justify="space-between" wrap>
            <Text color="textSecondary">
              {`${t('sell.pieceCount', { count: countPieces(cart.lines) })} · ${formatDateTime(savedAt)}`}
            </Text>
            <Amount variant="title" color="link" valueVnd={calculateSaleTotals(cart).totalVnd} />
          </Row>
        </Card>
      ))}
    </Sheet>
  );
}
