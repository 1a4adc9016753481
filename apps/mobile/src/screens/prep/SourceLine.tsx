import { AppText } from '../../components';
import type { ColorName } from '../../constants/theme';

type SourceLineProps = { citation?: string; confirmWithClerk: boolean; color?: ColorName };

export const SourceLine = ({ citation, confirmWithClerk, color = 'faint' }: SourceLineProps) =>
  citation || confirmWithClerk ? (
    <AppText variant="caption" color={color} selectable={Boolean(citation)}>
      {confirmWithClerk && (
        <AppText variant="label" color="amber">
          {'Confirm with the clerk. '}
        </AppText>
      )}
      {citation && `Source: ${citation.replaceAll('§ ', '§\u00A0')}`}
    </AppText>
  ) : null;
