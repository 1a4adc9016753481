import { CASE_NUMBER_LABEL, COURT_NAME, VERSUS_LINE } from './caption';
import { has, loose } from './loose';
import { hasHeading } from './paper-text';

/** What a text earns for showing the sign, however often it does. */
export type Sign = (text: string) => number;

const sign =
  (shows: typeof has, weight: number, pattern: RegExp): Sign =>
  (text) =>
    shows(text, pattern) ? weight : 0;
const words = (weight: number, ...patterns: RegExp[]) => sign(has, weight, loose(...patterns));
const title = (weight: number, ...patterns: RegExp[]) =>
  sign(hasHeading, weight, loose(...patterns));

/** The weight of signs that it takes to name a kind. */
export const ENOUGH = 4;

const DEFAULT_TITLE = title(
  ENOUGH,
  /(request|application|motion|affidavit) (and affidavit )?(for|to enter) (\W?X\W? )?(an? )?(clerk s )?((entry|order) of )?(final )?(judgment by )?default/,
  /(notice of )?entry of (default|judgment)|clerk s (default|judgment)|abstract of judgment/,
  /(application for )?(continuing )?writ of (continuing )?(garnishment|execution)/,
  /earnings withholding order|wage deduction (summons|notice|order)|income execution/,
  /citation to discover assets|information subpoena|garnishment summons|notice of default judgment/,
);

const EVICTION_TITLE = title(
  ENOUGH,
  /(eviction|unlawful detainer|forcible detainer|special detainer)( action| case| suit)? \(?(summons|citation|complaint|petition)/,
  /(summons|citation|complaint|petition) (for |in |[(/] )?(residential |tenant )?(eviction|unlawful detainer|forcible (entry|detainer)|special detainer|summary ejectment|removal of tenant)/,
  /writ of (possession|restitution)|(warrant|notice|order) of eviction|eviction order|judgment for possession/,
  /(notice of )?(non payment|holdover) (petition|proceeding)|dispossessory/,
);

export const COURT_PAPER = [
  DEFAULT_TITLE,
  EVICTION_TITLE,
  sign(hasHeading, 1.5, COURT_NAME),
  sign(has, 1.5, CASE_NUMBER_LABEL),
  sign(has, 1, VERSUS_LINE),
  title(1, /plaintiff|petitioner|claimant|judgment creditor/),
  title(1, /defendant|respondent|judgment debtor|garnishee/),
  title(
    1.5,
    /summons|citation|citacion|complaint|petition\b|statement of claim|notice to appear|judgment|garnishment/,
  ),
  words(
    3,
    /(?<!(if|that|when|whether) )you (have been|are being) sued|lo han demandado|ha sido demandado/,
    /you are (hereby )?(summoned|commanded)|notice to the person being sued|notice of lawsuit/,
    /(?<!if a )(lawsuit|complaint|claim) has been filed against you/,
    /(?<!(if|no) (a )?(money |default )?)judgment (was|has been) (entered|rendered|signed|taken) against you/,
  ),
  words(
    1.5,
    /deputy clerk|clerk of (the )?(\w{4,9} )?court|(district|circuit|court) clerk|for court use only|attorneys? for plaintiff/,
  ),
  words(
    1,
    /fil(e|ing) (a|an|your) (written )?(answer|response|appearance)|(taken|entered|rendered) against you|relief (demanded|asked)/,
  ),
];

export const DEFAULT_PAPER = [
  DEFAULT_TITLE,
  title(
    ENOUGH,
    /(final )?default (final )?judgment|judgment (by|on|upon|after) default|(order|certificate|notice) of default|default order/,
    /(notice|order|summons) (of|for|to) (wage |continuing )?(garnish|levy|judgment)|(wage |earnings )?garnishment|restraining notice/,
    /final judgment|judgment order|citation notice|exemption notice|^(money |civil )?judgment$|^default$/,
  ),
  title(2, /(?<!summary )judgment/),
  words(2, /judgment debtor|garnishee\b/),
  words(2, /judgment creditor/),
  words(2, /ordered (and )?adjudged|is adjudged|let execution issue|(have and|shall|do) recover/),
  words(
    3,
    /(?<!(if|no|until|after) (a )?(default )?)(judgment|default) (was|has been|is hereby) (entered|rendered|signed|granted)/,
  ),
  words(
    2,
    /(has|having|defendant) failed to (appear|answer|plead|file|serve|respond)|did not appear/,
  ),
];

export const EVICTION_SUIT = [
  EVICTION_TITLE,
  title(
    3,
    /eviction|(unlawful|forcible|special) (entry (and|&) )?detainer|desalojo|summary (process|ejectment|proceeding)/,
  ),
  title(
    2,
    /housing (part|court)|landlord (and |[/&] )?tenant|petitioner \W?landlord|respondent \W?tenant/,
  ),
  words(
    3,
    /(suit|trying|seeks|asking|wants) to evict|to evict you|you (may|can|will|could) be (evicted|removed)|have you evicted|evicting you/,
  ),
  words(
    2,
    /(seeks?|recover|for|demands?|awarding|to) (the |immediate )?(possession|restitution) of (the |said )?(\w{4,11} )?(premises|property|apartment|dwelling|unit)/,
  ),
  words(1, /(other|unknown|all) occupants|tenant|landlord|premises/),
  words(-2, /credit card|debt claim|moved out|vacated the|money only|security deposit/),
];

export const LANDLORD_NOTICE = [
  title(
    3,
    /notice to (pay|quit|vacate|cure|perform|terminate tenancy)|pay (rent )?or (quit|vacate|move)|eviction notice/,
    /days? (written |rent )?(notice|demand)|demand for (rent|possession|payment of rent)|termination of tenancy/,
  ),
  words(
    1.5,
    /you are (hereby |further )?(notified|required to (pay|vacate|quit))|take notice|demand is (hereby )?made|(I|we) (hereby )?demand/,
  ),
  words(
    1.5,
    /(tenants?|others|\(s\)) in possession|all other occupants|^to (the )?(tenant|resident)s?(\(s\))?:/,
  ),
  words(
    1.5,
    /(deliver|surrender|give) (up )?(the )?possession|or possession of the premises|(vacate|quit) (and \w{4,9} )?the (premises|property|unit)|or (quit|move out)/,
  ),
  words(
    1.5,
    /(legal|summary|eviction|detainer) (proceedings?|action|suit|lawsuit|case) (will|may|against you|to recover)|your (lease|tenancy|rental agreement|right\D{0,20}) (\D{0,25} )?(is|will)( be| hereby)? (terminate|end)/,
  ),
  words(
    1,
    /you (owe|are indebted|have failed to pay)|there is now due|rent (now )?(due and )?(unpaid|owed)|(past due|unpaid|delinquent|non payment of) rent/,
  ),
];

export const COLLECTION_LETTER = [
  words(2.5, /(is|from|are) a (debt collector|(debt )?collection agency)/),
  words(2.5, /(attempt|attempting|trying) to collect (a|this|the) debt|cobrar una deuda/),
  words(2, /dispute the (validity|debt)|verification of the debt|assume (this|the) debt/),
  words(
    2,
    /(has been|was) (placed|referred|assigned|sold|turned over) (with|to)|(been retained|retained (us|this|our))|(has|have) (purchased|acquired) your/,
  ),
  words(
    2,
    /your (\w{3,9} )?(account|balance|payment) (is|remains) (now |seriously |still )?(\d{2,3} days )?(past due|overdue|delinquent|unpaid)(?<!if your.{0,60})/,
  ),
  words(1.5, /(original|current) creditor|^creditor:/),
  words(
    1.5,
    /settle (this|your) (account|debt|balance)|settlement offer|resolve (this|your) (account|debt|balance)/,
  ),
  title(1.5, /(final|collection|past due|validation) (notice|demand)|demand for payment/),
  words(1, /^dear\b|^sincerely/),
  words(0.5, /(balance|amount|total) (now )?(due|owed)|current balance|you owe/),
];

export const CONTRACT = [
  title(
    2,
    /agreement|contract(?<!(of|complaint) \(?contract)|\blease\b|promissory note|guarant(y|ee)\b|terms (of|and|&)|addendum|waiver and release/,
  ),
  words(
    2,
    /this (\w{3,12} )?(agreement|lease|contract|note|guaranty|addendum|stipulation|release)\b|these terms/,
  ),
  words(
    1.5,
    /(parties|you|\bI|tenant|resident|borrower|employee|member|customer|buyer|guarantor|contractor|client) (hereby |further )?(agree|promise|waive|acknowledge|authorize)s?\b/,
  ),
  words(
    1.5,
    /(party|tenant|landlord|resident|owner|lessee|lessor|borrower|lender|employee|executive|company|member|customer|buyer|seller|guarantor|contractor|client) (shall|may|will|must)\b/,
  ),
  words(
    1,
    /by and between|entered into|governed by|entire agreement|in consideration of|agree as follows/,
  ),
];

/** Papers with a court's caption that start no suit. */
export const SETTLEMENT = [
  title(
    ENOUGH,
    /(settlement|payment|forbearance) (and release )?(agreement|stipulation)|stipulation (of|for) settlement|mutual release/,
  ),
  title(-ENOUGH, /summons|citation|complaint (for|on)|statement of claim/),
];
export const JURY_SUMMONS = [
  title(ENOUGH, /jur(y|or) summons|summons for jury|juror (number|ID|badge)/),
];
