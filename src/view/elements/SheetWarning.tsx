import type { ReactElement } from 'react';
import { Column, IconBadge, Text, type IconComponent } from '../../design-system';

interface SheetWarningProps {
  icon: IconComponent;
  title: string;
  message?: string;
}

/** Replaces a sheet's content when its task cannot continue. */
export function SheetWarning({ icon, title, message }: SheetWarningProps): ReactElement {
  return (
    <Column align="center" gap="sm">
      <IconBadge icon={icon} tone="warning" size={72} isRound />
      <Text variant="title" weight="bold" align="center" role="alert">
        {title}
      </Text>
      {message ? (
        <Text variant="label" weight="medium" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}
