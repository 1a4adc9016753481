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
  urgent: { icon: 'alert-circle', tone: 'red' },
  warning: { icon: 'warning', tone: 'amber' },
  info: { icon: 'information-circle', tone: 'blue' },
  ok: { icon: 'checkmark-circle', tone: 'green' },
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

/** The urgent checks, less the one that the countdown or the next step already gives. */
export const UrgentChecks = () => {
  const { pack } = usePack();
  const buttonFor = usePackAction();
  const isTold = pack.nextStep?.nearness ?? (pack.asksJudgment && pack.nextStep);
  return pack.checks
    .filter(({ id, tone }) => tone === 'urgent' && !(id === 'deadline' && isTold))
    .map((check) => (
      <Notice
        key={check.id}
        tone="red"
        title={check.title}
        message={check.text}
        action={check.action?.label === pack.nextStep?.action?.label ? undefined : buttonFor(check)}
      />
    ));
};

export const CaseChecks = () => {
  const { checks } = usePack().pack;
  const [worst] = checks;
  if (!worst) return null;

  const pressing = checks.filter(({ tone }) => tone === 'urgent' || tone === 'warning');
  const named = (pressing.length > 0 ? pressing : [worst]).map(({ title }) => title);
  const others = checks.length - named.length;

  return (
    <FoldingGroup
      icon="shield-checkmark-outline"
      tone={LOOKS[worst.tone].tone}
      title="Checks on your case"
      caption={[...named, ...(others > 0 ? [`And ${others} more`] : [])]
        .map((line) => `${line}.`)
        .join(' ')}
    >
      {checks.map((check) => (
        <CheckRow key={check.id} check={check} />
      ))}
    </FoldingGroup>
  );
};

const styles = StyleSheet.create({ row: { padding: SPACE.lg } });
