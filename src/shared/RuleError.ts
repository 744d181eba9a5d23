/** A business rule that the device enforced. Its code is translated like the server's error codes. */
export class RuleError extends Error {
  override name = 'RuleError';

  constructor(
    readonly code: string,
    message: string,
    readonly details?: object,
  ) {
    super(message);
  }
}
