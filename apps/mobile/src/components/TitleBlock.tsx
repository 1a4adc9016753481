import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/theme';
import { AppText } from './AppText';

type TitleBlockProps = {
  title: string;
  caption?: string | null;
  variant?: 'rowTitle' | 'cardTitle';
  color?: ColorName;
  titleLines?: number;
};

/** The text of a row: a title over its caption, filling the width that is left. */
export const TitleBlock = ({
  title,
  caption,
  variant = 'rowTitle',
  color,
  titleLines,
}: TitleBlockProps) => (
  <View style={styles.block}>
    <AppText variant={variant} color={color} numberOfLines={titleLines}>
      {title}
    </AppText>
    {caption ? (
      <AppText variant="caption" color={color === 'onFill' ? 'onFillSoft' : 'faint'}>
        {caption}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });
