import { useIsFocused, useNavigation } from '@react-navigation/native';
import { convertSolarToLunar, getYearCanChi, type BusinessDate } from '@tiemloc/domain';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Column, fortuneColors, IconButton, Row, sizes, spacing, Text } from '../../../design-system';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { FortuneBackdrop } from './FortuneBackdrop';

interface FortuneLayoutProps {
  title: string;
  date: BusinessDate;
  headerAction?: ReactNode;
  footer: ReactNode;
}

const MAX_CONTENT_WIDTH = 480;

export function FortuneLayout({
  title,
  date,
  headerAction,
  footer,
  children,
}: PropsWithChildren<FortuneLayoutProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lunarDate = convertSolarToLunar(date);

  return (
    <View style={styles.background}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <FortuneBackdrop />
      <SafeAreaView style={styles.page}>
        <Row gap="sm" style={styles.header}>
          <IconButton icon={ArrowLeft} variant="onNavy" label={t('common.back')} onPress={() => navigation.goBack()} />
          <Column fill>
            <Text variant="title" role="heading" color="onPrimary" align="center" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
              style={styles.subtitle}
            >
              {`${formatLunarDate(t, lunarDate)}, ${getYearCanChi(lunarDate.year)}`}
            </Text>
          </Column>
          <View style={styles.headerAction}>{headerAction}</View>
        </Row>
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: fortuneColors.background, flex: 1 },
  page: { alignSelf: 'center', flex: 1, maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  subtitle: { color: fortuneColors.goldLight },
  headerAction: { width: sizes.touchTarget },
  content: { flexGrow: 1, justifyContent: 'center' },
  footer: { padding: spacing.lg, paddingTop: spacing.sm },
});
