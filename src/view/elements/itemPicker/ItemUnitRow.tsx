import type { ReactElement } from 'react';
import { Amount, ListRow } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { findSellingUnit } from '../../../shared/redux/items/findSellingUnit';
import { ItemThumbnail } from '../ItemThumbnail';

export function ItemUnitRow({ item, unit, onPress }: { item: Item; unit: string; onPress: () => void }): ReactElement {
  const { sellPriceVnd } = findSellingUnit(item, unit) ?? item;
  return (
    <ListRow
      title={item.name}
      subtitle={unit}
      leading={<ItemThumbnail itemId={item.id} name={item.name} size={40} />}
      trailing={<Amount color="link" valueVnd={sellPriceVnd} />}
      onPress={onPress}
    />
  );
}
