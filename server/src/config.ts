import {z} from 'zod';

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({protocol, error: `must be a URL like ${example}`});
}

function createRangeSchema(min: number, max: number) {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;
const httpUrlSchema = createUrlSchema(/^https?$/, 'https://till.example.com');
const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const configSchema = z
  .object({
    DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user@host:5432/plumtill'),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
    MAIL_FROM: z.string('must be an e-mail address').regex(/\S@\S/),
    PUBLIC_URL: httpUrlSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: createRangeSchema(0, 65_535).default(3000),
    AUTH_RATE_LIMIT_PER_MINUTE: createRangeSchema(1, 1_000_000_000).default(30),
    TRUST_PROXY: z.string().transform(splitList).pipe(z.array(proxySchema)).default([]),
    CORS_ORIGINS: z.string().transform(splitList).pipe(z.array(httpUrlSchema)).default([]),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  })
  .transform(settings => ({
    databaseUrl: settings.DATABASE_URL,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL.replace(/\/+$/, ''),
    host: settings.HOST,
    port: settings.PORT,
    authRateLimitPerMinute: settings.AUTH_RATE_LIMIT_PER_MINUTE,
    trustedProxies: settings.TRUST_PROXY,
    corsOrigins: settings.CORS_ORIGINS.map(url => new URL(url).origin),
    logLevel: settings.LOG_LEVEL,
  }));

export type Config = z.output<typeof configSchema>;

/** Throws an Error that names each invalid setting, but no value: URLs contain passwords. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings);
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return name in settings ? `${name} ${issue.message}` : `${name} is required`;
  });
  throw new Error(messages.join('; '));
}
