import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radius, Text } from '../../design-system';

export function UnreadBadge({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  return count === 0 ? null : (
    <View accessible aria-label={t('support.unreadCount', { count })} style={styles.badge}>
      <Text variant="small" weight="bold" color="card" align="center" allowFontScaling={false}>
        {count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    backgroundColor: colors.danger,
    borderRadius: radius.pill,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
}));
