import fc from 'fast-check';
import {
  calculateInvoiceTotals,
  calculateTotalsByVatRate,
  createInvoiceLines,
  invoiceForms,
  negateInvoiceLine,
} from './invoiceAmounts';
import { calculateSaleTotals, vatRates } from './saleTotals';

const line = { name: 'Coca-Cola', unit: 'lon', qty: 1, unitPriceVnd: 10_000, vatRate: 8, discountVnd: 0 } as const;

test('a VAT invoice for three lines of 10,000 at 8% has VAT 2,223 and total 30,000', () => {
  const lines = createInvoiceLines('vat', { lines: [line, line, line], discountVnd: 0 });

  expect(calculateInvoiceTotals(lines)).toEqual({ amountVnd: 27_777, vatVnd: 2223, totalVnd: 30_000 });
});

test('a VAT invoice shows the price and the discount without VAT', () => {
  expect(createInvoiceLines('vat', { lines: [line], discountVnd: 1080 })).toMatchObject([
    { unitPriceVnd: 9259.2593, discountVnd: 1000, amountVnd: 8259, vatVnd: 661 },
  ]);
});

test('a sales invoice shows shelf prices and no VAT', () => {
  expect(createInvoiceLines('sales', { lines: [line], discountVnd: 1000 })).toMatchObject([
    { unitPriceVnd: 10_000, discountVnd: 1000, amountVnd: 9000, vatRate: null, vatVnd: 0 },
  ]);
});

test('totals by rate include the 0% rate', () => {
  const lines = createInvoiceLines('vat', { lines: [line, { ...line, vatRate: 0 }, line], discountVnd: 0 });

  expect(calculateTotalsByVatRate(lines)).toEqual([
    { vatRate: 0, amountVnd: 10_000, vatVnd: 0, totalVnd: 10_000 },
    { vatRate: 8, amountVnd: 18_518, vatVnd: 1482, totalVnd: 20_000 },
  ]);
});

test('a negated line keeps its price and reverses its quantity and amounts', () => {
  expect(createInvoiceLines('vat', { lines: [line], discountVnd: 0 }).map(negateInvoiceLine)).toMatchObject([
    { qty: -1, unitPriceVnd: 9259.2593, discountVnd: 0, amountVnd: -9259, vatVnd: -741 },
  ]);
});

test.each(invoiceForms)("a %s invoice's total equals the sale's", form => {
  const lineArbitrary = fc.record({
    name: fc.constant('Gạo'),
    unit: fc.constant(null),
    qty: fc.integer({ min: 1, max: 100_000 }).map(thousandths => thousandths / 1000),
    unitPriceVnd: fc.nat(5_000_000),
    vatRate: fc.constantFrom(...vatRates),
    discountVnd: fc.nat(2000),
  });
  const saleArbitrary = fc.record({ lines: fc.array(lineArbitrary, { minLength: 1 }), discountVnd: fc.nat(50_000) });

  fc.assert(
    fc.property(saleArbitrary, sale => {
      expect(calculateInvoiceTotals(createInvoiceLines(form, sale)).totalVnd).toBe(calculateSaleTotals(sale).totalVnd);
    }),
    { seed: 20270110 },
  );
});
