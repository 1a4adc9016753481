import type { PrepAction } from '@evenhand/api';
import { StyleSheet } from 'react-native';
import { Button } from '../../components';
import { usePackAction } from './usePackAction';

type ActionButtonProps = {
  of: { id: string; action: PrepAction | null };
  /** Tells a screen reader which of several like buttons this is. */
  subject?: string;
};

export const ActionButton = ({ of, subject }: ActionButtonProps) => {
  const button = usePackAction()(of);
  if (!button) return null;
  return (
    <Button
      kind="tint"
      size="small"
      aria-label={subject ? `${button.label}: ${subject}` : button.label}
      style={styles.button}
      {...button}
    />
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', maxWidth: '100%' } });
