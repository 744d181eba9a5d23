import type { ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Chip } from '../../design-system';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectItemCategories } from '../../shared/redux/items/itemSelectors';

interface CategoryChipsProps {
  /** The label of the chip that selects no category. */
  allLabel: string;
  category: string | null;
  onChange: (category: string | null) => void;
}

export function CategoryChips({ allLabel, category, onChange }: CategoryChipsProps): ReactElement {
  const categories = useAppSelector(selectItemCategories, shallowEqual);
  return (
    <>
      <Chip label={allLabel} isSelected={category === null} onPress={() => onChange(null)} />
      {categories.map(name => (
        <Chip key={name} label={name} isSelected={category === name} onPress={() => onChange(name)} />
      ))}
    </>
  );
}
