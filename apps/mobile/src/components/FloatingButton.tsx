import { makeStyles, RADIUS, SHADOW } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useBottomClearance } from './useBottomClearance';

export const FLOATING_BUTTON_SIZE = 56;

type FloatingButtonProps = { icon: IconName; label: string; onPress: () => unknown };

export const FloatingButton = ({ icon, label, onPress }: FloatingButtonProps) => {
  const styles = useStyles();
  const bottom = useBottomClearance();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={28} color="onFill" />
    </Touchable>
  );
};

const useStyles = makeStyles((palette) => ({
  button: {
    position: 'absolute',
    right: 18,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandFill,
    boxShadow: SHADOW.floating,
  },
}));
