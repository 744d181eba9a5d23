import { calculateSaleTotals, formatDateTime } from '@tiemloc/domain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Card, IconButton, Sheet, spacing, Text, Touchable } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import type { SavedCart } from '../../../shared/redux/counter/Cart';
import { countPieces } from '../../../shared/redux/counter/counterSelectors';
import { savedCartRemoved, savedCartResumed } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { ClearCartDialog } from './ClearCartDialog';

interface SavedCartsSheetProps {
  savedCarts: readonly SavedCart[];
  onClose: () => void;
}

export function SavedCartsSheet({ savedCarts, onClose }: SavedCartsSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const [saleIdToRemove, setSaleIdToRemove] = useState<string>();

  function resumeCart(saleId: string): void {
    dispatch(editCart(savedCartResumed({ saleId, savedAt: clock.now().toISOString() })));
    onClose();
  }

  function removeCart(saleId: string): void {
    dispatch(editCart(savedCartRemoved(saleId)));
    setSaleIdToRemove(undefined);
    if (savedCarts.length === 1) {
      onClose();
    }
  }

  if (saleIdToRemove) {
    return (
      <ClearCartDialog
        title={t('sell.removeSavedCartTitle')}
        onConfirm={() => removeCart(saleIdToRemove)}
        onCancel={() => setSaleIdToRemove(undefined)}
      />
    );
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
          <IconButton icon={Trash2} label={t('sell.clear')} onPress={() => setSaleIdToRemove(cart.saleId)} />
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.md },
  summary: { flex: 1, gap: spacing.xs },
});
