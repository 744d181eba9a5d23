import { formatInteger, parseTypedPrice } from '@tiemloc/domain';
import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import {
  Button,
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
import { BanknoteButton, banknoteValuesVnd } from './BanknoteButton';
import { ChangeDueCard } from './ChangeDueCard';

const MAX_AMOUNT_LENGTH = 15;
const LABEL_HEIGHT = 22;

interface CashPaymentProps {
  dueVnd: number;
  /** Receives null while no amount is entered, which means the exact amount. */
  onGivenChange: (givenVnd: number | null) => void;
}

/** Adds up the banknotes that the customer hands over, or takes a typed amount, and shows the change. */
export function CashPayment({ dueVnd, onGivenChange }: CashPaymentProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [givenText, setGivenText] = useState('');
  const [banknotesVnd, setBanknotesVnd] = useState<number[]>([]);
  const givenVnd = parseGivenAmount(givenText);

  function setGiven(text: string, nextBanknotesVnd: number[] = []): void {
    setGivenText(text);
    setBanknotesVnd(nextBanknotesVnd);
    onGivenChange(parseGivenAmount(text));
  }

  function addBanknote(valueVnd: number): void {
    setGiven(formatInteger((givenVnd ?? 0) + valueVnd), [...banknotesVnd, valueVnd]);
  }

  /** Removes the last banknote, or clears a typed amount. */
  function undoEntry(): void {
    const lastBanknoteVnd = banknotesVnd.at(-1);
    const remainingVnd = lastBanknoteVnd === undefined ? 0 : (givenVnd ?? 0) - lastBanknoteVnd;
    setGiven(remainingVnd > 0 ? formatInteger(remainingVnd) : '', banknotesVnd.slice(0, -1));
  }

  return (
    <>
      <Row gap="sm" align="stretch">
        <Row gap="xs" style={styles.field}>
          <Column fill>
            <Text variant="small" color="textSecondary" style={styles.label}>
              {t('sell.amountGiven')}
            </Text>
            <TextInput
              aria-label={t('sell.amountGiven')}
              inputMode="numeric"
              maxFontSizeMultiplier={1.5}
              maxLength={MAX_AMOUNT_LENGTH}
              placeholder={formatInteger(dueVnd)}
              placeholderTextColor={colors.textTertiary}
              selectTextOnFocus
              value={givenText}
              onChangeText={text => setGiven(text)}
              style={styles.input}
            />
          </Column>
          <IconButton icon={Delete} label={t('sell.undoAmount')} isDisabled={givenText === ''} onPress={undoEntry} />
        </Row>
        <Button
          label={t('sell.exactAmount')}
          variant="tonal"
          size="medium"
          onPress={() => setGiven(formatInteger(dueVnd))}
        />
      </Row>
      <Row gap="sm" wrap>
        {banknoteValuesVnd.map(valueVnd => (
          <BanknoteButton
            key={valueVnd}
            valueVnd={valueVnd}
            count={banknotesVnd.filter(banknoteVnd => banknoteVnd === valueVnd).length}
            onPress={() => addBanknote(valueVnd)}
          />
        ))}
      </Row>
      <ChangeDueCard changeVnd={(givenVnd ?? dueVnd) - dueVnd} />
    </>
  );
}

/** Editing a grouped amount leaves its dots out of position ("400.00"), so such text is read by its digits. */
function parseGivenAmount(text: string): number | null {
  return parseTypedPrice(text) ?? parseTypedPrice(text.replace(/\./g, ''));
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
  label: { marginBottom: -LABEL_HEIGHT, paddingTop: spacing.xs },
  input: {
    color: colors.text,
    fontFamily: fonts.extrabold,
    fontSize: 18,
    minWidth: 0,
    outlineWidth: 0,
    paddingBottom: spacing.xs,
    paddingHorizontal: 0,
    paddingTop: LABEL_HEIGHT,
  },
}));
