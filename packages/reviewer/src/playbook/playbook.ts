import type { Topic } from '@evenhand/api';
import { COLLECTION_POWERS } from './entries/collection-powers';
import { CONTROL } from './entries/control';
import { COURT_RIGHTS } from './entries/court-rights';
import { DEPOSITS } from './entries/deposits';
import { DISPUTES } from './entries/disputes';
import { EXIT_FEES } from './entries/exit-fees';
import { EXTRA_FEES } from './entries/extra-fees';
import { GUARANTIES } from './entries/guaranties';
import { LATE_PAYMENT } from './entries/late-payment';
import { LIABILITY } from './entries/liability';
import { ONGOING_BILLING } from './entries/ongoing-billing';
import { PERSONAL_RIGHTS } from './entries/personal-rights';
import { PROPERTY } from './entries/property';
import { RENEWALS } from './entries/renewals';
import { RESTRAINTS } from './entries/restraints';
import { RISING_COSTS } from './entries/rising-costs';
import type { Entry } from './entry';

export const PLAYBOOK: Record<Topic, Entry> = {
  ...RENEWALS,
  ...ONGOING_BILLING,
  ...DISPUTES,
  ...RESTRAINTS,
  ...GUARANTIES,
  ...EXIT_FEES,
  ...LATE_PAYMENT,
  ...EXTRA_FEES,
  ...RISING_COSTS,
  ...DEPOSITS,
  ...LIABILITY,
  ...CONTROL,
  ...COURT_RIGHTS,
  ...COLLECTION_POWERS,
  ...PROPERTY,
  ...PERSONAL_RIGHTS,
};
