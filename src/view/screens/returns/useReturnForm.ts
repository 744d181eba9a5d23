import {
  calculateReturnLines,
  calculateSum,
  listUnreturnedQuantities,
  type PayMethod,
  type ReturnInput,
} from '@tiemloc/domain';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { Sale } from '../../../shared/api/generated';
import { selectCustomerAccount, type CustomerAccount } from '../../../shared/redux/customers/customerSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectSaleReturns } from '../../../shared/redux/returns/returnSelectors';

interface ReturnOptions {
  restocks: boolean;
  deductsDebt: boolean;
  payMethod: PayMethod;
}

export interface ReturnForm {
  /** Both lists have one element for each line of the sale. */
  quantities: number[];
  unreturnedQuantities: number[];
  setQuantities: (quantities: number[]) => void;
  options: ReturnOptions;
  changeOptions: (changes: Partial<ReturnOptions>) => void;
  /** The sale's customer, while they have a debt. */
  debtor: CustomerAccount | undefined;
  refundVnd: number;
  input: Omit<ReturnInput, 'id' | 'createdAt'>;
}

export function useReturnForm(sale: Sale): ReturnForm {
  const earlierReturns = useAppSelector(state => selectSaleReturns(state, sale.id), shallowEqual);
  const account = useAppSelector(state => selectCustomerAccount(state, sale.customerId));
  const [chosenQuantities, setQuantities] = useState<number[]>([]);
  const [options, setOptions] = useState<ReturnOptions>({ restocks: true, deductsDebt: true, payMethod: 'cash' });

  const unreturnedQuantities = listUnreturnedQuantities(sale, earlierReturns);
  // The cap is applied on every render, because another device's return can arrive while the form is open.
  const quantities = unreturnedQuantities.map((maxQty, index) =>
    Math.max(0, Math.min(maxQty, chosenQuantities[index] ?? 0)),
  );
  const lines = quantities.map((qty, lineIndex) => ({ lineIndex, qty })).filter(line => line.qty > 0);
  const refundVnd = calculateSum(calculateReturnLines(sale, earlierReturns, lines).map(line => line.refundVnd));
  const debtor = account && account.debtVnd > 0 ? account : undefined;
  const creditVnd = debtor && options.deductsDebt ? Math.min(debtor.debtVnd, refundVnd) : 0;

  return {
    quantities,
    unreturnedQuantities,
    setQuantities,
    options,
    changeOptions: changes => setOptions({ ...options, ...changes }),
    debtor,
    refundVnd,
    input: { lines, creditVnd, restocks: options.restocks, payMethod: options.payMethod },
  };
}
