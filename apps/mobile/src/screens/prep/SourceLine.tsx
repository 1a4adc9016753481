import { AppText } from '../../components';

type SourceLineProps = { citation?: string; confirmWithClerk: boolean };

export const SourceLine = ({ citation, confirmWithClerk }: SourceLineProps) =>
  citation || confirmWithClerk ? (
    <AppText variant="caption" color="faint" selectable={Boolean(citation)}>
      {confirmWithClerk && (
        <AppText variant="label" color="amber">
          {'Confirm with the clerk. '}
        </AppText>
      )}
      {citation && `Source: ${citation}`}
    </AppText>
  ) : null;
