import { formatVnd } from '@tiemloc/domain';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Column,
  createThemedStyles,
  Icon,
  Notice,
  radius,
  Row,
  SkeletonList,
  spacing,
  Text,
  Touchable,
} from '../../../design-system';
import {
  useListSignaturePackagesQuery,
  type SignatureInput,
  type SignaturePackage,
} from '../../../shared/api/generated';
import { translateError } from '../../../shared/i18n/translateError';
import { formatTerm } from './signatureDisplay';

const MONTHLY_PRICE_STEP_VND = 100;

export function PackageField({ control }: { control: Control<SignatureInput> }): ReactElement {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name: 'package' });
  const { data, error, refetch } = useListSignaturePackagesQuery();

  if (!data) {
    return error ? (
      <Notice
        tone="warning"
        message={`${translateError(i18n, error)} · ${t('common.retry')}`}
        onPress={() => void refetch()}
      />
    ) : (
      <SkeletonList count={3} />
    );
  }
  if (data.packages.length === 0) {
    return <Notice tone="warning" message={t('signature.form.noPackages')} />;
  }
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('signature.form.choosePackage')}>
      {data.packages.map(option => (
        <PackageOption
          key={option.id}
          option={option}
          isSelected={option.id === field.value}
          onPress={() => field.onChange(option.id)}
        />
      ))}
    </Column>
  );
}

interface PackageOptionProps {
  option: SignaturePackage;
  isSelected: boolean;
  onPress: () => void;
}

function PackageOption({ option, isSelected, onPress }: PackageOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { monthCount, priceVnd, listPriceVnd } = option;
  const monthlyPriceVnd = Math.round(priceVnd / monthCount / MONTHLY_PRICE_STEP_VND) * MONTHLY_PRICE_STEP_VND;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'link' : 'controlOff'} />
      <Row gap="xs" justify="space-between" wrap style={styles.texts}>
        <Column style={styles.term}>
          <Text variant="subtitle">{formatTerm(t, monthCount)}</Text>
          <Text variant="small" color="textSecondary">
            {t('signature.perMonth', { amount: formatVnd(monthlyPriceVnd) })}
          </Text>
        </Column>
        <Column align="flex-end">
          <Amount variant="subtitle" color="link" valueVnd={priceVnd} />
          {listPriceVnd > priceVnd && (
            <Text variant="small" color="textSecondary" style={styles.listPrice}>
              {formatVnd(listPriceVnd)}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radius.button,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.link },
  term: { flexShrink: 1 },
  texts: { flex: 1 },
  listPrice: { textDecorationLine: 'line-through' },
}));
