import { STATE_NAMES } from '@evenhand/api';
import { isDefending } from '@evenhand/law';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Divider, Icon, IconTile, Row, TitleBlock } from '../../components';
import {
  CASE_STATUS_LABELS,
  CASE_STATUS_TONES,
  CASE_TYPE_ICONS,
  CASE_TYPE_LABELS,
} from '../../constants/cases';
import type { CaseFile } from '../../services/sync/caseFiles';
import { NearnessBadge } from '../deadlines/DeadlineBadges';
import { hasPassed, mostPressing, openDeadlinesOf, type OpenDeadline } from './nextDeadline';

type CaseCardProps = { file: CaseFile; now: Date; onPress: () => void };

const NextDeadline = ({ file, next }: { file: CaseFile; next?: OpenDeadline }) => {
  if (next) {
    return (
      <Row gap="sm" wrap>
        <Row fill style={styles.deadline}>
          <TitleBlock
            title={next.title}
            caption={next.estimate ? `${next.day} (estimate)` : next.day}
          />
        </Row>
        <NearnessBadge nearness={next.nearness} />
      </Row>
    );
  }
  const isUnknown =
    isDefending(file.case) && file.case.status === 'open' && file.deadlines.length === 0;
  const color = isUnknown ? 'red' : 'faint';
  return (
    <Row gap="xs">
      <Icon name={isUnknown ? 'alert-circle' : 'calendar-outline'} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {isUnknown ? 'Your deadline is not set yet' : 'No deadline coming up'}
      </AppText>
    </Row>
  );
};

export const CaseCard = ({ file, now, onPress }: CaseCardProps) => {
  const { title, type, state, status, opposingParty, caseNumber } = file.case;
  const open = openDeadlinesOf(file, now);
  const next = mostPressing(open);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon={CASE_TYPE_ICONS[type]} />
        <TitleBlock variant="cardTitle" title={title} caption={opposingParty ?? caseNumber} />
      </Row>
      <Row gap="sm" wrap>
        <Badge label={CASE_STATUS_LABELS[status]} tone={CASE_STATUS_TONES[status]} />
        <Badge label={CASE_TYPE_LABELS[type]} />
        <Badge label={STATE_NAMES[state]} />
        {next && !hasPassed(next) && open.some(hasPassed) && (
          <Badge label="Deadline passed" tone="red" />
        )}
      </Row>
      <Divider />
      <NextDeadline file={file} next={next} />
    </Card>
  );
};

// A badge that would leave less than this drops below.
const styles = StyleSheet.create({ deadline: { minWidth: 130 } });
