import { Readable } from 'node:stream';
import { AppError } from '@evenhand/api';
import { eq } from 'drizzle-orm';
import JSZip from 'jszip';
import { purchases, sessions, users } from '../../db/schema/accounts';
import { tombstones } from '../../db/schema/cases';
import type { Services } from '../../services';
import { getEntitlement } from '../billing/get-entitlement';
import { listCases } from '../cases/read-cases';
import { listEveryMessage } from '../chat/threads';
import { listDeadlines, listReminders } from '../deadlines/read-deadlines';
import { exportDocuments } from '../documents/export-documents';
import { listPrepEntries } from '../prep/prep-entries';
import { exportScans } from '../scans/export-scans';
import { type ExportEntry, jsonEntry } from './export-entry';
import { getProfile } from './profile';

const EXPORTS = {
  name: 'exports',
  tries: 20,
  seconds: 3_600,
  message: 'Too many exports were asked for. Try again in an hour.',
};

/** A ZIP file ends at 4 GiB, and the rest of that is left for the records. */
const MAX_FILE_BYTES = 4e9;

const listPhones = async ({ db, vault }: Services, userId: string) =>
  (await db.select().from(sessions).where(eq(sessions.userId, userId))).map(
    ({ expiresAt, pushToken, heldReminders }) => ({
      signedInUntil: expiresAt,
      pushToken: pushToken && vault.open(pushToken),
      heldReminders,
    }),
  );

/** Reads an entry only when the ZIP reaches it, so that memory holds one file at a time. */
const lazyStream = ({ read }: ExportEntry) =>
  Readable.from(
    (async function* () {
      yield await read();
    })(),
  );

export const exportAccount = async (
  services: Services,
  { userId, tokenHash }: { userId: string; tokenHash: string },
) => {
  const { db, files, rateLimits } = services;
  await rateLimits.spend(EXPORTS, userId);
  if ((await files.sizeOf(userId)) > MAX_FILE_BYTES)
    throw new AppError(
      'too_large',
      'An export can hold 4 GB. Delete some large scans and try again.',
    );
  const entries = [
    jsonEntry('profile.json', () => getProfile(services, tokenHash)),
    jsonEntry('phones.json', () => listPhones(services, userId)),
    jsonEntry('entitlement.json', () => getEntitlement(db, userId)),
    jsonEntry('pro-scans.json', () =>
      db
        .select({ month: users.proScanMonth, used: users.proScansUsed })
        .from(users)
        .where(eq(users.id, userId)),
    ),
    jsonEntry('purchases.json', () =>
      db.select().from(purchases).where(eq(purchases.userId, userId)),
    ),
    jsonEntry('cases.json', () => listCases(services, userId)),
    jsonEntry('deadlines.json', () => listDeadlines(services, { userId })),
    jsonEntry('reminders.json', () => listReminders(services, { userId })),
    jsonEntry('prep-entries.json', () => listPrepEntries(services, { userId })),
    jsonEntry('chat.json', () => listEveryMessage(services, userId)),
    jsonEntry('deleted-records.json', () =>
      db.select({ id: tombstones.id }).from(tombstones).where(eq(tombstones.userId, userId)),
    ),
    ...(await exportScans(services, userId)),
    ...(await exportDocuments(services, userId)),
  ];
  const zip = new JSZip();
  for (const entry of entries) zip.file(entry.path, lazyStream(entry));
  return Readable.toWeb(new Readable().wrap(zip.generateNodeStream()));
};
