import { act, renderHook } from '@testing-library/react-native';
import { usePagedList } from './usePagedList';

const values = Array.from({ length: 20_000 }, (_, index) => index);

test('reaching the end adds one page', () => {
  const { result } = renderHook(() => usePagedList(values, ''));

  act(() => result.current.onEndReached());

  expect(result.current.data).toHaveLength(180);
});

test('a new filter returns to the first page', () => {
  const { result, rerender } = renderHook((filterKey: string) => usePagedList(values, filterKey), { initialProps: '' });
  act(() => result.current.onEndReached());

  rerender('milk');

  expect(result.current.data).toHaveLength(90);
});
