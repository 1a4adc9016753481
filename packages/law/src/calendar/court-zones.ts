import type { StateCode } from '@evenhand/api';

const EASTERN = 'America/New_York';
const CENTRAL = 'America/Chicago';
const MOUNTAIN = 'America/Denver';
const PACIFIC = 'America/Los_Angeles';

const ZONES = [
  {
    zone: EASTERN,
    name: 'Eastern',
    states: 'CT DC DE FL GA IN KY MA MD ME MI NC NH NJ NY OH PA RI SC VA VT WV',
  },
  { zone: CENTRAL, name: 'Central', states: 'AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI' },
  { zone: MOUNTAIN, name: 'Mountain', states: 'CO ID MT NM UT WY' },
  { zone: 'America/Phoenix', name: 'Arizona', states: 'AZ' },
  { zone: PACIFIC, name: 'Pacific', states: 'CA NV OR WA' },
  { zone: 'America/Anchorage', name: 'Alaska', states: 'AK' },
  { zone: 'Pacific/Honolulu', name: 'Hawaii', states: 'HI' },
];

// Kentucky, Nebraska and the Dakotas are split too. They keep their eastern zone, which is never late.
const COUNTIES_APART: Partial<Record<StateCode, { zone: string; counties: string }>> = {
  FL: {
    zone: CENTRAL,
    counties: 'Bay, Calhoun, Escambia, Holmes, Jackson, Okaloosa, Santa Rosa, Walton, Washington',
  },
  ID: {
    zone: PACIFIC,
    counties:
      'Benewah, Bonner, Boundary, Clearwater, Idaho, Kootenai, Latah, Lewis, Nez Perce, Shoshone',
  },
  IN: {
    zone: CENTRAL,
    counties:
      'Gibson, Jasper, Lake, LaPorte, Newton, Perry, Porter, Posey, Spencer, Starke, Vanderburgh, Warrick',
  },
  KS: { zone: MOUNTAIN, counties: 'Greeley, Hamilton, Sherman, Wallace' },
  MI: { zone: CENTRAL, counties: 'Dickinson, Gogebic, Iron, Menominee' },
  OR: { zone: MOUNTAIN, counties: 'Malheur' },
  TN: {
    zone: EASTERN,
    counties: `Anderson, Blount, Bradley, Campbell, Carter, Claiborne, Cocke, Grainger, Greene,
      Hamblen, Hamilton, Hancock, Hawkins, Jefferson, Johnson, Knox, Loudon, McMinn, Meigs, Monroe,
      Morgan, Polk, Rhea, Roane, Scott, Sevier, Sullivan, Unicoi, Union, Washington`,
  },
  TX: { zone: MOUNTAIN, counties: 'El Paso, Hudspeth' },
};

const lettersOf = (name: string) =>
  name.toLowerCase().replace(/county of|\b(county|co)\b.*|,.*|[^a-z]/g, '');

/** The IANA zone of a court. The county may be typed any way, such as "el paso co., TX". */
export const courtZoneOf = (state: StateCode, county?: string | null): string => {
  const apart = COUNTIES_APART[state];
  const typed = lettersOf(county ?? '');
  if (apart?.counties.split(',').some((name) => lettersOf(name) === typed)) return apart.zone;
  return ZONES.find(({ states }) => states.includes(state))?.zone ?? EASTERN;
};

/** "Central time" */
export const zoneNameOf = (courtZone: string): string =>
  `${ZONES.find(({ zone }) => zone === courtZone)?.name ?? courtZone} time`;
