import { limits } from './limits';
import { calculateSum } from './money';
import { calculateLineAmount, calculateSaleTotals, type PricedLine } from './saleTotals';

interface ValidatedSale {
  lines: readonly (PricedLine & { factor: number; costVnd: number | null })[];
  discountVnd: number;
  creditVnd: number;
  customerId: string | null;
}

export interface SaleViolation {
  code: 'sale_empty' | 'sale_too_large' | 'sale_quantity_invalid' | 'sale_discount_too_large' | 'sale_credit_invalid';
  message: string;
}

/** Checks the rules that span fields. The counter and the server both apply them. */
export function findSaleViolation(sale: ValidatedSale): SaleViolation | null {
  if (sale.lines.length === 0) {
    return { code: 'sale_empty', message: 'lines must not be empty' };
  }
  if (sale.lines.length > limits.linesPerSale) {
    return {
      code: 'sale_too_large',
      message: `lines has ${sale.lines.length} elements; the limit is ${limits.linesPerSale}`,
    };
  }
  for (const [index, line] of sale.lines.entries()) {
    if (line.qty <= 0 || line.qty > limits.qty || line.qty * line.factor > limits.baseQty) {
      return {
        code: 'sale_quantity_invalid',
        message: `lines.${index}.qty is ${line.qty}; expected above 0, at most ${limits.qty}, and at most ${limits.baseQty} base units`,
      };
    }
    if (line.discountVnd > calculateLineAmount(line)) {
      return {
        code: 'sale_discount_too_large',
        message: `lines.${index}.discountVnd ${line.discountVnd} exceeds the line amount`,
      };
    }
  }
  const grossVnd = calculateSum(sale.lines.map(calculateLineAmount));
  if (grossVnd > limits.totalVnd) {
    return { code: 'sale_too_large', message: `lines total ${grossVnd} VND; the limit is ${limits.totalVnd}` };
  }
  const costOfGoodsVnd = calculateSum(sale.lines.map(line => (line.costVnd ?? 0) * line.qty * line.factor));
  if (costOfGoodsVnd > limits.totalVnd) {
    return { code: 'sale_too_large', message: `lines cost ${costOfGoodsVnd} VND; the limit is ${limits.totalVnd}` };
  }
  const { subtotalVnd, totalVnd } = calculateSaleTotals(sale);
  if (sale.discountVnd > subtotalVnd) {
    return {
      code: 'sale_discount_too_large',
      message: `discountVnd ${sale.discountVnd} exceeds the subtotal ${subtotalVnd}`,
    };
  }
  if (sale.creditVnd > totalVnd || (sale.creditVnd > 0 && sale.customerId === null)) {
    return {
      code: 'sale_credit_invalid',
      message: `creditVnd ${sale.creditVnd} requires a customerId and must not exceed the total ${totalVnd}`,
    };
  }
  return null;
}
