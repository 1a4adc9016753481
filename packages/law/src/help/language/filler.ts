import { wordsOf } from './words';

/** Words that say nothing of a question's subject. They still count inside a listed phrase. */
export const FILLER = new Set(
  wordsOf(`i im ive id ill me my mine we us our you your youre they them their theyre theyll theyve
    hes shes it its this that thats these those there theres here is am are was were be been being
    do does did doing done have has had having can could will would shall should may might must
    cant dont doesnt didnt isnt wasnt arent wont wouldnt couldnt havent hasnt not no yes and or but
    so if then than because cause cuz as of to in on at by for from with without about into over
    under out up down off back again also too very still already now ever any some all each every
    both either other another such same own more much many one two three thing things something
    anything nothing everything someone somebody anyone anybody what whats which who whose why how
    when where while whether get gets got getting gotten go goes going gonna went gone want wants
    wanted wanna need needs needed like say says said saying tell tells told telling know think
    heard try trying tried make makes made take takes took taking put give gives gave come comes
    came keep keeps kept let lets way kind sort lot bit guy lady man woman people person today
    yesterday tomorrow week weeks month months day days last next ago time times since until til
    till after before only ok okay right well yeah lol idk pls plz um oh honestly literally
    basically exactly supposed able maybe sure around through never always yet ask asked asking
    use used using see look new big little top stuff good whole`),
);

/** Everyday words that are one slip away from a word of ours, and must not be taken for it. */
export const LOOKALIKES = wordsOf(`horse trailer mover moved roofer father mother sister brother
  uncle friend spend spent sell sold told cold fold hold belt bell ball bull pill tall wall cell
  sure sore same save seven severe several nerve lose loose least leash leave learn please stare
  start store story storm stole style trail train tired tried fried fired hired wired river driver
  water later latter litter better bitter batter matter master manner dinner winter center corner
  count county country course coast cast cash crash clash clean clear close cloth class glass
  chance change charge cheap cheat cheek chest child check truck trick track stack stuck stuff
  staff stiff forum farm firm fire five file fill film fine find fund food foot feet feed feel
  wife wine wind wide wire wore work word world worth worse worst wage wake wave wages pages paint
  point print paid pair park part party plant place plane plain prove proud price prize pride
  rant rest rent sent seat sign sight light night might fight eight right bought brought thought
  though tough month mouth money monkey honey contact contrast comment commit complain complete
  compute computer diverse device service surgery survive sweet swear smell small smile spell
  messed patient cancer payroll policy policies below bound extent except reserve premises revise identify
  repaid insured decide quiet treat hard stock despite testing playing movie detailed auction formal
  relocation larger roles forty loaded shoes shipped hate attack cured intention remainder postal`);
