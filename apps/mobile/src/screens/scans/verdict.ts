import { isSevere, riskBandOf, riskScoreOf, type ScanSummary } from '@evenhand/api';
import { RISK_BANDS, type Rating } from '../../constants/risk';
import { countOf } from '../../utils/words';

type Coverage = Pick<ScanSummary, 'unreadPages' | 'missingPages'>;

export type Verdict = Rating & { score: number };

export const hasGaps = ({ unreadPages, missingPages }: Coverage) =>
  unreadPages.length + missingPages.length > 0;

/** A score in words and a color. A severe clause or an unread page keeps it from looking safe. */
export const verdictOf = (
  scan: Coverage & Pick<ScanSummary, 'riskScore' | 'severeCount'>,
): Verdict => {
  const score = scan.riskScore ?? 0;
  const { label, tone } = RISK_BANDS[riskBandOf(score)];
  const wary = tone === 'green' ? 'amber' : tone;
  if (scan.severeCount > 0)
    return {
      score,
      tone: wary,
      label: `${label} overall, ${countOf(scan.severeCount, 'severe clause')}`,
    };
  if (hasGaps(scan)) return { score, tone: wary, label: `${label} in the pages read` };
  return { score, tone, label: `${label} risk` };
};

/** The verdict that a contract would get with only these flags. */
export const verdictWith = (flags: readonly { severity: number }[], coverage: Coverage) =>
  verdictOf({
    ...coverage,
    riskScore: riskScoreOf(flags),
    severeCount: flags.filter(isSevere).length,
  });
