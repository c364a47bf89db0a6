import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const positiveInteger = z.coerce.number().int().positive();

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  MODEL_BASE_URL: httpUrl,
  MODEL_NAME: z.string(),
  MODEL_API_KEY: z.string(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  TRUSTED_PROXIES: z.string().optional(),
  ADDRESS_HOURLY_LIMIT: positiveInteger.default(120),
  GLOBAL_DAILY_LIMIT: positiveInteger.default(5_000),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names every missing or invalid setting, and none of their values. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = configSchema.safeParse(settings);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in settings ? `${name}: ${issue.message}` : `${name} is not set`;
  });
  throw new Error(`Invalid settings: ${problems.join('; ')}`);
}
