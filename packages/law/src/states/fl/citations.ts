import { rulesOf, sectionsOf } from '../../sources';

export const statute = sectionsOf('Florida Statutes');
export const civilRule = rulesOf('Florida Rules of Civil Procedure');
export const generalRule = rulesOf('Florida Rules of General Practice and Judicial Administration');
export const smallClaimsRule = rulesOf('Florida Small Claims Rules');
export const appellateRule = rulesOf('Florida Rules of Appellate Procedure');
export const smallClaimsForm = (number: string): string =>
  `Florida Small Claims Rules, Form ${number}`;
export const SUMMONS_FORM = 'Florida Rules of Civil Procedure, Form 1.902';
