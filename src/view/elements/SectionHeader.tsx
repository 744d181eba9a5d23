import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, sizes, spacing, Text, Touchable } from '../../design-system';

export function SectionHeader({ title, onViewAll }: { title: string; onViewAll?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Text variant="subtitle" role="heading" style={styles.title}>
        {title}
      </Text>
      {onViewAll && (
        <Touchable aria-label={`${t('common.viewAll')}: ${title}`} onPress={onViewAll} style={styles.link}>
          <Text weight="bold" color="link">
            {t('common.viewAll')}
          </Text>
          <Icon icon={ChevronRight} size={18} color="link" />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1 },
  link: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
