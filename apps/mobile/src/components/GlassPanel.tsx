import { View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type GlassPanelProps = {
  caption: string;
  value: string;
  detail?: string;
  icon?: IconName;
  onPress?: () => unknown;
};

/** The one figure that a hero header leads with. */
export const GlassPanel = ({
  caption,
  value,
  detail,
  icon = 'arrow-forward',
  onPress,
}: GlassPanelProps) => {
  const styles = useStyles();
  const figure = (
    <View style={styles.figure}>
      <AppText variant="caption" color="onFillSoft">
        {caption}
      </AppText>
      <AppText variant="title" color="onFill">
        {value}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="onFillSoft" numberOfLines={2}>
          {detail}
        </AppText>
      ) : null}
    </View>
  );

  if (!onPress) return <View style={styles.panel}>{figure}</View>;
  return (
    <Touchable onPress={onPress} style={styles.panel}>
      {figure}
      <View style={styles.disc}>
        <Icon name={icon} color="deepTeal" />
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles((palette) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.glassBorder,
    backgroundColor: palette.glass,
  },
  figure: { flex: 1, gap: 2 },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.onFill,
  },
}));
