import { pgTable, text } from 'drizzle-orm/pg-core';
import { sealed } from '../columns';

/** A value encrypted with each key that has ever encrypted data here. */
export const keyProofs = pgTable('key_proofs', {
  keyName: text().primaryKey(),
  proof: sealed<string>().notNull(),
});
