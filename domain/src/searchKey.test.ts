import { createSearchKey } from './searchKey';

test.each(['NFC', 'NFD'])('removes diacritics from %s text', form => {
  expect(createSearchKey('Đường trắng'.normalize(form))).toBe('duong trang');
});

test('treats punctuation as a word separator', () => {
  expect(createSearchKey(' Coca-Cola (lon) ')).toBe('coca cola lon');
});
