import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { useTheme } from '../theme/ThemeContext';
import { elevation, fonts, radius, sizes, spacing } from '../tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';

interface SearchBarProps extends Omit<TextInputProps, 'style'> {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  /** A round button inside the right end. */
  trailing?: ReactNode;
}

const MAX_QUERY_LENGTH = 100;

export function SearchBar({ trailing, ...inputProps }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={styles.bar}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.3}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.textTertiary}
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value ? (
        <IconButton icon={X} label={t('common.clearSearch')} isRound onPress={() => inputProps.onChangeText('')} />
      ) : (
        trailing
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    ...elevation.card,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.pill,
    borderWidth: 1,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: 3,
  },
  input: {
    alignSelf: 'stretch',
    color: colors.text,
    flex: 1,
    fontFamily: fonts.medium,
    fontSize: 16,
    minWidth: 0,
    outlineWidth: 0,
    padding: 0,
  },
}));
