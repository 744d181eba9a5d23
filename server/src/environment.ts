import { normalizeTaxCode } from '@tiemloc/domain';
import { z } from 'zod';
import { DEFAULT_DELETION_WINDOW_DAYS } from './dependencies';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 10;

const secretSchema = z
  .string()
  .refine(
    secret => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
    `Expected at least ${MIN_SECRET_LENGTH} random characters; generate them with: openssl rand -base64 32`,
  );

const taxCodeSchema = z.string().refine(text => normalizeTaxCode(text) === text, 'Expected a valid tax code');

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Expected a postgres:// URL' }),
});

/** docs/deployment.md describes each setting. */
export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SERVER_SECRET: secretSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
  DELETION_WINDOW_DAYS: z.coerce.number().int().min(1).max(365).default(DEFAULT_DELETION_WINDOW_DAYS),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  SMPP_URL: z.url({ protocol: /^s?smpp$/, error: 'Expected an smpp:// or ssmpp:// URL' }),
  SMPP_SYSTEM_ID: z.string(),
  SMPP_PASSWORD: z.string(),
  SMPP_SENDER_NAME: z.string().max(11),
  INVOICE_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'Expected an http(s):// URL' }),
  INVOICE_GATEWAY_TOKEN: z.string(),
  INVOICE_GATEWAY_TAX_CODE: taxCodeSchema,
  INVOICE_PROVIDER_TAX_CODE: taxCodeSchema,
});

class EnvironmentError extends Error {}

/** An empty variable counts as unset. The error names each invalid variable and never quotes a value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(setVariables);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = path.join('.');
      return `  ${name}: ${name in setVariables ? message : 'Required, but not set'}`;
    });
    throw new EnvironmentError(['Invalid environment variables:', ...lines].join('\n'));
  }
  return result.data;
}

export function readEnvironmentOrExit<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  try {
    return parseEnvironment(schema, process.env);
  } catch (error) {
    console.error(error instanceof EnvironmentError ? error.message : error);
    process.exit(1);
  }
}
