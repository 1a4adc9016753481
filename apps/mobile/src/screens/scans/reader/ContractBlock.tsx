import type { Flag } from '@evenhand/api';
import { View } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components';
import { severityOf } from '../../../constants/risk';
import {
  makeStyles,
  RADIUS,
  SPACE,
  tintOf,
  TOUCH_TARGET,
  usePalette,
} from '../../../constants/theme';
import type { Block } from './contractBlocks';

type ContractBlockProps = { block: Block; isCurrent: boolean; onOpen: (flag: Flag) => void };

export const ContractBlock = ({
  block: { text, flags, opensPage },
  isCurrent,
  onOpen,
}: ContractBlockProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const tone = flags[0] && severityOf(flags[0]).tone;
  const words = (
    <AppText variant="lead" selectable>
      {text.replaceAll('\t', '  ·  ')}
    </AppText>
  );

  return (
    <View style={styles.block}>
      {opensPage !== null && (
        <Row>
          <AppText variant="overline" color="faint">
            Page {opensPage}
          </AppText>
          <View style={styles.rule} />
        </Row>
      )}
      {tone ? (
        <View
          role="group"
          aria-label="Flagged passage"
          style={[
            styles.marked,
            {
              backgroundColor: palette[tintOf(tone)],
              borderColor: palette[isCurrent ? tone : tintOf(tone)],
            },
          ]}
        >
          {flags.map((flag) => (
            <Touchable key={flag.id} onPress={() => onOpen(flag)} style={styles.tag}>
              <Icon name="flag" size={14} color={tone} />
              <AppText variant="label" color={tone} style={styles.title}>
                {severityOf(flag).label}: {flag.title}
              </AppText>
              <Icon name="chevron-forward" size={16} color={tone} />
            </Touchable>
          ))}
          {words}
        </View>
      ) : (
        words
      )}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  block: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  rule: { flex: 1, height: 1, backgroundColor: palette.hairline },
  marked: {
    marginHorizontal: -SPACE.md,
    paddingHorizontal: SPACE.md - 2,
    paddingBottom: SPACE.md,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  tag: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
}));
