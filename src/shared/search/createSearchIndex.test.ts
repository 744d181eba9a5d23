import { createSearchKey } from '@tiemloc/domain';
import fc from 'fast-check';
import { createSearchIndex } from './createSearchIndex';

function searchNames(names: string[], query: string): string[] {
  return createSearchIndex(
    names.map(name => ({ name })),
    value => value.name,
  )
    .search(query)
    .map(value => value.name);
}

test('finds composed and decomposed accents with an unaccented query', () => {
  const names = ['Đường trắng'.normalize('NFC'), 'Đường vàng'.normalize('NFD')];

  expect(searchNames([...names, 'Muối'], 'duong')).toEqual(names);
});

test('matches incomplete words in any order', () => {
  expect(searchNames(['Sữa tươi có đường', 'Sữa đặc'], 'tu sua')).toEqual(['Sữa tươi có đường']);
});

test('ranks a name that starts with the query first', () => {
  expect(searchNames(['Bánh sữa', 'Sữa đặc'], 'sua')).toEqual(['Sữa đặc', 'Bánh sữa']);
});

test('ranks the typed accents first', () => {
  expect(searchNames(['Cà phê', 'Cá hộp'], 'cá')).toEqual(['Cá hộp', 'Cà phê']);
});

test('finds exactly the names in which every query word starts a word', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('a', 'á', 'Đ', 'd', 'q', '1', '米', ' ', '-') });
  const listWords = (text: string): string[] => createSearchKey(text).split(' ');

  fc.assert(
    fc.property(fc.array(textArbitrary, { minLength: 50 }), textArbitrary, (names, query) => {
      const expectedNames = names.filter(name =>
        listWords(query).every(queryWord => listWords(name).some(word => word.startsWith(queryWord))),
      );

      expect(searchNames(names, query).sort()).toEqual(expectedNames.sort());
    }),
    { seed: 1 },
  );
});
