import { formatQuantity } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, findItemPicture, Row, Sheet, Text, Thumbnail } from '../../../design-system';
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
      {[undefined, ...item.sellingUnits].map((sellingUnit, index) => {
        const { unit, sellPriceVnd } = sellingUnit ?? item;
        return (
          <Card key={index} onPress={() => onSelect(sellingUnit)}>
            <Row>
              <Thumbnail name={item.name} {...findItemPicture(item.picture)} size={44} />
              <Column fill>
                <Text variant="title">{`1 ${unit}`}</Text>
                <Text color="textSecondary">
                  {sellingUnit ? `${formatQuantity(sellingUnit.factor)} ${item.unit}` : t('sell.baseUnit')}
                </Text>
              </Column>
              <Amount variant="title" color="link" valueVnd={sellPriceVnd} />
            </Row>
          </Card>
        );
      })}
    </Sheet>
  );
}
