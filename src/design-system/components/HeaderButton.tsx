import type { ReactElement } from 'react';
import { useIsNarrow } from '../theme/useIsNarrow';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';

interface HeaderButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A labeled header action. It shows only its icon where the label would crowd the title. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  return useIsNarrow() ? <IconButton {...props} /> : <Button {...props} variant="neutral" size="medium" />;
}
