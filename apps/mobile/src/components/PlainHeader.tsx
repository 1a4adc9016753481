import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, makeStyles, SHADOW, SPACE, TOUCH_TARGET } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type PlainHeaderProps = {
  title: string;
  /** With a caption the title is set smaller, to fit a record's name. */
  caption?: string;
  /** Goes back by default. Null hides the button, as on a tab. */
  onBack?: (() => void) | null;
  leading?: ReactNode;
  actions?: ReactNode;
};

export const PlainHeader = ({ title, caption, onBack, leading, actions }: PlainHeaderProps) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top + SPACE.md }]}>
      {onBack !== null && (
        <IconButton
          icon="arrow-back"
          label="Back"
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      {leading}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={caption ? 'cardTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {title}
        </AppText>
        {caption ? (
          <AppText
            variant="caption"
            color="faint"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {caption}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    backgroundColor: palette.card,
    boxShadow: SHADOW.low,
  },
  titles: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
