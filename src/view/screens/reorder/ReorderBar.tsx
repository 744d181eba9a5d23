import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { fillSourcingCart } from '../../../shared/redux/reorder/reorderOperations';
import { selectReorderLines } from '../../../shared/redux/reorder/reorderSelectors';
import { selectSourcingLines } from '../../../shared/redux/sourcingCart/sourcingCartSelectors';
import { SourcingTotalBar } from '../../elements/sourcing/SourcingTotalBar';

/** Adds the suggested lines to the sourcing cart and opens it. With none left to add, it shows the cart. */
export function ReorderBar(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reorderLines = useAppSelector(selectReorderLines);
  const cartLines = useAppSelector(selectSourcingLines);
  const hasReorderLines = reorderLines.length > 0;

  function fillAndOpenCart(): void {
    dispatch(fillSourcingCart());
    navigation.navigate('SourcingCart');
  }

  return (
    <SourcingTotalBar
      lines={hasReorderLines ? reorderLines : cartLines}
      actionLabel={hasReorderLines ? t('reorder.fillCart') : t('source.viewCart')}
      onPress={fillAndOpenCart}
    />
  );
}
