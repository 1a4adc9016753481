import type { TimelineEvent } from '@evenhand/api';
import { View } from 'react-native';
import { Button, Card, EmptyState, Section } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from './ActionButton';
import { usePack } from './PackProvider';
import { TimelineRow } from './TimelineRow';

/** Events with no date share the one button that asks for the date they are counted from. */
const TimelineCard = ({ events }: { events: TimelineEvent[] }) => (
  <Card>
    <View role="list">
      {events.map((event) => (
        <TimelineRow key={event.id} event={event} isLast={event === events.at(-1)} />
      ))}
    </View>
    {events[0]?.on === null && <ActionButton of={events[0]} />}
  </Card>
);

export const TimelineView = () => {
  const navigation = useAppNavigation();
  const { file, pack } = usePack();
  const dated = pack.timeline.filter(({ on }) => on);
  const undated = pack.timeline.filter(({ on }) => !on);
  const asks = [...new Set(undated.map(({ action }) => action?.label))];

  return (
    <>
      {dated.length > 0 && <TimelineCard events={dated} />}
      {pack.timeline.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No dates yet"
          message="Dates appear here as you add them to the case, such as the day the problem began."
        />
      )}
      {asks.length > 0 && (
        <Section title="Waiting for a date">
          {asks.map((ask) => (
            <TimelineCard
              key={ask ?? ''}
              events={undated.filter(({ action }) => action?.label === ask)}
            />
          ))}
        </Section>
      )}
      <Button
        label="Add my own deadline"
        icon="add"
        kind="outline"
        onPress={() => navigation.navigate('DeadlineEditor', { caseId: file.case.id })}
      />
    </>
  );
};
