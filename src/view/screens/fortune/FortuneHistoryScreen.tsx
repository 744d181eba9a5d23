import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { convertSolarToLunar, formatDate, getBusinessDate, type FortuneDraw } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  fortuneColors,
  occasionPictures,
  radius,
  Row,
  SkeletonList,
  spacing,
  StateMessage,
  StatusPill,
  Text,
} from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import { getFortuneSlip } from '../../../shared/content/fortuneSlipCatalog';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { selectFortuneDraws } from '../../../shared/redux/fortune/fortuneSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { Screen } from '../../elements/Screen';
import { contentStyles, ListSeparator, ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { SyncBadge } from '../../elements/SyncBadge';
import { SyncNotice } from '../../elements/SyncNotice';

export function FortuneHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('fortune.history')} />
      <DrawList />
    </Screen>
  );
}

function DrawList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draws = useAppSelector(selectFortuneDraws);
  const hasCompletedFirstSync = useAppSelector(selectHasCompletedFirstSync);

  if (draws.length > 0) {
    return (
      <FlashList
        data={draws}
        keyExtractor={draw => draw.id}
        renderItem={({ item }) => <DrawCard draw={item} />}
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={contentStyles.list}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }
  return hasCompletedFirstSync ? (
    <StateMessage
      illustration={occasionPictures.envelope}
      title={t('fortune.emptyTitle')}
      message={t('fortune.emptyMessage')}
    >
      <Button label={t('fortune.backToDraw')} variant="tonal" onPress={() => navigation.goBack()} />
    </StateMessage>
  ) : (
    <ScreenContent>
      <SyncNotice />
      <SkeletonList count={3} />
    </ScreenContent>
  );
}

function DrawCard({ draw }: { draw: FortuneDraw }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const slip = getFortuneSlip(draw.slipId);
  const date = getBusinessDate(draw.drawnAt);

  return (
    <Card onPress={() => navigation.navigate('FortuneSlip', { slipId: slip.id, date })} style={styles.card}>
      <View style={styles.seal}>
        <Text variant="heading" allowFontScaling={false} style={styles.number}>
          {slip.id}
        </Text>
      </View>
      <Column gap="xs" fill>
        <Text variant="subtitle">{slip.title[language]}</Text>
        <Text color="textSecondary">{`${formatLunarDate(t, convertSolarToLunar(date))} · ${formatDate(date)}`}</Text>
        <Row gap="sm" wrap>
          <StatusPill tone="danger" label={t(`fortune.grades.${slip.grade}`)} />
          <SyncBadge collection="fortuneDraws" id={draw.id} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: spacing.md },
  seal: {
    alignItems: 'center',
    backgroundColor: fortuneColors.backgroundGlow,
    borderColor: fortuneColors.gold,
    borderRadius: radius.pill,
    borderWidth: 3,
    height: 56,
    justifyContent: 'center',
    width: 56,
  },
  number: { color: fortuneColors.goldLight },
});
