import { sortByName } from '@tiemloc/domain';
import fc from 'fast-check';
import { assertForStateHistories } from '../../../../test/assertForStateHistories';
import type { Item } from '../../api/generated';
import { runInFrames } from '../../steps/runInFrames';
import { dateChanged } from '../device/deviceSlice';
import { rootReducer, type RootState } from '../rootReducer';
import { createItemRecord } from './createItemRecord';
import { selectItemsWithBarcode } from './itemBarcodes';
import { createItemSearchIndex } from './itemSearch';
import { omitDeletedItems, selectItemCategories, selectItemCount } from './itemSelectors';
import { selectGridItems } from './selectGridItems';
import { selectItemsByName } from './selectItemsByName';

const barcodes = ['8930000000011', '8930000000028'];
const categories = ['Drinks', 'Food'];

const itemArbitrary = fc
  .record({
    name: fc.constantFrom('Bánh', 'Cá', 'Cà', 'Cà phê', 'Dầu', 'Đường', 'Sữa cà phê'),
    category: fc.constantFrom(null, ...categories),
    barcodes: fc.subarray(barcodes),
    sellingUnits: fc.subarray(barcodes).map(codes => [{ unit: 'box', factor: 6, sellPriceVnd: 6000, barcodes: codes }]),
    deleted: fc.constantFrom(false, false, true),
  })
  .map((fields): Item => createItemRecord('', { unit: 'bag', sellPriceVnd: 1000, vatRate: 0, ...fields }));

function assertForItems(assertState: (state: RootState, activeItems: Item[]) => void): void {
  assertForStateHistories('items', itemArbitrary, (state, items) => assertState(state, omitDeletedItems(items)));
}

function expectSameItems(items: readonly Item[], expectedItems: Item[]): void {
  const itemSet = new Set(items);
  expect(expectedItems.filter(item => !itemSet.has(item))).toEqual([]);
  expect(items).toHaveLength(expectedItems.length);
}

test('the item count and the categories equal a full count', () => {
  assertForItems((state, items) => {
    const countItems = (category: string): number => items.filter(item => item.category === category).length;

    expect(selectItemCount(state)).toBe(items.length);
    expect(selectItemCategories(state)).toEqual(
      categories.filter(category => countItems(category) > 0).sort((a, b) => countItems(b) - countItems(a)),
    );
  });
});

test('a barcode finds the items that a full scan finds', () => {
  assertForItems((state, items) => {
    for (const barcode of barcodes) {
      expectSameItems(
        selectItemsWithBarcode(state, barcode),
        items.filter(item => [item, ...item.sellingUnits].some(unit => unit.barcodes.includes(barcode))),
      );
    }
  });
});

test('a full sort leaves the list by name unchanged', () => {
  assertForItems(state => {
    const { values } = selectItemsByName(state);

    expect(sortByName(values).map(item => item.id)).toEqual(values.map(item => item.id));
  });
});

test('a grid that is ranked step by step has the order of a full sort', () => {
  assertForItems((state, items) => {
    selectGridItems(state);
    const nextDayState = rootReducer(state, dateChanged('2027-01-11'));

    runInFrames(() => selectGridItems.advance(nextDayState));
    jest.runAllTimers();

    expect(selectGridItems(nextDayState).values.map(item => item.name)).toEqual(items.map(item => item.name).sort());
  });
});

describe.each([
  ['the grid', selectGridItems],
  ['the list by name', selectItemsByName],
])('%s', (_name, selectList) => {
  test('has the current copy of every item, once', () => {
    assertForItems((state, items) => expectSameItems(selectList(state).values, items));
  });

  test('finds what a new search index finds', () => {
    assertForItems(state => {
      const index = selectList(state);

      expect(index.search('cà')).toEqual(createItemSearchIndex(index.values).search('cà'));
    });
  });
});
