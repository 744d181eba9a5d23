import { removePersonalData } from './removePersonalData';

test('redacts numbers and tokens in exception messages', () => {
  const value = 'Failed for +84 912 345 678 with eyJhbGciOiJIUzI1NiJ9eyJzdWIiOiIxIn0.c2lnbmF0dXJl';

  const event = removePersonalData({ type: undefined, exception: { values: [{ type: 'Error', value }] } });

  expect(event.exception?.values).toEqual([{ type: 'Error', value: 'Failed for [number] with [token]' }]);
});

test('drops the fields that can hold input', () => {
  const event = removePersonalData({
    type: undefined,
    user: { id: '1' },
    request: { url: '/sales' },
    extra: { name: 'Hạnh' },
    breadcrumbs: [{ message: 'Hạnh' }],
  });

  expect(Object.keys(event).sort()).toEqual(['exception', 'message', 'type']);
});
