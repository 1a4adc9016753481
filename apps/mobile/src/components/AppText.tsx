import { Text, type TextProps, type TextStyle } from 'react-native';
import { TYPE, usePalette, type ColorName } from '../constants/theme';

type AppTextProps = TextProps & {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export const AppText = ({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...text
}: AppTextProps) => {
  const palette = usePalette();
  return (
    <Text
      // Titles are already large, so they grow less than reading text does.
      maxFontSizeMultiplier={TYPE[variant].fontSize >= TYPE.title.fontSize ? 1.4 : 2}
      style={[TYPE[variant], { color: palette[color], textAlign: align }, style]}
      {...text}
    />
  );
};
