import { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import type { SeededRandom } from '../../server/dev/seed/seededRandom';
import { sendRequest } from './sendRequest';

const networkFaults = ['dropRequest', 'dropResponse', 'expireToken', 'proxyPage'] as const;

/** Decides which requests and storage writes of one phone fail. */
export class FaultInjector {
  /** The chance of a fault for each request and each write. */
  faultPercent = 0;
  /** After this many requests and writes all further ones fail, as if the process had died. */
  operationsUntilCrash = Infinity;
  /** Runs after the server has handled a request, and before the phone receives the response. */
  onResponsePending: (response: AxiosResponse<string>) => Promise<void> = () => Promise.resolve();
  private isTokenExpired = false;

  constructor(
    private readonly serverUrl: string,
    private readonly random: SeededRandom,
  ) {}

  readonly shouldFailWrite = (): boolean => this.operationsUntilCrash-- <= 0 || this.drawFault();

  readonly adapter: AxiosAdapter = async config => {
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const fault = this.drawFault() ? this.random.pickElement(networkFaults) : undefined;
    if (this.operationsUntilCrash-- <= 0 || fault === 'dropRequest') {
      throw networkError;
    }
    if (fault === 'proxyPage') {
      return { status: 200, statusText: '', headers: {}, config, data: '<html>Nạp tiền để tiếp tục</html>' };
    }
    this.isTokenExpired = config.url !== '/auth/refresh' && (this.isTokenExpired || fault === 'expireToken');
    if (this.isTokenExpired) {
      config.headers.setAuthorization('Bearer expired');
    }
    const response = await sendRequest(this.serverUrl, config);
    await this.onResponsePending(response);
    if (fault === 'dropResponse') {
      throw networkError;
    }
    if (response.status !== 200) {
      throw new AxiosError(`Status ${response.status}`, undefined, config, undefined, response);
    }
    return response;
  };

  private drawFault(): boolean {
    return this.random.getInteger(1, 100) <= this.faultPercent;
  }
}
