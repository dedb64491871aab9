import envPaths from 'env-paths';
import * as z from 'zod';
import { DEFAULT_RATES, type RateSettings } from './rateLimits';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  publicUrl: string | undefined;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  rates: RateSettings;
}

export interface CommandOptions {
  port?: string;
  lan?: boolean;
  dataDir?: string;
}

const PORT_RULE = 'must be a whole number from 0 to 65535';
const rate = (usual: number): z.ZodType<number> =>
  z.coerce.number('must be a number').int('must be whole').min(1, 'must be at least 1').default(usual);

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('game-night', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must start with postgres://' }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' }).optional(),
  TRUST_PROXY: z.string().default(''),
  WRONG_CODES_PER_MINUTE: rate(DEFAULT_RATES.wrongCodesPerMinute),
  WRONG_PASSWORDS_PER_MINUTE: rate(DEFAULT_RATES.wrongPasswordsPerMinute),
  SIGNUPS_PER_HOUR: rate(DEFAULT_RATES.signupsPerHour),
  SOCKETS_PER_ADDRESS: rate(DEFAULT_RATES.socketsPerAddress),
});

/** The command line outranks the environment, where an empty value counts as unset. */
export function readSettings({ port, lan, dataDir }: CommandOptions, environment = process.env): Settings {
  const fromCommand = { PORT: port, HOST: lan ? '0.0.0.0' : undefined, DATA_DIR: dataDir };
  const given = [...Object.entries(environment), ...Object.entries(fromCommand)].filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (!data)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    trustedProxies: data.TRUST_PROXY.split(/[\s,]+/).filter(Boolean),
    rates: {
      wrongCodesPerMinute: data.WRONG_CODES_PER_MINUTE,
      wrongPasswordsPerMinute: data.WRONG_PASSWORDS_PER_MINUTE,
      signupsPerHour: data.SIGNUPS_PER_HOUR,
      socketsPerAddress: data.SOCKETS_PER_ADDRESS,
    },
  };
}
