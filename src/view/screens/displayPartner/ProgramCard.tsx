import type { DisplayStatus } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import shopPicture from '../../../../assets/pictures/shop.webp';
import { Column, Row, SummaryCard, Text } from '../../../design-system';

/** Invites a shop without an application, and otherwise says what its status means. */
export function ProgramCard({ status }: { status: DisplayStatus | undefined }): ReactElement {
  const { t } = useTranslation();
  const stage = status ?? 'none';
  return (
    <SummaryCard>
      <Row>
        <Column gap="xs" fill>
          <Text weight="bold" color="gold">
            {t('displayPartner.programName')}
          </Text>
          <Text variant="heading" color="onPrimary">
            {t(`displayPartner.stages.${stage}.title`)}
          </Text>
        </Column>
        <Image source={shopPicture} style={styles.picture} aria-hidden />
      </Row>
      <Text variant="label" weight="medium" color="onPrimaryMuted">
        {t(`displayPartner.stages.${stage}.detail`)}
      </Text>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({ picture: { height: 72, width: 72 } });
