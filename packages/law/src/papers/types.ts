export type CourtSigns = {
  key: string;
  /** As the caption has it. */
  name: RegExp;
  /** A heading that only this court's papers carry. */
  title?: RegExp;
  /** What its summons tells a defendant to do. */
  wording?: RegExp;
  /** Its summons prints a day to appear. */
  printsDate?: boolean;
  /** Matched exactly, against the case number alone. */
  caseNumber?: RegExp;
  /** Given only where the sum claimed settles which court it is. */
  claims?: { overCents: number; upToCents: number };
  /** The court that a shared name means when nothing points to another. */
  usual?: boolean;
};

/** Words are written in lowercase, and matched with allowance for recognition errors. */
export type PaperSigns = {
  /** Form numbers, codes and systems that no other state's papers mention. */
  marks: RegExp;
  /** Large counties whose names no other state uses. */
  counties: RegExp;
  courts: CourtSigns[];
};
