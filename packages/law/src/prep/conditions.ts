import type { Conditions } from '../states/types';
import type { Situation } from './situation';

const allows = <Value>(allowed: Value[] | undefined, value: Value) =>
  !allowed || allowed.includes(value);

/** The records that fit the case. Of several with one ID, the first that fits is kept. */
export const applicable = <Entry extends Conditions & { id: string }>(
  records: Entry[],
  situation: Situation,
): Entry[] => {
  const { facts, court, kind } = situation;
  const amount = facts.amountCents;
  return records
    .filter(
      ({
        courts,
        packs,
        claims,
        debts,
        late = situation.late,
        overCents = -1,
        upToCents = Infinity,
      }) =>
        allows(courts, court.key) &&
        allows(packs, kind) &&
        allows(claims, facts.claimKind ?? 'other') &&
        allows(debts, facts.debtKind ?? 'other') &&
        late === situation.late &&
        (!amount || (amount > overCents && amount <= upToCents)),
    )
    .filter((record, index, fitting) => fitting.findIndex(({ id }) => id === record.id) === index);
};
