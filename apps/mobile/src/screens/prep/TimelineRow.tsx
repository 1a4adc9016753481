import type { TimelineEvent } from '@evenhand/api';
import { View } from 'react-native';
import { AppText, Badge, Column, Row } from '../../components';
import { NEARNESS_TONES } from '../../constants/deadlines';
import { makeStyles, RADIUS, SPACE, usePalette } from '../../constants/theme';
import { EstimateBadge, NearnessBadge } from '../deadlines/DeadlineBadges';
import { ActionButton } from './ActionButton';
import { SourceLine } from './SourceLine';

type TimelineRowProps = { event: TimelineEvent; isLast: boolean };

export const TimelineRow = ({ event, isLast }: TimelineRowProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const { on, when, title, note, nearness, estimate, action, savedDeadlineId } = event;
  const color = palette[nearness ? NEARNESS_TONES[nearness.status] : 'outline'];

  return (
    <Row role="listitem" align="stretch">
      <View style={styles.rail}>
        <View
          style={[styles.dot, { borderColor: color }, on !== null && { backgroundColor: color }]}
        />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column gap="sm" fill style={!isLast && styles.spaced}>
        <View>
          <AppText variant="label" color={on ? 'brand' : 'faint'}>
            {when}
          </AppText>
          <AppText variant={nearness ? 'cardTitle' : 'rowTitle'}>{title}</AppText>
        </View>
        {(nearness || estimate) && (
          <Row gap="xs" wrap>
            {nearness && <NearnessBadge nearness={nearness} />}
            {estimate && <EstimateBadge />}
            {savedDeadlineId && !action ? (
              <Badge label="Saved" tone="green" icon="checkmark" />
            ) : null}
          </Row>
        )}
        <AppText color="soft">{note}</AppText>
        <SourceLine {...event} />
        {on !== null && <ActionButton of={event} subject={title} />}
      </Column>
    </Row>
  );
};

const useStyles = makeStyles((palette) => ({
  rail: { alignItems: 'center', gap: 2, paddingTop: 2 },
  dot: { width: 14, height: 14, borderWidth: 2, borderRadius: RADIUS.pill },
  line: { flex: 1, width: 2, backgroundColor: palette.hairline },
  spaced: { paddingBottom: SPACE.xl },
}));
