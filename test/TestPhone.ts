import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { createFakeDependencies, type FakeDependencies } from '../dev/fakes/createFakeDependencies';
import { api, type Item, type ItemInput, type Sale } from '../src/shared/api/generated';
import type { AppDispatch } from '../src/shared/redux/AppThunk';
import { createItemLine } from '../src/shared/redux/counter/Cart';
import { completeSale } from '../src/shared/redux/counter/completeSale';
import { lineAdded } from '../src/shared/redux/counter/counterSlice';
import { createStore, type AppStore } from '../src/shared/redux/createStore';
import { createItemRecord } from '../src/shared/redux/items/createItemRecord';
import { countStock, saveItem } from '../src/shared/redux/items/itemOperations';
import type { RootState } from '../src/shared/redux/rootReducer';
import { restoreSession } from '../src/shared/redux/session/restoreSession';
import { signIn } from '../src/shared/redux/session/signIn';
import { createShop } from '../src/shared/redux/shop/shopOperations';
import { synchronize } from '../src/shared/sync/synchronize';
import { FakeStorage } from './FakeStorage';
import { InMemoryServer } from './server/InMemoryServer';
import type { ShopData } from './server/ShopData';

export const TEST_PHONE_NUMBER = '+84912345678';
export const TEST_NOW = '2027-01-10T09:30:00+07:00';

/** The app's real store and sync code on fake hardware, with no screens. It syncs only when told to. */
export class TestPhone {
  readonly storage = new FakeStorage();
  readonly reportedErrors: unknown[] = [];
  readonly dependencies: FakeDependencies;
  /** Replaced by `restart`. */
  store: AppStore;

  constructor(
    readonly server = new InMemoryServer(),
    httpAdapter: AxiosAdapter = server.adapter,
  ) {
    const crashReporter = { report: (error: unknown) => void this.reportedErrors.push(error) };
    this.dependencies = createFakeDependencies({
      apiUrl: '',
      httpAdapter,
      openStorage: this.storage.open,
      crashReporter,
    });
    this.dependencies.clock.setNow(TEST_NOW);
    server.clock.setNow(TEST_NOW);
    this.store = createStore(this.dependencies);
  }

  get dispatch(): AppDispatch {
    return this.store.dispatch;
  }

  get state(): RootState {
    return this.store.getState();
  }

  /** The open shop's records on the server. */
  get serverShop(): ShopData {
    const shop = this.server.usersByPhone.get(this.state.session.account?.phone ?? TEST_PHONE_NUMBER)?.shop;
    if (!shop) {
      throw new Error('The signed-in user has no shop on the server');
    }
    return shop;
  }

  setOnline(isOnline: boolean): void {
    this.dependencies.networkMonitor.setOnline(isOnline);
  }

  sync(): Promise<boolean> {
    return this.dispatch(synchronize());
  }

  /** Discards everything that is only in memory. */
  async restart(): Promise<void> {
    this.store = createStore(this.dependencies);
    await this.dispatch(restoreSession());
  }

  async signIn(phone = TEST_PHONE_NUMBER): Promise<void> {
    await this.dispatch(api.endpoints.requestCode.initiate({ codeRequest: { phone } }, { track: false })).unwrap();
    await this.dispatch(signIn({ phone, code: this.server.codesByPhone.get(phone) ?? '' }));
    if (this.state.session.status === 'needsShop') {
      await this.dispatch(
        createShop({ name: 'Tạp hóa Mẫu', ownerName: 'Hạnh', province: '79', address: '12 Đường Số 1' }),
      );
    }
    await this.sync();
  }

  async addItem({ stock = 0, ...fields }: Partial<ItemInput> & { stock?: number } = {}): Promise<Item> {
    const itemInput: ItemInput = { name: 'Rice 5kg', unit: 'bag', sellPriceVnd: 110_000, vatRate: 0, ...fields };
    const item = createItemRecord(randomUUID(), itemInput);
    await this.dispatch(saveItem(item.id, itemInput));
    await this.dispatch(countStock(item, stock));
    return item;
  }

  async sell(item: Item, qty = 1): Promise<Sale> {
    this.dispatch(lineAdded(createItemLine(item, qty)));
    const sale = await this.dispatch(completeSale({ payMethod: 'cash' }));
    if (!sale) {
      throw new Error('completeSale recorded no sale');
    }
    return sale;
  }
}

/** Pass another phone's server to get a second phone of the same shop. */
export async function createSignedInPhone(server?: InMemoryServer): Promise<TestPhone> {
  const phone = new TestPhone(server);
  await phone.signIn();
  return phone;
}
