import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../../design-system';
import type { PickedImage } from '../../../services/imagePicker/ImagePicker';

/** Shows `photo`, or its children while there is none. */
export function PhotoFrame({ photo, children }: PropsWithChildren<{ photo: PickedImage | undefined }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, photo ? styles.filled : styles.empty]}>
      {photo ? (
        <Image
          accessible
          role="img"
          aria-label={t('displayPartner.photo')}
          source={{ uri: `data:${photo.mimeType};base64,${photo.base64}` }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        children
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    backgroundColor: colors.input,
    borderRadius: radius.control,
    gap: spacing.sm,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  empty: { minHeight: 200, padding: spacing.lg },
  filled: { aspectRatio: 4 / 3, width: '100%' },
}));
