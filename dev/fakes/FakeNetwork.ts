import { AxiosError, type AxiosAdapter } from 'axios';
import type { NetworkMonitor } from '../../src/services/network/NetworkMonitor';

/** Airplane mode on demand: while offline, it fails every request and tells its subscribers. */
export class FakeNetwork implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return config =>
      this.isOnline ? adapter(config) : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }
}
