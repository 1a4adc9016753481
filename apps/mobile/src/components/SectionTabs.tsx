import { View } from 'react-native';
import {
  BAR_TEXT_SCALE,
  makeStyles,
  RADIUS,
  SHADOW,
  SPACE,
  TOUCH_TARGET,
} from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type SectionTabsProps<Value> = {
  tabs: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SectionTabs = <Value extends string>({
  tabs,
  value,
  onChange,
}: SectionTabsProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        const color = selected ? 'brand' : 'faint';
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, selected && styles.selected]}
          >
            <Icon name={tab.icon} size={18} color={color} />
            <AppText
              variant="label"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {tab.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    boxShadow: SHADOW.low,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: palette.brand },
}));
