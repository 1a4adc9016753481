import type { Paper } from '@evenhand/api';
import { Notice } from '../../../components';

export const PaperNotice = ({ paper: { kind, ...fields } }: { paper: Paper }) =>
  Object.values(fields).some((value) => value !== null) ? (
    <Notice
      icon="camera-outline"
      title="Check this against your papers"
      message="We filled in what we could read and left the rest empty. Check the type and state too."
    />
  ) : (
    <Notice
      icon="camera-outline"
      title="Fill this in from your papers"
      message="We could not read any details with confidence, so we did not guess."
    />
  );
