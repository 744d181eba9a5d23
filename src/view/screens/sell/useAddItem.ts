import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Item, SellingUnit } from '../../../shared/api/generated';
import { createItemLine } from '../../../shared/redux/counter/Cart';
import { lineAdded } from '../../../shared/redux/counter/counterSlice';
import { editCart } from '../../../shared/redux/counter/editCart';
import { useAppDispatch } from '../../../shared/redux/hooks';

/** Returns a stable function that adds one unit of an item to the cart. An item without a price opens its form. */
export function useAddItem(): (item: Item, sellingUnit?: SellingUnit) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return useCallback(
    (item, sellingUnit) => {
      if (item.needsPrice) {
        navigation.navigate('ProductForm', { itemId: item.id });
      } else {
        dispatch(editCart(lineAdded(createItemLine(item, 1, sellingUnit))));
      }
    },
    [dispatch, navigation],
  );
}
