import { formatInteger, parseTypedPrice } from '@tiemloc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../design-system';
import { BanknoteButton, banknoteValuesVnd } from './BanknoteButton';
import { ChangeDueCard } from './ChangeDueCard';
import { GivenAmountField } from './GivenAmountField';

interface CashPaymentProps {
  dueVnd: number;
  /** Restores the amount after another sheet or payment method has replaced this one. */
  initialGivenVnd: number | null;
  /** Receives null while no amount is entered, which means the exact amount. */
  onGivenChange: (givenVnd: number | null) => void;
}

/** Adds up the banknotes that the customer hands over, or takes a typed amount, and shows the change. */
export function CashPayment({ dueVnd, initialGivenVnd, onGivenChange }: CashPaymentProps): ReactElement {
  const { t } = useTranslation();

  const [givenText, setGivenText] = useState(initialGivenVnd === null ? '' : formatInteger(initialGivenVnd));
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
        <GivenAmountField
          value={givenText}
          placeholder={formatInteger(dueVnd)}
          onChangeText={text => setGiven(text)}
          onUndo={undoEntry}
        />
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
