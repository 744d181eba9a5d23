import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';

const MIN_LABELED_WINDOW_WIDTH = 350;

interface HeaderButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A labeled header action. It shows only its icon where the label would crowd the title. */
export function HeaderButton(props: HeaderButtonProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_LABELED_WINDOW_WIDTH ? (
    <IconButton {...props} />
  ) : (
    <Button {...props} variant="neutral" size="medium" />
  );
}
