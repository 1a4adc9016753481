import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that lead on from here. */
  children?: ReactNode;
};

export const EmptyState = ({ icon, title, message, tone, children }: EmptyStateProps) => (
  <Column gap="lg" align="center" style={styles.state}>
    <IconTile icon={icon} size={88} tone={tone} round />
    <Column gap="xs" style={styles.wide}>
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      <AppText color="soft" align="center">
        {message}
      </AppText>
    </Column>
    {children ? <Column style={styles.wide}>{children}</Column> : null}
  </Column>
);

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    paddingVertical: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
  },
  wide: { alignSelf: 'stretch' },
});
