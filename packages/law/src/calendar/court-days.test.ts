import { describe, expect, it } from 'vitest';
import { lawOf } from '../states';
import { holidayOn, plusCourtDays, withEveryClosure } from './court-days';
import { plusDays, weekdayOf } from './days';
import { GOOD_FRIDAY } from './holidays';

const closedWeekdays = (year, calendar) =>
  Array.from({ length: 365 }, (_, index) => plusDays(`${year}-01-01`, index))
    .filter((day) => weekdayOf(day) % 6 !== 0 && holidayOn(day, calendar))
    .map((day) => day.slice(5));

describe('court holidays', () => {
  it.each([
    ['TX', 2027, '01-01 05-31 09-06 11-25'],
    [
      'CA',
      2027,
      '01-01 01-18 02-12 02-15 05-31 06-18 07-05 09-06 09-24 11-11 11-25 11-26 12-24 12-31',
    ],
    ['NY', 2027, '01-01 01-18 02-12 02-15 05-31 07-05 09-06 10-11 11-02 11-11 11-25'],
    ['FL', 2027, '01-01 01-18 05-31 07-05 09-06 11-11 11-25 11-26 12-24 12-31'],
    ['IL', 2027, '01-01 01-18 02-15 05-31 09-06 10-11 11-11 11-25'],
    ['AZ', 2027, '01-01 01-18 02-15 05-31 07-05 09-06 11-11 11-25 12-24 12-31'],
    ['CA', 2028, '01-17 02-11 02-21 05-29 06-19 07-04 09-04 09-22 11-10 11-23 11-24 12-25'],
    ['NY', 2028, '01-17 02-21 05-29 06-19 07-04 09-04 10-09 11-07 11-23 12-25'],
  ])('%s rolls past exactly these weekdays in %i', (state, year, days) => {
    expect(closedWeekdays(year, lawOf(state).calendar).join(' ')).toBe(days);
  });

  it.each([
    [
      'TX',
      '01-18 01-19 02-15 03-02 03-26 04-21 06-18 07-05 08-27 10-11 11-11 11-26 12-23 12-24 12-27 12-31',
    ],
    ['CA', '03-31 04-09'],
    ['NY', '06-18 11-26 12-24 12-31'],
    ['FL', '02-15 03-26 06-18 10-11'],
    ['IL', '02-12 03-01 03-26 06-18 07-05 11-26 12-24 12-31'],
    ['AZ', '06-18 10-11 11-26'],
  ])('%s warns of these further closures in 2027', (state, days) => {
    const { calendar } = lawOf(state);
    const certain = closedWeekdays(2027, calendar);
    expect(
      closedWeekdays(2027, withEveryClosure(calendar))
        .filter((day) => !certain.includes(day))
        .join(' '),
    ).toBe(days);
  });

  it('finds Good Friday', () => {
    expect([2026, 2027, 2028, 2029, 2030, 2038, 2049].map(GOOD_FRIDAY.dayIn)).toEqual([
      '2026-04-03',
      '2027-03-26',
      '2028-04-14',
      '2029-03-30',
      '2030-04-19',
      '2038-04-23',
      '2049-04-16',
    ]);
  });

  it('counts court days back over a weekend and a holiday', () => {
    expect(plusCourtDays('2027-01-22', -5, lawOf('FL').calendar)).toBe('2027-01-14');
  });
});
