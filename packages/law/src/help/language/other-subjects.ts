import { termsOf } from './terms';
import { wordsOf } from './words';

/** Leave out what our own questions turn on: benefits, protected savings, lease terms and phones. */
const SUBJECTS = {
  government: `passport license permit registration register tags plates dmv toll tax irs audit
    assessment vote ballot election president congress senate constitution fema obamacare
    voucher grant census certificate deed easement survey ordinance citizen embassy`,
  crime: 'robbery burglary murder detective gun firearm weapon defamation slander libel bully',
  work: `resume interview promotion shift vacation maternity fmla retaliation career internship
    union layoff`,
  school: `school college university grade homework essay exam teacher professor principal campus
    semester scholarship fafsa diploma ged algebra math science history library book novel poem`,
  health: `appointment pregnant symptom vaccine medicine medication prescription pill dose diet
    weight workout exercise muscle stomach headache fever cough tooth ear blood sleep therapy
    disease allergy`,
  food: `recipe cook bake boil fry grill dinner lunch breakfast dessert meal food wine beer
    cocktail coffee chicken beef pork fish salmon rice pasta bread egg cake cheese milk soup pizza
    vegetable fruit chocolate leftovers`,
  travel: 'flight airport plane luggage trip cruise bus subway train',
  devices: `password login wifi router browser chrome gmail facebook instagram tiktok snapchat
    twitter youtube laptop bluetooth qr install battery excel python spam`,
  pastimes: `game sport football basketball baseball soccer tennis golf bowling volleyball nfl nba
    team movie tv episode song music concert celebrity zodiac horoscope joke`,
  home: 'garden plant tomato weather rain snow dog puppy cat kitten baby dating birthday wallet',
  investing: 'invest stocks bitcoin crypto refinance budget inflation economy atm',
};

export const OTHER_SUBJECT_WORDS = Object.values(SUBJECTS).flatMap(wordsOf);

const TERMS = new Set(OTHER_SUBJECT_WORDS.flatMap((word) => termsOf([word])));

/** Whether a term belongs to a part of life that no topic is about. */
export const isOtherSubject = (term: string): boolean => TERMS.has(term);
