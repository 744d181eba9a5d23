import smpp, { type Pdu, type Session } from 'smpp';

function getStatusName(status: number): string {
  return Object.keys(smpp.errors).find(name => smpp.errors[name] === status) ?? String(status);
}

/** Resolves on a successful response. A timeout is emitted as an error of `session`, whose connection is presumed dead. */
export function sendSmppRequest(session: Session, request: Pdu, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = (failureReason?: string): void => {
      clearTimeout(timeout);
      session.off('error', handleError).off('close', handleClose);
      if (failureReason === undefined) {
        resolve();
      } else {
        reject(new Error(`SMPP ${request.command} failed: ${failureReason}`));
      }
    };
    const handleError = (error: Error): void => settle(error.message || error.name);
    const handleClose = (): void => settle('the connection closed');
    const handleResponse = ({ command_status: status }: Pdu): void =>
      settle(status === 0 ? undefined : getStatusName(status));
    const timeout = setTimeout(() => session.emit('error', new Error(`no response in ${timeoutMs} ms`)), timeoutMs);

    session.on('error', handleError).on('close', handleClose);
    if (!session.send(request, handleResponse)) {
      handleClose();
    }
  });
}
