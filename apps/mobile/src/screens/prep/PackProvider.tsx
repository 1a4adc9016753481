import type { PrepPack } from '@evenhand/api';
import { buildPrepPack } from '@evenhand/law';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import type { CaseFile } from '../../services/sync/caseFiles';
import { useNow } from '../../utils/useNow';

const PackContext = createContext<{ file: CaseFile; pack: PrepPack } | null>(null);

/** The pack is made on the phone, so that it opens offline and answers each tick at once. */
export const PackProvider = ({ file, children }: { file: CaseFile; children: ReactNode }) => {
  const now = useNow();
  const value = useMemo(() => ({ file, pack: buildPrepPack({ ...file, now }) }), [file, now]);
  return <PackContext value={value}>{children}</PackContext>;
};

export const usePack = () => {
  const value = useContext(PackContext);
  if (!value) throw new Error('usePack was called outside a PackProvider');
  return value;
};
