export { calendar } from './calendar';
export { courts, service, smallClaimsCourt, unknownCourt } from './courts';
export { dates } from './dates';
export { defendant } from './defendant';
export { facts, rules } from './facts';
export { bothSides } from './hearing';
export { late } from './late';
export { paperSigns } from './paper-signs';
export { plaintiff } from './plaintiff';
