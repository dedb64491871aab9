import { formatNumber, isRefusal, Refusal, type RefusalCode } from '@game-night/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';

/** Each is counted for one address, on one node. */
export interface RateSettings {
  wrongCodesPerMinute: number;
  /** For one account. */
  wrongPasswordsPerMinute: number;
  signupsPerHour: number;
  socketsPerAddress: number;
}

export const DEFAULT_RATES: RateSettings = {
  wrongCodesPerMinute: 30,
  wrongPasswordsPerMinute: 10,
  signupsPerHour: 100,
  socketsPerAddress: 2_000,
};

class RateLimit {
  private readonly counts: RateLimiterMemory;
  private readonly message: string;

  constructor(
    private readonly allowed: number,
    what: string,
    period: 'a minute' | 'an hour',
  ) {
    this.counts = new RateLimiterMemory({ points: allowed, duration: period === 'a minute' ? 60 : 3_600 });
    this.message = `Too many ${what}: the limit is ${formatNumber(allowed)} ${period}. Try again in ${period}.`;
  }

  async count(key: string): Promise<void> {
    const { consumedPoints } = await this.counts.penalty(key);
    if (consumedPoints > this.allowed) throw new Refusal('rate_limited', this.message);
  }

  /** Counts only guesses refused as `miss`. Past the limit a right guess is refused too, or it would show. */
  async guess<T>(key: string, miss: RefusalCode, attempt: () => Promise<T>): Promise<T> {
    await this.refuseIfSpent(key);
    const result = await attempt().catch(async (error: unknown) => {
      if (isRefusal(error, miss)) await this.count(key);
      throw error;
    });
    // Guesses sent all at once have all passed the first check.
    await this.refuseIfSpent(key);
    return result;
  }

  private async refuseIfSpent(key: string): Promise<void> {
    const spent = await this.counts.get(key);
    if (spent && spent.consumedPoints >= this.allowed) throw new Refusal('rate_limited', this.message);
  }
}

export class RateLimits {
  readonly codes: RateLimit;
  readonly passwords: RateLimit;
  readonly signups: RateLimit;

  constructor(readonly settings: RateSettings) {
    this.codes = new RateLimit(settings.wrongCodesPerMinute, 'wrong codes', 'a minute');
    this.passwords = new RateLimit(settings.wrongPasswordsPerMinute, 'wrong passwords', 'a minute');
    this.signups = new RateLimit(settings.signupsPerHour, 'new accounts', 'an hour');
  }
}
