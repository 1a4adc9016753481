import { choice, is, text } from '../../questions/kinds';
import type { Question } from '../../types';
import { countyOf } from '../../writing/court-paper';
import type { Given } from '../../writing/given';

const COUNTY_OF_BOROUGH = new Map([
  ['BROOKLYN', 'KINGS'],
  ['MANHATTAN', 'NEW YORK'],
  ['STATEN ISLAND', 'RICHMOND'],
  ['THE BRONX', 'BRONX'],
]);

export const courtQuestions: Question[] = [
  choice('court', 'Which court does the heading name?', {
    nyc_civil: 'Civil Court of the City of New York',
    city: 'City Court of another city',
    district: 'District Court',
    supreme: 'Supreme Court',
    county: 'County Court',
    town: 'Town Court',
    village: 'Village Court',
  }),
  text('place', 'Name of the city, town or village', {
    maxLength: 60,
    when: [is('court', 'city', 'town', 'village')],
  }),
  text('district', 'Which district?', {
    optional: true,
    maxLength: 60,
    hint: 'Such as "First District".',
    when: [is('court', 'district')],
  }),
  text('judge', 'Assigned judge', { optional: true }),
];

export const courtHeading = (given: Given): string[] => {
  const typed = countyOf(given, 'NY').toUpperCase();
  const county = `COUNTY OF ${COUNTY_OF_BOROUGH.get(typed) ?? typed}`;
  const place = given
    .text('place')
    .toUpperCase()
    .replace(/^(?:THE )?(?:CITY|TOWN|VILLAGE) OF /, '');
  const district = given
    .text('district')
    .toUpperCase()
    .replace(/^(?:\d(?:ST|ND|RD|TH)|FIRST|SECOND|THIRD|FOURTH|FIFTH|SIXTH)$/, '$& DISTRICT')
    .replace(/^\d$/, 'DISTRICT $&');
  const court = given.pick('court', {
    nyc_civil: 'CIVIL COURT OF THE CITY OF NEW YORK',
    city: `CITY COURT OF THE CITY OF ${place}`,
    district: 'DISTRICT COURT OF THE STATE OF NEW YORK',
    supreme: 'SUPREME COURT OF THE STATE OF NEW YORK',
    county: 'COUNTY COURT OF THE STATE OF NEW YORK',
    town: `JUSTICE COURT OF THE TOWN OF ${place}`,
    village: `JUSTICE COURT OF THE VILLAGE OF ${place}`,
  });
  return [court, district ? `${county}, ${district}` : county];
};
