import type { Flag, ScanSummary } from '@evenhand/api';
import { MenuGroup, MenuRow, QueryState } from '../../components';
import { useScan } from '../scans/useScan';
import { useScans } from '../scans/useScans';

const PREVIEW_CHARACTERS = 110;

type OnChoose = { onChoose: (exhibit: string) => void };

// An exhibit is kept on the phone, so it says where the clause is and does not quote it.
const describeClause = (scan: ScanSummary, { title, pageIndex }: Flag) =>
  `${scan.title}${pageIndex === null ? '' : `, page ${pageIndex + 1}`}: ${title}`;

const previewOf = ({ quote }: Flag) =>
  quote.length > PREVIEW_CHARACTERS
    ? `${quote.slice(0, PREVIEW_CHARACTERS).replace(/\s\S*$/, '')}…`
    : quote;

const ScanClauses = ({ summary, onChoose }: OnChoose & { summary: ScanSummary }) => {
  const scan = useScan(summary.id);
  return (
    <MenuGroup title={`Or from ${summary.title}`}>
      <MenuRow label="The whole contract" onPress={() => onChoose(summary.title)} />
      {!scan.data && <QueryState query={scan} />}
      {scan.data?.flags.map((flag) => (
        <MenuRow
          key={flag.id}
          label={flag.title}
          caption={previewOf(flag)}
          onPress={() => onChoose(describeClause(summary, flag))}
        />
      ))}
    </MenuGroup>
  );
};

/** The flagged clauses of the case's scans, each ready to be an exhibit. */
export const ClauseChoices = ({ caseId, onChoose }: OnChoose & { caseId: string }) =>
  useScans(caseId)
    .data?.filter(({ status }) => status === 'done')
    .map((summary) => <ScanClauses key={summary.id} summary={summary} onChoose={onChoose} />);
