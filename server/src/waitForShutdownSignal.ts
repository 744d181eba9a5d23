/** Resolves on SIGINT or SIGTERM. Repeated signals are ignored, because npm and tsx each forward their own copy. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
