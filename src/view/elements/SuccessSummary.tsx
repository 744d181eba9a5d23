import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Amount, Column, IconBadge, Text } from '../../design-system';

export function SuccessSummary({ message, amountVnd }: { message: string; amountVnd: number }): ReactElement {
  return (
    <Column align="center" gap="xs">
      <IconBadge icon={Check} tone="success" size={72} isRound />
      <Amount variant="display" color="link" valueVnd={amountVnd} />
      <Text variant="label" weight="medium" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}
