import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, sizes, spacing, Text, Touchable, useIsLargeText } from '../../../design-system';

interface SummaryLinkProps {
  label: string;
  'aria-label'?: string;
  onPress: () => void;
}

export function SummaryLink({ label, ...props }: SummaryLinkProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable {...props} style={[styles.link, !isLargeText && styles.inline]}>
      <Text weight="semibold" color="onPrimaryMuted">
        {label}
      </Text>
      <Icon icon={ChevronRight} size={18} color="onPrimaryMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touchTarget },
  // The touch target overlaps the adjacent lines instead of making its own line taller.
  inline: { marginVertical: -14, paddingLeft: spacing.md },
});
