import { type Placeholder, sql } from 'drizzle-orm';
import type { Queryable } from './connect';

/** Values, or the places that they take in a prepared query. */
export type Slots<Values> = { [Name in keyof Values]: Values[Name] | Placeholder };

interface Statement<Rows> {
  execute(values: Record<string, unknown>): Promise<Rows>;
}

let statementCount = 0;

/**
 * For the busiest queries, which cost more to build and plan than to run. `build` is called once
 * for each set of values that are given, so it may leave out the condition on a missing one.
 */
export const preparedQuery = <Values extends object, Rows>(
  build: (db: Queryable, slots: Slots<Values>) => { prepare(name: string): Statement<Rows> },
) => {
  const built = new WeakMap<Queryable, Record<string, Statement<Rows>>>();

  const prepare = (db: Queryable, names: string[]) => {
    const slots = Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));
    return build(db, slots as Slots<Values>).prepare(`query_${statementCount++}`);
  };

  return (db: Queryable, values: Values) => {
    const given = Object.entries(values).filter(([, value]) => value !== undefined);
    const names = given.map(([name]) => name);
    const statements = built.get(db) ?? {};
    built.set(db, statements);
    return (statements[names.join()] ??= prepare(db, names)).execute(Object.fromEntries(given));
  };
};
