import { z } from '@hono/zod-openapi';
import { normalizePhone, signInRules } from '@tiemloc/domain';
import { createNormalizedSchema } from '../../http/schemas';
import { shopSchema } from '../shops/schemas';

const phoneSchema = createNormalizedSchema(normalizePhone, 'Expected a Vietnamese mobile number');

export const codeRequestSchema = z.object({ phone: phoneSchema }).openapi('CodeRequest');

export const codeVerificationSchema = z
  .object({ phone: phoneSchema, code: z.string().max(signInRules.codeLength * 2) })
  .openapi('CodeVerification');

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) }).openapi('RefreshRequest');

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() }).openapi('Tokens');

export const signInSchema = z
  .object({
    ...tokensSchema.shape,
    user: z.object({ id: z.string(), phone: z.string() }),
    /** Unique among the account's devices. */
    receiptPrefix: z.string(),
    /** Absent until the user has completed Shop setup. */
    shop: shopSchema.optional(),
  })
  .openapi('SignIn');

export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type SignIn = z.infer<typeof signInSchema>;
