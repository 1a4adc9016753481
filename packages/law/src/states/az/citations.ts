import { rulesOf, sectionsOf } from '../../sources';

export const statute = sectionsOf('Arizona Revised Statutes');
export const smallClaimsRule = rulesOf('Arizona Rules of Small Claims Procedure');
export const justiceRule = rulesOf('Arizona Justice Court Rules of Civil Procedure');
export const civilRule = rulesOf('Arizona Rules of Civil Procedure');
export const judicialCode = sectionsOf('Arizona Code of Judicial Administration');
