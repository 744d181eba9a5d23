import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button, Card, Column, occasionPictures, Row, Text, Thumbnail } from '../../../design-system';
import { useLanguage } from '../../../hooks/useLanguage';
import type { RootScreenProps } from '../../../navigation/routes';
import { fillPrayerParagraph, getPrayer } from '../../../shared/content/prayerCatalog';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectSettings, settingsChanged } from '../../../shared/redux/settings/settingsSlice';
import { LunarCard } from '../../elements/LunarCard';
import { Screen } from '../../elements/Screen';
import { ScreenContent } from '../../elements/ScreenContent';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { BookmarkButton } from './BookmarkButton';
import { usePrayerDetails } from './usePrayerDetails';

const MIN_FONT_SIZE = 16;
const MAX_FONT_SIZE = 36;
const FONT_SIZE_STEP = 4;
const LINE_HEIGHT_RATIO = 1.6;

export function PrayerScreen({ route }: RootScreenProps<'Prayer'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const details = usePrayerDetails();
  const { prayerFontSize: fontSize } = useAppSelector(selectSettings);
  const prayer = getPrayer(route.params.prayerId);
  const textStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
  const changeFontSize = (step: number): void => void dispatch(settingsChanged({ prayerFontSize: fontSize + step }));

  return (
    <Screen>
      <ScreenHeader
        title={prayer.title[language]}
        subtitle={prayer.occasion[language]}
        actions={<BookmarkButton prayer={prayer} />}
      />
      <ScreenContent>
        <LunarCard>
          <Row>
            <Thumbnail name={prayer.id} source={occasionPictures[prayer.picture]} />
            <Column fill>
              <Text weight="bold" color="warning">
                {t('prayers.offerings')}
              </Text>
              <Text variant="label" weight="medium">
                {prayer.offerings[language]}
              </Text>
            </Column>
          </Row>
        </LunarCard>
        <Card>
          {prayer.paragraphs.map((paragraph, paragraphIndex) => (
            <Text key={paragraphIndex} accessibilityLanguage="vi" style={textStyle}>
              {fillPrayerParagraph(paragraph, details).map(({ text, isDetail }, partIndex) =>
                isDetail ? (
                  <Text key={partIndex} weight="bold" color="link" style={textStyle}>
                    {text}
                  </Text>
                ) : (
                  text
                ),
              )}
            </Text>
          ))}
        </Card>
      </ScreenContent>
      <ActionBar>
        <Row gap="sm" align="stretch">
          <Button
            label={t('prayers.smallerText')}
            icon={AArrowDown}
            variant="tonal"
            size="medium"
            fill
            isDisabled={fontSize <= MIN_FONT_SIZE}
            onPress={() => changeFontSize(-FONT_SIZE_STEP)}
          />
          <Button
            label={t('prayers.largerText')}
            icon={AArrowUp}
            variant="tonal"
            size="medium"
            fill
            isDisabled={fontSize >= MAX_FONT_SIZE}
            onPress={() => changeFontSize(FONT_SIZE_STEP)}
          />
        </Row>
      </ActionBar>
    </Screen>
  );
}
