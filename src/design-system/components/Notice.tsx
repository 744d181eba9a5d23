import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { radius, sizes, spacing, tones, type Tone } from '../tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone: Tone;
  icon?: IconComponent;
  onPress?: () => void;
}

/** An inline message. With `onPress` it leads to where the owner can act on it. */
export function Notice({ message, tone, icon = CircleAlert, onPress }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const style = [styles.notice, { backgroundColor: colors[tones[tone].fill] }];
  const content = (
    <>
      <Icon icon={icon} size={20} color={tones[tone].text} />
      <Text
        weight="semibold"
        color={tones[tone].text}
        role={tone === 'danger' ? 'alert' : undefined}
        maxFontSizeMultiplier={1.5}
        fill
      >
        {message}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-label={message} onPress={onPress} style={style}>
      {content}
      <Icon icon={ChevronRight} size={20} color={tones[tone].text} />
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radius.control,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
