import type { Paper } from '@evenhand/api';
import { answerDeadlineFor, isDefending } from '@evenhand/law';
import { useState } from 'react';
import { dropRoutes } from '../../../navigation/dropRoutes';
import { useAppNavigation } from '../../../navigation/routes';
import type { CaseFile } from '../../../services/sync/caseFiles';
import { useServices } from '../../../services/useServices';
import { askToConfirm } from '../../../stores/dialogStore';
import { saveCase } from '../../cases/saveCase';
import { isPaperRoute } from '../isPaperRoute';
import { deadlineEffects, type DeadlineEffect } from './deadlineEffects';
import { isAboutAnotherSuit } from './matchCase';
import { fillFromPaper, type Ticks } from './paperDetails';

/** The screen lists these too, but they can be scrolled out of sight. */
const confirmChanges = async (effects: DeadlineEffect[]) => {
  const changes = effects.filter(({ outcome }) => outcome === 'moved' || outcome === 'removed');
  if (changes.length === 0) return true;
  return askToConfirm({
    title: changes.length === 1 ? 'Change this deadline?' : 'Change these deadlines?',
    message: changes.map(({ title, text }) => `${title}\n${text}`).join('\n\n'),
    confirmLabel: 'Change',
    cancelLabel: 'Go back',
  });
};

export const useFillCase = (file: CaseFile, paper: Paper) => {
  const navigation = useAppNavigation();
  const { ids, sync } = useServices();
  const [ticks, setTicks] = useState<Ticks>({});
  const { details, filled } = fillFromPaper(file.case, paper, ticks);
  const effects = deadlineEffects(file, filled, ids.uuid);
  const hasChanges = filled !== file.case;
  // No paper says when it was served, and the deadline is counted from that day.
  const needsServiceDay =
    paper.kind === 'summons' &&
    isDefending(filled) &&
    !filled.filedOn &&
    !isAboutAnotherSuit(paper, filled) &&
    (!answerDeadlineFor(filled) || !(filled.servedOn ?? paper.appearOn));

  const save = async () => {
    if (!(await confirmChanges(effects)) || !navigation.isFocused()) return;
    if (hasChanges) saveCase(sync, filled);
    const caseId = filled.id;
    navigation.navigate('CaseDetail', { caseId }, { pop: true });
    navigation.dispatch(dropRoutes(isPaperRoute));
    if (needsServiceDay) navigation.navigate('CaseEditor', { caseId, field: 'servedOn' });
  };

  const tick = (label: string, isTicked: boolean) => setTicks({ ...ticks, [label]: isTicked });

  return { details, effects, hasChanges, needsServiceDay, tick, save };
};
