import { AppError, type ViewpointChoice } from '@evenhand/api';
import { found, isOwned, type Owned } from '../../db/ownership';
import { scans } from '../../db/schema/scans';
import type { Services } from '../../services';
import { REVIEW_REQUESTS } from './allowance';
import { columnsOf } from './outcome-columns';
import { getScan, toScan } from './read-scans';

/** Reviews a finished scan again from the side that the user names, at no charge. */
export const correctViewpoint = async (
  services: Services,
  record: Owned,
  change: ViewpointChoice,
) => {
  const { db, vault, reviewer, rateLimits } = services;
  const row = found(await db.select().from(scans).where(isOwned(scans, record)));
  const { viewpoint } = toScan(vault, row);
  if (!viewpoint || !row.pages) throw new AppError('wrong_state', 'This scan has no review yet.');
  if (change.userParty && !viewpoint.partyChoices.includes(change.userParty)) {
    throw new AppError('invalid_input', 'Choose one of the parties that the contract names.');
  }
  await rateLimits.spend(REVIEW_REQUESTS, record.userId);

  const outcome = await reviewer.review({
    userId: record.userId,
    pages: vault.open(row.pages),
    state: row.state,
    choice: {
      userParty: change.userParty ?? viewpoint.userParty ?? undefined,
      contractKind: change.contractKind ?? viewpoint.contractKind,
    },
  });
  if (outcome.errorCode) throw new AppError(outcome.errorCode);
  await db.update(scans).set(columnsOf(vault, outcome)).where(isOwned(scans, record));
  return getScan(services, record);
};
