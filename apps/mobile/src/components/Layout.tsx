import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, usePalette } from '../constants/theme';

type ColumnProps = ViewProps & {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

type RowProps = ColumnProps & { wrap?: boolean; justify?: ViewStyle['justifyContent'] };

export const Column = ({ gap = 'md', align, fill, style, ...view }: ColumnProps) => (
  <View style={[{ gap: SPACE[gap], alignItems: align }, fill && { flex: 1 }, style]} {...view} />
);

export const Row = ({ align = 'center', wrap, justify, style, ...column }: RowProps) => (
  <Column
    align={align}
    style={[{ flexDirection: 'row', justifyContent: justify }, wrap && { flexWrap: 'wrap' }, style]}
    {...column}
  />
);

export const Divider = () => {
  const palette = usePalette();
  return <View style={{ height: 1, backgroundColor: palette.well }} />;
};
