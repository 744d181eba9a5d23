import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openPrayers(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await press('More', 'tab');
  await press('Prayers');
  return phone;
}

test("a prayer has the owner, the address and today's lunar date filled in, in Vietnamese", async () => {
  await openPrayers();
  await press(/^Opening a new shop/);

  expect(await screen.findByText(/^Tín chủ con là/)).toHaveTextContent(
    'Tín chủ con là Hạnh, trông coi Tạp hóa Mẫu, tại 12 Đường Số 1, Hồ Chí Minh. Hôm nay là ngày Mùng 3 tháng Chạp năm Bính Ngọ.',
  );
});

test('the bookmarked list shows only bookmarked prayers', async () => {
  await openPrayers();
  await press('Bookmark Opening a new shop');
  await press('Bookmarked', 'radio');

  expect(await screen.findByText('Opening a new shop')).toBeOnTheScreen();
  expect(screen.queryByText('Moving the shop')).toBeNull();
});

test('a bookmark reaches the server', async () => {
  const phone = await openPrayers();
  await press('Bookmark Opening a new shop');

  await waitFor(() =>
    expect(phone.serverShop.list('prayerBookmarks')).toEqual([{ id: 'khai-truong', isBookmarked: true }]),
  );
});

test('the chosen type size applies to the next prayer', async () => {
  await openPrayers();
  await press(/^Opening a new shop/);
  await press('Larger');
  await press('Back');
  await press(/^Moving the shop/);

  expect(await screen.findByText(/^Vì việc làm ăn/)).toHaveStyle({ fontSize: 24 });
});
