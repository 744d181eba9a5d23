import { convertFromThousandths, convertToThousandths } from '@tiemloc/domain';
import type { ShopItem } from '../../../src/shared/api/generated';
import { createItemRecord } from '../../../src/shared/redux/items/createItemRecord';
import type { ShopData } from '../ShopData';
import type { Handlers } from '../types';

function getShopItem(shop: ShopData, id: string): ShopItem {
  return {
    ...shop.get('items', id),
    shopId: shop.id,
    stock: convertFromThousandths(shop.find('stockLevels', id)?.stockThousandths ?? 0),
  };
}

export const itemHandlers = {
  getItem: ({ id }, { shop }) => getShopItem(shop, id),

  saveItem({ id, itemInput }, { shop }) {
    shop.put('items', {
      ...(shop.find('items', id) ?? createItemRecord(id, itemInput)),
      ...itemInput,
      needsPrice: false,
    });
    return getShopItem(shop, id);
  },

  deleteItem({ id }, { shop }) {
    shop.put('items', { ...shop.get('items', id), deleted: true });
    return getShopItem(shop, id);
  },

  countStock({ id, stockCount }, { shop }) {
    const item = shop.get('items', id);
    if (!shop.appliedIds.has(stockCount.id)) {
      shop.appliedIds.add(stockCount.id);
      shop.addStock(item.id, convertToThousandths(stockCount.differenceQty));
    }
    return getShopItem(shop, id);
  },
} satisfies Handlers;
