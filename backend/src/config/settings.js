import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../http/errors.js';

const schema = z
  .object({
    PORT: z.coerce.number({ error: 'must be a number' }).int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('var'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://' })
      .optional(),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must be an address such as https://trips.example.org', abort: true })
      .refine((url) => new URL(url).pathname === '/', { error: 'must have no path' })
      .optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    CORS_ORIGINS: z.string().optional(),
    BILLING: z.enum(['local', 'off']).optional(),
    RATE_LIMITS: z.enum(['on', 'off']).default('on'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => Boolean(env.TLS_CERT) === Boolean(env.TLS_KEY), {
    path: ['TLS_KEY'],
    error: 'must be set together with TLS_CERT',
  });

/** `true` means one proxy: trusting every hop would let a client choose its own address. */
function proxyTrust(value) {
  if (!value || value === 'false') return false;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : value;
}

export function readSettings(environment) {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `  ${issue.path[0]}: ${issue.message}`);
    throw new OperatorError(['These settings need fixing:', ...problems].join('\n'));
  }
  const env = result.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    tls: env.TLS_CERT && { certFile: env.TLS_CERT, keyFile: env.TLS_KEY },
    trustProxy: proxyTrust(env.TRUST_PROXY),
    corsOrigins: env.CORS_ORIGINS?.split(',').map((origin) => origin.trim()),
    billing: env.BILLING ?? (env.PUBLIC_URL ? 'off' : 'local'),
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
  };
}
