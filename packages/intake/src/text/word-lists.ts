const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

/** Common in English contracts and forms, and not in the languages below. */
export const ENGLISH_WORDS = wordSet(`
  the of and to or is be by for with that this you your will shall any not are from if may it at we
  our us all such which under each other has have must its their they than these those upon within
  without after before between including when who been but can does into only out there were what
  agree agrees agreement address amount annual applies applicant apartment balance borrower buyer
  business cancel card charge charged check city company contract cost credit customer day days
  deposit due dues employee employer fee fees first included initials interest item landlord late
  law lease lender loan member month monthly months name notice number owner paid parties party
  pay payment phone price print property purchase rent rental resident right rights room schedule
  seller sign signed state street tax tenant term terms title unit witness work written year
`);

/** Words that give away Spanish, French, Portuguese, Italian, German, Dutch, Tagalog or Creole. */
export const FOREIGN_WORDS = wordSet(`
  de la el los las del que en por para con una un se su sus al es este esta cualquier será usted
  le les des du et est une dans pour sur au aux qui ne pas ou vous être
  da dos das em não com uma os ao pelo pela
  di il che della delle dei sono nel alla
  der das und den dem ist nicht mit von zu für auf ein eine wird oder sich
  het een van voor zijn niet wordt
  ang ng mga sa ay na
  nan ak pou yo li ki
`);
