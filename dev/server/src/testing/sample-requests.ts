import { randomUUID } from 'node:crypto';
import { fromNow } from './client';
import { SHORT_CONTRACT } from './contracts';
import type { newFullAccount } from './full-account';

type Account = Awaited<ReturnType<typeof newFullAccount>>;

/** The account's record for each path that takes an ID. */
export const idsOf = (account: Account) => ({
  cases: account.caseId,
  deadlines: account.deadlineId,
  'prep-entries': account.prepEntryId,
  scans: account.textScan.id,
  documents: account.documentRequest.id,
});

/** A good body for each route that takes one, naming the account's records wherever it can. */
export const bodiesOf = ({ id, caseId, textScan, documentRequest }: Account) => {
  const [title, updatedAt, pages, day] = ['A title', fromNow(0), [SHORT_CONTRACT], '2027-01-04'];
  const email = `${randomUUID()}@example.com`;
  const purchase = { type: 'purchase', purchaseId: randomUUID(), productId: 'pro_monthly' };
  const days = { servedOn: day, hearingOn: day, aroseOn: day, judgmentOn: day };
  const synced = { caseId, updatedAt };
  return {
    'POST /auth/request-code': { email },
    'POST /auth/verify': { email, code: '123456', disclaimerAcceptedAt: updatedAt },
    'POST /billing/events': { ...purchase, userId: id, expiresAt: fromNow(600) },
    'POST /billing/checkout': { productId: 'document' },
    'PUT /profile': { displayName: 'Ana', state: 'TX' },
    'PUT /profile/push-token': { pushToken: randomUUID(), heldReminders: ['one'] },
    'POST /scans': { pages, title, caseId, revisionOf: textScan.id },
    'PATCH /scans/{id}': { title, caseId },
    'PUT /scans/{id}/viewpoint': { userParty: textScan.viewpoint?.userParty },
    'POST /papers': { pages },
    'PUT /cases/{id}': {
      title,
      type: 'debt_lawsuit',
      state: 'TX',
      court: 'unknown',
      county: 'Harris',
      ...days,
      updatedAt,
    },
    'PUT /deadlines/{id}': {
      ...synced,
      title,
      kind: 'hearing',
      dueAt: fromNow(600),
      reminderOffsets: [120],
    },
    'PUT /prep-entries/{id}': {
      ...synced,
      kind: 'item',
      target: 'filing',
      text: title,
      createdAt: updatedAt,
    },
    'POST /documents': { ...documentRequest, id: randomUUID() },
    'PATCH /documents/{id}': { status: 'final' },
    'POST /documents/{id}/regenerate': {},
    'POST /chat': {
      message: 'What is this?',
      caseId,
      scanId: textScan.id,
      flagId: textScan.flags[0]?.id,
    },
  };
};
