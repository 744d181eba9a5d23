import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../design-system';
import { CategoryChips } from '../../elements/CategoryChips';
import { SavedCartsChip } from './SavedCartsChip';

interface SellChipsProps {
  hasItems: boolean;
  category: string | null;
  onCategoryChange: (category: string | null) => void;
  onAddFreeText: () => void;
}

export const SellChips = memo(function SellChips(props: SellChipsProps): ReactElement {
  const { hasItems, category, onCategoryChange, onAddFreeText } = props;
  const { t } = useTranslation();
  return (
    <ChipRow>
      <SavedCartsChip />
      {hasItems && (
        <>
          <Chip label={t('sell.freeText')} icon={Plus} onPress={onAddFreeText} />
          <CategoryChips allLabel={t('sell.frequent')} category={category} onChange={onCategoryChange} />
        </>
      )}
    </ChipRow>
  );
});
