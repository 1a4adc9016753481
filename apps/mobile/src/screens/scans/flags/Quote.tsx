import { View } from 'react-native';
import { AppText, Column, Icon, Row, Touchable } from '../../../components';
import { makeStyles, RADIUS, SPACE, usePalette, type Tone } from '../../../constants/theme';

/** By length and not by lines, so that a small phone or large text cuts no ordinary clause. */
const LONG_QUOTE_CHARACTERS = 600;
const PREVIEW_LINES = 10;

type QuoteProps = { caption: string; text: string; tone: Tone; onRead?: () => void };

/** The contract's own words. A long quote is cut short only where a tap leads to the rest. */
export const Quote = ({ caption, text, tone, onRead }: QuoteProps) => {
  const styles = useStyles();
  const palette = usePalette();
  const isCut = onRead && text.length > LONG_QUOTE_CHARACTERS;
  const content = (
    <>
      <View style={[styles.stripe, { backgroundColor: palette[tone] }]} />
      <Column fill gap="xs" style={styles.words}>
        <Row gap="xs" justify="space-between" wrap>
          <AppText variant="label" color="faint" style={styles.caption}>
            {caption}
          </AppText>
          {onRead && (
            <Row gap="xs">
              <AppText variant="label" color="brand">
                Read in place
              </AppText>
              <Icon name="chevron-forward" size={14} />
            </Row>
          )}
        </Row>
        <AppText color="soft" numberOfLines={isCut ? PREVIEW_LINES : undefined}>
          “{text}”
        </AppText>
      </Column>
    </>
  );
  return onRead ? (
    <Touchable onPress={onRead} style={styles.well}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.well}>{content}</View>
  );
};

const useStyles = makeStyles((palette) => ({
  well: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    backgroundColor: palette.well,
  },
  stripe: { width: 4 },
  words: { padding: SPACE.md },
  caption: { flexShrink: 1 },
}));
