import type { FlagChange } from '@evenhand/api';
import { AppText, Badge, Card } from '../../../components';
import { severityOf } from '../../../constants/risk';
import { useAppNavigation } from '../../../navigation/routes';
import { Quote } from '../flags/Quote';
import type { ChangeGroup } from './changeKinds';

type FlagChangeCardProps = FlagChange & { scanId: string; badge: ChangeGroup['badge'] };

export const FlagChangeCard = ({ scanId, badge, before, after }: FlagChangeCardProps) => {
  const navigation = useAppNavigation();
  const title = (after ?? before)?.title;
  const isReworded = before?.quote !== after?.quote;
  return (
    <Card aria-label={`${badge.label}: ${title}`}>
      <Badge {...badge} />
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {before && isReworded && <Quote caption="Before" text={before.quote} tone="neutral" />}
      {after && (
        <Quote
          caption={isReworded ? 'Now' : 'In both versions'}
          text={after.quote}
          tone={severityOf(after).tone}
          onRead={() => navigation.navigate('ContractReader', { scanId, start: after.start })}
        />
      )}
      {after && isReworded && <AppText>{after.explanation}</AppText>}
    </Card>
  );
};
