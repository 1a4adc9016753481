import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
};

export const Touchable = ({ onPress, style, disabled, ...pressable }: TouchableProps) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={() => void onPress()}
    style={({ pressed }) => [pressed && { opacity: 0.7 }, disabled && { opacity: 0.5 }, style]}
    {...pressable}
  />
);
