import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Row, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { selectCart } from '../../../shared/redux/counter/counterSelectors';
import { rejectedSaleReopened } from '../../../shared/redux/counter/counterSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import type { OutboxEntry } from '../../../shared/sync/OutboxEntry';
import { discardEntry, resendEntry } from '../../../shared/sync/resolveRejectedEntry';

/** Returns the action that opens the entry's record for correction, if it has an editor. */
function useCorrection({ request, patches: [patch] }: OutboxEntry): (() => void) | undefined {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const hasCart = useAppSelector(state => selectCart(state) !== null);

  if (request.endpoint === 'saveItem') {
    return () => navigation.navigate('ProductForm', { itemId: patch.id });
  }
  const sale = request.endpoint === 'syncSales' && patch.collection === 'sales' ? patch.initial : undefined;
  return (
    sale &&
    (() => {
      if (hasCart) {
        showToast(t('outbox.finishCartFirst'));
        return;
      }
      dispatch(rejectedSaleReopened(sale));
      navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true });
    })
  );
}

export function RejectedEntryActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const openCorrection = useCorrection(entry);
  const [isConfirming, setIsConfirming] = useState(false);
  const resend = useAsyncAction(() => dispatch(resendEntry(entry.id)), showToast);
  const discard = useAsyncAction(() => {
    setIsConfirming(false);
    return dispatch(discardEntry(entry.id));
  }, showToast);

  return (
    <Row gap="sm" stackOnLargeText>
      {openCorrection && (
        <Button label={t('common.edit')} variant="tonal" size="medium" fill onPress={openCorrection} />
      )}
      <Button label={t('outbox.resend')} variant="tonal" size="medium" fill onPress={resend.run} />
      <Button label={t('outbox.discard')} variant="danger" size="medium" fill onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash2}
          title={t('outbox.discardTitle')}
          message={t('outbox.discardMessage')}
          confirmLabel={t('outbox.discard')}
          cancelLabel={t('common.keep')}
          isDestructive
          onConfirm={discard.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
