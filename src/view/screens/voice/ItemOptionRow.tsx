import type { ReactElement } from 'react';
import { Amount, ListRow } from '../../../design-system';
import type { Item } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createItemFields, type DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { draftLineChanged } from '../../../shared/redux/voice/voiceSlice';
import { ItemThumbnail } from '../../elements/ItemThumbnail';

interface ItemOptionRowProps {
  line: DraftLine;
  item: Item;
  unit: string;
  onSelected?: () => void;
}

/** Pressing it makes `line` this item in this unit. */
export function ItemOptionRow({ line, item, unit, onSelected }: ItemOptionRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const fields = createItemFields(item, unit, line.qty);

  function selectOption(): void {
    dispatch(draftLineChanged({ ...fields, id: line.id, isCorrected: line.isCorrected || item.id !== line.itemId }));
    onSelected?.();
  }

  return (
    <ListRow
      title={item.name}
      subtitle={unit}
      leading={<ItemThumbnail itemId={item.id} name={item.name} size={40} />}
      trailing={<Amount color="link" valueVnd={fields.unitPriceVnd} />}
      onPress={selectOption}
    />
  );
}
