import { loose } from './loose';

export const COURT_NAME = loose(
  /(in the )?(superior|supreme|district|circuit|county|justice|municipal|civil|city|town|village|magistrate|small claims|sessions|state|housing|metropolitan)('?s)? courts?(?! house|room| rule)/,
  /(in the )?court of common pleas|justice of the peace/,
);

export const CASE_NUMBER_LABEL = loose(
  /(case|cause|index|docket|civil action|court file|claim|suit) (numbered|number|num\b|no(?![a-z]{3})|ID\b|#)/,
  /numero del? caso/,
);

export const DEFENDANT_LINE = loose(/^(defendant|respondent)/);

export const VERSUS_LINE = loose(
  /^(\d{1,2} )?[- ]{0,3}(vs?|versus|against)(?=[.\t)§|:-]|$| [)§|:-])/,
  /^(\d{1,2} )?vs\b/,
);

export const INLINE_VERSUS =
  /,? (?:[Pp]laintiffs?,? |PLAINTIFFS?,? )?(?:v[s.,]\.?|V[Ss5]\.?|v|versus|-against-)\s/;
