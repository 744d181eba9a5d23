import type { Shop } from '../shared/api/generated';
import { useAppSelector } from '../shared/redux/hooks';
import { getOpenShop } from '../shared/redux/shop/shopSelectors';

/** For the screens that exist only while a shop is open. */
export function useShop(): Shop {
  return useAppSelector(getOpenShop);
}
