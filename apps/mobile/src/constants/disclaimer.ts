export const DISCLAIMER =
  'Evenhand gives legal information and document tools, not legal advice. It is not a law firm and is not a substitute for the advice of an attorney. Court rules vary, so review your filings and consult a lawyer.';
