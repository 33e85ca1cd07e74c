import { z } from 'zod';

const required = z.string({ error: 'is not set' });
const address = (protocol: RegExp, example: string): z.ZodString =>
  required.check(z.url({ protocol, error: `must be an address such as ${example}` }));
const list = z
  .string()
  .default('')
  .transform((text) =>
    text
      .split(',')
      .map((entry) => entry.trim())
      .filter(Boolean),
  );

const environment = z
  .object({
    DATABASE_URL: required,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number({ error: 'must be a number' }).int().min(0).max(65_535).default(8080),
    PUBLIC_URL: address(/^https?$/, 'https://fairpenny.example'),
    APP_SECRET: required.min(32, 'must have at least 32 characters'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example'),
    MAIL_FROM: required,
    PHOTO_DIR: required,
    PHOTO_QUOTA_MB: z.coerce.number({ error: 'must be a number' }).positive().default(2048),
    RATES_SOURCES: list,
    BANKS_FILE: z.string().optional(),
    TRUSTED_PROXIES: list,
    APPLE_APP_IDS: list,
    ANDROID_CERT_FINGERPRINTS: list,
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .transform((env) => ({
    databaseUrl: env.DATABASE_URL,
    host: env.HOST,
    port: env.PORT,
    publicUrl: new URL(env.PUBLIC_URL).origin,
    appSecret: env.APP_SECRET,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    photoDir: env.PHOTO_DIR,
    photoQuotaMb: env.PHOTO_QUOTA_MB,
    ratesSources: env.RATES_SOURCES,
    banksFile: env.BANKS_FILE,
    trustedProxies: env.TRUSTED_PROXIES,
    appleAppIds: env.APPLE_APP_IDS,
    androidCertFingerprints: env.ANDROID_CERT_FINGERPRINTS,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.infer<typeof environment>;

/** Throws one line for each setting that is missing or wrong. An empty value counts as missing. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  throw new Error(parsed.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
}
