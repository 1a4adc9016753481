import { CASE_NUMBER_LABEL, COURT_NAME, INLINE_VERSUS, VERSUS_LINE } from '../caption';
import { hasHeading } from '../headings';
import { has } from '../loose';
import { allOf, ENOUGH, ifAbout, sign, times, title, words } from './sign';

const DEFAULT_TITLE = title(
  ENOUGH,
  /(request|application|motion|affidavit) (and affidavit )?(for|to enter) (\W?X\W? )?(an? )?(clerk s )?((entry|order) of )?(final )?(judgment by )?default/,
  /notice of entry of (default|judgment)|entry of default|clerk s (default|judgment)|abstract of judgment/,
  /earnings withholding order|wage deduction (summons|notice|order)|income execution|notice to judgment debtor/,
  /citation to discover assets|information subpoena|garnishment summons|notice of default judgment/,
  /notice of (intent(ion)?|application) (to (take|seek|enter|request)|for) (a )?default|(order|notice) of wage (garnishment|withholding)/,
);

// A contract may head a clause with any of the next three, so none is enough alone.
const WRIT_TITLE = title(
  3.5,
  /(application for )?(continuing )?writ of (continuing )?(garnishment|execution)|entry of judgment/,
);

const POSSESSION_TITLE = title(
  3.5,
  /writ of (possession|restitution)|(warrant|notice|order) of eviction|eviction order|judgment for possession|dispossessory|holdover proceeding/,
);

const JUDGMENT_TITLE = title(
  2,
  /(final )?default (final )?judgment|judgment (by|on|upon|after) default|(order|certificate|notice) of default|default order/,
  /(notice|order|summons) (of|for|to) (wage |continuing )?(garnish|levy|judgment)|(wage |earnings )?garnishment|restraining notice/,
  /final judgment|judgment order|citation (notice|to discover)|exemption notice|claim of exemption|property execution|turnover order|(memorandum|transcript) of judgment|^(money |civil )?judgment$|^default$/,
);

const SUMMONS_TITLE = title(
  1.5,
  /summons|citation(?! (notice|to))|citacion|complaint|petition\b|(statement|notice) of claim|notice to appear|plaintiff s claim/,
);

const SUMMONS_WORDS = words(
  3,
  /(?<!(if|that|when|whether) )you (have been|are being) sued|lo han demandado|ha sido demandado/,
  /you are (hereby )?(summoned|commanded|(required|directed|ordered) to appear)|notice to the person being sued|additional notice of lawsuit/,
  /(?<!(if|that|no) (an? )?)(lawsuit|complaint|claim|case) has been (filed|started) against you/,
);

const SEIZURE_WORDS = words(
  2,
  /(?<!(if|that|when|while|or|event) )your (bank )?(account|wages|earnings) (is|are|has been|have been) (being )?(restrained|garnished|levied)/,
);

const EVICTION_TITLE = title(
  ENOUGH,
  /(eviction|unlawful detainer|forcible detainer|special detainer)( action| case| suit)? \(?(summons|citation|complaint|petition)/,
  /(summons|citation|complaint|petition) (for |in |[(/] )?(residential |tenant )?(eviction|unlawful detainer|forcible (entry|detainer)|special detainer|summary ejectment|removal of tenant)/,
  /(summons|complaint|petition|action) (for|to recover) possession(?! of (personal|collateral|(a |the )?(motor )?vehicle|goods))/,
  /(notice of )?(non payment|holdover) petition|petition \(?(non payment|holdover)/,
);

export const asCourtPaper = ifAbout(
  /plaintiff|defendant|petition|claimant|debtor|summon|\bsued|citation|demandado|garnish|judgment|(of|for|enter|s) default|writ of|evict|detainer|dispossess|income exec|withholding order|subpoena/,
  [
    times(1.5, DEFAULT_TITLE),
    WRIT_TITLE,
    POSSESSION_TITLE,
    JUDGMENT_TITLE,
    EVICTION_TITLE,
    SUMMONS_TITLE,
    SUMMONS_WORDS,
    SEIZURE_WORDS,
    words(1, /(?<!(if|no) (a )?)default judgment (was|has been) (entered|rendered|signed)/),
    sign(hasHeading, 1.5, COURT_NAME),
    sign(has, 1.5, CASE_NUMBER_LABEL),
    sign(has, 1, VERSUS_LINE),
    sign(has, 0.5, INLINE_VERSUS),
    title(1, /plaintiff|petitioner|claimant|judgment creditor/),
    title(1, /defendant|respondent|judgment debtor|garnishee/),
    words(0.5, /defendant|judgment debtor|garnishee/),
    words(
      2,
      /(?<!(if|no) (a )?(money |default )?)judgment (was|has been) (entered|rendered|signed|taken) against you|judgment is (hereby )?entered (for|in favor)/,
    ),
    words(
      2,
      /plaintiffs? (alleges?|prays?|sues|complains|demands judgment)|wherefore plaintiff|comes now|now comes|ordered (and )?adjudged/,
    ),
    words(
      1.5,
      /deputy clerk|clerk of (the )?(\w{4,9} )?court|(district|circuit|court) clerk|for court use only|attorneys? for plaintiff/,
    ),
    words(
      1,
      /fil(e|ing) (a|an|your) (written )?(answer|response|appearance)|(taken|entered|rendered) against you|relief (demanded|asked)/,
    ),
  ],
);

/** What a default paper's signs must outweigh, since every summons warns of a default. */
export const asNewSuit = allOf([times(2.5, SUMMONS_TITLE), SUMMONS_WORDS]);

/** The titles and orders of a court's own papers, which a letter about a case lacks. */
export const asCourtCommand = allOf([
  asNewSuit,
  DEFAULT_TITLE,
  WRIT_TITLE,
  POSSESSION_TITLE,
  JUDGMENT_TITLE,
]);

export const asDefault = allOf([
  times(2, DEFAULT_TITLE),
  times(2, WRIT_TITLE),
  JUDGMENT_TITLE,
  SEIZURE_WORDS,
  title(2, /(?<!summary )judgment/),
  title(2, /judgment (debtor|creditor)|garnishee\b/),
  words(1.5, /judgment debtor|garnishee\b/),
  words(1.5, /judgment creditor/),
  words(
    2,
    /ordered (and )?adjudged|is (adjudged|ordered that)|let execution issue|(shall|do) (have and )?recover/,
  ),
  words(
    3,
    /(?<!(if|no|until|after|once) (a )?(default )?)(judgment|default) (was|has been|is hereby) (entered|rendered|signed|granted)|(is|are) (hereby )?(found|held|declared) (to be )?in default/,
  ),
  words(0.5, /default|judgment|garnish|\blevy/),
  words(
    2,
    /(has|having|defendant|but|and) failed to (appear|answer|plead|file|serve)|did not appear|enter (the |a )?default/,
  ),
]);

export const asEvictionSuit = allOf([
  times(2, EVICTION_TITLE),
  times(2, POSSESSION_TITLE),
  title(3, /notice to vacate|\bsum-[1Il]3[0O]|\bUD-[1Il]/),
  words(2, /writ of possession|(must|to) vacate the/),
  title(
    ENOUGH,
    /eviction|(unlawful|forcible|special) (entry (and|&) )?detainer|desalojo|summary (process|ejectment|proceeding)/,
  ),
  title(
    2,
    /housing (part|court)|landlord (and |[/&] )?tenant|non payment( proceeding|$)|petitioner \W?landlord|respondent \W?tenant/,
  ),
  words(
    3,
    /(suit|trying|seeks|asking|wants) to evict|judgment of eviction|to evict you|landlord (is suing|has sued) (you )?for possession|you (may|can|will|could) be (evicted|removed)|have you evicted|evicting you|eviction (case|action|suit|lawsuit) has been filed/,
  ),
  words(
    2,
    /(seeks?|recover|for|demands?|awarding|to) (the |immediate )?(possession|restitution) of (the |said )?(\w{4,11} )?(premises|property|apartment|dwelling|unit)|(require|order|make) you (to )?(move|vacate)|rent[^.]{0,40}into the (court )?registry/,
  ),
  words(1, /(other|unknown|all) occupants|tenant|landlord|premises|\brent\b/),
  words(
    -2,
    /credit card|debt claim|moved out|vacated the|money only|not (an eviction|seek possession)/,
  ),
  words(-2, /([23][0O]|twenty|thirty)\)? (calendar )?days after|[1]4 th day after|monday next/),
  title(-1.5, /small claim/),
]);

/** Papers with a court's caption that start no suit. */
export const asSettlement = allOf([
  title(
    ENOUGH,
    /(settlement|payment|forbearance) (and release )?(agreement|stipulation)|stipulation (of|for) settlement|mutual release/,
  ),
  title(-ENOUGH, /summons|citation|complaint (for|on)|statement of claim/),
]);

export const asJurySummons = title(
  ENOUGH,
  /jur(y|or) summons|summons for jury|juror (number|ID|badge)/,
);
