import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type ColorName } from '../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

export const Icon = ({ name, size = 20, color = 'brand' }: IconProps) => {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
};
