import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../components/Button';
import type { IconComponent } from '../components/Icon';
import { IconBadge } from '../components/IconBadge';
import { Text } from '../components/Text';
import { createThemedStyles } from '../theme/createThemedStyles';
import { elevation, radius, spacing } from '../tokens';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  icon: IconComponent;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { icon, title, message, confirmLabel, cancelLabel, isDestructive, isLoading, onConfirm, onCancel } = props;
  const styles = useStyles();
  return (
    <Overlay onClose={onCancel}>
      <View style={styles.container} pointerEvents="box-none">
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <IconBadge icon={icon} tone={isDestructive ? 'danger' : 'primary'} size={64} isRound />
            <Text variant="title" role="heading" align="center">
              {title}
            </Text>
            <Text variant="label" weight="medium" color="textSecondary" align="center">
              {message}
            </Text>
          </ScrollView>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outlined" onPress={onCancel} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    ...elevation.floating,
    backgroundColor: colors.card,
    borderRadius: radius.floating,
    gap: spacing.sm,
    maxHeight: '90%',
    maxWidth: 340,
    padding: spacing.xl,
    width: '100%',
  },
  content: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
}));
