import type { Scan } from '@evenhand/api';
import { ActionCard } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';

/** A new version goes into the same case as the old one. */
export const revisionParamsOf = ({ id, caseId }: Scan) => ({
  revisionOf: id,
  caseId: caseId ?? undefined,
});

export const CheckRevisionCard = ({ scan }: { scan: Scan }) => {
  const navigation = useAppNavigation();
  return (
    <ActionCard
      icon="git-compare-outline"
      title="Check the revision"
      caption="When they send a new version, see what really changed."
      onPress={() => navigation.navigate('ScanCapture', revisionParamsOf(scan))}
    />
  );
};
