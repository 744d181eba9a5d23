export interface SmsSender {
  /** Resolves when the carrier has accepted the message. `phone` is in E.164 form. */
  send(phone: string, text: string): Promise<void>;
}
