import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { FactRow } from './FactRow';

type FactCardProps = {
  title?: string;
  facts: (readonly [label: string, value: string | false | null | undefined])[];
};

/** Lists the facts that have a value, and draws nothing if none has. */
export const FactCard = ({ title, facts }: FactCardProps) => {
  const known = facts.flatMap(([label, value]) => (value ? { label, value } : []));
  if (known.length === 0) return null;

  return (
    <Card aria-label={title} style={styles.card}>
      {title ? (
        <AppText variant="overline" color="faint" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {known.map((fact, index) => (
        <FactRow key={index} {...fact} last={index === known.length - 1} />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.xs },
  title: { marginTop: SPACE.md },
});
