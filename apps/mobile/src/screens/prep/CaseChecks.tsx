import type { CaseCheck } from '@evenhand/api';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Notice, Row } from '../../components';
import { SPACE } from '../../constants/theme';
import { ActionButton } from './ActionButton';
import { FoldingGroup } from './FoldingGroup';
import { usePack } from './PackProvider';
import { SourceLine } from './SourceLine';
import { usePackAction } from './usePackAction';

const LOOKS = {
  urgent: { icon: 'alert-circle', tone: 'red', word: 'urgent' },
  warning: { icon: 'warning', tone: 'amber', word: 'to look at' },
  info: { icon: 'information-circle', tone: 'blue', word: 'to know about' },
  ok: { icon: 'checkmark-circle', tone: 'green', word: 'passed' },
} as const;

const CheckRow = ({ check }: { check: CaseCheck }) => (
  <Row align="flex-start" style={styles.row}>
    <Icon name={LOOKS[check.tone].icon} color={LOOKS[check.tone].tone} />
    <Column gap="sm" fill>
      <AppText variant="rowTitle">{check.title}</AppText>
      <AppText color="soft">{check.text}</AppText>
      <SourceLine {...check} />
      <ActionButton of={check} />
    </Column>
  </Row>
);

/** The urgent checks, less the one that the countdown already gives. */
export const UrgentChecks = () => {
  const { pack } = usePack();
  const buttonFor = usePackAction();
  return pack.checks
    .filter(({ id, tone }) => tone === 'urgent' && !(id === 'deadline' && pack.nextStep?.nearness))
    .map((check) => (
      <Notice
        key={check.id}
        tone="red"
        title={check.title}
        message={check.text}
        action={buttonFor(check)}
      />
    ));
};

export const CaseChecks = () => {
  const { checks } = usePack().pack;
  const [worst] = checks;
  if (!worst) return null;

  const counts = Object.entries(LOOKS).flatMap(([tone, { word }]) => {
    const { length } = checks.filter((check) => check.tone === tone);
    return length > 0 ? `${length} ${word}` : [];
  });

  return (
    <FoldingGroup
      icon="shield-checkmark-outline"
      tone={LOOKS[worst.tone].tone}
      title="Checks on your case"
      caption={counts.join(' · ')}
      startsOpen={checks.some(({ tone }) => tone === 'warning')}
    >
      {checks.map((check) => (
        <CheckRow key={check.id} check={check} />
      ))}
    </FoldingGroup>
  );
};

const styles = StyleSheet.create({ row: { padding: SPACE.lg } });
