import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Text, type TextProps } from '../../design-system';

interface SupplierNameProps extends Pick<TextProps, 'variant' | 'weight' | 'color' | 'numberOfLines'> {
  name: string;
  isVerified: boolean;
}

export function SupplierName({ name, isVerified, ...textProps }: SupplierNameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.shrink}>
      <Text {...textProps} style={styles.shrink}>
        {name}
      </Text>
      {isVerified && (
        <View accessible role="img" aria-label={t('source.verified')}>
          <Icon icon={BadgeCheck} size={16} color="link" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
