import { isIPv4 } from 'node:net';
import path from 'node:path';
import * as z from 'zod';
import type { DatabaseLocation } from './database';

export type Mode = 'demo' | 'serve';

const DAY_SECONDS = 86_400;
const LOG_LEVELS = ['error', 'warn', 'info'] as const;

function whole(min: number, max: number, fallback: number): z.ZodType<number> {
  const error = `must be a whole number from ${min} to ${max}`;
  const number = z.number(error).min(min, error).max(max, error);
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(number).default(fallback);
}

const text = (error: string, isValid: (value: string) => boolean): z.ZodString =>
  z.string().refine(isValid, error);

function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

/** PostgreSQL reads an offset such as +05:00 the other way round, so only names will do. */
function isTimeZone(timeZone: string): boolean {
  try {
    return /^[A-Z]/.test(new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

function isSafeWebhook(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, username, password } = new URL(address);
  const isPrivate = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  return isPrivate && !username && !password;
}

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const splitList = (list: string): string[] => list.split(',').map((item) => item.trim());
const isProxyList = (list: string): boolean =>
  splitList(list).every((item) => proxy.safeParse(item).success && !item.endsWith('/0'));

const location = z.object({
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database')
    .optional(),
});

const environment = location.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535, 3000),
  CURRENCY: text('must be a currency code such as USD or EUR', (code) =>
    Intl.supportedValuesOf('currency').includes(code),
  ).optional(),
  TIME_ZONE: text('must be a time zone name such as Europe/Paris', isTimeZone).optional(),
  DELIVERY_FEE: whole(0, 100_000_000, 300),
  DELIVERY_RANGE_KM: text('must be a number above 0', (km) => Number(km) > 0)
    .transform(Number)
    .optional(),
  PAYMENT_WINDOW_SECONDS: whole(1, DAY_SECONDS, 900),
  HANDOVER_LOCK_SECONDS: whole(1, DAY_SECONDS, 600),
  CODE_RESEND_SECONDS: whole(0, DAY_SECONDS, 60),
  RATE_LIMIT_PER_MINUTE: whole(1, 1e9, 600),
  SIGN_IN_LIMIT_PER_MINUTE: whole(1, 1e9, 30),
  CODE_WEBHOOK_URL: text(
    'must be an https address (or http on loopback) with no user name or password in it',
    isSafeWebhook,
  ).optional(),
  CODE_WEBHOOK_SECRET: z
    .string()
    .regex(/^[ -~]+$/, 'must be plain ASCII on one line')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: text(
    "must list the proxy's addresses, such as 10.0.0.5, 10.0.0.0/24 or loopback",
    isProxyList,
  )
    .transform(splitList)
    .optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).optional(),
});

export const settingNames = Object.keys(environment.shape);

export interface Settings extends DatabaseLocation {
  demo: boolean;
  host: string;
  port: number;
  currency: string;
  timeZone: string;
  deliveryFee: number;
  /** Infinity when there is no limit. */
  deliveryRangeKm: number;
  paymentWindowSeconds: number;
  handoverLockSeconds: number;
  codeResendSeconds: number;
  rateLimitPerMinute: number;
  signInLimitPerMinute: number;
  codeWebhookUrl?: string;
  codeWebhookSecret?: string;
  /** Paths of PEM files. */
  tls?: { cert: string; key: string };
  trustedProxies?: string[];
  logLevel: (typeof LOG_LEVELS)[number];
}

type Given = Record<string, string | undefined>;

/** An empty value counts as unset, as it does in most service files. */
function withoutBlanks(env: Given): Given {
  return Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
}

/** Reports every problem at once. Values are never repeated, since some are secrets. */
function parse<Values>(schema: z.ZodType<Values>, given: Given, others: string[] = []): Values {
  const result = schema.safeParse(given);
  if (result.success && others.length === 0) return result.data;
  const bad = result.error?.issues.map((issue) => `${String(issue.path[0])} ${issue.message}.`);
  throw new Error([...(bad ?? []), ...others].join('\n'));
}

function missingSettings(given: Given, mode: Mode): string[] {
  const problems: string[] = [];
  if (given.TLS_CERT && !given.TLS_KEY) problems.push('TLS_KEY must be set along with TLS_CERT.');
  if (given.TLS_KEY && !given.TLS_CERT) problems.push('TLS_CERT must be set along with TLS_KEY.');
  if (mode === 'demo') return problems;
  if (!given.CURRENCY) problems.push('CURRENCY must be set, to a code such as USD.');
  if (!given.TIME_ZONE) problems.push('TIME_ZONE must be set, to a name such as Europe/Paris.');
  if (!given.CODE_WEBHOOK_URL) {
    problems.push('CODE_WEBHOOK_URL must be set, to the gateway that texts sign-in codes.');
  }
  if (given.HOST && !isLoopback(given.HOST) && !given.TLS_CERT && !given.TRUST_PROXY) {
    problems.push(
      'HOST is not a loopback address, so plain HTTP is refused. Set TLS_CERT and TLS_KEY, or name the proxy that ends TLS in TRUST_PROXY.',
    );
  }
  return problems;
}

/** All that the operator's commands need. */
export function readLocation(env: Given): DatabaseLocation {
  const values = parse(location, withoutBlanks(env));
  return { dataDir: path.resolve(values.DATA_DIR), databaseUrl: values.DATABASE_URL };
}

export function readSettings(env: Given, mode: Mode): Settings {
  const given = withoutBlanks(env);
  const values = parse(environment, given, missingSettings(given, mode));
  const demo = mode === 'demo';
  const { TLS_CERT: cert, TLS_KEY: key } = values;
  return {
    ...readLocation(env),
    demo,
    host: values.HOST,
    port: values.PORT,
    currency: values.CURRENCY ?? 'USD',
    timeZone: values.TIME_ZONE ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    deliveryFee: values.DELIVERY_FEE,
    deliveryRangeKm: values.DELIVERY_RANGE_KM ?? (demo ? Infinity : 30),
    paymentWindowSeconds: values.PAYMENT_WINDOW_SECONDS,
    handoverLockSeconds: values.HANDOVER_LOCK_SECONDS,
    codeResendSeconds: values.CODE_RESEND_SECONDS,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    signInLimitPerMinute: values.SIGN_IN_LIMIT_PER_MINUTE,
    codeWebhookUrl: values.CODE_WEBHOOK_URL,
    codeWebhookSecret: values.CODE_WEBHOOK_SECRET,
    tls: cert && key ? { cert, key } : undefined,
    trustedProxies: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL ?? (demo ? 'warn' : 'info'),
  };
}
