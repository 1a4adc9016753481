import { randomUUID } from 'node:crypto';
import { fromNow, lastCode } from './client';
import { fixture, formOf, SHORT_CONTRACT } from './contracts';
import type { TestServer } from './test-server';

/** Stands in every text that the user of a full account typed. */
export const TYPED = 'Zanzibar';

/** A user with a row in every table, an upload and a PDF. */
export const newFullAccount = async (server: TestServer, email?: string) => {
  const user = await server.newUser(email);
  await server.call('POST', '/auth/request-code', { email: user.email });
  await user.call('PUT', '/profile', { displayName: `Ana ${TYPED}`, state: 'TX' });
  await user.call('PUT', '/profile/push-token', { pushToken: `${TYPED}-${randomUUID()}` });
  await user.buy('document');
  await user.buy('document');

  await user.call('DELETE', `/cases/${await user.saveCase()}`);
  const caseId = await user.saveCase({ title: `${TYPED} case`, notes: `${TYPED} notes` });
  const deadlineId = await user.saveDeadline({
    caseId,
    title: `${TYPED} deadline`,
    dueAt: fromNow(50 * 525_600),
    reminderOffsets: [120],
  });
  const prepEntryId = await user.savePrepEntry({ caseId, text: `${TYPED} step` });

  const upload = await user.scan(formOf([fixture('clean.docx')], { title: `${TYPED} scan` }));
  const textScan = await user.scan({ pages: [SHORT_CONTRACT], caseId, revisionOf: upload.id });

  const example = await user.read('/dev/examples/validation_letter');
  const documentRequest = {
    id: randomUUID(),
    caseId,
    templateCode: 'validation_letter',
    answers: { ...example, opposingParty: `${TYPED} Collections` },
    final: true,
  };
  await user.call('POST', '/documents', documentRequest);
  await user.call('POST', '/chat', { message: `Can ${TYPED} garnish my wages?` });
  await user.call('POST', '/chat', { message: `When must I answer ${TYPED}?`, caseId });

  const code = lastCode(server.outbox, user.email);
  return { ...user, code, caseId, deadlineId, prepEntryId, upload, textScan, documentRequest };
};
