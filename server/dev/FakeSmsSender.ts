import type { SmsSender } from '../src/features/auth/SmsSender';

/** Keeps the last message of each phone instead of sending it. */
export class FakeSmsSender implements SmsSender {
  private readonly lastTextByPhone = new Map<string, string>();

  constructor(private readonly onSend?: (phone: string, text: string) => void) {}

  send(phone: string, text: string): Promise<void> {
    this.lastTextByPhone.set(phone, text);
    this.onSend?.(phone, text);
    return Promise.resolve();
  }

  /** `phone` is in E.164 form. */
  findLastCode(phone: string): string | undefined {
    return this.lastTextByPhone.get(phone)?.match(/\d{6}/)?.[0];
  }
}
