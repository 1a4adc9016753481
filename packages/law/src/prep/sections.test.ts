import { describe, expect, it } from 'vitest';
import {
  CALIFORNIA_DEPOSIT,
  TEXAS_SUIT,
  byId,
  deadline,
  entry,
  itemsOf,
  packFor,
  ticks,
} from '../../fixtures/packs';

describe('the fee for this amount', () => {
  it.each([
    ['plaintiff', 'CA', null, 1_500, 'pay $30 '],
    ['plaintiff', 'CA', null, 1_500.01, 'pay $50 '],
    ['plaintiff', 'CA', null, 6_250, 'pay $50 '],
    ['plaintiff', 'CA', null, 6_250.01, 'pay $75 '],
    ['plaintiff', 'CA', null, null, 'pay $30 to $75 '],
    ['plaintiff', 'TX', null, 19_000, 'pay $54 '],
    ['plaintiff', 'NY', 'nyc_civil', 1_000, 'pay $15 '],
    ['plaintiff', 'NY', 'city_or_district', 1_001, 'pay $20 '],
    ['plaintiff', 'NY', 'town_or_village', 1_000, 'pay $10 '],
    ['plaintiff', 'FL', null, 99.99, 'about $55 '],
    ['plaintiff', 'FL', null, 100, 'about $80 '],
    ['plaintiff', 'FL', null, 2_500, 'about $175 '],
    ['plaintiff', 'FL', null, 2_501, 'about $300 '],
    ['plaintiff', 'IL', null, 2_500, 'up to $270 '],
    ['plaintiff', 'IL', null, null, 'up to $362 '],
    ['plaintiff', 'AZ', null, 900, 'at least $30 '],
    ['plaintiff', 'OH', null, 900, 'Ask the clerk'],
    ['defendant', 'CA', 'superior', 12_500, 'pay $225 '],
    ['defendant', 'CA', 'superior', 35_000, 'pay $370 '],
    ['defendant', 'CA', 'superior', 35_001, 'pay $435 '],
    ['defendant', 'TX', 'justice', 900, 'is free'],
    ['defendant', 'NY', 'city_or_district', 900, 'Ask the clerk'],
    ['defendant', 'AZ', 'justice', 900, 'at least $47 '],
  ])('%s in %s %s for $%s: %s', (role, state, court, amount, words) => {
    const pack = packFor({
      type: 'debt_lawsuit',
      role,
      state,
      court,
      amountCents: amount && Math.round(amount * 100),
    });
    expect(byId(itemsOf(pack), 'fee').text).toContain(words);
  });

  it('is marked "confirm with the clerk" only where it was not checked', () => {
    const marks = ['CA', 'FL'].map(
      (state) => byId(itemsOf(packFor({ ...CALIFORNIA_DEPOSIT, state })), 'fee').confirmWithClerk,
    );
    expect(marks).toEqual([false, true]);
  });
});

describe("the court's own rules", () => {
  it.each([
    ['CA', null, 'Small Claims Court', null],
    ['CA', 'nyc_civil', 'Small Claims Court', null],
    ['CA', 'unknown', 'court not chosen', '2027-01-25'],
    ['NY', 'small_claims', 'Small Claims Court', null],
    ['TX', null, 'Justice Court', '2027-01-11'],
    ['AZ', null, '(small claims)', '2027-01-15'],
  ])('govern a small claims defendant in %s who names %s', (state, court, name, dueOn) => {
    const pack = packFor({ ...TEXAS_SUIT, type: 'small_claims', state, court });
    expect([pack.subtitle, pack.answerDue?.dueOn ?? null]).toEqual([
      expect.stringContaining(name),
      dueOn,
    ]);
  });

  it.each([
    ['TX', 'district'],
    ['AZ', 'superior'],
  ])("keep a justice court's proof out of %s %s", (state, court) => {
    const proofIn = (key) =>
      byId(itemsOf(packFor({ ...TEXAS_SUIT, state, court: key })), 'check-their-proof').reason;
    expect(proofIn('justice')).toContain('justice court');
    expect(proofIn(court)).not.toContain('justice court');
  });
});

describe('once the answer is filed', () => {
  const leftIn = ({ sections: [filing] }) =>
    filing.items.filter(({ done }) => !done).map(({ id }) => id);
  const filed = { ...TEXAS_SUIT, filedOn: '2027-01-05' };
  const met = deadline({ kind: 'answer_due', dueAt: '2027-01-11T22:00:00Z', done: true });

  it.each([
    ['its day', filed, {}],
    ['a tick', TEXAS_SUIT, { entries: ticks('file-answer') }],
    ['its deadline', TEXAS_SUIT, { deadlines: [met] }],
  ])('as %s shows, only the steps that can still matter are left', (_, facts, given) => {
    expect(leftIn(packFor(facts, given))).toEqual(['object-first', 'own-claim']);
  });

  it('does not take going to court for filing', () => {
    const given = { entries: ticks('attend'), deadlines: [met] };
    const pack = packFor({ ...TEXAS_SUIT, state: 'IL', court: 'up_to_50k' }, given);
    expect(leftIn(pack)).toContain('file-answer');
  });

  it('lets the user untick a step', () => {
    expect(leftIn(packFor(filed, { entries: [entry('tick', 'redact')] }))).toContain('redact');
  });
});

describe("the user's entries", () => {
  it('keeps ticks when the facts change', () => {
    const entries = ticks('write-answer', 'serve-answer');
    const pack = packFor(
      {
        ...TEXAS_SUIT,
        court: 'district',
        amountCents: 1,
        opposingParty: 'Another',
        servedOn: '2027-01-02',
      },
      { entries },
    );
    expect(
      itemsOf(pack)
        .filter(({ done }) => done)
        .map(({ entryId }) => entryId),
    ).toEqual(entries.map(({ id }) => id));
    expect(pack.progress).toEqual({ done: 2, total: itemsOf(pack).length });
  });

  it('goes by the later of two ticks on one item', () => {
    const entries = [
      entry('tick', 'fee', { updatedAt: '2027-01-07T08:00:00-08:00' }),
      ...ticks('fee'),
    ];
    expect(byId(itemsOf(packFor(TEXAS_SUIT, { entries })), 'fee').done).toBe(false);
  });

  it('keeps an item of their own whose section has gone', () => {
    const entries = [
      entry('item', 'hearing', { text: 'Book a sitter', done: true }),
      entry('item', 'late', { text: 'Call Ana' }),
    ];
    const own = packFor(TEXAS_SUIT, { entries }).sections.flatMap(({ key, items }) =>
      items.filter((item) => item.own).map(({ text, done }) => [key, text, done]),
    );
    expect(own).toEqual([
      ['filing', 'Call Ana', false],
      ['hearing', 'Book a sitter', true],
    ]);
  });

  it('prints a name exactly as typed', () => {
    const pack = packFor({ ...CALIFORNIA_DEPOSIT, opposingParty: 'Ca$$h $& {opponent} Co.' });
    expect(byId(itemsOf(pack), 'serve-claim').text).toContain(
      'on Ca$$h $& {opponent} Co. You cannot',
    );
  });
});

describe('evidence and outline', () => {
  const entries = [
    entry('exhibit', 'condition', { text: 'Move-out photos', createdAt: '2027-01-03T00:00:00Z' }),
    entry('exhibit', 'agreement', { text: 'The lease', createdAt: '2027-01-02T00:00:00Z' }),
    entry('exhibit', 'debt-age', { text: 'Bank record' }),
    entry('outline', 'problem', { text: 'Nothing came back.' }),
  ];
  const pack = packFor(CALIFORNIA_DEPOSIT, { entries });

  it('numbers exhibits in the order added, and names the gaps', () => {
    expect(pack.exhibits.map(({ number, pointId }) => [number, pointId])).toEqual([
      [1, 'agreement'],
      [2, 'condition'],
      [3, null],
    ]);
    expect(pack.points.filter(({ gap }) => gap).map(({ id }) => id)).toEqual([
      'payment',
      'move-out',
      'loss',
      'demand',
    ]);
  });

  it("speaks from the user's facts and words", () => {
    const speech = pack.outline.lines.flatMap(({ text }) => text ?? []).join(' ');
    expect(speech).toContain('Harbor View LLC for $2,400');
    expect(speech).toContain(
      'Day 21 after that was December 21, 2026. Nothing came back. Exhibit 1: The lease.',
    );
  });

  it("puts no admission or defense in a defendant's mouth", () => {
    const { outline, points } = packFor(TEXAS_SUIT);
    expect(outline.lines.filter(({ text }) => text).map(({ id }) => id)).toEqual(['opening']);
    expect(byId(points, 'debt-owner')).toMatchObject({ burden: 'other_side', gap: false });
  });
});
