import { formatCents, type Answer, type Answers, type Profile, type Template } from '@evenhand/api';
import { isDefending, type CaseFacts } from '../../deadlines/case-facts';

type Known = {
  case: CaseFacts;
  profile: Pick<Profile, 'displayName' | 'email' | 'state'>;
  today: string;
  /** The answers of an earlier document in this case, so that no address is typed twice. */
  earlier?: Answers;
};

/** Facts that the user has already given. It never holds an admission, a denial or a defense. */
export const prefillAnswers = (
  { fields }: Template,
  { case: facts, profile, today, earlier = {} }: Known,
): Answers => {
  const opposingParty = facts.opposingParty || earlier.opposingParty;
  const carried = opposingParty === earlier.opposingParty ? /^(your|their)[A-Z]/ : /^your[A-Z]/;
  const known: Record<string, Answer | null | undefined> = {
    yourName: profile.displayName,
    yourEmail: profile.email,
    yourState: profile.state,
    opposingParty,
    court: facts.court,
    courtName: facts.courtName,
    county: facts.county,
    caseNumber: facts.caseNumber,
    amount: facts.amountCents ? formatCents(facts.amountCents) : null,
    claimKind: facts.claimKind,
    aroseOn: facts.aroseOn,
    movedOutOn: facts.claimKind === 'deposit' ? facts.aroseOn : null,
    sued: isDefending(facts),
    letterDate: today,
    ...Object.fromEntries(Object.entries(earlier).filter(([key]) => carried.test(key))),
  };
  return Object.fromEntries(
    fields.flatMap(({ key, options }) => {
      const answer = known[key];
      const isOffered = options?.some(({ value }) => value === answer) ?? true;
      return answer && isOffered ? [[key, answer]] : [];
    }),
  );
};
