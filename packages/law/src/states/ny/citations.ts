import { sectionsOf } from '../../sources';

export const practiceLaw = sectionsOf('New York Civil Practice Law and Rules');
export const civilCourtAct = sectionsOf('New York City Civil Court Act');
export const cityCourtAct = sectionsOf('New York Uniform City Court Act');
export const districtCourtAct = sectionsOf('New York Uniform District Court Act');
export const justiceCourtAct = sectionsOf('New York Uniform Justice Court Act');
export const obligationsLaw = sectionsOf('New York General Obligations Law');
export const businessLaw = sectionsOf('New York General Business Law');
export const courtRule = sectionsOf('New York Codes, Rules and Regulations, Title 22,');
