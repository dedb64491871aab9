import { resolve } from 'node:path';
import envPaths from 'env-paths';
import proxyAddress from 'proxy-addr';
import * as z from 'zod';
import type { TrustProxy } from './http/app';
import { DEFAULT_RATES, type RateSettings } from './rateLimits';

export const DEFAULT_PORT = 3000;
export const DEFAULT_DATA_DIR = envPaths('game-night', { suffix: '' }).data;

export interface Flags {
  port?: string;
  lan?: boolean;
  dataDir?: string;
}

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  trustProxy: TrustProxy | undefined;
  rates: RateSettings;
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

function trustFrom(setting: string, context: z.RefinementCtx): TrustProxy {
  const hops = Number(setting.replace(/^true$/i, '1').replace(/^false$/i, '0'));
  if (Number.isInteger(hops)) return (_address, hop) => hop < hops;
  try {
    return proxyAddress.compile(setting.split(/\s*,\s*/));
  } catch {
    context.addIssue('must be true, a number of proxies, or their addresses with commas between');
    return z.NEVER;
  }
}

const rate = wholeNumber(1, 1_000_000_000);
const ORIGIN_RULE = 'must be an address with no path, such as https://scores.example.com';

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(DEFAULT_PORT),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: ORIGIN_RULE })
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/', ORIGIN_RULE)
    .optional(),
  TRUST_PROXY: z.string().transform(trustFrom).optional(),
  WRONG_CODES_PER_MINUTE: rate.default(DEFAULT_RATES.wrongCodesPerMinute),
  WRONG_PASSWORDS_PER_MINUTE: rate.default(DEFAULT_RATES.wrongPasswordsPerMinute),
  SIGNUPS_PER_HOUR: rate.default(DEFAULT_RATES.signupsPerHour),
  SOCKETS_PER_ADDRESS: rate.default(DEFAULT_RATES.socketsPerAddress),
});

/** A flag outranks the environment, and an empty variable counts as unset. */
export function readSettings(flags: Flags, environment: NodeJS.ProcessEnv): Settings {
  const fromFlags = { PORT: flags.port, HOST: flags.lan ? '0.0.0.0' : undefined, DATA_DIR: flags.dataDir };
  const given = [...Object.entries(environment), ...Object.entries(fromFlags)]
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const nameOf = ([name]: PropertyKey[]): string =>
      name === 'PORT' && flags.port ? '--port' : String(name);
    throw new Error(error.issues.map(({ path, message }) => `${nameOf(path)} ${message}.`).join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL?.origin,
    trustProxy: data.TRUST_PROXY,
    rates: {
      wrongCodesPerMinute: data.WRONG_CODES_PER_MINUTE,
      wrongPasswordsPerMinute: data.WRONG_PASSWORDS_PER_MINUTE,
      signupsPerHour: data.SIGNUPS_PER_HOUR,
      socketsPerAddress: data.SOCKETS_PER_ADDRESS,
    },
  };
}
