import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../design-system';
import { selectSavedCarts } from '../../../shared/redux/counter/counterSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { SavedCartsSheet } from './SavedCartsSheet';

export function SavedCartsChip(): ReactElement {
  const { t } = useTranslation();
  const savedCarts = useAppSelector(selectSavedCarts);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {savedCarts.length > 0 && (
        <Chip label={t('sell.savedCarts')} icon={Clock} count={savedCarts.length} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <SavedCartsSheet savedCarts={savedCarts} onClose={() => setIsOpen(false)} />}
    </>
  );
}
