import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

type HeroHeaderProps = {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
  children?: ReactNode;
};

export const HeroHeader = ({ title, subtitle, onBack, actions, children }: HeroHeaderProps) => {
  const { top } = useSafeAreaInsets();
  return (
    <Gradient name="hero" style={[styles.hero, { paddingTop: Math.max(top, SPACE.lg) + SPACE.md }]}>
      <Column gap="xs">
        <Row gap="sm">
          {onBack && <IconButton icon="arrow-back" label="Back" kind="glass" onPress={onBack} />}
          <AppText role="heading" variant="hero" color="onFill" style={styles.title}>
            {title}
          </AppText>
          {actions}
        </Row>
        {subtitle ? (
          <AppText variant="lead" color="onFillSoft">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Gradient>
  );
};

const styles = StyleSheet.create({
  hero: {
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.xxl,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
  title: { flex: 1 },
});
