import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

type SectionProps = { title: string; action?: ReactNode; children?: ReactNode };

export const Section = ({ title, action, children }: SectionProps) => (
  <Column style={styles.section}>
    <Row>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
    {children}
  </Column>
);

const styles = StyleSheet.create({ section: { marginTop: SPACE.sm }, title: { flex: 1 } });
