import type { FlagChange } from '@evenhand/api';
import type { IconName } from '../../../components';
import type { Rating } from '../../../constants/risk';

/** Bad news comes first. */
const CHANGE_KINDS: (Rating & { change: FlagChange['change']; icon: IconName })[] = [
  { change: 'new', label: 'New', tone: 'red', icon: 'add-circle' },
  { change: 'worsened', label: 'Worse', tone: 'red', icon: 'arrow-up-circle' },
  { change: 'unchanged', label: 'Unchanged', tone: 'amber', icon: 'remove-circle' },
  { change: 'softened', label: 'Softened', tone: 'blue', icon: 'arrow-down-circle' },
  { change: 'removed', label: 'Removed', tone: 'green', icon: 'checkmark-circle' },
];

export const groupChanges = (all: FlagChange[]) =>
  CHANGE_KINDS.map(({ change, ...badge }) => ({
    badge,
    changes: all.filter((one) => one.change === change),
  })).filter(({ changes }) => changes.length > 0);

export type ChangeGroup = ReturnType<typeof groupChanges>[number];

/** "1 new, 2 softened, 3 removed". */
export const tallyOf = (all: FlagChange[]) =>
  groupChanges(all)
    .map(({ badge, changes }) => `${changes.length}\u00A0${badge.label.toLowerCase()}`)
    .join(', ') || 'Neither version has a flagged clause';
