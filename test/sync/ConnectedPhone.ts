import axios from 'axios';
import type { SeededRandom } from '../../server/dev/seed/seededRandom';
import { api } from '../../src/shared/api/generated';
import { signIn } from '../../src/shared/redux/session/signIn';
import { createShop } from '../../src/shared/redux/shop/shopOperations';
import { runStorageTask } from '../../src/shared/sync/runStorageTask';
import { TestPhone } from '../TestPhone';
import { FaultInjector } from './FaultInjector';

const RANDOM_FAULT_PERCENT = 12;

/** A TestPhone that talks to the real server through a FaultInjector. */
export class ConnectedPhone extends TestPhone {
  readonly faults: FaultInjector;

  constructor(
    serverUrl: string,
    private readonly phoneNumber: string,
    random: SeededRandom,
  ) {
    const faults = new FaultInjector(serverUrl, random);
    super(undefined, faults.adapter);
    this.faults = faults;
    this.storage.shouldFailWrite = faults.shouldFailWrite;
  }

  override async signIn(): Promise<void> {
    const phone = this.phoneNumber;
    await this.dispatch(api.endpoints.requestCode.initiate({ codeRequest: { phone } }, { track: false })).unwrap();
    const { data } = await axios.get<{ code: string }>('/dev/sms-code', {
      params: { phone },
      adapter: this.faults.adapter,
    });
    await this.dispatch(signIn({ phone, code: data.code }));
    if (this.state.session.status === 'needsShop') {
      await this.dispatch(createShop({ name: 'Tạp hóa Mẫu', ownerName: 'Hạnh', province: '79', address: '12 Lê Lợi' }));
    }
  }

  /** Ends the session on the server, so that the refresh token is rejected. */
  async revokeSession(): Promise<void> {
    await this.dispatch(api.endpoints.signOut.initiate(undefined, { track: false }));
  }

  /** Injects random faults into `run` and into the writes that it queues, which then end before any restart. */
  async runWithFaults(run: () => Promise<unknown>, operationsUntilCrash = Infinity): Promise<void> {
    this.faults.faultPercent = RANDOM_FAULT_PERCENT;
    this.faults.operationsUntilCrash = operationsUntilCrash;
    await run();
    await this.dispatch(runStorageTask(() => Promise.resolve()));
    this.faults.faultPercent = 0;
    this.faults.operationsUntilCrash = Infinity;
  }
}
