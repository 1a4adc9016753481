import { STATE_CODES } from '@evenhand/api';
import { describe, expect, it } from 'vitest';
import { fromCourtTime, toCourtTime } from './court-time';
import { courtZoneOf } from './court-zones';

describe("the court's clock", () => {
  it.each([
    ['2027-01-11', '16:00', 'America/Chicago', '2027-01-11T22:00:00.000Z'],
    ['2027-07-12', '16:00', 'America/Chicago', '2027-07-12T21:00:00.000Z'],
    ['2027-07-12', '16:00', 'America/Phoenix', '2027-07-12T23:00:00.000Z'],
    ['2027-01-11', '00:00', 'America/New_York', '2027-01-11T05:00:00.000Z'],
    ['2027-12-31', '23:59', 'Pacific/Honolulu', '2028-01-01T09:59:00.000Z'],
    ['2027-03-14', '08:00', 'America/Los_Angeles', '2027-03-14T15:00:00.000Z'],
    ['2027-11-07', '08:00', 'America/Los_Angeles', '2027-11-07T16:00:00.000Z'],
  ])('%s %s in %s is %s, and back', (day, time, zone, instant) => {
    expect(fromCourtTime(day, time, zone)).toBe(instant);
    expect(toCourtTime(instant, zone)).toEqual({ day, time });
  });

  it.each([
    ['TX', null, 'America/Chicago'],
    ['TX', 'Harris', 'America/Chicago'],
    ['TX', ' el paso co., TX', 'America/Denver'],
    ['TX', 'County of Hudspeth', 'America/Denver'],
    ['FL', 'ESCAMBIA COUNTY', 'America/Chicago'],
    ['FL', 'Jackson County, Florida', 'America/Chicago'],
    ['FL', 'Jacksonville', 'America/New_York'],
    ['TN', 'Cocke', 'America/New_York'],
    ['CO', 'El Paso', 'America/Denver'],
  ])('puts %s, county %s, in %s', (state, county, zone) => {
    expect(courtZoneOf(state, county)).toBe(zone);
  });

  it('leaves no western state to the Eastern default', () => {
    expect(STATE_CODES.filter((state) => courtZoneOf(state) === 'America/New_York').join(' ')).toBe(
      'CT DE DC FL GA IN KY ME MD MA MI NH NJ NY NC OH PA RI SC VT VA WV',
    );
  });
});
