import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../components';
import { BAR_TEXT_SCALE, makeStyles, SHADOW, SPACE, TAB_BAR } from '../constants/theme';
import { useKeyboardShown } from '../utils/useKeyboardShown';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Cases: 'briefcase',
  Scan: 'scan',
  Assistant: 'sparkles',
  Account: 'person',
} as const;

export const FloatingTabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  const keyboardShown = useKeyboardShown();
  if (keyboardShown) return null;

  return (
    <View role="tablist" style={[styles.bar, { bottom: insets.bottom + TAB_BAR.lift }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const icon = TAB_ICONS[name as keyof TabRoutes];
        const color = isActive ? 'brand' : 'faint';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
            <AppText variant="label" color={color} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  bar: {
    position: 'absolute',
    left: 14,
    right: 14,
    height: TAB_BAR.height,
    flexDirection: 'row',
    padding: SPACE.xs,
    borderRadius: 34,
    borderWidth: 0.8,
    borderColor: palette.barBorder,
    backgroundColor: palette.bar,
    boxShadow: SHADOW.high,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
