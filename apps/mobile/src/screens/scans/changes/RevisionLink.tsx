import { ActionCard } from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { hasErrorCode } from '../../../utils/errors';
import { useRevision } from '../useScan';
import { tallyOf } from './changeKinds';

/** Draws nothing once the earlier version has been deleted. */
export const RevisionLink = ({ scanId }: { scanId: string }) => {
  const navigation = useAppNavigation();
  const { data: revision, error } = useRevision(scanId);
  if (hasErrorCode(error, 'not_found')) return null;
  return (
    <ActionCard
      icon="git-compare-outline"
      title="See what changed"
      caption={revision ? tallyOf(revision.changes) : 'Compared with the earlier version'}
      onPress={() => navigation.navigate('Revision', { scanId })}
    />
  );
};
