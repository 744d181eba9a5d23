import { convertSolarToLunar, findNextFortuneDate, formatDayAndMonth, isFortuneDate } from '@tiemloc/domain';
import History from 'lucide-react-native/icons/history';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button, Column, fortuneColors, IconButton, spacing, Text, useToast } from '../../../design-system';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../../navigation/routes';
import { getFortuneSlip } from '../../../shared/content/fortuneSlipCatalog';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { selectToday } from '../../../shared/redux/device/deviceSlice';
import { drawFortune } from '../../../shared/redux/fortune/drawFortune';
import { selectTodayFortuneDraw } from '../../../shared/redux/fortune/fortuneSelectors';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { FortuneLayout } from './FortuneLayout';
import { SlipActions } from './SlipActions';
import { SlipCard } from './SlipCard';
import { SHAKE_DURATION_MS, StickHolder } from './StickHolder';

export function FortuneScreen({ navigation }: RootScreenProps<'Fortune'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const draw = useAppSelector(selectTodayFortuneDraw);
  const [isShaking, setIsShaking] = useState(false);
  const isMotionReduced = useReducedMotion();
  const canDraw = isFortuneDate(today);
  const slip = draw && !isShaking ? getFortuneSlip(draw.slipId) : undefined;
  const nextDate = findNextFortuneDate(today);

  // The draw is stored at once; only showing it waits for the animation.
  const drawAction = useAsyncAction(() => {
    setIsShaking(!isMotionReduced);
    return dispatch(drawFortune());
  }, useToast());

  useEffect(() => {
    if (!isShaking) {
      return;
    }
    const timer = setTimeout(() => setIsShaking(false), SHAKE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isShaking]);

  return (
    <FortuneLayout
      title={t('fortune.title')}
      date={today}
      headerAction={
        <IconButton
          icon={History}
          variant="onNavy"
          label={t('fortune.history')}
          onPress={() => navigation.navigate('FortuneHistory')}
        />
      }
      footer={
        <>
          {(slip || !canDraw) && (
            <Text align="center" maxFontSizeMultiplier={1.3} style={styles.goldText}>
              {t('fortune.nextDraw', {
                lunarDate: formatLunarDate(t, convertSolarToLunar(nextDate)),
                date: formatDayAndMonth(nextDate),
              })}
            </Text>
          )}
          {slip ? (
            <SlipActions slip={slip} />
          ) : (
            <Button
              label={t('fortune.draw')}
              icon={Sparkles}
              variant={canDraw ? 'gold' : 'onNavy'}
              isDisabled={!canDraw}
              isLoading={isShaking}
              onPress={drawAction.run}
            />
          )}
        </>
      }
    >
      {slip ? (
        <SlipCard slip={slip} />
      ) : (
        <Column gap="md" align="center" style={styles.invitation}>
          <StickHolder isShaking={isShaking} />
          <Text variant="amount" role="heading" align="center" style={styles.goldText}>
            {canDraw ? t('fortune.readyTitle') : t('fortune.closedTitle')}
          </Text>
          <Text variant="subtitle" weight="medium" color="onPrimary" align="center">
            {canDraw ? t('fortune.readyMessage') : t('fortune.closedMessage')}
          </Text>
        </Column>
      )}
    </FortuneLayout>
  );
}

const styles = StyleSheet.create({ invitation: { padding: spacing.xl }, goldText: { color: fortuneColors.goldLight } });
