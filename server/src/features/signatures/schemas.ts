import { z } from '@hono/zod-openapi';
import { limits, normalizeIdNumber, signatureStatuses } from '@tiemloc/domain';
import { createNormalizedSchema, createTextSchema, priceSchema } from '../../http/schemas';
import { taxCodeSchema } from '../shops/schemas';

const MAX_PEM_LENGTH = 20_000;
const MAX_MONTH_COUNT = 60;

const statusSchema = z.enum(signatureStatuses);
const packageIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/);

export const packageParamsSchema = z.object({ id: packageIdSchema });

const packageShape = {
  monthCount: z.int().min(1).max(MAX_MONTH_COUNT),
  priceVnd: priceSchema,
  listPriceVnd: priceSchema.describe("The certificate authority's own price"),
  isOffered: z.boolean(),
};

export const packageInputSchema = z.object(packageShape).openapi('SignaturePackageInput');
export const packageSchema = z.object({ id: z.string(), ...packageShape }).openapi('SignaturePackage');
export const packageListSchema = z.object({ packages: z.array(packageSchema) }).openapi('SignaturePackageList');

export const signatureInputSchema = z
  .object({
    legalName: createTextSchema(limits.nameLength),
    taxCode: taxCodeSchema,
    idNumber: createNormalizedSchema(normalizeIdNumber, 'Expected a 12-digit ID number'),
    package: packageIdSchema.describe('An id from GET /signature-packages'),
  })
  .openapi('SignatureInput');

const signatureRequestShape = {
  id: z.string(),
  shopId: z.string(),
  legalName: z.string(),
  taxCode: z.string(),
  idNumber: z.string().describe('Masked, except for the last 4 digits'),
  package: z.string(),
  monthCount: z.int(),
  priceVnd: z.int(),
  status: statusSchema,
  statusHistory: z.array(z.object({ status: statusSchema, at: z.iso.datetime() })),
  rejectionReason: z.string().nullable(),
  validUntil: z.iso.date().nullable(),
  createdAt: z.iso.datetime(),
};

export const signatureRequestSchema = z.object(signatureRequestShape).openapi('SignatureRequest');

export const signatureRequestListSchema = z
  .object({ requests: z.array(signatureRequestSchema) })
  .openapi('SignatureRequestList');

export const signatureQuerySchema = z.object({ status: statusSchema.optional() });

export const verificationSchema = z
  .object({ ...signatureRequestShape, idNumber: z.string().describe('Unmasked'), ownerPhone: z.string() })
  .openapi('SignatureVerification');

export const rejectionSchema = z
  .object({ reason: createTextSchema(limits.reasonLength) })
  .openapi('SignatureRejection');

/** The audit log stores the validated body as JSON, so `toJSON` keeps the private key out of it. */
export const credentialSchema = z
  .object({ certificatePem: z.string().max(MAX_PEM_LENGTH), privateKeyPem: z.string().max(MAX_PEM_LENGTH) })
  .openapi('SigningCredential')
  .transform(credential => ({ ...credential, toJSON: () => 'redacted' }));

export type SignaturePackage = z.infer<typeof packageSchema>;
export type SignatureInput = z.infer<typeof signatureInputSchema>;
export type SignatureRequest = z.infer<typeof signatureRequestSchema>;
export type SignatureVerification = z.infer<typeof verificationSchema>;
export type SigningCredential = z.input<typeof credentialSchema>;
