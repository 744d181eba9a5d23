import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';
import {
  Column,
  createThemedStyles,
  fonts,
  IconButton,
  radius,
  Row,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';

const MAX_AMOUNT_LENGTH = 15;
const LABEL_HEIGHT = 22;
const MAX_FONT_SCALE = 1.4;

interface GivenAmountFieldProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onUndo: () => void;
}

export function GivenAmountField({ onUndo, ...inputProps }: GivenAmountFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labelHeight = LABEL_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <Row gap="xs" style={styles.field}>
      <Column fill>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
          {t('sell.amountGiven')}
        </Text>
        <TextInput
          {...inputProps}
          aria-label={t('sell.amountGiven')}
          inputMode="numeric"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={MAX_AMOUNT_LENGTH}
          placeholderTextColor={colors.textTertiary}
          selectTextOnFocus
          style={[styles.input, { paddingTop: labelHeight }]}
        />
      </Column>
      <IconButton icon={Delete} label={t('sell.undoAmount')} isDisabled={inputProps.value === ''} onPress={onUndo} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    backgroundColor: colors.input,
    borderRadius: radius.button,
    flex: 1,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
  },
  // The input extends under its label, so the whole box is its touch target.
  label: { position: 'absolute', top: spacing.xs },
  input: {
    color: colors.text,
    fontFamily: fonts.extrabold,
    fontSize: 18,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    outlineWidth: 0,
    paddingBottom: spacing.xs,
    paddingHorizontal: 0,
  },
}));
