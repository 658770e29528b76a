import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../http/errors.js';

const listIn = (text) => text.split(/[\s,]+/).filter(Boolean);

const oneOf = (...words) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, { error: `must be one of: ${words.join(', ')}` }));

const portError = { error: 'must be a whole number from 0 to 65535' };

const origin = z
  .url({ protocol: /^https?$/, error: 'must be an address such as https://trips.example.org', abort: true })
  .refine((url) => new URL(url).pathname === '/', { error: 'must have no path' })
  .transform((url) => new URL(url).origin);

// No shell reads a .env file, so `~` would become a folder of that name.
const writtenOut = z.string().refine((given) => !given.startsWith('~'), { error: 'must be written out, without ~' });

const isWebAddress = (given) => /^https?:\/\//i.test(given);

const pathOrAddress = writtenOut
  .refine((given) => (isWebAddress(given) ? URL.canParse(given) : !given.includes('://')), {
    error: 'must be a folder, a file, or an http or https address',
  })
  .transform((given) => (isWebAddress(given) ? given : path.resolve(given)));

const gigabytesError = { error: 'must be a number of gigabytes above 0' };

const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]);

/** `true` means one proxy: trusting every hop would let a client choose its own address. */
function proxyTrust(value) {
  if (value === 'false') return false;
  if (value === 'true') return 1;
  return /^\d+$/.test(value) ? Number(value) : listIn(value);
}

const schema = z
  .object({
    PORT: z.coerce.number(portError).int(portError).min(0, portError).max(65535, portError).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: writtenOut.default('var'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, { error: 'must start with postgres://', abort: true })
      .refine((url) => URL.canParse(url), {
        error: 'must be postgres://USER:PASSWORD@HOST/NAME, with any # / or ? in the password percent-encoded',
      })
      .optional(),
    PUBLIC_URL: origin.optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .toLowerCase()
      .transform(proxyTrust)
      .refine((trust) => !Array.isArray(trust) || z.array(proxyAddress).safeParse(trust).success, {
        error: 'must be true, false, a number of proxies, or their IP addresses',
      })
      .default(false),
    CORS_ORIGINS: z.string().transform(listIn).pipe(z.array(origin)).optional(),
    BILLING: oneOf('local', 'off').optional(),
    REGISTRATION: oneOf('open', 'invite').default('open'),
    OPERATOR_CONTACT: z.string().trim().max(300, { error: 'must be at most 300 characters' }).optional(),
    MAP_SOURCE: pathOrAddress.optional(),
    MAP_DISK_GB: z.coerce.number(gigabytesError).positive(gigabytesError).default(20),
    RATE_LIMITS: oneOf('on', 'off').default('on'),
    LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
  })
  .refine((env) => Boolean(env.TLS_CERT) === Boolean(env.TLS_KEY), {
    path: ['TLS_KEY'],
    error: 'must be set together with TLS_CERT',
  });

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
    publicUrl: env.PUBLIC_URL,
    isPublic: Boolean(env.PUBLIC_URL),
    registration: env.REGISTRATION,
    operatorContact: env.OPERATOR_CONTACT,
    mapSource: env.MAP_SOURCE,
    mapDiskGb: env.MAP_DISK_GB,
    tls: env.TLS_CERT && { certFile: env.TLS_CERT, keyFile: env.TLS_KEY },
    trustProxy: env.TRUST_PROXY,
    corsOrigins: env.CORS_ORIGINS,
    billing: env.BILLING ?? (env.PUBLIC_URL ? 'off' : 'local'),
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
  };
}

/** Where the data is, for messages. A command run with other settings than the server's finds an empty database. */
export const describeDatabase = ({ databaseUrl, dataDir }) =>
  databaseUrl ? `the PostgreSQL database ${new URL(databaseUrl).pathname.slice(1)}` : `the database in ${dataDir}`;

export const describeStorage = (settings) =>
  `the data folder ${settings.dataDir}${settings.databaseUrl ? ` with ${describeDatabase(settings)}` : ''}`;

/** Settings that are allowed on a public server but are seldom meant. */
export function publicServerWarnings({ publicUrl, tls, trustProxy, billing, rateLimits }) {
  if (!publicUrl) return [];
  const isHttps = publicUrl.startsWith('https:');
  return [
    !isHttps && 'PUBLIC_URL is plain HTTP: passwords travel unencrypted, and release builds of the app refuse it.',
    isHttps && !tls && !trustProxy && 'Set TRUST_PROXY, or everyone behind the proxy shares one address’s limits.',
    billing === 'local' && 'BILLING=local lets anyone switch on Plus at no charge.',
    !rateLimits && 'RATE_LIMITS=off lets passwords and invite codes be guessed, and the disk be filled, without limit.',
  ].filter(Boolean);
}
