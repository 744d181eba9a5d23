import type { Dependencies } from './dependencies';
import { startPushServer } from './features/push/startPushServer';
import type { App } from './http/createHttpApp';
import { startHttpServer, type ListenAddress, type RunningServer } from './http/startHttpServer';
import { startJobWorker } from './jobs/startJobWorker';

/** Starts everything that an instance runs. `stop` waits for the requests and jobs in progress. */
export async function startServer(
  app: App,
  dependencies: Dependencies,
  address: ListenAddress,
): Promise<RunningServer> {
  const jobWorker = await startJobWorker(dependencies);
  const pushServer = startPushServer(dependencies);
  try {
    const httpServer = await startHttpServer(app, address, pushServer.handleUpgrade);
    return {
      url: httpServer.url,
      stop: async () => {
        await Promise.all([httpServer.stop(), pushServer.stop(), jobWorker.stop()]);
      },
    };
  } catch (error) {
    // Each holds a connection, which would keep the process alive.
    await Promise.all([pushServer.stop(), jobWorker.stop()]);
    throw error;
  }
}
