import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fill, press } from '../../../../test/renderApp';
import { emitChangeHint, renderProfiledApp, type RenderProfiler } from '../../../../test/renderProfiledApp';
import { addCatalogProduct } from '../../../../test/server/catalog';
import { InMemoryServer } from '../../../../test/server/InMemoryServer';
import { TestPhone } from '../../../../test/TestPhone';
import { SourceScreen } from './SourceScreen';

const SEARCH_LABEL = 'Search goods, suppliers';
const PAGE_SIZE = 20;

/** Opens Source with "Cola 1" in the cart. */
async function openSource(productCount = 3, phone = new TestPhone()): Promise<RenderProfiler & { phone: TestPhone }> {
  await phone.signIn();
  for (let index = 1; index <= productCount; index += 1) {
    addCatalogProduct(phone.server, { name: `Cola ${index}`, popularity: productCount - index });
  }
  const profiler = await renderProfiledApp(phone, SourceScreen);
  await press('Source', 'tab');
  await userEvent.press(await screen.findByLabelText('Add Cola 1'));
  return { ...profiler, phone };
}

function countSearchRequests(phone: TestPhone): number {
  return phone.server.requestLog.filter(endpoint => endpoint === 'searchCatalog').length;
}

test('a keystroke and its response render no text while the matches stay the same', async () => {
  const { listRenderedTexts, phone } = await openSource();

  const texts = await listRenderedTexts(async () => {
    await fill(SEARCH_LABEL, 'c');
    await waitFor(() => expect(countSearchRequests(phone)).toBe(2));
    await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  });

  expect(texts).toEqual([]);
});

test('adding a product renders only its stepper and the cart bar', async () => {
  const { listRenderedTexts } = await openSource();

  expect(await listRenderedTexts(() => press('Add Cola 2'))).toEqual(['12', '2 products', '240.000', 'View cart']);
});

test('stepping a quantity renders only its stepper and the cart bar', async () => {
  const { listRenderedTexts } = await openSource();

  expect(await listRenderedTexts(() => press('More Cola 1'))).toEqual(['24', '1 product', '240.000', 'View cart']);
});

test('the next page renders only its own tile', async () => {
  const server = new InMemoryServer();
  let releaseNextPage = (): void => undefined;
  const nextPageRelease = new Promise<void>(resolve => (releaseNextPage = resolve));
  const phone = new TestPhone(server, async request => {
    if (request.url === '/catalog' && countSearchRequests(phone) > 0) {
      await nextPageRelease;
    }
    return server.adapter(request);
  });
  const { listRenderedTexts } = await openSource(PAGE_SIZE + 1, phone);

  const texts = await listRenderedTexts(() => {
    releaseNextPage();
    return screen.findByText('Cola 21');
  });

  expect(texts).toEqual(['C2', 'Cola 21', '10.000', '/', 'Thùng 12 lon', 'Min. 12 lon', 'Đại lý Bến Mây', 'Add']);
});

test('a sync cycle without changes renders no text', async () => {
  const { listRenderedTexts, phone } = await openSource();

  expect(await listRenderedTexts(() => emitChangeHint(phone))).toEqual([]);
});
