import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import pen from '../../../../assets/pictures/pen.webp';
import { Column, Row, SummaryCard, Text, useIsLargeText } from '../../../design-system';

export function SignatureIntroduction(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <SummaryCard>
      <Row>
        <Column fill gap="xs">
          <Text variant="subtitle" color="gold">
            {t('signature.intro.title')}
          </Text>
          <Text color="onPrimaryMuted">{t('signature.intro.message')}</Text>
        </Column>
        {!isLargeText && <Image source={pen} style={styles.picture} aria-hidden />}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ picture: { height: 64, width: 64 } });
