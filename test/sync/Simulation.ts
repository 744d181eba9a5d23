import { addDays, getBusinessDate, getStartOfDay, type BusinessDate } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import { SeededRandom } from '../../server/dev/seed/seededRandom';
import type { Customer, Item } from '../../src/shared/api/generated';
import { RuleError } from '../../src/shared/RuleError';
import { saveCustomer } from '../../src/shared/redux/customers/customerOperations';
import { StorageError } from '../../src/shared/sync/JsonStorage';
import { selectRejectedEntries } from '../../src/shared/sync/syncSelectors';
import { ConnectedPhone } from './ConnectedPhone';
import { correctionActions, sellItems, type OwnerAction } from './ownerActions';
import { readPhoneSales } from './readFigures';
import type { ShopEvent } from './ShopModel';

const ITEM_PRICES_VND = [4000, 18_000, 110_000];
const FIRST_DAY_OFFSET = -10;
const stepKinds = ['act', 'act', 'act', 'act', 'sync', 'sync', 'sync', 'crash', 'openSales', 'changeSession'] as const;

let shopCount = 0;

/** One shop, its phones, and the events that those phones confirmed to the owner. */
export class Simulation {
  readonly random: SeededRandom;
  readonly phones: ConnectedPhone[];
  /** The server's clock is real and its feed omits old sales, so the dates are relative to today. */
  readonly dates: BusinessDate[] = [addDays(getBusinessDate(new Date()), FIRST_DAY_OFFSET)];
  /** Returns the actions other than sales that the owner takes on `phone`. */
  listCorrectionActions: (phone: ConnectedPhone) => OwnerAction[] = () => Object.values(correctionActions);
  private readonly items: Item[] = [];
  private readonly customers: Customer[] = [];
  private readonly confirmedEvents: { event: ShopEvent; entryId: string | undefined }[] = [];

  constructor(serverUrl: string, seed: string, phoneCount: number) {
    const phoneNumber = `+84${970_000_000 + ++shopCount}`;
    this.random = new SeededRandom(seed);
    this.phones = Array.from({ length: phoneCount }, () => new ConnectedPhone(serverUrl, phoneNumber, this.random));
  }

  get date(): BusinessDate {
    return this.dates.at(-1) ?? '';
  }

  async openShop(): Promise<void> {
    for (const phone of this.phones) {
      phone.dependencies.clock.setNow(getStartOfDay(this.date));
      await phone.restart();
      await phone.signIn();
    }
    for (const sellPriceVnd of ITEM_PRICES_VND) {
      await this.addItem(sellPriceVnd);
    }
    for (const name of ['Chị Lan', 'Anh Tư']) {
      await this.addCustomer(name);
    }
    await this.syncAllPhones();
  }

  async addItem(sellPriceVnd: number): Promise<void> {
    const phone = this.random.pickElement(this.phones);
    this.items.push(await phone.addItem({ name: `Hàng ${sellPriceVnd}`, sellPriceVnd, vatRate: 8 }));
  }

  async addCustomer(name: string): Promise<void> {
    const customer = { id: randomUUID(), name, phone: null };
    await this.random.pickElement(this.phones).dispatch(saveCustomer(customer));
    this.customers.push(customer);
  }

  startNextDay(): void {
    this.dates.push(addDays(this.date, 1));
  }

  /** An action whose write fails shows an error, so it must leave no trace. */
  async runAction(phone: ConnectedPhone, action: OwnerAction): Promise<void> {
    const { random, items, customers, date } = this;
    phone.dependencies.clock.setNow(new Date(getStartOfDay(date).getTime() + (1 + this.confirmedEvents.length) * 1000));
    try {
      const event = await action(phone, { random, items, customers, date });
      if (event) {
        this.confirmedEvents.push({ event, entryId: phone.state.sync.outbox.at(-1)?.id });
      }
    } catch (error) {
      if (!(error instanceof StorageError || error instanceof RuleError)) {
        throw error;
      }
    }
  }

  async runRandomStep(): Promise<void> {
    const phone = this.random.pickElement(this.phones);
    switch (this.random.pickElement(stepKinds)) {
      case 'act':
        return phone.runWithFaults(() => this.runRandomAction(phone));
      case 'sync':
        return phone.runWithFaults(() => this.syncWhileActing(phone));
      case 'crash':
        await phone.runWithFaults(
          () => this.runRandomAction(phone).then(() => phone.sync()),
          this.random.getInteger(0, 12),
        );
        return phone.restart();
      case 'openSales':
        // A revoked session fails the request for sales that the phone lacks.
        return void (await Promise.allSettled([readPhoneSales(phone, this.dates)]));
      case 'changeSession':
        return phone.state.session.isExpired ? phone.signIn() : this.revokeSessionRarely(phone);
    }
  }

  /** Without faults. In the second round each phone pulls what the others uploaded in the first. */
  async syncAllPhones(): Promise<void> {
    for (const phone of [...this.phones, ...this.phones]) {
      if (!(await phone.sync()) && phone.state.session.isExpired) {
        await phone.signIn();
        await phone.sync();
      }
    }
  }

  /** A rejected event is one that a phone shows as rejected. The test checks that it had a conflict. */
  partitionEvents(): { acceptedEvents: ShopEvent[]; rejectedEvents: ShopEvent[] } {
    const rejectedIds = this.phones.flatMap(phone => selectRejectedEntries(phone.state).map(entry => entry.id));
    const listEvents = (isRejected: boolean): ShopEvent[] =>
      this.confirmedEvents
        .filter(({ entryId = '' }) => rejectedIds.includes(entryId) === isRejected)
        .map(({ event }) => event);
    return { acceptedEvents: listEvents(false), rejectedEvents: listEvents(true) };
  }

  private runRandomAction(phone: ConnectedPhone): Promise<void> {
    const isSale = this.random.getInteger(1, 5) <= 2;
    return this.runAction(phone, isSale ? sellItems : this.random.pickElement(this.listCorrectionActions(phone)));
  }

  private async syncWhileActing(phone: ConnectedPhone): Promise<void> {
    phone.faults.onResponsePending = async () => {
      if (this.random.getInteger(1, 5) === 1) {
        await this.runRandomAction(phone);
      }
    };
    await phone.sync();
    phone.faults.onResponsePending = () => Promise.resolve();
  }

  private async revokeSessionRarely(phone: ConnectedPhone): Promise<void> {
    if (this.random.getInteger(1, 4) === 1) {
      await phone.revokeSession();
    }
  }
}

export async function createSimulation(serverUrl: string, seed: string, phoneCount: number): Promise<Simulation> {
  const simulation = new Simulation(serverUrl, seed, phoneCount);
  await simulation.openShop();
  return simulation;
}
