import { GlassPanel, HeroHeader } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { countOf } from '../../utils/words';
import { useProfile } from '../account/useProfile';
import { hasPassed, mostPressing, openDeadlinesOf } from './nextDeadline';

export const CaseListHero = ({ files, now }: { files: CaseFile[]; now: Date }) => {
  const navigation = useAppNavigation();
  const name = useProfile().data?.displayName?.split(' ')[0];
  const open = files.flatMap((file) => openDeadlinesOf(file, now));
  const next = mostPressing(open);
  const missed = open.filter(hasPassed).length;
  const calm =
    files.length > 0 ? 'Here is where your cases stand.' : "Let's take this one step at a time.";

  return (
    <HeroHeader
      title={name ? `Hello, ${name}` : 'Hello'}
      subtitle={missed > 0 ? `You have ${countOf(missed, 'passed deadline')} to act on.` : calm}
    >
      {next && (
        <GlassPanel
          caption={next.estimate ? `${next.title} (estimate)` : next.title}
          value={next.nearness.label}
          detail={`${next.day} · ${next.caseTitle}`}
          onPress={() => navigation.navigate('CaseDetail', { caseId: next.caseId })}
        />
      )}
    </HeroHeader>
  );
};
