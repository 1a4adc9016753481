import { rulesOf } from '../../sources';

export const courtRule = rulesOf('Illinois Supreme Court Rules');
export const statute = (reference: string): string => `Illinois Compiled Statutes, ${reference}`;
export const procedureCode = (...sections: string[]): string =>
  statute(`735 ILCS ${sections.map((section) => `5/${section}`).join(', ')}`);
