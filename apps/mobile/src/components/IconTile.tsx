import { View } from 'react-native';
import { RADIUS, tintOf, usePalette, type Tone } from '../constants/theme';
import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; size?: number; tone?: Tone; round?: boolean };

export const IconTile = ({ icon, size = 40, tone = 'brand', round = false }: IconTileProps) => {
  const palette = usePalette();
  const corner = size > 40 ? RADIUS.control : RADIUS.tile;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? RADIUS.pill : corner,
        backgroundColor: palette[tintOf(tone)],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
};
