import { formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, findItemPicture, ListRow, RowGroup, Sheet, Thumbnail } from '../../../design-system';
import type { Item, SellingUnit } from '../../../shared/api/generated';

interface UnitSheetProps {
  item: Item;
  /** Receives undefined for the base unit. */
  onSelect: (sellingUnit: SellingUnit | undefined) => void;
  onClose: () => void;
}

export function UnitSheet({ item, onSelect, onClose }: UnitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={item.name} onClose={onClose}>
      <RowGroup>
        {[undefined, ...item.sellingUnits].map((sellingUnit, index) => {
          const { unit, sellPriceVnd } = sellingUnit ?? item;
          return (
            <ListRow
              key={index}
              leading={<Thumbnail name={item.name} {...findItemPicture(item.picture)} size={52} />}
              title={`1 ${unit}`}
              subtitle={sellingUnit ? `${formatQuantity(sellingUnit.factor)} ${item.unit}` : t('sell.baseUnit')}
              trailing={<Amount variant="title" color="link" valueVnd={sellPriceVnd} />}
              onPress={() => onSelect(sellingUnit)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
