import { AppError, caseInputSchema, type Case, type Scan } from '@evenhand/api';
import { useState } from 'react';
import { useServices } from '../../services/useServices';
import { useProfile } from '../account/useProfile';
import { useScanMutation } from './useScan';

export const otherPartyOf = ({ glance, viewpoint }: Pick<Scan, 'glance' | 'viewpoint'>) =>
  glance?.parties.find(({ role }) => role === viewpoint?.otherParty)?.name ?? null;

/** Moves a scan into a case, or, given none, into a contract case made for it. */
export const useSaveToCase = (scan: Scan) => {
  const { ids, sync } = useServices();
  const homeState = useProfile().data?.state;
  // One ID for every attempt, so that trying again after a failure makes no second case.
  const [newCaseId] = useState(ids.uuid);

  const makeCase = () => {
    const state = scan.state ?? homeState;
    if (!state) throw new AppError('wrong_state', 'Choose your state in Account first.');
    const title = scan.title.replace(/(?<=.)\.(pdf|docx)$/i, '');
    return sync.save('cases', {
      id: newCaseId,
      type: 'contract',
      title,
      state,
      opposingParty: caseInputSchema.shape.opposingParty.safeParse(otherPartyOf(scan)).data,
    });
  };

  const moving = useScanMutation(async (scans, into: Case | null) => {
    const caseId = (into ?? makeCase()).id;
    await sync.flush(caseId);
    return scans.change(scan.id, { caseId });
  });

  return { makeCase, moving };
};
