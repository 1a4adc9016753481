import { rulesOf, sectionsOf } from '../../sources';

export const civilRule = rulesOf('Texas Rules of Civil Procedure');
export const appellateRule = rulesOf('Texas Rules of Appellate Procedure');
export const remediesCode = sectionsOf('Texas Civil Practice and Remedies Code');
export const governmentCode = sectionsOf('Texas Government Code');
export const localCode = sectionsOf('Texas Local Government Code');
export const propertyCode = sectionsOf('Texas Property Code');
export const financeCode = sectionsOf('Texas Finance Code');
export const businessCode = sectionsOf('Texas Business and Commerce Code');
