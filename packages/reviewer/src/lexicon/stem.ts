const IRREGULAR = new Map(
  `paid:pay kept:keep held:hold withheld:withhold gave:give given:give took:take taken:take sold:sell
  made:make left:leave lost:lose brought:bring bought:buy borne:bear bound:bind went:go goes:go
  gone:go going:go rose:rise risen:rise grew:grow chose:choose chosen:choose broke:break
  broken:break stolen:steal told:tell said:say sent:send got:get ran:run came:come fell:fall
  drawn:draw withdrawn:withdraw written:write heard:hear won:win met:meet spent:spend taught:teach
  is:be are:be was:be were:be been:be being:be am:be has:have had:have does:do did:do done:do
  doing:do owed:owe owing:owe sued:sue suing:sue used:use using:use children:child dues:dues
  guaranty:guarante guaranties:guarante guaranteed:guarante agreed:agre only:only early:early
  apply:apply nothing:nothing monthly:monthly yearly:yearly weekly:weekly daily:daily`
    .split(/\s+/)
    .map((pair) => pair.split(':') as [string, string]),
);

/** A light stemmer: "terminates", "terminated" and "termination" all become "terminat". */
export const stemOf = (word: string): string => {
  const base = IRREGULAR.get(word) ?? word;
  if (base.length <= 3 || IRREGULAR.get(base) === base) return base;
  return base
    .replace(/(?<=..)i(?:es|ed)$/, 'y')
    .replace(/(?<=..[^su])s$/, '')
    .replace(/(?<=.{4})ly$/, '')
    .replace(/(?<=^[^aeiou][aeiou][^aeiouwxy])(?:ing|ed)$/, 'e')
    .replace(/(?<=.{3})(?:ing|(?<!e)ed)$|(?<=.{3}[st])ion$|(?<=x)e$/, '')
    .replace(/(?<=.{4})e{1,2}$/, '')
    .replace(/(?<=..)([^s])\1$/, '$1');
};
