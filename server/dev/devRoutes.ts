import { normalizePhone } from '@tiemloc/domain';
import { createNotFoundError } from '../src/http/ApiError';
import type { App } from '../src/http/createHttpApp';
import { registerPictureRoutes } from './catalog/pictureRoutes';
import type { DevDependencies } from './createDevDependencies';

export function registerDevRoutes(app: App, { smsSender }: DevDependencies): void {
  registerPictureRoutes(app);
  app.get('/dev/sms-code', context => {
    // An unescaped "+" arrives as a space, which normalizePhone ignores.
    const phone = context.req.query('phone') ?? '';
    const code = smsSender.findLastCode(normalizePhone(phone) ?? '');
    if (code === undefined) {
      throw createNotFoundError('A code for phone', phone);
    }
    return context.json({ code });
  });
}
