import { AppError } from '@evenhand/api';
import { getTableName, inArray, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Transaction } from '../db/connect';
import { rateLimits } from '../db/schema/accounts';
import type { Vault } from './vault';

export interface RateRule {
  name: string;
  tries: number;
  seconds: number;
  message?: string;
}

export type RateLimits = ReturnType<typeof createRateLimits>;

export const createRateLimits = (db: Database, vault: Vault) => {
  const limiterFor = (rule: RateRule) =>
    new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule.name,
      points: rule.tries,
      duration: rule.seconds,
    });

  return {
    spend: async (rule: RateRule, subject: string) => {
      try {
        await limiterFor(rule).consume(vault.digest(subject));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new AppError('too_often', rule.message) : error;
      }
    },
    giveBack: async (rule: RateRule, subject: string) => {
      await limiterFor(rule).reward(vault.digest(subject));
    },
    forget: async (tx: Transaction, subjects: string[]) => {
      const digest = sql`split_part(${rateLimits.key}, ':', 2)`;
      await tx.delete(rateLimits).where(inArray(digest, subjects.map(vault.digest)));
    },
  };
};
