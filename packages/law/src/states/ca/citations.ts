import { rulesOf, sectionsOf } from '../../sources';

export const procedureCode = sectionsOf('California Code of Civil Procedure');
export const civilCode = sectionsOf('California Civil Code');
export const governmentCode = sectionsOf('California Government Code');
export const commercialCode = sectionsOf('California Commercial Code');
export const courtRule = rulesOf('California Rules of Court');
export const form = (number: string): string => `Judicial Council of California form ${number}`;
