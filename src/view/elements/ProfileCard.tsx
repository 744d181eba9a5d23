import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@tiemloc/domain';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Logo, Row, SummaryCard, Text, Touchable, useIsLargeText } from '../../design-system';
import { useShop } from '../../hooks/useShop';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectAccount } from '../../shared/redux/session/sessionSlice';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const shop = useShop();
  const phone = useAppSelector(selectAccount)?.phone ?? '';
  return (
    <Touchable accessibilityHint={t('settings.shopProfile')} onPress={() => navigation.navigate('ShopProfile')}>
      <SummaryCard>
        <Row>
          {!isLargeText && <Logo size={60} />}
          <Column fill gap="xs">
            <Text variant="title" color="onPrimary" numberOfLines={2}>
              {shop.name}
            </Text>
            <Row wrap style={styles.owner}>
              <Text color="onPrimaryMuted">{shop.ownerName}</Text>
              <Text color="onPrimaryMuted">{formatPhone(phone)}</Text>
            </Row>
            <Row gap="xs">
              <Icon icon={Award} size={16} color="gold" />
              <Text weight="bold" color="gold" fill>
                {t(`shop.tierTitles.${shop.tier}`)}
              </Text>
            </Row>
          </Column>
          <Icon icon={ChevronRight} color="onPrimaryMuted" />
        </Row>
      </SummaryCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({ owner: { rowGap: 0 } });
