import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server';

export const NUMBERED_WORDS = Array.from({ length: 400 }, (_, index) => `word${index + 1}`);

/** Without some English in it, a page would be taken for garbled and read by text recognition. */
export const LONG_STATEMENT = NUMBERED_WORDS.join(' and ').replace(' and word6', '\n\nword6');

/** A new user with one case, who makes documents from the templates' examples and reads them back. */
export const newAuthor = async (server: TestServer, caseFields: object = {}) => {
  const user = await server.newUser();
  const caseId = await user.saveCase(caseFields);

  const generate = async (
    templateCode: string,
    request: { answers?: object; [name: string]: unknown } = {},
  ) => {
    const example = await server.call('GET', `/dev/examples/${templateCode}`);
    const answers = { ...example.body, ...request.answers };
    return user.call('POST', '/documents', {
      id: randomUUID(),
      caseId,
      templateCode,
      final: true,
      ...request,
      answers,
    });
  };

  const pagesOf = async ({ id }: { id: string }) =>
    server.services.intake.read([(await user.call('GET', `/documents/${id}/pdf`)).body]);

  return {
    ...user,
    caseId,
    generate,
    pagesOf,
    textOf: async (document: { id: string }) =>
      (await pagesOf(document)).join(' ').replace(/\s+/g, ' '),
    credits: async (): Promise<number> =>
      (await user.call('GET', '/entitlement')).body.documentCredits,
  };
};
