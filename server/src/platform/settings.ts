import path from 'node:path';
import * as z from 'zod';

export type Mode = 'demo' | 'serve';

const whole = (min: number, max: number, fallback: number): z.ZodDefault<z.ZodCoercedNumber> =>
  z.coerce.number().int().min(min).max(max).default(fallback);

const DAY_SECONDS = 86_400;

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535, 3000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.string().optional(),
  CURRENCY: z.string().default('USD'),
  TIME_ZONE: z.string().default(Intl.DateTimeFormat().resolvedOptions().timeZone),
  DELIVERY_FEE: whole(0, 100_000_000, 300),
  DELIVERY_RANGE_KM: z.coerce.number().positive().optional(),
  PAYMENT_WINDOW_SECONDS: whole(1, DAY_SECONDS, 900),
  HANDOVER_LOCK_SECONDS: whole(1, DAY_SECONDS, 600),
  CODE_RESEND_SECONDS: whole(0, DAY_SECONDS, 60),
  RATE_LIMIT_PER_MINUTE: whole(1, 1e9, 600),
  SIGN_IN_LIMIT_PER_MINUTE: whole(1, 1e9, 30),
  CODE_WEBHOOK_URL: z.url().optional(),
  CODE_WEBHOOK_SECRET: z.string().optional(),
});

export interface Settings {
  demo: boolean;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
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
}

export function readSettings(env: NodeJS.ProcessEnv, mode: Mode): Settings {
  const values = environment.parse(env);
  return {
    demo: mode === 'demo',
    host: values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    currency: values.CURRENCY,
    timeZone: values.TIME_ZONE,
    deliveryFee: values.DELIVERY_FEE,
    deliveryRangeKm: values.DELIVERY_RANGE_KM ?? (mode === 'demo' ? Infinity : 30),
    paymentWindowSeconds: values.PAYMENT_WINDOW_SECONDS,
    handoverLockSeconds: values.HANDOVER_LOCK_SECONDS,
    codeResendSeconds: values.CODE_RESEND_SECONDS,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    signInLimitPerMinute: values.SIGN_IN_LIMIT_PER_MINUTE,
    codeWebhookUrl: values.CODE_WEBHOOK_URL,
    codeWebhookSecret: values.CODE_WEBHOOK_SECRET,
  };
}
