import type { Clause } from './clause';

export const NO_NOTICE =
  /\bwithout (?:(?:any|prior|advance|further|previous|written|giving|you|cause|liability|demand|or|and),? ){0,5}(?:notic|notif|warning|telling)|\bno (?:prior |advance )?(?:notice|warning|heads.up)|\b(?:need not|not (?:have|need|required|obligated) to|(?:do|does|wo)n'?t (?:have|need) to|no (?:obligation|duty) to) (?:tell|notify|warn|give (?:\w+ )?notice|call|knock)|unannounced/;

export const ANY_REASON =
  /\b(?:any|no|whatever) reason|without (?:\w+ ){0,2}(?:cause|reason)|(?:sole|absolute|its|our) discretion|for convenience|at any time(?![^.]{0,40}\b(?:if|for|upon|when)\b)|whenever|at will\b/;

export const FOREVER = /perpetu|forever|for good|permanent|indefinite|no end date|for all time/;

export const NO_REFUND =
  /\b(?:no|without(?: an?y?)?) refunds?|non-?refundable|not (?:be )?(?:entitled to (?:an?y? )?)?refund|forfeit/;

const FAULT = /negligen|careless|\bfault\b/g;
const EXCEPTED =
  /\b(?:except|unless|other than|nothing|exclud(?:es|ing)|save|only|not (?:appl|limit|exclu|caused|resulting|due|arising|extend))/;
const EXTENDED =
  /\b(?:even|including|whether|regardless|no matter|doesn'?t matter|notwithstanding|own|ordinary|from|for)\b/;
const SWEEPING = /\b(?:even|whether or not|regardless|no matter|doesn'?t matter|notwithstanding)\b/;

/** Whether the clause reaches harm that is the other side's own fault, and doesn't carve it out. */
export const coversTheirFault = ({ text, user, other }: Clause): boolean => {
  const bare = (name: string) => name.toLowerCase().replace(/^the /, '');
  return [...text.matchAll(FAULT)].some(({ index }) => {
    const lead =
      text
        .slice(Math.max(0, index - 130), index)
        .split('. ')
        .at(-1) ?? '';
    const beside =
      ` ${lead.slice(-35)}${text.slice(index, index + 45)}`.replace(/[^\w ]/g, ' ') + ' ';
    const isUsers = [bare(user.possessive), `${bare(user.possessive)} own`].some((owner) =>
      lead.endsWith(` ${owner} `),
    );
    const isTheirs = [
      bare(other.name),
      bare(other.object),
      'our',
      'their',
      'its',
      'releasees',
      'released parties',
      'indemnitee',
      'indemnitees',
    ].some((name) => beside.includes(` ${name} `));
    return (
      !isUsers &&
      !EXCEPTED.test(lead) &&
      (SWEEPING.test(lead.slice(-70)) || (isTheirs && EXTENDED.test(lead)))
    );
  });
};

/** " with 10 days of notice", " without telling you first", or nothing. */
export const warningOf = (clause: Clause): string => {
  const { notice, user } = clause;
  const userName = user.name.toLowerCase().replace(/^the /, '');
  const isOwedByUser = ['must', 'shall', 'may'].some((verb) =>
    notice?.before.includes(`${userName} ${verb} `),
  );
  if (notice && !isOwedByUser) {
    return clause.has(NO_NOTICE)
      ? ', in some cases with no notice'
      : ` with ${notice.text} of notice`;
  }
  return clause.has(NO_NOTICE) ? ' without telling you first' : '';
};
