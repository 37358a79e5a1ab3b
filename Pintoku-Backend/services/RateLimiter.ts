import {mapValues} from 'es-toolkit';
import {RateLimiterMemory, type RateLimiterRes} from 'rate-limiter-flexible';
import {ApiError} from '../utils/ApiError';
import {RATE_LIMITS} from './limits';

type LimitName = keyof typeof RATE_LIMITS;

export class RateLimiter {
  private readonly counters = mapValues(
    RATE_LIMITS,
    limit => new RateLimiterMemory(limit),
  );

  /** Counts `pointCount` events, or throws RATE_LIMITED. */
  async consumePoints(
    name: LimitName,
    key: string,
    pointCount = 1,
  ): Promise<void> {
    await this.counters[name]
      .consume(key, pointCount)
      .catch(async ({msBeforeNext}: RateLimiterRes) => {
        await this.counters[name].reward(key, pointCount);
        const {points, duration} = RATE_LIMITS[name];
        throw new ApiError(
          'RATE_LIMITED',
          `${name} is limited to ${points} in ${duration} seconds`,
          {retryAfterSec: Math.ceil(msBeforeNext / 1000)},
        );
      });
  }

  async refundPoint(name: LimitName, key: string): Promise<void> {
    await this.counters[name].reward(key);
  }

  async resetCounter(name: LimitName, key: string): Promise<void> {
    await this.counters[name].delete(key);
  }

  /**
   * Counts a guess under each of `keys` unless `checkGuess` resolves. The points
   * are taken first, so that parallel guesses cannot pass a limit.
   */
  async limitGuesses<Result>(
    keys: Partial<Record<LimitName, string>>,
    checkGuess: () => Promise<Result>,
  ): Promise<Result> {
    const entries = Object.entries(keys) as [LimitName, string][];
    for (const [name, key] of entries) {
      await this.consumePoints(name, key);
    }
    const result = await checkGuess();
    await Promise.all(
      entries.map(([name, key]) => this.refundPoint(name, key)),
    );
    return result;
  }
}
