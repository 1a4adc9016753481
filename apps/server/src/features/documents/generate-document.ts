import { isDeepStrictEqual } from 'node:util';
import { AppError, type GeneratedDocument, type TypedAnswers } from '@evenhand/api';
import { isSameParty } from '@evenhand/law';
import type { Queryable } from '../../db/connect';
import { found, isOwned, type Owned, requireOwned, withUserLock } from '../../db/ownership';
import { cases, tombstones } from '../../db/schema/cases';
import { type DocumentRow, documents } from '../../db/schema/documents';
import type { Services } from '../../services';
import { payForDocument } from '../billing/pay-for-document';
import { discardPdf, newPdfRef } from './pdf-files';
import { getDocument, selectDocument, toDocument } from './read-documents';
import { type DocumentOrder, writeDocument } from './write-document';

const DOCUMENT_REQUESTS = { name: 'documents', tries: 600, seconds: 600 };

const isFinished = (row?: DocumentRow) => row !== undefined && row.status !== 'draft';

const findEarlier = async (db: Queryable, order: DocumentOrder) => {
  const [earlier] = await selectDocument(db, order);
  if (earlier && (earlier.caseId !== order.caseId || earlier.templateCode !== order.templateCode))
    throw new AppError('new_document_needed');
  return earlier;
};

const print = async (services: Services, order: DocumentOrder, earlier?: DocumentRow) => {
  const written = await writeDocument(services, order, earlier);
  const { content, version } = written;
  // A free worksheet stays one, and a paid form never turns back into one.
  const wasFree = isFinished(earlier) && !earlier?.paid;
  const blankPath = wasFree ? undefined : services.courtForms.get(version.courtForm?.blank ?? '');
  const free = version.courtForm !== undefined && !blankPath;
  if (free && earlier?.paid)
    throw new AppError(
      'wrong_state',
      "The court's blank form is unavailable. Your saved copy is unchanged.",
    );
  const draft = !order.final && !isFinished(earlier);
  const pdf = await services.printer.print({ content, draft, blankPath });
  return {
    ...written,
    pdf,
    draft,
    free,
    title: (blankPath && content.form?.title) || content.title,
  };
};

/**
 * Safe to repeat. The PDF is made first and outside the lock, so one that fails costs nothing.
 * `again` replaces the PDF even if no answer has changed.
 */
export const generateDocument = async (
  services: Services,
  order: DocumentOrder & { again?: boolean },
): Promise<GeneratedDocument> => {
  const { db, vault, files, rateLimits } = services;
  const { id, userId, caseId } = order;
  await rateLimits.spend(DOCUMENT_REQUESTS, userId);
  const printed = await print(services, order, await findEarlier(db, order));
  const { version, state, title, answers, party, draft, free } = printed;

  const saved = await withUserLock(db, userId, async (tx) => {
    await requireOwned(tx, cases, { userId, id: caseId });
    if (await tx.$count(tombstones, isOwned(tombstones, order))) throw new AppError('not_found');
    const earlier = await findEarlier(tx, order);
    if (draft && isFinished(earlier)) return null;

    const isUnchanged =
      earlier?.state === state && isDeepStrictEqual(vault.open(earlier.answers), answers);
    // A prep pack is made from its case, which may have changed though no answer has.
    const isRepeat = isUnchanged && !order.again && version.kind !== 'prep_pack';
    if (isRepeat && draft !== isFinished(earlier)) return earlier;
    if (earlier?.status === 'filed' && !isUnchanged)
      throw new AppError(
        'wrong_state',
        'This is your record of what you filed. To correct it, first mark it as not filed.',
      );
    if (earlier?.paidParty && party && !isSameParty(vault.open(earlier.paidParty), party))
      throw new AppError('new_document_needed');

    const paid = !draft && !free;
    const finishedStatus = earlier?.status === 'filed' ? 'filed' : 'final';
    const row = {
      id,
      userId,
      caseId,
      templateCode: version.code,
      templateVersion: version.version,
      kind: version.kind,
      state,
      title,
      answers: vault.seal(answers),
      status: draft ? 'draft' : finishedStatus,
      paid,
      ...(paid && !earlier?.paid && (await payForDocument(tx, userId))),
      paidParty: earlier?.paidParty ?? (paid && party ? vault.seal(party) : null),
      pdfRef: newPdfRef(userId, caseId),
      updatedAt: new Date(),
    } as const;
    const stored = found(
      await tx
        .insert(documents)
        .values(row)
        .onConflictDoUpdate({ target: documents.id, set: row, setWhere: isOwned(documents, order) })
        .returning(),
    );
    if (earlier) await discardPdf(tx, earlier.pdfRef);
    await files.put(row.pdfRef, printed.pdf);
    return stored;
  });

  // Nothing is saved if another request made the final while this draft was being printed.
  return saved ? toDocument(vault, saved) : generateDocument(services, order);
};

export const regenerateDocument = async (
  services: Services,
  record: Owned,
  answers?: TypedAnswers | null,
) => {
  const earlier = await getDocument(services, record);
  return generateDocument(services, {
    ...earlier,
    ...record,
    answers: answers && Object.keys(answers).length > 0 ? answers : earlier.answers,
    savedAnswers: earlier.answers,
    final: false,
    again: true,
  });
};
