import type { Deadline } from '@evenhand/api';
import { Button, Column, EmptyState, TickBox } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import type { CaseFile } from '../../services/sync/caseFiles';
import { useServices } from '../../services/useServices';
import { confirmMet } from './confirmMet';
import { zoneOf } from './courtDates';
import { DeadlineRow } from './DeadlineRow';

export const CaseDeadlines = ({ file }: { file: CaseFile }) => {
  const navigation = useAppNavigation();
  const { sync } = useServices();
  const edit = (deadlineId?: string) =>
    navigation.navigate('DeadlineEditor', { caseId: file.case.id, deadlineId });

  const setDone = async (deadline: Deadline, done: boolean) => {
    if (!done || (await confirmMet(deadline.kind))) sync.save('deadlines', { ...deadline, done });
  };

  return (
    <Column>
      <Button label="Add deadline" icon="add" kind="tint" onPress={() => edit()} />
      {file.deadlines.map((deadline) => (
        <DeadlineRow
          key={deadline.id}
          deadline={deadline}
          zone={zoneOf(file.case)}
          onPress={() => edit(deadline.id)}
          actions={
            <TickBox
              labelHidden
              label={`Done: ${deadline.title}`}
              value={deadline.done}
              onChange={(done) => void setDone(deadline, done)}
            />
          }
        />
      ))}
      {file.deadlines.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title="No deadlines yet"
          message="Add any date you must not miss, and we remind you before it."
        />
      )}
    </Column>
  );
};
