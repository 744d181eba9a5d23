import { addDays, getBusinessDate, isOpenSignatureRequest, normalizePhone } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../src/features/auth/tables';
import { selectShops } from '../src/features/shops/findShop';
import type { Shop } from '../src/features/shops/schemas';
import { listShopRequestRows } from '../src/features/signatures/findSignatureRequests';
import { activateRequest, rejectRequest, startVerification } from '../src/features/signatures/operations/reviewRequest';
import { createNotFoundError } from '../src/http/ApiError';
import type { App } from '../src/http/createHttpApp';
import { fakeIssuerModes } from '../test/FakeInvoiceIssuer';
import type { DevDependencies } from './createDevDependencies';
import { createSelfSignedCredential } from './createSelfSignedCredential';

const REJECTION_REASON = 'Tên đăng ký chưa khớp với giấy phép kinh doanh.';

const reviewSchema = z.object({
  phone: z.string(),
  action: z.enum(['verify', 'reject', 'activate']),
  validDayCount: z.int().min(0).default(365),
});
const issuerModeSchema = z.object({ phone: z.string(), mode: z.enum(fakeIssuerModes) });

export function registerInvoiceDevRoutes(app: App, dependencies: DevDependencies): void {
  const { database, clock, invoiceIssuer } = dependencies;

  async function getShopByPhone(phone: string): Promise<Shop> {
    const [shop] = await selectShops(database, eq(users.phone, normalizePhone(phone) ?? ''));
    if (!shop) {
      throw createNotFoundError('A shop for phone', phone);
    }
    return shop;
  }

  app.post('/dev/signature-review', async context => {
    const { phone, action, validDayCount } = reviewSchema.parse(await context.req.json());
    const request = (await listShopRequestRows(database, (await getShopByPhone(phone)).id)).find(
      isOpenSignatureRequest,
    );
    if (!request) {
      throw createNotFoundError('An open signature request for phone', phone);
    }
    const validUntil = addDays(getBusinessDate(clock.now()), validDayCount);
    const actions = {
      verify: () => startVerification(dependencies, request.id),
      reject: () => rejectRequest(dependencies, request.id, REJECTION_REASON),
      activate: async () =>
        activateRequest(dependencies, request.id, await createSelfSignedCredential(request.taxCode, validUntil)),
    };
    return context.json({ status: (await actions[action]()).status });
  });

  app.post('/dev/invoice-issuer', async context => {
    const { phone, mode } = issuerModeSchema.parse(await context.req.json());
    const { taxCode } = await getShopByPhone(phone);
    if (taxCode === null) {
      throw createNotFoundError('A tax code for phone', phone);
    }
    invoiceIssuer.modesByTaxCode.set(taxCode, mode);
    return context.json({ mode });
  });
}
