import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Item } from '../../../shared/api/generated';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { createItemChanges, type DraftLine } from '../../../shared/redux/voice/VoiceDraft';
import { draftLineChanged } from '../../../shared/redux/voice/voiceSlice';
import { ItemPickerSheet } from '../../elements/itemPicker/ItemPickerSheet';

export function RematchLineSheet({ line, onClose }: { line: DraftLine; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function rematchLine(item: Item, unit: string): void {
    dispatch(draftLineChanged(createItemChanges(line, item, unit)));
    onClose();
  }

  return (
    <ItemPickerSheet
      hint={t('voice.aliasHint', { name: line.spokenName })}
      suggestedIds={[line.itemId, ...line.suggestions.map(suggestion => suggestion.itemId)]}
      onSelect={rematchLine}
      onClose={onClose}
    />
  );
}
