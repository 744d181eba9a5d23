import { calculateSaleTotals, formatDateTime } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Card, Sheet, spacing, Text, Touchable } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import type { SavedCart } from '../../../shared/redux/counter/Cart';
import { countPieces } from '../../../shared/redux/counter/counterSelectors';
import { savedCartRemoved, savedCartResumed } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { DeleteButton } from '../../elements/DeleteButton';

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

  function removeCart(saleId: string): Promise<void> {
    dispatch(editCart(savedCartRemoved(saleId)));
    if (savedCarts.length === 1) {
      onClose();
    }
    return Promise.resolve();
  }

  return (
    <Sheet title={t('sell.savedCarts')} onClose={onClose}>
      <Text color="textSecondary">{t('sell.savedCartsHint')}</Text>
      {savedCarts.map(({ cart, savedAt }) => (
        <Card key={cart.saleId} style={styles.card}>
          <Touchable onPress={() => resumeCart(cart.saleId)} style={styles.summary}>
            <Text variant="label" numberOfLines={2}>
              {cart.lines.map(line => line.name).join(', ')}
            </Text>
            <Text color="textSecondary">{`${t('sell.pieceCount', { count: countPieces(cart.lines) })} · ${formatDateTime(savedAt)}`}</Text>
            <Amount variant="title" color="link" valueVnd={calculateSaleTotals(cart).totalVnd} />
          </Touchable>
          <DeleteButton
            label={t('sell.clear')}
            title={t('sell.removeSavedCartTitle')}
            message={t('sell.clearMessage')}
            onDelete={() => removeCart(cart.saleId)}
          />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.md },
  summary: { flex: 1, gap: spacing.xs },
});
