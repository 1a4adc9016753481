import {
  AppError,
  CONTRACT_KIND_LABELS,
  PAGE_SIZE,
  type PageQuery,
  type Scan,
  type ScanSummary,
} from '@evenhand/api';
import { and, getTableColumns } from 'drizzle-orm';
import type { Vault } from '../../adapters/vault';
import { found, inScope, isOwned, type Owned, requireOwned } from '../../db/ownership';
import { newestFirst, olderThan } from '../../db/paging';
import { preparedQuery, type Slots } from '../../db/prepared-query';
import { type ScanRow, scans } from '../../db/schema/scans';
import { EMPTY_REPORT } from '../../review/outcome';
import type { Services } from '../../services';

const { pages, contract, report, ...SUMMARY_COLUMNS } = getTableColumns(scans);

const toSummary = (
  vault: Vault,
  row: Pick<ScanRow, keyof typeof SUMMARY_COLUMNS>,
): ScanSummary => ({
  id: row.id,
  caseId: row.caseId,
  title: row.title ? vault.open(row.title) : CONTRACT_KIND_LABELS[row.contractKind ?? 'other'],
  sourceType: row.sourceType,
  createdAt: row.createdAt.toISOString(),
  status: row.status,
  errorCode: row.errorCode,
  pageCount: row.pageCount,
  riskScore: row.riskScore,
  riskBand: row.riskBand,
  severeCount: row.severeCount,
  unreadPages: row.unreadPages,
  missingPages: row.missingPages,
});

type ScansQuery = PageQuery & { userId: string };

const selectScans = preparedQuery((db, query: Slots<ScansQuery>) =>
  db
    .select(SUMMARY_COLUMNS)
    .from(scans)
    .where(and(inScope(scans, query), olderThan(scans, query)))
    .orderBy(...newestFirst(scans))
    .limit(PAGE_SIZE),
);

export const listScans = async ({ db, vault }: Services, query: ScansQuery) => {
  // Otherwise a scan deleted between two pages would make the list seem to end there.
  if (query.before) await requireOwned(db, scans, { userId: query.userId, id: query.before });
  return (await selectScans(db, query)).map((row) => toSummary(vault, row));
};

export const toScan = (vault: Vault, row: Omit<ScanRow, 'pages' | 'contract'>): Scan => ({
  ...toSummary(vault, row),
  state: row.state,
  revisionOf: row.revisionOf,
  pagesDone: row.pagesDone,
  ...(row.report ? vault.open(row.report) : EMPTY_REPORT),
});

const selectScan = preparedQuery((db, record: Slots<Owned>) =>
  db
    .select({ ...SUMMARY_COLUMNS, report })
    .from(scans)
    .where(isOwned(scans, record)),
);

export const getScan = async ({ db, vault }: Services, record: Owned) =>
  toScan(vault, found(await selectScan(db, record)));

export const getContractText = async ({ db, vault }: Services, record: Owned) => {
  const row = found(await db.select({ contract }).from(scans).where(isOwned(scans, record)));
  if (!row.contract) throw new AppError('wrong_state', 'This contract has not been read yet.');
  return vault.open(row.contract);
};
