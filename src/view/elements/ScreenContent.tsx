import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Entrance, FieldScrollView, spacing } from '../../design-system';

export const contentStyles = StyleSheet.create({
  /** For the `contentContainerStyle` of a list. */
  list: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  sections: { flexGrow: 1, gap: spacing.md },
  grow: { flexGrow: 1 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  separator: { height: spacing.sm },
});

/** The scrolling body of a screen, with the standard padding and gaps. */
export function ScreenContent({ children }: PropsWithChildren): ReactElement {
  return (
    <FieldScrollView contentContainerStyle={[contentStyles.list, contentStyles.grow]}>
      <Entrance style={contentStyles.sections}>{children}</Entrance>
    </FieldScrollView>
  );
}

/** Controls that stay between the header and a list. */
export function ScreenToolbar({ children }: PropsWithChildren): ReactElement {
  return <View style={contentStyles.toolbar}>{children}</View>;
}

export function ListSeparator(): ReactElement {
  return <View style={contentStyles.separator} />;
}
