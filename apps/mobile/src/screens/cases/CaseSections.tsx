import { useState } from 'react';
import { Column, SectionTabs } from '../../components';
import type { CaseFile } from '../../services/sync/caseFiles';
import { CaseChat } from '../assistant/CaseChat';
import { CaseDeadlines } from '../deadlines/CaseDeadlines';
import { CaseDocuments } from '../documents/CaseDocuments';
import { CaseScans } from './CaseScans';

const TABS = [
  { value: 'documents', label: 'Documents', icon: 'document-text-outline' },
  { value: 'scans', label: 'Scans', icon: 'scan-outline' },
  { value: 'deadlines', label: 'Deadlines', icon: 'calendar-outline' },
  { value: 'chat', label: 'Chat', icon: 'sparkles-outline' },
] as const;

export const CaseSections = ({ file }: { file: CaseFile }) => {
  const caseId = file.case.id;
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>(
    file.case.type === 'contract' && file.deadlines.length === 0 ? 'scans' : 'deadlines',
  );

  return (
    <Column>
      <SectionTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'documents' && <CaseDocuments file={file} />}
      {tab === 'scans' && <CaseScans caseId={caseId} />}
      {tab === 'deadlines' && <CaseDeadlines file={file} />}
      {tab === 'chat' && <CaseChat caseId={caseId} />}
    </Column>
  );
};
