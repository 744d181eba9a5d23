import { formatInteger, formatVnd, parseTypedPrice } from '@tiemloc/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radius, sizes, spacing, Text, Touchable } from '../../../design-system';
import { FormTextField, type FormFieldProps } from './FormTextField';

/** Owners state prices in thousands, so one to three digits offer the 000 key. */
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}$/;

/** Beside text without digit grouping, shows the amount that it means, so that a missing or extra zero is easy to see. */
export function FormPriceField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value;
  const priceVnd = parseTypedPrice(text);
  const showsAmount = priceVnd !== null && text !== formatInteger(priceVnd);
  return (
    <FormTextField
      inputMode="numeric"
      maxLength={18}
      selectTextOnFocus
      {...props}
      trailing={
        THOUSANDS_PATTERN.test(text) ? (
          <ThousandsKey onPress={() => field.onChange(`${text}000`)} />
        ) : (
          <Text variant="label" weight="bold" color={showsAmount ? 'link' : 'textTertiary'} maxFontSizeMultiplier={1.2}>
            {showsAmount ? formatVnd(priceVnd) : '₫'}
          </Text>
        )
      }
    />
  );
}

function ThousandsKey({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('common.form.appendZeros')} onPress={onPress} style={styles.key}>
      <Text variant="subtitle" color="onPrimary" maxFontSizeMultiplier={1.4}>
        000
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    backgroundColor: colors.primary,
    borderRadius: radius.control - 3,
    justifyContent: 'center',
    marginRight: 3 - spacing.lg,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
}));
