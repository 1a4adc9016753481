import type { ProductId } from '@evenhand/api';
import type { Intake } from '@evenhand/intake';
import type { Context } from 'hono';
import type { CourtForms } from './adapters/court-forms';
import type { FileStore } from './adapters/file-store';
import type { LanguageModel } from './adapters/language-model';
import type { Log } from './adapters/log';
import type { Mailer } from './adapters/mailer';
import type { PushRelay } from './adapters/push-relay';
import type { RateLimits } from './adapters/rate-limits';
import type { Vault } from './adapters/vault';
import type { Database } from './db/connect';
import type { Printer } from './pdf/printer';
import type { Reviewer } from './review/reviewer';

/** Everything that routes and jobs are handed by an entry point. */
export interface Services {
  db: Database;
  vault: Vault;
  files: FileStore;
  mailer: Mailer;
  rateLimits: RateLimits;
  intake: Intake;
  reviewer: Reviewer;
  printer: Printer;
  courtForms: CourtForms;
  languageModel: LanguageModel | null;
  pushRelay: PushRelay | null;
  billing: { secret: string; checkoutUrl?: string; priceCents: Record<ProductId, number> };
  /** The caller's network address, for limits by address. Undefined sets no such limit. */
  addressOf: (context: Context) => string | undefined;
  log: Log;
}
