import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../design-system';
import type { CategoryFilterProps } from './CategoryRail';

/** Replaces the rail where it would leave too little width for two tiles. */
export const CategoryChipRow = memo(function CategoryChipRow({
  categories,
  category,
  onChange,
}: CategoryFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={category === null} onPress={() => onChange(null)} />
      {categories.map(({ name }) => (
        <Chip key={name} label={name} isSelected={category === name} onPress={() => onChange(name)} />
      ))}
    </ChipRow>
  );
});
