import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCaseSet } from '../../../../test/voiceCases';
import { voiceOrderSchema } from '../schemas';
import { createCatalog, type CatalogItem } from './catalog';
import { parseTranscript } from './parseTranscript';

function createItem(name: string, unit: string, sellingUnits: CatalogItem['sellingUnits'] = []): CatalogItem {
  return { id: name, name, unit, sellPriceVnd: 10_000, sellingUnits };
}

const items = [
  createItem('Bia Larue', 'lon', [{ unit: 'thùng', sellPriceVnd: 230_000 }]),
  createItem('Sting dâu', 'chai'),
  createItem('Sting vàng', 'chai'),
  createItem('Rau muống', 'bó'),
  createItem('Đường Biên Hòa 1kg', 'gói'),
];
const catalog = await createCatalog(items);

test('a spoken selling unit selects its price', async () => {
  expect(await parseTranscript('hai thùng Larue', catalog)).toMatchObject([
    { itemId: 'Bia Larue', unit: 'thùng', qty: 2, unitPriceVnd: 230_000 },
  ]);
});

test('a count without a unit selects the base unit', async () => {
  expect(await parseTranscript('hai Larue', catalog)).toMatchObject([{ unit: 'lon', qty: 2, unitPriceVnd: 10_000 }]);
});

test('a bulk unit that the item lacks leaves the line unmatched', async () => {
  expect(await parseTranscript('một thùng Sting dâu', catalog)).toMatchObject([{ itemId: null, qty: 1 }]);
});

test('a weight converts to whole packages', async () => {
  expect(await parseTranscript('ba ký đường', catalog)).toMatchObject([{ unit: 'gói', qty: 3 }]);
});

test('a name that fits several items suggests them', async () => {
  expect(await parseTranscript('hai chai Sting', catalog)).toMatchObject([
    { itemId: null, qty: 2, suggestions: [{ itemId: 'Sting dâu' }, { itemId: 'Sting vàng' }] },
  ]);
});

test('an unknown brand is unmatched and suggests its kind', async () => {
  expect(await parseTranscript('một lon bia Huda', catalog)).toMatchObject([
    { itemId: null, name: 'Bia Huda', suggestions: [{ itemId: 'Bia Larue', unit: 'lon' }] },
  ]);
});

test('the second word of an unknown name is not read as a pronoun', async () => {
  expect(await parseTranscript('một bó rau má', catalog)).toMatchObject([{ itemId: null, name: 'Rau má' }]);
});

test('a name that a long remark follows is matched', async () => {
  const remark = 'xe máy đậu trước cổng trường tiểu học gần ngã tư đèn đỏ kẹt xe kinh khủng';

  const [line] = await parseTranscript(`hai lon Larue ${remark}`, catalog);

  expect(line).toMatchObject({ itemId: 'Bia Larue', qty: 2 });
});

test('a name ends before a quantity that also continues a longer name', async () => {
  const beerCatalog = await createCatalog([
    createItem('Bia Larue', 'lon'),
    createItem('Bia 2 Con Cọp', 'chai'),
    createItem('Sting', 'chai'),
  ]);

  expect(await parseTranscript('một lon bia 2 chai Sting', beerCatalog)).toMatchObject([
    { itemId: 'Bia Larue', qty: 1 },
    { itemId: 'Sting', qty: 2 },
  ]);
});

test('an alias resolves an ambiguous name', async () => {
  const learnedCatalog = await createCatalog(items, [{ phrase: 'sting', itemId: 'Sting vàng' }]);

  expect(await parseTranscript('hai chai Sting', learnedCatalog)).toMatchObject([{ itemId: 'Sting vàng', qty: 2 }]);
});

test('an alias does not override a fuller name', async () => {
  const learnedCatalog = await createCatalog(items, [{ phrase: 'sting', itemId: 'Sting vàng' }]);

  expect(await parseTranscript('hai chai Sting dâu', learnedCatalog)).toMatchObject([{ itemId: 'Sting dâu' }]);
});

test('decomposed diacritics match composed ones', async () => {
  expect(await parseTranscript('một bó rau muống'.normalize('NFD'), catalog)).toMatchObject([{ itemId: 'Rau muống' }]);
});

test('names typed without diacritics match a transcript with them', async () => {
  const tonelessCatalog = await createCatalog([createItem('nuoc mam nam ngu', 'chai')]);

  expect(await parseTranscript('hai chai nước mắm', tonelessCatalog)).toMatchObject([
    { itemId: 'nuoc mam nam ngu', qty: 2 },
  ]);
});

describe('any transcript', async () => {
  const { items: shopItems, cases } = readCaseSet('development');
  const shopCatalog = await createCatalog(shopItems);
  const words = cases.flatMap(({ transcript }) => transcript.split(' '));
  const wordArbitrary = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...words) },
    fc.constantFrom('0', '0,0001', '1/0', '0/0', '-3', '9'.repeat(400), 'bớt', 'không phẩy', '1.2.3'),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  const transcriptArbitrary = fc.oneof(
    fc.array(wordArbitrary, { maxLength: 25, size: 'max' }).map(parts => parts.join(' ')),
    fc.string({ unit: 'binary' }),
  );

  test('yields valid lines with positive quantities', async () => {
    await fc.assert(
      fc.asyncProperty(transcriptArbitrary, async transcript => {
        const { lines } = voiceOrderSchema.parse({ lines: await parseTranscript(transcript, shopCatalog) });
        expect(lines.filter(line => line.qty <= 0)).toEqual([]);
      }),
      { seed: 20270110, numRuns: 1000 },
    );
  });
});
