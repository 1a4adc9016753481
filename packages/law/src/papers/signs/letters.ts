import { ENOUGH, ifAbout, title, words } from './sign';

/** A letter or notice is dated or sent to someone. A clause about such letters is neither. */
export const asAddressed = words(
  ENOUGH,
  /^(to|from|re|attn|dated?|(to )?(tenant|resident)s?(\(s\))?)[ ]?:|^dear\b|^sincerely|take notice|you are (hereby )?notified|in possession|\bI (hereby )?demand|demand is hereby made/,
  /\b[A-Z]{2}[ ]\d{5}\b|\d, 2[0O]\d\d\b|\d\/\d\d?\/\d\d|(account|reference|file) (no|number|#|ending)|(creditor|balance|due|owed?)[ ]?:|P O box/,
  /(there is now due|you (now )?owe|you are indebted)\D{0,40}\$(?<!(if|when|that)\D{0,60})/,
);

/** The words that a collector must print, said of the paper itself and not of calls to come. */
export const asCollectorDisclosure = words(
  ENOUGH,
  /this (\w{4,15} )?(is|constitutes|may be( considered| deemed)?) an (attempt|effort) to collect/,
  /this (\w{4,15} )?(is|was|has been|comes) (an? \w{4,15} )?(sent )?(to you )?(from|by) a (\w{8,12} )?(debt collect|collection agency)/,
  /(we are|(firm|office|agency|company|LLC|INC) is) (acting as )?a (\w{8,12} )?(debt collector|(debt )?collection agency)|we are (trying|attempting) to collect/,
  /information (\w{2,4} )?obtain(ed)? (will|may) be used for (that|this) purpose/,
  /es un intento (de|para) cobrar|estamos (tratando de|intentando) cobrar|(es|proviene) de un cobrador/,
);

export const LANDLORD_NOTICE_TITLE = title(
  3,
  /notice to (pay|quit|vacate|cure|comply|perform|terminate tenancy)( or (quit|vacate|move|pay|cure|surrender))?|pay (rent )?or (quit|vacate|move)|eviction notice|notice of eviction/,
  /days? (written |rent )?(notice|demand)|demand for (rent|possession|payment of rent)|termination of (\D{0,15} )?tenancy|notice of (lease )?(termination|non renewal|non payment of rent)|notice to (move|leave)/,
);

export const asLandlordNotice = ifAbout(
  /\brent\b|premises|tenan(t|cy)|landlord|evict|vacate|\bquit/,
  [
    LANDLORD_NOTICE_TITLE,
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
      /(deliver|surrender|give) (up )?(the )?possession|or possession of the premises|(vacate|quit) (and \w{4,9} )?the (premises|property|unit)|(or|must) (quit|vacate|move out)|days to (vacate|move out|leave)|to leave the premises/,
    ),
    words(
      1.5,
      /(legal|summary|eviction|detainer) (proceedings?|action|suit|lawsuit|case) (will|may|against you|to recover)|your (lease|tenancy|rental agreement|right\D{0,20}) (\D{0,25} )?((is|will)( be| hereby)? )?(terminate|end)|evict you|be evicted|(file|begin|start) (for |an )?eviction/,
    ),
    words(
      1,
      /you (owe|are indebted|have failed to pay)|there is now due|rent (now )?(due and )?(unpaid|owed)|(past due|unpaid|delinquent|non payment of) rent|(?<!if )your rent (of \S{2,12} )?is (now )?(past due|overdue|unpaid)/,
    ),
    words(1, /^dear (tenant|resident)/),
  ],
);

export const asCollectionLetter = ifAbout(
  /debt|creditor|past due|overdue|delinquent|unpaid|balance|(amount|total) (due|owed)|collect|you owe|deuda/,
  [
    words(2.5, /(is|from|are) a (debt collector|(debt )?collection agency)|cobrador de deudas/),
    words(2.5, /(attempt|attempting|trying) to collect (a|this|the) debt|cobrar una deuda/),
    words(2, /dispute the (validity|debt)|verification of the debt|assume (this|the) debt/),
    words(
      2,
      /((has|have) been|was|were) (placed|listed|referred|assigned|sold|turned over) (with|to)|(placed|referred|assigned) your (\w{3,9} ){0,2}account|((we|firm|office) represents? (?! (that|and))|been retained|retained (us|this|our))|(has|have) (purchased|acquired) your/,
    ),
    words(
      2,
      /your (\w{3,9} )?(account|balance|payment|debt|bill|loan|invoice)s? (of \S{2,12} |with \D{3,40} )?(is|are|remains?) (now |seriously |still )?(\w{2,6} days )?(past due|overdue|delinquent|unpaid)(?<!if your.{0,60})/,
    ),
    words(1.5, /(original|current) creditor|^creditor:/),
    words(
      1.5,
      /settle (this|your) (account|debt|balance)|settlement offer|resolve (this|your) (account|debt|balance)/,
    ),
    title(
      1.5,
      /(final|second|third|collection|past due|validation) (notice|demand)|demand for payment|notice of (intent|debt|collection)|pre legal|^(account )?past due$/,
    ),
    words(
      1,
      /legal action|file (a law)?suit|sue you|(for|to|into|a) collection|collections? (agency|department)|(remit|send|receive) (your )?payment|pay(ment)? in full/,
    ),
    words(
      2,
      /(?<!(if|when|while|once) )(you (are in default|have defaulted)|your (account|loan)s? ((has|have) been|was|is|are) (now )?(charged off|in default|in collection))/,
    ),
    words(
      1,
      /arrange (a )?payment|payment (arrangement|options)|(refer|forward) (your|this|the) account/,
    ),
    words(
      2.5,
      /(\bI|we) (hereby )?demand (\w{4,9} )?(payment|that you pay)|demand is (hereby )?made/,
    ),
    words(1, /(?<!(if|when) )we have not (yet )?(received your payment|heard from you)/),
    words(0.5, /(call|contact) (us|our|this)\b/),
    words(1, /^dear\b|^sincerely/),
    words(
      0.5,
      /(balance|amount|total) (now )?(due|owed)|(current|full|outstanding) balance|you owe/,
    ),
  ],
);
