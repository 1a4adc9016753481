import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { ScreenFrame } from './ScreenFrame';
import { useScreenScroll, type ScrollingScreenProps } from './useScreenScroll';

type ScreenProps = ScrollingScreenProps & { scrollRef?: Ref<ScrollView>; children: ReactNode };

/** A scrolling screen. Its children sit inside the gutters, 16 apart. */
export const Screen = ({ scrollRef, children, ...screen }: ScreenProps) => {
  const scroll = useScreenScroll(screen);
  return (
    <ScreenFrame statusBarFill={screen.hero ? 'deepTeal' : undefined} {...screen}>
      <ScrollView ref={scrollRef} tabIndex={0} {...scroll}>
        {screen.hero}
        <View style={styles.body}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.gutter, paddingHorizontal: SPACE.gutter },
});
