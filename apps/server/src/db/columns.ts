import { customType, timestamp } from 'drizzle-orm/pg-core';
import type { Sealed } from '../adapters/vault';

export const sealed = <Value>() =>
  customType<{ data: Sealed<Value> }>({ dataType: () => 'bytea' })();

export const instant = () => timestamp({ withTimezone: true });

export const createdAt = () => instant().notNull().defaultNow();
