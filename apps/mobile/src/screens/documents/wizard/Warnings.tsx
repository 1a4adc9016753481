import type { TemplateWarning } from '@evenhand/api';
import { AppText, Column, Notice } from '../../../components';
import { SPACE } from '../../../constants/theme';
import { SourceLine } from '../../prep/SourceLine';

export const Warnings = ({ warnings = [] }: { warnings?: TemplateWarning[] }) =>
  warnings.length > 0 && (
    <Notice tone="amber" title="Before you go on">
      {warnings.map((warning) => (
        <Column key={warning.text} gap="xs" style={{ paddingVertical: SPACE.xs }}>
          <AppText>{warning.text}</AppText>
          <SourceLine color="amber" {...warning} />
        </Column>
      ))}
    </Notice>
  );
